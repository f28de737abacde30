/** Naming players for a game, taking them out again, and asking to be let in. */
import type { NamedPlayer } from '@clubmatch/contract/games';
import { isRepeat } from '../../platform/client-ids';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal, notFound } from '../../platform/refusal';
import { raiseSeatsFreed } from '../matches/life/events';
import { dropOut } from '../matches/life/lineup';
import { occupiedAmong } from '../matches/occupied';
import { mayName } from '../members/clubmates';
import { addGuest } from '../members/guests';
import { limitRate } from '../members/rate-limits';
import { canPlayTogether } from '../members/playing';
import { readGameFor, readVisibleGame, removableIn } from './actions';
import { type GameRow, idsOf, seatIn, seatingOf, setSeats, stateOf } from './game';
import { tell } from './notices';
import { reviewGameAt, settleGamesAround, settleSeats } from './seating';
import { giveUpSeats, takeSeat } from './seats';

const memberIdsIn = (named: NamedPlayer[]) => named.flatMap(({ memberId }) => memberId ?? []);

/** For a route that takes names from a picker. */
export async function requireNameable(scope: MemberScope, memberIds: string[]): Promise<void> {
  if (!(await mayName(scope, memberIds))) throw new Refusal('player_unavailable');
}

/** Refuses members who could not take a seat beside `others`, or who are among them already. */
async function requireAvailable(
  scope: MemberScope,
  game: GameRow,
  ids: string[],
  others: string[],
) {
  const occupied = await occupiedAmong(scope, ids, seatIn(game));
  if (occupied.length > 0 || !(await canPlayTogether(scope, game.sport, [...others, ...ids])))
    throw new Refusal('player_unavailable');
}

/** Keeps a seat for each. Call `settleSeats` afterwards, which seats the guests. */
export async function invitePlayers(scope: MemberScope, game: GameRow, named: NamedPlayer[]) {
  if (named.some(({ memberId, guest }) => !memberId === !guest)) throw new Refusal('invalid_input');
  const { players, invited } = seatingOf(game, scope.now);
  const memberIds = memberIdsIn(named);
  await requireAvailable(scope, game, memberIds, idsOf([...players, ...invited]));
  for (const { memberId, guest, side } of named) {
    const id = guest ? await addGuest(scope, game.sport, guest) : (memberId as string);
    await setSeats(scope, game.id, [id], 'invited', side);
  }
  tell(scope, game, 'invited', memberIds);
}

/** Whoever asked to join or was waiting has said yes already, and is seated at once. */
export async function inviteToGame(
  scope: MemberScope,
  input: { id: string; invitationId?: string; player: NamedPlayer },
): Promise<void> {
  const { id, invitationId, player } = input;
  if (invitationId && (await isRepeat(scope, invitationId, input))) return;
  const game = await readGameFor(scope, id, 'invite');
  const { players, invited, waiting, asking } = seatingOf(game, scope.now);
  const { memberId } = player;
  await limitRate(scope, 'invitations');

  if (memberId && idsOf([...waiting, ...asking]).includes(memberId)) {
    await requireAvailable(scope, game, [memberId], idsOf([...players, ...invited]));
    await takeSeat(scope, game, memberId);
    tell(scope, game, 'letIn', [memberId]);
    await settleGamesAround(scope, game, [memberId]);
  } else {
    await requireNameable(scope, memberIdsIn([player]));
    await invitePlayers(scope, game, [player]);
  }
  await settleSeats(scope, id);
  await reviewGameAt(scope, id, scope.now);
}

/** Takes out a player, withdraws an invitation, or turns down somebody who asked. */
export async function removePlayer(scope: MemberScope, id: string, memberId: string) {
  const game = await readGameFor(scope, id, 'remove');
  if (!removableIn(game, scope.memberId).includes(memberId)) throw notFound();
  const state = stateOf(game, memberId);
  if (state === 'in' && game.matchId) return dropOut(scope, game.matchId, memberId);
  await giveUpSeats(scope, game, [memberId], 'removed');
  tell(scope, game, state === 'asking' ? 'notLetIn' : 'removed', [memberId]);
  await settleSeats(scope, id);
  if (state === 'in') await raiseSeatsFreed(scope, [memberId]);
  await reviewGameAt(scope, id, scope.now);
}

export async function askToJoin(scope: MemberScope, id: string): Promise<void> {
  if (stateOf(await readVisibleGame(scope, id), scope.memberId) === 'asking') return;
  const game = await readGameFor(scope, id, 'ask');
  await limitRate(scope, 'invitations');
  await setSeats(scope, id, [scope.memberId], 'asking');
  tell(scope, game, 'asked', [game.hostId]);
}
