import type { Scope } from '../../platform/database/scopes';
import type { Device } from '../../platform/push/push-sender';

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
  await db.deleteFrom('pushDevice').where('sessionId', '=', sessionId).execute();
  await db
    .insertInto('pushDevice')
    .values({ address, ...row })
    .onConflict((conflict) => conflict.column('address').doUpdateSet(row))
    .execute();
}
