import {
  MAX_GROUP_COURTS,
  MAX_GROUP_SIZE,
  deadlineDays,
  groupAnswers,
  groupRoles,
} from '@clubmatch/domain/groups';
import { durations } from '@clubmatch/domain/moments';
import { type } from 'arktype';
import { ById, ClubTime, Format, Id, NextCursor, Paging, Sport } from './fields';
import { Score } from './results';
import { madeFrom, memberRoute } from './route';
import { NewStart, SeriesPlan, SeriesState } from './series';

export const groupsRefusals = {
  group_full: 409,
  cannot_join_group: 409,
  too_many_groups: 409,
  last_organiser: 409,
  too_many_courts: 400,
  cannot_rename_group: 409,
} as const;

const Role = type.enumerated(...groupRoles);
const MemberState = type("'invited' | 'asking' | 'joined'");
const Answer = type.enumerated(...groupAnswers);

/** No `Person`, since a name that turned neutral among friends would give a block away. */
const GroupMate = type({ id: 'string', name: 'string | null' });
export type GroupMate = typeof GroupMate.infer;

export const GroupPlan = SeriesPlan.merge({
  everyWeeks: '1 | 2',
  minutes: type.enumerated(...durations),
  courts: type('number.integer >= 1').atMost(MAX_GROUP_COURTS),
  /** The courts that the group has booked for the season. Without them, each match holds a free one. */
  courtIds: Id.array().atMostLength(MAX_GROUP_COURTS),
  rated: 'boolean',
  deadlineDays: type.enumerated(...deadlineDays),
  /** Whether fitting clubmates are asked when the reserves cannot fill a court. */
  asksClub: 'boolean',
  /** Whether fitting clubmates see the group in Find, and can ask to join. */
  seeksRegular: 'boolean',
});
export type GroupPlan = typeof GroupPlan.infer;

const Invitees = Id.array().atMostLength(MAX_GROUP_SIZE - 1);

export const NewGroup = GroupPlan.merge({
  id: Id,
  sport: Sport,
  format: Format,
  regularIds: Invitees,
  reserveIds: Invitees,
  /** For the member who starts it. */
  inByDefault: 'boolean',
});
export type NewGroup = typeof NewGroup.infer;

/** `in` and `out` are `answer`, and `playShort` and `cancelCourt` are `settleShort`. */
const DateAction = type.enumerated(
  'in',
  'out',
  'playShort',
  'cancelCourt',
  'skip',
  'restore',
  'move',
);
export type DateAction = typeof DateAction.infer;

const Court = type({
  gameId: 'string',
  /** Only for one of its players. */
  matchId: 'string | null',
  /** Its players can agree on another start than the date's. */
  start: ClubTime,
  name: 'string | null',
  teams: { a: GroupMate.array(), b: GroupMate.array() },
  freeSeats: 'number',
  /** Its players will play even if no substitute is found. */
  playsShort: 'boolean',
  off: 'boolean',
});

export const GroupDate = type({
  id: 'string',
  start: ClubTime,
  minutes: 'number',
  deadline: ClubTime,
  /** `open` takes answers, and once its places are given it is `placed`. */
  status: "'open' | 'placed' | 'off'",
  places: 'number',
  /** The regulars, and whoever else plays. */
  answers: GroupMate.merge({ answer: Answer }).array(),
  mine: Answer.or('null'),
  courts: Court.array(),
  /** What the member may do with it now. */
  actions: DateAction.array(),
});
export type GroupDate = typeof GroupDate.infer;

/** `ask` is `join` by somebody who found it in Find, and `leave` also declines or withdraws. */
const GroupAction = type.enumerated('join', 'ask', 'leave', 'organise');
export type GroupAction = typeof GroupAction.infer;

export const GroupSummary = type({
  id: 'string',
  name: 'string',
  sport: Sport,
  format: Format,
  /** Monday is 0. */
  weekday: 'number',
  time: 'string',
  minutes: 'number',
  everyWeeks: 'number',
  state: SeriesState,
  regulars: 'number',
  /** Around the levels of its regulars. */
  lowestLevel: 'number',
  highestLevel: 'number',
  mine: type({ state: MemberState, role: Role, inByDefault: 'boolean' }).or('null'),
  actions: GroupAction.array(),
});
export type GroupSummary = typeof GroupSummary.infer;

const Turns = type({
  played: 'number',
  /** What decides who goes first. It includes `headStart`. */
  sitOuts: 'number',
  /** Somebody who joins later starts level with whoever has sat out least. */
  headStart: 'number',
});

export const Group = GroupSummary.merge({
  firstDate: 'string',
  lastDate: 'string | null',
  courts: 'number',
  courtIds: 'string[]',
  rated: 'boolean',
  deadlineDays: 'number',
  asksClub: 'boolean',
  seeksRegular: 'boolean',
  /** Somebody who has not joined gets the joined members whom they may meet, without their turns. */
  members: GroupMate.merge(Turns)
    .merge({ state: MemberState, role: Role, organiser: 'boolean' })
    .array(),
  /** These two only for those who have joined. */
  dates: GroupDate.array(),
  threadId: 'string | null',
  /** Only for an organiser. A clubmate who has it can join. */
  link: 'string | null',
});
export type Group = typeof Group.infer;

const WithKey = ById.merge({ 'key?': Id });
const OfMember = ById.merge({ memberId: Id });

export const groups = {
  list: memberRoute(
    'GET',
    '/groups',
    "The member's groups and invitations, each with its next date",
  )
    .meta(madeFrom('groups', 'ratings', 'profile', 'courtList'))
    .output(type({ items: GroupSummary.merge({ next: GroupDate.or('null') }).array() })),
  seeking: memberRoute(
    'GET',
    '/groups-seeking',
    "Groups that look for a regular, at the member's level and usual times",
  )
    .meta(madeFrom('groups', 'clubGroups', 'profile', 'courtList'))
    .input(Paging.merge({ sport: Sport, format: Format }))
    .output(type({ items: GroupSummary.array(), next: NextCursor })),
  get: memberRoute('GET', '/groups/{id}', 'One group; `key` is that of its link')
    .meta(madeFrom('groups', 'clubGroups', 'games', 'ratings', 'reach', 'profile', 'courtList'))
    .input(WithKey)
    .output(Group),
  results: memberRoute('GET', '/groups/{id}/results', 'Its confirmed results, the latest first')
    .meta(madeFrom('groups', 'results'))
    .input(Paging.merge(ById))
    .output(
      type({
        items: type({
          id: 'string',
          start: ClubTime,
          teams: { a: GroupMate.array(), b: GroupMate.array() },
          score: Score,
        }).array(),
        next: NextCursor,
      }),
    ),
  create: memberRoute('POST', '/groups', 'Start a group; the same id has one effect').input(
    NewGroup,
  ),
  change: memberRoute('PUT', '/groups/{id}', 'Change it, from the week of `firstDate` on').input(
    GroupPlan.merge(ById),
  ),
  setState: memberRoute('PUT', '/groups/{id}/state', 'Pause, resume or end it').input(
    ById.merge({ state: SeriesState }),
  ),
  invite: memberRoute('POST', '/groups/{id}/invitations', 'Invite clubmates').input(
    ById.merge({ memberIds: Invitees.atLeastLength(1), role: Role }),
  ),
  join: memberRoute(
    'PUT',
    '/groups/{id}/membership',
    'Join, ask to join, or change whether one is in by default',
  ).input(WithKey.merge({ inByDefault: 'boolean' })),
  setMember: memberRoute(
    'PUT',
    '/groups/{id}/members/{memberId}',
    'Give somebody a role, which also admits one who asked',
  ).input(OfMember.merge({ role: Role, organiser: 'boolean' })),
  remove: memberRoute(
    'DELETE',
    '/groups/{id}/members/{memberId}',
    'Leave or decline, or as an organiser take somebody out',
  ).input(OfMember),

  date: memberRoute('GET', '/group-dates/{id}', 'One date, with the turns that decide its places')
    .meta(madeFrom('groups', 'courtList'))
    .input(ById)
    .output(
      GroupDate.merge({
        group: { id: 'string', name: 'string', sport: Sport, format: Format },
        /** The regulars in the order in which they get a place, by the dates before this one. */
        turns: Turns.merge({ id: 'string' }).array(),
      }),
    ),
  answer: memberRoute('PUT', '/group-dates/{id}/answer', 'Say in or out for one date').input(
    ById.merge({ answer: "'in' | 'out'" }),
  ),
  settleShort: memberRoute(
    'POST',
    '/group-dates/{id}/short',
    'As a player of a court that is short, play anyway or cancel',
  ).input(ById.merge({ play: 'boolean' })),
  setSkipped: memberRoute(
    'PUT',
    '/group-dates/{id}/skipped',
    'Skip a date, or bring it back',
  ).input(ById.merge({ skipped: 'boolean' })),
  move: memberRoute('PUT', '/group-dates/{id}/start', 'Move one date').input(NewStart.merge(ById)),
};
