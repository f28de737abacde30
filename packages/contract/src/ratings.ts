import { MAX_NAME_LENGTH } from '@clubmatch/domain/joining';
import { rankings } from '@clubmatch/domain/ratings';
import { type } from 'arktype';
import { ById, Format, Id, NextCursor, Paging, Person, Sport, text } from './fields';
import { madeFrom, memberRoute } from './route';

export const Ranking = type.enumerated(...rankings);
const WhichRanking = type({ sport: Sport, ranking: Ranking });

export const RankingRow = type({
  holderId: 'string',
  players: Person.array(),
  rating: 'number',
  /** Shared by equal ratings, and null until the first result. */
  position: 'number | null',
});
export type RankingRow = typeof RankingRow.infer;

export const Standing = WhichRanking.merge({
  holderId: 'string',
  players: Person.array(),
  rating: 'number',
  level: 'number',
  matchesPlayed: 'number',
  /** The rating over the latest results, oldest first and ending with the present one. */
  history: 'number[]',
});
export type Standing = typeof Standing.infer;

export const Place = Standing.merge({
  position: 'number | null',
  /** How many in this ranking have a position. */
  of: 'number',
  /** Opens the ranking a few rows above this place. */
  cursor: 'string',
  /** Whether that cursor is the top of the ranking. */
  nearTop: 'boolean',
});
export type Place = typeof Place.infer;

export const ratings = {
  ranking: memberRoute('GET', '/rankings/{sport}/{ranking}', 'A ranking, from the top')
    .meta(madeFrom('ratings', 'reach'))
    .input(WhichRanking.merge(Paging).merge({ 'search?': text(MAX_NAME_LENGTH, 0) }))
    .output(type({ items: RankingRow.array(), next: NextCursor })),

  place: memberRoute('GET', '/rankings/{sport}/{ranking}/place', 'Where I or my duo stand')
    .meta(madeFrom('ratings', 'reach'))
    .input(WhichRanking)
    .output(type({ place: Place.or('null') })),

  standings: memberRoute('GET', '/members/{id}/standings', "A member's ratings and levels")
    .meta(madeFrom('ratings', 'results'))
    .input(ById)
    .output(type({ member: Person, standings: Standing.array() })),

  stakes: memberRoute('GET', '/ratings/stakes', 'What a win and a loss would do to my rating')
    .meta(madeFrom('ratings'))
    .input(type({ sport: Sport, format: Format, opponentId: Id }))
    .output(type({ win: 'number', loss: 'number', winChance: 'number' })),
};
