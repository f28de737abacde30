import { addDays, type ClubDate } from '@clubmatch/domain/dates';
import {
  FILE_LIMITS,
  type BookingField,
  type FileChoices,
  type RowProblem,
} from '@clubmatch/domain/imports';
import { instantAt } from '@clubmatch/domain/zone';
import { FileRefused, RowFault, type Reading } from './reading';

/** A booking as the file has it: the file's name for the court, and instants in milliseconds. */
export interface FileBooking {
  court: string;
  start: number;
  end: number;
}

/** Both dates are included. */
export interface DateRange {
  from: ClubDate;
  to: ClubDate;
}

/** Tells where the unread booking may be, as far as is known, so that it never looks free there. */
export interface BookingProblem extends RowProblem {
  court?: string;
  dates?: DateRange;
}

export interface BookingOptions extends FileChoices<BookingField>, DateRange {
  zone: string;
  /** Accept only JSON and iCalendar, whose ends show that nothing was cut off. */
  wholeOnly?: boolean;
}

export type BookingReading = Reading<FileBooking, BookingProblem, BookingField>;

export function checkCourtName(court: string): void {
  if (!court) throw new RowFault('court_missing');
  if (court.length > FILE_LIMITS.textLength) throw new RowFault('text_too_long', court);
}

/** Gathers the bookings and problems that touch the dates asked for, up to the row limit. */
export class Findings {
  readonly rows: FileBooking[] = [];
  readonly problems: BookingProblem[] = [];
  readonly start: number;
  readonly end: number;

  constructor(private readonly range: BookingOptions) {
    this.start = instantAt(range.zone, range.from, 0);
    this.end = instantAt(range.zone, addDays(range.to, 1), 0);
  }

  add(booking: FileBooking): void {
    if (booking.end <= this.start || booking.start >= this.end) return;
    if (this.rows.push(booking) > FILE_LIMITS.rows) throw new FileRefused('too_many_rows');
  }

  /** Notes a row's fault. Any other error is passed on. */
  addFault(fault: unknown, line: number, court: string, dates?: DateRange): void {
    if (!(fault instanceof RowFault)) throw fault;
    if (dates && (dates.to < this.range.from || dates.from > this.range.to)) return;
    const known = court && fault.code !== 'cells_extra' && fault.code !== 'text_too_long';
    this.problems.push({
      line,
      code: fault.code,
      value: fault.value,
      ...(known && { court }),
      ...(dates && { dates }),
    });
  }
}
