/** A series repeats a game: it is a standing group or a club evening. */
import { type ClubDate, addDays, daysBetween } from './dates';

export const MAX_SERIES_NAME = 60;
/** Dates are made this far ahead. */
export const SERIES_DAYS_AHEAD = 8 * 7;
/** How far ahead a series can have its first date. */
export const LATEST_FIRST_DATE = 366;

export interface Repetition {
  firstDate: ClubDate;
  lastDate: ClubDate | null;
  /** Null for a series of one date. */
  everyWeeks: number | null;
}

export function fallsOn({ firstDate, lastDate, everyWeeks }: Repetition, date: ClubDate): boolean {
  if (date < firstDate || (lastDate && date > lastDate)) return false;
  return everyWeeks ? daysBetween(firstDate, date) % (7 * everyWeeks) === 0 : date === firstDate;
}

/** Its dates in the coming weeks, from today on. Its first date counts however far away it is. */
export function comingDates(repetition: Repetition, today: ClubDate): ClubDate[] {
  const near = Array.from({ length: SERIES_DAYS_AHEAD + 1 }, (_, days) => addDays(today, days));
  const dates = near.filter((date) => fallsOn(repetition, date));
  return dates.length === 0 && repetition.firstDate > today ? [repetition.firstDate] : dates;
}
