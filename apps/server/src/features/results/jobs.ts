import { MINUTE } from '@clubmatch/domain/dates';
import { REMINDS_BEFORE } from '@clubmatch/domain/results';
import { sql } from 'kysely';
import { type ClubScope, inClub, inSystem } from '../../platform/database/scopes';
import { defineJob, defineRecurringJob } from '../../platform/jobs/job';
import { tellOfConfirmation, tellOfDeadline } from './notices';
import { readResult } from './read';

// After a long stop, a club's lock is let go between batches.
const BATCH = 50;

async function confirmBatch(scope: ClubScope): Promise<number> {
  const { rows } = await sql<{ id: string }>`
    select auto_confirm_results(${scope.now}, ${BATCH}) as id`.execute(scope.db);
  for (const { id } of rows) await tellOfConfirmation(scope, id);
  return rows.length;
}

const autoConfirm = defineRecurringJob('confirm-results', MINUTE, async (services) => {
  const clubs = await inSystem(services, ({ db, now }) =>
    db.selectFrom('result').select('clubId').distinct().where('confirmsAt', '<=', now).execute(),
  );
  for (const { clubId } of clubs) {
    let confirmed;
    do confirmed = await inClub(services, clubId, 'write', confirmBatch);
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
