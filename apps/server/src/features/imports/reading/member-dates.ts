/** Birth dates and leaving dates, which a list often knows only roughly. */
import { addDays, type ClubDate, isDate } from '@clubmatch/domain/dates';
import type { DateOrder } from '@clubmatch/domain/imports';
import { isJunior } from '@clubmatch/domain/joining';
import { readSpelledTime, type DateHabits } from './spelled-time';

/** The first and the last day that a cell can mean. They are the same for a whole date. */
export interface DateRange {
  first: ClubDate;
  last: ClubDate;
}

const YEAR = /^(?:00?[-/.]00?[-/.])?(\d{4})(?:[-/.]00?[-/.]00?|[.,]00?)?$/;
const YEAR_THEN_MONTH = /^(?<year>\d{4})[-/.](?<month>\d\d?)(?:[-/.]00?)?$/;
const MONTH_THEN_YEAR = /^(?:00?[-/.])?(?<month>\d\d?)[-/.](?<year>\d{4})$/;
const OLDEST_AGE = 110;

/** What programs write when they have no date. A workbook's day zero reads as a time of day. */
export const isPlaceholderDate = (cell: string) =>
  /^[0:/. -]*$|^(\d\d?[-/.]\d\d?[-/.])?(0001|1753|1899|1900)\b/.test(cell);

const wholeYear = (year: string | number) => ({ first: `${year}-01-01`, last: `${year}-12-31` });

export function readDateRange(cell: string, habits: DateHabits): DateRange | undefined {
  const wholeDate = readSpelledTime(cell, habits)?.date;
  if (wholeDate) return { first: wholeDate, last: wholeDate };
  const yearAlone = YEAR.exec(cell)?.[1];
  if (yearAlone) return wholeYear(yearAlone);
  const { year, month = '' } =
    (YEAR_THEN_MONTH.exec(cell) ?? MONTH_THEN_YEAR.exec(cell))?.groups ?? {};
  const days = [31, 30, 29, 28].map((day) => `${year}-${month.padStart(2, '0')}-${day}`);
  const last = days.find(isDate);
  return last ? { first: `${last.slice(0, 8)}01`, last } : undefined;
}

const yearOf = (date: ClubDate) => Number(date.slice(0, 4));

/** Nobody was born after today, or longer ago than people live. */
function possibleBirth(range: DateRange | undefined, today: ClubDate): DateRange | undefined {
  if (!range || range.first > today || yearOf(range.last) < yearOf(today) - OLDEST_AGE) return;
  return { first: range.first, last: range.last > today ? today : range.last };
}

export const readBirthDate = (cell: string, order: DateOrder, today: ClubDate) =>
  possibleBirth(readDateRange(cell, { order, latestYear: yearOf(today) }), today);

export function readBirthYear(cell: string, order: DateOrder, today: ClubDate) {
  const [, short] = /^'?(\d\d?)$/.exec(cell) ?? [];
  if (!short) return readBirthDate(cell, order, today);
  return possibleBirth(wholeYear(yearOf(today) - ((yearOf(today) - Number(short)) % 100)), today);
}

export function readAge(cell: string, today: ClubDate): DateRange | undefined {
  const [, age] = /^(\d{1,3})(?:[.,]\d+)?(?: ?(?:j|jr|jaar|y|yrs?|years?)\.?)?$/i.exec(cell) ?? [];
  if (!age) return undefined;
  const birthday = (years: number) =>
    `${yearOf(today) - years}${today.slice(4).replace('02-29', '02-28')}`;
  const range = { first: addDays(birthday(Number(age) + 1), 1), last: birthday(Number(age)) };
  return possibleBirth(range, today);
}

/** A slip in the day or the month must not make a child an adult, so a child's year still counts. */
export function childsYearIn(cell: string, today: ClubDate): DateRange | undefined {
  const year = /(?<!\d)20\d\d(?!\d)/.exec(cell)?.[0];
  const range = year ? possibleBirth(wholeYear(year), today) : undefined;
  return range && isJunior(range.last, today) ? range : undefined;
}
