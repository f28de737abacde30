import type { Sport } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { canMeet } from './reach';

/** Whether these members, none of them named twice, all play the sport and may all meet. */
export async function canPlayTogether(scope: ClubScope, sport: Sport, memberIds: string[]) {
  const playing = await scope.db
    .selectFrom('sportProfile')
    .select('memberId')
    .where(sql<boolean>`member_id = any (${memberIds}::uuid[]) and sport = ${sport} and playing`)
    .execute();
  return playing.length === memberIds.length && canMeet(scope, memberIds);
}
