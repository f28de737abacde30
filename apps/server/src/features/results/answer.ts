import type { Result } from '@clubmatch/contract/results';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';
import { tellOfConfirmation, tellOfDispute } from './notices';
import { readOwnResult } from './read';
import { confirmResult, isConfirmedWith, markDisputed, openReport } from './transitions';

interface Answer {
  id: string;
  reportId: string;
}

/** Agreeing with the other side's version also ends a dispute. */
export async function confirmReport(scope: MemberScope, { id, reportId }: Answer): Promise<Result> {
  const result = await readOwnResult(scope, id);
  if (isConfirmedWith(result, reportId)) return result;
  if (openReport(result, reportId).side === result.ownSide) throw new Refusal('result_own_side');
  await confirmResult(scope, id, reportId);
  return tellOfConfirmation(scope, id);
}

export async function disputeReport(
  scope: MemberScope,
  { id, reportId, reason }: Answer & { reason: string },
): Promise<Result> {
  const result = await readOwnResult(scope, id);
  if (openReport(result, reportId).side === result.ownSide) throw new Refusal('result_own_side');
  // Whoever reported first cannot overwrite the grounds on which their score was disputed.
  if (reportId !== result.report?.id) return result;
  if (result.status === 'disputed' && result.dispute?.reason === reason) return result;
  await markDisputed(scope, result, { disputedBy: scope.memberId, disputeReason: reason });
  return tellOfDispute(scope, id);
}
