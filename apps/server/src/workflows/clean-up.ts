/** Keeps the privacy page's word on how long things are stored. */
import { DAY } from '@clubmatch/domain/dates';
import { KEPT_DAYS } from '@clubmatch/domain/privacy';
import { sql } from 'kysely';
import { type Scope, inClub, inSystem } from '../platform/database/scopes';
import { defineRecurringJob } from '../platform/jobs/job';
import { deleteAccount } from './erasure';

const limitOf = ({ now }: Scope, kind: keyof typeof KEPT_DAYS) =>
  new Date(now.getTime() - KEPT_DAYS[kind] * DAY);

async function eraseOldRecords(scope: Scope): Promise<void> {
  const { db } = scope;
  await db
    .deleteFrom('interestRequest')
    .where('createdAt', '<=', limitOf(scope, 'interestRequest'))
    .execute();
  await db.deleteFrom('adminAction').where('createdAt', '<=', limitOf(scope, 'adminLog')).execute();
  await db
    .updateTable('message')
    .set({ body: null })
    .where('body', 'is not', null)
    .where('sentAt', '<=', limitOf(scope, 'messages'))
    .execute();
}

const isOldException = (scope: Scope) =>
  sql<boolean>`last_date <= ${limitOf(scope, 'availabilityException').toISOString().slice(0, 10)}`;

const clubsWithOldExceptions = (scope: Scope) =>
  scope.db
    .selectFrom('availabilityException')
    .select('clubId')
    .distinct()
    .where(isOldException(scope))
    .execute();

const accountsWithoutClub = (scope: Scope) =>
  scope.db
    .selectFrom('account')
    .leftJoin('member', 'member.accountId', 'account.id')
    .select('account.id')
    .groupBy('account.id')
    .having(
      sql<boolean>`count(member.id) = count(ended_at)
        and coalesce(max(ended_at), account.created_at) <= ${limitOf(scope, 'accountWithoutClub')}`,
    );

export const cleanUp = defineRecurringJob('clean up', DAY, async (services) => {
  await inSystem(services, eraseOldRecords);
  // Club by club, since a change to availability takes its club's lock.
  for (const { clubId } of await inSystem(services, clubsWithOldExceptions)) {
    await inClub(services, clubId, 'write', (scope) =>
      scope.db.deleteFrom('availabilityException').where(isOldException(scope)).execute(),
    );
  }
  for (const { id } of await inSystem(services, (scope) => accountsWithoutClub(scope).execute())) {
    await inSystem(services, async (scope) => {
      const stillWithout = accountsWithoutClub(scope).where('account.id', '=', id);
      if (await stillWithout.executeTakeFirst()) await deleteAccount(scope, id);
    });
  }
});
