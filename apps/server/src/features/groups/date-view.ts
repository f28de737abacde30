/** What a member sees of a group's date, and may do with it. */
import type { DateAction, GroupDate } from '@clubmatch/contract/groups';
import { seatsIn } from '@clubmatch/domain/games';
import { byTurn } from '@clubmatch/domain/group-places';
import type { GroupAnswer } from '@clubmatch/domain/groups';
import type { Teams } from '@clubmatch/domain/teams';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { type Refusals, openActions } from '../../platform/may-do';
import { toMoment } from '../../platform/times';
import { closesAt, stateOf, takesPlayers } from '../games/game';
import { canBeChanged, canBeRestored } from '../series/dates';
import { type SeriesDate, isOff, readDate } from '../series/series';
import { type AnswerRow, ofDates, readAnswers } from './answers';
import { type CourtRow, fellThrough, isShort, playersOn, readCourts } from './courts';
import { GROUP, type GroupRow, type Naming, joinedIn, namesFor, readOwnGroup } from './group';
import { readTurns } from './turns';

export interface DateFacts {
  group: GroupRow;
  date: SeriesDate;
  deadline: Date;
  answers: AnswerRow[];
  courts: CourtRow[];
}

export async function readFacts(scope: MemberScope, groups: GroupRow[], dates: SeriesDate[]) {
  if (dates.length === 0) return [];
  const answers = await readAnswers(scope, ofDates(dates));
  const courts = await readCourts(scope, dates);
  const deadlines = await scope.db
    .selectFrom('groupDate')
    .select(['gameId', 'deadline'])
    .where(sql<boolean>`game_id = any (${dates.map(({ id }) => id)}::uuid[])`)
    .execute();
  return dates.map((date): DateFacts => ({
    group: groups.find(({ id }) => id === date.seriesId) as GroupRow,
    date,
    deadline: deadlines.find(({ gameId }) => gameId === date.id)?.deadline ?? date.startsAt,
    answers: answers.filter(({ dateId }) => dateId === date.id),
    courts: courts.filter(({ dateId }) => dateId === date.id),
  }));
}

export async function readOwnDate(scope: MemberScope, id: string): Promise<DateFacts> {
  const date = await readDate(scope, GROUP, id);
  const [facts] = await readFacts(scope, [await readOwnGroup(scope, date.seriesId)], [date]);
  return facts as DateFacts;
}

/** The court, not called off, on which the member has a seat. */
export const courtOf = ({ courts }: DateFacts, memberId: string) =>
  courts.find((court) => !fellThrough(court) && stateOf(court, memberId) === 'in');

/** Null for a reserve who has no part in the date. */
export function answerOf(facts: DateFacts, memberId: string, now: Date): GroupAnswer | null {
  const { date, answers, courts } = facts;
  const own = answers.find((row) => row.memberId === memberId);
  if (courtOf(facts, memberId)) return 'playing';
  if (courts.some((court) => stateOf(court, memberId) === 'waiting')) return 'sittingOut';
  if (!own?.isRegular) return null;
  // A waiting list is emptied when it closes, and then the date says who sat out.
  const isOver = courts.every((court) => +now >= closesAt(court));
  if (date.status === 'full' && isOver && stateOf(date, memberId) === 'waiting')
    return 'sittingOut';
  return date.status === 'full' && own.answer === 'in' ? 'out' : own.answer;
}

const isAllOff = ({ date, courts }: DateFacts) =>
  isOff(date) || (date.status === 'full' && courts.every(fellThrough));

export function dateRefusals(
  { memberId, now }: MemberScope,
  facts: DateFacts,
): Refusals<DateAction> {
  const { group, date, answers, courts } = facts;
  const own = answers.find((row) => row.memberId === memberId);
  const answer = answerOf(facts, memberId, now);
  const court = courtOf(facts, memberId);
  const isIn = answer === 'in' || answer === 'playing' || answer === 'sittingOut';

  const takesAnswers =
    date.status === 'open'
      ? date.startsAt > now && own?.isRegular
      : (court ? [court] : courts).some((each) => takesPlayers(each, now));
  const closed = !takesAnswers && 'date_closed';
  const notShort = !(court && isShort(court, now)) && 'date_closed';
  const notOrganiser = !group.organiserIds.includes(memberId) && 'organisers_only';
  const fixed = notOrganiser || ((isAllOff(facts) || !canBeChanged(date, now)) && 'date_closed');

  return {
    in: closed || (isIn && 'date_closed') || (!!own?.occupied && 'you_are_busy'),
    out: closed || (!isIn && answer !== 'unanswered' && 'date_closed'),
    playShort:
      notShort ||
      (!!court && (court.playsShort || playersOn(court, now).length < 2) && 'date_closed'),
    cancelCourt: notShort,
    skip: fixed,
    move: fixed,
    restore:
      notOrganiser || (!(group.state === 'running' && canBeRestored(date, now)) && 'date_closed'),
  };
}

/** Until a court is a match, its seats say who plays with whom. */
function teamsOn({ teams, seats }: CourtRow): Teams {
  if (teams) return teams;
  const seated = seats.filter(({ state }) => state === 'in');
  const named = (side: string | null) =>
    seated.flatMap((seat) => (seat.side === side ? seat.person.id : []));
  const sides = { a: named('a'), b: named('b') };
  for (const id of named(null)) sides[sides.a.length <= sides.b.length ? 'a' : 'b'].push(id);
  return sides;
}

export const playersOf = (all: DateFacts[], now: Date) =>
  all.flatMap(({ courts }) => courts.flatMap((court) => playersOn(court, now)));

export function describeDate(scope: MemberScope, facts: DateFacts, nameOf: Naming): GroupDate {
  const { memberId, now, zone } = scope;
  const { date, deadline, answers, courts } = facts;
  const people = new Set([...answers.map((row) => row.memberId), ...playersOf([facts], now)]);
  return {
    id: date.id,
    ...toMoment(zone, date),
    deadline: toClubIso(zone, deadline),
    status: isAllOff(facts) ? 'off' : date.status === 'open' ? 'open' : 'placed',
    places: date.places,
    answers: [...people].flatMap((id) => {
      const answer = answerOf(facts, id, now);
      return answer ? { ...nameOf(id), answer } : [];
    }),
    mine: answerOf(facts, memberId, now),
    courts: courts.map((court) => {
      const { a, b } = teamsOn(court);
      return {
        gameId: court.id,
        matchId: stateOf(court, memberId) === 'in' ? court.matchId : null,
        start: toClubIso(zone, court.startsAt),
        name: court.courtName,
        teams: { a: a.map(nameOf), b: b.map(nameOf) },
        freeSeats: seatsIn(court.format) - a.length - b.length,
        playsShort: court.playsShort,
        off: fellThrough(court),
      };
    }),
    actions: openActions(dateRefusals(scope, facts)),
  };
}

export async function viewDate(scope: MemberScope, id: string) {
  const facts = await readOwnDate(scope, id);
  const { group, date } = facts;
  const nameOf = await namesFor(scope, [group], playersOf([facts], scope.now));
  const turnsOf = await readTurns(scope, group, date.startsAt);
  const turns = joinedIn(group, 'regular').map(turnsOf).sort(byTurn);
  return { ...describeDate(scope, facts, nameOf), group, turns };
}
