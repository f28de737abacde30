import { inSystem } from './database/scopes';
import type { Services } from './services';

/** A key that the first process to need it makes, and that all processes then share. */
export function sharedSecret(
  services: Services,
  name: string,
  make: () => string,
): Promise<string> {
  return inSystem(services, async ({ db }) => {
    const known = await db
      .selectFrom('serverSecret')
      .select('value')
      .where('name', '=', name)
      .executeTakeFirst();
    if (known) return known.value;
    const secret = await db
      .insertInto('serverSecret')
      .values({ name, value: make() })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
      .returning('value')
      .executeTakeFirstOrThrow();
    return secret.value;
  });
}
