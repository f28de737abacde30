import { MAX_NOTE } from '@clubmatch/domain/challenges';
import { type } from 'arktype';
import {
  ById,
  ClubTime,
  Format,
  FreeCourts,
  Id,
  Instant,
  Moment,
  NextCursor,
  Paging,
  Person,
  Sport,
  text,
} from './fields';
import { madeFrom, memberRoute } from './route';

export const gamesRefusals = {
  levels_out_of_order: 400,
  too_many_games: 409,
  player_unavailable: 409,
  game_full: 409,
  game_closed: 409,
  level_outside_range: 409,
  you_are_busy: 409,
  waiting_list_full: 409,
} as const;

/** `wait` is `join` with `orWait`, and `decline` is `leave` by somebody who is invited. */
const GameAction = type.enumerated('join', 'wait', 'decline', 'leave', 'cancel');
export type GameAction = typeof GameAction.infer;

export const Game = type({
  id: 'string',
  sport: Sport,
  format: Format,
  start: ClubTime,
  minutes: 'number',
  lowestLevel: 'number',
  highestLevel: 'number',
  note: 'string',
  status: "'open' | 'full' | 'lapsed' | 'cancelled'",
  host: Person,
  players: Person.array(),
  /** Each keeps a seat while they decide. */
  invited: Person.array(),
  freeSeats: 'number',
  waiting: 'number',
  mine: "'in' | 'invited' | 'waiting' | null",
  /** Whether the member's level lets them join. */
  fits: 'boolean',
  /** The member has another match or seat at its time. */
  busy: 'boolean',
  /** It is a match already, so a free seat is a substitute's. */
  scheduled: 'boolean',
  freeCourts: FreeCourts,
  /** These two only for a player. */
  matchId: 'string | null',
  threadId: 'string | null',
  link: 'string',
  /** What the member may do with it now. */
  actions: GameAction.array(),
});
export type Game = typeof Game.infer;

const Level = type('1 <= number <= 5');

const NewGame = Moment.merge({
  id: Id,
  sport: Sport,
  format: Format,
  lowestLevel: Level,
  highestLevel: Level,
  note: text(MAX_NOTE, 0),
  inviteeIds: Id.array().atMostLength(3),
  /** One of the invitees, who plays on the host's side. With three invitees, that sets both teams. */
  'partnerId?': Id,
});
export type NewGame = typeof NewGame.infer;

export const games = {
  list: memberRoute('GET', '/games', 'Games to come that the member can join or wait for')
    .meta(madeFrom('games', 'plans', 'courts', 'profile'))
    .input(Paging.merge({ sport: Sport, format: Format }))
    .output(type({ items: Game.array(), next: NextCursor, ownLevel: 'number | null' })),
  get: memberRoute('GET', '/games/{id}', 'One game')
    .meta(madeFrom('games', 'plans', 'courts', 'profile'))
    .input(ById)
    .output(Game),
  create: memberRoute('POST', '/games', 'Open a game; the same id has one effect').input(NewGame),
  join: memberRoute(
    'POST',
    '/games/{id}/join',
    'Take a seat, or with `orWait` the next that comes free',
  )
    .input(ById.merge({ 'orWait?': 'boolean' }))
    .output(type({ state: "'in' | 'waiting'", matchId: 'string | null' })),
  leave: memberRoute('POST', '/games/{id}/leave', 'Decline, leave, or stop waiting').input(ById),
  cancel: memberRoute(
    'DELETE',
    '/games/{id}',
    'As its host, call off a game that is no match yet',
  ).input(ById),
  dropOut: memberRoute(
    'POST',
    '/matches/{id}/drop-out',
    'Give a seat in a doubles match to a substitute',
  ).input(ById),
  repeat: memberRoute(
    'POST',
    '/matches/{matchId}/repeat',
    'Ask the same players for the same time next week, or for `start`',
  )
    .input(ById.merge({ matchId: Id, 'start?': Instant }))
    .output(type({ made: "'challenge' | 'game'" })),
};
