/** Release 0.1.0 left some plans half alive. The upgrade queues this once for each club. */
import type { Sport } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import { selectGames } from '../features/games/game';
import { settleSeats } from '../features/games/seating';
import { markDuos } from '../features/matches/life/duos';
import { futureMatches } from '../features/matches/own-matches';
import { asMember } from '../platform/database/as-member';
import { type ClubScope, inClub } from '../platform/database/scopes';
import { defineJob } from '../platform/jobs/job';
import { nothingIfRefused } from '../platform/refusal';
import { giveUp } from './give-up-sport';

/** Unticking a sport kept its duo, seats and challenges, and then nobody could join that game. */
async function endPlansInDroppedSports(scope: ClubScope): Promise<void> {
  const dropped = await scope.db
    .selectFrom('sportProfile')
    .select(['memberId', sql<Sport[]>`array_agg(sport::text)`.as('sports')])
    .where('playing', '=', false)
    .groupBy('memberId')
    .execute();
  for (const { memberId, sports } of dropped) {
    // The plans of somebody who is no active member ended when they left.
    const member = await asMember(scope, memberId).catch(nothingIfRefused);
    if (!member) continue;
    // An agreed match could still be played, and may have a court. Only its players call it off.
    const agreed = await futureMatches(scope, sql`member_id = ${memberId}`);
    const idle = sports.filter(
      (sport) => !agreed.some((match) => match.sport === sport && match.players.includes(memberId)),
    );
    if (idle.length > 0) await giveUp(member, idle, scope);
  }
}

/** Somebody who had accepted a match kept their seat in a game at that time. */
async function freeSeatsOfOccupied(scope: ClubScope): Promise<void> {
  const games = selectGames(scope).clearSelect().select('id').where('startsAt', '>', scope.now);
  for (const { id } of await games.orderBy('startsAt').execute()) await settleSeats(scope, id);
}

/** Two duos who met through an open game would move no duo rating. */
async function markDuosInGames(scope: ClubScope): Promise<void> {
  const matches = await scope.db
    .selectFrom('match')
    .select('id')
    .where(sql<boolean>`status = 'scheduled' and format = 'doubles' and origin = 'game'`)
    .where('startsAt', '>', scope.now)
    .execute();
  for (const { id } of matches) await markDuos(scope, id);
}

export const repairPlans = defineJob<{ clubId: string }>('repair plans', (services, { clubId }) =>
  inClub(services, clubId, 'write', async (scope) => {
    await endPlansInDroppedSports(scope);
    await freeSeatsOfOccupied(scope);
    await markDuosInGames(scope);
  }),
);
