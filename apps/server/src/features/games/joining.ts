import type { NamedPlayer } from '@clubmatch/contract/games';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { requireOpen } from '../../platform/may-do';
import { notFound } from '../../platform/refusal';
import { loadMatch, raiseSeatsFreed } from '../matches/life/events';
import { dropOut } from '../matches/life/lineup';
import { readMatchFor } from '../matches/own-matches';
import { gameRefusals, readVisibleGame } from './actions';
import { type GameRow, closesAt, idsOf, readGame, seatingOf, setSeats, stateOf } from './game';
import { invitePlayers, requireNameable } from './inviting';
import { gameForSubstitute } from './match-subscriber';
import { tell } from './notices';
import { reviewGameAt, settleGamesAround, settleSeats } from './seating';
import { forgetRequests, giveUpSeats, takeSeat } from './seats';

const WAITING = { state: 'waiting' as const, matchId: null };
const seated = ({ matchId }: GameRow) => ({ state: 'in' as const, matchId });

export async function joinGame(scope: MemberScope, id: string, orWait = false) {
  const { memberId } = scope;
  // An invitation may just have run out, and then the waiting list comes first.
  await settleSeats(scope, id);
  const game = await readVisibleGame(scope, id);
  if (stateOf(game, memberId) === 'in') return seated(game);
  if (stateOf(game, memberId) === 'waiting' && orWait) return WAITING;

  const refusals = gameRefusals(scope, game);
  if (orWait && refusals.join === 'game_full') {
    requireOpen(refusals, 'wait');
    await setSeats(scope, id, [memberId], 'waiting');
    if (game.status === 'full') await reviewGameAt(scope, id, new Date(closesAt(game)));
    return WAITING;
  }
  requireOpen(refusals, 'join');
  await takeSeat(scope, game, memberId);
  await settleGamesAround(scope, game, [memberId]);
  return seated(await settleSeats(scope, id));
}

/** A seat that comes free goes to the waiting list, and then to those who fit best. */
export async function removeFromGame(
  scope: ClubScope,
  before: GameRow,
  memberId: string,
  why: 'declined' | 'left' = 'left',
): Promise<void> {
  const state = stateOf(before, memberId);
  if (!state || state === 'out' || state === 'removed') return;
  if (state === 'asking') return forgetRequests(scope, before.id, [memberId]);
  if (state === 'in' && before.matchId) return dropOut(scope, before.matchId, memberId);
  await giveUpSeats(scope, before, [memberId]);
  if (state === 'told') return;
  tell(scope, before, 'removed', [memberId]);
  if (state === 'waiting') return;

  const others = idsOf(seatingOf(before, scope.now).players).filter((id) => id !== memberId);
  tell(scope, before, why, others);
  const game = await settleSeats(scope, before.id);
  if (game.status === 'open') await reviewGameAt(scope, game.id, scope.now);
  if (state === 'in') await raiseSeatsFreed(scope, [memberId]);
}

/** A substitute who is named is invited first, so that the seat is never free for anybody else. */
export async function dropOutOfMatch(
  scope: MemberScope,
  matchId: string,
  substitute?: NamedPlayer,
) {
  await readMatchFor(scope, matchId, 'dropOut');
  if (substitute) {
    await requireNameable(scope, substitute.memberId ? [substitute.memberId] : []);
    const gameId = await gameForSubstitute(scope, await loadMatch(scope, matchId), scope.memberId);
    await invitePlayers(scope, await readGame(scope, gameId), [substitute]);
  }
  await dropOut(scope, matchId, scope.memberId);
}

/** Leaving again, or after being told of the game only, is no error. */
export async function leaveGame(scope: MemberScope, id: string): Promise<void> {
  const { memberId, now } = scope;
  const game = await readGame(scope, id);
  const state = stateOf(game, memberId);
  if (!state) throw notFound();
  if (state === 'in' && game.matchId) return dropOutOfMatch(scope, game.matchId);
  const declines = idsOf(seatingOf(game, now).invited).includes(memberId);
  if (declines || state === 'in' || state === 'waiting')
    requireOpen(
      gameRefusals(scope, await readVisibleGame(scope, id)),
      declines ? 'decline' : 'leave',
    );
  await removeFromGame(scope, game, memberId, declines ? 'declined' : 'left');
}
