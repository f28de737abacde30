/** Signing in without a password: with the link or the code in a mail. */
import type { MailedProof } from '@clubmatch/contract/accounts';
import { MINUTE } from '@clubmatch/domain/dates';
import { SIGN_IN_MAIL_LIFETIME } from '@clubmatch/domain/joining';
import { type Scope, inSystem } from '../../platform/database/scopes';
import { digest } from '../../platform/digest';
import { defineJob } from '../../platform/jobs/job';
import { sendMail } from '../../platform/mail/mailer';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { defineThrottle } from '../../platform/throttle';
import { accountAt, handToMailboxOwner } from './mailbox-owner';
import { signInMail } from './mails';
import type { MailOrder } from './password-reset';
import { type Grant, type Visitor, newToken, openSession } from './sessions';
import { hashCode, newCode } from './short-codes';

const guesses = defineThrottle('sign-in code guesses', { tries: 10, per: 15 * MINUTE });

/** Undefined if no account has this address. */
export async function makeSignInSecrets(scope: Scope, email: string) {
  const { db, now, services } = scope;
  const account = await accountAt(scope, email);
  if (!account) return undefined;
  const [token, code] = [newToken(), newCode()];
  await db
    .insertInto('signInMail')
    .values({
      tokenHash: digest(token),
      codeHash: hashCode(email, code),
      accountId: account.id,
      expiresAt: new Date(now.getTime() + SIGN_IN_MAIL_LIFETIME),
    })
    .execute();
  const link = `${services.settings.publicUrl}/sign-in-link?token=${token}`;
  return { code, link, shutsOthersOut: !account.isOwners };
}

/** As for a reset link, the job makes the secrets and looks the account up. */
export const mailSignIn = defineJob<MailOrder>(
  'mail sign-in',
  async (services, { email, language }) => {
    const secrets = await inSystem(services, (scope) => makeSignInSecrets(scope, email));
    if (secrets) await sendMail(services, email, signInMail(language, secrets));
  },
);

/** Uses up one mail. The account's other mails stay good, since each may be for another device. */
export async function signInByMail(
  services: Services,
  visitor: Visitor,
  { token, email, code }: MailedProof,
): Promise<Grant> {
  if (email) await guesses.take(services, email);
  return inSystem(services, async (scope) => {
    const { db, now } = scope;
    const mails = db.deleteFrom('signInMail').where('expiresAt', '>', now).returning('accountId');
    const { accountId } = await (
      email
        ? mails.where('codeHash', '=', hashCode(email, code ?? ''))
        : mails.where('tokenHash', '=', digest(token ?? ''))
    ).executeTakeFirstOrThrow(() => new Refusal(email ? 'wrong_claim_code' : 'reset_link_expired'));
    // A new address voids these mails, so this one reached the address that the account has now.
    const reached = await db
      .selectFrom('account')
      .select('email')
      .where('id', '=', accountId)
      .forUpdate()
      .executeTakeFirstOrThrow();
    const account = await handToMailboxOwner(scope, reached.email);
    if (!account) throw new Refusal('reset_link_expired');
    if (email) await guesses.forget(scope, email);
    return openSession(scope, account, visitor);
  });
}
