import type { FittedPost } from '@clubmatch/contract/partners';
import { DAY } from '@clubmatch/domain/dates';
import { POST_DAYS } from '@clubmatch/domain/duos';
import { hourStarts } from '@clubmatch/domain/slots';
import type { Sport } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { pageFrom } from '../../platform/paging';
import { snapshotOf, visibleTo } from '../find/snapshot';

const PAGE_SIZE = 20;
const FITTING_GAP = 0.75;

export const openPosts = ({ db, now }: ClubScope) =>
  db
    .selectFrom('partnerPost')
    .where('active', '=', sql.lit(true))
    .where('postedAt', '>', new Date(+now - POST_DAYS * DAY));

/** The posts of members without a duo: those that fit in level and times first, then the newest. */
export async function readBoard(scope: MemberScope, sport: Sport, cursor: string | undefined) {
  const rows = await openPosts(scope)
    .select(['id', 'memberId', 'weekdays', 'level', 'body'])
    .where('sport', '=', sport)
    .orderBy('postedAt', 'desc')
    .orderBy('id')
    .execute();
  const snapshot = await snapshotOf(scope, sport);
  const me = snapshot.pools.doubles.get(scope.memberId);
  if (!me) return { items: [], next: null, own: null };
  const visible = visibleTo(snapshot, [me]);

  let own = null;
  const posts: FittedPost[] = [];
  for (const { memberId, ...post } of rows) {
    const other = snapshot.pools.doubles.get(memberId);
    const author = other?.players[0];
    if (!author) continue;
    if (other === me) own = { ...post, author };
    // Posting is asking to be seen, also for somebody who hides from Find.
    if (other.duoId || !visible({ ...other, hidden: false })) continue;
    const theirs = (weekday: number) => (other.hidden ? 0 : other.week[weekday]) || -1;
    posts.push({
      ...post,
      author,
      fitsLevel: Math.abs(post.level - me.level) <= FITTING_GAP,
      fitsTimes: post.weekdays.some((weekday) =>
        hourStarts((me.week[weekday] ?? 0) & theirs(weekday)),
      ),
    });
  }

  const fit = ({ fitsLevel, fitsTimes }: FittedPost) => 2 * Number(fitsLevel) + Number(fitsTimes);
  posts.sort((one, other) => fit(other) - fit(one));
  return { ...pageFrom(posts, PAGE_SIZE, cursor), own };
}
