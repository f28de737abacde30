/**
 * All time zone arithmetic. Only the server imports it: the app gets times with the club's offset.
 * Instants are milliseconds since the epoch; wall times are minutes since the club's midnight.
 */
import { Temporal } from 'temporal-polyfill';
import { type ClubDate, DAY, MINUTE, clockTime } from './dates';

export const DEFAULT_ZONE = 'Europe/Amsterdam';

/** True for an IANA name. A bare offset is refused, because it would miss the clock changes. */
export function isTimeZone(name: string): boolean {
  try {
    return /^[A-Za-z][\w/+-]*$/.test(name) && Number.isFinite(lookUpOffset(name, 0));
  } catch {
    return false;
  }
}

function lookUpOffset(zone: string, instant: number): number {
  const local = Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(zone);
  return Math.round(local.offsetNanoseconds / 1e6 / MINUTE);
}

const REMEMBERED_DAYS = 20_000;
const offsetsAtUtcMidnight = new Map<string, number>();

// A look-up is slow, and one reply can hold hundreds of times.
function offsetOnDay(zone: string, day: number): number {
  const key = `${day}${zone}`;
  let offset = offsetsAtUtcMidnight.get(key);
  if (offset === undefined) {
    if (offsetsAtUtcMidnight.size >= REMEMBERED_DAYS) offsetsAtUtcMidnight.clear();
    offset = lookUpOffset(zone, day * DAY);
    offsetsAtUtcMidnight.set(key, offset);
  }
  return offset;
}

/** The zone's offset in minutes, or undefined if its clocks change within a day of the instant. */
function steadyOffset(zone: string, instant: number): number | undefined {
  const day = Math.floor(instant / DAY);
  const offset = offsetOnDay(zone, day - 1);
  return offset === offsetOnDay(zone, day + 2) ? offset : undefined;
}

function offsetAt(zone: string, instant: number): number {
  return steadyOffset(zone, instant) ?? lookUpOffset(zone, instant);
}

/**
 * When the club's clock shows this time; 1440 minutes is the midnight that ends the date.
 * A time that a clock change skips moves forward, and one that it repeats is the first of the two.
 */
export function instantAt(zone: string, date: ClubDate, minutes: number): number {
  const asIfUtc = Date.parse(`${date}T00:00:00Z`) + minutes * MINUTE;
  const offset = steadyOffset(zone, asIfUtc);
  if (offset !== undefined) return asIfUtc - offset * MINUTE;
  return Temporal.PlainDateTime.from(date).add({ minutes }).toZonedDateTime(zone).epochMilliseconds;
}

/** What the club's calendar and clock show at an instant. */
export function wallTime(
  zone: string,
  instant: number | Date,
): { date: ClubDate; minutes: number } {
  const shifted = new Date(Number(instant) + offsetAt(zone, Number(instant)) * MINUTE);
  return {
    date: shifted.toISOString().slice(0, 10),
    minutes: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}

/** The form in which every time leaves the server: `2027-01-12T19:30:00+01:00`. */
export function toClubIso(zone: string, instant: number | Date): string {
  const offset = offsetAt(zone, Number(instant));
  const local = new Date(Number(instant) + offset * MINUTE).toISOString().slice(0, 19);
  return `${local}${offset < 0 ? '-' : '+'}${clockTime(Math.abs(offset))}`;
}
