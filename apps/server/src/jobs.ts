import { mailClaimCode } from './features/accounts/claim-mail';
import { mailResetLink } from './features/accounts/password-reset';
import { tidyAccounts } from './features/accounts/tidy';
import { remindPlayers } from './features/calendar/reminders';
import { pushMessage } from './features/chat/message-push';
import { syncDueFeeds } from './features/imports/feed-sync';
import { checkReceipts, deliverNotice } from './features/notifications/delivery';
import { resultsJobs } from './features/results/jobs';
import type { Job } from './platform/jobs/job';
import { tendGame } from './features/games/calling';

/** Every kind of job that a server runs. */
export const jobs: Job[] = [
  mailClaimCode,
  mailResetLink,
  tidyAccounts,
  deliverNotice,
  checkReceipts,
  pushMessage,
  syncDueFeeds,
  tendGame,
  remindPlayers,
  ...resultsJobs,
];
