/**
 * What a careless or unkind client puts in a field. No value is an address that a route could go
 * to.
 */
import fc from 'fast-check';

/** Postgres cannot store these, so each field gets all of them. */
export const UNSTORABLE = ['a\0b', 'a\ud83cb'];

const TEXTS = [
  ...['', ' ', '\n', '%', '_', '\\', '..', '%00', '$1', '{}', 'null', '__proto__', 'constructor'],
  ...[
    `'); drop table member; --`,
    '<img src=x onerror="alert(1)">',
    '=1+1',
    '(',
    '\u202e',
    '\u0301',
  ],
  ...['🎾'.repeat(40), 'ﷺ'.repeat(100), 'x'.repeat(5000)],
];

const NUMBERS = [0, -1, 0.5, 1e-320, 61, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e21, 1e308, -1e308];

const DATES = ['0000-01-01', '1000-01-01', '2999-12-31', '9999-12-31', '2027-02-29', '2027-03-28'];

const TIMES = [
  ...['00:00', '02:30', '24:00', '24:30', '07:61'],
  ...DATES.map((date) => `${date}T02:30:00+01:00`),
  ...[
    '24:00:00Z',
    '19:00:00+23:59',
    '19:00:00+99:99',
    '19:00:60Z',
    '19:00:00.001Z',
    '19:00:00',
  ].map((time) => `2027-01-09T${time}`),
];

const NO_ID = '00000000-0000-0000-0000-000000000000';

const CURSORS = [
  ...[7, 9, 15, 30].map((digits) => '9'.repeat(digits)),
  ...['0', '9'.repeat(13), '9'.repeat(20)].flatMap((time) => [
    `${time}_${NO_ID}`,
    `${time} ${NO_ID}`,
  ]),
];

const SHAPES = [undefined, null, true, false, [], [[]], [null], {}, Array(300).fill(NO_ID)];

export const badValues = (seed: number): unknown[] => [
  ...[TEXTS, NUMBERS, NUMBERS.map(String), DATES, TIMES, CURSORS, [NO_ID]].flat(),
  ...SHAPES,
  ...fc.sample(fc.oneof(fc.string({ unit: 'binary' }), fc.double(), fc.jsonValue()), {
    seed,
    numRuns: 20,
  }),
];
