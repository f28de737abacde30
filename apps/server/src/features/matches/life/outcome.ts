/**
 * The steps that a played match takes. Confirming and voiding are database functions, so that the
 * status and the ratings change as one. They are called from here alone, which raises their events.
 */
import type { Teams } from '@clubmatch/domain/teams';
import { sql } from 'kysely';
import type { MemberScope } from '../../../platform/database/scopes';
import { refuseOn } from '../../../platform/refusal';
import { markDuos } from './duos';
import { type ActingScope, raise } from './events';
import { setTeams } from './lineup';

/**
 * For after the result's row has been written. `teams` are those of the report that stands, if
 * that is a new one.
 */
export async function markUnsettled(
  scope: MemberScope,
  id: string,
  step: 'reported' | 'disputed',
  teams?: Teams,
): Promise<void> {
  await scope.db
    .updateTable('match')
    .set({ status: step === 'reported' ? 'awaiting_confirmation' : 'disputed' })
    .where('id', '=', id)
    .execute()
    // "Not played" freed the players' time, and one of them may have used it.
    .catch(refuseOn({ one_match_at_a_time: 'result_match_overlaps' }));
  if (teams?.a.length === 2) {
    await setTeams(scope, id, teams);
    await markDuos(scope, id);
  }
  await raise(scope, step, id, {});
}

/**
 * Removes a result that is not settled. An added match goes with it. An arranged one is as it was
 * before, or not played if the score was disputed: then in the name of whoever disputed it.
 */
export async function dropResult(scope: ActingScope, id: string): Promise<void> {
  const { disputedAt, disputedBy } = await scope.db
    .deleteFrom('result')
    .where('matchId', '=', id)
    .returning(['disputedAt', 'disputedBy'])
    .executeTakeFirstOrThrow();
  await scope.db
    .updateTable('match')
    .set({
      status: sql`case when origin = 'added' then 'cancelled'
        when ${disputedAt !== null} or called_off_by is not null then 'not_played' else 'scheduled' end`,
      calledOffBy: sql`coalesce(${disputedBy}, called_off_by)`,
    })
    .where('id', '=', id)
    .execute();
  await raise(scope, 'withdrawn', id, {});
}

/** Makes a report the result, with the teams that it names, and moves the ratings. */
export async function confirmMatch(
  scope: MemberScope,
  id: string,
  report: { id: string; teams: Teams },
  by: 'player' | 'admin',
): Promise<void> {
  const { db, memberId, now } = scope;
  await setTeams(scope, id, report.teams);
  await sql`select confirm_result(${id}, ${report.id}, ${memberId}, ${now})`.execute(db);
  await raise(scope, 'confirmed', id, { by });
}

/** Confirms results that nobody answered in time, oldest first, and says how many. */
export async function confirmOverdue(scope: ActingScope, atMost: number): Promise<number> {
  const { rows } = await sql<{ id: string }>`
    select auto_confirm_results(${scope.now}, ${atMost}) as id`.execute(scope.db);
  for (const { id } of rows) await raise(scope, 'confirmed', id, { by: 'deadline' });
  return rows.length;
}

/** False if the match has no disputed or confirmed result. */
export async function voidMatch(scope: ActingScope, id: string): Promise<boolean> {
  const { rows } = await sql<{ voided: boolean }>`select void_result(${id}) as voided`.execute(
    scope.db,
  );
  if (!rows[0]?.voided) return false;
  await raise(scope, 'voided', id, {});
  return true;
}
