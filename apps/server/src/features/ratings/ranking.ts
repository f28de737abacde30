import type { Place, RankingRow } from '@clubmatch/contract/ratings';
import type { Ranking } from '@clubmatch/domain/ratings';
import type { Sport } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { cursorAt, numberIn } from '../../platform/paging';
import { isOnRanking } from './off-ranking';
import { holdersInReach, holdersOfRating, selectStandings, withHistory } from './standings';

const PAGE_SIZE = 30;
const ROWS_ABOVE_PLACE = 3;

interface WhichRanking {
  sport: Sport;
  ranking: Ranking;
}

/**
 * A cursor holds a number of rows to skip, which lets the app open the list at the member's own row.
 * Cursors and positions count those out of the member's reach too, so they are the same for all.
 */
export async function readRanking(
  scope: MemberScope,
  { sport, ranking, cursor, search = '' }: WhichRanking & { cursor?: string; search?: string },
): Promise<{ items: RankingRow[]; next: string | null }> {
  // Postgres does not merge a subquery that has an OFFSET into the query around it. So the rows are
  // first ordered, then numbered, then searched, and reach is looked up only until the page is full.
  const { rows } = await sql<RankingRow & { line: number }>`
    select holder_id, rating, position, line, ${holdersOfRating} as players
    from (
      select * from (
        select *, row_number() over by_rating as line,
               case when ranked_rating is not null then rank() over by_rating end as position
        from (
          select holder_id, ranking, rating, ranked_rating, listed_as from rating
          where sport = ${sport} and ranking = ${ranking} and listed_as is not null
            and ${isOnRanking('rating.holderId')}
          order by ranked_rating desc nulls last, listed_as, holder_id offset 0
        ) listed
        window by_rating as (order by ranked_rating desc nulls last) offset ${numberIn(cursor) ?? 0}
      ) placed
      where strpos(listed_as, (select searchable(${search}))) > 0 offset 0
    ) rating
    where ${holdersInReach(scope)}
    limit ${sql.lit(PAGE_SIZE + 1)}`.execute(scope.db);
  const following = rows[PAGE_SIZE];
  return {
    items: rows.slice(0, PAGE_SIZE),
    next: following ? cursorAt([following.line - 1]) : null,
  };
}

/** Null for a member who does not play the sport, has no duo in it, or stays out of the Ranking. */
export async function readPlace(
  scope: MemberScope,
  { sport, ranking }: WhichRanking,
): Promise<Place | null> {
  const counts = sql<{ higher: number; above: number; of: number }>`(
    select count(*) filter (where other.ranked_rating > rating.ranked_rating) as higher,
           count(*) filter (where
             (-coalesce(other.ranked_rating, -1e6::integer), other.listed_as, other.holder_id)
             < (-coalesce(rating.ranked_rating, -1e6::integer), rating.listed_as, rating.holder_id)
           ) as above,
           count(other.ranked_rating) as of
    from rating other
    where other.sport = ${sport} and other.ranking = ${ranking} and other.listed_as is not null
      and ${isOnRanking('other.holderId')})`;
  const mine = await selectStandings(scope, scope.memberId)
    .crossJoinLateral(counts.as('counts'))
    .selectAll('counts')
    .where('sport', '=', sport)
    .where('ranking', '=', ranking)
    .where(isOnRanking('rating.holderId'))
    .executeTakeFirst();
  if (!mine) return null;
  return {
    ...withHistory(mine),
    position: mine.matchesPlayed > 0 ? mine.higher + 1 : null,
    cursor: cursorAt([Math.max(0, mine.above - ROWS_ABOVE_PLACE)]),
    nearTop: mine.above <= ROWS_ABOVE_PLACE,
  };
}
