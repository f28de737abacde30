import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { MINUTE } from '@clubmatch/domain/dates';
import { inSystem } from '../../platform/database/scopes';
import { type Services, perServer } from '../../platform/services';
import { defineThrottle } from '../../platform/throttle';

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

/** Checked for an unknown address, so that the answer takes as long as for a known one. */
const decoy = perServer(() => hashPassword(randomUUID()));

export interface Credentials {
  email: string;
  password: string;
}

/** The account that these credentials open, if any. Failures are throttled. */
export async function authenticate(
  services: Services,
  from: string,
  { email, password }: Credentials,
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
  if (!(await verify(expected, canonical(password)))) return undefined;
  await inSystem(services, async (scope) => {
    await failuresFrom.giveBack(scope, from);
    await failuresOfAccount.forget(scope, email);
  });
  return account;
}
