import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import expected from '../fixtures/bookings/expected.json';
import untidy from '../fixtures/bookings-untidy/expected.json';
import type { BookingOptions } from './booking';
import { readBookings } from './bookings';

async function read(text: string | Buffer, options: Partial<BookingOptions> = {}) {
  const range = { zone: 'Europe/Amsterdam', from: '2027-03-01', to: '2027-12-31' };
  const reading = await readBookings(Buffer.from(text), { ...range, ...options });
  const iso = (instant: number) => new Date(instant).toISOString().replace('.000', '');
  const rows = reading.rows.map((row) => ({ ...row, start: iso(row.start), end: iso(row.end) }));
  return { ...reading, rows };
}

const EVENING = { court: 'Padel 2', start: '2027-03-27T18:00:00Z', end: '2027-03-27T19:30:00Z' };

test.each(Object.entries(expected))(
  '%s gives its expected rows and problems',
  async (name, want) => {
    const file = readFileSync(new URL(`../fixtures/bookings/${name}`, import.meta.url));
    const reading = await read(file, want.range);
    expect(reading.rows).toEqual(want.rows);
    expect(reading.problems).toMatchObject(want.problems);
  },
);

test.each(Object.entries(untidy))('%s gives its expected rows', async (name, { range, rows }) => {
  const file = readFileSync(new URL(`../fixtures/bookings-untidy/${name}`, import.meta.url));
  const reading = await read(file, range);
  expect([reading.rows, reading.problems]).toEqual([rows, []]);
});

test.each([
  'court,start,end,Geannuleerd op\nPadel 2,2027-03-27 19:00,20:30,\nBaan 1,2027-03-27 19:00,20:30,20-3-2027',
  '{"success":true,"error":null,"errors":[],"data":[{"court":"Padel 2","start":"2027-03-27T18:00Z","end":"2027-03-27T19:30Z"}]}',
  'Court,Date,From,To\nPadel 2,3/27/2027,7:00 PM,8:30 pm',
  'Baan;Dag;Datum;Tijd\nPadel 2;za;zaterdag 27 maart 2027;19:00 - 20:30',
  'Baan;Datum;Begintijd;Duur (min)\nPadel 2;za 27-03-27;19u;90',
  'Baan;Datum;Aanvang;Duur\nPadel 2;27.3.2027;19.00 uur;1,5 uur',
  'Baan;Datum;Van;Tot\nPadel 2;46473;19;20,3',
  'Baan;Datum;Van;Tot\nPadel 2;27-3-2027 00:00;0,791666667;0,854166667',
  'Baan;Datum;Van;Tot\nPadel 2;20270327;1900;2030',
  'Location,Start Date,Start Time,End Date,End Time\nPadel 2,2027/03/27,19:00,2027/03/27,20:30',
  'Resource,Start date,End date\nPadel 2,27 Mar 2027 19:00,27 Mar 2027 20:30',
  'court,start,end\nPadel 2,46473.7916666667,46473.8541666667',
  'court,start,end\nPadel 2,2027-03-27T13:00-05:00,2027-03-27T20:30:00.000+0100',
  'Sport;Baan;Datum;Van;Tot\nPadel;2;27-3-2027;19:00;20:29:59',
  'Padel 2;27-3-2027;19:00;20:30',
  'court,start,end,status\nPadel 2,2027-03-27 19:00,20:30,ok\nBaan 1,2027-03-27 19:00,20:30,Geannuleerd',
  '{"bookings":[{"court":{"name":"Padel 2"},"startTime":"2027-03-27T18:00Z","endTime":"2027-03-27T19:30Z"}]}',
])('reads the same booking from %j', async (file) => {
  expect(await read(file)).toMatchObject({ rows: [EVENING], problems: [], refusal: null });
});

test('an end after midnight is on the next day, but an end earlier that evening is a mistake', async () => {
  const { rows, problems } = await read(
    'Baan;Datum;Van;Tot\nA;20-3-2027;23:00;01:00\nB;20-3-2027;20:00;19:00',
  );
  expect(rows).toEqual([
    { court: 'A', start: '2027-03-20T22:00:00Z', end: '2027-03-21T00:00:00Z' },
  ]);
  expect(problems).toMatchObject([
    { line: 3, code: 'ends_before_start', court: 'B', dates: { from: '2027-03-20' } },
  ]);
});

test('names a time that the clocks skip or repeat', async () => {
  const { rows, problems } = await read(
    'court,start,end\nA,2027-03-28 02:30,2027-03-28 04:00\nA,2027-10-31 01:00,2027-10-31 02:30\n' +
      'A,2027-10-31 02:30+01:00,2027-10-31 03:00',
  );
  expect(problems).toMatchObject([
    { line: 2, code: 'time_skipped', value: '2027-03-28 02:30' },
    { line: 3, code: 'time_repeated', value: '2027-10-31 02:30' },
  ]);
  expect(rows).toEqual([
    { court: 'A', start: '2027-10-31T01:30:00Z', end: '2027-10-31T02:00:00Z' },
  ]);
});

test('keeps what overlaps the range, both dates included', async () => {
  const days = ['09 23:00,00:00', '09 23:30,00:30', '11 23:30,00:30', '12 00:00,01:00'];
  const file = `court,start,end\n${days.map((day, i) => `C${i},2027-03-${day}`).join('\n')}`;
  const { rows } = await read(file, { from: '2027-03-10', to: '2027-03-11' });
  expect(rows.map((row) => row.court)).toEqual(['C1', 'C2']);
});

test('names a bad JSON record by the line it starts on', async () => {
  const records = [EVENING, { ...EVENING, court: null }, 7];
  const { problems } = await read(JSON.stringify({ tags: [{}], data: records }, null, 1));
  expect(problems.map(({ line, code }) => [line, code])).toEqual([
    [11, 'court_missing'],
    [16, 'court_missing'],
  ]);
});

test.each([
  ['date_order_unclear', '4-3-2027', 'Baan;Datum;Van;Tot\nA;4-3-2027;19:00;20:00'],
  [
    'date_order_unclear',
    '3/28/2027',
    'Baan;Datum;Van;Tot\nA;27/3/2027;9:00;9:30\nA;3/28/2027;9:00;9:30',
  ],
  ['column_missing', 'date', 'Baan;Van;Tot\nA;19:00;20:00'],
  ['column_missing', 'end', 'court,start\nA,2027-03-27 19:00'],
  ['column_missing', 'court', 'start,end\n2027-03-27 19:00,20:00'],
  ['json_invalid', '', '[{"court":"A","start":"2027-03-27T19:00Z"'],
  ['json_invalid', '', '{"errors":[]}'],
  ['json_invalid', '', '{"data":[{}],"meta":{"total":120}}'],
  ['json_invalid', '', '{"items":[{}],"page":1,"totalPages":3}'],
  ['json_error', 'Invalid API key', '{"success":false,"error":"Invalid API key","data":[]}'],
  ['json_error', 'Expired', '{"errors":[{"message":"Expired"}],"data":[]}'],
  ['json_error', '', '{"status":401,"items":[]}'],
  ['json_invalid', '', '{"data":[],"links":{"next":"?page=2"}}'],
])('stops with %s (%s)', async (code, value, file) => {
  expect(await read(file)).toMatchObject({ rows: [], refusal: { code, value } });
});
