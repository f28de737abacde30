import type { Tokens } from '@clubmatch/contract/accounts';
import type { Me } from '@clubmatch/contract/members';
import { createContext, use } from 'react';
import { refreshTokens } from '@/platform/device';
import { storage } from '@/platform/storage';
import { forgetSaved } from './cache';
import { isRefusal, refusalError, refusalOf, type Refusal } from './failure';
import { createStore } from './store';
import { send } from './transport';

export type SignedIn = {
  status: 'signedIn';
  me: Me;
  /** How far the server's clock is ahead of this device's, in milliseconds. */
  clockSkew: number;
};
type SignedOut = {
  status: 'signedOut';
  reason?: 'left' | 'signed_out' | 'membership_inactive';
  /** With `membership_inactive`: which club, and whom to ask. */
  values?: Refusal['values'];
};
export type Session = { status: 'starting' } | SignedOut | SignedIn;

export const SESSION_KEY = 'session';

export const session = createStore<Session>({ status: 'starting' });

export const SessionContext = createContext<Session>({ status: 'starting' });

export const useSession = () => use(SessionContext);

/** The signed-in member, for screens behind the sign-in. */
export function useMe(): Me {
  const current = useSession();
  if (current.status !== 'signedIn') throw new Error('useMe() needs a signed-in member');
  return current.me;
}

export const memberIdOf = (current: Session) =>
  current.status === 'signedIn' ? current.me.id : null;

/** Shared by everyone who asks, so that many requests cause one refresh. */
let access: Promise<string> | undefined;

export async function keepTokens({ accessToken, refreshToken }: Tokens) {
  access = Promise.resolve(accessToken);
  await refreshTokens.write(refreshToken);
}

export function forgetAccessToken() {
  access = undefined;
}

export async function tradeRefreshToken() {
  return send('accounts.refresh', { refreshToken: await refreshTokens.read() });
}

function refresh() {
  const attempt: Promise<string> = tradeRefreshToken()
    .then(async (tokens) => {
      // Somebody signed out or in meanwhile, and these tokens are no longer theirs.
      if (access !== attempt) throw refusalError({ code: 'signed_out' });
      await refreshTokens.write(tokens.refreshToken);
      return tokens.accessToken;
    })
    .catch(async (error: unknown) => {
      if (access === attempt) {
        access = undefined;
        if (isRefusal(error, 'signed_out')) await endSession('signed_out');
        if (isRefusal(error, 'membership_inactive'))
          await endSession('membership_inactive', refusalOf(error)?.values);
      }
      throw error;
    });
  return (access = attempt);
}

/** The current access token, or a new one if the current one is the `rejected` one. */
export async function accessToken(rejected?: string): Promise<string> {
  if (session.get().status === 'signedOut') throw refusalError({ code: 'signed_out' });
  const current = access ?? refresh();
  const token = await current;
  if (token !== rejected) return token;
  return access === current ? refresh() : accessToken();
}

/** The outbox stays, so that nothing typed is lost if the same member signs in again. */
export async function endSession(reason: SignedOut['reason'], values?: SignedOut['values']) {
  const wasSignedIn = session.get().status === 'signedIn';
  access = undefined;
  session.set({
    status: 'signedOut',
    reason: wasSignedIn || reason === 'left' ? reason : undefined,
    values,
  });
  await Promise.all([storage.remove(SESSION_KEY), forgetSaved()]);
}
