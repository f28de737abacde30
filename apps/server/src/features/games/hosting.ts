/** Opening a game, changing it, and calling it off. */
import type { GameEdits, NewGame } from '@clubmatch/contract/games';
import { leavesLeadTime } from '@clubmatch/domain/challenges';
import { MAX_HOSTED, seatsIn } from '@clubmatch/domain/games';
import { type Category, categoryRefusal } from '@clubmatch/domain/genders';
import { spanOf } from '@clubmatch/domain/moments';
import { type Insertable, sql } from 'kysely';
import type { DB } from '../../platform/database/schema.generated';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { requireOpen } from '../../platform/may-do';
import { Refusal, notFound, refuseOn } from '../../platform/refusal';
import { minutesIn } from '../../platform/times';
import { openThread, setThreadSubject } from '../chat/threads';
import { raiseSeatsFreed } from '../matches/life/events';
import { occupiedAmong } from '../matches/occupied';
import { requireFormat, requireStarts } from '../matches/offers';
import { canPlayTogether } from '../members/playing';
import { limitRate } from '../members/rate-limits';
import { gameRefusals, readGameFor, readVisibleGame } from './actions';
import { idsOf, membersAmong, readGame, seatIn, seatingOf, setSeats } from './game';
import { invitePlayers } from './inviting';
import { tell } from './notices';
import { reviewGameAt, settleGamesAround, settleSeats } from './seating';
import { endGame, endWaitingList } from './seats';

const CONSTRAINTS = { game_pkey: 'invalid_input', levels_in_order: 'levels_out_of_order' } as const;

type GameToInsert = Omit<Insertable<DB['game']>, 'threadId' | 'reviewAt'> & { startsAt: Date };

/** The game and its chat, with these players seated. It checks nothing and tells nobody. */
export async function insertGame(scope: ClubScope, game: GameToInsert, playerIds: string[]) {
  const { id, sport, startsAt } = game;
  const threadId = await openThread(scope, {
    memberIds: playerIds,
    about: { kind: 'game', id, sport, startsAt },
  });
  await scope.db
    .insertInto('game')
    .values({ ...game, threadId, reviewAt: scope.now })
    .execute()
    .catch(refuseOn(CONSTRAINTS));
  await setSeats(scope, id, playerIds, 'in');
  await reviewGameAt(scope, id, scope.now);
}

/** With somebody named, a game can start right now. Otherwise clubmates need time to hear of it. */
function timesOf({ now }: MemberScope, moment: { start: string; minutes: number }, named: boolean) {
  const { start, end } = spanOf(moment);
  requireStarts([start], now, { rightNow: named });
  return {
    startsAt: new Date(start),
    endsAt: new Date(end),
    shortNotice: !leavesLeadTime(start, +now),
  };
}

async function requireOwnCategory({ db, memberId }: MemberScope, category?: Category | null) {
  if (!category) return;
  const { gender } = await db
    .selectFrom('member')
    .select('gender')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  const refusal = categoryRefusal(category, gender);
  if (refusal) throw new Refusal(refusal);
}

async function requireRoomToHost({ db, now, memberId }: MemberScope) {
  const hosted = await db
    .selectFrom('game')
    .select('id')
    .where('hostId', '=', memberId)
    .where('seriesId', 'is', null)
    .where('dateId', 'is', null)
    .where('status', '=', 'open')
    .where('startsAt', '>', now)
    .execute();
  if (hosted.length >= MAX_HOSTED)
    throw new Refusal('too_many_games', { values: { limit: MAX_HOSTED } });
}

/** Puts these players on side a, and everybody else who is seated or invited on side b. */
const setTeam = ({ db }: ClubScope, gameId: string, team: string[] | null) =>
  db
    .updateTable('gameSeat')
    .set({
      side:
        team &&
        sql`case when member_id = any (${team}::uuid[]) then 'a'
                 when state in ('in', 'invited') then 'b' end`,
    })
    .where('gameId', '=', gameId)
    .execute();

export async function openGame(scope: MemberScope, input: NewGame): Promise<void> {
  const { memberId: hostId } = scope;
  const { id, sport, format, inviteeIds = [], partnerId, category, openToClub, rated } = input;
  const named = [...inviteeIds.map((memberId) => ({ memberId })), ...(input.named ?? [])];

  await limitRate(scope, 'invitations');
  requireFormat(input);
  const times = timesOf(scope, input, named.length > 0);
  if (named.length >= seatsIn(format) || (partnerId && !inviteeIds.includes(partnerId)))
    throw new Refusal('invalid_input');
  await requireRoomToHost(scope);
  await requireOwnCategory(scope, category);
  const occupied = await occupiedAmong(scope, [hostId], { kind: 'seat', ...times });
  if (occupied.length > 0) throw new Refusal('you_are_busy');
  if (!(await canPlayTogether(scope, sport, [hostId]))) throw new Refusal('sport_not_played');

  const { lowestLevel, highestLevel, note } = input;
  const terms = { lowestLevel, highestLevel, note, category, openToClub, rated };
  await insertGame(scope, { id, sport, format, ...times, ...terms, hostId, openedBy: hostId }, [
    hostId,
  ]);
  if (input.named?.some(({ side }) => side)) await setTeam(scope, id, [hostId]);
  await invitePlayers(scope, await readGame(scope, id), named);
  if (partnerId) await setTeam(scope, id, [hostId, partnerId]);
  await settleGamesAround(scope, { id, ...times }, [hostId]);
  await settleSeats(scope, id);
}

/**
 * The other players agreed to a time and to whether it counts, so a change to either asks them
 * again.
 */
export async function editGame(scope: MemberScope, edits: GameEdits): Promise<void> {
  const { db, now, memberId } = scope;
  const { id, start, minutes, partnerId, ...terms } = edits;
  const game = await readGameFor(scope, id, 'edit');
  const { players, invited } = seatingOf(game, now);
  const others = [...players, ...invited].filter((person) => person.id !== memberId);
  const moment = {
    start: start ?? game.startsAt.toISOString(),
    minutes: minutes ?? minutesIn(game),
  };
  const span = spanOf(moment);
  const moves = span.start !== +game.startsAt || span.end !== +game.endsAt;
  const times = moves ? timesOf(scope, moment, others.length > 0) : {};
  const edited = { ...game, ...times };

  if (moves) {
    const occupied = await occupiedAmong(scope, [memberId, ...idsOf(others)], seatIn(edited));
    if (occupied.length > 0)
      throw new Refusal(occupied.includes(memberId) ? 'you_are_busy' : 'player_unavailable');
  }
  if (partnerId && !idsOf(others).includes(partnerId)) throw notFound();
  if (terms.category !== game.category) await requireOwnCategory(scope, terms.category);
  await limitRate(scope, 'invitations');
  await db
    .updateTable('game')
    .set({ ...terms, ...times, openedBy: terms.note === undefined ? game.openedBy : memberId })
    .where('id', '=', id)
    .execute()
    .catch(refuseOn(CONSTRAINTS));
  if (partnerId !== undefined) await setTeam(scope, id, partnerId ? [memberId, partnerId] : null);

  if (moves || (terms.rated ?? game.rated) !== game.rated) {
    await setSeats(scope, id, membersAmong(others), 'invited');
    tell(scope, edited, 'changed', idsOf(others));
  }
  if (moves && game.threadId) {
    const { sport, startsAt } = edited;
    await setThreadSubject(scope, game.threadId, { kind: 'game', id, sport, startsAt });
    await endWaitingList(scope, edited, 'moved');
    await settleGamesAround(scope, edited, [memberId]);
  }
  await settleSeats(scope, id);
  await reviewGameAt(scope, id, now);
  await raiseSeatsFreed(scope, idsOf(players));
}

/** Invitations had no limit while nobody else could take their seats, so their time starts now. */
export async function openUpGame(scope: MemberScope, id: string): Promise<void> {
  const game = await readGameFor(scope, id, 'openUp');
  await scope.db.updateTable('game').set({ openToClub: true }).where('id', '=', id).execute();
  await setSeats(scope, id, idsOf(seatingOf(game, scope.now).invited), 'invited');
  await reviewGameAt(scope, id, scope.now);
}

export async function cancelGame(scope: MemberScope, id: string): Promise<void> {
  const game = await readVisibleGame(scope, id);
  if (game.status === 'cancelled' && game.hostId === scope.memberId) return;
  requireOpen(gameRefusals(scope, game), 'cancel');
  await endGame(scope, game, 'cancelled');
}
