import { expect, test } from 'vitest';
import { playSeason } from './season';

const kind = process.env.TEST_DATABASE;

test('a short season loses and doubles nothing while its servers fail', async () => {
  const plan = {
    kind,
    seed: 1,
    members: 10,
    days: 5,
    actsADay: 8,
    mishaps: kind === 'postgres' ? 2 : 1,
  };
  const { breaches, answered, promises, counts } = await playSeason(plan);

  expect([...breaches]).toEqual([]);
  expect([...answered.keys()]).toEqual(
    expect.arrayContaining(['challenges.accept', 'chat.send', 'results.report', 'groups.join']),
  );
  expect(counts.mails).toBeGreaterThan(0);
  expect(promises.size).toBeGreaterThan(40);
}, 240_000);
