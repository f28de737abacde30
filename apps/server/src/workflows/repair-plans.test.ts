import { expect, test } from 'vitest';
import { arrangeMatch, challenge } from '../features/challenges/testing';
import { formDuo } from '../features/duos/testing';
import { setSeats } from '../features/games/game';
import { padelClub } from '../features/games/scene-testing';
import { hostGame } from '../features/games/testing';
import { evening } from '../testing/full-life';
import { setUpWorld } from '../testing/world';
import { repairPlans } from './repair-plans';

const world = setUpWorld();
const titlesFor = async ({ api }) =>
  (await api.notifications.inbox({})).items.map(({ title }) => title);

test('what release 0.1.0 left half alive ends, its players are told, and agreed matches stay', async () => {
  const { club, members } = await padelClub(world, [3, 3, 3, 3, 3]);
  const [sanne, partner, host, busy, newcomer] = members;
  await formDuo(sanne, partner, 'padel');
  const game = { id: await hostGame(host, evening(8)) };
  await sanne.api.games.join(game);
  await challenge(sanne, host, [evening(9)]);
  await arrangeMatch(busy, partner, evening(8));
  await club.act(async (scope) => {
    await setSeats(scope, game.id, [busy.id], 'in');
    await scope.db
      .updateTable('sportProfile')
      .set({ playing: false })
      .where('memberId', '=', sanne.id)
      .where('sport', '=', 'padel')
      .execute();
    await scope.db
      .updateTable('sportProfile')
      .set({ playing: false })
      .where('memberId', '=', partner.id)
      .where('sport', '=', 'tennis')
      .execute();
  });

  await repairPlans.run(world.services, { clubId: club.id });
  const told = await titlesFor(sanne);
  expect(told).toContain('You are not playing');
  expect(await titlesFor(partner)).toContain('Duo dissolved');
  expect(await titlesFor(busy)).toContain('Your seat was given up');
  await newcomer.api.games.join(game);
  expect((await host.api.games.get(game)).players).toMatchObject([
    { id: host.id },
    { id: newcomer.id },
  ]);
  expect((await sanne.api.agenda.get()).challenges).toMatchObject([{ sport: 'tennis' }]);
  expect((await busy.api.agenda.get()).matches).toMatchObject([
    { sport: 'tennis', status: 'scheduled' },
  ]);

  await repairPlans.run(world.services, { clubId: club.id });
  expect(await titlesFor(sanne)).toEqual(told);
});
