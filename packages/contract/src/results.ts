import { MAX_NAME_LENGTH } from '@clubmatch/domain/joining';
import { REASON_LENGTH } from '@clubmatch/domain/results';
import { endings, scoreFormats } from '@clubmatch/domain/scores';
import { type } from 'arktype';
import {
  ById,
  ClockTime,
  ClubDate,
  ClubTime,
  Format,
  Id,
  NextCursor,
  Paging,
  Person,
  Side,
  Sport,
  text,
} from './fields';
import { MatchStatus } from './matches';
import { Ranking } from './ratings';
import { adminRoute, madeFrom, memberRoute } from './route';

export const resultsRefusals = {
  /** `values` holds the `reason`, one of the domain's `scoreRefusals`. */
  score_refused: 422,
  result_too_early: 409,
  result_settled: 409,
  result_changed: 409,
  result_own_side: 403,
  result_own_match: 403,
  result_match_overlaps: 409,
  result_teams_changed: 409,
  result_in_future: 409,
  /** `values` holds the `days`. */
  result_too_old: 409,
  result_players: 400,
} as const;

export const Score = type({
  format: type.enumerated(...scoreFormats),
  ending: type.enumerated(...endings),
  sets: type(['number', 'number']).array().atMostLength(10),
  awardedTo: Side.or('null'),
});

export const PlayedMatch = type({
  id: 'string',
  sport: Sport,
  format: Format,
  start: ClubTime,
  players: Person.merge({ side: Side }).array(),
});
export type PlayedMatch = typeof PlayedMatch.infer;

const Team = Id.array().atLeastLength(1).atMostLength(2);

/**
 * `confirm` and `dispute` are for the opponents of the side that reported, and the others are for
 * that side. `agreeNotPlayed` takes the place of `withdraw` for a disputed score that stands alone.
 */
const ReportAction = type.enumerated('confirm', 'dispute', 'correct', 'withdraw', 'agreeNotPlayed');
export type ReportAction = typeof ReportAction.infer;

/** One side's version of the match. Its `side` and its score go by its own `teams`. */
export const Report = type({
  id: 'string',
  side: Side,
  by: Person,
  score: Score,
  teams: { a: 'string[]', b: 'string[]' },
  /** What the member may do with this version now. */
  actions: ReportAction.array(),
});
export type Report = typeof Report.infer;

export const Result = type({
  match: PlayedMatch,
  status: MatchStatus,
  /** False for a match that was played just for fun. */
  rated: 'boolean',
  /**
   * It was not arranged in the app, so only the other side can make it count: no deadline and no
   * admin.
   */
  added: 'boolean',
  /** Whether a report may name other teams than the match has. */
  looseTeams: 'boolean',
  /** The version that stands or awaits an answer. */
  report: Report.or('null'),
  /** The other side's version, when it differs. */
  counterReport: Report.or('null'),
  /** Null once there has been a dispute: that result never confirms itself. */
  confirmsAt: ClubTime.or('null'),
  /** Without `by`, the other side had said that the match was not played. */
  dispute: type({ by: Person.or('null'), reason: 'string | null' }).or('null'),
  /** What the result did to the caller's ratings. */
  changes: type({ ranking: Ranking, change: 'number', rating: 'number' }).array(),
});
export type Result = typeof Result.infer;

/** An answer names the report that it is about, so that nobody agrees to a score they never saw. */
const Answer = ById.merge({ reportId: Id });

export const DisputeReason = type({ reason: text(REASON_LENGTH) });

const ResultsToRule = type({
  items: Result.merge({ mayRule: 'boolean' }).array(),
  next: NextCursor,
});

export const results = {
  get: memberRoute('GET', '/matches/{id}/result', 'The result of one of my matches')
    .meta(madeFrom('plans'))
    .input(ById)
    .output(Result),

  open: memberRoute('GET', '/results/open', 'My results that await an answer or a ruling')
    .meta(madeFrom('plans'))
    .output(type({ items: Result.array() })),

  report: memberRoute('POST', '/matches/{id}/result', 'Report or correct the score')
    .input(
      ById.merge({
        reportId: Id,
        score: Score,
        /** Who played with whom. Without it, the teams must not have changed since the start. */
        'teams?': { a: Team, b: Team },
      }),
    )
    .output(Result),

  add: memberRoute('POST', '/results', 'Add the result of a match that was not arranged in the app')
    .input(
      type({
        reportId: Id,
        sport: Sport,
        /** When it began, on the club's clock. */
        date: ClubDate,
        time: ClockTime,
        /** The member is one of the players. */
        teams: { a: Team, b: Team },
        score: Score,
        /** An earlier `reportId` that this one takes the place of, in case that has arrived. */
        'replaces?': Id,
      }),
    )
    .output(Result),

  withdraw: memberRoute(
    'POST',
    '/matches/{id}/result/withdraw',
    "Take back my side's score, or agree that the match was not played",
  )
    .input(Answer)
    .output(Result),

  confirm: memberRoute('POST', '/matches/{id}/result/confirm', "Agree with the other side's score")
    .input(Answer)
    .output(Result),

  dispute: memberRoute('POST', '/matches/{id}/result/dispute', "Dispute the other side's score")
    .input(Answer.merge(DisputeReason))
    .output(Result),

  disputes: adminRoute('GET', '/admin/disputes', 'Disputes that are still open, oldest first')
    .meta(madeFrom('admin'))
    .input(Paging)
    .output(ResultsToRule.merge({ total: 'number' })),

  confirmed: adminRoute('GET', '/admin/results', 'Confirmed results, newest first')
    .meta(madeFrom('results', 'admin'))
    .input(Paging.merge({ 'search?': text(MAX_NAME_LENGTH, 0) }))
    .output(ResultsToRule),

  uphold: adminRoute(
    'POST',
    '/admin/results/{id}/uphold',
    'End a dispute with one of its scores',
  ).input(Answer),

  void: adminRoute('POST', '/admin/results/{id}/void', 'Void a disputed or confirmed result').input(
    ById,
  ),
};
