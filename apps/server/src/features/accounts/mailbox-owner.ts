/** Anybody can type an address when registering, so an account is not always its mailbox owner's. */
import { sql } from 'kysely';
import type { Scope } from '../../platform/database/scopes';
import { NO_PASSWORD } from './passwords';

/** For an account whose password and sign-ins are known to be those of whoever reads this address. */
export async function markProved({ db }: Scope, accountId: string, provedEmail: string) {
  await db
    .updateTable('account')
    .set({ provedEmail, provedByLinkOnly: false })
    .where('id', '=', accountId)
    .execute();
}

/**
 * The account with this address. Its password and sign-ins may be a stranger's, unless it was opened
 * from the mailbox before, or a club lists the address for a member of it who showed a claim code.
 * The club's invitation and an admin's word confirm a number, but say nothing of who reads its mail.
 */
export const accountAt = ({ db }: Scope, email: string) =>
  db
    .selectFrom('account')
    .select(['id', 'passwordHash'])
    .select(
      sql<boolean>`(proved_email is not distinct from email and not proved_by_link_only) or exists (
        select from member join list_entry entry using (club_id, federation_no)
        where account_id = account.id and claimed_with_code and ended_at is null
          and lower(entry.email) = account.email)`.as('isOwners'),
    )
    .where('email', '=', email)
    .executeTakeFirst();

/**
 * For somebody who has shown that they read this address, before they sign in to its account or add
 * a member to it. A password and sign-ins that may be a stranger's end, as after a reset.
 */
export async function handToMailboxOwner(scope: Scope, email: string) {
  const { db } = scope;
  const account = await accountAt(scope, email);
  if (!account) return undefined;
  await markProved(scope, account.id, email);
  if (account.isOwners) return account;
  await db.deleteFrom('session').where('accountId', '=', account.id).execute();
  return db
    .updateTable('account')
    .set({ passwordHash: NO_PASSWORD })
    .where('id', '=', account.id)
    .returning(['id', 'passwordHash'])
    .executeTakeFirst();
}
