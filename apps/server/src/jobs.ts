import { mailClaimCode } from './features/accounts/claim-mail';
import { mailEmailChanged } from './features/accounts/credentials';
import { mailSignIn } from './features/accounts/mail-sign-in';
import { mailResetLink } from './features/accounts/password-reset';
import { tidyAccounts } from './features/accounts/tidy';
import { remindOfMatch } from './features/calendar/reminders';
import { pushMessage } from './features/chat/message-push';
import { eveningJobs } from './features/evenings/timeline';
import { reviewGame } from './features/games/seating';
import { makeGroupDates } from './features/groups/kind';
import { reviewGroupDate } from './features/groups/reviewing';
import { syncDueFeeds } from './features/imports/feed-sync';
import { mailPlayInvite } from './features/invitations/play-invite-mail';
import { mailTestInvitation, sendInvitations } from './features/invitations/sending';
import { checkReceipts, pushNotices } from './features/notifications/delivery';
import { mailProofLink } from './features/notifications/mail/proving';
import { resultsJobs } from './features/results/jobs';
import { type Job, inLane } from './platform/jobs/job';
import { checkAttention } from './workflows/attention';
import { mailNotices, queueDueMail } from './workflows/by-mail/jobs';
import { cleanUp } from './workflows/clean-up';
import { comeOfAge } from './workflows/coming-of-age';
import { applyEndDates } from './workflows/end-dates';
import { eraseStragglers } from './workflows/erasure';
import { tellOfExpiries } from './workflows/expiries';
import { repairPlans } from './workflows/repair-plans';

/** Every kind of job that a server runs. */
export const jobs: Job[] = [
  ...inLane('mail', mailClaimCode, mailResetLink, mailSignIn, mailEmailChanged, mailProofLink),
  ...inLane('mail', mailTestInvitation),
  queueDueMail,
  ...inLane('bulkMail', mailNotices, mailPlayInvite, sendInvitations),
  tidyAccounts,
  cleanUp,
  eraseStragglers,
  comeOfAge,
  applyEndDates,
  repairPlans,
  checkAttention,
  ...inLane('push', pushNotices, checkReceipts),
  pushMessage,
  ...inLane('feeds', syncDueFeeds),
  tellOfExpiries,
  reviewGame,
  ...eveningJobs,
  makeGroupDates,
  reviewGroupDate,
  remindOfMatch,
  ...resultsJobs,
];
