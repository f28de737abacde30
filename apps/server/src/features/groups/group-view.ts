/** What a member sees of a group, and may do with it. */
import type { Group, GroupAction, GroupSummary } from '@clubmatch/contract/groups';
import { clockTime, weekdayOf } from '@clubmatch/domain/dates';
import { inRange, rangeAround } from '@clubmatch/domain/games';
import { MAX_GROUP_SIZE } from '@clubmatch/domain/groups';
import { slotsTouching } from '@clubmatch/domain/slots';
import type { Format, Sport } from '@clubmatch/domain/sports';
import { wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { type Refusals, openActions } from '../../platform/may-do';
import { pageFrom } from '../../platform/paging';
import { notFound } from '../../platform/refusal';
import { levelsOf } from '../games/game';
import { withinReach } from '../members/reach';
import { isOff, selectDates } from '../series/series';
import { describeDate, playersOf, readFacts } from './date-view';
import {
  GROUP,
  type GroupRow,
  groupsOf,
  joinedIn,
  memberOf,
  namesFor,
  readGroup,
  selectGroups,
} from './group';
import { fitInCircles } from './leaving';
import { readTurns } from './turns';

const PAGE_SIZE = 20;

const idsOf = (members: { id: string }[]) => members.map(({ id }) => id);

function rangeOf(group: GroupRow) {
  const levels = joinedIn(group, 'regular').map(({ level }) => level);
  return rangeAround(...(levels.length > 0 ? levels : [1, 5]));
}

const isOver = ({ zone, now }: ClubScope, { state, lastDate }: GroupRow) =>
  state === 'ended' || (lastDate !== null && lastDate < wallTime(zone, now).date);

export function groupRefusals(
  scope: MemberScope,
  group: GroupRow,
  key?: string,
): Refusals<GroupAction> {
  const state = memberOf(group, scope.memberId)?.state;
  const ended = group.state === 'ended' && 'not_found';
  const full = !state && group.members.length >= MAX_GROUP_SIZE && 'group_full';
  const isWelcome = state === 'invited' || (state !== 'joined' && key === group.linkKey);
  return {
    join: ended || (!isWelcome && 'not_found') || full,
    ask: ended || ((isWelcome || !!state || !group.seeksRegular) && 'not_found') || full,
    leave: !state && 'not_found',
    organise: ended || (!group.organiserIds.includes(scope.memberId) && 'organisers_only'),
  };
}

function summaryOf(scope: MemberScope, group: GroupRow, key?: string): GroupSummary {
  return {
    ...group,
    ...rangeOf(group),
    everyWeeks: group.everyWeeks ?? 1,
    weekday: weekdayOf(group.firstDate),
    time: clockTime(group.startMinute),
    state: isOver(scope, group) ? 'ended' : group.state,
    regulars: joinedIn(group, 'regular').length,
    mine: memberOf(group, scope.memberId) ?? null,
    actions: openActions(groupRefusals(scope, group, key)),
  };
}

/**
 * Those of these groups that the member may see from outside. For a group that they know of, by
 * invitation or link, they must be able to meet one organiser, and otherwise all its members.
 */
async function inReach(scope: MemberScope, groups: GroupRow[], { isKnown }: { isKnown: boolean }) {
  const people = groups.flatMap((group) => [...group.organiserIds, ...idsOf(joinedIn(group))]);
  const reached = new Set(await withinReach(scope, [...new Set(people)]));
  const isReached = (id: string) => reached.has(id);
  return groups.filter((group) =>
    isKnown ? group.organiserIds.some(isReached) : idsOf(joinedIn(group)).every(isReached),
  );
}

/**
 * Somebody who has not joined sees a group by invitation, by its link, or because it looks for a
 * regular. They must play its sport. A block with one of its members hides only that last kind.
 */
export async function readVisibleGroup(scope: MemberScope, id: string, key?: string) {
  const { memberId } = scope;
  const group = await readGroup(scope, id);
  const state = memberOf(group, memberId)?.state;
  if (state === 'joined') return group;
  const isKnown = !!state || key === group.linkKey;
  const isVisible =
    (isKnown || group.seeksRegular) &&
    group.state !== 'ended' &&
    (await levelsOf(scope, group, [memberId])).size > 0 &&
    (await inReach(scope, [group], { isKnown })).length > 0 &&
    (await fitInCircles(scope, group, [memberId]));
  if (!isVisible) throw notFound();
  return group;
}

const datesOf = (scope: MemberScope, groups: GroupRow[]) =>
  selectDates(scope, GROUP)
    .where(sql<boolean>`series_id = any (${idsOf(groups)}::uuid[])`)
    .where('seriesDate', 'is not', null)
    .where('paused', '=', false)
    .where('endsAt', '>', scope.now)
    .orderBy('startsAt');

export async function viewGroup(scope: MemberScope, id: string, key?: string): Promise<Group> {
  const { now, services } = scope;
  const group = await readVisibleGroup(scope, id, key);
  const summary = summaryOf(scope, group, key);
  const hasJoined = summary.mine?.state === 'joined';
  const organises = summary.actions.includes('organise');
  const facts = hasJoined
    ? await readFacts(scope, [group], await datesOf(scope, [group]).execute())
    : [];
  const nameOf = await namesFor(scope, [group], playersOf(facts, now));
  const turnsOf = hasJoined && (await readTurns(scope, group, now));
  const reached = await withinReach(scope, idsOf(group.members));
  const shown = group.members.filter(({ id: other, state }) =>
    state === 'joined'
      ? hasJoined || reached.includes(other)
      : hasJoined && reached.includes(other) && (organises || state === 'invited'),
  );
  return {
    ...group,
    ...summary,
    members: shown.map((member) => ({
      ...member,
      ...(turnsOf ? turnsOf(member) : { played: 0, sitOuts: 0, headStart: 0 }),
      ...nameOf(member.id),
      organiser: group.organiserIds.includes(member.id),
    })),
    dates: facts.map((each) => describeDate(scope, each, nameOf)),
    threadId: hasJoined ? group.threadId : null,
    link: organises ? `${services.settings.publicUrl}/group/${id}?key=${group.linkKey}` : null,
  };
}

export async function listGroups(scope: MemberScope) {
  const { memberId, now } = scope;
  const groups = await groupsOf(scope, memberId);
  const joined = groups.filter((group) => memberOf(group, memberId)?.state === 'joined');
  if (groups.length === 0) return [];
  const pending = groups.filter((group) => !joined.includes(group) && group.state !== 'ended');
  const visible = [...(await inReach(scope, pending, { isKnown: true })), ...joined];
  const dates = await datesOf(scope, joined).execute();
  const firsts = joined.flatMap(
    ({ id }) => dates.find((date) => date.seriesId === id && !isOff(date)) ?? [],
  );
  const facts = await readFacts(scope, joined, firsts);
  const nameOf = await namesFor(scope, joined, playersOf(facts, now));
  return visible.map((group) => {
    const next = facts.find((each) => each.group === group);
    return { ...summaryOf(scope, group), next: next ? describeDate(scope, next, nameOf) : null };
  });
}

/** Those at the member's level, at a time when their usual week has them free. */
export async function seekingGroups(
  scope: MemberScope,
  which: { sport: Sport; format: Format; cursor?: string },
) {
  const { db, memberId } = scope;
  const seeking = await selectGroups(scope)
    .where('seeksRegular', '=', true)
    .where('state', '=', 'running')
    .where('sport', '=', which.sport)
    .where('format', '=', which.format)
    .orderBy('name')
    .orderBy('id')
    .execute();
  if (seeking.length === 0) return { items: [], next: null };
  const level = (await levelsOf(scope, which, [memberId])).get(memberId);
  const week = await db
    .selectFrom('availabilityWeek')
    .select('days')
    .where('memberId', '=', memberId)
    .where('sport', '=', which.sport)
    .executeTakeFirst();

  const fitting = seeking.filter((group) => {
    const slots = slotsTouching(group.startMinute, group.startMinute + group.minutes);
    const isFree = ((week?.days[weekdayOf(group.firstDate)] ?? 0) & slots) === slots;
    const fits =
      joinedIn(group).length > 0 && level !== undefined && inRange(level, rangeOf(group)) && isFree;
    return (
      fits && !isOver(scope, group) && (memberOf(group, memberId)?.state ?? 'asking') === 'asking'
    );
  });
  const visible = await inReach(scope, fitting, { isKnown: false });
  const { items, next } = pageFrom(visible, PAGE_SIZE, which.cursor);
  return { items: items.map((group) => summaryOf(scope, group)), next };
}
