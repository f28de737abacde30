import type { Person } from '@clubmatch/contract/fields';
import type { Match, MatchAction } from '@clubmatch/contract/matches';
import { AGENDA_DAYS_BACK } from '@clubmatch/domain/challenges';
import { weekLater } from '@clubmatch/domain/week-later';
import { DAY, MINUTE } from '@clubmatch/domain/dates';
import type { Side, Sport } from '@clubmatch/domain/sports';
import { toClubIso } from '@clubmatch/domain/zone';
import { type Expression, sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { requireOpen } from '../../platform/may-do';
import { notFound } from '../../platform/refusal';
import { toMoment } from '../../platform/times';
import { personIn } from '../clubs/people';
import { courtOf } from '../courts/holds';
import { canPlay, mayMeet, mayMeetEachOther } from '../members/reach';
import { type MatchFacts, actionsOverTime, matchRefusals } from './actions';
import { isOccupied } from './occupied';

/** The players of the match in this column, for use in a select. */
export const sidesOf = (matchIdColumn: string) => sql<Record<Side, Person[]>>`(
  select json_object_agg(side, players) from (
    select side, json_agg(${personIn('player.memberId')} order by member_id) as players
    from match_player player where player.match_id = ${sql.ref(matchIdColumn)} group by side) sides)`;

/** For the row of `match` in a select: four who did not come as two duos in a challenge. */
export const looseTeams = sql<boolean>`match.format = 'doubles' and (match.origin = 'game'
  or (select bool_and(duo_id is null) from match_player where match_id = match.id))`;

const players = <T>(aggregate: Expression<unknown>) =>
  sql<T>`(select ${aggregate} from match_player player where player.match_id = me.match_id)`;

/** A match to come is not asked for again, and is called off if its players are kept apart. */
const unlessToCome = (now: Date, fact: Expression<boolean>) =>
  sql<boolean>`(me.status <> 'scheduled' or me.starts_at <= ${now}) and ${fact}`;

const keptApart = (scope: ClubScope) =>
  players<boolean>(sql`bool_or(
    not ${canPlay('player.memberId')}
    or (select not bool_and(${mayMeetEachOther(scope, 'player.memberId', 'other.memberId')})
        from match_player other where other.match_id = me.match_id and other.member_id > player.member_id) is true)`);

const allPlaySport = players<boolean>(sql`bool_and(exists (
  select from sport_profile profile
  where profile.member_id = player.member_id and profile.sport = match.sport and playing))`);

/** A side of a challenge is a member in singles, and a duo in doubles. */
const challenged = (now: Date) => sql<boolean>`exists (
  select from challenge, (
    select case match.format when 'singles' then ${players(sql`array_agg(member_id)`)} else array(
      select own.duo_id from match_player player join duo_member own using (member_id)
      where player.match_id = me.match_id and own.sport = match.sport
      group by side, own.duo_id having count(*) = 2) end as ids) holders
  where challenger_id = any (ids) and recipient_id = any (ids) and challenge.sport = match.sport
    and challenge.status = 'pending' and expires_at > ${now})`;

function selectOwn(scope: MemberScope, which: Expression<boolean>) {
  const { db, now, memberId } = scope;
  return db
    .selectFrom('matchPlayer as me')
    .innerJoin('match', 'match.id', 'me.matchId')
    .select(['id', 'sport', 'format', 'me.status', 'threadId', 'me.startsAt', 'me.endsAt'])
    .select([
      'rated',
      'proposedStart',
      'me.side as mySide',
      sidesOf('me.matchId').as('sides'),
      courtOf('match.id', now).as('court'),
      looseTeams.as('looseTeams'),
      players<string[]>(sql`coalesce(json_agg(member_id) filter (where dropped_out), '[]')`).as(
        'droppedOut',
      ),
      players<boolean | null>(
        sql`bool_or(side = me.side) filter (where member_id = proposed_by)`,
      ).as('proposedByUs'),
      sql<string | null>`(select id from game where match_id = match.id)`.as('gameId'),
      sql<boolean>`exists (select from game where match_id = match.id and plays_short)`.as(
        'playsShort',
      ),
      sql<string | null>`(
        select series_id from group_member
        where group_member.member_id = me.member_id and state = 'joined' and series_id = (
          select series_id from game where id = (select date_id from game where match_id = match.id)))`.as(
        'groupId',
      ),
      unlessToCome(now, keptApart(scope)).as('keptApart'),
      unlessToCome(now, allPlaySport).as('allPlaySport'),
      unlessToCome(now, challenged(now)).as('challenged'),
    ])
    .where('me.memberId', '=', memberId)
    .where(which)
    .orderBy('me.startsAt');
}

/** Finds out for all these matches at once whether a player is occupied at a time that matters. */
async function markOccupied({ db, now }: ClubScope, matches: MatchFacts[]): Promise<void> {
  const questions = matches.flatMap((match) => {
    const { id, status, proposal, minutes } = match;
    const start = Date.parse(match.start);
    const times = [
      ['start', status === 'not_played' && start],
      ['proposal', proposal !== null && Date.parse(proposal.start)],
      ['nextWeek', (status !== 'scheduled' || start <= +now) && match.nextWeek],
    ] as const;
    return times.flatMap(([time, from]) =>
      from ? { id, time, from: new Date(from), to: new Date(from + minutes * MINUTE) } : [],
    );
  });
  if (questions.length === 0) return;
  const occupiedFor = (kind: 'match' | 'seat') =>
    isOccupied(sql`player.member_id`, {
      kind,
      startsAt: sql`asked.from`,
      endsAt: sql`asked.to`,
      planId: sql`asked.id`,
    });
  const { rows } = await sql<{ id: string; time: keyof MatchFacts['occupiedAt'] }>`
    select id, time
    from json_to_recordset(${JSON.stringify(questions)})
      as asked (id uuid, time text, "from" timestamptz, "to" timestamptz)
    where (select bool_or(case time when 'nextWeek' then ${occupiedFor('seat')}
                          else not dropped_out and ${occupiedFor('match')} end)
           from match_player player where match_id = asked.id)`.execute(db);
  const byId = new Map(matches.map((match) => [match.id, match.occupiedAt]));
  for (const { id, time } of rows) Object.assign(byId.get(id) ?? {}, { [time]: true });
}

async function ownMatches(scope: MemberScope, which: Expression<boolean>): Promise<MatchFacts[]> {
  const { now, zone } = scope;
  const rows = await selectOwn(scope, which).execute();
  const matches = rows.map(({ startsAt, endsAt, proposedStart, proposedByUs, ...match }) => ({
    ...match,
    proposal:
      match.status === 'scheduled' && proposedStart && proposedStart > now && proposedByUs !== null
        ? { start: toClubIso(zone, proposedStart), ours: proposedByUs }
        : null,
    ...toMoment(zone, { startsAt, endsAt }),
    nextWeek: weekLater(zone, +startsAt, +now),
    occupiedAt: { start: false, proposal: false, nextWeek: false },
  }));
  await markOccupied(scope, matches);
  return matches;
}

export const toReply = (scope: MemberScope, match: MatchFacts): Match => ({
  ...match,
  ...actionsOverTime(scope, match),
});

/** To anybody who is not one of its players, the match does not exist. */
export async function readMatch(scope: MemberScope, id: string): Promise<MatchFacts> {
  const [match] = await ownMatches(scope, sql`me.match_id = ${id}`);
  if (!match) throw notFound();
  return match;
}

/** Refuses an action that the match's reply would not offer. */
export async function readMatchFor(scope: MemberScope, id: string, action: MatchAction) {
  const match = await readMatch(scope, id);
  requireOpen(matchRefusals(scope, match), action);
  return match;
}

export async function agendaMatches(scope: MemberScope) {
  const { now, memberId } = scope;
  const newsToMe = sql`(me.status = 'not_played' or me.status = 'cancelled' and me.starts_at > ${now})
    and called_off_by is distinct from ${memberId} and not me.dropped_out
    and (select bool_and(${mayMeet(scope, 'other.memberId')}) from match_player other
         where other.match_id = me.match_id)`;
  const found = await ownMatches(
    scope,
    sql`me.starts_at > ${new Date(+now - AGENDA_DAYS_BACK * DAY)} and (me.status = 'scheduled' or ${newsToMe})`,
  );
  const all = found.map((match) => toReply(scope, match));
  return {
    matches: all.filter(({ status }) => status === 'scheduled'),
    calledOff: all.filter(({ status }) => status !== 'scheduled'),
  };
}

/** The matches to come that `which` picks out by a player, `own`, each with all who will play it. */
export const futureMatches = ({ db, now }: ClubScope, which: Expression<boolean>) =>
  db
    .selectFrom('matchPlayer as own')
    .select('matchId as id')
    .select(sql<Sport>`(select sport from match where id = own.match_id)`.as('sport'))
    .select(
      sql<string[]>`array(
        select member_id from match_player where match_id = own.match_id and not dropped_out)`.as(
        'players',
      ),
    )
    .distinct()
    .where(sql<boolean>`status = 'scheduled' and starts_at > ${now}`)
    .where(which)
    .execute();
