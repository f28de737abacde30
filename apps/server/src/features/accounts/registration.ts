import { randomUUID } from 'node:crypto';
import type { Registration } from '@clubmatch/contract/accounts';
import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import { type ClubScope, inSystem, visitClub } from '../../platform/database/scopes';
import { Refusal, refuseOn } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { defineThrottle } from '../../platform/throttle';
import { tellAdmins } from '../clubs/admin-log';
import { spendCodes } from './claim-codes';
import { type Credentials, authenticate, hashPassword } from './passwords';
import { type Grant, type Visitor, liveMemberships, openSession } from './sessions';
import { type Listing, entryKey, listingsOf, lookUp, theUnclaimed } from './verify-member';

const guesses = defineThrottle('claim code guesses', { tries: 10, per: 15 * MINUTE });
/** Each costs a hash, and each refusal may tell that an address has an account. */
const registrationsFrom = defineThrottle('registrations from', { tries: 500, per: HOUR });

/** A new account, or the one of somebody who has no club left: a released number, or a move. */
async function accountFor(services: Services, from: string, credentials: Credentials) {
  const { taken, inUse } = await inSystem(services, async (scope) => {
    const taken = await scope.db
      .selectFrom('account')
      .select('id')
      .where('email', '=', credentials.email)
      .executeTakeFirst();
    const inUse =
      taken && (await liveMemberships(scope).where('accountId', '=', taken.id).executeTakeFirst());
    return { taken, inUse };
  });
  if (!taken) {
    return {
      id: randomUUID(),
      passwordHash: await hashPassword(credentials.password),
      isNew: true,
    };
  }
  const account = !inUse && (await authenticate(services, from, credentials));
  if (!account) throw new Refusal('email_taken');
  return { ...account, isNew: false };
}

export async function countGuess(services: Services, listing: Listing, code: string | undefined) {
  if (listing.needsCode || code) await guesses.take(services, entryKey(listing));
}

export async function claimEntry(
  scope: ClubScope,
  accountId: string,
  form: Pick<Registration, 'federationNo' | 'code' | 'language'>,
): Promise<void> {
  // Again, now that the club is locked.
  const listing = theUnclaimed(await listingsOf(scope, form));
  const claimedWithCode = await spendCodes(scope, listing, form.code ?? '');
  if (!claimedWithCode && (listing.needsCode || form.code)) throw new Refusal('wrong_claim_code');
  await scope.db
    .insertInto('member')
    .values({
      accountId,
      federationNo: listing.federationNo,
      displayName: listing.fullName,
      language: form.language,
      claimedWithCode,
      createdAt: scope.now,
    })
    .execute()
    .catch(refuseOn({ member_of_club_once: 'email_taken' }));
  await tellAdmins(scope);
}

export async function register(
  services: Services,
  visitor: Visitor,
  form: Registration,
): Promise<Grant> {
  const from = visitor.network;
  const listing = theUnclaimed(await lookUp(services, from, form));
  await registrationsFrom.take(services, from);
  await countGuess(services, listing, form.code);
  const account = await accountFor(services, from, form);

  return inSystem(services, async (scope) => {
    const { id, passwordHash } = account;
    if (account.isNew) {
      await scope.db
        .insertInto('account')
        .values({
          id,
          email: form.email,
          passwordHash,
          rulesAcceptedAt: scope.now,
          createdAt: scope.now,
        })
        .execute()
        .catch(refuseOn({ account_email_key: 'email_taken' }));
    }
    await visitClub(scope, listing.clubId, (club) => claimEntry(club, id, form));
    return openSession(scope, account, visitor);
  });
}
