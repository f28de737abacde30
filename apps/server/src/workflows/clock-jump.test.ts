import { DAY } from '@clubmatch/domain/dates';
import { expect, test } from 'vitest';
import { formGroup } from '../features/groups/testing';
import { reportedMatch } from '../features/results/testing';
import { setUpWorld } from '../testing/world';
import { letPass } from './testing';

const world = setUpWorld();

test('a clock that is years ahead for a moment confirms no result, and ends or makes no date', async () => {
  const club = await world.club();
  const sports = { tennis: 3, padel: 3 };
  const [anna, bram] = [await club.member({ sports }), await club.member({ sports })];
  await reportedMatch(anna, bram);
  await formGroup([anna, bram]);
  await letPass(world, 0);
  const statuses = () =>
    club.act(async ({ db }) => ({
      matches: await db.selectFrom('match').select('status').execute(),
      dates: await db.selectFrom('game').select(['startsAt', 'status']).orderBy('id').execute(),
    }));
  const before = await statuses();

  for (const days of [1096, -1096]) {
    world.clock.advance(days * DAY);
    await world.jobs.runDue();
  }
  expect(await statuses()).toEqual(before);
  await letPass(world, 4 * DAY);
  expect((await statuses()).matches).toEqual([{ status: 'confirmed' }]);
});

test('a clock that is a month ahead confirms no result', async () => {
  const club = await world.club();
  await reportedMatch(await club.member(), await club.member());
  await letPass(world, 0);
  world.clock.advance(30 * DAY);
  await world.jobs.runDue();
  const matches = await club.act(({ db }) => db.selectFrom('match').select('status').execute());
  expect(matches).toEqual([{ status: 'awaiting_confirmation' }]);
});
