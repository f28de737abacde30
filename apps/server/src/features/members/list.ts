/** Changes to a club's member list. */
import type { EntryForm } from '@clubmatch/contract/members';
import { wallTime } from '@clubmatch/domain/zone';
import type { ClubScope } from '../../platform/database/scopes';
import { Refusal, notFound, refuseOn } from '../../platform/refusal';
import { logAdminAction, readAdminIds } from '../clubs/admin-log';
import { readEntry } from './entries';
import { type WholeEntry, whoLosesReach, writeEntries } from './saving';

type Named = Pick<EntryForm, 'federationNo' | 'fullName'>;

/** An entry in the log of admin actions. */
export const nameAndNumber = ({ fullName, federationNo }: Named) => `${fullName} (${federationNo})`;

/**
 * Refuses a change that leaves nobody who can run the club. An admin who has yet to register
 * cannot.
 */
async function keepingAnAdmin<T>(scope: ClubScope, change: () => Promise<T>): Promise<T> {
  const hasOne = async () => (await readAdminIds(scope)).length > 0;
  const hadOne = await hasOne();
  const result = await change();
  if (hadOne && !(await hasOne())) throw new Refusal('last_admin');
  return result;
}

/**
 * Adds and changes any number of entries. An inactive one is no admin any more. Answers with the
 * members who became inactive, or whose new birth date puts clubmates out of their reach. The
 * caller settles their departure.
 */
export function saveEntries(scope: ClubScope, entries: WholeEntry[]): Promise<string[]> {
  return keepingAnAdmin(scope, async () => {
    const losing = await whoLosesReach(scope, entries);
    await writeEntries(scope, entries);
    return losing.map(({ id }) => id);
  });
}

function detailsOf({ zone, now }: ClubScope, { fullName, email, birthDate }: EntryForm) {
  if (birthDate && birthDate > wallTime(zone, now).date) throw new Refusal('born_in_future');
  return { fullName, email, birthDate };
}

export async function addEntry(scope: ClubScope, form: EntryForm): Promise<void> {
  await scope.db
    .insertInto('listEntry')
    .values({ federationNo: form.federationNo, ...detailsOf(scope, form) })
    .execute()
    .catch(refuseOn({ list_entry_pkey: 'number_listed' }));
  await logAdminAction(scope, 'member_added', nameAndNumber(form));
}

/** Answers as `saveEntries` does. */
export async function editEntry(scope: ClubScope, form: EntryForm): Promise<string[]> {
  const entry = await readEntry(scope, form.federationNo);
  await logAdminAction(scope, 'member_edited', nameAndNumber(form));
  return saveEntries(scope, [{ ...entry, ...detailsOf(scope, form) }]);
}

export async function removeEntry(scope: ClubScope, federationNo: string): Promise<void> {
  const entry = await scope.db
    .deleteFrom('listEntry')
    .where('federationNo', '=', federationNo)
    .returning(['federationNo', 'fullName'])
    .executeTakeFirstOrThrow(notFound)
    .catch(refuseOn({ claimed_entry: 'entry_has_history' }));
  await logAdminAction(scope, 'member_removed', nameAndNumber(entry));
}

export async function setAdmin(
  scope: ClubScope,
  federationNo: string,
  isAdmin: boolean,
): Promise<void> {
  const entry = await readEntry(scope, federationNo);
  if (entry.isAdmin === isAdmin) return;
  if (!entry.active || entry.suspended) throw new Refusal('entry_inactive');
  await keepingAnAdmin(scope, () =>
    scope.db
      .updateTable('listEntry')
      .set({ isAdmin })
      .where('federationNo', '=', federationNo)
      .execute(),
  );
  await logAdminAction(scope, isAdmin ? 'admin_appointed' : 'admin_removed', nameAndNumber(entry));
}

/** Like an inactive entry, a suspended one is no admin any more. */
export async function markSuspended(scope: ClubScope, federationNo: string, suspended: boolean) {
  await keepingAnAdmin(scope, () =>
    scope.db
      .updateTable('listEntry')
      .set({ suspended, isAdmin: false })
      .where('federationNo', '=', federationNo)
      .execute(),
  );
}

export async function isFormerMember({ db }: ClubScope, memberId: string): Promise<boolean> {
  const member = await db
    .selectFrom('member')
    .select('endedAt')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return member.endedAt !== null;
}

/** Makes a former member, without a name or a photo. Answers with the number that is free again. */
export async function endMembership({ db, now }: ClubScope, memberId: string): Promise<string> {
  const { federationNo } = await db
    .updateTable('member')
    .set({ endedAt: now, displayName: null, photoId: null, gender: null })
    .where('id', '=', memberId)
    .where('endedAt', 'is', null)
    .returning('federationNo')
    .executeTakeFirstOrThrow(notFound);
  await db.deleteFrom('photo').where('memberId', '=', memberId).execute();
  await db
    .updateTable('block')
    .set({ blockedName: null })
    .where('blockedNo', '=', federationNo)
    .execute();
  return federationNo;
}

/** Takes a number from whoever claimed it. Their account is not the club's, and stays. */
export function releaseClaim(scope: ClubScope, memberId: string): Promise<Named> {
  return keepingAnAdmin(scope, async () =>
    scope.db
      .updateTable('listEntry')
      .set({ released: true, isAdmin: false })
      .where('federationNo', '=', await endMembership(scope, memberId))
      .returning(['federationNo', 'fullName'])
      .executeTakeFirstOrThrow(),
  );
}
