/** How a number on a club's list gets its member, and how that member is confirmed. */
import type { Claim, Proof } from '@clubmatch/contract/accounts';
import { DAY, MINUTE } from '@clubmatch/domain/dates';
import { UNCONFIRMED_DAYS } from '@clubmatch/domain/joining';
import type { Language } from '@clubmatch/domain/languages';
import { sql } from 'kysely';
import { type ClubScope, type Scope, inClub, inSystem } from '../../platform/database/scopes';
import { Refusal, notFound } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { defineThrottle } from '../../platform/throttle';
import { trustedNow } from '../../platform/trusted-time';
import { logAdminAction, readAdminIds } from '../clubs/admin-log';
import { endMembership, nameAndNumber } from '../members/list';
import { notify } from '../notifications/notices';
import { endClaimCodes, findClaimCode } from './claim-codes';
import { letIn, somebodyWaits } from './notices';
import { bindPersonalLinks, confirmsEntry, openPersonalLink } from './personal-links';
import { type Listing, entryKey, listingsOf, theUnclaimed } from './verify-member';

const guesses = defineThrottle('claim code guesses', { tries: 10, per: 15 * MINUTE });

export async function countGuess(services: Services, listing: Listing, code: string | undefined) {
  if (listing.needsCode || code) await guesses.take(services, entryKey(listing));
}

type Shown = Proof & { personalToken?: string };

/** What shows that the number is the claimant's own, if anything does. A wrong code is refused. */
async function evidenceFor(
  scope: ClubScope,
  listing: Listing,
  { code = '', personalToken }: Shown,
) {
  // A personal link reached the listed address, so it shows as much as a mailed code.
  if (personalToken && confirmsEntry(await openPersonalLink(scope, 'join', personalToken), listing))
    return 'code';
  if (!code && !listing.needsCode) return listing.invited ? 'invitation' : undefined;
  if (!(await findClaimCode(scope, listing, code))) throw new Refusal('wrong_claim_code');
  return 'code';
}

type Entry = Pick<Listing, 'federationNo' | 'fullName'>;

/** A member who has not chosen a name gets the listed one. */
async function confirm(scope: ClubScope, memberId: string, entry: Entry, withCode: boolean) {
  await scope.db
    .updateTable('member')
    .set({
      confirmed: true,
      claimedWithCode: withCode,
      displayName: sql`coalesce(nullif(display_name, ''), ${entry.fullName})`,
    })
    .where('id', '=', memberId)
    .execute();
  await endClaimCodes(scope, entry.federationNo);
  await bindPersonalLinks(scope, entry.federationNo, memberId);
}

async function addUnconfirmed(
  { db, now }: ClubScope,
  member: { accountId: string; federationNo: string; language: Language },
): Promise<string> {
  const { id } = await db
    .insertInto('member')
    .values({ ...member, displayName: '', confirmed: false, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/**
 * Gives the account a member with this number, and answers with its id. With evidence the member is
 * confirmed, and takes the number from another account's unconfirmed claim.
 */
export async function claimEntry(
  scope: ClubScope,
  accountId: string,
  form: Claim & Shown & { language: Language },
): Promise<string> {
  // Again, now that the club is locked.
  const listing = theUnclaimed(await listingsOf(scope, form));
  const { federationNo, waiting } = listing;
  const evidence = await evidenceFor(scope, listing, form);
  const ownId = waiting?.accountId === accountId ? waiting.memberId : undefined;
  if (waiting && !ownId) {
    if (!evidence) throw new Refusal('number_registered');
    await endMembership(scope, waiting.memberId);
  }
  const memberId =
    ownId ?? (await addUnconfirmed(scope, { accountId, federationNo, language: form.language }));
  if (evidence) await confirm(scope, memberId, listing, evidence === 'code');
  else if (!ownId) notify(scope, somebodyWaits, { to: await readAdminIds(scope) });
  return memberId;
}

export async function confirmByAdmin(scope: ClubScope, memberId: string): Promise<void> {
  const member = await scope.db
    .selectFrom('member')
    .innerJoin('listEntry as entry', 'entry.federationNo', 'member.federationNo')
    .select(['entry.federationNo', 'fullName', 'confirmed'])
    .where('id', '=', memberId)
    .where('endedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);
  if (member.confirmed) return;
  await confirm(scope, memberId, member, false);
  notify(scope, letIn, { to: [memberId] });
  await logAdminAction(scope, 'member_confirmed', nameAndNumber(member));
}

const expiredClaims = ({ db }: Scope, now: Date) =>
  db
    .selectFrom('member')
    .select(['clubId', 'id'])
    .where(sql<boolean>`not confirmed and ended_at is null`)
    .where('createdAt', '<=', new Date(now.getTime() - UNCONFIRMED_DAYS * DAY))
    .execute();

export async function endExpiredClaims(services: Services): Promise<void> {
  const now = await trustedNow(services);
  const expired = await inSystem(services, (scope) => expiredClaims(scope, now));
  for (const clubId of new Set(expired.map((claim) => claim.clubId))) {
    await inClub(services, clubId, 'write', async (scope) => {
      for (const { id } of await expiredClaims(scope, now)) await endMembership(scope, id);
    });
  }
}
