import type { Me } from '@clubmatch/contract/members';
import type { Sport } from '@clubmatch/domain/sports';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { MemberScope } from '../../platform/database/scopes';

export async function readMe({
  db,
  now,
  zone,
  clubId,
  memberId,
  confirmed,
  isAdmin,
}: MemberScope): Promise<Me> {
  const sports = db
    .selectFrom('sportProfile')
    .select(['sport', 'selfLevel'])
    .where('memberId', '=', memberId)
    .where('playing', '=', true)
    .orderBy('sport');
  const { displayName, name, contactEmail, bookingUrl, courtSports, ...member } = await db
    .selectFrom(['member', 'club'])
    .select(['displayName', 'photoId', 'language', 'club.name', 'contactEmail', 'bookingUrl'])
    .select(jsonArrayFrom(sports).as('sports'))
    .select(
      sql<Sport[] | null>`(select array_agg(distinct sport::text) from court)`.as('courtSports'),
    )
    .where('member.id', '=', memberId)
    .$narrowType<{ displayName: string }>()
    .executeTakeFirstOrThrow();
  const club = {
    id: clubId,
    name,
    contactEmail,
    bookingUrl,
    ...(courtSports && { sports: courtSports }),
    now: toClubIso(zone, now),
  };
  return { ...member, id: memberId, name: displayName, confirmed, isAdmin, club };
}
