import type { Format, Sport } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { notFound } from '../../platform/refusal';
import { holdersInReach } from './standings';

/** In doubles the opponent is a duo, and what is at stake is the rating of the member's own duo. */
export function readStakes(
  scope: MemberScope,
  { sport, format, opponentId }: { sport: Sport; format: Format; opponentId: string },
) {
  const { db, memberId } = scope;
  const ownDuo = db
    .selectFrom('duoMember')
    .select('duoId')
    .where('memberId', '=', memberId)
    .where('sport', '=', sport);
  const change = (won: boolean) =>
    sql<number>`elo_step(own.rating, rating.rating, own.matches_played, ${sql.lit(won)})`;
  const winChance = sql<number>`
    win_chance(own.level - rating.level, own.level_variance + rating.level_variance)`;

  return db
    .selectFrom('rating as own')
    .innerJoin('rating', (join) =>
      join.onRef('rating.sport', '=', 'own.sport').onRef('rating.ranking', '=', 'own.ranking'),
    )
    .select([change(true).as('win'), change(false).as('loss'), winChance.as('winChance')])
    .where('own.sport', '=', sport)
    .where('own.ranking', '=', format === 'singles' ? 'singles' : 'duo')
    .where('own.holderId', '=', format === 'singles' ? memberId : ownDuo)
    .where('rating.holderId', '=', opponentId)
    .where('rating.listedAs', 'is not', null)
    .where(holdersInReach(scope))
    .executeTakeFirstOrThrow(notFound);
}
