import { HOUR } from '@clubmatch/domain/dates';
import { RESET_LINK_LIFETIME } from '@clubmatch/domain/joining';
import type { Language } from '@clubmatch/domain/languages';
import { type Scope, inSystem } from '../../platform/database/scopes';
import { digest } from '../../platform/digest';
import { defineJob } from '../../platform/jobs/job';
import { canMail, sendMail } from '../../platform/mail/mailer';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { defineThrottle } from '../../platform/throttle';
import { markProved } from './mailbox-owner';
import { accountAt } from './mailbox-owner';
import { resetMail } from './mails';
import { failuresOfAccount, hashPassword } from './passwords';
import { newToken } from './sessions';

export const resetMailsFor = defineThrottle('reset mails for', { tries: 5, per: HOUR });
const resetMailsFrom = defineThrottle('reset mails from', { tries: 200, per: HOUR });

export interface MailOrder {
  email: string;
  language: Language;
}

/** Undefined if no account has this address. */
export async function makeResetLink(scope: Scope, email: string) {
  const { db, now, services } = scope;
  const account = await accountAt(scope, email);
  if (!account) return undefined;
  const token = newToken();
  const expiresAt = new Date(now.getTime() + RESET_LINK_LIFETIME);
  await db
    .insertInto('resetToken')
    .values({ hash: digest(token), accountId: account.id, expiresAt })
    .execute();
  return `${services.settings.publicUrl}/reset-password?token=${token}`;
}

/**
 * The job makes the token, so that it never waits in the queue as plain text. It also looks the
 * account up, so that the request does the very same for an unknown address.
 */
export const mailResetLink = defineJob<MailOrder>(
  'mail reset link',
  async (services, { email, language }) => {
    const link = await inSystem(services, (scope) => makeResetLink(scope, email));
    if (link) await sendMail(services, email, resetMail(language, link));
  },
);

/** Queues a reset or sign-in mail. The two share their limits. */
export async function requestMail(
  services: Services,
  from: string,
  job: typeof mailResetLink,
  { email, language }: MailOrder,
): Promise<void> {
  if (!canMail(services)) throw new Refusal('cannot_mail');
  await resetMailsFrom.take(services, from);
  await resetMailsFor.take(services, email);
  await inSystem(services, (scope) => job.enqueue(scope, { email, language }));
}

/** After a change of password or address, nothing that was mailed before opens the account. */
export async function voidMailedLinks({ db }: Scope, accountId: string): Promise<void> {
  await db.deleteFrom('resetToken').where('accountId', '=', accountId).execute();
  await db.deleteFrom('signInMail').where('accountId', '=', accountId).execute();
}

const expired = () => new Refusal('reset_link_expired');

const ownerOf = ({ db, now }: Scope, token: string) =>
  db
    .selectFrom('resetToken')
    .select('accountId')
    .where('hash', '=', digest(token))
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(expired);

/** Ends the account's sign-ins and its other links. Answers with its address. */
export async function resetPassword(services: Services, token: string, password: string) {
  const { accountId } = await inSystem(services, (scope) => ownerOf(scope, token));
  const passwordHash = await hashPassword(password);
  return inSystem(services, async (scope) => {
    const { db } = scope;
    const account = await db
      .updateTable('account')
      .set({ passwordHash })
      .where('id', '=', accountId)
      .returning('email')
      .executeTakeFirstOrThrow(expired);
    // Again, now that the account is locked: of two simultaneous uses, one finds the link gone.
    await ownerOf(scope, token);
    await voidMailedLinks(scope, accountId);
    await db.deleteFrom('session').where('accountId', '=', accountId).execute();
    await markProved(scope, accountId, account.email);
    await failuresOfAccount.forget(scope, account.email);
    return account;
  });
}
