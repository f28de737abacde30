import { APP_VERSION_HEADER, fingerprint, FINGERPRINT_HEADER } from '@clubmatch/contract/outline';
import { tom } from '@/testing/render-screen';
import { appIsTooOld, online } from './connection';
import { isFinal, refusalOf, Unreachable } from './failure';
import * as checks from './load-checks';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.0' } }));

const { send } = jest.requireActual('./transport');

const answers = (status: number, body: unknown, madeUnder = 'another contract') =>
  (globalThis.fetch = jest.fn(async () => {
    const headers = { 'content-type': 'application/json', [FINGERPRINT_HEADER]: madeUnder };
    return new Response(JSON.stringify(body), { status, headers });
  }));

beforeEach(() => online.set(true));

test('a request carries the token, and any answer means that we are online', async () => {
  online.set(false);
  const fetch = answers(200, tom);
  expect(await send('members.me', undefined, 'secret')).toEqual(tom);
  expect(fetch.mock.calls[0][0].headers.get('authorization')).toBe('Bearer secret');
  expect(online.get()).toBe(true);
});

test('a reply that breaks the contract is not passed on', async () => {
  answers(200, { ...tom, sports: 'tennis' });
  await expect(send('members.me')).rejects.toThrow('does not match');
});

test("a reply from a server with the app's own contract needs no schemas", async () => {
  const loadChecks = jest.spyOn(checks, 'loadChecks');
  answers(200, tom, fingerprint);
  expect(await send('members.me')).toEqual(tom);
  expect(loadChecks).not.toHaveBeenCalled();

  answers(200, tom);
  await send('members.me');
  expect(loadChecks).toHaveBeenCalled();
});

test('a refusal arrives with its code and values', async () => {
  const data = { values: { minutes: 5 } };
  answers(429, { defined: false, code: 'too_many_tries', status: 429, message: '', data });
  expect(await send('members.me').catch(refusalOf)).toEqual({ code: 'too_many_tries', ...data });
});

test('a phone names its version, and knows that it is too old for as long as the server says so', async () => {
  const fetch = answers(426, { defined: false, code: 'app_too_old', status: 426, message: '' });
  expect(await send('members.me').catch(isFinal)).toBe(false);
  expect(fetch.mock.calls[0][0].headers.get(APP_VERSION_HEADER)).toBe('1.2.0');
  expect(appIsTooOld.get()).toBe(true);
  answers(200, tom);
  await send('members.me');
  expect(appIsTooOld.get()).toBe(false);
});

test('a proxy whose server is down counts as offline', async () => {
  answers(502, 'Bad Gateway');
  await expect(send('members.me')).rejects.toBeInstanceOf(Unreachable);
  expect(online.get()).toBe(false);
});

const never = () => new Promise(() => {});
const withBody = (text) => async () => ({ status: 200, headers: new Headers(), text });

test('an answer that breaks off counts as offline', async () => {
  globalThis.fetch = withBody(() => Promise.reject(new Error('The connection was lost')));
  await expect(send('members.me')).rejects.toBeInstanceOf(Unreachable);
  expect(online.get()).toBe(false);
});

test.each([
  ['before', never],
  ['during', withBody(never)],
])('a request that hangs %s its answer is given up', async (_, fetch) => {
  jest.useFakeTimers();
  globalThis.fetch = fetch;
  const failure = send('members.me').catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);
  jest.useRealTimers();
  expect(await failure).toBeInstanceOf(Unreachable);
});
