import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { MINUTE } from '@clubmatch/domain/dates';
import { type Scope, inSystem } from '../../platform/database/scopes';
import { canMail } from '../../platform/mail/mailer';
import { Refusal } from '../../platform/refusal';
import { type Services, perServer } from '../../platform/services';
import { defineThrottle } from '../../platform/throttle';
import { hashCode } from './short-codes';

export const failuresOfAccount = defineThrottle('wrong passwords for', {
  tries: 10,
  per: 15 * MINUTE,
});
/** Wide enough for a whole clubhouse behind one address. */
const failuresFrom = defineThrottle('wrong passwords from', { tries: 500, per: 15 * MINUTE });

// Keyboards differ in how they compose an é.
const canonical = (password: string) => password.normalize('NFKC');

/** Argon2id. It is slow on purpose, so never call it inside a transaction. */
export const hashPassword = (password: string) =>
  hash(canonical(password), { memoryCost: 19 * 1024, timeCost: 2 });

/** What an account holds in place of a hash, if it signs in by mail alone. */
export const NO_PASSWORD = '';

/** For a new account. Without mail, a password is the only way back in. */
export async function hashOrNone(services: Services, password: string | undefined) {
  if (password) return hashPassword(password);
  if (!canMail(services)) throw new Refusal('password_needed');
  return NO_PASSWORD;
}

/** Checked for an unknown address, so that the answer takes as long as for a known one. */
const decoy = perServer(() => hashPassword(randomUUID()));

export interface Credentials {
  email: string;
  password: string;
}

const isMailedCode = ({ db, now }: Scope, { email, password }: Credentials) =>
  db
    .selectFrom('signInMail')
    .select('accountId')
    .where('codeHash', '=', hashCode(email, password))
    .where('expiresAt', '>', now)
    .executeTakeFirst();

/**
 * Part of the act's own transaction, so that a refusal for another reason costs no new mail. Answers
 * with whether the password was a mailed code.
 */
export async function useUpCode({ db }: Scope, { email, password }: Credentials): Promise<boolean> {
  const used = await db
    .deleteFrom('signInMail')
    .where('codeHash', '=', hashCode(email, password))
    .returning('accountId')
    .execute();
  return used.length > 0;
}

/**
 * The account that these credentials open, if any. With `orMailedCode`, the code of a sign-in mail
 * counts as its password. Failures are throttled.
 */
export async function authenticate(
  services: Services,
  from: string,
  { email, password }: Credentials,
  { orMailedCode = false } = {},
) {
  await failuresFrom.take(services, from);
  await failuresOfAccount.take(services, email);
  const account = await inSystem(services, ({ db }) =>
    db
      .selectFrom('account')
      .select(['id', 'passwordHash'])
      .where('email', '=', email)
      .executeTakeFirst(),
  );
  const expected = account?.passwordHash || (await decoy(services));
  const isRight =
    (await verify(expected, canonical(password))) ||
    (orMailedCode &&
      (await inSystem(services, (scope) => isMailedCode(scope, { email, password }))));
  if (!isRight) return undefined;
  await inSystem(services, async (scope) => {
    await failuresFrom.giveBack(scope, from);
    await failuresOfAccount.forget(scope, email);
  });
  return account;
}
