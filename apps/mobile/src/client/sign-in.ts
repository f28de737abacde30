import type { Tokens } from '@clubmatch/contract/accounts';
import type { Me } from '@clubmatch/contract/members';
import { device } from '@/platform/device';
import { storage } from '@/platform/storage';
import { call } from './api';
import { isFinal } from './failure';
import { beginSignOut, finishSignOut, isLeaving } from './leaving';
import { live } from './live';
import { enter } from './me';
import { outbox } from './outbox';
import type { Input } from './routes';
import {
  accessToken,
  endSession,
  keepTokens,
  session,
  SESSION_KEY,
  type SignedIn,
} from './session';
import { beginSwitchBack, forgetSwitchBack, restoreSwitchBack } from './switch-back';
import { send } from './transport';
import { usableReply } from './usable-reply';

/** Takes the tokens from signing in or registering. The layouts then move on. */
export async function startSession(tokens: Tokens) {
  const me = await send('members.me', undefined, tokens.accessToken);
  await forgetSwitchBack();
  await keepTokens(tokens);
  await enter(me);
}

/** Picks up where the app left off. A member who was signed in needs no network for that. */
export async function resumeSession() {
  const [saved] = await Promise.all([
    storage.get<SignedIn & { madeUnder?: string }>(SESSION_KEY),
    restoreSwitchBack(),
  ]);
  // Release 0.1.0 saved no `confirmed`, since all its members were.
  const savedMe = saved && { confirmed: true, ...(saved.me as Partial<Me>) };
  const known =
    saved && (await usableReply('members.me', savedMe, saved.madeUnder).catch(() => null));
  if (known) return enter(known as Me, saved.clockSkew);
  // Safari empties a site's storage after a week away but keeps its cookie. An iPhone's keychain
  // outlives a reinstall, and is not to sign anyone in.
  const mayHaveToken = saved !== null || device === 'browser';
  if (mayHaveToken && !(await isLeaving())) {
    const me = await accessToken()
      .then((token) => send('members.me', undefined, token))
      .catch(() => null);
    if (me) return enter(me);
  }
  session.set({ status: 'signedOut' });
}

/** Moves this sign-in to another member of the account. The outbox must have nothing left to send. */
export async function switchMember(wanted: Input<'accounts.switchClub'>) {
  const before = session.get();
  if (before.status !== 'signedIn') return;
  live.stop();
  try {
    await call('accounts.switchClub', wanted);
    await enter(await call('members.me'));
  } catch (error) {
    if (session.get().status === 'signedIn') {
      if (!isFinal(error)) await beginSwitchBack(before.me);
      if (before.me.confirmed) live.start();
    }
    throw error;
  }
}

const farewells = new Set<() => Promise<unknown>>();

/** Runs when a member signs out, while requests still work: the moment to give up a push token. */
export function beforeSignOut(farewell: () => Promise<unknown>) {
  farewells.add(farewell);
  return () => void farewells.delete(farewell);
}

/** Leaves nothing of the member on this device. `useSignOut` asks first if writes are unsent. */
export async function signOut({ keepUnsent = false } = {}) {
  await Promise.allSettled([...farewells].map((farewell) => farewell()));
  await beginSignOut();
  if (!keepUnsent) await outbox.clear();
  await endSession('left');
  await finishSignOut().catch(() => {});
}
