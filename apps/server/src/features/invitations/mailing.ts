/** An admin's side of inviting the whole club. `sending.ts` does the mailing. */
import type { InvitationForm, Mailing } from '@clubmatch/contract/invitations';
import { DAY } from '@clubmatch/domain/dates';
import { REMINDER_AFTER_DAYS } from '@clubmatch/domain/invitations';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { canMail } from '../../platform/mail/mailer';
import { pageOf, pastName } from '../../platform/paging';
import { Refusal } from '../../platform/refusal';
import { logAdminAction } from '../clubs/admin-log';
import { entryAddress, hasNotJoined, isAdult, readSetting, saidNeverAgain } from './listed';

const PAGE_SIZE = 50;

/** Whoever has not joined, with the invitation that went to the address that they have now. */
const notJoined = sql`(select * from list_entry entry where ${hasNotJoined}) entry left join club_invitation invitation
  on invitation.federation_no = entry.federation_no and invitation.address = ${entryAddress}`;

const isInvitable = (scope: ClubScope) =>
  sql`${isAdult(scope)} and entry.email is not null and not ${saidNeverAgain}`;

/** A mail that failed through the mail server's fault is tried again by the next sending. */
const needsInviting = (scope: ClubScope) =>
  sql`${isInvitable(scope)} and (state is null or state = 'failed' and not is_reminder)`;

const needsReminding = (scope: ClubScope) =>
  sql`${isInvitable(scope)} and case when is_reminder then state = 'failed'
    else state in ('sent', 'unsure') and tried_at <= ${new Date(+scope.now - REMINDER_AFTER_DAYS * DAY)} end`;

const isUndelivered = sql`state in ('refused', 'failed', 'unsure')`;

type Counts = Pick<
  Mailing,
  'toInvite' | 'toRemind' | 'waiting' | 'sent' | 'undelivered' | 'joined'
> &
  Mailing['leftOut'];

export async function readMailing(scope: ClubScope): Promise<Mailing> {
  const { db, services } = scope;
  const adult = isAdult(scope);
  const { rows } = await sql<Counts>`
    select
      count(*) filter (where ${needsInviting(scope)}) as to_invite,
      count(*) filter (where ${needsReminding(scope)}) as to_remind,
      count(*) filter (where not ${adult}) as juniors,
      count(*) filter (where ${adult} and entry.email is null) as without_address,
      count(*) filter (where ${adult} and ${saidNeverAgain}) as never_again,
      (select count(*) from club_invitation where state = 'waiting') as waiting,
      (select count(*) from club_invitation where state = 'sent') as sent,
      count(*) filter (where ${isUndelivered}) as undelivered,
      (select count(*) from club_invitation join member using (federation_no)
        where confirmed and ended_at is null) as joined
    from ${notJoined}`.execute(db);
  const [{ juniors, withoutAddress, neverAgain, ...counts }] = rows as [Counts];
  return {
    ...(await readSetting(scope)),
    ...counts,
    leftOut: { juniors, withoutAddress, neverAgain },
    canMail: canMail(services),
    perHour: services.settings.invitationsPerHour,
  };
}

export async function listUndelivered({ db }: ClubScope, cursor: string | undefined) {
  const { rows } = await sql<{
    federationNo: string;
    fullName: string;
    searchName: string;
    email: string;
    why: 'refused' | 'failed' | 'unsure';
  }>`
    select entry.federation_no, full_name, search_name, email, state as why
    from ${notJoined}
    where ${isUndelivered} and ${pastName(cursor, sql`search_name, entry.federation_no`)}
    order by search_name, entry.federation_no limit ${PAGE_SIZE + 1}`.execute(db);
  return pageOf(rows, PAGE_SIZE, (last) => [last.searchName, last.federationNo]);
}

/** A mail with a link to localhost would be of no use to anybody. */
export function requireMail({ services }: ClubScope): void {
  if (!canMail(services)) throw new Refusal('cannot_mail');
  if (!services.settings.hasPublicUrl) throw new Refusal('no_public_url');
}

export async function saveSetting(
  { db }: ClubScope,
  change: InvitationForm | { membersMayInvite: boolean },
): Promise<void> {
  await db
    .insertInto('invitationSetting')
    .values(change)
    .onConflict((conflict) => conflict.column('clubId').doUpdateSet(change))
    .execute();
}

export async function queueMails(scope: ClubScope, kind: 'invitation' | 'reminder') {
  requireMail(scope);
  const isReminder = kind === 'reminder';
  const { rows } = await sql`
    insert into club_invitation (federation_no, address, is_reminder, state, due_at)
    select entry.federation_no, ${entryAddress}, ${isReminder}, 'waiting', ${scope.now}
    from ${notJoined} where ${isReminder ? needsReminding(scope) : needsInviting(scope)}
    on conflict (club_id, federation_no) do update set address = excluded.address,
      is_reminder = excluded.is_reminder, state = 'waiting', due_at = excluded.due_at, tries = 0
    returning 1`.execute(scope.db);
  if (rows.length > 0)
    await logAdminAction(scope, isReminder ? 'club_reminded' : 'club_invited', String(rows.length));
}

/** Whoever was still waiting stands where they stood before. */
export async function cancelWaiting(scope: ClubScope): Promise<void> {
  const { db } = scope;
  await db
    .updateTable('clubInvitation')
    .set({ state: 'sent', isReminder: false })
    .where(sql<boolean>`state = 'waiting' and is_reminder`)
    .execute();
  await db.deleteFrom('clubInvitation').where('state', '=', 'waiting').execute();
  await logAdminAction(scope, 'inviting_cancelled');
}
