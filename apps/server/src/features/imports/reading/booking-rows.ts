import { addDays, clockTime, HOUR, MINUTE, type ClubDate } from '@clubmatch/domain/dates';
import type { BookingField } from '@clubmatch/domain/imports';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import {
  checkCourtName,
  Findings,
  type BookingOptions,
  type DateRange,
  type FileCourt,
} from './booking';
import { cellsOf, refuseExtraCells, type Cells } from './layout';
import { RowFault, type Layout } from './reading';
import {
  readDuration,
  readEitherWay,
  readSpelledTime,
  settleDateOrder,
  splitTimeRange,
  type DateHabits,
  type SpelledTime,
} from './spelled-time';
import type { Table } from './table';

type Cell = Cells<BookingField>;

const DATED_FIELDS = ['date', 'start', 'end', 'endDate'] as const;
const CANCELLED =
  /(?<![a-z])(cancell?ed|geannuleerd|afgezegd|afgelast|vervallen|verwijderd|deleted)/i;
/** "Niet geannuleerd" stands, and so does a booking that is cancelled in part. */
const STANDS = /(?<![a-z])(niet|not|non|deels|gedeeltelijk|part(ial)?ly)(?![a-z])/i;
const YES = /^(true|waar|yes|y|ja|j|x|1)$/i;
/** An end without a date that is before its start is the next morning, up to this hour. */
const END_OF_NIGHT = 6 * 60;
const NOON = 12 * 60;

interface Spelled extends SpelledTime {
  text: string;
}

/** A time cell together with the date column that belongs to it, unless it has a date of its own. */
function spelled(time: string, date: string, habits: DateHabits): Spelled {
  const own = readSpelledTime(time, habits);
  if (own?.date || !date) return { ...own, text: time };
  const day = readSpelledTime(date, habits)?.date;
  return day ? { ...own, date: day, text: `${date} ${time}`.trim() } : { text: date };
}

function startAndEnd(cell: Cell, habits: DateHabits): [Spelled, Spelled] {
  const range = cell('end') ? undefined : splitTimeRange(cell('start'));
  const [startText, endText] = range ?? [cell('start'), cell('end')];
  const start = spelled(startText, cell('date'), habits);
  const end = spelled(endText, cell('endDate'), habits);
  if (end.date || !start.date || start.minutes === undefined || end.minutes === undefined) {
    return [start, end];
  }
  const overnight = end.minutes <= start.minutes && end.minutes <= END_OF_NIGHT;
  return [start, { ...end, date: addDays(start.date, overnight ? 1 : 0), offset: start.offset }];
}

/** Seconds are rounded outward, so that a booking to 23:59:59 lasts until midnight. */
function instantOf(time: Spelled, zone: string, round: (minutes: number) => number): number {
  if (!time.date || time.minutes === undefined) throw new RowFault('time_invalid', time.text);
  const minutes = round(time.minutes);
  if (time.offset !== undefined) return instantAt('UTC', time.date, minutes - time.offset);
  const instant = instantAt(zone, time.date, minutes);
  const shown = wallTime(zone, instant).minutes;
  const label = `${time.date} ${clockTime(minutes)}`;
  // Midnight starts or ends a day even where the clocks change at that hour.
  if (minutes % 1440 === 0) return instant;
  if (shown !== minutes) throw new RowFault('time_skipped', label);
  if (wallTime(zone, instant + HOUR).minutes === shown) throw new RowFault('time_repeated', label);
  return instant;
}

function endOf(end: Spelled, start: number, cell: Cell, zone: string): number {
  if (cell('end') || !cell('duration')) return instantOf(end, zone, Math.ceil);
  const minutes = readDuration(cell('duration'));
  if (minutes === undefined) throw new RowFault('time_invalid', cell('duration'));
  return start + minutes * MINUTE;
}

/** The dates that a faulty row may touch. With an offset or without an end, that is a day more. */
function datesTouched(start: Spelled, end: Spelled): DateRange | undefined {
  if (!start.date) return undefined;
  const dates: ClubDate[] = [start.date, end.date ?? addDays(start.date, 1)].sort();
  const margin = start.offset === undefined ? 0 : 1;
  return {
    from: addDays(dates[0] ?? start.date, -margin),
    to: addDays(dates[1] ?? start.date, margin),
  };
}

/** The column for cancellations holds a yes, or the date on which it happened. */
function isCancelled(cell: Cell): boolean {
  const says = (text: string) => CANCELLED.test(text) && !STANDS.test(text);
  const flag = cell('cancelled');
  const year = flag ? Number(readEitherWay(flag)?.date?.slice(0, 4)) : 0;
  // Some databases write 1970 or 1900 for "never".
  return says(cell('status')) || says(flag) || YES.test(flag) || year > 2000;
}

/** A bare number is no name, so court "2" of padel is "Padel 2". */
function courtOf(cell: Cell): FileCourt {
  const [court, sport] = [cell('court'), cell('sport')];
  if (!court || !sport) return { court };
  return { court: /^\d+$/.test(court) ? `${sport} ${court}` : court, sport };
}

export function readBookingRows(
  table: Table,
  layout: Layout<BookingField>,
  options: BookingOptions,
): Findings {
  const rows = table.rows.map((row) => ({ row, cell: cellsOf(row, layout) }));
  const dates = () =>
    rows.flatMap(({ row, cell }) =>
      DATED_FIELDS.map((field) => ({ line: row.line, text: cell(field) })),
    );
  const habits = { order: options.dateOrder ?? settleDateOrder(dates()), latestYear: 2099 };

  const findings = new Findings(options);
  for (const { row, cell } of rows) {
    const where = courtOf(cell);
    const [from, until] = startAndEnd(cell, habits);
    const mention = () =>
      from.date && findings.mention(where, instantAt(options.zone, from.date, NOON));
    if (isCancelled(cell)) {
      mention();
      continue;
    }
    try {
      refuseExtraCells(row, layout);
      checkCourtName(where.court);
      const start = instantOf(from, options.zone, Math.floor);
      const end = endOf(until, start, cell, options.zone);
      if (end <= start) throw new RowFault('ends_before_start', until.text || cell('duration'));
      findings.add({ ...where, start, end });
    } catch (fault) {
      mention();
      findings.addFault(fault, row.line, where, datesTouched(from, until));
    }
  }
  return findings;
}
