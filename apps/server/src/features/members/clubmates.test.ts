import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { eraseBelongings } from '../../workflows/belongings';
import { formDuo } from '../duos/testing';
import { playMatch } from '../matches/testing';
import { addGuest } from './guests';
import { block } from './reach-testing';

const world = setUpWorld();
const START = '2027-01-07T19:00:00+01:00';
const namesFor = async (member, search = {}) =>
  (await member.api.members.clubmates(search)).items.map(({ name }) => name);

test('the picker has familiar clubmates first, and leaves out who hides, is blocked or plays another sport', async () => {
  const club = await world.club();
  const named = (name: string, sports = { tennis: 3 }) => club.member({ name, sports });
  const [me, , zoe, hider, blocker] = await Promise.all(
    ['Me', 'Anna', 'Zoë', 'Hidde', 'Bas'].map((name) => named(name)),
  );
  await named('Pia', { padel: 3 });
  await playMatch(club, { a: [me], b: [zoe], start: START });
  for (const { api } of [zoe, hider]) await api.safety.hide({ hidden: true });
  await block(blocker, me);

  expect(await namesFor(me, { sport: 'tennis' })).toEqual(['Zoë', 'Anna']);
  expect(await namesFor(me, { search: 'ZOE' })).toEqual(['Zoë']);
  expect(await namesFor(me, { search: 'pia' })).toEqual(['Pia']);
});

test('favourites come first, and are forgotten when either of the two is erased', async () => {
  const club = await world.club();
  const [me, anna, zoe] = await Promise.all(
    ['Me', 'Anna', 'Zoë'].map((name) => club.member({ name })),
  );
  await playMatch(club, { a: [me], b: [anna], start: START });
  const mark = (favourite: boolean) => me.api.members.setFavourite({ id: zoe.id, favourite });

  await mark(true);
  await mark(true);
  expect(await namesFor(me)).toEqual(['Zoë', 'Anna']);
  expect(await namesFor(zoe)).toEqual(['Anna', 'Me']);
  await mark(false);
  expect(await namesFor(me)).toEqual(['Anna', 'Zoë']);
  for (const { id } of [me, zoe]) {
    await mark(true);
    await club.act((scope) => eraseBelongings(scope, id));
    expect(await club.act(({ db }) => db.selectFrom('favourite').selectAll().execute())).toEqual(
      [],
    );
  }
});

test("a clubmate's page has what is open in each sport that the two share", async () => {
  const club = await world.club();
  const sports = { tennis: 3, padel: 3 };
  const me = await club.member({ sports: { ...sports, pickleball: 3 } });
  const [them, mine, theirs] = await Promise.all([1, 2, 3].map(() => club.member({ sports })));
  await formDuo(me, mine, 'padel');
  const duoId = await formDuo(them, theirs, 'padel');
  const pageOf = ({ id }) => me.api.members.clubmate({ id });

  expect((await pageOf(them)).sports).toMatchObject([
    { sport: 'tennis', canFormDuo: true, rivalDuo: null },
    { sport: 'padel', canFormDuo: false, rivalDuo: { id: duoId, partner: { id: theirs.id } } },
  ]);
  expect((await pageOf(mine)).sports[1].rivalDuo).toBeNull();
  await block(theirs, me);
  expect((await pageOf(them)).sports[1].rivalDuo).toBeNull();
  await expect(pageOf(theirs)).rejects.toMatchObject({ code: 'not_found' });
});

test('the picker pages through everybody once', async () => {
  const club = await world.club();
  const [me] = await Promise.all(Array.from({ length: 23 }, () => club.member({ name: 'Jan' })));
  const first = await me.api.members.clubmates({ search: 'jan' });
  const second = await me.api.members.clubmates({ search: 'jan', cursor: first.next });
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, second.next]).toEqual([22, 22, null]);
});

test('a guest plays an unrated match, is in no list, and loses their name with whoever typed it', async () => {
  const club = await world.club();
  const [host, other] = await Promise.all([club.member(), club.member()]);
  const bring = (name: string) =>
    club.act((scope) => addGuest({ ...scope, memberId: host.id }, 'tennis', { name }));
  const [wim, jet] = [await bring('Oom Wim'), await bring('Tante Jet')];
  const id = await playMatch(club, {
    a: [host, { id: wim }],
    b: [other, { id: jet }],
    start: START,
  });
  const guestOf = async () =>
    (await other.api.matches.get({ id })).sides.a.find(({ guest }) => guest);

  expect(await guestOf()).toEqual({ id: wim, name: 'Oom Wim', photoId: null, guest: true });
  expect(await club.act(({ db }) => db.selectFrom('match').select('rated').execute())).toEqual([
    { rated: false },
  ]);
  expect(await namesFor(other, { search: 'wim' })).toEqual([]);
  const ranking = await other.api.ratings.ranking({ sport: 'tennis', ranking: 'doubles' });
  expect(JSON.stringify(ranking)).not.toContain(wim);

  await club.act((scope) => eraseBelongings(scope, host.id));
  expect(await guestOf()).toMatchObject({ name: null });
});
