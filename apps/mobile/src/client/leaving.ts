import { refreshTokens } from '@/platform/device';
import { storage } from '@/platform/storage';
import { isFinal } from './failure';
import { tradeRefreshToken } from './session';
import { send } from './transport';

/** Set from signing out until the server has heard of it, which takes a while when offline. */
const KEY = 'leaving';

export const beginSignOut = () => storage.set(KEY, true);

export const isLeaving = async () => (await storage.get(KEY)) !== null;

async function tellServer() {
  if (!(await isLeaving())) return;
  try {
    const tokens = await tradeRefreshToken();
    await refreshTokens.write(tokens.refreshToken);
    await send('accounts.signOut', undefined, tokens.accessToken);
  } catch (error) {
    // A refusal means that the sign-in has ended already.
    if (!isFinal(error)) throw error;
  }
  await refreshTokens.write(undefined);
  await storage.remove(KEY);
}

let previous = Promise.resolve();

/** Ends on the server a sign-in that has ended here. It throws if that has to wait. */
export const finishSignOut = () => (previous = previous.then(tellServer, tellServer));
