import type { InterestForm } from '@clubmatch/contract/clubs';
import { HOUR } from '@clubmatch/domain/dates';
import { type Scope, inSystem } from '../../platform/database/scopes';
import type { Services } from '../../platform/services';
import { defineThrottle } from '../../platform/throttle';

const requests = defineThrottle('interest requests', { tries: 100, per: HOUR });

/** Sent again under the same id, a request replaces the earlier one. */
export async function registerInterest(
  services: Services,
  from: string,
  { id, clubName, city, email }: typeof InterestForm.infer & { id: string },
): Promise<void> {
  await requests.take(services, from);
  await inSystem(services, ({ db, now }) =>
    db
      .insertInto('interestRequest')
      .values({ id, clubName, city, email, createdAt: now })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ clubName, city, email }))
      .execute(),
  );
}

export const listInterest = ({ db }: Scope) =>
  db.selectFrom('interestRequest').selectAll().orderBy('createdAt', 'desc').execute();
