/** What a member sees of a game, and may do with it. Replies list the open actions, and routes require them. */
import type { GameAction } from '@clubmatch/contract/games';
import { MAX_WAITING, inRange } from '@clubmatch/domain/games';
import { type InferResult, sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import type { Refusals } from '../../platform/may-do';
import { notFound } from '../../platform/refusal';
import { personIn } from '../clubs/people';
import { isOccupied } from '../matches/occupied';
import { mayMeet } from '../members/reach';
import { idsOf, seatState, seatingOf, selectGames, stateOf, takesPlayers } from './game';

/** A game with somebody whom the member may not meet does not exist for them. */
export const visibleGames = (scope: MemberScope) =>
  selectGames(scope)
    .select([
      personIn('game.hostId').as('host'),
      sql<string>`case when note <> '' and ${mayMeet(scope, 'game.openedBy')} then note else '' end`.as(
        'shownNote',
      ),
      sql<number | null>`(select level from rating
        where holder_id = ${scope.memberId} and rating.sport = game.sport and ranking::text = game.format::text
          and listed_as is not null)`.as('ownLevel'),
      isOccupied(scope.memberId, {
        kind: 'seat',
        startsAt: sql`game.starts_at`,
        endsAt: sql`game.ends_at`,
        planId: sql`coalesce(game.match_id, game.id)`,
      }).as('busy'),
    ])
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

/** The level range limits who may join unasked. Whoever was asked, or had a seat, may be of any level. */
export const levelFits = (game: VisibleGame, memberId: string) =>
  game.ownLevel !== null && (stateOf(game, memberId) !== undefined || inRange(game.ownLevel, game));

export function gameRefusals(
  { memberId, now }: MemberScope,
  game: VisibleGame,
): Refusals<GameAction> {
  const { freeSeats, invited, waiting } = seatingOf(game, now);
  const state = stateOf(game, memberId);
  const isInvited = idsOf(invited).includes(memberId);
  const hasSeatToTake = isInvited || freeSeats > waiting.length;

  const closed = !takesPlayers(game, now) && 'game_closed';
  const unwelcome =
    closed ||
    ((state === 'in' || state === 'waiting') && 'game_closed') ||
    (!levelFits(game, memberId) && 'level_outside_range') ||
    (game.busy && 'you_are_busy');

  return {
    join: unwelcome || (!hasSeatToTake && 'game_full'),
    wait:
      unwelcome ||
      (hasSeatToTake && 'game_closed') ||
      (waiting.length >= MAX_WAITING && 'waiting_list_full'),
    decline: closed || (!isInvited && 'not_found'),
    // A player of a match drops out of the match instead.
    leave: closed || (state !== 'waiting' && (state !== 'in' || !!game.matchId) && 'game_closed'),
    cancel:
      (game.hostId !== memberId && 'not_found') || closed || (!!game.matchId && 'game_closed'),
  };
}
