import { tiers } from '@clubmatch/domain/tiers';
import { type } from 'arktype';
import { ById, Id, Kudos, NextCursor, Paging, Sport } from './fields';
import { Ranking } from './ratings';
import { PlayedMatch, Score } from './results';
import { madeFrom, memberRoute, unlocked } from './route';

export const feedRefusals = { kudos_own_match: 403 } as const;

export const FeedEntry = type({
  match: PlayedMatch,
  score: Score,
  /** False for a match that was played just for fun. */
  rated: 'boolean',
  tierChanges: type({
    ranking: Ranking,
    /** One player, or the two of a duo. */
    playerIds: 'string[]',
    tier: type.enumerated(...tiers),
    direction: "'up' | 'down'",
  }).array(),
  kudos: Kudos,
});
export type FeedEntry = typeof FeedEntry.infer;

export const feed = {
  list: memberRoute('GET', '/feed', 'Confirmed matches of the club or one member, newest first')
    .meta(madeFrom('results'))
    .input(Paging.merge({ 'memberId?': Id }))
    .output(type({ items: FeedEntry.array(), next: NextCursor })),

  setKudos: memberRoute('PUT', '/matches/{id}/kudos', 'Give a pat on the back, or take it back')
    .meta(unlocked)
    .input(ById.merge({ given: 'boolean' }))
    .output(Kudos),

  headToHead: memberRoute('GET', '/members/{id}/head-to-head', 'My rated matches against a member')
    .meta(madeFrom('plans'))
    .input(ById)
    .output(
      type({
        items: type({ sport: Sport, won: 'number', lost: 'number', drawn: 'number' }).array(),
      }),
    ),
};
