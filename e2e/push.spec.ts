import { TIME_TO_READ } from '../apps/server/src/features/chat/message-push';
import { say, threadBetween } from '../apps/server/src/features/chat/testing';
import { startWebPushStandIn } from '../apps/server/src/platform/push/testing';
import { field, tap } from './support/controls';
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

/** Safari asks only straight from a tap, and subscribes only once the member has allowed it. */
function promptLikeSafari(subscription) {
  let permission = 'default';
  window.prompts = [];
  Object.defineProperty(Notification, 'permission', { get: () => permission });
  Notification.requestPermission = async () => {
    const isFromTap = /^(click|pointerup|mouseup|touchend)$/.test(window.event?.type);
    window.prompts.push(isFromTap ? 'shown' : 'ignored');
    return isFromTap ? (permission = 'granted') : 'denied';
  };
  PushManager.prototype.getSubscription = async () => null;
  PushManager.prototype.subscribe = async () => {
    if (permission !== 'granted') throw new DOMException('Not allowed', 'NotAllowedError');
    return { toJSON: () => subscription };
  };
}

test.describe(() => {
  test.use({ settings: { PUSH: 'send', PUSH_ALLOWED_ADDRESSES: '127.0.0.1' } });

  test('permission is asked once, at the first message, and the answer to it is pushed', async ({
    server,
    club,
    openAs,
  }) => {
    const [sanne, tom] = [await club.member(), await club.member()];
    const thread = await threadBetween(club, sanne, tom);
    const pushService = await startWebPushStandIn();
    const { webPushKey } = await sanne.api.notifications.pushService();
    const { endpoint, keys, received } = pushService.subscribe(webPushKey);
    const phone = await openAs(sanne, 'about:blank', { serviceWorkers: 'allow' });
    await phone.addInitScript(promptLikeSafari, { endpoint, keys });
    const prompts = () => phone.evaluate(() => window.prompts);

    await phone.goto(`/chat/${thread}`);
    await field(phone, 'Message').fill('Tonight?');
    expect(await prompts()).toEqual([]);
    await Promise.all([phone.waitForResponse('**/api/push/device'), tap(phone, 'Send')]);
    await field(phone, 'Message').fill('Or tomorrow?');
    await tap(phone, 'Send');
    expect(await prompts()).toEqual(['shown']);

    await phone.close();
    await say(tom, thread, 'Tonight');
    server.clock.advance(TIME_TO_READ);
    await server.jobs.runDue();
    expect(received.map((text) => JSON.parse(text).body)).toEqual(['Tonight']);
    pushService.stop();
  });
});
