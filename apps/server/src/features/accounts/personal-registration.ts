/** Registering through a personal link, which proves both the number and the address. */
import { randomUUID } from 'node:crypto';
import type { Language } from '@clubmatch/domain/languages';
import { inSystem, visitClub } from '../../platform/database/scopes';
import type { Services } from '../../platform/services';
import { claimEntry } from './claims';
import { makeSignInSecrets } from './mail-sign-in';
import { handToMailboxOwner, markProved } from './mailbox-owner';
import { NO_PASSWORD } from './passwords';
import { addAccount } from './registration';
import { rememberMember } from './sessions';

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
    const known = await handToMailboxOwner(scope, email);
    const id = known?.id ?? randomUUID();
    if (!known) await addAccount(scope, { id, email, passwordHash: NO_PASSWORD });
    await markProved(scope, id, email);
    const memberId = await visitClub(scope, claim.clubId, (club) => claimEntry(club, id, claim));
    await rememberMember(scope, id, memberId);
    const signInLink = known ? undefined : (await makeSignInSecrets(scope, email))?.link;
    return { memberId, signInLink };
  });
