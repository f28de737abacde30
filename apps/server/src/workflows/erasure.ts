/** Deleting an account, or one of its memberships. What others played with the member stays. */
import { MINUTE } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import { membershipsOf } from '../features/accounts/memberships';
import { resetMailsFor } from '../features/accounts/password-reset';
import { forgetChangesOf } from '../features/imports/member-history';
import { endMembership, isFormerMember } from '../features/members/list';
import { clearGenderAndRatings } from '../features/members/saving';
import { forgetActs } from '../features/notifications/forgetting';
import { type ClubScope, type Scope, inClub, visitClub } from '../platform/database/scopes';
import { defineJob } from '../platform/jobs/job';
import { Refusal } from '../platform/refusal';
import { eraseBelongings } from './belongings';
import { settleDeparture } from './departures';

const STRAGGLERS_AFTER = 5 * MINUTE;

type Held = Awaited<ReturnType<typeof membershipsOf>>[number];

/** A last admin needs no successor where nobody can take over: alone, or in a club that is shut. */
async function stepDown({ db }: ClubScope, { memberId, federationNo, clubName }: Held) {
  const first = await db
    .selectFrom('activeMember')
    .select(['id', 'isAdmin', sql<boolean>`(select affiliated from club)`.as('affiliated')])
    .orderBy('isAdmin', 'desc')
    .orderBy(sql`id = ${memberId}`, 'desc')
    .limit(2)
    .execute();
  const [admin, next] = first;
  if (admin?.id === memberId && admin.isAdmin) {
    if (!next || (!next.isAdmin && !next.affiliated)) return;
    if (!next.isAdmin) throw new Refusal('successor_needed', { values: { club: clubName } });
  }
  await db
    .updateTable('listEntry')
    .set({ isAdmin: false })
    .where('federationNo', '=', federationNo)
    .where('isAdmin', '=', true)
    .execute();
}

async function eraseInClub(scope: ClubScope, held: Held): Promise<void> {
  const { db } = scope;
  const { memberId, federationNo } = held;
  // Read again under the club's lock: an admin may have released the number meanwhile.
  if (!(await isFormerMember(scope, memberId))) {
    if (held.confirmed) await stepDown(scope, held);
    // First, so that nothing that tells the others can carry the name.
    await endMembership(scope, memberId);
    await settleDeparture(scope, [memberId]);
    if (held.confirmed) {
      await clearGenderAndRatings(scope, federationNo);
      await forgetChangesOf(scope, federationNo);
    }
  }
  await eraseBelongings(scope, memberId);
  await forgetActs(scope, memberId);
  await db
    .updateTable('member')
    .set({ accountId: null, consent: null, hidden: false })
    .where('id', '=', memberId)
    .execute();
  // The log names an entry as "Name (number)". The number is enough for the club's own record.
  await db
    .updateTable('adminAction')
    .set({ details: federationNo })
    .where('details', 'like', `% (${federationNo})`)
    .execute();
}

/** A message does not wait for the club's lock, so one may have been under way. */
export const eraseStragglers = defineJob<Pick<Held, 'clubId' | 'memberId'>>(
  'erase stragglers',
  (services, { clubId, memberId }) =>
    inClub(services, clubId, 'write', (scope) => eraseBelongings(scope, memberId)),
);

/** In a system scope. They come in the order of their clubs, which is the order of the locks. */
export async function eraseMemberships(scope: Scope, memberships: Held[]): Promise<void> {
  for (const held of memberships) {
    const { clubId, memberId } = held;
    await visitClub(scope, clubId, (club) => eraseInClub(club, held));
    await scope.db
      .deleteFrom('session')
      .where('clubId', '=', clubId)
      .where('memberId', '=', memberId)
      .execute();
    const later = new Date(scope.now.getTime() + STRAGGLERS_AFTER);
    eraseStragglers.enqueue(scope, { clubId, memberId }, later);
  }
}

/** In a system scope. */
export async function deleteAccount(scope: Scope, accountId: string): Promise<void> {
  const { db } = scope;
  await eraseMemberships(scope, await membershipsOf(scope, accountId));
  const deleted = await db
    .deleteFrom('account')
    .where('id', '=', accountId)
    .returning('email')
    .executeTakeFirst();
  if (!deleted) return;
  await resetMailsFor.forget(scope, deleted.email);
  await db.deleteFrom('interestRequest').where('email', '=', deleted.email).execute();
  await sql`
    delete from job
    where payload ->> 'email' = ${deleted.email} or payload ->> 'accountId' = ${accountId}`.execute(
    db,
  );
}
