/** An account's members: one person at several clubs, or a household. Each passes its club's check. */
import type { Claim, Proof } from '@clubmatch/contract/accounts';
import type { Membership } from '@clubmatch/contract/memberships';
import type { Language } from '@clubmatch/domain/languages';
import { sql } from 'kysely';
import { type Scope, inClub, inSystem, visitClub } from '../../platform/database/scopes';
import { digest } from '../../platform/digest';
import { Refusal, notFound } from '../../platform/refusal';
import { invitationSecret } from '../clubs/invitation';
import { noticeTypesWhere } from '../notifications/notice-types';
import type { Caller } from './credentials';
import { claimEntry, countGuess } from './claims';
import { liveMemberships, rememberMember } from './sessions';
import { listingsOf, lookUp, theUnclaimed } from './verify-member';

/** Also the ones that have ended, whose history a club still holds. */
export const membershipsOf = ({ db }: Scope, accountId: string) =>
  db
    .selectFrom('member')
    .innerJoin('club', 'club.id', 'member.clubId')
    .select(['clubId', 'member.id as memberId', 'federationNo', 'endedAt'])
    .select(['displayName', 'confirmed', 'club.name as clubName', 'city'])
    .where('accountId', '=', accountId)
    .orderBy('clubId')
    .orderBy('member.createdAt')
    .orderBy('federationNo')
    .execute();

async function ownNumber({ db }: Scope, { clubId, memberId }: Caller): Promise<string> {
  const { federationNo } = await db
    .selectFrom('member')
    .select('federationNo')
    .where('clubId', '=', clubId)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return federationNo;
}

async function countUnread({ db }: Scope, accountId: string) {
  const counts = await db
    .selectFrom('activeMember as member')
    .select(sql<string>`member.id`.as('id'))
    .select(
      sql<number>`(select count(*) from notice
        where (club_id, member_id) = (member.club_id, member.id) and read_at is null
          and type <> all (${noticeTypesWhere(({ outsideInbox }) => outsideInbox)}))
      + (select count(*) from participant
        where (club_id, member_id) = (member.club_id, member.id) and unread > 0)`.as('count'),
    )
    .where('accountId', '=', accountId)
    .execute();
  return new Map(counts.map(({ id, count }) => [id, count]));
}

/** The account's members, the clubs of the number in use, and the others that have it on their list. */
export async function listClubs(scope: Scope, caller: Caller) {
  const federationNo = await ownNumber(scope, caller);
  const held = (await membershipsOf(scope, caller.accountId)).filter(({ endedAt }) => !endedAt);
  const live = await liveMemberships(scope).where('accountId', '=', caller.accountId).execute();
  const unread = await countUnread(scope, caller.accountId);
  const members = held.map(({ memberId, displayName, ...member }) => ({
    ...member,
    id: memberId,
    name: displayName ?? '',
    active: live.some((one) => one.memberId === memberId),
    waiting: unread.get(memberId) ?? 0,
  }));
  const joined = members.filter((member) => member.federationNo === federationNo);
  const listed = await listingsOf(scope, { federationNo });

  const clubs: Membership[] = [
    ...joined
      .map(({ id, active, clubId, clubName, city }): Membership => {
        const standing = id === caller.memberId ? 'current' : active ? 'member' : 'inactive';
        return { clubId, clubName, city, standing, byMail: false };
      })
      .sort((one, other) => one.clubName.localeCompare(other.clubName)),
    ...listed
      .filter(({ clubId }) => !joined.some((one) => one.clubId === clubId))
      .map(({ clubId, clubName, city, claimed, waiting, needsCode, mailTo }): Membership => {
        const standing = claimed ? 'taken' : needsCode || waiting ? 'needs_code' : 'open';
        return { clubId, clubName, city, standing, byMail: mailTo !== null };
      }),
  ];
  return { federationNo, clubs, members };
}

/**
 * Moves this sign-in, to the same number at another club unless a member is named. The account's
 * other sign-ins stay. One person keeps their language from club to club.
 */
export async function switchMember(
  scope: Scope,
  caller: Caller,
  wanted: { clubId: string; memberId?: string },
): Promise<void> {
  const { db } = scope;
  const federationNo = await ownNumber(scope, caller);
  const { clubId, memberId } = await liveMemberships(scope)
    .where('accountId', '=', caller.accountId)
    .where('member.clubId', '=', wanted.clubId)
    .where(
      wanted.memberId
        ? sql<boolean>`member.id = ${wanted.memberId}`
        : sql<boolean>`member.federation_no = ${federationNo}`,
    )
    .executeTakeFirstOrThrow(notFound);
  await visitClub(scope, clubId, (club) =>
    club.db
      .updateTable('member')
      .set({ language: caller.language })
      .where('id', '=', memberId)
      .where('federationNo', '=', federationNo)
      .where('language', '<>', caller.language)
      .execute(),
  );
  await rememberMember(scope, caller.accountId, memberId);
  await db
    .updateTable('session')
    .set({ clubId, memberId })
    .where('id', '=', caller.sessionId)
    .execute();
}

type Joining = Partial<Claim> & Proof & { clubId: string; language: Language };

/** Claims the number in use at another club, or a household member's number. */
export async function joinClub(caller: Caller, from: string, form: Joining): Promise<void> {
  const { services, accountId } = caller;
  const federationNo =
    form.federationNo ?? (await inSystem(services, (scope) => ownNumber(scope, caller)));
  const claim = { ...form, federationNo };
  await countGuess(services, theUnclaimed(await lookUp(services, from, claim)), form.code);
  await inClub(services, form.clubId, 'write', (club) => claimEntry(club, accountId, claim));
}

/** An unconfirmed member claims their own number again, this time with evidence. */
export async function confirmSelf(caller: Caller, from: string, { code, invitation }: Proof) {
  const { services, confirmed, clubId, language } = caller;
  if (confirmed) return;
  if (!code) {
    const secret = await inClub(services, clubId, 'read', invitationSecret);
    if (!digest(invitation ?? '').equals(digest(secret))) throw new Refusal('wrong_invitation');
  }
  await joinClub(caller, from, { clubId, code, invitation, language });
}

/**
 * What the account may erase of a member: that number's memberships of that club, past ones
 * included. The member in use is refused, since this sign-in would end with it.
 */
export async function otherMembership(
  scope: Scope,
  caller: Caller,
  wanted: { clubId: string } | { id: string },
) {
  const all = await membershipsOf(scope, caller.accountId);
  const named =
    'id' in wanted
      ? all.find(({ memberId }) => memberId === wanted.id)
      : { clubId: wanted.clubId, federationNo: await ownNumber(scope, caller) };
  const held = all.filter(
    ({ clubId, federationNo }) => clubId === named?.clubId && federationNo === named.federationNo,
  );
  if (held.length === 0) throw notFound();
  if (held.some(({ memberId }) => memberId === caller.memberId)) throw new Refusal('club_in_use');
  return held;
}
