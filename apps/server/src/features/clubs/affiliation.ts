/** What the operator does with clubs. */
import type { ClubSettings } from '@clubmatch/contract/clubs';
import { sql } from 'kysely';
import type { ClubScope, Scope } from '../../platform/database/scopes';
import { requireTimeZone } from './settings';

export async function createClub({ db, now }: Scope, settings: ClubSettings): Promise<string> {
  requireTimeZone(settings.zone);
  const club = await db
    .insertInto('club')
    .values({ ...settings, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return club.id;
}

/** Without its affiliation a club keeps its data, but nobody signs in or registers. */
export async function setAffiliated({ db }: ClubScope, affiliated: boolean): Promise<string> {
  const club = await db
    .updateTable('club')
    .set({ affiliated })
    .returning('name')
    .executeTakeFirstOrThrow();
  return club.name;
}

export const listClubs = ({ db }: Scope) =>
  db
    .selectFrom('club')
    .select(['id', 'name', 'city', 'zone', 'affiliated'])
    .select([
      sql<number>`(select count(*) from list_entry where club_id = club.id and active)`.as(
        'listed',
      ),
      sql<number>`(select count(*) from active_member where club_id = club.id)`.as('registered'),
    ])
    .orderBy('name')
    .execute();
