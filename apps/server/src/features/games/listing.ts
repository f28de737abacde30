import type { Game } from '@clubmatch/contract/games';
import { countFreeCourts } from '@clubmatch/domain/courts';
import { MINUTE } from '@clubmatch/domain/dates';
import { lapsesAt } from '@clubmatch/domain/games';
import type { Format, Sport } from '@clubmatch/domain/sports';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { openActions } from '../../platform/may-do';
import { pageFrom } from '../../platform/paging';
import { loadCourtPlan } from '../courts/plan';
import {
  type VisibleGame,
  gameRefusals,
  levelFits,
  readVisibleGame,
  visibleGames,
} from './actions';
import { idsOf, levelsOf, seatingOf, stateOf, takesPlayers } from './game';

const PAGE_SIZE = 40;

async function describe(scope: MemberScope, rows: VisibleGame[]): Promise<Game[]> {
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
      note: game.shownNote,
      start: toClubIso(zone, span.start),
      minutes: (span.end - span.start) / MINUTE,
      status: lapsed ? 'lapsed' : game.status,
      waiting: waiting.length,
      mine: invited ? 'invited' : state === 'in' || state === 'waiting' ? state : null,
      fits: levelFits(game, memberId),
      scheduled: game.matchId !== null,
      freeCourts: countFreeCourts(plan, game.sport, span, +now),
      matchId: state === 'in' ? game.matchId : null,
      threadId: state === 'in' ? game.threadId : null,
      link: `${services.settings.publicUrl}/game/${game.id}`,
      actions: openActions(gameRefusals(scope, game)),
    };
  });
}

export async function viewGame(scope: MemberScope, id: string): Promise<Game> {
  const [game] = await describe(scope, [await readVisibleGame(scope, id)]);
  return game as Game;
}

const toCome = ({ now }: ClubScope) =>
  sql<boolean>`starts_at > ${now} and status in ('open', 'full')`;

/** A game that is a match already stands in its players' Agenda as that match. */
const isStillAGame = ({ now, memberId }: MemberScope, game: VisibleGame) =>
  takesPlayers(game, now) && !(game.matchId && stateOf(game, memberId) === 'in');

/** In the member's level range: those with a free seat first, and then the soonest. */
export async function listGames(
  scope: MemberScope,
  which: { sport: Sport; format: Format; cursor?: string },
) {
  const { memberId } = scope;
  const ownLevel = (await levelsOf(scope, which, [memberId])).get(memberId) ?? null;
  const rows = await visibleGames(scope)
    .where(toCome(scope))
    .where('sport', '=', which.sport)
    .where('format', '=', which.format)
    // Roughly, so that games for other levels are not read at all.
    .where(
      sql<boolean>`(${ownLevel}::float8 between lowest_level - 0.1 and highest_level + 0.1
        or ${hasPart(memberId)})`,
    )
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  const isFull = (game: VisibleGame) => Number(seatingOf(game, scope.now).freeSeats <= 0);
  const ranked = rows
    .filter((game) => isStillAGame(scope, game) && levelFits(game, memberId))
    .sort((one, other) => isFull(one) - isFull(other));
  const { items, next } = pageFrom(ranked, PAGE_SIZE, which.cursor);
  return { items: await describe(scope, items), next, ownLevel };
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
