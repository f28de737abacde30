import { HOUR } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { addGuest } from '../members/guests';
import { scheduleMatch } from '../matches/life/schedule';
import { confirmedMatch, ratingOf, report, score } from './testing';

const world = setUpWorld();
const SINGLES = { sport: 'tennis', ranking: 'singles' } as const;

test('a draw scores one half, draws the levels together, and can be voided exactly', async () => {
  const club = await world.club();
  const [anna, bram, admin] = [
    await club.member(),
    await club.member(),
    await club.member({ admin: true }),
  ];
  await confirmedMatch(anna, bram);
  const before = [await ratingOf(anna), await ratingOf(bram)];
  const draw = score('6-4 2-4', { ending: 'timed' });
  const id = await confirmedMatch(anna, bram, { score: draw });

  const [hers, his] = [await ratingOf(anna), await ratingOf(bram)];
  expect([hers.rating, his.rating, hers.matchesPlayed]).toEqual([1018, 982, 2]);
  expect(hers.level).toBeLessThan(before[0].level);
  expect(his.level).toBeGreaterThan(before[1].level);
  const record = async () => (await bram.api.feed.headToHead({ id: anna.id })).items;
  expect(await record()).toEqual([{ sport: 'tennis', won: 0, lost: 1, drawn: 1 }]);
  expect((await admin.api.feed.list({})).items).toMatchObject([{}, { score: draw }]);

  await admin.api.results.void({ id });
  expect([await ratingOf(anna), await ratingOf(bram)]).toEqual(before);
  expect(await record()).toEqual([{ sport: 'tennis', won: 0, lost: 1, drawn: 0 }]);
});

test('a timed match goes to the side with more games', async () => {
  const club = await world.club();
  const [anna, bram] = [await club.member(), await club.member()];
  await confirmedMatch(anna, bram, { score: score('9-12', { ending: 'timed' }) });
  expect((await ratingOf(bram)).rating).toBe(1020);
});

test('a score against a guest stands at once, and is not rated', async () => {
  const anna = await (await world.club()).member();
  const id = await anna.act(async (scope) =>
    scheduleMatch(scope, {
      sport: 'tennis',
      span: { start: +scope.now - HOUR, end: +scope.now },
      teams: { a: [anna.id], b: [await addGuest(scope, 'tennis', { name: 'Oom Piet' })] },
      origin: { kind: 'challenge' },
    }),
  );
  await report(anna, id, score('6-0 6-0'));
  expect(await anna.api.results.get({ id })).toMatchObject({
    status: 'confirmed',
    rated: false,
    changes: [],
  });
});

test('whoever stays out of the Ranking and Feed is seen in neither, and is still rated', async () => {
  const club = await world.club();
  const [anna, bram, cas] = [await club.member(), await club.member(), await club.member()];
  await anna.api.safety.setOffRanking({ offRanking: true });
  const id = await confirmedMatch(anna, bram);
  const ranked = async () =>
    (await cas.api.ratings.ranking(SINGLES)).items.map((row) => [row.holderId, row.position]);
  const feedOf = async ({ api }, memberId?: string) => (await api.feed.list({ memberId })).items;

  expect(await ranked()).toEqual([
    [bram.id, 1],
    [cas.id, null],
  ]);
  expect((await bram.api.ratings.place(SINGLES)).place).toMatchObject({ position: 1, of: 1 });
  expect((await anna.api.ratings.place(SINGLES)).place).toBeNull();
  expect((await cas.api.ratings.standings({ id: anna.id })).standings).toEqual([]);
  for (const feed of [feedOf(anna), feedOf(cas), feedOf(cas, anna.id), feedOf(cas, bram.id)])
    expect(await feed).toEqual([]);
  await expect(cas.api.feed.setKudos({ id, given: true })).rejects.toMatchObject({
    code: 'not_found',
  });
  expect(await feedOf(bram, bram.id)).toHaveLength(1);
  expect((await anna.api.ratings.standings({ id: anna.id })).standings[0]).toMatchObject({
    rating: 1020,
  });
  expect((await ratingOf(anna)).level).toBeGreaterThan(3);

  await anna.api.safety.setOffRanking({ offRanking: false });
  expect((await ranked())[0]).toEqual([anna.id, 1]);
  expect(await feedOf(cas)).toHaveLength(1);
});
