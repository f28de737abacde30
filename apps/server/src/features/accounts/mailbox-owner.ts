/** Anybody can type an address when registering, so an account is not always its mailbox owner's. */
import { sql } from 'kysely';
import type { Scope } from '../../platform/database/scopes';
import { NO_PASSWORD } from './passwords';

export async function markProved({ db }: Scope, accountId: string, provedEmail: string) {
  await db.updateTable('account').set({ provedEmail }).where('id', '=', accountId).execute();
}

/**
 * For somebody who signs in by mail. A stranger may have registered their number with their address,
 * and must not come along when they confirm it. An account with a confirmed member stays as it is.
 */
export async function takeOverIfUnconfirmed(scope: Scope, accountId: string): Promise<void> {
  const account = await scope.db
    .selectFrom('account')
    .select('email')
    .where('id', '=', accountId)
    .where(
      sql<boolean>`not exists (
        select from member where account_id = account.id and confirmed and ended_at is null)`,
    )
    .executeTakeFirst();
  if (account) await handToMailboxOwner(scope, account.email);
}

/**
 * For somebody who has shown that they read this address, before a member joins its account, if it
 * has one. Unless the address was proved before, or a club lists it for one of the account's members,
 * the password and the sign-ins may be a stranger's. They end then, as after a reset.
 */
export async function handToMailboxOwner({ db }: Scope, email: string) {
  const account = await db
    .selectFrom('account')
    .select(['id', 'passwordHash'])
    .select(
      sql<boolean>`proved_email is not distinct from email or exists (
        select from member join list_entry entry using (club_id, federation_no)
        where account_id = account.id and confirmed and ended_at is null
          and lower(entry.email) = account.email)`.as('isOwners'),
    )
    .where('email', '=', email)
    .executeTakeFirst();
  if (!account || account.isOwners) return account;
  await db.deleteFrom('session').where('accountId', '=', account.id).execute();
  return db
    .updateTable('account')
    .set({ passwordHash: NO_PASSWORD, provedEmail: email })
    .where('id', '=', account.id)
    .returning(['id', 'passwordHash'])
    .executeTakeFirst();
}
