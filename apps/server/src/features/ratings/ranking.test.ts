import { expect, test } from 'vitest';
import type { TestMember } from '../../testing/scenario';
import { setUpWorld } from '../../testing/world';
import { formDuo } from '../duos/testing';
import { confirmedMatch } from '../results/testing';

const world = setUpWorld();
const singles = { sport: 'tennis', ranking: 'singles' } as const;

async function listed(viewer: TestMember, which = {}) {
  const { items } = await viewer.api.ratings.ranking({ ...singles, ...which });
  return items.map(({ position, players, rating }) => [
    position,
    players
      .map(({ name }) => name)
      .sort()
      .join(' & '),
    rating,
  ]);
}

async function clubOf(...names: string[]) {
  const club = await world.club();
  const members = [];
  for (const name of names) members.push(await club.member({ name }));
  return { club, members };
}

test('equal ratings share a position, and members without a result come last, unnumbered', async () => {
  const { club, members } = await clubOf('Anna', 'Bram', 'Cas', 'Daan');
  const [anna, bram, cas, daan] = members;
  const strong = await club.member({ name: 'Eva', sports: { tennis: 5 } });
  await confirmedMatch(cas, daan);
  await confirmedMatch(anna, bram);

  expect(await listed(anna)).toEqual([
    [1, 'Anna', 1020],
    [1, 'Cas', 1020],
    [3, 'Bram', 980],
    [3, 'Daan', 980],
    [null, 'Eva', 1200],
  ]);
  expect((await daan.api.ratings.place(singles)).place).toMatchObject({
    position: 3,
    of: 4,
    history: [1000, 980],
  });
  expect((await strong.api.ratings.place(singles)).place).toMatchObject({ position: null });
});

test('search ignores case and accents, takes its text literally, and keeps positions', async () => {
  const { members } = await clubOf('Anna', 'Renée de Wit');
  await confirmedMatch(members[0], members[1]);
  expect(await listed(members[0], { search: 'RENEE' })).toEqual([[2, 'Renée de Wit', 980]]);
  expect(await listed(members[0], { search: '%' })).toEqual([]);
});

test('pages hold everybody once, and a place opens the list just above its row', async () => {
  const names = Array.from({ length: 35 }, (_, index) => `Player ${index + 10}`);
  const { members } = await clubOf(...names);
  const last = members[34];
  const { next } = await last.api.ratings.ranking(singles);
  const rows = [...(await listed(last)), ...(await listed(last, { cursor: next }))];
  expect(rows.map(([, name]) => name)).toEqual(names);

  const { place } = await last.api.ratings.place(singles);
  expect((await listed(last, { cursor: place!.cursor })).map(([, name]) => name)).toEqual(
    names.slice(-4),
  );
  await expect(listed(last, { cursor: '-1' })).rejects.toMatchObject({ code: 'invalid_input' });
});

test('the ranking follows a new name, a dropped sport and an inactive member, and keeps history', async () => {
  const { club, members } = await clubOf('Anna', 'Bram', 'Cas');
  const [anna, bram, cas] = members;
  await confirmedMatch(bram, anna);
  const setPlaying = (playing: boolean) =>
    club.act(({ db }) =>
      db.updateTable('sportProfile').set({ playing }).where('memberId', '=', bram.id).execute(),
    );

  await setPlaying(false);
  await club.act(async ({ db }) => {
    await db
      .updateTable('member')
      .set({ displayName: 'Anneke' })
      .where('id', '=', anna.id)
      .execute();
    await db
      .updateTable('listEntry')
      .set({ active: false })
      .where('federationNo', '=', cas.federationNo)
      .execute();
  });
  expect(await listed(anna)).toEqual([[1, 'Anneke', 980]]);
  expect(await listed(anna, { search: 'neke' })).toHaveLength(1);

  await setPlaying(true);
  expect((await listed(anna))[0]).toEqual([1, 'Bram', 1020]);
});

test('a duo starts from its mean level, leaves the ranking when dissolved, and resumes its rating', async () => {
  const { club, members } = await clubOf('Anna', 'Bram', 'Cas');
  const [anna, bram, cas] = members;
  const daan = await club.member({ name: 'Daan', sports: { padel: 4 } });
  const duos = { sport: 'padel', ranking: 'duo' } as const;
  const ours = { members: [anna, bram], duoId: await formDuo(anna, bram, 'padel') };
  const theirs = { members: [cas, daan], duoId: await formDuo(cas, daan, 'padel') };
  expect(await listed(anna, duos)).toContainEqual([null, 'Cas & Daan', 1050]);

  const stakes = await anna.api.ratings.stakes({
    sport: 'padel',
    format: 'doubles',
    opponentId: theirs.duoId,
  });
  expect(stakes).toMatchObject({ win: 23, loss: -17 });
  expect(stakes.winChance).toBeLessThan(0.5);
  await confirmedMatch(ours, theirs, { sport: 'padel' });

  await club.act(({ db }) => db.deleteFrom('duoMember').where('duoId', '=', ours.duoId).execute());
  expect(await listed(anna, duos)).toEqual([[1, 'Cas & Daan', 1027]]);
  expect(await anna.api.ratings.place(duos)).toEqual({ place: null });

  await formDuo(anna, bram, 'padel');
  expect(await listed(anna, duos)).toContainEqual([2, 'Anna & Bram', 1023]);
});

test('nothing of another club can be read', async () => {
  const [anna] = (await clubOf('Anna')).members;
  const [outsider] = (await clubOf('Bram')).members;
  const notFound = { code: 'not_found' };
  expect(await listed(anna)).toEqual([[null, 'Anna', 1000]]);
  await expect(anna.api.ratings.standings({ id: outsider.id })).rejects.toMatchObject(notFound);
  await expect(
    anna.api.ratings.stakes({ sport: 'tennis', format: 'singles', opponentId: outsider.id }),
  ).rejects.toMatchObject(notFound);
});
