import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import { ADDED_LAPSES_AFTER, REMINDS_BEFORE } from '@clubmatch/domain/results';
import { sql } from 'kysely';
import { type ClubScope, type Scope, inClub, inSystem } from '../../platform/database/scopes';
import { defineJob, defineRecurringJob } from '../../platform/jobs/job';
import { confirmOverdue, dropResult } from '../matches/life/outcome';
import { trustedNow } from '../../platform/trusted-time';
import { tellOfDeadline } from './notices';
import { readResult } from './read';

// After a long stop, a club's lock is let go between batches.
const BATCH = 50;

const autoConfirm = defineRecurringJob('confirm-results', MINUTE, async (services) => {
  const clubs = await inSystem(services, ({ db, now }) =>
    db.selectFrom('result').select('clubId').distinct().where('confirmsAt', '<=', now).execute(),
  );
  if (clubs.length === 0) return;
  // The trusted time stands still after a jump of the clock, and nothing is confirmed until it moves.
  const now = services.now();
  if ((await trustedNow(services)) < now) return;
  for (const { clubId } of clubs) {
    let confirmed;
    do confirmed = await inClub(services, clubId, 'write', (scope) => confirmOverdue(scope, BATCH));
    while (confirmed === BATCH);
  }
});

const lapseAdded = defineRecurringJob('lapse-added-results', HOUR, async (services) => {
  const addedBefore = new Date(Number(await trustedNow(services)) - ADDED_LAPSES_AFTER);
  const overdue = ({ db }: Scope) =>
    db
      .selectFrom('match')
      .where(sql<boolean>`origin = 'added' and status in ('awaiting_confirmation', 'disputed')`)
      .where('createdAt', '<=', addedBefore);
  const clubs = await inSystem(services, (scope) =>
    overdue(scope).select('clubId').distinct().execute(),
  );
  for (const { clubId } of clubs)
    await inClub(services, clubId, 'write', async (scope) => {
      for (const { id } of await overdue(scope).select('id').execute()) await dropResult(scope, id);
    });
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

export const resultsJobs = [autoConfirm, lapseAdded, reminder];
