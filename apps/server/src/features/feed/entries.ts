import type { FeedEntry } from '@clubmatch/contract/feed';
import type { Ranking } from '@clubmatch/domain/ratings';
import { tierChange } from '@clubmatch/domain/tiers';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { pageOf, positionAt } from '../results/paging';
import { playersOfMatch, scoreOfReport, toPlayedMatch } from '../results/read';
import { kudosOf } from './kudos';
import { maySeeMatch } from './reach';

const PAGE_SIZE = 10;
// A junior may see few matches or none, and must not cost a walk through the club's whole history.
const MOST_SCANNED = 300;

const ratingChanges = sql<[Ranking, holderId: string, before: number, change: number][]>`(
  select coalesce(json_agg(json_build_array(ranking, holder_id, rating_before, change)), '[]')
  from rating_change where rating_change.match_id = match.id)`;

/** One page of match ids, straight from the index of the club or of the member. */
function confirmedMatches(
  scope: MemberScope,
  { cursor, memberId }: { cursor?: string; memberId?: string },
) {
  const before = cursor && positionAt(cursor);
  const confirmed = memberId
    ? sql`select match_id, starts_at from match_player
          where member_id = ${memberId} and status = 'confirmed'`
    : sql`select match_id, played_at as starts_at from result where confirmed_at is not null`;
  return sql<{ matchId: string; startsAt: Date }>`(
    select * from (
      select * from (${confirmed}) confirmed
      ${before ? sql`where (starts_at, match_id) < (${before.startsAt}, ${before.id})` : sql``}
      order by starts_at desc, match_id desc limit ${sql.lit(MOST_SCANNED)}
    ) newest
    where ${maySeeMatch(scope, 'newest.matchId')} limit ${sql.lit(PAGE_SIZE + 1)})`;
}

export async function readFeed(scope: MemberScope, which: { cursor?: string; memberId?: string }) {
  const rows = await scope.db
    .selectFrom(confirmedMatches(scope, which).as('page'))
    .innerJoin('match', 'match.id', 'page.matchId')
    .select(['match.id', 'sport', 'format', 'page.startsAt'])
    .select([
      playersOfMatch.as('players'),
      sql<FeedEntry['score']>`(
        select ${scoreOfReport} from result join score_report report using (match_id)
        where match_id = match.id and report.id = result.report_id)`.as('score'),
      ratingChanges.as('changes'),
      kudosOf(scope.memberId).as('kudos'),
    ])
    .orderBy('page.startsAt', 'desc')
    .orderBy('page.matchId', 'desc')
    .execute();

  return pageOf(rows, PAGE_SIZE, (row): FeedEntry => {
    const tierChanges = row.changes.flatMap(([ranking, holderId, before, change]) => {
      const changed = tierChange(before, before + change);
      if (!changed) return [];
      const holders = row.players.filter(({ id, duoId }) => [id, duoId].includes(holderId));
      return { ...changed, ranking, playerIds: holders.map(({ id }) => id) };
    });
    const { score, kudos } = row;
    return { match: toPlayedMatch(scope.zone, row), score, tierChanges, kudos };
  });
}
