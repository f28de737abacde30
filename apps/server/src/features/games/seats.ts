/** The single steps by which seats change hands. `settleSeats` takes them in order. */
import type { ClubScope } from '../../platform/database/scopes';
import { joinThread, leaveThread } from '../chat/membership';
import { raiseSeatsFreed } from '../matches/life/events';
import { substitute } from '../matches/life/lineup';
import { callOffMatch } from '../matches/life/schedule';
import { occupiedAmong } from '../matches/occupied';
import { canPlayTogether } from '../members/playing';
import { withoutActor } from '../notifications/notices';
import { type GameRow, hasRoomFor, idsOf, readGame, seatIn, seatingOf, setSeats } from './game';
import { tell } from './notices';

export async function takeSeat(scope: ClubScope, game: GameRow, memberId: string): Promise<void> {
  await setSeats(scope, game.id, [memberId], game.matchId ? 'matched' : 'in');
  if (game.matchId) await substitute(scope, game.matchId, memberId);
  else if (game.threadId) await joinThread(scope, game.threadId, memberId);
}

/** For a seat, an invitation or a place on the waiting list, but not for a place in the match. */
export async function giveUpSeats(
  scope: ClubScope,
  game: GameRow,
  memberIds: string[],
  state: 'out' | 'told' | 'removed' = 'out',
) {
  await setSeats(scope, game.id, memberIds, state);
  if (game.matchId || !game.threadId) return;
  // Guests leave with the member who brought them.
  const guests = game.seats.filter(({ guestOf }) => guestOf && memberIds.includes(guestOf));
  await setSeats(
    scope,
    game.id,
    guests.map(({ person }) => person.id),
    'out',
  );
  for (const memberId of memberIds) await leaveThread(scope, game.threadId, memberId);
}

/** An invitation that ran out would keep hiding the game from those who may not meet its invitee. */
export async function endLapsedInvitations(scope: ClubScope, game: GameRow): Promise<GameRow> {
  const kept = idsOf(seatingOf(game, scope.now).invited);
  const lapsed = game.seats.flatMap(({ person: { id }, state }) =>
    state === 'invited' && !kept.includes(id) ? id : [],
  );
  if (lapsed.length === 0) return game;
  await giveUpSeats(scope, game, lapsed, 'told');
  tell(scope, game, 'unanswered', lapsed);
  return readGame(scope, game.id);
}

/**
 * A seat gives way to a match. An invitation and a place on the waiting list also give way to a
 * seat.
 */
export async function unseatOccupied(scope: ClubScope, game: GameRow): Promise<GameRow> {
  const { players, invited, waiting } = seatingOf(game, scope.now);
  const seated = game.matchId ? [] : idsOf(players);
  const occupied = [
    ...(await occupiedAmong(scope, seated, { ...seatIn(game), kind: 'match' })),
    ...(await occupiedAmong(scope, idsOf([...invited, ...waiting]), seatIn(game))),
  ];
  if (occupied.length === 0) return game;
  await giveUpSeats(scope, game, occupied);
  // Whoever sits out in a group waits for each of its courts, and need not hear of the others.
  const affected = game.dateId ? occupied.filter((id) => seated.includes(id)) : occupied;
  tell(withoutActor(scope), game, 'unseated', affected);
  if (!game.seriesId && idsOf([...players, ...invited]).some((id) => occupied.includes(id)))
    tell(
      scope,
      game,
      'left',
      seated.filter((id) => !occupied.includes(id)),
    );
  return readGame(scope, game.id);
}

/** The host could not let in somebody who has found another game at this time. */
export async function dropOccupiedRequests(scope: ClubScope, game: GameRow): Promise<GameRow> {
  const asking = idsOf(seatingOf(game, scope.now).asking);
  const occupied = await occupiedAmong(scope, asking, seatIn(game));
  await forgetRequests(scope, game.id, occupied);
  tell(withoutActor(scope), game, 'notLetIn', occupied);
  return occupied.length > 0 ? readGame(scope, game.id) : game;
}

/** A guest cannot answer, so the seat that is kept for them is theirs. */
export async function seatGuests(scope: ClubScope, game: GameRow): Promise<GameRow> {
  const guests = seatingOf(game, scope.now).invited.filter(({ guest }) => guest);
  for (const { id } of guests) await takeSeat(scope, game, id);
  return guests.length > 0 ? readGame(scope, game.id) : game;
}

/** Gives a free seat to the first on the waiting list who can take it, and answers with their id. */
export async function seatNextWaiting(scope: ClubScope, game: GameRow) {
  const { freeSeats, players, invited } = seatingOf(game, scope.now);
  if (freeSeats <= 0) return undefined;
  for (const {
    person: { id },
    state,
    gender,
  } of game.seats) {
    if (state !== 'waiting' || !hasRoomFor(game, gender, scope.now)) continue;
    // The draw keeps two apart who may not meet, so both can have a place in a date of a series.
    const fellows = game.seriesId ? [] : idsOf([...players, ...invited]);
    if (await canPlayTogether(scope, game.sport, [id, ...fellows])) {
      await takeSeat(scope, game, id);
      tell(scope, game, 'seated', [id]);
      return id;
    }
    await setSeats(scope, game.id, [id], 'out');
    tell(scope, game, 'waitEnded', [id]);
  }
  return undefined;
}

/** The host is always a player: the one who has been in longest takes over. */
export async function passOnHosting(scope: ClubScope, game: GameRow, players: string[]) {
  const [hostId] = players;
  if (!hostId || players.includes(game.hostId)) return;
  await scope.db.updateTable('game').set({ hostId }).where('id', '=', game.id).execute();
  // The host of a match has nothing to do.
  if (!game.matchId) tell(scope, game, 'hosting', [hostId]);
}

/** It deletes their rows, because a row in almost any state lets a member join at any level. */
export async function forgetRequests({ db }: ClubScope, gameId: string, memberIds: string[]) {
  if (memberIds.length === 0) return;
  await db
    .deleteFrom('gameSeat')
    .where('gameId', '=', gameId)
    .where('memberId', 'in', memberIds)
    .execute();
}

/** For when there will be no seat for those who asked to join. */
export async function endRequests(scope: ClubScope, game: GameRow): Promise<void> {
  const asking = idsOf(seatingOf(game, scope.now).asking);
  await forgetRequests(scope, game.id, asking);
  tell(scope, game, 'notLetIn', asking);
}

export async function endWaitingList(
  scope: ClubScope,
  game: GameRow,
  why: 'waitEnded' | 'moved' | 'cancelled',
): Promise<void> {
  const waiting = idsOf(seatingOf(game, scope.now).waiting);
  await setSeats(scope, game.id, waiting, 'out');
  tell(scope, game, why, waiting);
  await endRequests(scope, game);
}

/** Those who had a part in it hear that it is off. */
export async function endGame(scope: ClubScope, game: GameRow, status: 'lapsed' | 'cancelled') {
  if (game.matchId) return callOffMatch(scope, game.matchId, 'cancelled');
  const involved = game.seats.filter(({ state }) => ['in', 'invited', 'waiting'].includes(state));
  await scope.db.updateTable('game').set({ status }).where('id', '=', game.id).execute();
  tell(
    scope,
    game,
    status,
    involved.map(({ person }) => person.id),
  );
  await endRequests(scope, game);
  await raiseSeatsFreed(scope, idsOf(seatingOf(game, scope.now).players));
}
