import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { seededRandom } from '../../testing/seeded-random';
import { setUpWorld } from '../../testing/world';
import { formDuo } from '../duos/testing';
import { confirmedMatch, ratingOf, reportedMatch, score } from './testing';

const world = setUpWorld();

async function foursome(levels = [3, 3, 3, 3]) {
  const club = await world.club();
  const players = [];
  for (const level of levels)
    players.push(await club.member({ sports: { tennis: level, padel: level } }));
  return { club, players, admin: await club.member({ admin: true }) };
}

test('results reported together each use the rating at their confirmation', async () => {
  const [anna, bram, cas] = (await foursome()).players;
  const [first, second] = [await reportedMatch(anna, bram), await reportedMatch(anna, cas)];
  await bram.api.results.confirm(first);
  await cas.api.results.confirm(second);
  expect([(await ratingOf(anna)).rating, (await ratingOf(cas)).rating]).toEqual([1039, 981]);
});

test('K drops at exactly the eleventh match, for that side alone', async () => {
  const { club, players } = await foursome();
  const [anna, bram, cas, daan] = players;
  for (let played = 0; played < 9; played++) await confirmedMatch(anna, bram);
  const levelPegging = () =>
    club.act(({ db }) => db.updateTable('rating').set({ rating: 1000 }).execute());

  await levelPegging();
  await confirmedMatch(anna, cas);
  expect(await ratingOf(anna)).toMatchObject({ rating: 1020, matchesPlayed: 10 });
  await levelPegging();
  const stakes = await anna.api.ratings.stakes({
    sport: 'tennis',
    format: 'singles',
    opponentId: daan.id,
  });
  await confirmedMatch(anna, daan);
  expect([stakes.win, (await ratingOf(anna)).rating, (await ratingOf(daan)).rating]).toEqual([
    12, 1012, 980,
  ]);
});

test('duos move their own rating and four doubles ratings, and no singles rating or other sport', async () => {
  const [anna, bram, cas, daan] = (await foursome([5, 3, 3, 3])).players;
  const ours = { members: [anna, bram], duoId: await formDuo(anna, bram, 'tennis') };
  const theirs = { members: [cas, daan], duoId: await formDuo(cas, daan, 'tennis') };
  const reported = await reportedMatch(ours, theirs, { score: score('2-6 3-6') });
  await expect(bram.api.results.confirm(reported)).rejects.toMatchObject({
    code: 'result_own_side',
  });
  await daan.api.results.confirm(reported);

  const ratings = (sport, ranking) =>
    Promise.all(
      [anna, bram, cas, daan].map(async (one) => (await ratingOf(one, sport, ranking)).rating),
    );
  expect(await ratings('tennis', 'duo')).toEqual([1074, 1074, 1026, 1026]);
  expect(await ratings('tennis', 'doubles')).toEqual([1174, 974, 1026, 1026]);
  expect(await ratings('tennis', 'singles')).toEqual([1200, 1000, 1000, 1000]);
  expect(await ratings('padel', 'doubles')).toEqual([1200, 1000, 1000, 1000]);
  expect((await ratingOf(cas, 'tennis', 'doubles')).level).toBeGreaterThan(3);
  expect((await ratingOf(bram, 'tennis', 'doubles')).level).toBeLessThan(3);
});

test('a duo that plays two individuals moves only doubles ratings', async () => {
  const [anna, bram, cas, daan] = (await foursome()).players;
  const duo = { members: [anna, bram], duoId: await formDuo(anna, bram, 'padel') };
  await confirmedMatch(duo, { members: [cas, daan] }, { sport: 'padel' });
  expect(await ratingOf(anna, 'padel', 'doubles')).toMatchObject({ rating: 1020 });
  expect(await ratingOf(anna, 'padel', 'duo')).toMatchObject({ rating: 1000, matchesPlayed: 0 });
});

test('voiding the latest match restores rating, count and level exactly, once', async () => {
  const { players, admin } = await foursome([2, 4]);
  const [anna, bram] = players;
  await confirmedMatch(bram, anna, { score: score('7-5 6-3') });
  const snapshot = () =>
    Promise.all([
      ratingOf(anna),
      ratingOf(bram),
      anna.api.ratings.standings({ id: bram.id }),
      anna.api.feed.headToHead({ id: bram.id }),
      anna.api.feed.list({}),
    ]);
  const before = await snapshot();

  const id = await confirmedMatch(anna, bram, { score: score('6-1 6-2') });
  await admin.api.results.void({ id });
  await admin.api.results.void({ id });
  expect(await snapshot()).toEqual(before);
});

test('voiding an earlier match leaves later results standing', async () => {
  const { players, admin } = await foursome();
  const [anna, bram, cas] = players;
  const id = await confirmedMatch(anna, bram);
  await confirmedMatch(anna, cas);
  await admin.api.results.void({ id });
  expect(await ratingOf(anna)).toMatchObject({ rating: 1019, matchesPlayed: 1 });
  expect(await ratingOf(cas)).toMatchObject({ rating: 981 });
});

test.each([1, 2])(
  'in random season %i, every rating is its start plus its ledger',
  async (seed) => {
    const random = seededRandom(seed);
    const { club, players, admin } = await foursome([1, 2, 3, 4, 5]);
    const confirmed: string[] = [];
    for (let round = 0; round < 25; round++) {
      const [a, b, c, d] = random.shuffle(players);
      const game = { score: score(`6-${random.between(0, 4)}`) };
      confirmed.push(
        await (random.chance(0.5)
          ? confirmedMatch(a, b, game)
          : confirmedMatch({ members: [a, c] }, { members: [b, d] }, game)),
      );
      if (random.chance(0.3)) await admin.api.results.void({ id: random.pick(confirmed) });
    }

    const { rows } = await club.act(({ db }) =>
      sql<{ actual: number[]; expected: number[] }>`
      select array[rating, matches_played] as actual,
             array[1000 + 100 * (self_level - 3) + (
               select coalesce(sum(change), 0) from rating_change ledger
               where (ledger.holder_id, ledger.sport, ledger.ranking) = (rating.holder_id, rating.sport, rating.ranking)
                 and not voided
             ), (
               select count(*) from match_player player join match on match.id = match_id
               where player.member_id = rating.member_id and match.status = 'confirmed'
                 and match.sport = rating.sport and format::text = ranking
             )] as expected
      from rating join sport_profile using (member_id, sport)`.execute(db),
    );
    expect(rows.filter(({ actual }) => actual[1] > 0).length).toBeGreaterThan(5);
    expect(rows.map(({ actual }) => actual)).toEqual(rows.map(({ expected }) => expected));
  },
);
