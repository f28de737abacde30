/** Calendar arithmetic that needs no time zone, so the app can use it too. */

/** A day on the club's calendar, as `YYYY-MM-DD`. */
export type ClubDate = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const midnightUtc = (date: ClubDate) => Date.parse(`${date}T00:00:00Z`);

/** False for a misspelt date and for one that no calendar has, such as 30 February. */
export function isDate(text: string): boolean {
  return (
    /^[12]\d{3}-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(midnightUtc(text)) &&
    addDays(text, 0) === text
  );
}

export function addDays(date: ClubDate, days: number): ClubDate {
  return new Date(midnightUtc(date) + days * DAY).toISOString().slice(0, 10);
}

export function daysBetween(from: ClubDate, to: ClubDate): number {
  return (midnightUtc(to) - midnightUtc(from)) / DAY;
}

/** Monday is 0. */
export function weekdayOf(date: ClubDate): number {
  return (new Date(midnightUtc(date)).getUTCDay() + 6) % 7;
}

/** Minutes since midnight as `HH:MM`. The end of the day is `24:00`. */
export function clockTime(minutes: number): string {
  const twoDigits = (value: number) => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** The inverse of {@link clockTime}. */
export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}
