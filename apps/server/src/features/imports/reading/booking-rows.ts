import { addDays, clockTime, HOUR, MINUTE, type ClubDate } from '@clubmatch/domain/dates';
import type { BookingField } from '@clubmatch/domain/imports';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import { checkCourtName, Findings, type BookingOptions, type DateRange } from './booking';
import { cellsOf, refuseExtraCells, type Cells } from './layout';
import { RowFault, type Layout } from './reading';
import {
  readDuration,
  readSpelledTime,
  settleDateOrder,
  splitTimeRange,
  type DateHabits,
  type SpelledTime,
} from './spelled-time';
import type { Table } from './table';

type Cell = Cells<BookingField>;

const DATED_FIELDS = ['date', 'start', 'end', 'endDate'] as const;
const CANCELLED = /^(cancell?ed|geannuleerd|vervallen|verwijderd|deleted)$/i;
/** An end without a date that is before its start is the next morning, up to this hour. */
const END_OF_NIGHT = 6 * 60;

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

/** Court "1" of tennis is not court "1" of padel: a name that does not tell gets its sport. */
function courtNamer(cells: Cell[]): (cell: Cell) => string {
  const sports = new Map<string, Set<string>>();
  for (const cell of cells.filter((each) => each('sport'))) {
    const seen = sports.get(cell('court')) ?? new Set();
    sports.set(cell('court'), seen.add(cell('sport').toLowerCase()));
  }
  return (cell) => {
    const court = cell('court');
    const needsSport = /^\d+$/.test(court) || (court && (sports.get(court)?.size ?? 0) > 1);
    return needsSport ? `${cell('sport')} ${court}`.trim() : court;
  };
}

export function readBookingRows(
  table: Table,
  layout: Layout<BookingField>,
  options: BookingOptions,
): Findings {
  const rows = table.rows
    .map((row) => ({ row, cell: cellsOf(row, layout) }))
    .filter(({ cell }) => !CANCELLED.test(cell('status')));
  const dates = () =>
    rows.flatMap(({ row, cell }) =>
      DATED_FIELDS.map((field) => ({ line: row.line, text: cell(field) })),
    );
  const habits = { order: options.dateOrder ?? settleDateOrder(dates()), latestYear: 2099 };
  const courtOf = courtNamer(rows.map(({ cell }) => cell));

  const findings = new Findings(options);
  for (const { row, cell } of rows) {
    const court = courtOf(cell);
    const [from, until] = startAndEnd(cell, habits);
    try {
      refuseExtraCells(row, layout);
      checkCourtName(court);
      const start = instantOf(from, options.zone, Math.floor);
      const end = endOf(until, start, cell, options.zone);
      if (end <= start) throw new RowFault('ends_before_start', until.text || cell('duration'));
      findings.add({ court, start, end });
    } catch (fault) {
      findings.addFault(fault, row.line, court, datesTouched(from, until));
    }
  }
  return findings;
}
