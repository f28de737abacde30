// The whole app on the real router, from a cold start.
import { pathAs } from '@clubmatch/domain/joining';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { Unreachable } from '@/client/failure';
import { session, SESSION_KEY } from '@/client/session';
import { startSession } from '@/client/sign-in';
import { send } from '@/client/transport';
import { heldInvitation } from '@/features/accounts/invitation';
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

async function start({ signedIn = true, link = '/', me = tom } = {}) {
  jest.mocked(send).mockRejectedValue(new Unreachable());
  session.set({ status: 'starting' });
  if (signedIn) await AsyncStorage.setItem(SESSION_KEY, JSON.stringify({ me, clockSkew: 0 }));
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

test("a housemate's notification switches to them, and opens its screen", async () => {
  const arrivesAt = await start();
  await arrivesAt('/find');
  const anna = { ...tom, id: '00000000-0000-4000-8000-000000000002', name: 'Anna' };
  const replies = {
    'accounts.refresh': { accessToken: 'access' },
    'accounts.switchClub': undefined,
    'members.me': anna,
  };
  jest.mocked(send).mockImplementation(async (route) => {
    if (route in replies) return replies[route];
    throw new Unreachable();
  });
  const wanted = { clubId: tom.club.id, memberId: anna.id };
  const [follow] = jest.mocked(push.onTap).mock.lastCall;
  await act(async () => follow(pathAs(wanted, MATCH)));
  await arrivesAt(MATCH);
  expect(send).toHaveBeenCalledWith('accounts.switchClub', wanted, 'access');
  expect(session.get().me.name).toBe('Anna');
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

describe('the Back button', () => {
  const pressBack = async () =>
    fireEvent.press(await screen.findByRole('button', { name: i18n.t('app.back') }));

  test('climbs from a screen that a link opened to each of its parents', async () => {
    const me = { ...tom, isAdmin: true };
    const arrivesAt = await start({ me, link: '/admin/members/12345678' });
    for (const parent of ['/admin/members', '/admin', '/profile']) {
      await pressBack();
      await arrivesAt(parent);
    }
  });

  test('leads to where the member came from, if anywhere', async () => {
    const arrivesAt = await start({ link: '/ranking' });
    await arrivesAt('/ranking');
    await act(async () => router.push(MATCH));
    await pressBack();
    await arrivesAt('/ranking');
  });

  test('asks before it leaves a form that a link opened', async () => {
    const arrivesAt = await start({ signedIn: false, link: '/interest' });
    fireEvent.changeText(await screen.findByLabelText(/mail/i), 'tom@example.org');
    await pressBack();
    fireEvent.press(await screen.findByRole('button', { name: i18n.t('app.leave') }));
    await arrivesAt('/welcome');
  });

  test('leads to the start from a page that has no parent', async () => {
    const arrivesAt = await start({ link: '/house-rules' });
    await pressBack();
    await arrivesAt('/find');
  });
});

describe('a link that the phone hands to the running app', () => {
  /** As React Native's Linking documents it: a `url` event with the whole address. */
  async function startAndFollow(url, options) {
    const arrivesAt = await start(options);
    await arrivesAt(options?.signedIn === false ? '/welcome' : '/find');
    const listeners = jest.mocked(Linking.addEventListener).mock.calls;
    await act(async () => listeners.forEach(([, listener]) => listener({ url })));
    return arrivesAt;
  }

  test.each([`https://club.example.org${MATCH}`, `clubmatch:/${MATCH}`])(
    'opens %s over the tabs',
    async (url) => {
      const arrivesAt = await startAndFollow(url);
      await arrivesAt(MATCH);
      await act(async () => router.back());
      await arrivesAt('/find');
    },
  );

  test("brings the club's invitation to Register", async () => {
    const url = 'https://club.example.org/register?invite=a-secret';
    const arrivesAt = await startAndFollow(url, { signedIn: false });
    await arrivesAt('/register');
    expect(heldInvitation.get()).toBe('a-secret');
  });
});
