import { randomUUID } from 'node:crypto';
import type { Registration } from '@clubmatch/contract/accounts';
import { HOUR } from '@clubmatch/domain/dates';
import { inSystem, visitClub } from '../../platform/database/scopes';
import { Refusal, refuseOn } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { defineThrottle } from '../../platform/throttle';
import { claimEntry, countGuess } from './claims';
import { type Credentials, authenticate, hashPassword } from './passwords';
import { type Grant, type Visitor, openSession, rememberMember } from './sessions';
import { lookUp, theUnclaimed } from './verify-member';

/** Each costs a hash, and each refusal may tell that an address has an account. */
const registrationsFrom = defineThrottle('registrations from', { tries: 500, per: HOUR });

/** A new account, or the one that has this address and password: a household's, or after a move. */
async function accountFor(services: Services, from: string, credentials: Credentials) {
  const taken = await inSystem(services, ({ db }) =>
    db.selectFrom('account').select('id').where('email', '=', credentials.email).executeTakeFirst(),
  );
  if (!taken) {
    return {
      id: randomUUID(),
      passwordHash: await hashPassword(credentials.password),
      isNew: true,
    };
  }
  const account = await authenticate(services, from, credentials);
  if (!account) throw new Refusal('email_taken');
  return { ...account, isNew: false };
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
    const memberId = await visitClub(scope, listing.clubId, (club) => claimEntry(club, id, form));
    await rememberMember(scope, id, memberId);
    return openSession(scope, account, visitor);
  });
}
