/**
 * The places in groups, games and evenings that an import took, and giving them back after its
 * Undo.
 */
import { MAX_PLAYERS } from '@clubmatch/domain/evenings';
import { type Selectable, sql } from 'kysely';
import { joinThread } from '../features/chat/membership';
import {
  type GameRow,
  idsOf,
  readGame,
  seatIn,
  seatState,
  seatingOf,
  setSeats,
  stateOf,
  takesPlayers,
} from '../features/games/game';
import { subjectOf } from '../features/games/notices';
import { reviewGameAt, settleGamesAround, settleSeats } from '../features/games/seating';
import { takeSeat } from '../features/games/seats';
import { applyAnswers, ofMembers } from '../features/groups/answers';
import { readGroup } from '../features/groups/group';
import { fitInCircles } from '../features/groups/leaving';
import { startFilling } from '../features/groups/reviewing';
import { loadMatch, playingIn } from '../features/matches/life/events';
import { reinstateMatch } from '../features/matches/life/schedule';
import { occupiedAmong } from '../features/matches/occupied';
import { canPlayTogether } from '../features/members/playing';
import { notify } from '../features/notifications/notices';
import { setOrganiser } from '../features/series/series';
import type { DB } from '../platform/database/schema.generated';
import type { ClubScope } from '../platform/database/scopes';
import { backInGroup, placeIsBack } from './restore-notices';

interface Membership {
  row: Selectable<DB['groupMember']>;
  organises: boolean;
}

interface Seat {
  gameId: string;
  /** The game, or the date of which it is a court. */
  planId: string;
  start: number;
  memberId: string;
  state: 'in' | 'invited' | 'waiting';
  turn: number;
  /** The whole game was called off with it. */
  gameEnded?: boolean;
}

/** Holds no names, so that it can be kept for an Undo. */
export interface Places {
  memberships: Membership[];
  seats: Seat[];
}

async function membershipsOf({ db }: ClubScope, memberIds: string[]): Promise<Membership[]> {
  const rows = await db
    .selectFrom('groupMember')
    .selectAll()
    .select(
      sql<boolean>`exists (select from series_organiser
        where (series_id, member_id) = (group_member.series_id, group_member.member_id))`.as(
        'organises',
      ),
    )
    .where(sql<boolean>`member_id = any (${memberIds}::uuid[])`)
    .orderBy('turn')
    .execute();
  return rows.map(({ organises, ...row }) => ({ row, organises }));
}

/** Everybody's seats in these members' games. Those in a group's own date follow from the answers. */
async function seatsAround({ db, now }: ClubScope, memberIds: string[]): Promise<Seat[]> {
  const { rows } = await sql<Seat>`
    select game_id, coalesce(date_id, game_id) as plan_id, member_id, ${seatState} as state, turn,
      date_part('epoch', starts_at) * 1000 as start
    from game_now game join game_seat seat on game_id = game.id
    where game.id = any (array(select game_id from game_seat where member_id = any (${memberIds}::uuid[])))
      and ends_at > ${now} and status in ('open', 'full') and series_kind is distinct from 'group'
      and ${seatState} in ('in', 'invited', 'waiting')
    order by ${seatState} = 'waiting', turn`.execute(db);
  return rows;
}

/**
 * Does `work`, and answers with the places that it took from these members and their fellow
 * players.
 */
export async function placesTakenBy(
  scope: ClubScope,
  memberIds: string[],
  work: () => Promise<void>,
): Promise<Places> {
  const inGroups = await membershipsOf(scope, memberIds);
  const seated = await seatsAround(scope, memberIds);
  await work();
  const turnsLeft = new Set((await membershipsOf(scope, memberIds)).map(({ row }) => row.turn));
  const left = await seatsAround(scope, memberIds);
  const key = ({ gameId, memberId }: Seat) => `${gameId} ${memberId}`;
  const [seatsLeft, gamesLeft] = [new Set(left.map(key)), new Set(left.map((s) => s.gameId))];
  return {
    memberships: inGroups.filter(({ row }) => !turnsLeft.has(row.turn)),
    seats: seated
      .filter((seat) => !seatsLeft.has(key(seat)))
      .map((seat) => ({ ...seat, gameEnded: !gamesLeft.has(seat.gameId) })),
  };
}

/** The member gets their role and seniority back. Their turns and answers were never lost. */
async function restoreMembership(scope: ClubScope, { row, organises }: Membership) {
  const { seriesId: id, memberId } = row;
  const group = await readGroup(scope, id);
  const fits =
    (await canPlayTogether(scope, group.sport, [memberId])) &&
    (await fitInCircles(scope, group, [memberId]));
  if (!fits) return;
  await scope.db
    .insertInto('groupMember')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (row.state !== 'joined') return;
  if (organises) await setOrganiser(scope, id, memberId, true);
  await joinThread(scope, group.threadId, memberId);
  notify(scope, backInGroup, { to: [memberId], subject: { kind: 'group', id } });
}

/** False if it is not cancelled, or those who are still in it cannot play it any more. */
export async function restoreMatch(scope: ClubScope, id: string): Promise<boolean> {
  const match = await loadMatch(scope, id);
  const playerIds = playingIn(match);
  const wish = { kind: 'seat', startsAt: match.startsAt, endsAt: match.endsAt } as const;
  const canGoAhead =
    match.status === 'cancelled' &&
    match.startsAt > scope.now &&
    (await canPlayTogether(scope, match.sport, playerIds)) &&
    (await occupiedAmong(scope, playerIds, wish)).length === 0;
  if (!canGoAhead) return false;
  await reinstateMatch(scope, id);
  const game = scope.db.selectFrom('game').select('id').where('matchId', '=', id);
  // It may still be looking for a substitute.
  for (const row of await game.execute()) await reviewGameAt(scope, row.id, scope.now);
  return true;
}

/** An ordinary match has had its own turn at coming back, and an import calls off no evening. */
async function reopen(scope: ClubScope, game: GameRow): Promise<void> {
  if (game.status !== 'cancelled' || game.seriesId) return;
  if (!game.matchId) {
    await scope.db.updateTable('game').set({ status: 'open' }).where('id', '=', game.id).execute();
    // Whoever had a seat when it was called off still has the row, and takes it again like the others.
    const { players, invited, waiting } = seatingOf(game, scope.now);
    await setSeats(scope, game.id, idsOf([...players, ...invited, ...waiting]), 'out');
  } else if (game.dateId) await restoreMatch(scope, game.matchId);
}

/**
 * Nobody who has moved up meanwhile loses their seat: in a game the member waits instead, and an
 * evening takes them on top of its places. Answers whether they have what they had.
 */
async function restoreSeat(scope: ClubScope, seat: Seat): Promise<boolean> {
  const { gameId, memberId, state, turn } = seat;
  const game = await readGame(scope, gameId);
  if (!takesPlayers(game, scope.now)) return false;
  if (stateOf(game, memberId) !== 'out') return stateOf(game, memberId) === state;
  const { players, invited, freeSeats } = seatingOf(game, scope.now);
  const fellows = game.seriesId || state === 'waiting' ? [] : idsOf([...players, ...invited]);
  const guestOf = game.seats.find(({ person }) => person.id === memberId)?.guestOf;
  const hasRoom = game.seriesId ? players.length < MAX_PLAYERS : freeSeats > 0;
  const canCome =
    (!guestOf || (hasRoom && (game.seriesId || stateOf(game, guestOf) === 'in'))) &&
    (await canPlayTogether(scope, game.sport, [memberId, ...fellows])) &&
    (await occupiedAmong(scope, [memberId], seatIn(game))).length === 0;
  if (!canCome || (state === 'invited' && !hasRoom)) return false;

  const given = hasRoom ? state : 'waiting';
  if (given === 'in') {
    await takeSeat(scope, game, memberId);
    await settleGamesAround(scope, game, [memberId]);
  } else await setSeats(scope, gameId, [memberId], given);
  await scope.db
    .updateTable('gameSeat')
    .set({ turn })
    .where('gameId', '=', gameId)
    .where('memberId', '=', memberId)
    .execute();
  const about = { start: game.startsAt, subject: subjectOf(game) };
  notify(scope, placeIsBack[given], { to: [memberId], ...about });
  return given === state;
}

/** For the seats of one game. Answers with those that stay lost. */
async function restoreSeats(scope: ClubScope, id: string, seats: Seat[]): Promise<Seat[]> {
  const found = await readGame(scope, id);
  const isAsItWas = ({ planId, start }: Seat) =>
    planId === (found.dateId ?? id) && start === +found.startsAt && start > +scope.now;
  if (!seats.every(isAsItWas)) return seats;
  if (seats.some(({ gameEnded }) => gameEnded)) await reopen(scope, found);
  const lost: Seat[] = [];
  for (const seat of seats) if (!(await restoreSeat(scope, seat))) lost.push(seat);

  const game = await settleSeats(scope, id);
  if (!game.seriesId) await reviewGameAt(scope, id, scope.now);
  if (game.dateId && game.status === 'open') await startFilling(scope, game.dateId, game.startsAt);
  return lost;
}

/** Answers with the seats that stay lost. */
export async function restorePlaces(
  scope: ClubScope,
  memberIds: string[],
  { memberships, seats }: Places,
): Promise<Seat[]> {
  for (const membership of memberships) await restoreMembership(scope, membership);
  const lost: Seat[] = [];
  for (const id of new Set(seats.map(({ gameId }) => gameId))) {
    const own = seats.filter(({ gameId }) => gameId === id);
    lost.push(...(await restoreSeats(scope, id, own)));
  }
  await applyAnswers(scope, ofMembers(memberIds));
  return lost;
}
