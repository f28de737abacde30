import { randomUUID } from 'node:crypto';
import { MAX_WAITING, inRange, lapsesAt, rangeAround } from '@clubmatch/domain/games';
import { spanOf } from '@clubmatch/domain/moments';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { Refusal, notFound } from '../../platform/refusal';
import { readScheduled } from '../matches/own-matches';
import { tendAt } from './calling';
import {
  type GameRow,
  idsOf,
  levelsOf,
  readGame,
  seatingOf,
  setSeats,
  stateOf,
  takesPlayers,
  tell,
} from './game';
import { busyAmong, giveUpSeat, mayJoin, settleSeats, takeSeat } from './seating';

/** The range is for strangers. Whoever was invited, or had a seat before, is welcome at any level. */
export const levelFits = (game: GameRow, memberId: string, level: number | undefined) =>
  level !== undefined && (stateOf(game, memberId) !== undefined || inRange(level, game));

export async function joinGame(scope: MemberScope, id: string, orWait = false) {
  const { now, memberId } = scope;
  const found = await readGame(scope, id);
  if (stateOf(found, memberId) === 'in') return { state: 'in' as const, matchId: found.matchId };
  if (!(await mayJoin(scope, found, memberId))) throw notFound();
  if (!takesPlayers(found, now)) throw new Refusal('game_closed');
  if (!levelFits(found, memberId, (await levelsOf(scope, found, [memberId])).get(memberId)))
    throw new Refusal('level_outside_range');
  if ((await busyAmong(scope, found, [memberId])).length > 0) throw new Refusal('you_are_busy');

  // An invitation may just have run out, and then the waiting list comes first.
  const game = found.seats.some(({ state }) => state === 'waiting')
    ? await settleSeats(scope, id)
    : found;
  const { freeSeats, invited, waiting } = seatingOf(game, now);
  if (stateOf(game, memberId) === 'in') return { state: 'in' as const, matchId: game.matchId };
  if (freeSeats > 0 || idsOf(invited).includes(memberId)) {
    await takeSeat(scope, game, memberId);
    return { state: 'in' as const, matchId: (await settleSeats(scope, id)).matchId };
  }

  if (!orWait) throw new Refusal('game_full');
  if (stateOf(game, memberId) !== 'waiting') {
    if (waiting.length >= MAX_WAITING) throw new Refusal('waiting_list_full');
    await setSeats(scope, id, [memberId], 'waiting');
    await settleSeats(scope, id);
  }
  return { state: 'waiting' as const, matchId: null };
}

/** A seat that comes free goes to the waiting list, and then to those who fit best. */
export async function leaveGame(
  scope: ClubScope,
  before: GameRow,
  memberId: string,
): Promise<void> {
  const state = stateOf(before, memberId);
  if (!state || state === 'out') return;
  if (!takesPlayers(before, scope.now)) throw new Refusal('game_closed');
  await giveUpSeat(scope, before, memberId);
  if (before.status === 'full' && state === 'in')
    await scope.db
      .updateTable('game')
      .set({ status: 'open' })
      .where('id', '=', before.id)
      .execute();

  const game = await settleSeats(scope, before.id);
  if (game.status !== 'open' || state === 'waiting' || state === 'told') return;
  await tendAt(scope, game.id, scope.now);
  if (game.matchId)
    tell(
      scope,
      game,
      'droppedOut',
      idsOf(seatingOf(game, scope.now).players),
      `/match/${game.matchId}`,
    );
}

export async function dropOut(scope: MemberScope, matchId: string): Promise<void> {
  const { db, now, memberId } = scope;
  const match = await readScheduled(scope, matchId);
  const { sport, format, sides, threadId } = match;
  const span = spanOf(match);
  if (format !== 'doubles' || !threadId) throw notFound();
  if (+now >= lapsesAt(span.start)) throw new Refusal('too_late_to_cancel');

  const id = match.gameId ?? randomUUID();
  if (!match.gameId) {
    const players = idsOf([...sides.a, ...sides.b]);
    const range = rangeAround(...(await levelsOf(scope, match, players)).values());
    const times = { startsAt: new Date(span.start), endsAt: new Date(span.end), tendAt: now };
    await db
      .insertInto('game')
      .values({ id, sport, format, ...times, ...range, hostId: memberId, threadId, matchId })
      .execute();
    await setSeats(scope, id, players, 'in');
  }
  await leaveGame(scope, await readGame(scope, id), memberId);
}
