import type { Result } from '@clubmatch/contract/results';
import { sides } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { pageOf, pastTime } from '../../platform/paging';
import { Refusal } from '../../platform/refusal';
import { logAdminAction, readAdminIds } from '../clubs/admin-log';
import { confirmMatch, voidMatch } from '../matches/life/outcome';
import { hasWordsOf } from '../members/entries';
import { isConfirmedWith, openReport } from './actions';
import { readResult, selectResults, toResult } from './read';

const PAGE_SIZE = 10;

const playedIn = ({ match }: Result, memberId: string) =>
  match.players.some(({ id }) => id === memberId);

/** An admin rules on their own match only when no admin is impartial. */
function mayRule(result: Result, memberId: string, adminIds: string[]): boolean {
  return !playedIn(result, memberId) || adminIds.every((id) => playedIn(result, id));
}

/** For the admins' log, which puts names to the ids. */
function describeMatch({ match }: Result): string {
  const names = sides.map((side) =>
    match.players.flatMap((player) => (player.side === side ? player.id : [])).join(' & '),
  );
  return `${names.join(' – ')}, ${match.start.slice(0, 10)}`;
}

async function pageForAdmin(scope: MemberScope, results: ReturnType<typeof selectResults>) {
  const rows = await results.limit(sql.lit(PAGE_SIZE + 1)).execute();
  const adminIds = await readAdminIds(scope);
  const page = pageOf(rows, PAGE_SIZE, (last) => [last.startsAt, last.id]);
  const items = page.items.map((row) => {
    const result = toResult(scope, row);
    return { ...result, mayRule: mayRule(result, scope.memberId, adminIds) };
  });
  return { ...page, items };
}

const PLAYED = sql`played_at, result.match_id`;

/** Only its players can make an added result count, so their disagreement is not put to admins. */
const AWAITS_RULING = sql<boolean>`result.disputed_at is not null
  and (select origin from match where id = result.match_id) <> 'added'`;

export async function countDisputes({ db }: MemberScope): Promise<number> {
  const { total } = await db
    .selectFrom('result')
    .select(sql<number>`count(*)::int`.as('total'))
    .where(AWAITS_RULING)
    .executeTakeFirstOrThrow();
  return total;
}

export async function listDisputes(scope: MemberScope, { cursor }: { cursor?: string }) {
  const total = await countDisputes(scope);
  const page = await pageForAdmin(
    scope,
    selectResults(scope)
      .where(AWAITS_RULING)
      .where(pastTime(cursor, PLAYED, '>'))
      .orderBy('result.playedAt')
      .orderBy('result.matchId'),
  );
  return { ...page, total };
}

/** Unlike the feed, this hides nobody: an admin must be able to void any result. */
export function listConfirmed(
  scope: MemberScope,
  { cursor, search = '' }: { cursor?: string; search?: string },
) {
  const ofPlayer = sql<boolean>`result.match_id = any (array(
    select match_id from member, lateral (
      select match_id from match_player
      where member_id = member.id and status = 'confirmed' and ${pastTime(cursor, sql`starts_at, match_id`, '<')}
      order by starts_at desc limit ${sql.lit(PAGE_SIZE + 1)}) newest
    where shown_name ${hasWordsOf(search)}))`;
  return pageForAdmin(
    scope,
    selectResults(scope)
      .where('result.confirmedAt', 'is not', null)
      .where(search ? ofPlayer : sql.lit(true))
      .where(pastTime(cursor, PLAYED, '<'))
      .orderBy('result.playedAt', 'desc')
      .orderBy('result.matchId', 'desc'),
  );
}

async function readForRuling(scope: MemberScope, matchId: string): Promise<Result> {
  const result = await readResult(scope, matchId);
  if (playedIn(result, scope.memberId)) {
    const impartial = mayRule(result, scope.memberId, await readAdminIds(scope));
    if (!impartial) throw new Refusal('result_own_match');
  }
  return result;
}

export async function upholdReport(
  scope: MemberScope,
  { id, reportId }: { id: string; reportId: string },
): Promise<void> {
  const result = await readForRuling(scope, id);
  if (isConfirmedWith(result, reportId)) return;
  const report = openReport(result, reportId);
  if (!result.dispute || result.added) throw new Refusal('result_changed');
  await confirmMatch(scope, id, report, 'admin');
  await logAdminAction(scope, 'result_upheld', describeMatch(result));
}

export async function voidResult(scope: MemberScope, matchId: string): Promise<void> {
  const result = await readForRuling(scope, matchId);
  if (result.status === 'void') return;
  if (!(await voidMatch(scope, matchId))) throw new Refusal('result_changed');
  await logAdminAction(scope, 'result_voided', describeMatch(result));
}
