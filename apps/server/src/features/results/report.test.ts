import { randomUUID } from 'node:crypto';
import { HOUR } from '@clubmatch/domain/dates';
import { beforeEach, describe, expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import type { TestClub, TestMember } from '../../testing/scenario';
import { setUpWorld } from '../../testing/world';
import { givePhones } from '../notifications/testing';
import { confirmedMatch, playedMatch, ratingOf, report, reportedMatch, score } from './testing';

const world = setUpWorld();
let club: TestClub, anna: TestMember, bram: TestMember;

beforeEach(async () => {
  club = await world.club();
  anna = await club.member({ name: 'Anna' });
  bram = await club.member({ name: 'Bram', language: 'nl' });
});

const ratings = async () => [(await ratingOf(anna)).rating, (await ratingOf(bram)).rating];
const statusOf = async (id: string) => (await anna.api.results.get({ id })).status;

async function hoursPass(hours: number) {
  world.clock.advance(hours * HOUR);
  await world.jobs.runDue();
}

test('only a confirmed result moves ratings, and confirming twice moves them once', async () => {
  const reported = await reportedMatch(anna, bram);
  expect(await ratings()).toEqual([1000, 1000]);
  const { changes } = await bram.api.results.confirm(reported);
  await bram.api.results.confirm(reported);
  expect(changes).toEqual([{ ranking: 'singles', change: -20, rating: 980 }]);
  expect(await ratings()).toEqual([1020, 980]);
});

test.each([
  ['pickleball', score('11-8 11-9', { format: 'points' }), 1020],
  ['tennis', score('6-4 3-6 8-10', { format: 'matchTiebreak' }), 980],
  ['tennis', score('9-7', { format: 'longSet' }), 1020],
  ['tennis', score('6-2 3-1', { ending: 'retired', awardedTo: 'b' }), 980],
  ['tennis', score('6-4 3-6', { ending: 'unfinished' }), 1000],
  ['tennis', score('', { ending: 'walkover', awardedTo: 'a' }), 1000],
] as const)('%s %j leaves side A at %i', async (sport, score, rating) => {
  const id = await confirmedMatch(anna, bram, { sport, score });
  expect(await ratingOf(anna, sport)).toMatchObject({
    rating,
    matchesPlayed: Number(rating !== 1000),
  });
  expect(await bram.api.results.get({ id })).toMatchObject({
    status: 'confirmed',
    report: { score },
  });
});

test.each([
  ['8-6', 'tooManyGames'],
  ['6-6', 'levelSet'],
  ['6-4 3-6', 'levelMatch'],
])('%s is refused with its reason', async (sets, reason) => {
  await expect(reportedMatch(anna, bram, { score: score(sets) })).rejects.toMatchObject({
    code: 'score_refused',
    data: { values: { reason } },
  });
});

test('only players report, only after the start, and only the other side answers', async () => {
  const outsider = await club.member();
  const id = await playedMatch(anna, bram);
  await refused(report(outsider, id, score('6-0')), 'not_found');
  world.clock.advance(-2 * HOUR);
  await refused(report(anna, id, score('6-0')), 'result_too_early');
  world.clock.advance(2 * HOUR);

  const reported = await report(anna, id, score('6-0'));
  await refused(anna.api.results.confirm(reported), 'result_own_side');
  await refused(outsider.api.results.confirm(reported), 'not_found');
  await refused(outsider.api.results.get({ id }), 'not_found');
});

test('a report that is sent again, even after a correction, has no second effect', async () => {
  const first = { id: await playedMatch(anna, bram), reportId: randomUUID(), score: score('6-4') };
  await anna.api.results.report(first);
  await report(anna, first.id, score('6-3'));
  const result = await anna.api.results.report(first);
  expect(result.report?.score).toEqual(score('6-3'));
});

test('nobody confirms a score that was corrected after they saw it', async () => {
  const seen = await reportedMatch(anna, bram);
  await report(anna, seen.id, score('6-0 6-0'));
  await refused(bram.api.results.confirm(seen), 'result_changed');
});

test('equal reports from both sides confirm, and a different late one is refused', async () => {
  const { id } = await reportedMatch(anna, bram);
  await report(bram, id, score('6-4 6-3'));
  await report(bram, id, score('6-4 6-3'));
  await refused(report(bram, id, score('6-4 6-4')), 'result_settled');
  expect(await ratings()).toEqual([1020, 980]);
});

test('the other side hears of a report and of its deadline, and the reporter of a dispute', async () => {
  const admin = await club.member({ admin: true });
  const pushesTo = await givePhones(world, anna, bram, admin);
  const reported = await reportedMatch(anna, bram);
  const path = `/match/${reported.id}`;
  expect(await pushesTo(bram)).toEqual([
    { title: 'Klopt deze uitslag?', body: expect.stringContaining('(4–6 3–6)'), path },
  ]);
  expect((await bram.api.results.open()).items).toMatchObject([{ match: { id: reported.id } }]);
  await hoursPass(48);
  expect(await pushesTo(bram)).toMatchObject([{ title: 'Nog een dag om te reageren' }]);

  await bram.api.results.dispute({ ...reported, reason: 'I won' });
  expect(await pushesTo(anna)).toMatchObject([{ title: 'Result disputed', path }]);
  expect(await pushesTo(admin)).toMatchObject([{ path: '/admin/disputes' }]);
  await admin.api.results.void(reported);
  expect(await pushesTo(anna)).toMatchObject([{ title: 'Result voided' }]);
  expect((await bram.api.results.open()).items).toEqual([]);
});

describe('without an answer', () => {
  test('a result confirms itself after 72 hours and no sooner', async () => {
    const { id } = await reportedMatch(anna, bram);
    await hoursPass(71.9);
    expect(await statusOf(id)).toBe('awaiting_confirmation');
    await hoursPass(0.1);
    expect([await statusOf(id), await ratings()]).toEqual(['confirmed', [1020, 980]]);
  });

  test('a correction gives the other side 72 hours again', async () => {
    const { id } = await reportedMatch(anna, bram);
    world.clock.advance(70 * HOUR);
    await report(anna, id, score('6-0 6-0'));
    await hoursPass(71);
    expect(await statusOf(id)).toBe('awaiting_confirmation');
  });
});

describe('a dispute', () => {
  test('needs a reason, and never confirms itself, not even after a correction', async () => {
    const reported = await reportedMatch(anna, bram);
    await refused(bram.api.results.dispute({ ...reported, reason: ' ' }), 'invalid_input');
    const { dispute } = await bram.api.results.dispute({ ...reported, reason: 'It was 6-4 7-5' });
    expect(dispute).toMatchObject({ by: { name: 'Bram' }, reason: 'It was 6-4 7-5' });

    await report(anna, reported.id, score('6-4 6-3'));
    expect(await statusOf(reported.id)).toBe('disputed');
    const corrected = await report(anna, reported.id, score('6-4 7-5'));
    await hoursPass(200);
    expect([await statusOf(reported.id), await ratings()]).toEqual([
      'awaiting_confirmation',
      [1000, 1000],
    ]);

    expect(await bram.api.results.confirm(corrected)).toMatchObject({
      status: 'confirmed',
      dispute: null,
    });
  });

  test("comes from different reports, and ends when one side takes the other's", async () => {
    const { id } = await reportedMatch(anna, bram);
    const counter = await report(bram, id, score('4-6 3-6'));
    expect(await anna.api.results.get({ id })).toMatchObject({
      status: 'disputed',
      confirmsAt: null,
      counterReport: { by: { name: 'Bram' }, score: score('4-6 3-6') },
    });
    await anna.api.results.confirm(counter);
    expect(await ratings()).toEqual([980, 1020]);
  });

  test('comes from a score for a match that the other side called not played', async () => {
    const [contested, reconsidered] = [
      await playedMatch(anna, bram),
      await playedMatch(anna, bram),
    ];
    await bram.api.matches.callOff({ id: contested });
    await anna.api.matches.callOff({ id: reconsidered });
    await report(anna, contested, score('6-4'));
    await report(anna, reconsidered, score('6-4'));
    expect(await anna.api.results.get({ id: contested })).toMatchObject({
      status: 'disputed',
      dispute: { by: null },
    });
    expect(await statusOf(reconsidered)).toBe('awaiting_confirmation');
  });
});
