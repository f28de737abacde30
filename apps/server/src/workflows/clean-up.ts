/** Erases what has been stored for as long as the privacy page allows. */
import { DAY } from '@clubmatch/domain/dates';
import { KEPT_DAYS } from '@clubmatch/domain/privacy';
import { sql } from 'kysely';
import { type Scope, inClub, inSystem } from '../platform/database/scopes';
import { defineRecurringJob } from '../platform/jobs/job';
import { trustedNow } from '../platform/trusted-time';
import { deleteAccount } from './erasure';

/** What is this old or older has been kept long enough. */
type LimitOf = (kind: keyof typeof KEPT_DAYS) => Date;

async function eraseOldRecords({ db }: Scope, limitOf: LimitOf): Promise<void> {
  await db
    .deleteFrom('interestRequest')
    .where('createdAt', '<=', limitOf('interestRequest'))
    .execute();
  await db.deleteFrom('mailLink').where('createdAt', '<=', limitOf('notices')).execute();
  await db.deleteFrom('personalLink').where('createdAt', '<=', limitOf('notices')).execute();
  await db.deleteFrom('playInvite').where('createdAt', '<=', limitOf('notices')).execute();
  const pinLimit = limitOf('notices').toISOString().slice(0, 10);
  await db.deleteFrom('announcement').where('pinnedUntil', '<=', pinLimit).execute();
  await db.deleteFrom('notice').where('createdAt', '<=', limitOf('notices')).execute();
  // A message's id is as old as the message, and its fingerprint goes with the text.
  await db.deleteFrom('clientId').where('usedAt', '<=', limitOf('messages')).execute();
  await db.deleteFrom('adminAction').where('createdAt', '<=', limitOf('adminLog')).execute();
  await db
    .updateTable('message')
    .set({ body: null })
    .where('body', 'is not', null)
    .where('sentAt', '<=', limitOf('messages'))
    .execute();
}

const isOldException = (limitOf: LimitOf) =>
  sql<boolean>`last_date <= ${limitOf('availabilityException').toISOString().slice(0, 10)}`;

const clubsWithOldExceptions = (scope: Scope, limitOf: LimitOf) =>
  scope.db
    .selectFrom('availabilityException')
    .select('clubId')
    .distinct()
    .where(isOldException(limitOf))
    .execute();

const accountsWithoutClub = (scope: Scope, limitOf: LimitOf) =>
  scope.db
    .selectFrom('account')
    .leftJoin('member', 'member.accountId', 'account.id')
    .select('account.id')
    .groupBy('account.id')
    .having(
      sql<boolean>`count(member.id) = count(ended_at)
        and coalesce(max(ended_at), account.created_at) <= ${limitOf('accountWithoutClub')}`,
    );

export const cleanUp = defineRecurringJob('clean up', DAY, async (services) => {
  const now = await trustedNow(services);
  const limitOf: LimitOf = (kind) => new Date(now.getTime() - KEPT_DAYS[kind] * DAY);
  await inSystem(services, (scope) => eraseOldRecords(scope, limitOf));
  // Club by club, since a change to availability takes its club's lock.
  for (const { clubId } of await inSystem(services, (scope) =>
    clubsWithOldExceptions(scope, limitOf),
  )) {
    await inClub(services, clubId, 'write', (scope) =>
      scope.db.deleteFrom('availabilityException').where(isOldException(limitOf)).execute(),
    );
  }
  for (const { id } of await inSystem(services, (scope) =>
    accountsWithoutClub(scope, limitOf).execute(),
  )) {
    await inSystem(services, async (scope) => {
      const stillWithout = accountsWithoutClub(scope, limitOf).where('account.id', '=', id);
      if (await stillWithout.executeTakeFirst()) await deleteAccount(scope, id);
    });
  }
});
