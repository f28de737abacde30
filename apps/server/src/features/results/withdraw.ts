import type { Result } from '@clubmatch/contract/results';
import type { MemberScope } from '../../platform/database/scopes';
import { dropResult, markUnsettled } from '../matches/life/outcome';
import { isLoneVersionDisputed, reportFor } from './actions';
import { readOwnResult, readResult } from './read';
import { startCountdown } from './report';

/** Takes back one side's version. If the other side has one, that awaits an answer like any report. */
export async function withdrawReport(
  scope: MemberScope,
  { id, reportId }: { id: string; reportId: string },
): Promise<Result> {
  const result = await readOwnResult(scope, id);
  const { report, counterReport, dispute } = result;
  const action = isLoneVersionDisputed(result) ? 'agreeNotPlayed' : 'withdraw';
  const withdrawn = reportFor(scope.memberId, result, reportId, action);
  const remaining = withdrawn === report ? counterReport : report;
  const row = scope.db.updateTable('result').where('matchId', '=', id);

  if (!remaining) {
    await dropResult(scope, id);
  } else if (remaining === report && dispute?.reason) {
    // They take back their own score, and not what they said about the other.
    await row.set({ counterReportId: null }).execute();
  } else {
    await row
      .set({ reportId: remaining.id, counterReportId: null })
      .set({ disputedAt: null, disputedBy: null, disputeReason: null })
      .set({ confirmsAt: startCountdown(scope, result, remaining.id) })
      .execute();
    await markUnsettled(scope, id, 'reported', remaining.teams);
  }
  return readResult(scope, id);
}
