import type { Result } from '@clubmatch/contract/results';
import type { MemberScope } from '../../platform/database/scopes';
import { confirmMatch, markUnsettled } from '../matches/life/outcome';
import { isConfirmedWith, reportFor } from './actions';
import { readOwnResult, readResult } from './read';

interface Answer {
  id: string;
  reportId: string;
}

/** Agreeing with the other side's version also ends a dispute. */
export async function confirmReport(scope: MemberScope, { id, reportId }: Answer): Promise<Result> {
  const result = await readOwnResult(scope, id);
  if (isConfirmedWith(result, reportId)) return result;
  await confirmMatch(scope, id, reportFor(scope.memberId, result, reportId, 'confirm'), 'player');
  return readResult(scope, id);
}

export async function openDispute(
  scope: MemberScope,
  matchId: string,
  grounds: { disputedBy: string; disputeReason?: string; counterReportId?: string },
): Promise<void> {
  await scope.db
    .updateTable('result')
    .set({ ...grounds, confirmsAt: null, disputedAt: scope.now })
    .where('matchId', '=', matchId)
    .execute();
  await markUnsettled(scope, matchId, 'disputed');
}

export async function disputeReport(
  scope: MemberScope,
  { id, reportId, reason }: Answer & { reason: string },
): Promise<Result> {
  const result = await readOwnResult(scope, id);
  reportFor(scope.memberId, result, reportId, 'dispute');
  if (result.status === 'disputed' && result.dispute?.reason === reason) return result;
  await openDispute(scope, id, { disputedBy: scope.memberId, disputeReason: reason });
  return readResult(scope, id);
}
