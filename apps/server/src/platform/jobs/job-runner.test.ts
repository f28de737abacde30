import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import { expect, onTestFinished, test, vi } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { inSystem } from '../database/scopes';
import { defineJob, defineRecurringJob } from './job';
import { createJobRunner } from './job-runner';

const world = setUpWorld(() => ({ env: { LOG_LEVEL: 'silent' } }));

function recording(kind: string) {
  const ran = [];
  return { ran, job: defineJob(kind, async (_, payload) => void ran.push(payload)) };
}

test('three runners at once run each job once', async () => {
  const { ran, job } = recording('count');
  await inSystem(world.services, async (scope) => {
    for (let index = 0; index < 60; index++) job.enqueue(scope, { the_index: index });
  });
  await Promise.all(
    [1, 2, 3].map(async () => (await createJobRunner(world.services, [job])).runDue()),
  );
  expect(ran.map((payload) => payload.the_index).sort((a, b) => a - b)).toEqual([
    ...Array(60).keys(),
  ]);
});

test('a job waits for its time, and is gone with the transaction that caused it', async () => {
  const { ran, job } = recording('later');
  const club = await world.club();
  await club.act((scope) => job.enqueue(scope, { kept: true }, new Date(+scope.now + HOUR)));
  const failing = club.act(async (scope) => {
    job.enqueue(scope, { kept: false });
    throw new Error('undone');
  });
  await expect(failing).rejects.toThrow('undone');

  const runner = await createJobRunner(world.services, [job]);
  await runner.runDue();
  expect(ran).toEqual([]);
  world.clock.advance(HOUR);
  await runner.runDue();
  expect(ran).toEqual([{ kept: true }]);
});

test('a failed job runs again later, and not once it has succeeded', async () => {
  const run = vi.fn().mockRejectedValueOnce(new Error('no mail server'));
  const job = defineJob('flaky', run);
  await inSystem(world.services, (scope) => job.enqueue(scope, {}));
  const runner = await createJobRunner(world.services, [job]);
  const runsAfter = async (delay: number) => {
    world.clock.advance(delay);
    await runner.runDue();
    return run.mock.calls.length;
  };
  expect([await runsAfter(0), await runsAfter(MINUTE), await runsAfter(HOUR)]).toEqual([1, 2, 2]);
});

test('a recurring job runs once an interval, however many processes know it', async () => {
  const run = vi.fn();
  const job = defineRecurringJob('hourly', HOUR, run);
  const runners = [
    await createJobRunner(world.services, [job]),
    await createJobRunner(world.services, [job]),
  ];
  for (let halfHours = 0; halfHours < 4; halfHours++) {
    await Promise.all(runners.map((runner) => runner.runDue()));
    world.clock.advance(30 * MINUTE);
  }
  expect(run).toHaveBeenCalledTimes(2);
});

test('a started runner picks up a new job by itself', async () => {
  const { ran, job } = recording('prompt');
  const runner = await createJobRunner(world.services, [job]);
  await runner.start();
  onTestFinished(() => runner.stop());
  await inSystem(world.services, (scope) => job.enqueue(scope, {}));
  await vi.waitFor(() => expect(ran).toHaveLength(1), 20_000);
});
