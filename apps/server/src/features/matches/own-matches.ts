import type { Person } from '@clubmatch/contract/fields';
import type { Match } from '@clubmatch/contract/matches';
import { AGENDA_DAYS_BACK } from '@clubmatch/domain/challenges';
import { DAY, MINUTE } from '@clubmatch/domain/dates';
import type { Side } from '@clubmatch/domain/sports';
import { toClubIso } from '@clubmatch/domain/zone';
import { type Expression, sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal, notFound } from '../../platform/refusal';
import { courtOf } from '../courts/holds';
import { personIn } from '../clubs/people';
import { mayMeet } from '../members/reach';

/** The players of the match in this column, for use in a select. */
export const sidesOf = (matchIdColumn: string) => sql<Record<Side, Person[]>>`(
  select json_object_agg(side, players) from (
    select side, json_agg(${personIn('player.memberId')} order by member_id) as players
    from match_player player where player.match_id = ${sql.ref(matchIdColumn)} group by side) sides)`;

const players = <T>(aggregate: string) =>
  sql<T>`(select ${sql.raw(aggregate)} from match_player player where player.match_id = me.match_id)`;

async function ownMatches(
  { db, now, zone, memberId }: MemberScope,
  which: Expression<boolean>,
): Promise<Match[]> {
  const rows = await db
    .selectFrom('matchPlayer as me')
    .innerJoin('match', 'match.id', 'me.matchId')
    .select(['id', 'sport', 'format', 'me.status', 'threadId', 'me.startsAt', 'me.endsAt'])
    .select([
      sidesOf('me.matchId').as('sides'),
      'me.side as mySide',
      courtOf('match.id', now).as('court'),
    ])
    .select([
      'proposedStart',
      sql<boolean>`format = 'doubles' and ${players('bool_and(duo_id is null)')}`.as('looseTeams'),
      players<string[]>(`coalesce(json_agg(member_id) filter (where dropped_out), '[]')`).as(
        'droppedOut',
      ),
      players<boolean | null>('bool_or(side = me.side) filter (where member_id = proposed_by)').as(
        'proposedByUs',
      ),
      sql<string | null>`(select id from game where match_id = match.id)`.as('gameId'),
    ])
    .where('me.memberId', '=', memberId)
    .where(which)
    .orderBy('me.startsAt')
    .execute();
  return rows.map(({ startsAt, endsAt, proposedStart, proposedByUs, ...match }) => ({
    ...match,
    proposal:
      match.status === 'scheduled' && proposedStart && proposedStart > now && proposedByUs !== null
        ? { start: toClubIso(zone, proposedStart), ours: proposedByUs }
        : null,
    start: toClubIso(zone, startsAt),
    minutes: (+endsAt - +startsAt) / MINUTE,
  }));
}

export async function readMatch(scope: MemberScope, id: string): Promise<Match> {
  const [match] = await ownMatches(scope, sql`me.match_id = ${id}`);
  if (!match) throw notFound();
  return match;
}

/** Refuses a match that is off or has a result, and a member who has dropped out of it. */
export async function readScheduled(scope: MemberScope, id: string): Promise<Match> {
  const match = await readMatch(scope, id);
  if (match.status !== 'scheduled' || match.droppedOut.includes(scope.memberId))
    throw new Refusal('match_closed');
  return match;
}

export async function agendaMatches(scope: MemberScope) {
  const { now, memberId } = scope;
  const newsToMe = sql`(me.status = 'not_played' or me.status = 'cancelled' and me.starts_at > ${now})
    and called_off_by is distinct from ${memberId} and not me.dropped_out
    and (select bool_and(${mayMeet(scope, 'other.memberId')}) from match_player other
         where other.match_id = me.match_id)`;
  const all = await ownMatches(
    scope,
    sql`me.starts_at > ${new Date(+now - AGENDA_DAYS_BACK * DAY)} and (me.status = 'scheduled' or ${newsToMe})`,
  );
  return {
    matches: all.filter(({ status }) => status === 'scheduled'),
    calledOff: all.filter(({ status }) => status !== 'scheduled'),
  };
}
