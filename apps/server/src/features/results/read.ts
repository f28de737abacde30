import type { PlayedMatch, Report, Result } from '@clubmatch/contract/results';
import type { Score } from '@clubmatch/domain/scores';
import type { Side } from '@clubmatch/domain/sports';
import { teamsOf, withTeam } from '@clubmatch/domain/teams';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { openActions } from '../../platform/may-do';
import { notFound } from '../../platform/refusal';
import { personIn } from '../clubs/people';
import type { ActingScope } from '../matches/life/events';
import { looseTeams } from '../matches/own-matches';
import { mayMeet } from '../members/reach';
import { isLoneVersionDisputed, reportRefusals } from './actions';

/** The players of the row of `match` in a select. */
export const playersOfMatch = sql<(PlayedMatch['players'][number] & { duoId: string | null })[]>`(
  select json_agg(
    case when guest_of is null
      then json_build_object('id', player.member_id, 'name', display_name, 'photoId', photo_id,
        'side', player.side, 'duoId', player.duo_id)
      else json_build_object('id', player.member_id, 'name', display_name, 'photoId', null,
        'side', player.side, 'duoId', null, 'guest', true) end
    order by player.side, display_name, player.member_id)
  from match_player player join member on member.id = player.member_id
  where player.match_id = match.id)`;

/** The score in the row of `report` in a select. */
const scoreOfReport = sql<Score>`json_build_object(
  'format', report.format, 'ending', report.ending, 'sets', report.sets, 'awardedTo', report.awarded_to)`;

/** For a confirmed row of `match` in a select. */
export const confirmedScore = sql<Score>`(
  select ${scoreOfReport} from result join score_report report using (match_id)
  where match_id = match.id and report.id = result.report_id)`;

type StoredReport = Omit<Report, 'teams' | 'actions'> & { partnerId: string | null };

const reportIn = (column: string) => sql<StoredReport | null>`(
  select json_build_object(
    'id', report.id, 'side', report.side, 'by', ${personIn('report.reportedBy')},
    'partnerId', partner_id, 'score', ${scoreOfReport})
  from score_report report where report.match_id = match.id and report.id = ${sql.ref(column)})`;

const changesOf = (memberId: string | null) => sql<Result['changes']>`(
  select coalesce(json_agg(
    json_build_object('ranking', ranking, 'change', change, 'rating', rating_before + change)
    order by ranking desc), '[]')
  from match_player own
  join rating_change ledger on ledger.match_id = own.match_id and holder_id in (own.member_id, own.duo_id)
  where own.match_id = match.id and own.member_id = ${memberId} and not voided)`;

/** A player does not get to read the words of an opponent whom they can no longer meet. */
const reasonFor = (scope: ClubScope, memberId: string | undefined) =>
  memberId
    ? sql<string | null>`case when dispute_reason is null then null
        when ${mayMeet({ ...scope, memberId }, 'result.disputedBy')} or not exists (
          select from match_player where match_id = match.id and member_id = ${memberId})
        then dispute_reason end`
    : sql<string | null>`dispute_reason`;

export function selectResults(scope: ActingScope) {
  const { db, memberId } = scope;
  return db
    .selectFrom('match')
    .leftJoin('result', 'result.matchId', 'match.id')
    .select(['match.id', 'sport', 'format', 'match.startsAt', 'match.status', 'rated', 'origin'])
    .select(['confirmsAt', 'disputedAt', reasonFor(scope, memberId).as('disputeReason')])
    .select([
      playersOfMatch.as('players'),
      looseTeams.as('looseTeams'),
      reportIn('result.reportId').as('report'),
      reportIn('result.counterReportId').as('counterReport'),
      personIn('result.disputedBy').as('disputedBy'),
      changesOf(memberId ?? null).as('changes'),
    ]);
}

type ResultRow = Awaited<ReturnType<ReturnType<typeof selectResults>['execute']>>[number];

export function toPlayedMatch(
  zone: string,
  { id, sport, format, players, startsAt }: Omit<PlayedMatch, 'start'> & { startsAt: Date },
): PlayedMatch {
  return { id, sport, format, players, start: toClubIso(zone, startsAt) };
}

export function toResult({ zone, memberId }: ActingScope, row: ResultRow): Result {
  const { status, changes, confirmsAt } = row;
  const lineup = teamsOf(row.players);
  const dispute = row.disputedAt && { by: row.disputedBy, reason: row.disputeReason };
  const isRejected = isLoneVersionDisputed({ ...row, dispute });
  function describe(stored: StoredReport | null, stands: boolean): Report | null {
    if (!stored) return null;
    const { side, by, partnerId } = stored;
    const teams = partnerId ? withTeam(lineup, side, [by.id, partnerId]) : lineup;
    const refusals = reportRefusals(memberId, status, { side, teams, stands, isRejected });
    return { ...stored, teams, actions: openActions(refusals) };
  }
  return {
    match: toPlayedMatch(zone, row),
    status,
    rated: row.rated,
    added: row.origin === 'added',
    looseTeams: row.looseTeams,
    report: describe(row.report, true),
    counterReport: describe(row.counterReport, false),
    changes,
    confirmsAt: confirmsAt && toClubIso(zone, confirmsAt),
    dispute,
  };
}

export async function readResult(scope: ActingScope, matchId: string): Promise<Result> {
  const row = await selectResults(scope)
    .where('match.id', '=', matchId)
    .executeTakeFirstOrThrow(notFound);
  return toResult(scope, row);
}

/** To anybody who did not play in it, the match does not exist. */
export async function readOwnResult(
  scope: MemberScope,
  matchId: string,
): Promise<Result & { ownSide: Side }> {
  const result = await readResult(scope, matchId);
  const own = result.match.players.find(({ id }) => id === scope.memberId);
  if (!own) throw notFound();
  return { ...result, ownSide: own.side };
}

/** For the Agenda: the member's scores that await an answer or a ruling. */
export async function readOpenResults(scope: MemberScope): Promise<Result[]> {
  const rows = await selectResults(scope)
    .where(
      sql<boolean>`match.id = any (array(
        select match_id from match_player
        where member_id = ${scope.memberId} and status in ('awaiting_confirmation', 'disputed')))`,
    )
    .orderBy('match.startsAt', 'desc')
    .execute();
  return rows.map((row) => toResult(scope, row));
}
