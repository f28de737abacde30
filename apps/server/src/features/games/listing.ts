import type { Game } from '@clubmatch/contract/games';
import { countFreeCourts } from '@clubmatch/domain/courts';
import { MINUTE } from '@clubmatch/domain/dates';
import { lapsesAt } from '@clubmatch/domain/games';
import type { Format, Sport } from '@clubmatch/domain/sports';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { loadCourtPlan } from '../courts/plan';
import { personIn } from '../clubs/people';
import { mayMeet } from '../members/reach';
import { idsOf, levelsOf, seatingOf, selectGames, stateOf, takesPlayers } from './game';
import { levelFits } from './joining';

const MOST_LISTED = 20;

/** A game with somebody whom the member may not meet does not exist for them. */
const visibleGames = (scope: MemberScope) =>
  selectGames(scope)
    .select([
      personIn('game.hostId').as('host'),
      sql<number | null>`(select level from rating
        where holder_id = ${scope.memberId} and rating.sport = game.sport and ranking::text = game.format::text
          and listed_as is not null)`.as('ownLevel'),
    ])
    .where(
      sql<boolean>`not exists (
        select from game_seat seat
        where game_id = game.id and (state in ('in', 'invited') or member_id = host_id)
          and not ${mayMeet(scope, 'seat.memberId')} offset 0)`,
    );

type Row = Awaited<ReturnType<ReturnType<typeof visibleGames>['executeTakeFirstOrThrow']>>;

async function describe(scope: MemberScope, rows: Row[]): Promise<Game[]> {
  if (rows.length === 0) return [];
  const { now, zone, memberId, services } = scope;
  const plan = await loadCourtPlan(scope, {
    start: Math.min(...rows.map(({ startsAt }) => +startsAt)),
    end: Math.max(...rows.map(({ endsAt }) => +endsAt)),
  });

  return rows.map((game) => {
    const { waiting, ...seating } = seatingOf(game, now);
    const state = stateOf(game, memberId);
    const span = { start: +game.startsAt, end: +game.endsAt };
    const lapsed = game.status === 'open' && +now >= lapsesAt(span.start);
    const invited = idsOf(seating.invited).includes(memberId);
    return {
      ...game,
      ...seating,
      start: toClubIso(zone, span.start),
      minutes: (span.end - span.start) / MINUTE,
      status: lapsed ? 'lapsed' : game.status,
      waiting: waiting.length,
      mine: invited ? 'invited' : state === 'in' || state === 'waiting' ? state : null,
      fits: levelFits(game, memberId, game.ownLevel ?? undefined),
      scheduled: game.matchId !== null,
      freeCourts: countFreeCourts(plan, game.sport, span, +now),
      matchId: state === 'in' ? game.matchId : null,
      threadId: state === 'in' ? game.threadId : null,
      link: `${services.settings.publicUrl}/game/${game.id}`,
    };
  });
}

export async function viewGame(scope: MemberScope, id: string): Promise<Game> {
  const [game] = await describe(scope, await visibleGames(scope).where('id', '=', id).execute());
  if (!game) throw notFound();
  return game;
}

const toCome = ({ now }: ClubScope) =>
  sql<boolean>`starts_at > ${now} and status in ('open', 'full')`;

/** A game that is a match already stands in its players' Agenda as that match. */
const isStillAGame = ({ now, memberId }: MemberScope, game: Row) =>
  takesPlayers(game, now) && !(game.matchId && stateOf(game, memberId) === 'in');

/** In the member's level range: those with a free seat first, and then the soonest. */
export async function listGames(scope: MemberScope, which: { sport: Sport; format: Format }) {
  const { memberId } = scope;
  const ownLevel = (await levelsOf(scope, which, [memberId])).get(memberId) ?? null;
  const rows = await visibleGames(scope)
    .where(toCome(scope))
    .where('sport', '=', which.sport)
    .where('format', '=', which.format)
    // Roughly, so that games for other levels do not use up the list.
    .where(
      sql<boolean>`(${ownLevel}::float8 between lowest_level - 0.1 and highest_level + 0.1
        or ${hasPart(memberId)})`,
    )
    .orderBy(sql`status = 'full'`)
    .orderBy('startsAt')
    .limit(sql.lit(MOST_LISTED))
    .execute();
  const joinable = (game: Row) =>
    isStillAGame(scope, game) && levelFits(game, memberId, game.ownLevel ?? undefined);
  const items = await describe(scope, rows.filter(joinable));
  return {
    items: items.sort((one, other) => Number(!one.freeSeats) - Number(!other.freeSeats)),
    ownLevel,
  };
}

const hasPart = (memberId: string) => sql<boolean>`game.id = any (array(
  select game_id from game_seat where member_id = ${memberId} and state in ('in', 'invited', 'waiting')))`;

export async function ownGames(scope: MemberScope): Promise<Game[]> {
  const rows = await visibleGames(scope)
    .where(toCome(scope))
    .where(hasPart(scope.memberId))
    .orderBy('startsAt')
    .execute();
  const games = await describe(
    scope,
    rows.filter((game) => isStillAGame(scope, game)),
  );
  return games.filter(({ mine }) => mine);
}
