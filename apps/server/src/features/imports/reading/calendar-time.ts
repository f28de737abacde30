import { isDate, MINUTE, minutesOf, type ClubDate } from '@clubmatch/domain/dates';
import { instantAt, isTimeZone } from '@clubmatch/domain/zone';
import ICAL from 'ical.js';
import { findIana } from 'windows-iana';
import { RowFault } from './reading';

/** Turns a wall time in one zone into an instant. */
type Clock = (date: ClubDate, minutes: number) => number;

/** A calendar's date or time, kept as a wall time: a weekly 19:00 stays 19:00 in summer. */
export interface CalendarTime {
  date: ClubDate;
  minutes: number;
  allDay: boolean;
  clock: Clock;
}

export const instantOf = ({ clock, date, minutes }: CalendarTime) => clock(date, minutes);

const clockIn =
  (zone: string): Clock =>
  (date, minutes) =>
    instantAt(zone, date, minutes);

/** Outlook writes "W. Europe Standard Time", or its label: "(UTC+01:00) Amsterdam, Berlin, …". */
function windowsZone(name: string): string | undefined {
  const cities = /^\((?:UTC|GMT)[^)]*\) (.+)$/.exec(name)?.[1]?.split(/, | \/ /) ?? [];
  const zones = Intl.supportedValuesOf('timeZone');
  const zoneOf = (city: string) =>
    zones.filter((zone) => zone.endsWith(`/${city.replaceAll(' ', '_')}`));
  return [...findIana(name, '001'), ...cities.flatMap(zoneOf)].find(isTimeZone);
}

/** The wall time as ical.js holds one, in no zone. */
export const floatingTime = (date: ClubDate, minutes: number) =>
  ICAL.Time.fromJSDate(new Date(instantAt('UTC', date, minutes)), true).convertToZone(
    ICAL.Timezone.localTimezone,
  );

/**
 * Reads the times of one calendar. ical.js is not asked for instants, because it takes a zone that
 * the file names but does not describe for no zone at all.
 */
export class CalendarTimes {
  private readonly clocks = new Map<string, Clock | undefined>();

  constructor(
    private readonly calendar: ICAL.Component,
    private readonly clubZone: string,
  ) {}

  /** A value in jCal's form: `2027-03-27`, `2027-03-27T19:00:00`, or that with a `Z`. */
  read(value: unknown, zoneName: unknown, floating = clockIn(this.clubZone)): CalendarTime {
    const text = String(value);
    // ical.js writes a date that lacks VALUE=DATE as "2027-03-27T::".
    const match = /^(.{10})(?:T::|T((?:[01]\d|2[0-3]):[0-5]\d|24:00):\d{0,2}(Z)?)?$/.exec(text);
    const [, date = '', time, utc] = match ?? [];
    if (!isDate(date)) throw new RowFault('time_invalid', text);
    if (!time) return { date, minutes: 0, allDay: true, clock: clockIn(this.clubZone) };
    const zoned = () => (typeof zoneName === 'string' ? this.clockNamed(zoneName) : floating);
    return { date, minutes: minutesOf(time), allDay: false, clock: utc ? clockIn('UTC') : zoned() };
  }

  first(event: ICAL.Component, name: string, floating?: Clock): CalendarTime | undefined {
    const property = event.getFirstProperty(name);
    return property
      ? this.read(property.jCal[3], property.getParameter('tzid'), floating)
      : undefined;
  }

  private clockNamed(name: string): Clock {
    if (!this.clocks.has(name)) this.clocks.set(name, this.findClock(name));
    const clock = this.clocks.get(name);
    if (!clock) throw new RowFault('zone_unknown', name);
    return clock;
  }

  private findClock(name: string): Clock | undefined {
    // Some programs put a path before the name: /mozilla.org/20070129_1/Europe/Amsterdam.
    const known = [name, name.split('/').slice(-2).join('/')].find(isTimeZone);
    if (known) return clockIn(known);
    const described: ICAL.Timezone | null = this.calendar.getTimeZoneByID(name);
    if (!described) {
      const zone = windowsZone(name);
      return zone === undefined ? undefined : clockIn(zone);
    }
    return (date, minutes) =>
      instantAt('UTC', date, minutes) -
      (described.utcOffset(floatingTime(date, minutes)) / 60) * MINUTE;
  }
}
