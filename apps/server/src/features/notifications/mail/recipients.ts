/** Where a member's mail goes, and which kinds they get. */
import type { MailSettings } from '@clubmatch/contract/notifications';
import { pathAs } from '@clubmatch/domain/joining';
import { type NoticeKind, noticeKinds } from '@clubmatch/domain/notices';
import { type InferResult, sql } from 'kysely';
import { type Scope, inSystem } from '../../../platform/database/scopes';
import { digest } from '../../../platform/digest';
import type { Services } from '../../../platform/services';

export interface MemberKey {
  clubId: string;
  memberId: string;
}

const selectRecipients = ({ db }: Scope, clubId: string, memberIds: string[]) =>
  db
    .selectFrom('member')
    .innerJoin('account', 'account.id', 'member.accountId')
    .innerJoin('club', 'club.id', 'member.clubId')
    .innerJoin('listEntry as entry', (join) =>
      join
        .onRef('entry.clubId', '=', 'member.clubId')
        .onRef('entry.federationNo', '=', 'member.federationNo'),
    )
    .leftJoin('mailPreference as preference', (join) =>
      join
        .onRef('preference.clubId', '=', 'member.clubId')
        .onRef('preference.memberId', '=', 'member.id'),
    )
    .select(['member.id as memberId', 'member.language', 'club.name as clubName', 'club.zone'])
    .select(['account.id as accountId', 'account.email as ownAddress', 'provedEmail'])
    .select(['entry.email as listedAddress', 'stopped', 'refusedAddress'])
    .select([
      sql<string>`display_name`.as('name'),
      sql<Partial<Record<NoticeKind, boolean>>>`coalesce(choices, '{}')`.as('choices'),
      sql<number[]>`coalesce(recent_mails, '[]')`.as('recentMails'),
      sql<string[]>`array(
        select kind::text from muted_notice
        where (club_id, member_id) = (member.club_id, member.id))`.as('mutedPushes'),
      sql<boolean>`exists (
        select from session join push_device on session_id = session.id
        where session.account_id = account.id)`.as('hasDevice'),
      sql<boolean>`exists (
        select from member other
        where other.account_id = account.id and other.id <> member.id and other.ended_at is null)`.as(
        'sharesAccount',
      ),
    ])
    .where('member.clubId', '=', clubId)
    .where('member.id', '=', sql<string>`any(${memberIds})`)
    .where('club.affiliated', '=', true)
    .where(
      sql<boolean>`exists (
        select from active_member where (club_id, id) = (member.club_id, member.id))`,
    );

type Row = InferResult<ReturnType<typeof selectRecipients>>[number];

/** Anybody can type an address when registering, so that one counts only once it is proved. */
function destinationOf(row: Row): { to: MailSettings['to']; address?: string } {
  const { ownAddress, provedEmail, refusedAddress } = row;
  const address = provedEmail === ownAddress ? ownAddress : row.listedAddress?.toLowerCase();
  if (!address) return { to: 'nobody' };
  if (refusedAddress && digest(address).equals(refusedAddress)) return { to: 'refused' };
  return { to: address === ownAddress ? 'own' : 'listed', address };
}

/**
 * Unless the member chose, mail stands in for push: for those without a device, and for the same
 * kinds.
 */
const kindsOf = ({ choices, stopped, hasDevice, mutedPushes }: Row) =>
  noticeKinds.filter(
    (kind) => choices[kind] ?? (!stopped && !hasDevice && !mutedPushes.includes(kind)),
  );

/** In a system scope. It leaves out whoever may not use Clubmatch now. */
export async function readRecipients(scope: Scope, clubId: string, memberIds: string[]) {
  const rows = await selectRecipients(scope, clubId, memberIds).execute();
  return rows.map((row) => ({ ...row, ...destinationOf(row), clubId, kinds: kindsOf(row) }));
}

export type Recipient = Awaited<ReturnType<typeof readRecipients>>[number];

export const findRecipient = async (services: Services, { clubId, memberId }: MemberKey) =>
  (await inSystem(services, (scope) => readRecipients(scope, clubId, [memberId]))).at(0);

/** Where an account has several members, a link into the app first switches to the right one. */
export const appPath = (recipient: Recipient, path: string) =>
  recipient.sharesAccount ? pathAs(recipient, path) : path;

/** Whether the address gets the mail of others too, as a parent's does. */
export async function sharesAddress(services: Services, recipient: Recipient): Promise<boolean> {
  const { clubId, address, sharesAccount } = recipient;
  if (sharesAccount) return true;
  const entries = await inSystem(services, ({ db }) =>
    db
      .selectFrom('listEntry')
      .select('federationNo')
      .where('clubId', '=', clubId)
      .where(sql`lower(email)`, '=', address)
      .limit(2)
      .execute(),
  );
  return entries.length > 1;
}
