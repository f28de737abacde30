/** Registering through a personal link, which proves both the number and the address. */
import { randomUUID } from 'node:crypto';
import type { Language } from '@clubmatch/domain/languages';
import { sql } from 'kysely';
import { type Scope, inSystem, visitClub } from '../../platform/database/scopes';
import type { Services } from '../../platform/services';
import { claimEntry } from './claims';
import { makeSignInSecrets } from './mail-sign-in';
import { NO_PASSWORD } from './passwords';
import { addAccount, markProved } from './registration';
import { rememberMember } from './sessions';

/** An account is the mailbox owner's if they proved the address, or the club lists it for its member. */
const accountAt = ({ db }: Scope, email: string) =>
  db
    .selectFrom('account')
    .select('id')
    .select(
      sql<boolean>`proved_email is not distinct from email or exists (
        select from member join list_entry entry using (club_id, federation_no)
        where account_id = account.id and confirmed and ended_at is null
          and lower(entry.email) = account.email)`.as('isOwners'),
    )
    .where('email', '=', email)
    .executeTakeFirst();

/** Anybody can type an address when registering. As after a reset, only its owner gets back in. */
async function lockOthersOut({ db }: Scope, id: string): Promise<void> {
  await db.updateTable('account').set({ passwordHash: NO_PASSWORD }).where('id', '=', id).execute();
  await db.deleteFrom('session').where('accountId', '=', id).execute();
}

interface Joining {
  clubId: string;
  federationNo: string;
  email: string;
  language: Language;
  personalToken: string;
}

/**
 * The member joins the account with that address, as in a household, or gets one without a password.
 * Only a new account gets a link to sign in with: an invitation must not open anybody else's profile.
 */
export const registerByPersonalLink = (services: Services, { email, ...claim }: Joining) =>
  inSystem(services, async (scope) => {
    const known = await accountAt(scope, email);
    const id = known?.id ?? randomUUID();
    if (!known) await addAccount(scope, { id, email, passwordHash: NO_PASSWORD });
    else if (!known.isOwners) await lockOthersOut(scope, id);
    await markProved(scope, id, email);
    const memberId = await visitClub(scope, claim.clubId, (club) => claimEntry(club, id, claim));
    await rememberMember(scope, id, memberId);
    const signInLink = known ? undefined : (await makeSignInSecrets(scope, email))?.link;
    return { memberId, signInLink };
  });
