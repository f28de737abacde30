import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@clubmatch/domain/dates';
import { toClubIso } from '@clubmatch/domain/zone';
import { beforeEach, describe, expect, test } from 'vitest';
import { refused } from '../../testing/refused';
import type { TestClub, TestMember } from '../../testing/scenario';
import { setUpWorld } from '../../testing/world';
import { letPass } from '../../workflows/testing';
import { givePhones } from '../notifications/testing';
import { playedMatch, ratingOf, report, reportedMatch, score } from './testing';

const world = setUpWorld();
let club: TestClub, anna: TestMember, bram: TestMember;

beforeEach(async () => {
  club = await world.club();
  anna = await club.member({ name: 'Anna' });
  bram = await club.member({ name: 'Bram' });
});

const openOf = async ({ api }: TestMember) => (await api.results.open()).items;

/** The first team's counts come first. */
function entry(a: TestMember[], b: TestMember[], sets: string, hoursAgo = 2) {
  const start = toClubIso('Europe/Amsterdam', +world.clock.now() - hoursAgo * HOUR);
  return {
    reportId: randomUUID(),
    sport: 'tennis' as const,
    date: start.slice(0, 10),
    time: start.slice(11, 16),
    teams: { a: a.map(({ id }) => id), b: b.map(({ id }) => id) },
    score: score(sets),
  };
}

async function add(by: TestMember, other: TestMember, sets: string, hoursAgo?: number) {
  const sent = entry([by], [other], sets, hoursAgo);
  const { match, status } = await by.api.results.add(sent);
  return { id: match.id, reportId: sent.reportId, status };
}

test('an added result counts when the other side confirms, and a repeat adds nothing', async () => {
  const pushesTo = await givePhones(world, bram);
  const sent = entry([anna], [bram], '6-2 6-2');
  const { match, confirmsAt } = await anna.api.results.add(sent);
  expect((await anna.api.results.add(sent)).match.id).toBe(match.id);
  await refused(anna.api.results.add({ ...sent, score: score('6-0') }), 'id_already_used');
  expect(confirmsAt).toBeNull();
  expect(await pushesTo(bram)).toMatchObject([
    { body: expect.stringMatching(/^Anna added.*2–6 2–6/) },
  ]);

  await bram.api.results.confirm({ id: match.id, reportId: sent.reportId });
  expect((await ratingOf(anna)).rating).toBe(1020);
});

test('it never confirms itself, not even corrected, and lapses after two weeks', async () => {
  const { id } = await add(anna, bram, '6-2 6-2');
  await report(anna, id, score('6-2 6-3'));
  await letPass(world, 13 * DAY);
  expect(await openOf(bram)).toMatchObject([{ status: 'awaiting_confirmation' }]);
  await letPass(world, DAY + HOUR);
  expect([await openOf(bram), (await ratingOf(anna)).matchesPlayed]).toEqual([[], 0]);
});

test('no admin can make it count', async () => {
  const admin = await club.member({ admin: true });
  const { id, reportId } = await add(anna, bram, '6-2 6-2');
  await bram.api.results.dispute({ id, reportId, reason: 'We did not play' });
  expect(await admin.api.results.disputes({})).toMatchObject({ items: [], total: 0 });
  await refused(admin.api.results.uphold({ id, reportId }), 'result_changed');
});

describe('the same match is one match', () => {
  test('when both sides enter the same score, also after it was confirmed', async () => {
    const { id } = await add(anna, bram, '6-2 6-2', 9);
    expect(await add(bram, anna, '2-6 2-6')).toMatchObject({ id, status: 'confirmed' });
    expect(await add(anna, bram, '6-2 6-2')).toMatchObject({ id, status: 'confirmed' });
    expect(await ratingOf(anna)).toMatchObject({ rating: 1020, matchesPlayed: 1 });
  });

  test('when their scores differ', async () => {
    const { id } = await add(anna, bram, '6-2 6-2');
    expect(await add(bram, anna, '2-6 3-6', 3)).toMatchObject({ id, status: 'disputed' });
  });

  test('when it was arranged after all', async () => {
    const id = await playedMatch(anna, bram);
    expect(await add(bram, anna, '6-2 6-2')).toMatchObject({ id });
    expect(await openOf(anna)).toMatchObject([
      { added: false, report: { score: score('2-6 2-6') } },
    ]);
  });

  test('when a changed entry follows one that did arrive', async () => {
    const { reportId: replaces } = await add(anna, bram, '6-2 6-2');
    await anna.api.results.add({ ...entry([anna], [bram], '6-2 6-3'), replaces });
    expect(await openOf(bram)).toMatchObject([{ report: { score: score('6-2 6-3') } }]);
  });
});

test('another day, a second match and other teams are other matches, whatever their times', async () => {
  const [cas, dirk] = [await club.member(), await club.member()];
  await add(anna, bram, '6-2 6-2', 50);
  await add(bram, anna, '2-6 2-6');
  await add(bram, anna, '6-4');
  await anna.api.results.add(entry([anna, bram], [cas, dirk], '6-4'));
  await cas.api.results.add(entry([cas, anna], [bram, dirk], '6-4'));
  expect((await openOf(anna)).map(({ status }) => status)).toEqual(
    Array(5).fill('awaiting_confirmation'),
  );
});

test('a wrong time or lineup is refused', async () => {
  const [cas, blocker] = [await club.member(), await club.member()];
  await blocker.api.safety.block({ id: anna.id });
  const { add: send } = anna.api.results;
  await send(entry([anna], [bram], '6-0', 14 * 24));
  await refused(send(entry([anna], [bram], '6-0', 15 * 24)), 'result_too_old');
  await refused(send(entry([anna], [bram], '6-0', -1)), 'result_in_future');
  await refused(send(entry([cas], [bram], '6-0')), 'result_players');
  await refused(send(entry([anna], [anna], '6-0')), 'result_players');
  await refused(send(entry([anna], [bram, cas], '6-0')), 'result_players');
  await refused(send({ ...entry([anna], [bram], '6-0'), sport: 'padel' }), 'doubles_only');
  await refused(send(entry([anna], [blocker], '6-0')), 'opponent_unavailable');
  await refused(send(entry([anna], [bram], '6-6')), 'score_refused');
});

describe('withdrawing', () => {
  test('leaves an arranged match without a score, and ends an added one', async () => {
    const pushesTo = await givePhones(world, bram);
    const reported = await reportedMatch(anna, bram);
    await refused(bram.api.results.withdraw(reported), 'not_found');
    expect(await anna.api.results.withdraw(reported)).toMatchObject({
      status: 'scheduled',
      report: null,
    });
    expect(await pushesTo(bram)).toContainEqual(
      expect.objectContaining({ title: 'Result withdrawn' }),
    );
    await refused(bram.api.results.confirm(reported), 'result_changed');

    const { id, reportId } = await add(anna, bram, '6-2 6-2', 50);
    expect(await anna.api.results.withdraw({ id, reportId })).toMatchObject({
      status: 'cancelled',
    });
    world.clock.advance(72 * HOUR);
    await world.jobs.runDue();
    expect((await ratingOf(anna)).matchesPlayed).toBe(0);
  });

  test('a disputed score agrees that nothing was played, and is no way round the dispute', async () => {
    const reported = await reportedMatch(anna, bram);
    await bram.api.results.dispute({ ...reported, reason: 'We did not play' });
    expect(await openOf(anna)).toMatchObject([
      { report: { actions: ['correct', 'agreeNotPlayed'] } },
    ]);
    expect(await anna.api.results.withdraw(reported)).toMatchObject({ status: 'not_played' });
    await report(anna, reported.id, score('6-0'));
    expect(await openOf(anna)).toMatchObject([{ status: 'disputed', confirmsAt: null }]);
  });

  test.each(['first', 'second'])(
    'the %s of two versions leaves the other to be answered',
    async (which) => {
      const first = await reportedMatch(anna, bram);
      const second = await report(bram, first.id, score('4-6'));
      const [by, own, left] = which === 'first' ? [anna, first, second] : [bram, second, first];
      expect(await by.api.results.withdraw(own)).toMatchObject({
        status: 'awaiting_confirmation',
        report: { id: left.reportId, actions: ['confirm', 'dispute'] },
        counterReport: null,
        dispute: null,
      });
    },
  );
});
