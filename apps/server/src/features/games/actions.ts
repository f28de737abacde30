/**
 * What a member sees of a game, and may do with it. Replies list the open actions, and routes
 * require them.
 */
import type { GameAction } from '@clubmatch/contract/games';
import { MAX_WAITING, inRange } from '@clubmatch/domain/games';
import { type Gender, categoryRefusal } from '@clubmatch/domain/genders';
import { type InferResult, sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { type Refusals, requireOpen } from '../../platform/may-do';
import { notFound } from '../../platform/refusal';
import { personIn } from '../clubs/people';
import { isOccupied } from '../matches/occupied';
import { mayMeet } from '../members/reach';
import {
  hasRoomFor,
  idsOf,
  seatState,
  seatingOf,
  selectGames,
  stateOf,
  takesPlayers,
} from './game';

/**
 * A game with somebody whom the member may not meet does not exist for them. Nor does one that is
 * for invited players only, unless they have been asked. A series shows its dates itself.
 */
export const visibleGames = (scope: MemberScope) =>
  selectGames(scope)
    .select([
      personIn('game.hostId').as('host'),
      sql<string>`case when note <> '' and ${mayMeet(scope, 'game.openedBy')}
        and exists (select from active_member where id = game.opened_by) then note else '' end`.as(
        'shownNote',
      ),
      sql<number | null>`(select level from rating
        where holder_id = ${scope.memberId} and rating.sport = game.sport and ranking::text = game.format::text
          and listed_as is not null)`.as('ownLevel'),
      sql<Gender | null>`(select gender from member where id = ${scope.memberId})`.as('ownGender'),
      isOccupied(scope.memberId, {
        kind: 'seat',
        startsAt: sql`game.starts_at`,
        endsAt: sql`game.ends_at`,
        planId: sql`coalesce(game.match_id, game.id)`,
      }).as('busy'),
    ])
    .where('seriesId', 'is', null)
    .where(
      sql<boolean>`(open_to_club
        or (select true from game_seat where game_id = game.id and member_id = ${scope.memberId}))`,
    )
    // "offset 0" keeps the planner from testing every seat in the club before it picks this game's.
    .where(
      sql<boolean>`not exists (
        select from game_seat seat
        where game_id = game.id and (${seatState} in ('in', 'invited') or member_id = host_id)
          and not ${mayMeet(scope, 'seat.memberId')} offset 0)`,
    );

export type VisibleGame = InferResult<ReturnType<typeof visibleGames>>[number];

export const readVisibleGame = (scope: MemberScope, id: string) =>
  visibleGames(scope).where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** Refuses an action that the game's reply would not offer. */
export async function readGameFor(scope: MemberScope, id: string, action: GameAction) {
  const game = await readVisibleGame(scope, id);
  requireOpen(gameRefusals(scope, game), action);
  return game;
}

/**
 * Why a game is not meant for the member, if it is not. The level range and the category limit who
 * may join unasked. Whoever was asked, or had a seat, may be of any level and gender.
 */
export function misfitOf(game: VisibleGame, memberId: string) {
  const state = stateOf(game, memberId);
  if (game.ownLevel === null) return 'sport_not_played';
  if (state === 'removed') return 'invitation_needed';
  if (state && state !== 'asking') return false;
  return (
    categoryRefusal(game.category, game.ownGender) ||
    (!inRange(game.ownLevel, game) && 'level_outside_range')
  );
}

/**
 * Whom the member could take out. A member leaves a match only by their own word, and singles has
 * no substitutes.
 */
export const removableIn = (game: VisibleGame, memberId: string) =>
  game.seats.flatMap(({ person: { id, guest }, state }) => {
    const canLeave = !game.matchId || (guest && game.format === 'doubles');
    const isRemovable = state === 'in' ? canLeave : state === 'invited' || state === 'asking';
    return isRemovable && id !== memberId ? id : [];
  });

export function gameRefusals(
  { memberId, now }: MemberScope,
  game: VisibleGame,
): Refusals<GameAction> {
  const { freeSeats, invited, waiting } = seatingOf(game, now);
  const state = stateOf(game, memberId);
  const isInvited = idsOf(invited).includes(memberId);
  const ahead = game.seats.filter(
    ({ person, gender }) => waiting.includes(person) && hasRoomFor(game, gender, now),
  );
  const hasSeatToTake =
    isInvited || (freeSeats > ahead.length && hasRoomFor(game, game.ownGender, now));
  const misfit = misfitOf(game, memberId);

  const closed = !takesPlayers(game, now) && 'game_closed';
  const busy = game.busy && 'you_are_busy';
  const cannotTakePart =
    closed || ((state === 'in' || state === 'waiting') && 'game_closed') || misfit || busy;
  const notHost = game.hostId !== memberId && 'not_found';
  // Once it is a match, any of its players can look for a substitute.
  const cannotAct = (game.matchId ? state !== 'in' && 'not_found' : notHost) || closed;
  const notOwn = notHost || closed || (!!(game.matchId ?? game.dateId) && 'game_closed');
  const hasPlace = state === 'waiting' || state === 'asking' || (state === 'in' && !game.matchId);

  return {
    join: cannotTakePart || (!hasSeatToTake && 'game_full'),
    wait:
      cannotTakePart ||
      (hasSeatToTake && 'game_closed') ||
      (waiting.length >= MAX_WAITING && 'waiting_list_full'),
    ask:
      closed ||
      (state === 'asking' && 'game_closed') ||
      (misfit !== 'level_outside_range' && (misfit || 'game_closed')) ||
      busy ||
      (!hasSeatToTake && 'game_full'),
    decline: closed || (!isInvited && 'not_found'),
    // A player of a match drops out of the match instead.
    leave: closed || (!hasPlace && 'game_closed'),
    invite: cannotAct || (freeSeats <= 0 && 'game_full'),
    remove: cannotAct || (removableIn(game, memberId).length === 0 && 'not_found'),
    openUp: cannotAct || (game.openToClub && 'game_closed'),
    edit: notOwn,
    cancel: notOwn,
  };
}
