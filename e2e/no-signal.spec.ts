import { arrangeMatch } from '../apps/server/src/features/challenges/testing';
import { say } from '../apps/server/src/features/chat/testing';
import { planEvening } from '../apps/server/src/features/evenings/testing';
import { formGroup } from '../apps/server/src/features/groups/testing';
import { confirmedMatch } from '../apps/server/src/features/results/testing';
import { field, tap } from './support/controls';
import { expect, test } from './support/test';

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const saved = (page) => page.evaluate(() => localStorage.getItem('cache'));

test('journey: no signal, after a look at the Agenda alone', async ({ club, openAs }) => {
  const sanne = await club.member({ name: 'Sanne' });
  const [daan, tom] = [await club.member({ name: 'Daan' }), await club.member({ name: 'Tom' })];
  const blocks = [{ weekday: 3, from: '19:00', to: '21:00' }];
  for (const { api } of [sanne, daan]) await api.availability.saveWeek({ sport: 'tennis', blocks });
  await confirmedMatch(sanne, daan);
  const id = await arrangeMatch(sanne, tom, '2027-01-12T19:30:00+01:00');
  const { threadId } = await tom.api.matches.get({ id });
  const group = await formGroup([daan, sanne], { name: 'Friday four', firstDate: '2027-01-15' });
  const evening = await planEvening(await club.member({ admin: true }));
  await sanne.api.evenings.join({ id: evening });

  const first = await openAs(sanne, '/agenda', { serviceWorkers: 'allow' });
  const browser = first.context();
  await expect(first.getByRole('button', { name: /Tue 12 Jan/ })).toBeVisible();

  await test.step('the rest is saved one request at a time, a new message too', async () => {
    const searches = [];
    first.on('requestfinished', (request) => {
      if (/\/api\/(find|feed|rank)/.test(request.url())) searches.push(request.timing());
    });
    await expect.poll(() => saved(first), { timeout: 90_000 }).toContain('"courts.list"');
    expect(searches.length).toBeGreaterThan(3);
    for (const [at, { startTime, responseEnd }] of searches.slice(0, -1).entries())
      expect(searches[at + 1].startTime).toBeGreaterThan(startTime + responseEnd);

    await say(tom, threadId, 'The gate code is 4711');
    await say(tom, threadId, 'Court 3');
    await expect.poll(() => saved(first)).toContain('gate code');
    await expect.poll(() => saved(first)).toContain('"lastSeq":2');
    await first.evaluate(() => navigator.serviceWorker.ready);
  });

  await first.close();
  await browser.setOffline(true);
  const phone = await browser.newPage();
  await phone.goto('/find');
  const showsSaved = async (locator) => {
    await expect(locator.filter({ visible: true }).first()).toBeVisible();
    await expect(
      phone.getByText(/^Offline · last updated/).filter({ visible: true }),
    ).toBeVisible();
    await expect(phone.getByText('No connection').filter({ visible: true })).toHaveCount(0);
  };

  await test.step('every tab', async () => {
    await showsSaved(phone.getByRole('button', { name: /Daan/ }));
    await phone.getByRole('radio', { name: 'Padel' }).click();
    await showsSaved(phone.getByRole('radio', { name: 'Padel', checked: true }));
    await expect(phone.getByRole('progressbar')).toHaveCount(0);
    await phone.getByRole('radio', { name: 'Tennis' }).click();
    await openTab(phone, 'Ranking');
    await showsSaved(phone.getByRole('button', { name: /Sanne, Challenger, 1,020/ }));
    await openTab(phone, 'Feed');
    await showsSaved(phone.getByTestId('feed-entry'));
    await openTab(phone, 'Profile');
    await showsSaved(phone.getByText('1,020'));
  });

  await test.step('her group and her club evening', async () => {
    await phone.goto(`/group/${group}`);
    await showsSaved(phone.getByText('Daan'));
    await phone.goto(`/evening/${evening}`);
    await showsSaved(phone.getByRole('heading', { name: 'Monday Americano' }));
    await phone.goto('/agenda');
  });

  await test.step('the match and its new messages', async () => {
    await phone.getByRole('button', { name: /Tue 12 Jan/ }).click();
    await showsSaved(phone.getByText('Scheduled'));
    await phone.getByRole('button', { name: /Court 3/ }).click();
    await showsSaved(phone.getByRole('log').getByText('The gate code is 4711'));
    expect((await sanne.api.chat.unread()).items).toEqual([{ threadId, unread: 2 }]);
  });

  await test.step('an answer waits in Chats until the signal is back', async () => {
    await field(phone, 'Message').fill('On my way');
    await tap(phone, 'Send');
    await phone.goto('/chats');
    await showsSaved(phone.getByText('Waiting to send: On my way'));
    // What she read has lost its badge, though the server does not know yet.
    await expect(phone.getByRole('img', { name: /unread/ })).toHaveCount(0);
    await browser.setOffline(false);
    await expect(phone.getByText('You: On my way')).toBeVisible();
    expect((await sanne.api.chat.unread()).items).toEqual([]);
  });
});

test('a message that arrives below what is on screen is read once the member gets there', async ({
  club,
  openAs,
}) => {
  const [sanne, tom] = [await club.member(), await club.member()];
  const id = await arrangeMatch(sanne, tom, '2027-01-12T19:30:00+01:00');
  const { threadId } = await tom.api.matches.get({ id });
  for (let line = 1; line <= 12; line++) await say(tom, threadId, `Line ${line}${'\n.'.repeat(5)}`);
  const unread = async () => (await sanne.api.chat.unread()).items;
  const phone = await openAs(sanne, `/chat/${threadId}`);
  await expect(phone.getByRole('log').getByText('Line 12')).toBeInViewport();
  await expect.poll(unread).toEqual([]);

  await phone.getByRole('log').hover();
  await expect(async () => {
    await phone.mouse.wheel(0, -2000);
    await expect(phone.getByText(/^Line 1\s/)).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await say(tom, threadId, 'Are you there?');
  await expect(phone.getByRole('button', { name: '1 unread message' })).toBeVisible();
  expect(await unread()).toEqual([{ threadId, unread: 1 }]);

  await tap(phone, '1 unread message');
  await expect(phone.getByText('Are you there?')).toBeInViewport();
  await expect.poll(unread).toEqual([]);
});
