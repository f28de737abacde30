import { randomUUID } from 'node:crypto';
import type { Registration } from '@clubmatch/contract/accounts';
import { HOUR } from '@clubmatch/domain/dates';
import { type Scope, inSystem, visitClub } from '../../platform/database/scopes';
import { Refusal, refuseOn } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { defineThrottle } from '../../platform/throttle';
import { mailProofLink } from '../notifications/mail/proving';
import { findClaimCode } from './claim-codes';
import { claimEntry, countGuess } from './claims';
import { handToMailboxOwner, markProved } from './mailbox-owner';
import { authenticate, hashOrNone, useUpCode } from './passwords';
import { type Grant, type Visitor, openSession, rememberMember } from './sessions';
import { lookUp, theUnclaimed } from './verify-member';

/** Each costs a hash, and each refusal may tell that an address has an account. */
const registrationsFrom = defineThrottle('registrations from', { tries: 500, per: HOUR });

/** A new account, or the one that has this address and password: a household's, or after a move. */
async function accountFor(services: Services, from: string, { email, password }: Registration) {
  const taken = await inSystem(services, ({ db }) =>
    db.selectFrom('account').select('id').where('email', '=', email).executeTakeFirst(),
  );
  if (!taken)
    return { id: randomUUID(), passwordHash: await hashOrNone(services, password), isNew: true };
  const account =
    password && (await authenticate(services, from, { email, password }, { orMailedCode: true }));
  if (!account) throw new Refusal('email_taken');
  return { ...account, isNew: false };
}

/** For somebody who has just accepted the house rules. */
export async function addAccount(
  { db, now }: Scope,
  account: { id: string; email: string; passwordHash: string },
): Promise<void> {
  await db
    .insertInto('account')
    .values({ ...account, rulesAcceptedAt: now, createdAt: now })
    .execute()
    .catch(refuseOn({ account_email_key: 'email_taken' }));
}

export async function register(
  services: Services,
  visitor: Visitor,
  form: Registration,
): Promise<Grant> {
  const from = visitor.network;
  const { email, password, code } = form;
  const listing = theUnclaimed(await lookUp(services, from, form));
  const { clubId } = listing;
  await registrationsFrom.take(services, from);
  await countGuess(services, listing, code);
  const account = await accountFor(services, from, form);

  return inSystem(services, async (scope) => {
    const { id, passwordHash } = account;
    if (account.isNew) await addAccount(scope, { id, email, passwordHash });
    const byCode = await useUpCode(scope, { email, password: password ?? '' });
    const owned = byCode ? await handToMailboxOwner(scope, email) : undefined;
    const { memberId, codeWentTo } = await visitClub(scope, clubId, async (club) => ({
      codeWentTo: code && (await findClaimCode(club, listing, code))?.mailedTo,
      memberId: await claimEntry(club, id, form),
    }));
    // Without a password the address is the only way back in, so a slip in it must show today.
    if (codeWentTo?.toLowerCase() === email) await markProved(scope, id, email);
    else if (!password) mailProofLink.enqueue(scope, { clubId, memberId });
    await rememberMember(scope, id, memberId);
    return openSession(scope, owned ?? account, visitor);
  });
}
