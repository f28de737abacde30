import AsyncStorage from '@react-native-async-storage/async-storage';
import { refreshTokens } from '@/platform/device';
import { refuse, tom } from '@/testing/render-screen';
import { call } from './api';
import { recall, remember, restoreSaved } from './cache';
import { Unreachable } from './failure';
import { enqueue, outbox } from './outbox';
import { forgetAccessToken, session } from './session';
import { beforeSignOut, resumeSession, signOut, startSession } from './sign-in';
import { send } from './transport';

const chatsKey = [tom.id, 'chat.conversations', {}, true];
const noChats = [{ items: [], next: null }];
const callsTo = (route) => send.mock.calls.filter(([called]) => called === route);
let server;

function restartApp() {
  forgetAccessToken();
  session.set({ status: 'starting' });
  return resumeSession();
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  server = { round: 1, expired: false, down: false, refusal: null };
  send.mockImplementation(async (route, input, token) => {
    if (server.down) throw new Unreachable();
    if (server.refusal) refuse(server.refusal);
    if (route === 'accounts.signIn') return {};
    if (route === 'accounts.refresh') {
      if (input.refreshToken !== `refresh ${server.round}`) refuse('signed_out');
      Object.assign(server, { round: server.round + 1, expired: false });
      return { accessToken: `access ${server.round}`, refreshToken: `refresh ${server.round}` };
    }
    if (server.expired || token !== `access ${server.round}`) refuse('signed_out');
    return tom;
  });
  await startSession({ accessToken: 'access 1', refreshToken: 'refresh 1' });
  await outbox.open(tom.id);
});
afterAll(() => jest.useRealTimers());

test('many requests with an expired token cause one refresh, and all succeed', async () => {
  server.expired = true;
  const replies = await Promise.all([1, 2, 3, 4].map(() => call('members.me')));
  expect(replies).toEqual([tom, tom, tom, tom]);
  expect(callsTo('accounts.refresh')).toHaveLength(1);
  expect(await refreshTokens.read()).toBe('refresh 2');
});

test('a refresh that the secure store refuses to keep is tried again', async () => {
  server.expired = true;
  jest.spyOn(refreshTokens, 'write').mockRejectedValueOnce(new Error('The phone is locked'));
  await expect(call('members.me')).rejects.toThrow('locked');
  // The server honours a token until its successor has been used.
  server.round = 1;
  expect(await call('members.me')).toEqual(tom);
});

test('the app starts signed in with no network, and with what it showed before', async () => {
  remember(chatsKey, noChats);
  await jest.advanceTimersByTimeAsync(0);
  server.down = true;
  await restartApp();
  await expect(call('members.me')).rejects.toBeInstanceOf(Unreachable);

  expect(session.get()).toMatchObject({ status: 'signedIn', me: tom });
  expect(recall(chatsKey)).toEqual(noChats);
});

test("saved data is not restored in an older version's shape, nor for another member", async () => {
  const oldKey = [tom.id, 'chat.conversations', { cursor: 'old' }, true];
  remember(chatsKey, noChats);
  remember(oldKey, [{ entries: [] }]);
  await jest.advanceTimersByTimeAsync(0);
  await AsyncStorage.mergeItem('cache', JSON.stringify({ madeUnder: 'an older contract' }));
  await restartApp();
  expect(recall(oldKey)).toBeUndefined();
  expect(recall(chatsKey)).toEqual(noChats);

  await restoreSaved('somebody else');
  expect(recall(chatsKey)).toBeUndefined();
});

test.each(['membership_inactive', 'signed_out'])(
  '%s ends the sign-in, and says why',
  async (code) => {
    remember(chatsKey, noChats);
    server.refusal = code;
    await expect(call('members.me')).rejects.toMatchObject({ code });
    expect(session.get()).toEqual({ status: 'signedOut', reason: code });
    expect(recall(chatsKey)).toBeUndefined();
  },
);

test('signing out leaves nothing on the device', async () => {
  remember(chatsKey, noChats);
  server.down = true;
  await enqueue('members.me', 'unsent', undefined);
  await jest.advanceTimersByTimeAsync(0);
  server.down = false;
  const dropPushToken = jest.fn(() => call('members.me'));
  const forget = beforeSignOut(dropPushToken);
  await signOut();
  forget();

  await expect(dropPushToken.mock.results[0].value).resolves.toEqual(tom);
  expect(callsTo('accounts.signOut')).toHaveLength(1);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await refreshTokens.read()).toBeUndefined();
});

test('signing out offline holds over a restart, and reaches the server before the next sign-in', async () => {
  server.down = true;
  await signOut();
  server.down = false;
  await restartApp();
  expect(session.get().status).toBe('signedOut');

  await call('accounts.signIn', {});
  const lastTwo = send.mock.calls.slice(-2).map(([route]) => route);
  expect(lastTwo).toEqual(['accounts.signOut', 'accounts.signIn']);
  expect(await refreshTokens.read()).toBeUndefined();
});

test('a token that the keychain kept over a reinstall signs nobody in', async () => {
  await AsyncStorage.clear();
  await restartApp();
  expect(session.get().status).toBe('signedOut');
});
