/** What happens to the dates of a series. Many are changed with as few queries as one. */
import { type ClubDate, DAY, MINUTE, minutesOf } from '@clubmatch/domain/dates';
import { LATEST_FIRST_DATE } from '@clubmatch/domain/series';
import { instantAt } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';
import { sameTimes, timesOverlap } from '../../platform/times';
import { setManualBooking } from '../courts/manual-bookings';
import { idsOf, seatingOf } from '../games/game';
import { settleSeats } from '../games/seating';
import { raiseSeatsFreed } from '../matches/life/events';
import { DATE_COLUMNS, blockCourts, type dateOn, givenDates } from './making';
import { tellOfDate } from './notices';
import {
  type Series,
  type SeriesDate,
  type SeriesKind,
  among,
  datesToCome,
  isOff,
  readDates,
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

const update = ({ db }: ClubScope, dates: SeriesDate[]) =>
  db.updateTable('game').where(among(dates));

const freeSeatsIn = (scope: ClubScope, dates: SeriesDate[]) =>
  raiseSeatsFreed(scope, [
    ...new Set(dates.flatMap((date) => idsOf(seatingOf(date, scope.now).players))),
  ]);

export const emptySeats = ({ db }: ClubScope, dates: SeriesDate[]) =>
  db.deleteFrom('gameSeat').where(among(dates, 'gameId')).execute();

async function callOff(scope: ClubScope, kind: SeriesKind, series: Series, all: SeriesDate[]) {
  const dates = all.filter((date) => !isOff(date));
  if (dates.length === 0) return;
  await update(scope, dates).set({ status: 'cancelled' }).execute();
  if (kind.blocksCourts) for (const { id } of dates) await setManualBooking(scope, id, null);
  await kind.off?.(scope, series, dates);
  await freeSeatsIn(scope, dates);
}

/** The dates are off until their series resumes. Nobody is told. */
export async function pauseDates(
  scope: ClubScope,
  kind: SeriesKind,
  series: Series,
  dates: SeriesDate[],
) {
  await callOff(scope, kind, series, dates);
  await update(scope, dates).set({ paused: true }).execute();
}

/** The dates are off, and their days are free for the series to make again. Nobody is told. */
export async function takeOutDates(
  scope: ClubScope,
  kind: SeriesKind,
  series: Series,
  dates: SeriesDate[],
) {
  if (dates.length === 0) return;
  await callOff(scope, kind, series, dates);
  await update(scope, dates).set({ seriesDate: null }).execute();
}

export interface DateEdit {
  before: SeriesDate;
  columns: Partial<ReturnType<typeof dateOn>>;
}

/** Whoever has another match at a new time makes way, and the waiting lists move up. Nobody is told. */
export async function changeDates(
  scope: ClubScope,
  kind: SeriesKind,
  series: Series,
  edits: DateEdit[],
): Promise<void> {
  const changes = edits.map(({ before, columns }) => ({ before, date: { ...before, ...columns } }));
  const dates = changes.map(({ date }) => date);
  await sql`
    update game set (${DATE_COLUMNS}) = ("startsAt", "endsAt", given.places, given.courts, "courtIds",
                                         "lowestLevel", "highestLevel", given.rated)
    from ${givenDates(dates)} where game.id = given.id and ${among(dates, 'game.id')}`.execute(
    scope.db,
  );
  for (const date of dates) await blockCourts(scope, kind, series, date);
  await kind.changed?.(scope, series, changes);
  for (const { date, before } of changes)
    if (!sameTimes(date, before) || date.places !== before.places)
      await settleSeats(scope, date.id);
  await freeSeatsIn(
    scope,
    changes.flatMap(({ date, before }) => (sameTimes(date, before) ? [] : before)),
  );
}

export async function skipDate(
  scope: ClubScope,
  kind: SeriesKind,
  series: Series,
  date: SeriesDate,
) {
  if (isOff(date)) return;
  if (!canBeChanged(date, scope.now)) throw new Refusal('date_closed');
  await callOff(scope, kind, series, [date]);
  if (date.status === 'open') tellOfDate(scope, date, 'skipped');
}

/** They come back with empty seats, since people may have made other plans. Nobody is told. */
export async function reopenDates(
  scope: ClubScope,
  kind: SeriesKind,
  series: Series,
  off: SeriesDate[],
) {
  if (off.length === 0) return;
  await emptySeats(scope, off);
  await update(scope, off).set({ status: 'open', paused: false }).execute();
  const dates = await readDates(scope, kind, off);
  for (const date of dates) await blockCourts(scope, kind, series, date);
  await kind.made?.(scope, series, dates);
}

async function requireNoOverlap(
  scope: ClubScope,
  series: Series,
  { id, startsAt, endsAt }: Pick<SeriesDate, 'id' | 'startsAt' | 'endsAt'>,
) {
  const others = (await datesToCome(scope, series)).filter((other) => other.id !== id);
  if (others.some((other) => !isOff(other) && timesOverlap(other, { startsAt, endsAt })))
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
  await reopenDates(scope, kind, series, [skipped]);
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
  const columns = { startsAt, endsAt, courtIds };
  await changeDates(scope, kind, series, [{ before: date, columns }]);
  if (date.status === 'open') tellOfDate(scope, { ...date, ...columns }, 'moved');
}
