/** The steps that a result can take, shared by players and admins. */
import type { Report, Result } from '@clubmatch/contract/results';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal, refuseOn } from '../../platform/refusal';

const isOpen = ({ status }: Result) => status === 'awaiting_confirmation' || status === 'disputed';

/** The version that an answer is about. One that has been corrected since is refused. */
export function openReport(result: Result, reportId: string): Report {
  if (result.report && !isOpen(result)) throw new Refusal('result_settled');
  const report = [result.report, result.counterReport].find((one) => one?.id === reportId);
  if (!report) throw new Refusal('result_changed');
  return report;
}

export const isConfirmedWith = ({ status, report }: Result, reportId: string) =>
  status === 'confirmed' && report?.id === reportId;

export async function setStatus(
  { db }: MemberScope,
  matchId: string,
  status: 'awaiting_confirmation' | 'disputed',
): Promise<void> {
  await db
    .updateTable('match')
    .set({ status })
    .where('id', '=', matchId)
    .execute()
    // "Not played" freed the players' time, and one of them may have used it.
    .catch(refuseOn({ one_match_at_a_time: 'result_match_overlaps' }));
}

export async function markDisputed(
  scope: MemberScope,
  { match }: Result,
  grounds: { disputedBy: string; disputeReason?: string; counterReportId?: string },
): Promise<void> {
  await setStatus(scope, match.id, 'disputed');
  await scope.db
    .updateTable('result')
    .set({ ...grounds, confirmsAt: null, disputedAt: scope.now })
    .where('matchId', '=', match.id)
    .execute();
}

export async function confirmResult(
  { db, memberId, now }: MemberScope,
  matchId: string,
  reportId: string,
): Promise<void> {
  await sql`select confirm_result(${matchId}, ${reportId}, ${memberId}, ${now})`.execute(db);
}
