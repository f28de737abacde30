/** The member list as admins read it. */
import type { Entry, EntrySearch } from '@clubmatch/contract/members';
import { needsClaimCode } from '@clubmatch/domain/joining';
import type { ListRatings } from '@clubmatch/domain/known-levels';
import { consentOf } from '@clubmatch/domain/safety';
import { toClubIso, wallTime } from '@clubmatch/domain/zone';
import { type InferResult, sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { canMail } from '../../platform/mail/mailer';
import { pageOf, pastName } from '../../platform/paging';
import { notFound } from '../../platform/refusal';

const PAGE_SIZE = 50;

const filtersOn = (today: string) => ({
  without_consent: sql<boolean>`active and member.id is not null and consent is null
    and circles_of(birth_date, null, ${today}) = 0`,
  all: sql<boolean>`true`,
  registered: sql<boolean>`active and confirmed`,
  unconfirmed: sql<boolean>`active and not confirmed`,
  unregistered: sql<boolean>`active
    and entry.federation_no not in (select federation_no from member where ended_at is null)`,
  without_code: sql<boolean>`active and confirmed and not claimed_with_code`,
  // Refusals are kept by the address's hash, so one ends when the address is corrected.
  mail_refused: sql<boolean>`active and sha256(convert_to(lower(entry.email), 'utf8')) = any (array(
    select refused_address from mail_preference where refused_address is not null
    union all select refused_claim_address from list_entry where refused_claim_address is not null
    union all select address from club_invitation where state = 'refused'))`,
  admins: sql<boolean>`is_admin`,
  inactive: sql<boolean>`not active`,
  suspended: sql<boolean>`suspended`,
});

const selectEntries = ({ db }: ClubScope) =>
  db
    .selectFrom('listEntry as entry')
    .leftJoin('member', (join) =>
      join.onRef('member.federationNo', '=', 'entry.federationNo').on('endedAt', 'is', null),
    )
    .select([
      'entry.federationNo',
      'fullName',
      'email',
      'birthDate',
      'active',
      'lastDay',
      'isAdmin',
      'released',
      'suspended',
      'entry.gender',
      'ratings',
    ])
    .select([
      'member.id',
      'displayName',
      'photoId',
      'member.createdAt',
      'claimedWithCode',
      'confirmed',
      'consent',
    ])
    .$narrowType<{ ratings: ListRatings }>();

type Row = InferResult<ReturnType<typeof selectEntries>>[number];

function toEntry({ zone, now, services }: ClubScope, row: Row): Entry {
  const {
    id,
    displayName: name,
    photoId,
    createdAt,
    claimedWithCode,
    confirmed,
    consent,
    ...entry
  } = row;
  const today = wallTime(zone, now).date;
  const claim =
    id && createdAt
      ? {
          person: { id, name: name || entry.fullName, photoId },
          at: toClubIso(zone, createdAt),
          withCode: claimedWithCode === true,
          confirmed: confirmed === true,
          consent: consentOf(entry.birthDate, consent, today),
        }
      : null;
  const needsCode = needsClaimCode(entry, today, canMail(services));
  return { ...entry, needsCode, claim };
}

export async function readEntry(scope: ClubScope, federationNo: string): Promise<Entry> {
  const row = await selectEntries(scope)
    .where('entry.federationNo', '=', federationNo)
    .executeTakeFirstOrThrow(notFound);
  return toEntry(scope, row);
}

/** How many entries wait for an admin. */
export async function countWaiting(
  scope: ClubScope,
  filter: 'unconfirmed' | 'without_consent' | 'mail_refused',
) {
  const { total } = await selectEntries(scope)
    .clearSelect()
    .select(sql<number>`count(*)`.as('total'))
    .where(filtersOn(wallTime(scope.zone, scope.now).date)[filter])
    .executeTakeFirstOrThrow();
  return total;
}

export const hasWordsOf = (search: string) =>
  sql`like all ((select search_patterns(${search}))::text[])`;

/** A search looks in the number, the listed name and the address, and in the name in the app. */
export async function searchEntries(
  scope: ClubScope,
  { search, filter = 'all', cursor }: EntrySearch,
) {
  let query = selectEntries(scope).where(filtersOn(wallTime(scope.zone, scope.now).date)[filter]);
  if (search) {
    query = query.where(sql<boolean>`(
      entry.federation_no || ' ' || search_name || ' ' || coalesce(email, '') ${hasWordsOf(search)}
      or entry.federation_no in (select federation_no from member where shown_name ${hasWordsOf(search)}))`);
  }
  const rows = await query
    .select('searchName')
    .where(pastName(cursor, sql`search_name, entry.federation_no`))
    .orderBy('searchName')
    .orderBy('entry.federationNo')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  const { items, next } = pageOf(rows, PAGE_SIZE, (last) => [
    last.searchName ?? '',
    last.federationNo,
  ]);
  return { items: items.map((row) => toEntry(scope, row)), next };
}
