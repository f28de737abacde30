import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blocks, countFreeCourts, longestFreePart, planCourts } from './courts';
import { DAY, HOUR, MINUTE } from './dates';
import { settle } from './holds';
import { overlaps } from './moments';

const quarter = 15 * MINUTE;
const period = { start: 0, end: DAY };
const ids = ['a', 'b', 'c'];

const span = (longest: number) =>
  fc
    .tuple(fc.nat(60), fc.integer({ min: 1, max: longest }))
    .map(([from, length]) => ({ start: from * quarter, end: (from + length) * quarter }));
const onCourt = (longest: number) =>
  fc.tuple(fc.constantFrom(...ids), span(longest)).map(([courtId, when]) => ({ courtId, ...when }));

const club = fc.record({
  courts: fc.tuple(fc.boolean(), fc.nat(20), fc.nat(20)).map(([linked, ...opens]) =>
    ids.map((id, index) => ({
      id,
      sport: id === 'c' ? 'pickleball' : 'tennis',
      opens: (opens[index] ?? 0) * 15,
      closes: 1440,
      linkedIds: linked ? { a: [], b: ['c'], c: ['b'] }[id] : [],
    })),
  ),
  bookings: fc.array(onCourt(8), { maxLength: 10 }),
  coverage: fc
    .array(fc.tuple(onCourt(96), fc.nat(9), fc.constantFrom(0, 0, -DAY - HOUR)), {
      minLength: 4,
      maxLength: 14,
    })
    .map((rows) =>
      rows.map(([row, roll, notedAt]) => ({
        ...row,
        start: roll > 4 ? 0 : row.start,
        readable: roll > 0,
        notedAt,
      })),
    ),
});

test('a count equals looking at every quarter hour of every court', () => {
  const seen = new Set();
  fc.assert(
    fc.property(club, span(8), (facts, asked) => {
      const quarters = [];
      for (let start = asked.start; start < asked.end; start += quarter)
        quarters.push({ start, end: start + quarter });
      const touching = (rows, court, when) =>
        rows.filter((row) => blocks(row.courtId, court) && overlaps(row, when));
      const isKnown = (court) =>
        quarters.every((when) => {
          const said = touching(facts.coverage, court, when);
          const vouched = (id) => said.some((row) => row.courtId === id && row.notedAt === 0);
          return said.every((row) => row.readable) && [court.id, ...court.linkedIds].every(vouched);
        });
      const open = facts.courts.filter(
        (court) => court.sport === 'tennis' && court.opens * MINUTE <= asked.start,
      );
      const free = open.filter(
        (court) => isKnown(court) && touching(facts.bookings, court, asked).length === 0,
      );
      const expected = free.length === 0 && !open.every(isKnown) ? null : free.length;

      seen.add(expected);
      expect(
        countFreeCourts(planCourts({ ...facts, holds: [] }, 'UTC', period), 'tennis', asked, 0),
      ).toBe(expected);
    }),
    { seed: 2, numRuns: 1500 },
  );
  expect(seen).toEqual(new Set([null, 0, 1, 2]));
});

test('settled holds never share ground with each other or a booking, and settling again moves none', () => {
  const wish = fc.tuple(
    span(8),
    fc.constantFrom('tennis', 'pickleball'),
    fc.constantFrom(null, ...ids),
  );
  fc.assert(
    fc.property(club, fc.array(wish, { maxLength: 8 }), (facts, wishes) => {
      const settleAll = (holds) => {
        const settled = settle(planCourts({ ...facts, holds }, 'UTC', period), period, -1);
        return holds.map((hold) => ({
          ...hold,
          courtId: settled.find(({ matchId }) => matchId === hold.matchId).courtId,
        }));
      };
      const holds = settleAll(
        wishes.map(([when, sport, courtId], index) => ({
          ...when,
          sport,
          courtId,
          matchId: `${index}`,
          booked: false,
        })),
      );

      for (const hold of holds.filter(({ courtId }) => courtId)) {
        const court = facts.courts.find(({ id }) => id === hold.courtId);
        const inTheWay = [...holds, ...facts.bookings].filter(
          (other) => other !== hold && blocks(other.courtId, court) && overlaps(other, hold),
        );
        expect(inTheWay).toEqual([]);
        expect(court.sport).toBe(hold.sport);
      }
      expect(settleAll(holds)).toEqual(holds);
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('the free part of a span is the longest, then the earliest, for which a count holds', () => {
  let parts = 0;
  fc.assert(
    fc.property(club, span(20), (facts, asked) => {
      const plan = planCourts({ ...facts, holds: [] }, 'UTC', { start: 0, end: DAY });
      const counted = [];
      for (let start = asked.start; start < asked.end; start += quarter)
        for (let end = start + HOUR; end <= asked.end; end += quarter)
          counted.push({
            start,
            end,
            freeCourts: countFreeCourts(plan, 'tennis', { start, end }, 0),
          });
      fc.pre(counted.length > 0);
      const [longest] = counted
        .filter(({ freeCourts }) => freeCourts)
        .sort((one, other) => other.end - other.start - (one.end - one.start));
      const unsure = counted.some((one) => one.freeCourts === null && one.end - one.start === HOUR);

      expect(longestFreePart(plan, 'tennis', asked, HOUR, 0)).toEqual(
        longest ?? { ...asked, freeCourts: unsure ? null : 0 },
      );
      parts += Number(longest?.start > asked.start);
    }),
    { seed: 6, numRuns: 300 },
  );
  expect(parts).toBeGreaterThan(10);
});
