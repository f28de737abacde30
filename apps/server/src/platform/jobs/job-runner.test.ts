import { DAY, HOUR, MINUTE } from '@clubmatch/domain/dates';
import { expect, onTestFinished, test, vi } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { inSystem } from '../database/scopes';
import { defineJob, defineRecurringJob, inLane, PermanentFailure } from './job';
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

test('a permanent failure is not tried again', async () => {
  const run = vi.fn().mockRejectedValue(new PermanentFailure('no such user'));
  const job = defineJob('hopeless', run);
  await inSystem(world.services, (scope) => job.enqueue(scope, {}));
  const runner = await createJobRunner(world.services, [job]);
  await runner.runDue();
  world.clock.advance(DAY);
  await runner.runDue();
  expect(run).toHaveBeenCalledOnce();
});

test('jobs that a wrong clock put far off come back, and one that was planned far off waits', async () => {
  const [recur, retry] = [vi.fn(), vi.fn().mockRejectedValueOnce(new Error('not now'))];
  const [failing, planned] = [defineJob('retried', retry), recording('planned')];
  const jobs = [defineRecurringJob('daily', DAY, recur), failing, planned.job];
  const runner = await createJobRunner(world.services, jobs);
  world.clock.advance(1000 * DAY);
  await inSystem(world.services, (scope) => {
    failing.enqueue(scope, {});
    planned.job.enqueue(scope, {}, new Date(+scope.now + DAY));
  });
  await runner.runDue();
  world.clock.advance(-1000 * DAY);
  await runner.runDue();
  expect([recur.mock.calls.length, retry.mock.calls.length, planned.ran.length]).toEqual([2, 2, 0]);
});

test('a job that was queued under a clock that ran ahead is not parked there', async () => {
  const { ran, job } = recording('parked');
  const runner = await createJobRunner(world.services, [job]);
  world.clock.advance(1000 * DAY);
  await inSystem(world.services, (scope) => job.enqueue(scope, {}, new Date(+scope.now + MINUTE)));
  world.clock.advance(-1000 * DAY);
  await runner.runDue();
  expect(ran).toHaveLength(1);
});

test('a lane that is stuck holds up no other, nor a stop, and its jobs are kept', async () => {
  const hang = vi.fn(() => new Promise<void>(() => undefined));
  const [stuck, push, plain] = [defineJob('stuck', hang), recording('push'), recording('plain')];
  const jobs = [...inLane('mail', stuck), ...inLane('push', push.job), plain.job];
  await inSystem(world.services, (scope) => {
    for (let index = 0; index < 20; index++) stuck.enqueue(scope, {});
    for (const { job } of [push, plain]) job.enqueue(scope, {});
  });
  const runner = await createJobRunner(world.services, jobs);
  await runner.start();
  await vi.waitFor(() => expect([...push.ran, ...plain.ran]).toHaveLength(2), 20_000);
  expect(hang).toHaveBeenCalledTimes(2);
  await runner.stop(0);

  const again = recording('stuck');
  await (await createJobRunner(world.services, [again.job])).runDue();
  expect(again.ran).toHaveLength(20);
});
