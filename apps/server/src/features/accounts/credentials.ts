/** Changes to an account's password and address. Each asks for the password, or a mailed code. */
import type { Language } from '@clubmatch/domain/languages';
import { sql } from 'kysely';
import { type MemberScope, type Scope, inSystem } from '../../platform/database/scopes';
import { defineJob } from '../../platform/jobs/job';
import { canMail, sendMail } from '../../platform/mail/mailer';
import { Refusal, refuseOn } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { defineThrottle } from '../../platform/throttle';
import { HOUR } from '@clubmatch/domain/dates';
import { emailChangedMail } from './mails';
import { voidMailedLinks } from './password-reset';
import { NO_PASSWORD, authenticate, hashPassword, useUpCode } from './passwords';
import { refuseOtherAdmin } from './shared-admins';
import { endOtherSignIns } from './sign-ins';

export type Caller = Omit<MemberScope, 'db'>;

/** Each change mails somebody, and each refusal tells that an address has an account. */
export const emailChanges = defineThrottle('address changes of', { tries: 10, per: HOUR });

export const readAccount = ({ db }: Scope, accountId: string) =>
  db
    .selectFrom('account')
    .select(['email', 'createdAt', 'rulesAcceptedAt'])
    .select(sql<boolean>`password_hash <> ${NO_PASSWORD}`.as('hasPassword'))
    .select(sql<boolean>`proved_email is not distinct from email`.as('emailProved'))
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(() => new Refusal('signed_out'));

export async function confirmPassword(
  { services, accountId }: Caller,
  from: string,
  password: string,
) {
  const { email } = await inSystem(services, (scope) => readAccount(scope, accountId));
  const account = await authenticate(services, from, { email, password }, { orMailedCode: true });
  if (!account) throw new Refusal('wrong_password');
  return { ...account, email };
}

/** For work that opens or erases one of the account's members, who may be an admin. */
export async function actOnMember(
  caller: Caller,
  from: string,
  { memberId, password }: { memberId?: string; password?: string },
  work: (scope: Scope) => Promise<void>,
): Promise<void> {
  const shown = password && { ...(await confirmPassword(caller, from, password)), password };
  await inSystem(caller.services, async (scope) => {
    if (shown) await useUpCode(scope, shown);
    else if (memberId) await refuseOtherAdmin(scope, caller, memberId);
    await work(scope);
  });
}

/** Refuses if a reset has replaced the password since it was checked. */
async function change(
  scope: Scope,
  checked: { id: string; passwordHash: string },
  values: { passwordHash: string } | { email: string; provedEmail: null },
): Promise<void> {
  await scope.db
    .updateTable('account')
    .set(values)
    .where('id', '=', checked.id)
    .where('passwordHash', '=', checked.passwordHash)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('wrong_password'))
    .catch(refuseOn({ account_email_key: 'email_in_use' }));
  await voidMailedLinks(scope, checked.id);
}

export async function changePassword(
  caller: Caller,
  from: string,
  { password, newPassword }: { password: string; newPassword: string },
): Promise<void> {
  const account = await confirmPassword(caller, from, password);
  const passwordHash = await hashPassword(newPassword);
  await inSystem(caller.services, async (scope) => {
    await change(scope, account, { passwordHash });
    await endOtherSignIns(scope, caller);
  });
}

export const mailEmailChanged = defineJob<{ accountId: string; to: string; language: Language }>(
  'mail address changed',
  (services: Services, { to, language }) => sendMail(services, to, emailChangedMail(language)),
);

/**
 * An address that was mistyped gets no code. Without a password, the sign-in is all there is to
 * show.
 */
async function withNothingToShow(caller: Caller) {
  const { services, accountId } = caller;
  const { email, hasPassword, emailProved } = await inSystem(services, (scope) =>
    readAccount(scope, accountId),
  );
  if (hasPassword || emailProved) throw new Refusal('wrong_password');
  await inSystem(services, (scope) => refuseOtherAdmin(scope, caller));
  return { id: accountId, passwordHash: NO_PASSWORD, email };
}

export async function changeEmail(
  caller: Caller,
  from: string,
  { email, password, language }: { email: string; password?: string; language: Language },
): Promise<void> {
  const { services, accountId } = caller;
  const account = await (password
    ? confirmPassword(caller, from, password)
    : withNothingToShow(caller));
  if (email === account.email) return;
  await emailChanges.take(services, accountId);
  await inSystem(services, async (scope) => {
    await change(scope, account, { email, provedEmail: null });
    if (canMail(services))
      mailEmailChanged.enqueue(scope, { accountId, to: account.email, language });
  });
}
