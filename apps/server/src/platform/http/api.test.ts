import { MINUTE } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { challenge } from '../../features/challenges/testing';
import { hostGame } from '../../features/games/testing';
import { apiAt } from '../../testing/scenario';
import { setUpWorld } from '../../testing/world';
import { inSystem } from '../database/scopes';

const world = setUpWorld();

test("a member is known by their token, and reads the club's own clock", async () => {
  const club = await world.club({ zone: 'America/Curacao' });
  const sanne = await club.member({ name: 'Sanne', sports: { padel: 4 } });
  expect(await sanne.api.members.me()).toMatchObject({
    name: 'Sanne',
    sports: [{ sport: 'padel', selfLevel: 4 }],
    club: { id: club.id, now: '2027-01-04T04:00:00-04:00' },
  });
});

test('a missing, altered, expired or revoked token lets nobody in', async () => {
  const sanne = await (await world.club()).member();
  const token = await sanne.token();
  const me = (given: string) => apiAt(world.url, async () => given).members.me();
  const signedOut = { code: 'signed_out', status: 401 };

  await expect(me(token)).resolves.toMatchObject({ id: sanne.id });
  await expect(world.stranger.members.me()).rejects.toMatchObject(signedOut);
  await expect(me(token.replace('.e', '.f'))).rejects.toMatchObject(signedOut);
  world.clock.advance(15 * MINUTE);
  await expect(me(token)).rejects.toMatchObject(signedOut);
  await inSystem(world.services, ({ db }) =>
    db.deleteFrom('session').where('id', '=', sanne.sessionId).execute(),
  );
  await expect(sanne.api.members.me()).rejects.toMatchObject(signedOut);
});

test('a field that a route does not declare has no effect', async () => {
  const club = await world.club();
  const sports = { tennis: 3, padel: 3 };
  const [sanne, daan] = [await club.member({ sports }), await club.member({ sports })];
  const start = '2027-01-12T19:30:00+01:00';

  await challenge(sanne, daan, [start]);
  expect((await sanne.api.notifications.inbox({ memberId: daan.id })).items).toEqual([]);

  const id = await hostGame(sanne, start);
  await sanne.api.games.edit({ id, note: 'Bring balls', openToClub: false });
  expect(await sanne.api.games.get({ id })).toMatchObject({
    note: 'Bring balls',
    openToClub: true,
  });
});

test('an inactive member is refused at the next request', async () => {
  const club = await world.club();
  const sanne = await club.member();
  await club.act(({ db }) => db.updateTable('listEntry').set({ active: false }).execute());
  await expect(sanne.api.members.me()).rejects.toMatchObject({ code: 'membership_inactive' });
});

test('an unknown address is refused in the same form as everything else', async () => {
  const reply = await fetch(`${world.url}/api/nothing`);
  expect(await reply.json()).toMatchObject({ code: 'not_found', status: 404 });
});

test('health and the description of the API are public', async () => {
  expect(await (await fetch(`${world.url}/api/health`)).json()).toMatchObject({ status: 'ok' });
  const { paths } = await (await fetch(`${world.url}/api/openapi.json`)).json();
  expect(paths['/me'].get.security).toEqual([{ accessToken: [] }]);
  expect(paths['/sign-in'].post.security).toEqual([]);
  const { schema } = paths['/sign-in'].post.requestBody.content['application/json'];
  expect(schema.properties.email.type).toBe('string');
});
