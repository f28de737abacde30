/** What happens to one date of a series. */
import { type ClubDate, DAY, MINUTE, minutesOf } from '@clubmatch/domain/dates';
import { LATEST_FIRST_DATE } from '@clubmatch/domain/series';
import { instantAt } from '@clubmatch/domain/zone';
import type { ClubScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';
import { setEntry } from '../courts/manual-bookings';
import { idsOf, seatingOf } from '../games/game';
import { settleSeats } from '../games/seating';
import { raiseSeatsFreed } from '../matches/life/events';
import { blockCourts, type dateOn } from './making';
import { tellOfDate } from './notices';
import {
  type Series,
  type SeriesDate,
  type SeriesKind,
  datesToCome,
  isOff,
  readDate,
} from './series';

/** Answers with the start, which must lie within the coming year. */
export function requireSlot(scope: ClubScope, day: ClubDate, time: string, minutes: number): Date {
  const start = instantAt(scope.zone, day, minutesOf(time));
  if (start <= +scope.now || start > +scope.now + LATEST_FIRST_DATE * DAY)
    throw new Refusal('start_out_of_reach');
  if (minutesOf(time) + minutes > DAY / MINUTE) throw new Refusal('ends_after_midnight');
  return new Date(start);
}

export const canBeChanged = (date: SeriesDate, now: Date) => !isOff(date) && date.startsAt > now;

/** A skipped date can be brought back. One that was taken out of its series cannot. */
export const canBeRestored = (date: SeriesDate, now: Date) =>
  isOff(date) && date.seriesDate !== null && date.startsAt > now;

async function callOff(scope: ClubScope, kind: SeriesKind, series: Series, date: SeriesDate) {
  if (isOff(date)) return;
  const { id } = date;
  await scope.db.updateTable('game').set({ status: 'cancelled' }).where('id', '=', id).execute();
  if (kind.blocksCourts) await setEntry(scope, id, null);
  await kind.off?.(scope, series, date);
  await raiseSeatsFreed(scope, idsOf(seatingOf(date, scope.now).players));
}

/** The date is off until its series resumes. Nobody is told. */
export async function pauseDate(
  scope: ClubScope,
  kind: SeriesKind,
  series: Series,
  date: SeriesDate,
) {
  await callOff(scope, kind, series, date);
  await scope.db.updateTable('game').set({ paused: true }).where('id', '=', date.id).execute();
}

/** The date is off, and its day is free for the series to make again. Nobody is told. */
export async function takeOut(
  scope: ClubScope,
  kind: SeriesKind,
  series: Series,
  date: SeriesDate,
) {
  await callOff(scope, kind, series, date);
  await scope.db.updateTable('game').set({ seriesDate: null }).where('id', '=', date.id).execute();
}

/** Whoever has another match at the new time makes way, and the waiting list moves up. Nobody is told. */
export async function changeDate(
  scope: ClubScope,
  kind: SeriesKind,
  series: Series,
  before: SeriesDate,
  columns: Partial<ReturnType<typeof dateOn>>,
): Promise<SeriesDate> {
  await scope.db.updateTable('game').set(columns).where('id', '=', before.id).execute();
  const date = await readDate(scope, kind, before.id);
  await blockCourts(scope, kind, series, date);
  await kind.changed?.(scope, series, date, before);
  await settleSeats(scope, date.id);
  if (+date.startsAt !== +before.startsAt || +date.endsAt !== +before.endsAt)
    await raiseSeatsFreed(scope, idsOf(seatingOf(before, scope.now).players));
  return date;
}

export async function skipDate(
  scope: ClubScope,
  kind: SeriesKind,
  series: Series,
  date: SeriesDate,
) {
  if (isOff(date)) return;
  if (!canBeChanged(date, scope.now)) throw new Refusal('date_closed');
  await callOff(scope, kind, series, date);
  if (date.status === 'open') tellOfDate(scope, date, 'skipped');
}

/** It comes back with empty seats, since people may have made other plans. Nobody is told. */
export async function reopenDate(scope: ClubScope, kind: SeriesKind, series: Series, id: string) {
  const { db } = scope;
  await db.deleteFrom('gameSeat').where('gameId', '=', id).execute();
  await db
    .updateTable('game')
    .set({ status: 'open', paused: false })
    .where('id', '=', id)
    .execute();
  const date = await readDate(scope, kind, id);
  await blockCourts(scope, kind, series, date);
  await kind.made?.(scope, series, [date]);
}

async function requireNoOverlap(
  scope: ClubScope,
  series: Series,
  { id, startsAt, endsAt }: Pick<SeriesDate, 'id' | 'startsAt' | 'endsAt'>,
) {
  const others = (await datesToCome(scope, series)).filter((other) => other.id !== id);
  if (others.some((other) => !isOff(other) && other.startsAt < endsAt && other.endsAt > startsAt))
    throw new Refusal('date_overlaps');
}

export async function restoreDate(
  scope: ClubScope,
  kind: SeriesKind,
  series: Series,
  skipped: SeriesDate,
): Promise<void> {
  if (!isOff(skipped)) return;
  if (series.state !== 'running' || !canBeRestored(skipped, scope.now))
    throw new Refusal('date_closed');
  await requireNoOverlap(scope, series, skipped);
  await reopenDate(scope, kind, series, skipped.id);
  tellOfDate(scope, skipped, 'restored');
}

/** It keeps its length, and still stands for the day on which the series planned it. */
export async function moveDate(
  scope: ClubScope,
  kind: SeriesKind,
  series: Series,
  date: SeriesDate,
  to: { date: ClubDate; time: string },
): Promise<void> {
  if (!canBeChanged(date, scope.now)) throw new Refusal('date_closed');
  const length = +date.endsAt - +date.startsAt;
  const startsAt = requireSlot(scope, to.date, to.time, length / MINUTE);
  const endsAt = new Date(+startsAt + length);
  if (+startsAt === +date.startsAt) return;
  await requireNoOverlap(scope, series, { id: date.id, startsAt, endsAt });
  // A court that was booked for the usual time is not booked for this one.
  const courtIds = kind.blocksCourts ? date.courtIds : [];
  const moved = await changeDate(scope, kind, series, date, { startsAt, endsAt, courtIds });
  if (date.status === 'open') tellOfDate(scope, moved, 'moved');
}
