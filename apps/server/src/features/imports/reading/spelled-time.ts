/** Dates and times as people and spreadsheets spell them. */
import type { DateOrder } from '@clubmatch/domain/imports';
import { FileRefused } from './reading';

export interface SpelledTime {
  /** YYYY-MM-DD; absent for a time of day alone. */
  date?: string;
  /** Since midnight, up to 1440, with seconds as a fraction; absent for a date alone. */
  minutes?: number;
  /** Minutes ahead of UTC; absent for a wall time. */
  offset?: number;
}

export interface DateHabits {
  order: DateOrder;
  /** The latest year that a two-digit year can stand for. */
  latestYear: number;
}

const MONTHS = 'jan feb mar|mrt|maa apr may|mei jun jul aug sep oct|okt nov dec'
  .split(' ')
  .map((names) => new RegExp(`^(${names})`));
const WEEKDAY =
  /^((ma|di|wo|woe|do|vr|vrij|za|zo)|(mon|tues?|wed|thu|thurs?|fri|sat|sun)|[a-z]+(dag|day))\b[.,]* ?/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)(?!\d)/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?!\d)/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})[-/., ]*'?(\d{4}|\d\d)(?![\d:])/;
const NAME_THEN_DAY = /^([a-z]{3,9})[. ]*(\d\d?)(?:st|nd|rd|th)?[, ]+(\d{4})/;
const SERIAL = /^\d{5}([.,]\d+)?$/;
const DAY_FRACTION = /^0[.,](5|75|\d{3,})$/;
const CLOCK =
  /^(\d\d?)(?:[:.,uh]?(\d\d)(?:[:.]?(\d\d)(?:[.,]\d+)?)?)? ?(?:uur|u|h|([ap])\.?m\.?)?$/;
const OFFSET = / ?(?:z|utc|gmt|(?:utc|gmt)?([+-])(0\d|1[0-4])(?::?([0-5]\d))?)$/;
const TIME_RANGE = /^(.*\d[:.uh]\d\d(?: ?[ap]m)?) ?(?:-|–|tot|to|t\/m) ?(\d\d?[:.uh]\d\d.*)$/;
const LONGEST_SPELLING = 60;

const plain = (text: string) =>
  text.slice(0, LONGEST_SPELLING).normalize('NFKC').toLowerCase().replace(WEEKDAY, '');

function isoDate(year: number, month: number, day: number): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day && year > 1000;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}

/** The date that a text opens with, and the text after it. */
function leadingDate(text: string, { order, latestYear }: DateHabits) {
  const found = (match: RegExpExecArray, [y, m, d]: [number, number, number]) => {
    const [year = '', month = '', day = ''] = [match[y], match[m], match[d]];
    const fullYear = year.length > 2 ? +year : latestYear - ((latestYear - +year) % 100);
    const monthNumber = +month || MONTHS.findIndex((names) => names.test(month)) + 1;
    return { date: isoDate(fullYear, monthNumber, +day), rest: text.slice(match[0].length) };
  };
  let match;
  if ((match = YEAR_FIRST.exec(text) ?? COMPACT.exec(text))) return found(match, [1, 2, 3]);
  if ((match = DAY_THEN_NAME.exec(text))) return found(match, [3, 2, 1]);
  if ((match = NAME_THEN_DAY.exec(text))) return found(match, [3, 1, 2]);
  if ((match = YEAR_LAST.exec(text))) {
    return found(match, order === 'day-first' ? [3, 2, 1] : [3, 1, 2]);
  }
  return undefined;
}

const decimal = (text: string) => Number(text.replace(',', '.'));

function clockMinutes(text: string): number | undefined {
  if (DAY_FRACTION.test(text)) return Math.round(decimal(text) * 1440);
  // Excel takes a typed 20.30 for a number, and drops the zero.
  const match = CLOCK.exec(text.replace(/^(\d\d?[.,]3)$/, '$10'));
  if (!match) return undefined;
  const [, hour = '', minute = '0', second = '0', half] = match;
  if (+minute > 59 || +second > 59 || (half && +hour > 12)) return undefined;
  const hours = half ? (+hour % 12) + (half === 'p' ? 12 : 0) : +hour;
  const minutes = hours * 60 + +minute + +second / 60;
  return minutes <= 1440 ? minutes : undefined;
}

/** Excel counts days from 30 December 1899, with the time of day as the fraction. */
function fromSerial(serial: number): SpelledTime {
  const moment = new Date(Date.UTC(1899, 11, 30, 0, Math.round(serial * 1440)));
  return {
    date: moment.toISOString().slice(0, 10),
    minutes: moment.getUTCHours() * 60 + moment.getUTCMinutes(),
  };
}

/** Reads a date, a time of day or both. Undefined when the text is neither, or does not exist. */
export function readSpelledTime(spelling: string, habits: DateHabits): SpelledTime | undefined {
  const text = plain(spelling);
  if (SERIAL.test(text)) return fromSerial(decimal(text));
  const dated = leadingDate(text, habits);
  if (!dated) {
    const minutes = clockMinutes(text);
    return minutes === undefined ? undefined : { minutes };
  }
  if (!dated.date) return undefined;
  const time = dated.rest.replace(/^(t|,? (om |at |- )?)/, '');
  if (!time) return { date: dated.date };
  const zone = OFFSET.exec(time);
  const minutes = clockMinutes(zone ? time.slice(0, zone.index) : time);
  if (minutes === undefined) return undefined;
  if (!zone) return { date: dated.date, minutes };
  const [, sign, hours = '0', rest = '0'] = zone;
  return { date: dated.date, minutes, offset: (sign === '-' ? -1 : 1) * (+hours * 60 + +rest) };
}

/** For recognising columns, where only the kind of value matters. */
export const readEitherWay = (text: string) =>
  readSpelledTime(text, { order: 'day-first', latestYear: 2099 }) ??
  readSpelledTime(text, { order: 'month-first', latestYear: 2099 });

/** Splits "19:00 - 20:30" in two. */
export function splitTimeRange(text: string): [string, string] | undefined {
  const [, start, end] = TIME_RANGE.exec(plain(text)) ?? [];
  // In 2027-03-27T19:00-05:00 the second half is an offset.
  return start && end && !/\dt\d|:\d\d:\d\d$/.test(start) ? [start, end] : undefined;
}

/** "90", "90 min", "1:30" and "1,5 uur" are all 90 minutes. Nobody books for 12 minutes or less. */
export function readDuration(spelling: string): number | undefined {
  const text = plain(spelling);
  const [, hours, minutes] = /^(\d\d?) ?[:uh] ?([0-5]\d)(?::00| ?m[a-z]*)?$/.exec(text) ?? [];
  if (hours && minutes) return +hours * 60 + +minutes;
  const [, amount, unit] = /^(\d{1,4}(?:[.,]\d+)?) ?(?:([muh])[a-z.]*)?$/.exec(text) ?? [];
  if (!amount) return undefined;
  const inHours = unit ? unit !== 'm' : decimal(amount) <= 12;
  return Math.round(decimal(amount) * (inHours ? 60 : 1));
}

/**
 * Whether 4-3-1988 is in March or in April, going by the file's other dates. Asks when they do not
 * settle it, or contradict each other.
 */
export function settleDateOrder(dates: { line: number; text: string }[]): DateOrder {
  const proven = new Set<DateOrder>();
  let open: { line: number; text: string } | undefined;
  for (const date of dates) {
    const [, first = '', second = ''] = YEAR_LAST.exec(plain(date.text)) ?? [];
    if (+first === +second || Math.min(+first, +second) > 12 || +first * +second === 0) continue;
    if (Math.max(+first, +second) > 31) continue;
    if (+first > 12) proven.add('day-first');
    else if (+second > 12) proven.add('month-first');
    else open ??= date;
    if (proven.size > 1) throw new FileRefused('date_order_unclear', date.text, date.line);
  }
  const [order] = proven;
  if (!order && open) throw new FileRefused('date_order_unclear', open.text, open.line);
  return order ?? 'day-first';
}
