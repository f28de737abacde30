import { say, threadBetween } from '../apps/server/src/features/chat/testing';
import { expect, test } from './support/test';

test('a push that is tapped while the Home Screen app is closed opens its screen, once', async ({
  club,
  openAs,
}) => {
  const [sanne, tom] = [await club.member(), await club.member()];
  const thread = await threadBetween(club, sanne, tom);
  await say(tom, thread, 'Court 3?');
  const phone = await openAs(sanne, '/find', { serviceWorkers: 'allow' });
  await phone.evaluate(() => navigator.serviceWorker.ready);
  const [worker] = phone.context().serviceWorkers();
  await phone.goto('about:blank');

  await worker.evaluate((path) => {
    // iOS has started the app at its first screen by now, and opens no other address.
    self.clients.openWindow = async () => null;
    const { promise, resolve } = Promise.withResolvers();
    const notification = { data: { path }, close() {} };
    self.dispatchEvent(
      Object.assign(new Event('notificationclick'), { notification, waitUntil: resolve }),
    );
    return promise;
  }, `/chat/${thread}`);
  await phone.goto('/');
  await expect(phone.getByRole('log').getByText('Court 3?')).toBeVisible();

  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(phone).toHaveURL('/find');
  expect(await phone.evaluate(() => caches.match('/tapped-push'))).toBeUndefined();
});
