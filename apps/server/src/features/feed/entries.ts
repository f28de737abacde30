import type { FeedEntry } from '@clubmatch/contract/feed';
import type { Ranking } from '@clubmatch/domain/ratings';
import { tierChange } from '@clubmatch/domain/tiers';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { pageOf, pastTime } from '../../platform/paging';
import { confirmedScore, playersOfMatch, toPlayedMatch } from '../results/read';
import { kudosOf } from './kudos';
import { maySeeMatch } from './reach';

const PAGE_SIZE = 10;
// A junior may see few matches or none, and one request must not walk through the club's whole
// history. Such a page is short or empty, and its cursor leads on.
const MOST_SCANNED = 300;

const ratingChanges = sql<[Ranking, holderId: string, before: number, change: number][]>`(
  select coalesce(json_agg(json_build_array(ranking, holder_id, rating_before, change)), '[]')
  from rating_change where rating_change.match_id = match.id)`;

interface Which {
  cursor?: string;
  memberId?: string;
}

/** Straight from the index of the club or of the member. */
function newestFirst({ cursor, memberId }: Which) {
  const confirmed = memberId
    ? sql`select match_id, starts_at from match_player
          where member_id = ${memberId} and status = 'confirmed'`
    : sql`select match_id, played_at as starts_at from result where confirmed_at is not null`;
  return sql`select * from (${confirmed}) confirmed
    where ${pastTime(cursor, sql`starts_at, match_id`, '<')}
    order by starts_at desc, match_id desc`;
}

type Played = { matchId: string; startsAt: Date };

const confirmedMatches = (scope: MemberScope, which: Which) => sql<Played>`(
  select * from (${newestFirst(which)} limit ${sql.lit(MOST_SCANNED)}) newest
  where ${maySeeMatch(scope, 'newest.matchId', which.memberId ? 'history' : 'feed')}
  limit ${sql.lit(PAGE_SIZE + 1)})`;

/** Where a page that is not full goes on, if there are older matches than those that were scanned. */
async function pastScanned({ db }: MemberScope, which: Which) {
  const { rows } = await sql<Played>`
    ${newestFirst(which)} offset ${sql.lit(MOST_SCANNED - 1)} limit 2`.execute(db);
  return pageOf(rows, 1, (last) => [last.startsAt, last.matchId]).next;
}

export async function readFeed(scope: MemberScope, which: Which) {
  const rows = await scope.db
    .selectFrom(confirmedMatches(scope, which).as('page'))
    .innerJoin('match', 'match.id', 'page.matchId')
    .select(['match.id', 'sport', 'format', 'rated', 'page.startsAt'])
    .select([
      playersOfMatch.as('players'),
      confirmedScore.as('score'),
      ratingChanges.as('changes'),
      kudosOf(scope.memberId).as('kudos'),
    ])
    .orderBy('page.startsAt', 'desc')
    .orderBy('page.matchId', 'desc')
    .execute();

  const page = pageOf(rows, PAGE_SIZE, (last) => [last.startsAt, last.id]);
  const items = page.items.map((row): FeedEntry => {
    const tierChanges = row.changes.flatMap(([ranking, holderId, before, change]) => {
      const changed = tierChange(before, before + change);
      if (!changed) return [];
      const holders = row.players.filter(({ id, duoId }) => [id, duoId].includes(holderId));
      return { ...changed, ranking, playerIds: holders.map(({ id }) => id) };
    });
    const { score, rated, kudos } = row;
    return { match: toPlayedMatch(scope.zone, row), score, rated, tierChanges, kudos };
  });
  return { items, next: page.next ?? (await pastScanned(scope, which)) };
}
