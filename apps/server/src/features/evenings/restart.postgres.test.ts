import { HOUR } from '@clubmatch/domain/dates';
import { playersIn } from '@clubmatch/domain/teams';
import { expect, onTestFinished, test } from 'vitest';
import { openConnection } from '../../platform/database/connection';
import { apiAt } from '../../testing/scenario';
import { startTestServer } from '../../testing/test-server';
import { setUpWorld } from '../../testing/world';
import { checkIn, drawNext, enterScore, planEvening } from './testing';

const world = setUpWorld();

const startServer = async () =>
  startTestServer(await openConnection(world), { clock: world.clock });

test('after a restart in mid-evening it goes on where it was, on two servers at once', async () => {
  const first = await startServer();
  const club = await first.club();
  const admin = await club.member({ admin: true });
  const players = [];
  for (let made = 0; made < 6; made++) players.push(await club.member());
  const id = await planEvening(admin);
  world.clock.set('2027-01-04T19:30:00+01:00');
  await checkIn(admin, id, players);
  const opening = await drawNext(admin, id);
  await enterScore(admin, id, opening.pairings[0], 15);
  const before = await admin.api.evenings.get({ id });
  await first.stop();

  const second = await startServer();
  onTestFinished(() => second.stop());
  const apis = [second, world].map(({ url, tokens }) =>
    apiAt(url, () => tokens.sign(admin.sessionId)),
  );
  expect(await apis[0].evenings.get({ id })).toEqual(before);

  await Promise.all(apis.map((api) => api.rounds.draw({ id, number: 2 })));
  const { rounds } = await apis[0].evenings.get({ id });
  expect(rounds).toHaveLength(2);
  expect(playersIn(rounds[1].pairings[0])).toEqual(expect.arrayContaining(opening.sittingOut));

  world.clock.advance(9 * HOUR);
  await second.jobs.runDue();
  expect((await apis[1].evenings.played({})).items).toMatchObject([{ id, rounds: 2 }]);
});
