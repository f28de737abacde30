/** The result of a match that was played without arranging it in the app. */
import type { Result } from '@clubmatch/contract/results';
import { DAY, HOUR, daysBetween, minutesOf } from '@clubmatch/domain/dates';
import { ADD_DAYS_BACK } from '@clubmatch/domain/results';
import type { Sport } from '@clubmatch/domain/sports';
import { playersIn, samePairs, samePlayers, teamsOf } from '@clubmatch/domain/teams';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { isRepeat } from '../../platform/client-ids';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';
import { addPlayedMatch } from '../matches/life/added';
import { requireFormat } from '../matches/offers';
import { mayName } from '../members/clubmates';
import { includesGuest } from '../members/guests';
import { limitRate } from '../members/rate-limits';
import { canPlayTogether } from '../members/playing';
import { isOnSideOf } from './actions';
import { readResult, selectResults, toResult } from './read';
import { type Version, submitScore, requireScore, sameVersion } from './report';
import { withdrawReport } from './withdraw';

interface Adding extends Version {
  reportId: string;
  sport: Sport;
  date: string;
  time: string;
  replaces?: string;
}

/**
 * Two players remember the time differently. Equal scores leave more room for that than different
 * ones.
 */
const SAME_SCORE_WITHIN = 12 * HOUR;
const OTHER_SCORE_WITHIN = 3 * HOUR;

export async function addResult(scope: MemberScope, input: Adding): Promise<Result> {
  const { reportId: id, sport, teams, score, replaces } = input;
  const repeated = (await isRepeat(scope, id, input)) && (await resultOfReport(scope, id));
  if (repeated) return repeated;

  await limitRate(scope, 'invitations');
  requireScore(sport, score);
  const start = startOf(scope, input);
  await requirePlayers(scope, input);
  if (replaces) await withdrawIfOpen(scope, replaces);

  const result =
    (await findSameMatch(scope, input, start)) ??
    (await readResult(scope, await addPlayedMatch(scope, { sport, start, teams })));
  return submitScore(scope, result, { id, teams, score });
}

function startOf({ zone, now }: MemberScope, { date, time }: Adding): number {
  const daysAgo = daysBetween(date, wallTime(zone, now).date);
  if (daysAgo > ADD_DAYS_BACK)
    throw new Refusal('result_too_old', { values: { days: ADD_DAYS_BACK } });
  const start = daysAgo < 0 ? Infinity : instantAt(zone, date, minutesOf(time));
  if (start >= +now) throw new Refusal('result_in_future');
  return start;
}

async function requirePlayers(scope: MemberScope, { sport, teams }: Adding): Promise<void> {
  const ids = playersIn(teams);
  const isLineup = teams.a.length === teams.b.length && new Set(ids).size === ids.length;
  if (!isLineup || !ids.includes(scope.memberId)) throw new Refusal('result_players');
  requireFormat({ sport, format: ids.length === 2 ? 'singles' : 'doubles' });

  const others = ids.filter((id) => id !== scope.memberId);
  const hasGuest = await scope.db.selectNoFrom(includesGuest(ids).as('found')).executeTakeFirst();
  if (
    hasGuest?.found ||
    !(await canPlayTogether(scope, sport, ids)) ||
    !(await mayName(scope, others))
  )
    throw new Refusal('opponent_unavailable');
}

/** The result of the match that one of the member's own reports went to. */
async function resultOfReport(scope: MemberScope, reportId: string): Promise<Result | undefined> {
  const sent = await scope.db
    .selectFrom('matchPlayer as own')
    .innerJoin('scoreReport as report', 'report.matchId', 'own.matchId')
    .select('own.matchId')
    .where('own.memberId', '=', scope.memberId)
    .where('report.id', '=', reportId)
    .where('report.reportedBy', '=', scope.memberId)
    .executeTakeFirst();
  return sent && readResult(scope, sent.matchId);
}

async function withdrawIfOpen(scope: MemberScope, reportId: string): Promise<void> {
  const result = await resultOfReport(scope, reportId);
  const earlier = [result?.report, result?.counterReport].find((one) => one?.id === reportId);
  if (result && earlier?.actions.includes('withdraw'))
    await withdrawReport(scope, { id: result.match.id, reportId });
}

/**
 * The match of these players that the entry is about, if the club has it already: one with this very
 * score, one that awaits the member's answer, or one that was arranged for that day and has no score.
 */
async function findSameMatch(scope: MemberScope, entry: Adding, start: number) {
  const { memberId, now } = scope;
  const rows = await selectResults(scope)
    .where(
      sql<boolean>`match.id = any (array(
        select match_id from match_player where member_id = ${memberId} and occupied
          and starts_at between ${new Date(start - DAY)} and ${new Date(Math.min(start + DAY, +now))}))`,
    )
    .where('sport', '=', entry.sport)
    .execute();
  const apart = ({ match }: Result) => Math.abs(Date.parse(match.start) - start);
  const isThatDay = ({ match }: Result) => match.start.startsWith(entry.date);
  const nearest = rows
    .map((row) => toResult(scope, row))
    .filter(({ match }) => samePlayers(teamsOf(match.players), entry.teams))
    .sort((one, other) => apart(one) - apart(other));

  const hasThisScore = (result: Result) =>
    (isThatDay(result) || apart(result) <= SAME_SCORE_WITHIN) &&
    [result.report, result.counterReport].some((one) => one && sameVersion(memberId, one, entry));
  const awaitsAnswer = (result: Result) =>
    result.status !== 'confirmed' &&
    result.report !== null &&
    !isOnSideOf(result.report, memberId) &&
    samePairs(result.report.teams, entry.teams) &&
    apart(result) <= OTHER_SCORE_WITHIN;
  const lacksScore = (result: Result) =>
    result.status === 'scheduled' &&
    (result.looseTeams || samePairs(teamsOf(result.match.players), entry.teams)) &&
    (isThatDay(result) || apart(result) <= OTHER_SCORE_WITHIN);

  return nearest.find(hasThisScore) ?? nearest.find((one) => awaitsAnswer(one) || lacksScore(one));
}
