/**
 * People without an account whom a member brings along. The `guests` migration says how they are
 * stored.
 */
import type { Guest } from '@clubmatch/contract/members';
import type { Sport } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';

/** Answers with the guest's id, which serves wherever a player's does. Each call makes a new guest. */
export async function addGuest(scope: MemberScope, sport: Sport, { name, level }: Guest) {
  const { db, now, memberId } = scope;
  const { rows } = await sql<{ id: string }>`
    insert into member (
      guest_of, federation_no, consent, language, display_name, confirmed, created_at, ended_at)
    select id, federation_no, consent, language, ${name}, false, ${now}, ${now}
    from member where id = ${memberId} returning id`.execute(db);
  const [{ id }] = rows as [{ id: string }];
  // Without a level, they are taken to be as good as the member who brings them.
  const ownLevel = sql<number>`coalesce((select greatest(1, least(5, round(level))) from rating
    where holder_id = ${memberId} and sport = ${sport} and ranking = 'doubles'), 3)`;
  await db
    .insertInto('sportProfile')
    .values({ memberId: id, sport, selfLevel: level ?? ownLevel })
    .execute();
  return id;
}

/** For use in a query: whether a guest is among these players. */
export const includesGuest = (playerIds: string[]) =>
  sql<boolean>`exists (select from member where id = any (${playerIds}::uuid[]) and guest_of is not null)`;
