import type { Page } from '@playwright/test';
import { arrangeMatch } from '../apps/server/src/features/challenges/testing';
import { TIME_TO_READ } from '../apps/server/src/features/chat/message-push';
import { deactivate, say } from '../apps/server/src/features/chat/testing';
import { addCourt } from '../apps/server/src/features/courts/testing';
import { startWebPushStandIn } from '../apps/server/src/platform/push/testing';
import type { TestClub } from '../apps/server/src/testing/scenario';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

async function matchChat(club: TestClub) {
  const sanne = await club.member({ name: 'Sanne de Vries' });
  const tom = await club.member({ name: 'Tom Visser' });
  const matchId = await arrangeMatch(sanne, tom, '2027-01-12T19:30:00+01:00');
  const { threadId: id } = await tom.api.matches.get({ id: matchId });
  return { sanne, tom, id, matchId, path: `/chat/${id}` };
}

const field = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const log = (page: Page) => page.getByRole('log');

async function send(page: Page, text: string) {
  await field(page).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

const setVisibility = (page: Page, value: DocumentVisibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test.describe(() => {
  test.use({ settings: { PUSH: 'send', PUSH_ALLOWED_ADDRESSES: '127.0.0.1' } });

  test('check 11: a message shows within 2 seconds, or is pushed to an app in the background', async ({
    server,
    club,
    openAs,
  }) => {
    const { sanne, tom, matchId, path } = await matchChat(club);
    // The pushes about the challenge, which find no device yet.
    await server.jobs.runDue();
    const pushService = await startWebPushStandIn();
    const { webPushKey } = await tom.api.notifications.pushService();
    const { endpoint, keys, received } = pushService.subscribe(webPushKey);

    const hers = await openAs(sanne, path);
    const his = await openAs(tom, 'about:blank', {
      serviceWorkers: 'allow',
      permissions: ['notifications'],
    });
    // Chromium would subscribe at Google's push service.
    await his.addInitScript(
      (subscription) => {
        PushManager.prototype.getSubscription = async () => null;
        PushManager.prototype.subscribe = async () => ({ toJSON: () => subscription });
      },
      { endpoint, keys },
    );
    const registered = his.waitForResponse('**/api/push/device');
    await Promise.all([his.goto(path), registered]);
    await expect(his.getByRole('heading', { name: 'Tue 12 Jan · 19:30' })).toBeVisible();
    await sanne.api.matches.recordCourt({ id: matchId, courtId: await addCourt(club, 'Baan 3') });
    await expect(his.getByText('Baan 3 booked')).toBeVisible();
    const timePasses = async () => {
      server.clock.advance(TIME_TO_READ);
      await server.jobs.runDue();
    };

    await test.step('in front', async () => {
      await expect(async () => {
        await field(hers).pressSequentially('T');
        await expect(his.getByText('Sanne is typing…')).toBeVisible({ timeout: 1000 });
      }).toPass();
      await send(hers, 'I booked <b>court 3</b>');
      await expect(log(his).getByText('I booked <b>court 3</b>')).toBeVisible({ timeout: 2000 });
      await expect(hers.getByText('09:00 · Read')).toBeVisible();
      await timePasses();
      expect(received).toEqual([]);
      await expectAccessible(his);
    });

    await test.step('in the background, with its socket open', async () => {
      await setVisibility(his, 'hidden');
      await send(hers, 'Warm up at quarter past?');
      await expect(log(his).getByText('Warm up at quarter past?')).toBeVisible();
      await timePasses();
      const push = { title: 'Sanne de Vries', body: 'Warm up at quarter past?', path };
      expect(received.map((text) => JSON.parse(text))).toEqual([push]);

      const browser = await his.context().newCDPSession(his);
      const known = new Promise<{ registrationId: string }>((resolve) =>
        browser.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
          if (first) resolve(first);
        }),
      );
      await browser.send('ServiceWorker.enable');
      const { registrationId } = await known;
      const delivery = { origin: server.url, registrationId, data: received[0] };
      // Chromium can lose a notification that is listed while it is still being shown.
      const [worker] = his.context().serviceWorkers();
      const showing = await worker.evaluateHandle(() => {
        const { promise, resolve } = Promise.withResolvers();
        const show = self.registration.showNotification.bind(self.registration);
        self.registration.showNotification = (...what) => show(...what).then(resolve);
        return { done: promise };
      });
      await browser.send('ServiceWorker.deliverPushMessage', delivery);
      await showing.evaluate(({ done }) => done);
      const shown = () =>
        his.evaluate(async () => {
          const all = await (await navigator.serviceWorker.ready).getNotifications();
          return all.map(({ title, body, data }) => ({ title, body, ...data }));
        });
      await expect.poll(shown).toEqual([push]);
    });

    await test.step('tapping it opens the chat', async () => {
      await his.getByRole('button', { name: 'Back' }).click();
      await expect(field(his)).toBeHidden();
      await his
        .context()
        .serviceWorkers()[0]
        .evaluate(async () => {
          const [notification] = await self.registration.getNotifications();
          // A tap made by a script may neither keep the worker alive nor raise a window.
          const tap = Object.assign(new Event('notificationclick'), {
            notification,
            waitUntil: (work) => work.catch(() => {}),
          });
          self.dispatchEvent(tap);
        });
      await expect(log(his).getByText('Warm up at quarter past?')).toBeVisible();
    });
    pushService.stop();
  });
});

test('a message written offline survives closing the app, and is sent once', async ({
  club,
  openAs,
}) => {
  const { sanne, tom, id, path } = await matchChat(club);
  await say(sanne, id, 'Tuesday works');
  const page = await openAs(tom, path);
  const context = page.context();
  await expect(log(page).getByText('Tuesday works')).toBeVisible();
  await context.setOffline(true);
  await send(page, 'See you at 19:15');
  await expect(page.getByText('Will send when online')).toBeVisible();
  await page.close();
  expect((await sanne.api.chat.messages({ id })).lastSeq).toBe(1);

  await context.setOffline(false);
  const reopened = await context.newPage();
  await reopened.goto('/chats');
  await expect(reopened.getByText('You: See you at 19:15')).toBeVisible();
  expect((await sanne.api.chat.messages({ id })).lastSeq).toBe(2);
});

test('the list and a long thread stay current, until the membership ends', async ({
  club,
  openAs,
}) => {
  const { sanne, tom, id } = await matchChat(club);
  const page = await openAs(tom, '/chats');
  await expect(page.getByText('No chats yet')).toBeVisible();
  for (let n = 1; n <= 70; n++) await say(sanne, id, `Line ${n}.`);
  await expect(page.getByRole('img', { name: '70 unread messages' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /Sanne de Vries/ }).click();
  await expect(log(page).getByText('Line 70.')).toBeInViewport();
  await say(sanne, id, 'One more');
  await expect(log(page).getByText('One more')).toBeInViewport();
  await log(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(log(page).getByText('Line 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await send(page, 'Back down');
  await expect(log(page).getByText('Back down')).toBeInViewport();
  expect((await tom.api.chat.unread()).items).toEqual([]);

  await deactivate(club, tom);
  await expect(page).toHaveURL(/welcome/);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Line 70.');
});
