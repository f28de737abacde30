// The whole app on the real router, from a cold start.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Unreachable } from '@/client/failure';
import { session, SESSION_KEY } from '@/client/session';
import { startSession } from '@/client/sign-in';
import { send } from '@/client/transport';
import { i18n } from '@/i18n/language';
import { push } from '@/platform/push';
import { tom } from '@/testing/render-screen';

jest.unmock('expo-router').unmock('expo-router/react-navigation');
jest.mock('@/platform/push', () => ({
  push: { permission: async () => 'unavailable', onTap: jest.fn(() => () => {}) },
}));

// Node 20 has no WebSocket. This one never connects.
globalThis.WebSocket = class {
  close() {}
};

const MATCH = `/match/${tom.id}`;

async function start({ signedIn = true, link = '/' } = {}) {
  jest.mocked(send).mockRejectedValue(new Unreachable());
  session.set({ status: 'starting' });
  if (signedIn) await AsyncStorage.setItem(SESSION_KEY, JSON.stringify({ me: tom, clockSkew: 0 }));
  const app = renderRouter('src/app', { initialUrl: link });
  return (path: string) => waitFor(() => expect(app.getPathname()).toBe(path));
}

afterAll(() => jest.useRealTimers());

test('a notification starts the app at its screen with no network, with the tabs behind it', async () => {
  jest.mocked(push.onTap).mockImplementationOnce((follow) => {
    follow(MATCH);
    return () => {};
  });
  const arrivesAt = await start();
  await arrivesAt(MATCH);
  await act(async () => router.back());
  await arrivesAt('/find');
});

test('a link that is opened while signed out is followed after signing in', async () => {
  const arrivesAt = await start({ signedIn: false, link: MATCH });
  await arrivesAt('/welcome');
  jest.mocked(send).mockResolvedValueOnce(tom);
  await act(() => startSession({ accessToken: 'access' }));
  await arrivesAt(MATCH);
  await act(async () => router.back());
  await arrivesAt('/find');
});

test('going back asks before it throws away what was typed', async () => {
  const arrivesAt = await start({ signedIn: false });
  await arrivesAt('/welcome');
  await act(async () => router.push('/interest'));
  fireEvent.changeText(await screen.findByLabelText(/mail/i), 'tom@example.org');
  await act(async () => router.back());
  await arrivesAt('/interest');
  fireEvent.press(await screen.findByRole('button', { name: i18n.t('app.leave') }));
  await arrivesAt('/welcome');
});
