/** Deleting an account, or one of its memberships. What others played with the member stays. */
import { topics } from '@clubmatch/contract/live';
import { sql } from 'kysely';
import { membershipsOf } from '../features/accounts/memberships';
import { tellAdmins } from '../features/clubs/admin-log';
import { endMembership } from '../features/members/list';
import { type ClubScope, type Scope, visitClub } from '../platform/database/scopes';
import { announce } from '../platform/live/announce';
import { Refusal } from '../platform/refusal';
import { eraseBelongings } from './belongings';
import { settleDeparture } from './member-leaves';

type Held = Awaited<ReturnType<typeof membershipsOf>>[number];

/** A push waits in the queue with its words, and afterwards with the devices that it went to. */
async function forgetPushes({ db }: Scope, { clubId, memberId }: Held): Promise<void> {
  await sql`
    with traces as (
      select display_name as trace from member where (club_id, id) = (${clubId}, ${memberId})
      union select address from push_device join session on session.id = session_id
        where (session.club_id, member_id) = (${clubId}, ${memberId})
    )
    delete from job
    where coalesce(payload -> 'delivery', payload) @> jsonb_build_object('clubId', ${clubId}::text)
      and exists (
        select from jsonb_path_query(payload, 'strict $.** ? (exists(@.title) || exists(@.address))') part,
          jsonb_each_text(part) field
        where exists (select from traces where strpos(field.value, trace) > 0)
          or field.value in (
            select body from message where (club_id, sender_id) = (${clubId}, ${memberId}))
      )`.execute(db);
}

/** A club's only member may leave as its last admin: there is nobody to hand it to. */
async function stepDown({ db }: ClubScope, { memberId, federationNo, clubName }: Held) {
  const first = await db
    .selectFrom('activeMember')
    .select(['id', 'isAdmin'])
    .orderBy('isAdmin', 'desc')
    .orderBy(sql`id = ${memberId}`, 'desc')
    .limit(2)
    .execute();
  const [admin, next] = first;
  if (admin?.id === memberId && admin.isAdmin) {
    if (!next) return;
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
  if (await endable(scope, memberId)) {
    await stepDown(scope, held);
    // First, so that nothing that tells the others can carry the name.
    await endMembership(scope, memberId);
    await settleDeparture(scope, [memberId]);
  }
  await eraseBelongings(scope, memberId);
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
  await announce(scope, [...topics]);
  await tellAdmins(scope);
}

const endable = ({ db }: ClubScope, memberId: string) =>
  db
    .selectFrom('member')
    .select('id')
    .where('id', '=', memberId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();

/** In a system scope. They come in the order of their clubs, which is the order of the locks. */
export async function eraseMemberships(scope: Scope, memberships: Held[]): Promise<void> {
  for (const held of memberships) {
    // With the lock in hand, nobody can queue another push with the name.
    await visitClub(scope, held.clubId, () => Promise.resolve());
    await forgetPushes(scope, held);
    await visitClub(scope, held.clubId, (club) => eraseInClub(club, held));
    await scope.db
      .deleteFrom('session')
      .where('clubId', '=', held.clubId)
      .where('memberId', '=', held.memberId)
      .execute();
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
  await db.deleteFrom('interestRequest').where('email', '=', deleted.email).execute();
  await sql`
    delete from job
    where payload ->> 'email' = ${deleted.email} or payload ->> 'accountId' = ${accountId}`.execute(
    db,
  );
}
