import { MINUTE } from '@clubmatch/domain/dates';
import { REMINDS_BEFORE } from '@clubmatch/domain/results';
import { type ClubScope, inClub, inSystem } from '../../platform/database/scopes';
import { defineJob, defineRecurringJob } from '../../platform/jobs/job';
import { confirmOverdue } from '../matches/life/outcome';
import { tellOfDeadline } from './notices';
import { readResult } from './read';

// After a long stop, a club's lock is let go between batches.
const BATCH = 50;

const autoConfirm = defineRecurringJob('confirm-results', MINUTE, async (services) => {
  const clubs = await inSystem(services, ({ db, now }) =>
    db.selectFrom('result').select('clubId').distinct().where('confirmsAt', '<=', now).execute(),
  );
  for (const { clubId } of clubs) {
    let confirmed;
    do confirmed = await inClub(services, clubId, 'write', (scope) => confirmOverdue(scope, BATCH));
    while (confirmed === BATCH);
  }
});

interface Reported {
  matchId: string;
  reportId: string;
}

const reminder = defineJob<Reported & { clubId: string }>(
  'remind-to-confirm',
  (services, { clubId, matchId, reportId }) =>
    inClub(services, clubId, 'unlocked', async (scope) => {
      const result = await readResult(scope, matchId);
      const stillToCome = result.confirmsAt && Date.parse(result.confirmsAt) > Number(scope.now);
      if (stillToCome && result.report?.id === reportId) tellOfDeadline(scope, result);
    }),
);

export function remindBeforeConfirming(scope: ClubScope, reported: Reported, confirmsAt: Date) {
  const remindAt = new Date(Number(confirmsAt) - REMINDS_BEFORE);
  return reminder.enqueue(scope, { ...reported, clubId: scope.clubId }, remindAt);
}

export const resultsJobs = [autoConfirm, reminder];
