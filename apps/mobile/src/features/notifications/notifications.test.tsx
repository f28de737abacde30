import { noticeKinds } from '@clubmatch/domain/notices';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as phone from 'expo-notifications';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { signOut } from '@/client/sign-in';
import { renderScreen } from '@/testing/render-screen';
import { NotificationBanner } from './notification-banner';
import { NotificationsScreen } from './notifications-screen';
import { PushLink } from './push-link';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[phone]' })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const setPermission = (status) =>
  jest.mocked(phone.getPermissionsAsync).mockResolvedValue({
    // As Android 13 and later answer.
    status: Platform.OS === 'android' && status === 'undetermined' ? 'denied' : status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
  });
const tap = (path) => ({ notification: { request: { content: { data: { path } } } } });

const mailSettings = (to, kinds = noticeKinds) => ({ to, kinds, ownAddress: 'tom@example.org' });

async function show({ muted = [], webPushKey = 'key', to = 'nobody' } = {}) {
  const register = jest.fn();
  await renderScreen(
    <>
      <PushLink />
      <NotificationBanner />
    </>,
    {
      api: {
        'notifications.settings': () => ({ muted }),
        'notifications.mail': () => mailSettings(to),
        'notifications.pushService': () => ({ webPushKey }),
        'notifications.registerDevice': register,
      },
    },
  );
  await act(async () => {});
  return register;
}

beforeEach(() => setPermission('granted'));

it('asks only after a tap, and then registers the phone', async () => {
  setPermission('undetermined');
  const register = await show();
  const turnOn = await screen.findByRole('button', { name: 'Turn on' });
  expect(phone.requestPermissionsAsync).not.toHaveBeenCalled();
  jest.mocked(phone.requestPermissionsAsync).mockImplementationOnce(async () => {
    expect(phone.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
    setPermission('granted');
  });
  fireEvent.press(turnOn);
  await waitFor(() =>
    expect(register).toHaveBeenCalledWith({
      device: { via: 'expo', token: 'ExponentPushToken[phone]' },
    }),
  );
  expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
});

it.each([
  [[], 1],
  [noticeKinds, 0],
])('after a refusal, with %j switched off, shows %i banner', async (muted, banners) => {
  setPermission('denied');
  await show({ muted });
  expect(screen.queryAllByText(/Notifications are off/)).toHaveLength(banners);
});

it('does not warn a member who gets challenges by mail', async () => {
  setPermission('denied');
  await show({ to: 'own' });
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

it('contacts no push service for a server that sends none', async () => {
  await show({ webPushKey: null });
  expect(phone.getExpoPushTokenAsync).not.toHaveBeenCalled();
});

it('opens the screen of a tapped notification, from a cold start too, and never another site', async () => {
  jest.mocked(phone.getLastNotificationResponse).mockReturnValueOnce(tap('/chat/1'));
  await show();
  const [[onTap]] = jest.mocked(phone.addNotificationResponseReceivedListener).mock.calls;
  for (const path of ['/match/2', '//example.org', undefined]) onTap(tap(path));
  expect(jest.mocked(router.navigate).mock.calls).toEqual([['/chat/1'], ['/match/2']]);
});

it('signing out takes shown notifications and the token off the phone', async () => {
  await show();
  await act(signOut);
  expect(phone.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(phone.unregisterForNotificationsAsync).toHaveBeenCalled();
});

it('saves a kind that is switched off', async () => {
  const muted = [];
  await renderScreen(<NotificationsScreen />, {
    api: {
      'notifications.settings': () => ({ muted: [...muted] }),
      'notifications.switchKind': ({ kind }) => void muted.push(kind),
    },
  });
  fireEvent.press(await screen.findByRole('switch', { name: /Reminders/ }));
  await waitFor(() => expect(muted).toEqual(['reminders']));
  expect(screen.getByRole('switch', { name: /Reminders/ })).not.toBeChecked();
});

const showMail = (api) =>
  renderScreen(<NotificationsScreen />, {
    api: { 'notifications.settings': () => ({ muted: [] }), ...api },
  });

it('switches the mails of a kind, and leaves its pushes on', async () => {
  let kinds = ['results', 'duos'];
  await showMail({
    'notifications.mail': () => mailSettings('own', kinds),
    'notifications.switchMail': ({ kind }) => void (kinds = kinds.filter((one) => one !== kind)),
  });
  fireEvent.press(await screen.findByRole('switch', { name: 'Results by e-mail' }));
  await waitFor(() => expect(kinds).toEqual(['duos']));
  expect(screen.getByRole('switch', { name: /To confirm, or disputed/ })).toBeChecked();
});

it('offers to prove an address, in place of switches that would do nothing', async () => {
  await showMail({
    'notifications.mail': () => mailSettings('nobody'),
    'notifications.proveAddress': () => undefined,
  });
  fireEvent.press(await screen.findByRole('button', { name: 'E-mail me a link to confirm' }));
  expect(await screen.findByText(/We sent a link to tom@example.org/)).toBeTruthy();
  expect(screen.queryByRole('switch', { name: /by e-mail/ })).toBeNull();
});

it('says what mail would add on a server that sends none', async () => {
  await showMail({ 'notifications.mail': () => mailSettings('unavailable') });
  expect(await screen.findByText(/not set up to send e-mail/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: /link/ })).toBeNull();
});
