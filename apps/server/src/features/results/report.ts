import type { Result } from '@clubmatch/contract/results';
import { CONFIRMS_AFTER } from '@clubmatch/domain/results';
import {
  type Score,
  gamesWon,
  isRated,
  refuseScore,
  sameScore,
  winnerOf,
} from '@clubmatch/domain/scores';
import type { Side } from '@clubmatch/domain/sports';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';
import { remindBeforeConfirming } from './jobs';
import { tellOfConfirmation, tellOfDispute, tellOfReport } from './notices';
import { readOwnResult } from './read';
import { confirmResult, markDisputed, setStatus } from './transitions';

/** A score as the columns of `score_report`. */
export function scoreColumns(score: Score) {
  const { a: gamesA, b: gamesB } = gamesWon(score);
  const ratedWinner = isRated(score) ? winnerOf(score) : null;
  return { ...score, sets: JSON.stringify(score.sets), ratedWinner, gamesA, gamesB };
}

type OwnResult = Result & { ownSide: Side };

/** The first report, a correction, or the other side's own version: the result's state decides. */
export async function reportScore(
  scope: MemberScope,
  { id: matchId, reportId, score }: { id: string; reportId: string; score: Score },
): Promise<Result> {
  const result = await readOwnResult(scope, matchId);
  const { match, status, report, counterReport, ownSide } = result;
  const refusal = refuseScore(match.sport, score);
  if (refusal) throw new Refusal('score_refused', { values: { reason: refusal.reason } });
  if (Date.parse(match.start) > Number(scope.now)) throw new Refusal('result_too_early');

  const isNew = await scope.db
    .insertInto('scoreReport')
    .values({
      ...scoreColumns(score),
      matchId,
      id: reportId,
      side: ownSide,
      reportedBy: scope.memberId,
      reportedAt: scope.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!isNew) return result;

  const agreed = [report, counterReport].find((one) => one && sameScore(one.score, score));
  if (status === 'confirmed' && agreed) return result;
  if (status === 'confirmed' || status === 'void' || status === 'cancelled') {
    throw new Refusal('result_settled');
  }

  if (!report) return reportFirst(scope, result, reportId);
  if (agreed && agreed.side !== ownSide) {
    await confirmResult(scope, matchId, agreed.id);
    return tellOfConfirmation(scope, matchId);
  }
  if (report.side === ownSide) return agreed ? result : correct(scope, result, reportId);
  if (agreed && status === 'disputed') return result;
  // A teammate's reason stays under their name, and so goes when they are erased.
  const disputedBy = result.dispute?.by?.id ?? scope.memberId;
  await markDisputed(scope, result, { counterReportId: reportId, disputedBy });
  return tellOfDispute(scope, matchId);
}

async function reportFirst(scope: MemberScope, result: OwnResult, reportId: string) {
  const { match } = result;
  const contested = result.status === 'not_played' && !(await calledOffByOwnSide(scope, result));
  const confirmsAt = contested ? null : startCountdown(scope, match.id, reportId);
  await setStatus(scope, match.id, contested ? 'disputed' : 'awaiting_confirmation');
  await scope.db
    .insertInto('result')
    .values({
      matchId: match.id,
      playedAt: new Date(match.start),
      reportId,
      confirmsAt,
      disputedAt: contested ? scope.now : null,
    })
    .execute();
  return (contested ? tellOfDispute : tellOfReport)(scope, match.id);
}

/** After a dispute only an answer or an admin settles it, or a correction would be a way round. */
async function correct(scope: MemberScope, { match, dispute }: Result, reportId: string) {
  const confirmsAt = dispute ? null : startCountdown(scope, match.id, reportId);
  await setStatus(scope, match.id, 'awaiting_confirmation');
  await scope.db
    .updateTable('result')
    .set({ reportId, confirmsAt })
    .where('matchId', '=', match.id)
    .execute();
  return tellOfReport(scope, match.id);
}

function startCountdown(scope: MemberScope, matchId: string, reportId: string) {
  const confirmsAt = new Date(Number(scope.now) + CONFIRMS_AFTER);
  remindBeforeConfirming(scope, { matchId, reportId }, confirmsAt);
  return confirmsAt;
}

async function calledOffByOwnSide({ db }: MemberScope, { match, ownSide }: OwnResult) {
  const { calledOffBy } = await db
    .selectFrom('match')
    .select('calledOffBy')
    .where('id', '=', match.id)
    .executeTakeFirstOrThrow();
  return match.players.some(({ id, side }) => id === calledOffBy && side === ownSide);
}
