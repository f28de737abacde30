import { hash } from '@node-rs/argon2';
import { inSystem } from '../platform/database/scopes';
import type { Services } from '../platform/services';

/** A built member has no password, since hashing is slow. This lets one sign in for real. */
export async function givePassword(
  services: Services,
  { accountId, email }: { accountId: string; email: string },
  password: string,
): Promise<void> {
  const passwordHash = await hash(password);
  await inSystem(services, ({ db }) =>
    db.updateTable('account').set({ email, passwordHash }).where('id', '=', accountId).execute(),
  );
}
