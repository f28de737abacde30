import { fingerprint } from '@clubmatch/contract/outline';
import { loadChecks } from './load-checks';
import type { Route } from './routes';

/**
 * What the app can use of a reply that was made under the contract with this fingerprint. One that
 * was made under the app's own has been checked already. It throws if the reply is of no use.
 */
export async function usableReply(route: Route, reply: unknown, madeUnder?: string | null) {
  return madeUnder === fingerprint ? reply : (await loadChecks()).checkedReply(route, reply);
}
