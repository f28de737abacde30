import { toClubIso } from '@clubmatch/domain/zone';
import { expect, test } from 'vitest';
import { readBookings } from './bookings';

const zone = 'Europe/Amsterdam';
const event = (lines: string) =>
  `BEGIN:VEVENT\n${lines
    .trim()
    .split(/\s*\|\s*/)
    .join('\n')}\nEND:VEVENT`;
const calendar = (...parts: string[]) =>
  `BEGIN:VCALENDAR\nVERSION:2.0\n${parts.join('\n')}\nEND:VCALENDAR\n`.replaceAll('\n', '\r\n');

async function read(text: string) {
  const reading = await readBookings(Buffer.from(text), {
    zone,
    from: '2027-03-15',
    to: '2027-04-11',
  });
  const wall = (instant: number) => toClubIso(zone, instant).slice(5, 16);
  const rows = reading.rows.map((row) => `${row.court} ${wall(row.start)} ${wall(row.end)}`).sort();
  return { ...reading, rows };
}

const LESSON = `UID:les | SUMMARY:Les | LOCATION:A
  | DTSTART;TZID=Europe/Amsterdam:20200106T190000 | DTEND;TZID=Europe/Amsterdam:20200106T200000`;
const weekly = (more = '') => event(`${LESSON} | RRULE:FREQ=WEEKLY${more}`);

test('an endless weekly event keeps its wall time over the clock change, and stops with the range', async () => {
  expect((await read(calendar(weekly()))).rows).toEqual([
    'A 03-15T19:00 03-15T20:00',
    'A 03-22T19:00 03-22T20:00',
    'A 03-29T19:00 03-29T20:00',
    'A 04-05T19:00 04-05T20:00',
  ]);
});

test('occurrences can be deleted, cancelled, moved, added and ended', async () => {
  const { rows } = await read(
    calendar(
      weekly(
        ';UNTIL=20270405T170000Z | EXDATE:20270315T180000Z | RDATE;VALUE=PERIOD:20270410T080000Z/PT2H',
      ),
      event(
        'UID:les | RECURRENCE-ID:20270322T180000Z | DTSTART:20270322T180000Z | STATUS:CANCELLED',
      ),
      event(`UID:les | RECURRENCE-ID;TZID=Europe/Amsterdam:20270329T190000 | LOCATION:B
        | DTSTART:20270330T080000Z | DURATION:PT45M`),
    ),
  );
  expect(rows).toEqual([
    'A 04-05T19:00 04-05T20:00',
    'A 04-10T10:00 04-10T12:00',
    'B 03-30T10:00 03-30T10:45',
  ]);
});

test('an edit to this and following occurrences moves them all', async () => {
  const edit = event(`UID:les | RECURRENCE-ID;RANGE=THISANDFUTURE:20270329T170000Z | LOCATION:B
    | DTSTART:20270329T180000Z | DTEND:20270329T183000Z`);
  expect((await read(calendar(weekly(), edit))).rows.slice(1)).toEqual([
    'A 03-22T19:00 03-22T20:00',
    'B 03-29T20:00 03-29T20:30',
    'B 04-05T20:00 04-05T20:30',
  ]);
});

test("all-day events block the club's day, and other times are read in their own zone", async () => {
  const outlookZone = `BEGIN:VTIMEZONE\nTZID:India Standard Time\nBEGIN:STANDARD
DTSTART:16010101T000000\nTZOFFSETFROM:+0530\nTZOFFSETTO:+0530\nEND:STANDARD\nEND:VTIMEZONE`;
  const { rows } = await read(
    calendar(
      outlookZone,
      event('SUMMARY:A | DTSTART;VALUE=DATE:20270328'),
      event('SUMMARY:B | DTSTART:20270320 | DTEND:20270322'),
      event('SUMMARY:C | DTSTART:20270320T090000 | DURATION:PT1H'),
      event('SUMMARY:D | DTSTART;TZID=America/New_York:20270320T090000 | DURATION:PT1H'),
      event('SUMMARY:E | DTSTART;TZID=India Standard Time:20270320T133000 | DURATION:PT1H'),
      event('UID:f | SUMMARY:F | DTSTART:20270320T090000 | DURATION:PT1H'),
      event('UID:f | SEQUENCE:1 | SUMMARY:F | DTSTART:20270320T090000 | STATUS:CANCELLED'),
    ),
  );
  expect(rows).toEqual([
    'A 03-28T00:00 03-29T00:00',
    'B 03-20T00:00 03-22T00:00',
    'C 03-20T09:00 03-20T10:00',
    'D 03-20T14:00 03-20T15:00',
    'E 03-20T09:00 03-20T10:00',
  ]);
});

test.each([
  ['repeats_too_often', `${LESSON} | RRULE:FREQ=SECONDLY`],
  ['repeats_too_often', `${LESSON} | RRULE:FREQ=HOURLY;BYMONTH=2;BYMONTHDAY=30`],
  ['repeat_invalid', `${LESSON} | RRULE:FREQ=WEEKLY;BYMONTHDAY=3`],
  ['zone_unknown', 'SUMMARY:A | DTSTART;TZID=Clubhouse:20270320T090000 | DURATION:PT1H'],
  ['time_invalid', 'SUMMARY:A | DTSTART:20270230T090000 | DURATION:PT1H'],
  ['time_invalid', 'SUMMARY:A | DTSTART:20270320T090000'],
  ['ends_before_start', 'SUMMARY:A | DTSTART:20270320T090000 | DTEND:20270320T080000'],
  ['court_missing', 'DTSTART:20270320T090000 | DURATION:PT1H'],
])('names an event by its line: %s', async (code, lines) => {
  expect(await read(calendar(event(lines)))).toMatchObject({ problems: [{ line: 3, code }] });
});

test('a rule for a date that never comes ends', async () => {
  const never = event(`${LESSON} | RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30`);
  expect(await read(calendar(never))).toMatchObject({ rows: [], problems: [], refusal: null });
});

test('a calendar that is cut short anywhere is refused', async () => {
  const whole = calendar(weekly()).trimEnd();
  for (let length = 15; length < whole.length; length += 1) {
    expect((await read(whole.slice(0, length))).refusal?.code).toBe('calendar_invalid');
  }
});

test.each([
  ['Baan 2', 'LOCATION:Sportlaan 12\\, 3511 AB Utrecht | SUMMARY:Baan 2'],
  ['Baan 2', 'LOCATION:Oude Baan 12\\, Tilburg | SUMMARY:Les met Jan (Baan 2) 19:00'],
  ['Centre', 'LOCATION:Sportlaan 12 | SUMMARY:Les | RESOURCES:Centre'],
  ['Baan 1, Baan 2', 'LOCATION:TC De Bal | SUMMARY:Les | RESOURCES:Baan 1,Baan 2'],
  ['Baan 1-3', 'LOCATION:TC De Bal | SUMMARY:Toernooi Baan 1-3'],
  ['Baan 2', 'SUMMARY:Les | RESOURCES:Baan 2'],
  ['Baan 2', 'SUMMARY:Baan 2 | RESOURCES:Ballenmachine'],
  ['Centre Court', 'LOCATION:Centre Court | SUMMARY:Padel 4 kids'],
  ['Federer', 'LOCATION:Federer | SUMMARY:Padel 2 uur'],
])('the court is %s in %s', async (court, lines) => {
  const { rows } = await read(
    calendar(event(`${lines} | DTSTART:20270320T090000 | DURATION:PT1H`)),
  );
  expect(rows).toEqual([`${court} 03-20T09:00 03-20T10:00`]);
});
