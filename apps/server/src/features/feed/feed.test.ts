import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import type { TestClub, TestMember } from '../../testing/scenario';
import { setUpWorld } from '../../testing/world';
import { block, makeJunior } from '../members/reach-testing';
import { insertSeason } from '../results/season-testing';
import { confirmedMatch, reportedMatch, score } from '../results/testing';

const world = setUpWorld();
let club: TestClub, anna: TestMember, bram: TestMember, cas: TestMember;

beforeEach(async () => {
  club = await world.club();
  [anna, bram, cas] = [await club.member(), await club.member(), await club.member()];
});

async function everyPage(which = {}) {
  const ids = [];
  let cursor: string | null | undefined;
  do {
    const { items, next } = await cas.api.feed.list({ ...which, ...(cursor && { cursor }) });
    ids.push(...items.map(({ match }) => match.id));
    cursor = next;
  } while (cursor);
  return ids;
}

test("the feed pages through confirmed matches, newest first, the club's or one member's", async () => {
  await reportedMatch(anna, bram);
  const newestFirst = [await confirmedMatch(bram, cas)];
  for (let more = 0; more < 11; more++) newestFirst.push(await confirmedMatch(anna, bram));

  expect(await everyPage()).toEqual(newestFirst);
  expect(await everyPage({ memberId: anna.id })).toEqual(newestFirst.slice(1));
  await expect(cas.api.feed.list({ cursor: 'x' })).rejects.toMatchObject({ code: 'invalid_input' });
});

test('an entry has its score and who changed tier', async () => {
  const regular = await club.member({ sports: { tennis: 4 } });
  await confirmedMatch(anna, regular, { score: score('7-6 6-4') });
  expect((await cas.api.feed.list({})).items).toMatchObject([
    {
      score: score('7-6 6-4'),
      tierChanges: [{ playerIds: [regular.id], tier: 'challenger', direction: 'down' }],
    },
  ]);
});

test('kudos count once a member, can be taken back, and never come from a player', async () => {
  const id = await confirmedMatch(anna, bram);
  const kudosFor = async (viewer: TestMember) => (await viewer.api.feed.list({})).items[0].kudos;
  await Promise.all([1, 2].map(() => cas.api.feed.setKudos({ id, given: true })));
  expect([await kudosFor(cas), await kudosFor(anna)]).toEqual([
    { count: 1, given: true },
    { count: 1, given: false },
  ]);
  expect(await cas.api.feed.setKudos({ id, given: false })).toEqual({ count: 0, given: false });

  await expect(bram.api.feed.setKudos({ id, given: true })).rejects.toMatchObject({
    code: 'kudos_own_match',
  });
  const unconfirmed = await reportedMatch(anna, bram);
  await expect(cas.api.feed.setKudos({ id: unconfirmed.id, given: true })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('head to head counts rated matches against each other, doubles too', async () => {
  await confirmedMatch(anna, bram);
  await confirmedMatch(bram, anna);
  await confirmedMatch(anna, bram, { score: score('', { ending: 'walkover', awardedTo: 'a' }) });
  await confirmedMatch({ members: [anna, cas] }, { members: [bram, await club.member()] });

  expect((await bram.api.feed.headToHead({ id: anna.id })).items).toEqual([
    { sport: 'tennis', won: 1, lost: 2, drawn: 0 },
  ]);
  expect((await cas.api.feed.headToHead({ id: anna.id })).items).toEqual([]);
});

test.each([
  ['a block', () => block(anna, cas)],
  ['a junior without consent', () => makeJunior(club, anna, null)],
])('%s hides both ways in the feed, kudos, ranking and profile', async (_name, keepApart) => {
  const singles = { sport: 'tennis', ranking: 'singles' } as const;
  const [hers, his] = [await confirmedMatch(anna, bram), await confirmedMatch(cas, bram)];
  await keepApart();

  for (const [viewer, hidden, own, other] of [
    [cas, anna, his, hers],
    [anna, cas, hers, his],
  ] as const) {
    const { feed, ratings } = viewer.api;
    expect((await feed.list({})).items.map(({ match }) => match.id)).toEqual([own]);
    expect((await feed.list({ memberId: hidden.id })).items).toEqual([]);
    const ranked = (await ratings.ranking(singles)).items.map(({ holderId }) => holderId);
    expect([ranked.includes(viewer.id), ranked.includes(hidden.id)]).toEqual([true, false]);
    for (const ask of [
      () => feed.setKudos({ id: other, given: true }),
      () => ratings.standings({ id: hidden.id }),
      () => ratings.stakes({ sport: 'tennis', format: 'singles', opponentId: hidden.id }),
    ]) {
      await expect(ask()).rejects.toMatchObject({ code: 'not_found' });
    }
  }
});

test('the feed goes on past hundreds of matches that the member may not see', async () => {
  const own = await confirmedMatch(cas, bram);
  world.clock.set('2027-06-01T12:00:00Z');
  const season = Array.from({ length: 310 }, (_, hours) => ({
    ...{ id: randomUUID(), sport: 'tennis', score: score('6-4 6-4'), kudosFrom: [] },
    start: new Date(Date.UTC(2027, 1, 1, hours)),
    a: { memberIds: [anna.id] },
    b: { memberIds: [bram.id] },
  }));
  await club.act((scope) => insertSeason(scope, season));
  await block(anna, cas);
  expect(await everyPage()).toEqual([own]);
});
