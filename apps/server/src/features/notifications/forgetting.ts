/** A push waits in the queue with its words, and afterwards with the devices that it went to. */
import { sql } from 'kysely';
import type { Scope } from '../../platform/database/scopes';

/** In a system scope, while the member's sign-ins still exist. Other members' pushes stay. */
export async function forgetPushes({ db }: Scope, clubId: string, memberId: string) {
  await sql`
    delete from job
    where coalesce(payload -> 'delivery', payload) ->> 'quotes' = ${memberId}`.execute(db);
  const devices = await db
    .selectFrom('pushDevice')
    .innerJoin('session', 'session.id', 'sessionId')
    .select('address')
    .where('clubId', '=', clubId)
    .where('memberId', '=', memberId)
    .execute();
  // Inside a text a quotation mark has a backslash before it, so this finds whole values only.
  for (const { address } of devices) {
    const value = JSON.stringify(address);
    await sql`
      update job
      set payload = replace(replace(payload::text, ${` ${value}`}, ' ""'), ${`[${value}`}, '[""')::jsonb
      where strpos(payload::text, ${value}) > 0`.execute(db);
  }
}
