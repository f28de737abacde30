import type { Result } from '@clubmatch/contract/results';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';
import { logAdminAction } from '../members/admin-log';
import { readAdminIds, tellOfRuling } from './notices';
import { pageOf, positionAt } from './paging';
import { readResult, selectResults, toResult } from './read';
import { confirmResult, isConfirmedWith, openReport } from './transitions';

const PAGE_SIZE = 10;

const playedIn = ({ match }: Result, memberId: string) =>
  match.players.some(({ id }) => id === memberId);

/** An admin rules on their own match only when no admin is impartial. */
function mayRule(result: Result, memberId: string, adminIds: string[]): boolean {
  return !playedIn(result, memberId) || adminIds.every((id) => playedIn(result, id));
}

export async function listDisputes(scope: MemberScope, { cursor }: { cursor?: string }) {
  const after = cursor && positionAt(cursor);
  let open = selectResults(scope).where('result.disputedAt', 'is not', null);
  if (after) {
    open = open.where(
      sql<boolean>`(played_at, result.match_id) > (${after.startsAt}, ${after.id})`,
    );
  }
  const rows = await open
    .orderBy('result.playedAt')
    .orderBy('result.matchId')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  const adminIds = await readAdminIds(scope);
  return pageOf(rows, PAGE_SIZE, (row) => {
    const result = toResult(scope.zone, row);
    return { ...result, mayRule: mayRule(result, scope.memberId, adminIds) };
  });
}

async function readForRuling(scope: MemberScope, matchId: string): Promise<Result> {
  const result = await readResult(scope, matchId);
  if (playedIn(result, scope.memberId)) {
    const impartial = mayRule(result, scope.memberId, await readAdminIds(scope));
    if (!impartial) throw new Refusal('result_own_match');
  }
  return result;
}

export async function upholdReport(
  scope: MemberScope,
  { id, reportId }: { id: string; reportId: string },
): Promise<void> {
  const result = await readForRuling(scope, id);
  if (isConfirmedWith(result, reportId)) return;
  openReport(result, reportId);
  if (!result.dispute) throw new Refusal('result_changed');
  await confirmResult(scope, id, reportId);
  await logAdminAction(scope, 'result_upheld', { matchId: id });
  await tellOfRuling(scope, result, 'upheld');
}

export async function voidResult(scope: MemberScope, matchId: string): Promise<void> {
  const result = await readForRuling(scope, matchId);
  if (result.status === 'void') return;
  const { rows } = await sql<{ voided: boolean }>`select void_result(${matchId}) as voided`.execute(
    scope.db,
  );
  if (!rows[0]?.voided) throw new Refusal('result_changed');
  await logAdminAction(scope, 'result_voided', { matchId });
  await tellOfRuling(scope, result, 'voided');
}
