import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import {
  confirmedMatch,
  playedMatch,
  reportedMatch,
} from '../apps/server/src/features/results/testing';
import { button, openTab } from './support/controls';
import { expect, test } from './support/test';

async function reportScore(page, ...counts: number[]) {
  await button(page, 'Report result').click();
  for (const count of counts) await button(page, String(count)).click();
  await button(page, 'Send result').click();
}

const twoMembers = async (club) => [
  await club.member({ name: 'Anna' }),
  await club.member({ name: 'Bram' }),
];

test('check 6: a confirmed win makes 1000 and 1000 into 1020 and 980, and shows in the feed', async ({
  club,
  openAs,
}) => {
  const [anna, bram] = await twoMembers(club);
  await playedMatch(anna, bram);
  const [hers, his] = [await openAs(anna, '/agenda'), await openAs(bram, '/agenda')];

  await reportScore(hers, 6, 4, 6, 3);
  await expect(hers.getByText('Waiting for Bram')).toBeVisible();
  await openTab(hers, 'Ranking');
  await expect(button(hers, /Anna, Challenger, 1,000/)).toBeVisible();

  await expect(his.getByText('You lost 4–6 3–6')).toBeVisible();
  await button(his, 'Confirm 4–6 3–6').click();
  await expect(button(hers, '1, Anna, Challenger, 1,020, You')).toBeVisible();
  await expect(button(hers, '2, Bram, Challenger, 980')).toBeVisible();
  await openTab(his, 'Feed');
  await expect(his.getByTestId('feed-entry')).toContainText(/Tennis singles.*Anna66.*Bram43/);
});

test('check 8: the job confirms a result that had no answer for 72 hours', async ({
  server,
  club,
  openAs,
}) => {
  const [anna, bram] = await twoMembers(club);
  const { id } = await reportedMatch(anna, bram);
  server.clock.advance(72 * HOUR - 2 * MINUTE);
  await server.jobs.runDue();
  const phone = await openAs(anna, `/match/${id}`);
  const result = phone.getByTestId('match-result');
  await expect(result).toContainText('counts automatically within the hour');

  server.clock.advance(2 * MINUTE);
  await server.jobs.runDue();

  await expect(phone.getByText('Confirmed', { exact: true })).toBeVisible();
  await expect(result).toContainText('Your rating became 1,020');
  await button(phone, 'Back').click();
  await openTab(phone, 'Ranking');
  await expect(button(phone, '2, Bram, Challenger, 980')).toBeVisible();
});

test('check 9: a tap gives kudos, and a second tap takes them back', async ({ club, openAs }) => {
  const [anna, bram] = await twoMembers(club);
  await confirmedMatch(anna, bram);
  const phone = await openAs(await club.member(), '/feed');
  const kudos = phone.getByRole('checkbox', { name: /Give kudos/ });
  const counted = async () => (await anna.api.feed.list({})).items[0].kudos.count;
  await expect(kudos).toHaveText('0');

  for (const count of [1, 0]) {
    await kudos.click();
    await expect.poll(counted).toBe(count);
    await expect(kudos).toHaveText(String(count));
    await expect(kudos).toBeChecked({ checked: count === 1 });
  }
});

test('check 10: offline, the Ranking is the saved one, a challenge is blocked and a result waits', async ({
  club,
  openAs,
}) => {
  const [anna, bram] = await twoMembers(club);
  const blocks = [{ weekday: 3, from: '19:00', to: '21:00' }];
  for (const { api } of [anna, bram]) await api.availability.saveWeek({ sport: 'tennis', blocks });
  await confirmedMatch(anna, bram);
  const id = await playedMatch(anna, bram);
  const reported = async () => (await bram.api.results.get({ id })).report?.score.sets.flat();

  const phone = await openAs(anna, '/find', { serviceWorkers: 'allow' });
  await button(phone, /Bram/).click();
  await expect(button(phone, 'Send challenge')).toBeEnabled();
  await button(phone, 'Back').click();
  await openTab(phone, 'Ranking');
  await expect(button(phone, '2, Bram, Challenger, 980')).toBeVisible();
  await phone.evaluate(() => navigator.serviceWorker.ready);

  await phone.context().setOffline(true);
  await phone.reload();
  await expect(button(phone, '2, Bram, Challenger, 980')).toBeVisible();
  await expect(phone.getByText(/^Offline/)).toBeVisible();

  await openTab(phone, 'Find');
  await button(phone, /Bram/).click();
  await expect(phone.getByText('A challenge needs a connection')).toBeVisible();
  await expect(button(phone, 'Send challenge')).toBeDisabled();
  await button(phone, 'Back').click();

  await openTab(phone, 'Agenda');
  await reportScore(phone, 7, 5, 6, 2);
  await expect(phone).toHaveURL('/agenda');
  await phone.reload();
  await expect(phone.getByText('You won 7–5 6–2 · Will send when online')).toBeVisible();
  expect(await reported()).toBeUndefined();

  await phone.context().setOffline(false);
  await expect(phone.getByText('Waiting for Bram')).toBeVisible();
  expect(await reported()).toEqual([7, 5, 6, 2]);
  expect((await bram.api.agenda.get()).challenges).toEqual([]);
});

test('journey: add a result that was never arranged, which counts once the other side confirms', async ({
  club,
  openAs,
}) => {
  const [anna, bram] = await twoMembers(club);
  const [hers, his] = [await openAs(anna, '/agenda'), await openAs(bram, '/agenda')];

  await button(hers, 'Add a result').click();
  await button(hers, /^Opponent/).click();
  await button(hers, /Bram/).click();
  await button(hers, 'Day: Today').click();
  await hers.getByRole('radio', { name: 'Yesterday' }).click();
  for (const count of [6, 2, 6, 1]) await button(hers, String(count)).click();

  await hers.context().setOffline(true);
  await button(hers, 'Send result').click();
  await expect(hers.getByText('Your result against Bram')).toBeVisible();
  await button(hers, 'Change it').click();
  await expect(hers.getByText('You won 6–2 6–1')).toBeVisible();
  for (const count of [6, 2, 6, 2]) await button(hers, String(count)).click();
  await button(hers, 'Send result').click();
  await expect(hers.getByText('6–2 6–2 · Will send when online')).toBeVisible();
  await hers.context().setOffline(false);
  await expect(hers.getByText('Waiting for Bram', { exact: true })).toBeVisible();

  await expect(his.getByTestId('result-card')).toContainText(/yesterday.*You lost 2–6 2–6/);
  await button(his, 'Confirm 2–6 2–6').click();
  await openTab(hers, 'Ranking');
  await expect(button(hers, '1, Anna, Challenger, 1,020, You')).toBeVisible();
});
