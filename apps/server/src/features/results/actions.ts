/**
 * What a player may do with a reported score. Replies list the open actions, and routes require
 * them.
 */
import type { Report, ReportAction, Result } from '@clubmatch/contract/results';
import { playersIn } from '@clubmatch/domain/teams';
import { Refusal } from '../../platform/refusal';
import { type Refusals, requireOpen } from '../../platform/may-do';

const isOpen = (status: Result['status']) =>
  status === 'awaiting_confirmation' || status === 'disputed';

/** By the teams that the report itself names. */
export const isOnSideOf = ({ side, teams }: Pick<Report, 'side' | 'teams'>, memberId: string) =>
  teams[side].includes(memberId);

/**
 * `stands` is false for the other side's version in a dispute. `isRejected` says that the other
 * side disputes this version and has given none of its own.
 */
export function reportRefusals(
  memberId: string | undefined,
  status: Result['status'],
  report: Pick<Report, 'side' | 'teams'> & { stands: boolean; isRejected: boolean },
): Refusals<ReportAction> {
  const plays = memberId !== undefined && playersIn(report.teams).includes(memberId);
  const closed = (!plays && 'not_found') || (!isOpen(status) && 'result_settled');
  const isOurs = plays && isOnSideOf(report, memberId);
  const confirm = closed || (isOurs && 'result_own_side');
  const correct = closed || (!isOurs && 'not_found');
  return {
    confirm,
    // Whoever reported first cannot overwrite the grounds on which their score was disputed.
    dispute: confirm || (!report.stands && 'result_changed'),
    correct,
    // Withdrawing a disputed score and reporting it again would get round the dispute.
    withdraw: correct || (report.isRejected && 'result_changed'),
    agreeNotPlayed: correct || (!report.isRejected && 'result_changed'),
  };
}

export const isLoneVersionDisputed = (result: { dispute: unknown; counterReport: unknown }) =>
  result.dispute !== null && result.counterReport === null;

/** The version that an answer is about. One that has been corrected since is refused. */
export function openReport(result: Result, reportId: string): Report {
  if (result.report && !isOpen(result.status)) throw new Refusal('result_settled');
  const report = [result.report, result.counterReport].find((one) => one?.id === reportId);
  if (!report) throw new Refusal('result_changed');
  return report;
}

/** Refuses an answer that the result's reply would not offer. */
export function reportFor(
  memberId: string,
  result: Result,
  reportId: string,
  action: ReportAction,
) {
  const report = openReport(result, reportId);
  const stands = report === result.report;
  const isRejected = isLoneVersionDisputed(result);
  requireOpen(reportRefusals(memberId, result.status, { ...report, stands, isRejected }), action);
  return report;
}

export const isConfirmedWith = ({ status, report }: Result, reportId: string) =>
  status === 'confirmed' && report?.id === reportId;
