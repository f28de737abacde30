import { MAX_DAYS_AHEAD } from '@clubmatch/domain/challenges';
import { MAX_SWAPS } from '@clubmatch/domain/fours';
import { durations, gameDurations } from '@clubmatch/domain/moments';
import { type } from 'arktype';
import {
  ById,
  ClubDate,
  ClubTime,
  Format,
  FreeCourts,
  Id,
  Instant,
  NextCursor,
  Paging,
  Person,
  Sport,
  queryNumber,
} from './fields';
import { Category } from './games';
import { madeFrom, memberRoute } from './route';

export const findRefusals = { no_duo: 409 } as const;

const Window = type({
  start: ClubTime,
  end: ClubTime,
  /** The courts that are free for the whole window, or for the part of it named below. */
  freeCourts: FreeCourts,
  /** Null where that part starts or ends with the window. */
  freeFrom: ClubTime.or('null'),
  freeUntil: ClubTime.or('null'),
});
export type Window = typeof Window.infer;

/** A member or a duo. */
const Candidate = type({
  id: 'string',
  players: Person.array(),
  rating: 'number',
  matchesPlayed: 'number',
  /** Their level minus one's own, to one decimal. */
  levelDifference: 'number',
  /** The first few. */
  windows: Window.array(),
  moreWindows: 'number',
});
export type Candidate = typeof Candidate.infer;

/** Hours that would open this many more games if they were part of the usual week. */
const Suggestion = type({ weekday: 'number', from: 'string', to: 'string', games: 'number' });
export type Suggestion = typeof Suggestion.infer;

/** The first thing that stands in the way of a search that found nobody. */
const EmptyReason = type({
  kind: type.enumerated(
    'away',
    'occupied',
    'too_late',
    'courts_closed',
    'courts_full',
    'no_times',
    'not_free',
    'too_few',
    'partner_not_free',
    'others_have_no_times',
    'no_overlap',
  ),
  /** The last day on which the member is away. */
  'until?': ClubDate,
});
export type EmptyReason = typeof EmptyReason.infer;

/** Both are null unless nobody was found. */
const WhenEmpty = type({ reason: EmptyReason.or('null'), suggestion: Suggestion.or('null') });
export type WhenEmpty = typeof WhenEmpty.infer;

const Start = type({ start: ClubTime, freeCourts: FreeCourts });

const Four = Start.merge({
  minutes: '90',
  /** The member's own team comes first, and so does the member. */
  teams: [Person.array(), Person.array()],
  lowestLevel: 'number',
  highestLevel: 'number',
  /** Between the teams' mean levels. */
  teamDifference: 'number',
});
export type Four = typeof Four.infer;

const Period = type({
  days: queryNumber(1, MAX_DAYS_AHEAD),
  /** How many of those days, from today on, are left out. */
  'skipDays?': queryNumber(0, MAX_DAYS_AHEAD - 1),
});

const Minutes = queryNumber(gameDurations[0], durations[2]);

const FourWish = type({ sport: Sport, 'partnerId?': Id, 'category?': Category });
export type FourWish = typeof FourWish.infer;

const Swap = FourWish.merge({
  start: Instant,
  /** The two who stay, besides the member. */
  keepIds: Id.array().exactlyLength(2),
  /** Those who were swapped out. */
  withoutIds: Id.array().atLeastLength(1).atMostLength(MAX_SWAPS),
});
export type Swap = typeof Swap.infer;

export const find = {
  search: memberRoute('GET', '/find', 'Clubmates or duos who are free when the member is')
    .meta(madeFrom('freeTime', 'ratings', 'reach', 'profile'))
    .input(Period.merge(Paging).merge({ sport: Sport, format: Format }))
    .output(
      WhenEmpty.merge({
        /** In doubles, a member without a duo finds possible partners. */
        finds: "'opponents' | 'partners'",
        items: Candidate.array(),
        next: NextCursor,
        total: 'number',
      }),
    ),
  moments: memberRoute('GET', '/find/{id}/moments', 'Every start shared with a clubmate or a duo')
    .meta(madeFrom('freeTime', 'ratings', 'reach'))
    .input(ById.merge({ sport: Sport, format: Format }))
    .output(
      type({
        ownPlayers: Person.array(),
        players: Person.array(),
        levelDifference: 'number',
        /** For each duration, the starts that fit, by window. */
        choices: type({ minutes: 'number', windows: Start.array().array() }).array(),
      }),
    ),
  starts: memberRoute('GET', '/starts', 'Every start that the member can offer on one day')
    .meta(madeFrom('freeTime', 'plans'))
    .input(
      type({
        sport: Sport,
        date: ClubDate,
        minutes: Minutes,
        /** Also the starts from right now, for a game with named players. */
        'notice?': "'none'",
        /**
         * A match that needs another time. Its own court counts as free, and all its players must
         * be.
         */
        'matchId?': Id,
        /** A game that needs another time. The member's seat in it does not count. */
        'gameId?': Id,
      }),
    )
    .output(type({ items: Start.array() })),
  together: memberRoute(
    'GET',
    '/together',
    'The best starts at which the member and these clubmates are all free',
  )
    .meta(madeFrom('freeTime', 'reach', 'profile', 'plans'))
    .input(
      type({
        sport: Sport,
        minutes: Minutes,
        from: ClubDate,
        memberIds: Id.array().atLeastLength(1).atMostLength(3),
      }),
    )
    .output(type({ items: Start.array() })),
  swap: memberRoute('GET', '/fours/swap', 'A proposed four with the next best player for one seat')
    .meta(madeFrom('freeTime', 'ratings', 'reach', 'profile'))
    .input(Swap)
    .output(type({ four: Four.or('null') })),
  fours: memberRoute('GET', '/fours', 'Complete doubles games, the most even first')
    .meta(madeFrom('freeTime', 'ratings', 'reach', 'profile'))
    .input(Period.merge(FourWish))
    .output(WhenEmpty.merge({ items: Four.array() })),
  demand: memberRoute('GET', '/demand', "When clubmates near the member's level are often free")
    .meta(madeFrom('freeTime', 'ratings', 'reach'))
    .input(type({ sport: Sport }))
    /** For each weekday and half hour, from 0 (few or none) to 3. Null for a tiny group. */
    .output(type({ shade: 'number[][] | null' })),
};
