import { addDays, type ClubDate } from '@clubmatch/domain/dates';
import {
  FILE_LIMITS,
  type BookingField,
  type FileChoices,
  type RowProblem,
} from '@clubmatch/domain/imports';
import type { Sport } from '@clubmatch/domain/sports';
import { instantAt } from '@clubmatch/domain/zone';
import { FileRefused, RowFault, type Reading } from './reading';

/** A court as the file has it: its name there, and the file's word for its sport if it gives one. */
export interface FileCourt {
  court: string;
  sport?: string;
}

/** Instants are in milliseconds. */
export interface FileBooking extends FileCourt {
  start: number;
  end: number;
}

/** The first and last start in the file for one court, be it past, cancelled or unreadable. */
export interface Mention extends FileCourt {
  first: number;
  last: number;
}

export function sportIn(text: string): Sport | undefined {
  if (/padel/i.test(text)) return 'padel';
  if (/pickle/i.test(text)) return 'pickleball';
  return /\btennis/i.test(text) && !/beach|table/i.test(text) ? 'tennis' : undefined;
}

/** Both dates are included. */
export interface DateRange {
  from: ClubDate;
  to: ClubDate;
}

/** Tells where the unread booking may be, as far as is known, so that it never looks free there. */
export interface BookingProblem extends RowProblem, Partial<FileCourt> {
  dates?: DateRange;
}

export interface BookingOptions extends FileChoices<BookingField>, DateRange {
  zone: string;
  /** Accept only JSON and iCalendar, whose ends show that nothing was cut off. */
  wholeOnly?: boolean;
}

export interface BookingReading extends Reading<FileBooking, BookingProblem, BookingField> {
  /** Absent when the file was refused. */
  mentions?: Mention[];
}

export function checkCourtName(court: string): void {
  if (!court) throw new RowFault('court_missing');
  if (court.length > FILE_LIMITS.textLength) throw new RowFault('text_too_long', court);
}

/** Gathers the bookings and problems that touch the dates asked for, up to the row limit. */
export class Findings {
  readonly rows: FileBooking[] = [];
  readonly problems: BookingProblem[] = [];
  readonly mentions = new Map<string, Mention>();
  readonly start: number;
  readonly end: number;

  constructor(private readonly range: BookingOptions) {
    this.start = instantAt(range.zone, range.from, 0);
    this.end = instantAt(range.zone, addDays(range.to, 1), 0);
  }

  /** Notes that the file speaks of a court at this time, which is how it covers its dates. */
  mention({ court, sport }: FileCourt, start: number): void {
    if (start >= this.end) return;
    const key = `${sport}\n${court}`;
    const { first = start, last = start } = this.mentions.get(key) ?? {};
    this.mentions.set(key, {
      court,
      sport,
      first: Math.min(first, start),
      last: Math.max(last, start),
    });
  }

  add(booking: FileBooking): void {
    this.mention(booking, booking.start);
    if (booking.end <= this.start || booking.start >= this.end) return;
    if (this.rows.push(booking) > FILE_LIMITS.rows) throw new FileRefused('too_many_rows');
  }

  /** Notes a row's fault. Any other error is passed on. */
  addFault(fault: unknown, line: number, where: FileCourt, dates?: DateRange): void {
    if (!(fault instanceof RowFault)) throw fault;
    if (dates && (dates.to < this.range.from || dates.from > this.range.to)) return;
    const known = where.court && fault.code !== 'cells_extra' && fault.code !== 'text_too_long';
    this.problems.push({
      line,
      code: fault.code,
      value: fault.value,
      ...(known && where),
      ...(dates && { dates }),
    });
  }
}
