import type { Topic } from '@clubmatch/contract/live';
import { sql } from 'kysely';
import type { ClubScope } from '../database/scopes';

export const LIVE_CHANNEL = 'clubmatch_live';

/**
 * Tells open screens, on any server process, to load these topics again once the transaction
 * commits. Without `memberIds` it reaches the whole club, so name the members where you can.
 */
export async function announce(
  scope: ClubScope,
  topics: Topic[],
  memberIds?: string[],
): Promise<void> {
  const event = JSON.stringify({ clubId: scope.clubId, topics, memberIds });
  await sql`select pg_notify(${LIVE_CHANNEL}, ${event})`.execute(scope.db);
}
