import type { PushAddress } from '@clubmatch/contract/notifications';
import type { Scope } from '../../platform/database/scopes';
import type { Device } from '../../platform/push/push-sender';
import { Refusal } from '../../platform/refusal';
import type { Settings } from '../../platform/settings';

/** In a system scope: the device may last have been used in another club. */
export async function registerDevice({ db }: Scope, sessionId: string, { address, keys }: Device) {
  const row = { sessionId, p256dh: keys?.p256dh ?? null, auth: keys?.auth ?? null };
  // One registration of a sign-in at a time, and none once it has ended.
  const session = await db
    .selectFrom('session')
    .select('id')
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!session) return;
  await db
    .deleteFrom('pushDevice')
    .where('sessionId', '=', sessionId)
    .where('address', '<>', address)
    .execute();
  await db
    .insertInto('pushDevice')
    .values({ address, ...row })
    .onConflict((conflict) => conflict.column('address').doUpdateSet(row))
    .execute();
}

/** A push service is reached over HTTPS, unless it is one that the operator runs and has allowed. */
export function deviceAt(given: PushAddress, { pushAllowedAddresses }: Settings): Device {
  if (given.via === 'expo') return { address: given.token, keys: null };
  const url = URL.canParse(given.endpoint) ? new URL(given.endpoint) : undefined;
  if (!url || (url.protocol !== 'https:' && !pushAllowedAddresses.includes(url.hostname)))
    throw new Refusal('invalid_input');
  return { address: given.endpoint, keys: given.keys };
}
