import { MAX_NOTE } from '@clubmatch/domain/challenges';
import { categories } from '@clubmatch/domain/genders';
import { gameDurations } from '@clubmatch/domain/moments';
import { type } from 'arktype';
import {
  ById,
  ClubTime,
  Format,
  FreeCourts,
  Id,
  Instant,
  Level,
  NextCursor,
  Paging,
  Person,
  Side,
  Sport,
  text,
} from './fields';
import { Guest } from './members';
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
  invitation_needed: 409,
  other_category: 409,
  gender_needed: 409,
  start_passed: 409,
} as const;

/** `wait` is `join` with `orWait`, and `decline` is `leave` by somebody who is invited. */
const GameAction = type.enumerated(
  'join',
  'wait',
  'ask',
  'decline',
  'leave',
  'invite',
  'remove',
  'openUp',
  'edit',
  'cancel',
);
export type GameAction = typeof GameAction.infer;

export const Category = type.enumerated(...categories);

export const Game = type({
  id: 'string',
  sport: Sport,
  format: Format,
  start: ClubTime,
  minutes: 'number',
  lowestLevel: 'number',
  highestLevel: 'number',
  note: 'string',
  /** Otherwise it is for invited players only. */
  openToClub: 'boolean',
  /** False if it is just for fun, or has a guest. */
  rated: 'boolean',
  category: Category.or('null'),
  status: "'open' | 'full' | 'lapsed' | 'cancelled'",
  host: Person,
  players: Person.array(),
  /** Each keeps a seat while they decide. */
  invited: Person.array(),
  /** The ids of the players and invitees who were named for each side. */
  sides: { a: 'string[]', b: 'string[]' },
  /** They are outside the level range, and asked to join. Only for whoever can let them in. */
  asking: Person.array(),
  /** The ids that the `remove` action takes. */
  removable: 'string[]',
  freeSeats: 'number',
  waiting: 'number',
  /** The member's place on the waiting list, from 1. */
  waitingPlace: 'number | null',
  mine: "'in' | 'invited' | 'waiting' | 'asking' | null",
  /** Whether the game is meant for the member, and otherwise the refusal that says why not. */
  fits: 'boolean',
  misfit:
    "'sport_not_played' | 'level_outside_range' | 'other_category' | 'gender_needed' | 'invitation_needed' | null",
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

/** Either a clubmate or a guest. The host plays on side a. */
const NamedPlayer = type({ 'memberId?': Id, 'guest?': Guest, 'side?': Side });
export type NamedPlayer = typeof NamedPlayer.infer;

const Terms = type({
  start: Instant,
  minutes: type.enumerated(...gameDurations),
  lowestLevel: Level,
  highestLevel: Level,
  note: text(MAX_NOTE, 0),
  /** True unless given. */
  'rated?': 'boolean',
  'category?': Category.or('null'),
});

/** What is left out stays as it is. A `partnerId` of null leaves the teams to be made even. */
const GameEdits = Terms.partial().merge({ id: Id, 'partnerId?': Id.or('null') });
export type GameEdits = typeof GameEdits.infer;

const NewGame = Terms.merge({
  id: Id,
  sport: Sport,
  format: Format,
  /** True unless given. */
  'openToClub?': 'boolean',
  'named?': NamedPlayer.array().atMostLength(3),
  /** Short for `named`, for clubmates. */
  'inviteeIds?': Id.array().atMostLength(3),
  /** One of the invitees, who plays on the host's side. With three invitees, that sets both teams. */
  'partnerId?': Id,
});
export type NewGame = typeof NewGame.infer;

export const games = {
  list: memberRoute('GET', '/games', 'Games to come that the member can join or wait for')
    .meta(madeFrom('games', 'plans', 'courts', 'profile'))
    .input(
      Paging.merge({
        sport: Sport,
        format: Format,
        /** With `other`, the games outside the member's level that they can ask to join. */
        'levels?': "'own' | 'other'",
      }),
    )
    .output(
      type({
        items: Game.array(),
        next: NextCursor,
        ownLevel: 'number | null',
        hasOtherLevels: 'boolean',
      }),
    ),
  get: memberRoute('GET', '/games/{id}', 'One game')
    .meta(madeFrom('games', 'plans', 'courts', 'profile'))
    .input(ById)
    .output(Game),
  create: memberRoute('POST', '/games', 'Open a game; the same id has one effect').input(NewGame),
  edit: memberRoute(
    'PATCH',
    '/games/{id}',
    'As its host, change a game that is no match yet',
  ).input(GameEdits),
  openUp: memberRoute('POST', '/games/{id}/open', 'Offer the free seats to the club').input(ById),
  invite: memberRoute(
    'POST',
    '/games/{id}/players',
    'Name a player, or let in somebody who asked',
  ).input(ById.merge({ 'invitationId?': Id, player: NamedPlayer })),
  remove: memberRoute(
    'DELETE',
    '/games/{id}/players/{memberId}',
    'Take a player out, or turn down somebody who asked',
  ).input(ById.merge({ memberId: Id })),
  ask: memberRoute('POST', '/games/{id}/ask', 'Ask to join from outside the level range').input(
    ById,
  ),
  join: memberRoute(
    'POST',
    '/games/{id}/join',
    'Take a seat, or with `orWait` the next that comes free',
  )
    .input(ById.merge({ 'orWait?': 'boolean' }))
    .output(type({ state: "'in' | 'waiting'", matchId: 'string | null' })),
  leave: memberRoute(
    'POST',
    '/games/{id}/leave',
    'Decline, leave, or stop waiting or asking',
  ).input(ById),
  cancel: memberRoute(
    'DELETE',
    '/games/{id}',
    'As its host, call off a game that is no match yet',
  ).input(ById),
  dropOut: memberRoute(
    'POST',
    '/matches/{id}/drop-out',
    'Give a seat in a doubles match to a substitute, who can be named',
  ).input(ById.merge({ 'substitute?': NamedPlayer })),
  repeat: memberRoute(
    'POST',
    '/matches/{matchId}/repeat',
    'Ask the same players for the same time next week, or for `start`',
  )
    .input(ById.merge({ matchId: Id, 'start?': Instant }))
    .output(type({ made: "'challenge' | 'game'" })),
};
