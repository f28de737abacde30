import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { noticeTypesWhere } from './notice-types';

/**
 * Deletes what others were told of an erased member's acts. A notice that a plan ended stays,
 * since its reader may not have seen it yet. It says "Somebody" from then on.
 */
export async function forgetActs({ db }: ClubScope, memberId: string): Promise<void> {
  await db
    .deleteFrom('notice')
    .where('actorId', '=', memberId)
    .where('type', '<>', sql<string>`all(${noticeTypesWhere(({ endsPlan }) => endsPlan)})`)
    .execute();
}
