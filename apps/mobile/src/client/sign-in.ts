import type { Tokens } from '@clubmatch/contract/accounts';
import { device, refreshTokens } from '@/platform/device';
import { storage } from '@/platform/storage';
import { isFinal } from './failure';
import { enter } from './me';
import { outbox } from './outbox';
import { isReplyOf } from './routes';
import {
  accessToken,
  endSession,
  keepTokens,
  session,
  SESSION_KEY,
  tradeRefreshToken,
  type SignedIn,
} from './session';
import { send } from './transport';

/** Set from signing out until the server has heard of it, which takes a while when offline. */
const LEAVING_KEY = 'leaving';

/** Takes the tokens from signing in, registering or switching clubs. The layouts then move on. */
export async function startSession(tokens: Tokens) {
  const me = await send('members.me', undefined, tokens.accessToken);
  await storage.remove(LEAVING_KEY);
  await keepTokens(tokens);
  await enter(me);
}

/** Picks up where the app left off. A member who was signed in needs no network for that. */
export async function resumeSession() {
  const saved = await storage.get<SignedIn>(SESSION_KEY);
  if (saved && (await isReplyOf('members.me', saved.me))) return enter(saved.me, saved.clockSkew);
  // Safari empties a site's storage after a week away but keeps its cookie. An iPhone's keychain
  // outlives a reinstall, and is not to sign anyone in.
  const mayHaveToken = saved !== null || device === 'browser';
  if (mayHaveToken && !(await storage.get(LEAVING_KEY))) {
    const me = await accessToken()
      .then((token) => send('members.me', undefined, token))
      .catch(() => null);
    if (me) return enter(me);
  }
  session.set({ status: 'signedOut' });
}

const farewells = new Set<() => Promise<unknown>>();

/** Runs when a member signs out, while requests still work: the moment to give up a push token. */
export function beforeSignOut(farewell: () => Promise<unknown>) {
  farewells.add(farewell);
  return () => void farewells.delete(farewell);
}

/** Leaves nothing of the member on this device. `useSignOut` asks first if writes are unsent. */
export async function signOut() {
  await Promise.allSettled([...farewells].map((farewell) => farewell()));
  await storage.set(LEAVING_KEY, true);
  await outbox.clear();
  await finishSignOut();
  await endSession('left');
}

/** Ends the sign-in on the server, now or on a later try. */
export async function finishSignOut() {
  if (!(await storage.get(LEAVING_KEY))) return;
  try {
    const tokens = await tradeRefreshToken();
    await refreshTokens.write(tokens.refreshToken);
    await send('accounts.signOut', undefined, tokens.accessToken);
  } catch (error) {
    if (!isFinal(error)) return;
  }
  await refreshTokens.write(undefined);
  await storage.remove(LEAVING_KEY);
}
