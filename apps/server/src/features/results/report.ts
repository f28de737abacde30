import type { Report, Result } from '@clubmatch/contract/results';
import { CONFIRMS_AFTER } from '@clubmatch/domain/results';
import {
  type Score,
  gamesWon,
  isDraw,
  isRated,
  mirrored,
  refuseScore,
  sameScore,
  winnerOf,
} from '@clubmatch/domain/scores';
import type { Side, Sport } from '@clubmatch/domain/sports';
import { type Teams, samePairs, samePlayers, sideIn, teamsOf } from '@clubmatch/domain/teams';
import { isRepeat } from '../../platform/client-ids';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal, refuseOn } from '../../platform/refusal';
import { confirmMatch, markUnsettled } from '../matches/life/outcome';
import { readMatchFor } from '../matches/own-matches';
import { isOnSideOf } from './actions';
import { openDispute } from './answer';
import { remindBeforeConfirming } from './jobs';
import { readOwnResult, readResult } from './read';

/** A score as the columns of `score_report`. */
export function scoreColumns(score: Score) {
  const { a: gamesA, b: gamesB } = gamesWon(score);
  const ratedWinner = isRated(score) ? winnerOf(score) : null;
  return {
    ...score,
    sets: JSON.stringify(score.sets),
    ratedWinner,
    drawn: isDraw(score),
    gamesA,
    gamesB,
  };
}

export type Version = Pick<Report, 'teams' | 'score'>;
type NewReport = Version & { id: string; side: Side };

/** The same version, told so that this member is on this side. */
const toldFrom = (memberId: string, side: Side, { teams, score }: Version): Version =>
  sideIn(teams, memberId) === side
    ? { teams, score }
    : { teams: { a: teams.b, b: teams.a }, score: mirrored(score) };

export function sameVersion(memberId: string, one: Version, other: Version): boolean {
  const scoreOf = (version: Version) => toldFrom(memberId, 'a', version).score;
  return samePairs(one.teams, other.teams) && sameScore(scoreOf(one), scoreOf(other));
}

/** A score by side alone could land on other people than its reporter meant. */
async function teamsMeant(
  scope: MemberScope,
  { match, looseTeams }: Result,
  named?: Teams,
): Promise<Teams> {
  const lineup = teamsOf(match.players);
  if (!named) {
    const changed = await scope.db
      .selectFrom('match')
      .select('id')
      .where('id', '=', match.id)
      .whereRef('teamsChangedAt', '>=', 'startsAt')
      .executeTakeFirst();
    if (changed) throw new Refusal('result_teams_changed');
    return lineup;
  }
  if (!samePlayers(named, lineup)) throw new Refusal('result_teams_changed');
  if (!samePairs(named, lineup) && !looseTeams) throw new Refusal('teams_fixed');
  return named;
}

interface Reporting {
  id: string;
  reportId: string;
  score: Score;
  teams?: Teams;
}

export async function reportScore(scope: MemberScope, input: Reporting): Promise<Result> {
  const { id: matchId, reportId: id, score } = input;
  const result = await readOwnResult(scope, matchId);
  requireScore(result.match.sport, score);
  if (await isRepeat(scope, id, input)) return result;
  if (!result.report) await readMatchFor(scope, matchId, 'report');
  return submitScore(scope, result, {
    id,
    score,
    teams: await teamsMeant(scope, result, input.teams),
  });
}

export function requireScore(sport: Sport, score: Score): void {
  const refusal = refuseScore(sport, score);
  if (refusal) throw new Refusal('score_refused', { values: { reason: refusal.reason } });
}

/** Stores the member's version of a match that they played in, and takes the step that follows. */
export async function submitScore(
  scope: MemberScope,
  result: Result,
  { id, ...version }: Version & { id: string },
): Promise<Result> {
  const { db, memberId, now } = scope;
  const matchId = result.match.id;
  const side = sideIn(teamsOf(result.match.players), memberId);
  const { teams, score } = toldFrom(memberId, side, version);
  await db
    .insertInto('scoreReport')
    .values({
      ...scoreColumns(score),
      matchId,
      id,
      side,
      partnerId: teams[side].find((player) => player !== memberId),
      reportedBy: memberId,
      reportedAt: now,
    })
    .execute()
    .catch(refuseOn({ score_report_pkey: 'id_already_used' }));
  await applyReport(scope, result, { id, side, teams, score });
  return readResult(scope, matchId);
}

/** The first report, a correction, or the other side's own version: the result's state decides. */
async function applyReport(scope: MemberScope, result: Result, sent: NewReport): Promise<void> {
  const { memberId } = scope;
  const { match, status, report, counterReport } = result;
  if (!report) return reportFirst(scope, result, sent);

  const agreed = [report, counterReport].find((one) => one && sameVersion(memberId, one, sent));
  if (status === 'confirmed' && agreed) return;
  if (status === 'confirmed' || status === 'void') throw new Refusal('result_settled');
  if (agreed && !isOnSideOf(agreed, memberId))
    return confirmMatch(scope, match.id, agreed, 'player');
  if (isOnSideOf(report, memberId))
    return agreed === report ? undefined : correct(scope, result, sent);
  if (agreed && status === 'disputed') return;
  // A teammate's reason stays under their name, and so goes when they are erased.
  const disputedBy = result.dispute?.by?.id ?? memberId;
  await openDispute(scope, match.id, { counterReportId: sent.id, disputedBy });
}

async function reportFirst(scope: MemberScope, result: Result, sent: NewReport) {
  const { match, status } = result;
  const contested = status === 'not_played' && !(await calledOffBySide(scope, match.id, sent));
  await scope.db
    .insertInto('result')
    .values({
      matchId: match.id,
      playedAt: new Date(match.start),
      reportId: sent.id,
      confirmsAt: contested ? null : startCountdown(scope, result, sent.id),
      disputedAt: contested ? scope.now : null,
    })
    .execute();
  await markUnsettled(scope, match.id, contested ? 'disputed' : 'reported', sent.teams);
  // Guests have no account with which to answer, and their matches are not rated.
  const opponents = match.players.filter(({ id }) => !isOnSideOf(sent, id));
  if (opponents.every(({ guest }) => guest)) await confirmMatch(scope, match.id, sent, 'player');
}

/** After a dispute only an answer or an admin settles it, or a correction would be a way round. */
async function correct(scope: MemberScope, result: Result, sent: NewReport) {
  const { match, dispute } = result;
  const confirmsAt = dispute ? null : startCountdown(scope, result, sent.id);
  await scope.db
    .updateTable('result')
    .set({ reportId: sent.id, confirmsAt })
    .where('matchId', '=', match.id)
    .execute();
  await markUnsettled(scope, match.id, 'reported', sent.teams);
}

/** Says when the report confirms itself, which that of an added match never does. */
export function startCountdown(scope: MemberScope, { match, added }: Result, reportId: string) {
  if (added) return null;
  const confirmsAt = new Date(Number(scope.now) + CONFIRMS_AFTER);
  remindBeforeConfirming(scope, { matchId: match.id, reportId }, confirmsAt);
  return confirmsAt;
}

async function calledOffBySide({ db }: MemberScope, matchId: string, sent: NewReport) {
  const { calledOffBy } = await db
    .selectFrom('match')
    .select('calledOffBy')
    .where('id', '=', matchId)
    .executeTakeFirstOrThrow();
  return calledOffBy !== null && isOnSideOf(sent, calledOffBy);
}
