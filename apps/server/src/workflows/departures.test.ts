import { closeCodes, roomOf } from '@clubmatch/contract/live';
import { DAY } from '@clubmatch/domain/dates';
import { beforeAll, describe, expect, test } from 'vitest';
import { hostGame } from '../features/games/testing';
import { playMatch } from '../features/matches/testing';
import { givePhones } from '../features/notifications/testing';
import { ratingOf } from '../features/results/testing';
import { listenAs, openSocket } from '../platform/live/testing';
import { evening, fullLife } from '../testing/full-life';
import { ask, routes, sampleFor } from '../testing/route-walk';
import { TEST_START } from '../testing/test-server';
import { setUpWorld } from '../testing/world';
import { departures, letPass } from './testing';

const world = setUpWorld();

describe.each(departures)('a member who is %s', (how, depart) => {
  let life, pushesOf, socket, ratingBefore;

  beforeAll(async () => {
    world.clock.set(TEST_START);
    life = await fullLife(world);
    await world.jobs.runDue();
    pushesOf = await givePhones(world, life.zoe, life.rival, life.partner);
    socket = await listenAs(world.url, await life.zoe.token(), roomOf(life.ids.thread));
    ratingBefore = await ratingOf(life.rival);
    await depart(world, life);
  });

  test('is refused by every route, on every socket and at their calendar link', async () => {
    const { zoe, calendarPath } = life;
    const [refusal, closeCode] =
      how === 'deleted'
        ? ['signed_out', closeCodes.signedOut]
        : ['membership_inactive', closeCodes.membershipInactive];
    for (const route of routes.filter(({ access }) => access !== 'anyone')) {
      const { code } = await ask(zoe.api, route, sampleFor(route, world.url, zoe.federationNo));
      expect(code, route.name).toBe(refusal);
    }
    expect(await socket.closed).toBe(closeCode);

    const again = await openSocket(world.url);
    again.send({ type: 'hello', token: await zoe.token() });
    for (const type of ['ping', 'join', 'typing', 'leave'])
      again.send({ type, room: roomOf(life.ids.thread) });
    expect(await again.closed).toBe(closeCode);
    expect(again.frames).toEqual([]);
    expect((await world.http.inject(calendarPath)).statusCode).toBe(404);
  });

  test('leaves no challenge, match, hold, duo, invite, seat or post behind', async () => {
    const { club, admin, rival, partner, other, ids } = life;
    const nothing = { challenges: [], matches: [], calledOff: [], duoInvites: [], evenings: [] };
    expect(await partner.api.agenda.get()).toEqual({ ...nothing, games: [] });
    expect(await rival.api.agenda.get()).toMatchObject({
      ...nothing,
      calledOff: [{ id: ids.match, status: 'cancelled' }],
      games: [{ id: ids.game, host: { id: rival.id }, players: [{ id: rival.id }], note: '' }],
    });
    expect(await club.act(({ db }) => db.selectFrom('courtHold').selectAll().execute())).toEqual(
      [],
    );
    expect((await partner.api.duos.mine()).duos).toEqual([]);
    expect((await other.api.partners.board({ sport: 'tennis' })).items).toEqual([]);
    const { items } = await admin.api.find.search({ sport: 'tennis', format: 'singles', days: 7 });
    expect(items.map(({ id }) => id).sort()).toEqual([rival.id, partner.id, other.id].sort());
  });

  test('has the others told, without a name or a reason', async () => {
    const { zoe, rival, partner, mark } = life;
    const [rivals, partners] = [await pushesOf(rival), await pushesOf(partner)];
    expect(rivals.map(({ title }) => title)).toEqual([
      'Challenge is off',
      'Invite is off',
      'Match is off',
      'A seat is free again',
      'You are the organiser now',
    ]);
    expect(partners.map(({ title }) => title)).toEqual(['Challenge is off', 'Duo dissolved']);
    expect(JSON.stringify([rivals, partners])).not.toContain(mark);
    expect(await pushesOf(zoe)).toEqual([]);
  });

  test('stays in the history of others, and a reported result still settles', async () => {
    const { zoe, rival, partner, ids } = life;
    const name = how === 'released' || how === 'deleted' ? null : zoe.name;
    const { match } = await rival.api.results.get({ id: ids.played });
    expect(match.players).toContainEqual(expect.objectContaining({ id: zoe.id, name }));
    const { title } = await rival.api.calendar.event({ id: ids.played });
    expect(title).toBe(`Tennis: ${name ?? 'Former member'} vs ${rival.name}`);
    expect(await ratingOf(rival)).toEqual(ratingBefore);

    await letPass(world, 3 * DAY);
    expect(await partner.api.results.get({ id: ids.reported })).toMatchObject({
      status: 'confirmed',
    });
  });
});

test('those who were invited hear that a game is off when its only player leaves', async () => {
  const club = await world.club();
  const [admin, host, guest] = [
    await club.member({ admin: true }),
    await club.member(),
    await club.member(),
  ];
  const id = await hostGame(host, evening(8), { inviteeIds: [guest.id] });
  await world.jobs.runDue();
  const pushesOf = await givePhones(world, guest);
  await admin.api.members.release({ id: host.id });
  expect(await pushesOf(guest)).toMatchObject([{ title: 'Game is off' }]);
  expect(await guest.api.games.get({ id })).toMatchObject({ status: 'cancelled' });
});

test('a match goes on looking for a substitute when the one who dropped out leaves', async () => {
  const club = await world.club();
  const [admin, leaver, ...others] = await Promise.all(
    [true, false, false, false].map((admin) => club.member({ admin })),
  );
  const id = await playMatch(club, { a: [admin, leaver], b: others, start: evening(8) });
  await leaver.api.games.dropOut({ id });
  await admin.api.members.release({ id: leaver.id });
  const { gameId } = await admin.api.matches.get({ id });
  const substitute = await club.member();
  expect(await substitute.api.games.join({ id: gameId })).toEqual({ state: 'in', matchId: id });
});
