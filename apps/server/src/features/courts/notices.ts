import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { defineNotice, notify } from '../notifications/notices';

const courtLost = defineNotice('court.lost', {
  kind: 'matches',
  nl: ({ when }) => [
    'Geen baan meer',
    `De baan voor ${when} is bezet, en we weten geen andere die vrij is.`,
  ],
  en: ({ when }) => [
    'No court any more',
    `The court for ${when} is taken, and we know of no other that is free.`,
  ],
});

export async function tellOfLostCourts(scope: ClubScope, matchIds: string[]): Promise<void> {
  if (matchIds.length === 0) return;
  const matches = await scope.db
    .selectFrom('matchPlayer')
    .select(['matchId', 'startsAt', sql<string[]>`array_agg(member_id)`.as('players')])
    .where('matchId', '=', sql<string>`any(${matchIds})`)
    .groupBy(['matchId', 'startsAt'])
    .execute();
  for (const { matchId, startsAt: start, players } of matches)
    notify(scope, courtLost, { to: players, subject: { kind: 'match', id: matchId }, start });
}
