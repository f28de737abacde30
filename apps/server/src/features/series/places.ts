/** The places of a date where the first to come is the first served. */
import type { ClubScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';
import { seatIn, seatingOf, setSeats, stateOf, takesPlayers } from '../games/game';
import { settleGamesAround, settleSeats } from '../games/seating';
import { raiseSeatsFreed } from '../matches/life/events';
import { occupiedAmong } from '../matches/occupied';
import type { SeriesDate } from './series';

/** Gives the member a free place, or else the last one on the waiting list. */
export async function takePlace(scope: ClubScope, date: SeriesDate, memberId: string) {
  const had = stateOf(date, memberId);
  if (had === 'in' || had === 'waiting') return had;
  if (!takesPlayers(date, scope.now)) throw new Refusal('date_closed');
  if ((await occupiedAmong(scope, [memberId], seatIn(date))).length > 0)
    throw new Refusal('you_are_busy');
  const state = seatingOf(date, scope.now).freeSeats > 0 ? 'in' : 'waiting';
  await setSeats(scope, date.id, [memberId], state);
  if (state === 'in') await settleGamesAround(scope, date, [memberId]);
  return state;
}

/** For a place or the waiting list, which then moves up. */
export async function givePlaceUp(scope: ClubScope, date: { id: string }, memberId: string) {
  await setSeats(scope, date.id, [memberId], 'out');
  await settleSeats(scope, date.id);
  await raiseSeatsFreed(scope, [memberId]);
}
