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
import { takeOverIfUnconfirmed } from './mailbox-owner';
import { signInMail } from './mails';
import type { MailOrder } from './password-reset';
import { type Grant, type Visitor, newToken, openSession } from './sessions';
import { hashCode, newCode } from './short-codes';

const guesses = defineThrottle('sign-in code guesses', { tries: 10, per: 15 * MINUTE });

/** Undefined if no account has this address. */
export async function makeSignInSecrets({ db, now, services }: Scope, email: string) {
  const account = await db
    .selectFrom('account')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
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
  return { code, link: `${services.settings.publicUrl}/sign-in-link?token=${token}` };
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
    await takeOverIfUnconfirmed(scope, accountId);
    // A new address voids these mails, so this one reached the address that the account has now.
    const account = await db
      .updateTable('account')
      .set((row) => ({ provedEmail: row.ref('email') }))
      .where('id', '=', accountId)
      .returning(['id', 'passwordHash'])
      .executeTakeFirstOrThrow();
    if (email) await guesses.forget(scope, email);
    return openSession(scope, account, visitor);
  });
}
