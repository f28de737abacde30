/** Who gets a seat. The club's lock lines joiners up, so the last seat goes to exactly one. */
import { evenTeams } from '@clubmatch/domain/fours';
import { seatsIn } from '@clubmatch/domain/games';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { joinThread, leaveThread } from '../chat/membership';
import { scheduleMatch } from '../matches/scheduling';
import { canPlayTogether } from '../members/playing';
import {
  type GameRow,
  announceGame,
  idsOf,
  levelsOf,
  readGame,
  seatingOf,
  setSeats,
  tell,
} from './game';

/** Those of these members who have another match during the game. */
export async function busyAmong(
  { db }: ClubScope,
  game: Pick<GameRow, 'startsAt' | 'endsAt' | 'matchId'>,
  memberIds: string[],
) {
  const rows = await db
    .selectFrom('matchPlayer')
    .select('memberId')
    .where(
      sql<boolean>`member_id = any (${memberIds}::uuid[])
      and starts_at > ${game.startsAt}::timestamptz - interval '1 day' and starts_at < ${game.endsAt}
      and ends_at > ${game.startsAt} and status not in ('cancelled', 'not_played', 'void')`,
    )
    .where('matchId', 'is distinct from', game.matchId)
    .execute();
  return rows.map(({ memberId }) => memberId);
}

/** Whether the member plays the sport and may meet everybody who has or is kept a seat. */
export function mayJoin(scope: ClubScope, game: GameRow, memberId: string): Promise<boolean> {
  const { players, invited } = seatingOf(game, scope.now);
  return canPlayTogether(scope, game.sport, [
    ...new Set([memberId, ...idsOf(players), ...idsOf(invited)]),
  ]);
}

/** Somebody who dropped out and comes back gets their own place again. */
async function substitute(scope: ClubScope, game: GameRow, matchId: string, memberId: string) {
  const { db } = scope;
  const { memberId: leaver } = await db
    .selectFrom('matchPlayer')
    .select('memberId')
    .where('matchId', '=', matchId)
    .where('droppedOut', '=', true)
    .orderBy(sql`member_id <> ${memberId}`)
    .executeTakeFirstOrThrow();
  await db
    .updateTable('matchPlayer')
    .set({ memberId, droppedOut: false, ...(leaver !== memberId && { duoId: null }) })
    .where('matchId', '=', matchId)
    .where('memberId', '=', leaver)
    .execute();
  if (leaver === memberId) return;
  await leaveThread(scope, game.threadId, leaver);
  tell(scope, game, 'replaced', [leaver]);
}

export async function takeSeat(scope: ClubScope, game: GameRow, memberId: string): Promise<void> {
  await setSeats(scope, game.id, [memberId], 'in');
  await joinThread(scope, game.threadId, memberId);
  if (game.matchId) await substitute(scope, game, game.matchId, memberId);
}

/** In a match they keep their place, marked, until somebody takes it. */
export async function giveUpSeat(scope: ClubScope, game: GameRow, memberId: string): Promise<void> {
  const { players } = seatingOf(game, scope.now);
  await setSeats(scope, game.id, [memberId], 'out');
  if (!idsOf(players).includes(memberId)) return;
  if (!game.matchId) return leaveThread(scope, game.threadId, memberId);
  await scope.db
    .updateTable('matchPlayer')
    .set({ droppedOut: true })
    .where('matchId', '=', game.matchId)
    .where('memberId', '=', memberId)
    .execute();
}

async function startMatch(scope: ClubScope, game: GameRow, memberIds: string[]): Promise<string> {
  const levels = await levelsOf(scope, game, memberIds);
  const pair = [game.hostId, game.partnerId ?? ''];
  const paired = pair.every((id) => memberIds.includes(id));
  const entrants = memberIds
    .map((id) => ({ id, tenths: Math.round((levels.get(id) ?? 0) * 10) }))
    .sort((one, other) => Number(pair.includes(other.id)) - Number(pair.includes(one.id)));
  const [a, b] =
    game.format === 'singles'
      ? [entrants.slice(0, 1), entrants.slice(1)]
      : evenTeams(entrants, paired);
  return scheduleMatch(scope, {
    sport: game.sport,
    span: { start: +game.startsAt, end: +game.endsAt },
    players: { a: a.map(({ id }) => id), b: b.map(({ id }) => id) },
    threadId: game.threadId,
  });
}

/** Otherwise the game stays hidden from those who may not meet somebody who never answered. */
export async function endLapsedInvitations(scope: ClubScope, game: GameRow): Promise<GameRow> {
  const kept = idsOf(seatingOf(game, scope.now).invited);
  const lapsed = game.seats.flatMap(({ person: { id }, state }) =>
    state === 'invited' && !kept.includes(id) ? id : [],
  );
  if (lapsed.length === 0) return game;
  await setSeats(scope, game.id, lapsed, 'told');
  return readGame(scope, game.id);
}

/** A seat in a game that is no match yet does not keep its player from accepting another. */
async function unseatBusy(scope: ClubScope, game: GameRow): Promise<GameRow> {
  const busy = game.matchId
    ? []
    : await busyAmong(scope, game, idsOf(seatingOf(game, scope.now).players));
  if (busy.length === 0) return game;
  for (const memberId of busy) await giveUpSeat(scope, game, memberId);
  tell(scope, game, 'unseated', busy);
  return readGame(scope, game.id);
}

async function seatWaiting(scope: ClubScope, game: GameRow): Promise<GameRow> {
  const {
    freeSeats,
    waiting: [next],
  } = seatingOf(game, scope.now);
  if (freeSeats <= 0 || !next) return game;
  if (
    (await mayJoin(scope, game, next.id)) &&
    (await busyAmong(scope, game, [next.id])).length === 0
  ) {
    await takeSeat(scope, game, next.id);
    tell(scope, game, 'seated', [next.id]);
  } else await setSeats(scope, game.id, [next.id], 'out');
  return seatWaiting(scope, await readGame(scope, game.id));
}

/** After any change of seats: free ones go to the waiting list, and a full game becomes a match. */
export async function settleSeats(scope: ClubScope, gameId: string): Promise<GameRow> {
  const before = await endLapsedInvitations(scope, await readGame(scope, gameId));
  const game = await seatWaiting(scope, await unseatBusy(scope, before));
  const seating = seatingOf(game, scope.now);
  const players = idsOf(seating.players);
  const full = players.length === seatsIn(game.format);
  const deserted = players.length === 0 && !game.matchId;
  const status = full ? 'full' : deserted ? 'cancelled' : 'open';
  const matchId = game.matchId ?? (full ? await startMatch(scope, game, players) : null);

  if (status !== game.status) {
    await scope.db.updateTable('game').set({ status, matchId }).where('id', '=', gameId).execute();
    if (full) tell(scope, game, 'full', players, `/match/${matchId}`);
    if (deserted) tell(scope, game, 'cancelled', idsOf(seating.invited));
  }
  announceGame(scope, game);
  return { ...game, status, matchId };
}
