import { MAX_POST_LENGTH } from '@clubmatch/domain/duos';
import { selfLevels } from '@clubmatch/domain/joining';
import { type } from 'arktype';
import { ById, NextCursor, Paging, Person, Sport, text } from './fields';
import { madeFrom, memberRoute } from './route';

export const partnersRefusals = { sport_not_played: 409 } as const;

export const PostForm = type({
  /** Monday is 0. */
  weekdays: type('0 <= number.integer <= 6').array().atLeastLength(1).atMostLength(7),
  level: type.enumerated(...selfLevels),
  body: text(MAX_POST_LENGTH),
});
export type PostForm = typeof PostForm.infer;

const Post = type({
  id: 'string',
  author: Person,
  weekdays: 'number[]',
  level: 'number',
  body: 'string',
});

export type Post = typeof Post.infer;

const FittedPost = Post.merge({ fitsLevel: 'boolean', fitsTimes: 'boolean' });
export type FittedPost = typeof FittedPost.infer;

const BySport = type({ sport: Sport });

export const partners = {
  board: memberRoute('GET', '/partner-board/{sport}', "Clubmates' posts, the best fitting first")
    .meta(madeFrom('posts', 'freeTime', 'ratings', 'reach'))
    .input(BySport.merge(Paging))
    .output(type({ items: FittedPost.array(), next: NextCursor, own: Post.or('null') })),
  save: memberRoute('PUT', '/partner-board/{sport}', "Place or change the member's post").input(
    BySport.merge(PostForm),
  ),
  close: memberRoute('DELETE', '/partner-board/{sport}', "Close the member's post").input(BySport),
  reply: memberRoute('POST', '/partner-posts/{id}/reply', 'The chat with the author of a post')
    .input(ById)
    .output(type({ threadId: 'string' })),
};
