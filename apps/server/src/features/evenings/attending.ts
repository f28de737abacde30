/** Signing up, checking in, resting and leaving: by a member, or by an organiser for them. */
import type { Guest } from '@clubmatch/contract/members';
import type { Attendance } from '@clubmatch/contract/rounds';
import { MAX_PLAYERS } from '@clubmatch/domain/evenings';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { requireOpen } from '../../platform/may-do';
import { Refusal, notFound } from '../../platform/refusal';
import { joinThread, leaveThread } from '../chat/membership';
import { seatIn, setSeats, stateOf } from '../games/game';
import { settleGamesAround } from '../games/seating';
import { occupiedAmong } from '../matches/occupied';
import { addGuest } from '../members/guests';
import { canPlayTogether } from '../members/playing';
import { canMeet, isInAnyCircle, withinReach } from '../members/reach';
import { givePlaceUp, takePlace } from '../series/places';
import { readDate } from '../series/series';
import {
  type VisibleEvening,
  eveningRefusals,
  readForAction,
  readVisibleEvening,
  statusOf,
} from './actions';
import { isThere, readPlayers } from './night';
import { tellOfEvening } from './notices';
import { eveningKind } from './timeline';

/** Whoever takes part for the first time follows the series from then on. */
async function followIfNew(scope: MemberScope, evening: VisibleEvening, memberId: string) {
  const earlier = await scope.db
    .selectFrom('gameSeat')
    .innerJoin('evening', 'evening.gameId', 'gameSeat.gameId')
    .select('memberId')
    .where('memberId', '=', memberId)
    .where('seriesId', '=', evening.seriesId)
    .limit(1)
    .executeTakeFirst();
  if (!earlier) await joinThread(scope, evening.threadId, memberId);
}

/** An organiser's word goes before the level range, the category and the number of places. */
async function givePlace(scope: MemberScope, evening: VisibleEvening, memberId: string) {
  const date = await readDate(scope, eveningKind, evening.id);
  const had = stateOf(date, memberId);
  if (had === 'in') return;
  // A junior without consent could never be drawn. Only an admin may know who is a junior.
  if (!(await isInAnyCircle(scope, memberId)))
    throw new Refusal(scope.isAdmin ? 'consent_needed' : 'player_unavailable');
  const isKnown = had || scope.isAdmin || (await withinReach(scope, [memberId])).length > 0;
  if (!isKnown || !(await canPlayTogether(scope, evening.sport, [memberId])))
    throw new Refusal('player_unavailable');
  if ((await occupiedAmong(scope, [memberId], seatIn(date))).length > 0)
    throw new Refusal('player_unavailable');
  if (evening.signedUp >= MAX_PLAYERS)
    throw new Refusal('too_many_players', { values: { limit: MAX_PLAYERS } });
  await followIfNew(scope, evening, memberId);
  await setSeats(scope, evening.id, [memberId], 'in');
  await settleGamesAround(scope, date, [memberId]);
  if (statusOf(evening, scope.now) === 'coming') tellOfEvening(scope, evening, 'added', [memberId]);
}

async function takeOwnPlace(scope: MemberScope, evening: VisibleEvening) {
  await followIfNew(scope, evening, scope.memberId);
  return takePlace(scope, await readDate(scope, eveningKind, evening.id), scope.memberId);
}

export async function joinEvening(scope: MemberScope, id: string, memberId = scope.memberId) {
  if (memberId !== scope.memberId) {
    await givePlace(scope, await readForAction(scope, id, 'addPlayer'), memberId);
    return 'in';
  }
  const evening = await readVisibleEvening(scope, id);
  const refusals = eveningRefusals(scope, evening);
  if (!refusals.leave) return evening.mine === 'waiting' ? 'waiting' : 'in';
  requireOpen(refusals, refusals.join === 'evening_full' ? 'wait' : 'join');
  return takeOwnPlace(scope, evening);
}

/** Leaving again is no error. */
export async function leaveEvening(scope: MemberScope, id: string, memberId = scope.memberId) {
  const evening = await readVisibleEvening(scope, id);
  const refusals = eveningRefusals(scope, evening);
  if (memberId !== scope.memberId) requireOpen(refusals, 'addPlayer');
  else if (refusals.leave === 'evening_over') requireOpen(refusals, 'leave');
  const player = (await readPlayers(scope, id)).find(({ person }) => person.id === memberId);
  if (!player || player.state === 'left') return;
  await givePlaceUp(scope, evening, memberId);
  if (!isThere(player.state)) tellOfEvening(scope, evening, 'removed', [memberId]);
}

export async function setFollowing(scope: MemberScope, id: string, follows: boolean) {
  const { threadId } = await readForAction(scope, id, 'follow');
  await (follows ? joinThread : leaveThread)(scope, threadId, scope.memberId);
}

async function markPresent(
  { db }: MemberScope,
  evening: VisibleEvening,
  memberId: string,
  rests = false,
) {
  const next = evening.round + 1;
  const added = rests ? [next] : [];
  await db
    .insertInto('attendance')
    .values({ gameId: evening.id, memberId, rests: added })
    .onConflict((conflict) =>
      conflict
        .columns(['clubId', 'gameId', 'memberId'])
        .doUpdateSet({ rests: sql`array_remove(attendance.rests, ${next}) || excluded.rests` }),
    )
    .execute();
}

export async function attend(
  scope: MemberScope,
  { id, memberId, attendance }: { id: string; memberId: string; attendance: Attendance },
): Promise<void> {
  if (attendance === 'left') return leaveEvening(scope, id, memberId);
  const evening = await readVisibleEvening(scope, id);
  const refusals = eveningRefusals(scope, evening);
  if (evening.organises || memberId !== scope.memberId) {
    requireOpen(refusals, 'runNight');
    await givePlace(scope, evening, memberId);
  } else if (!isThere(evening.mine) || statusOf(evening, scope.now) !== 'open') {
    requireOpen(refusals, 'checkIn');
    if (evening.mine !== 'signedUp') await takeOwnPlace(scope, evening);
  }
  await markPresent(scope, evening, memberId, attendance === 'resting');
}

export async function checkInGuest(scope: MemberScope, id: string, guest: Guest): Promise<void> {
  const evening = await readForAction(scope, id, 'runNight');
  const guestId = await addGuest(scope, evening.sport, guest);
  await givePlace(scope, evening, guestId);
  await markPresent(scope, evening, guestId);
}

/** A player asks, and it holds once the other asks too. An organiser answers for both. */
export async function stayTogether(
  scope: MemberScope,
  { id, memberId, partnerId }: { id: string; memberId: string; partnerId: string | null },
): Promise<void> {
  const evening = await readVisibleEvening(scope, id);
  if (memberId !== scope.memberId) requireOpen(eveningRefusals(scope, evening), 'runNight');
  if (statusOf(evening, scope.now) !== 'open') throw new Refusal('evening_not_open');
  const two = partnerId ? [memberId, partnerId] : [memberId];
  const there = (await readPlayers(scope, id)).filter(
    ({ person, state }) => isThere(state) && two.includes(person.id),
  );
  if (there.length < two.length || !(await canMeet(scope, two))) throw notFound();

  const rows = scope.db.updateTable('attendance').where('gameId', '=', id);
  await rows.set({ asksFor: partnerId }).where('memberId', '=', memberId).execute();
  if (!partnerId) await rows.set({ asksFor: null }).where('asksFor', '=', memberId).execute();
  else if (evening.organises)
    await rows.set({ asksFor: memberId }).where('memberId', '=', partnerId).execute();
}
