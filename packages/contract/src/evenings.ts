/** Club evenings: planning them, and signing up. `rounds.ts` has the night itself. */
import { MAX_EVENING_COURTS, MAX_PLAYERS, MAX_SCORE, playStyles } from '@clubmatch/domain/evenings';
import { type } from 'arktype';
import { ById, ClubTime, Id, Kudos, Level, NextCursor, Paging, Person, Sport } from './fields';
import { Category } from './games';
import { Round } from './rounds';
import { adminRoute, madeFrom, memberRoute, unlocked } from './route';
import { NewStart, SeriesPlan, SeriesState } from './series';

export const eveningsRefusals = {
  evening_over: 409,
  evening_not_for_you: 409,
  evening_full: 409,
  consent_needed: 409,
} as const;

const between = (min: number, max: number) => type('number.integer').atLeast(min).atMost(max);

const PlayStyle = type.enumerated(...playStyles);

const Courts = type({
  courtIds: Id.array().atMostLength(MAX_EVENING_COURTS),
  /** How many there are. It counts only without `courtIds`. */
  courts: between(1, MAX_EVENING_COURTS),
});
export type Courts = typeof Courts.infer;

export const EveningPlan = SeriesPlan.merge(Courts).merge({
  minutes: between(30, 12 * 60),
  places: between(4, MAX_PLAYERS),
  lowestLevel: Level,
  highestLevel: Level,
  category: Category.or('null'),
  style: PlayStyle,
  /** What a court's two scores add up to. A toss has none. */
  pointsTotal: between(2, MAX_SCORE).or('null'),
  roundMinutes: between(5, 120).or('null'),
  /** Whether two who are left over play singles on a spare court. Never in padel. */
  singles: 'boolean',
});
export type EveningPlan = typeof EveningPlan.infer;

/** `wait` is `join` when it is full. Those from `organise` on are an organiser's. */
const EveningAction = type.enumerated(
  ...(['join', 'wait', 'leave', 'checkIn', 'follow'] as const),
  ...(['organise', 'addPlayer', 'move', 'skip', 'restore'] as const),
  ...(['runNight', 'draw', 'redraw', 'swap', 'restartClock', 'close'] as const),
);
export type EveningAction = typeof EveningAction.infer;

const PlayerState = type("'signedUp' | 'waiting' | 'present' | 'resting' | 'left'");

const Heading = type({
  id: 'string',
  name: 'string',
  sport: Sport,
  start: ClubTime,
  minutes: 'number',
  style: PlayStyle,
});

/** One date. */
export const Evening = Heading.merge({
  seriesId: 'string',
  /** It is `open` from an hour before its start until it is closed. */
  status: "'coming' | 'open' | 'closed' | 'cancelled'",
  category: Category.or('null'),
  lowestLevel: 'number',
  highestLevel: 'number',
  places: 'number',
  signedUp: 'number',
  waiting: 'number',
  /** How many rounds have been drawn. */
  round: 'number',
  mine: PlayerState.or('null'),
  /** Why the member cannot sign up. */
  barred: "'consent' | 'sport' | 'busy' | 'gender' | 'noGender' | 'level' | null",
  actions: EveningAction.array(),
});
export type Evening = typeof Evening.infer;

const EveningPlayer = type({
  person: Person,
  state: PlayerState,
  /** Their partner in every round, and whom they have asked to be. */
  partnerId: 'string | null',
  asksForId: 'string | null',
});
export type EveningPlayer = typeof EveningPlayer.infer;

const EveningPage = Evening.merge({
  pointsTotal: 'number | null',
  roundMinutes: 'number | null',
  courts: 'number',
  courtIds: 'string[]',
  courtNames: 'string[]',
  players: EveningPlayer.array(),
  rounds: Round.array(),
  /** Best first, by points per round. Empty in a toss. */
  standings: type({
    id: 'string',
    place: 'number | null',
    rounds: 'number',
    points: 'number',
  }).array(),
  /** The series' other dates to come. */
  otherDates: Evening.array(),
  seriesState: SeriesState,
  /** Only for a member who follows the series. */
  threadId: 'string | null',
  link: 'string',
  /** Where this server has the clubhouse screen: for an organiser, while the evening is open. */
  screenPath: 'string | null',
  /** For an organiser: the plan from this date on, if it can still be changed. */
  plan: EveningPlan.or('null'),
});
export type EveningPage = typeof EveningPage.infer;

const PlayedEvening = Heading.merge({
  closedAt: ClubTime,
  players: 'number',
  rounds: 'number',
  /** The first three places. */
  best: type({ person: Person, place: 'number' }).array(),
  kudos: Kudos,
});
export type PlayedEvening = typeof PlayedEvening.infer;

/** An organiser can name somebody else. */
const ForPlayer = ById.merge({ 'memberId?': Id });

export const evenings = {
  list: memberRoute('GET', '/evenings', 'The next date of each club evening')
    .meta(madeFrom('evenings', 'plans', 'profile'))
    .input(type({ 'sport?': Sport }))
    .output(
      type({
        items: Evening.array(),
        mayPlan: 'boolean',
        /** Series that are paused, for an organiser. */
        paused: type({ id: 'string', name: 'string' }).array(),
      }),
    ),
  get: memberRoute('GET', '/evenings/{id}', "One evening, or by a series' id its next one")
    .meta(madeFrom('evenings', 'plans', 'profile', 'reach', 'threads', 'courtList'))
    .input(ById)
    .output(EveningPage),
  join: memberRoute('POST', '/evenings/{id}/join', 'Take a place, or else wait for one')
    .input(ForPlayer)
    .output(type({ state: "'in' | 'waiting'" })),
  leave: memberRoute('POST', '/evenings/{id}/leave', 'Give up a place, or stop waiting').input(
    ForPlayer,
  ),
  follow: memberRoute(
    'PUT',
    '/evenings/{id}/following',
    'Be in the chat of its series and hear of each new date, or stop',
  ).input(ById.merge({ follows: 'boolean' })),

  played: memberRoute('GET', '/played-evenings', 'Evenings that have been played, newest first')
    .meta(madeFrom('evenings', 'results'))
    .input(Paging)
    .output(type({ items: PlayedEvening.array(), next: NextCursor })),
  setKudos: memberRoute('PUT', '/evenings/{id}/kudos', 'Give a pat on the back, or take it back')
    .meta(unlocked)
    .input(ById.merge({ given: 'boolean' }))
    .output(Kudos),

  plan: memberRoute(
    'POST',
    '/evening-series',
    'As an organiser, plan an evening, once or repeating; the same id has one effect',
  ).input(EveningPlan.merge({ id: Id, sport: Sport })),
  changePlan: memberRoute('PUT', '/evening-series/{id}', 'Change it from a date on').input(
    EveningPlan.merge(ById),
  ),
  setState: memberRoute('PUT', '/evening-series/{id}/state', 'Pause, resume or end it').input(
    ById.merge({ state: SeriesState }),
  ),
  setSkipped: memberRoute('PUT', '/evenings/{id}/skipped', 'Skip one date, or restore it').input(
    ById.merge({ skipped: 'boolean' }),
  ),
  move: memberRoute('POST', '/evenings/{id}/move', 'Move one date').input(ById.merge(NewStart)),
  setCourts: memberRoute('PUT', '/evenings/{id}/courts', 'Play one date on other courts').input(
    Courts.merge(ById),
  ),

  organisers: adminRoute(
    'GET',
    '/admin/organisers',
    'Who may plan and run evenings, besides admins',
  )
    .meta(madeFrom('admin'))
    .output(type({ items: Person.array() })),
  setOrganiser: adminRoute(
    'PUT',
    '/admin/organisers/{id}',
    'Make a member an organiser, or not',
  ).input(ById.merge({ organises: 'boolean' })),
};
