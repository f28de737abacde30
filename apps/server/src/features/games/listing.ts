import type { Game } from '@clubmatch/contract/games';
import { countFreeCourts } from '@clubmatch/domain/courts';
import { MINUTE } from '@clubmatch/domain/dates';
import { gameDurations } from '@clubmatch/domain/moments';
import type { Format, Side, Sport } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { openActions } from '../../platform/may-do';
import { pageFrom } from '../../platform/paging';
import { toMoment, toSpan } from '../../platform/times';
import { loadCourtPlan } from '../courts/plan';
import {
  type VisibleGame,
  gameRefusals,
  misfitOf,
  readVisibleGame,
  removableIn,
  visibleGames,
} from './actions';
import { closesAt, idsOf, levelsOf, seatingOf, stateOf, takesPlayers } from './game';

const PAGE_SIZE = 40;
const LONGEST_GAME = Math.max(...gameDurations) * MINUTE;

async function describe(scope: MemberScope, rows: VisibleGame[]): Promise<Game[]> {
  if (rows.length === 0) return [];
  const { now, zone, memberId, services } = scope;
  const plan = await loadCourtPlan(scope, {
    start: Math.min(...rows.map(({ startsAt }) => +startsAt)),
    end: Math.max(...rows.map(({ endsAt }) => +endsAt)),
  });

  return rows.map((game) => {
    const { waiting, asking, ...seating } = seatingOf(game, now);
    const state = stateOf(game, memberId);
    const span = toSpan(game);
    const lapsed = game.status === 'open' && +now >= closesAt(game) && !game.playsShort;
    const invited = idsOf(seating.invited).includes(memberId);
    const refusals = gameRefusals(scope, game);
    const misfit = misfitOf(game, memberId);
    const seated = [...seating.players, ...seating.invited];
    const namedFor = (side: Side) =>
      game.seats.flatMap((seat) =>
        seat.side === side && seated.includes(seat.person) ? seat.person.id : [],
      );
    return {
      ...game,
      ...seating,
      sides: { a: namedFor('a'), b: namedFor('b') },
      asking: refusals.remove ? [] : asking.filter(({ id }) => !scope.blockedIds.includes(id)),
      removable: refusals.remove ? [] : removableIn(game, memberId),
      rated: game.rated && !seated.some(({ guest }) => guest),
      note: game.shownNote,
      ...toMoment(zone, game),
      status: lapsed ? 'lapsed' : game.status,
      waiting: waiting.length,
      waitingPlace: idsOf(waiting).indexOf(memberId) + 1 || null,
      mine: invited
        ? 'invited'
        : state === 'in' || state === 'waiting' || state === 'asking'
          ? state
          : null,
      fits: !misfit,
      misfit: misfit || null,
      scheduled: game.matchId !== null,
      freeCourts: countFreeCourts(plan, game.sport, span, +now),
      matchId: state === 'in' ? game.matchId : null,
      threadId: state === 'in' ? game.threadId : null,
      link: `${services.settings.publicUrl}/game/${game.id}`,
      actions: openActions(refusals),
    };
  });
}

export async function viewGame(scope: MemberScope, id: string): Promise<Game> {
  const [game] = await describe(scope, [await readVisibleGame(scope, id)]);
  return game as Game;
}

const earliestStart = ({ now }: ClubScope) => new Date(+now - LONGEST_GAME);

const toCome = (scope: ClubScope) =>
  sql<boolean>`starts_at > ${earliestStart(scope)} and status in ('open', 'full')`;

/**
 * A game that is a match has no start of its own, so `toCome` alone would read all that were ever
 * played.
 */
const foundByStart = (scope: ClubScope) => sql<boolean>`game.id = any (array(
  select id from game where starts_at > ${earliestStart(scope)} and series_id is null
  union all
  select (select id from game where match_id = match.id) from match where starts_at > ${earliestStart(scope)}))`;

/**
 * A game that is a match already stands in its players' Agenda as that match, and a group shows who
 * sits out.
 */
const isStillAGame = ({ now, memberId }: MemberScope, game: VisibleGame) =>
  takesPlayers(game, now) &&
  !(game.matchId && stateOf(game, memberId) === 'in') &&
  !(game.dateId && stateOf(game, memberId) === 'waiting');

type Which = { sport: Sport; format: Format; levels?: 'own' | 'other'; cursor?: string };

const gamesToCome = (scope: MemberScope, { sport, format }: Which) =>
  visibleGames(scope)
    .where(foundByStart(scope))
    .where(toCome(scope))
    .where('sport', '=', sport)
    .where('format', '=', format)
    .orderBy('startsAt')
    .orderBy('id');

/** Those with a free seat first, and then the soonest. */
async function atOwnLevel(scope: MemberScope, which: Which, ownLevel: number | null) {
  const { memberId } = scope;
  const rows = await gamesToCome(scope, which)
    // Roughly, so that games for other levels are not read at all.
    .where(
      sql<boolean>`(${ownLevel}::float8 between lowest_level - 0.1 and highest_level + 0.1
        and starts_at > ${scope.now} or ${hasPart(memberId)})`,
    )
    .execute();
  const isFull = (game: VisibleGame) => Number(seatingOf(game, scope.now).freeSeats <= 0);
  return rows
    .filter((game) => isStillAGame(scope, game) && !misfitOf(game, memberId))
    .sort((one, other) => isFull(one) - isFull(other));
}

const outsideRange = (scope: MemberScope, which: Which, ownLevel: number | null) =>
  gamesToCome(scope, which)
    .where('status', '=', 'open')
    .where(sql<boolean>`${ownLevel}::float8 not between lowest_level and highest_level`);

export async function listGames(scope: MemberScope, which: Which) {
  const { memberId } = scope;
  const ownLevel = (await levelsOf(scope, which, [memberId])).get(memberId) ?? null;
  const wantsOthers = which.levels === 'other';
  // The first few are enough to say whether that list is worth opening.
  const others = await outsideRange(scope, which, ownLevel)
    .$if(!wantsOthers, (query) => query.limit(5))
    .execute();
  const toAskFor = others.filter(
    (game) => !gameRefusals(scope, game).ask || stateOf(game, memberId) === 'asking',
  );
  const ranked = wantsOthers ? toAskFor : await atOwnLevel(scope, which, ownLevel);
  const { items, next } = pageFrom(ranked, PAGE_SIZE, which.cursor);
  return {
    items: await describe(scope, items),
    next,
    ownLevel,
    hasOtherLevels: toAskFor.length > 0,
  };
}

const hasPart = (memberId: string) => sql<boolean>`game.id = any (array(
  select game_id from game_seat where member_id = ${memberId} and state in ('in', 'invited', 'waiting', 'asking')))`;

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
