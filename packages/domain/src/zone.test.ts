import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { addDays, isDate, weekdayOf } from './dates';
import { instantAt, isTimeZone, toClubIso, wallTime } from './zone';

const amsterdam = 'Europe/Amsterdam';
const utc = (instant: number) => new Date(instant).toISOString();

test('13:00 stays 13:00 on both clock-change days', () => {
  expect(utc(instantAt(amsterdam, '2027-03-27', 780))).toBe('2027-03-27T12:00:00.000Z');
  expect(utc(instantAt(amsterdam, '2027-03-28', 780))).toBe('2027-03-28T11:00:00.000Z');
  expect(utc(instantAt(amsterdam, '2027-10-31', 780))).toBe('2027-10-31T12:00:00.000Z');
});

test('24:00 is the midnight that ends the date', () => {
  expect(instantAt(amsterdam, '2027-03-28', 1440)).toBe(instantAt(amsterdam, '2027-03-29', 0));
});

test('remembered offsets agree with Temporal in every season and hemisphere', () => {
  const zones = [amsterdam, 'America/St_Johns', 'Australia/Lord_Howe', 'Pacific/Auckland', 'UTC'];
  const day = fc.integer({ min: 0, max: 365 });
  const minute = fc.integer({ min: 0, max: 1439 });
  fc.assert(
    fc.property(fc.constantFrom(...zones), day, minute, (zone, days, minutes) => {
      const date = addDays('2027-01-01', days);
      const expected = Temporal.PlainDateTime.from(date).add({ minutes }).toZonedDateTime(zone);
      const instant = instantAt(zone, date, minutes);
      expect(instant).toBe(expected.epochMilliseconds);
      expect(toClubIso(zone, instant)).toBe(expected.toString({ timeZoneName: 'never' }));
      expect(wallTime(zone, instant)).toEqual({
        date,
        minutes: expected.hour * 60 + expected.minute,
      });
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('only named zones are zones', () => {
  expect(isTimeZone('America/Curacao')).toBe(true);
  expect(['+01:00', 'Europe/Utrecht', ''].filter(isTimeZone)).toEqual([]);
});

test('only days on the calendar are dates, and weeks start on Monday', () => {
  const dates = ['2028-02-29', '2027-02-29', '2027-13-01', '27-1-1', '0000-01-01'];
  expect(dates.filter(isDate)).toEqual(['2028-02-29']);
  expect(weekdayOf('2027-01-04')).toBe(0);
});
