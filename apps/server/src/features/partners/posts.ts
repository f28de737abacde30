import type { PostForm } from '@clubmatch/contract/partners';
import type { Sport } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { Refusal, notFound } from '../../platform/refusal';
import { openThread } from '../chat/threads';
import { limitRate } from '../members/rate-limits';
import { canPlayTogether } from '../members/playing';
import { openPosts } from './board';

export async function savePost(scope: MemberScope, sport: Sport, form: PostForm): Promise<void> {
  const { db, now, memberId } = scope;
  if (!(await canPlayTogether(scope, sport, [memberId]))) throw new Refusal('sport_not_played');
  await limitRate(scope, 'invitations');
  const weekdays = [...new Set(form.weekdays)].sort();
  const post = { weekdays, level: form.level, body: form.body, active: true, postedAt: now };
  await db
    .insertInto('partnerPost')
    .values({ memberId, sport, ...post })
    .onConflict((conflict) => conflict.columns(['clubId', 'memberId', 'sport']).doUpdateSet(post))
    .execute();
}

/** In one sport, or in all. The text goes, and the chats stay. */
export async function closePosts(scope: ClubScope, memberIds: string[], sport?: Sport) {
  await scope.db
    .updateTable('partnerPost')
    .set({ active: false, body: '' })
    .where(
      sql<boolean>`member_id = any (${memberIds}::uuid[]) and sport = coalesce(${sport ?? null}, sport)`,
    )
    .execute();
}

/** A post has one thread for each person who replies. */
export async function threadAbout(scope: MemberScope, postId: string): Promise<string> {
  const { db, memberId } = scope;
  const { sport, memberId: authorId } = await openPosts(scope)
    .select(['sport', 'memberId'])
    .where('id', '=', postId)
    .executeTakeFirstOrThrow(notFound);
  const memberIds = [authorId, memberId];
  if (!(await canPlayTogether(scope, sport, memberIds))) throw notFound();

  const earlier = await db
    .selectFrom('postReply')
    .select('threadId')
    .where('postId', '=', postId)
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  if (earlier) return earlier.threadId;
  const threadId = await openThread(scope, {
    memberIds,
    about: { kind: 'post', id: postId, sport },
  });
  await db.insertInto('postReply').values({ postId, memberId, threadId }).execute();
  return threadId;
}
