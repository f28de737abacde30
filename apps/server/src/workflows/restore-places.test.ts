import { expect, test } from 'vitest';
import { challenge } from '../features/challenges/testing';
import { planEvening } from '../features/evenings/testing';
import { hostGame } from '../features/games/testing';
import { having, ids, tuesdayGroup } from '../features/groups/scene-testing';
import { upload } from '../features/imports/testing';
import { inSystem } from '../platform/database/scopes';
import { evening } from '../testing/full-life';
import { setUpWorld } from '../testing/world';

const world = setUpWorld();

/** Imports a list that shuts these members out, and answers with its Undo. */
async function wrongImport(club, admin, members, cells: string) {
  const rows = members.map(({ federationNo, name }) => `${federationNo};${name};${cells}`);
  const { imports } = admin.api;
  await imports.importMembers(upload(['Bondsnummer;Naam;Status;Leeftijd', ...rows].join('\n')));
  return async () => {
    const { plansLost } = await imports.undo((await imports.undoable()).items[0]);
    // Whoever was deactivated signs in again.
    for (const { sessionId: id, accountId, id: memberId } of members)
      await inSystem(world.services, ({ db, now: createdAt }) =>
        db
          .insertInto('session')
          .values({ id, accountId, clubId: club.id, memberId, createdAt })
          .onConflict((conflict) => conflict.doNothing())
          .execute(),
      );
    await world.jobs.runDue();
    return plansLost.items;
  };
}

const MISTAKES = [
  ['leavers', 'Opgezegd;'],
  ['juniors', ';12'],
];

test.each(MISTAKES)('a group whose members were all made %s comes back whole', async (_, cells) => {
  const { club, id, regulars, reserves, organiser, date, passTo } = await tuesdayGroup(world, 5, {
    reserveCount: 1,
  });
  await passTo('10T19:30');
  const seen = async () => {
    const { members, dates, threadId, actions } = await organiser.api.groups.get({ id });
    const inChat = await club.act(({ db }) =>
      db
        .selectFrom('participant')
        .select('memberId as id')
        .where('threadId', '=', threadId)
        .execute(),
    );
    const people = members.map(({ organiser: _promoted, ...member }) => member);
    return { people, dates, actions, inChat: ids(inChat) };
  };
  const before = await seen();
  expect(having(await date(), 'playing')).toHaveLength(4);

  const admin = await club.member({ admin: true });
  const undo = await wrongImport(club, admin, [...regulars, ...reserves], cells);
  expect(await undo()).toEqual([]);
  expect(await seen()).toEqual(before);
  const seats = await club.act(({ db }) =>
    db.selectFrom('gameSeat').selectAll().where('gameId', '=', before.dates[1].id).execute(),
  );
  expect(seats.map(({ state }) => state)).toEqual(Array(5).fill('in'));
});

test('whoever stepped in keeps the place, and the member is first to wait for one', async () => {
  const { club, regulars, date, passTo, titlesOf } = await tuesdayGroup(world, 5);
  await passTo('10T19:30');
  const playing = having(await date(), 'playing');
  const member = regulars.findLast(({ id }) => playing.includes(id));
  const undo = await wrongImport(club, await club.member({ admin: true }), [member], ';12');
  expect(await undo()).toMatchObject([{ kind: 'group', players: [member.name] }]);
  expect(having(await date(), 'sittingOut')).toEqual([member.id]);
  expect(await titlesOf(member)).toEqual(
    expect.arrayContaining(['You are back in the group', 'You are on the waiting list']),
  );
});

test.each(MISTAKES)('%s get their evening, games, challenge and post back', async (_, cells) => {
  const club = await world.club();
  const admin = await club.member({ admin: true });
  const [anna, bram, cas, ...others] = await Promise.all(
    Array.from({ length: 6 }, () => club.member()),
  );
  const night = { id: await planEvening(admin, { places: 4, firstDate: '2027-01-05' }) };
  for (const { api } of [anna, cas, others[0], others[1], bram, others[2]])
    await api.evenings.join(night);
  const alone = { id: await hostGame(anna, evening(7)) };
  const shared = { id: await hostGame(cas, evening(8)) };
  await anna.api.games.join(shared);
  const asked = { id: await challenge(cas, anna, [evening(9)]) };
  await anna.api.partners.save({ sport: 'padel', weekdays: [1], level: 3, body: 'Tuesdays?' });
  const posts = async () => (await cas.api.partners.board({ sport: 'padel' })).items;

  const undo = await wrongImport(club, admin, [anna, bram], cells);
  expect(await posts()).toEqual([]);
  expect(await cas.api.challenges.get(asked)).toMatchObject({ status: 'withdrawn' });
  expect(await undo()).toEqual([]);

  const placeOf = async ({ api }) => (await api.evenings.get(night)).mine;
  expect(await Promise.all([anna, others[2], bram].map(placeOf))).toEqual([
    'signedUp',
    'signedUp',
    'waiting',
  ]);
  const seatedIn = async (game) => ids((await anna.api.games.get(game)).players);
  expect(await anna.api.games.get(alone)).toMatchObject({ status: 'open' });
  expect([await seatedIn(alone), await seatedIn(shared)]).toEqual([[anna.id], ids([anna, cas])]);
  expect((await anna.api.challenges.get(asked)).actions).toContain('accept');
  expect(await posts()).toMatchObject([{ body: 'Tuesdays?' }]);
});
