/** Why a search found nobody, and which hours would change that. */
import type { Person } from '@clubmatch/contract/fields';
import type { EmptyReason, Suggestion } from '@clubmatch/contract/find';
import type { Period } from '@clubmatch/domain/challenges';
import { type ClubDate, addDays, clockTime, weekdayOf } from '@clubmatch/domain/dates';
import { SLOTS, runsOf, slotMinutes, slotRange, startsOfRun } from '@clubmatch/domain/slots';
import { countSlots, near } from './demand';
import type { Absence } from './players';
import type { Contender } from './pool';
import type { Asker } from './search';
import type { Snapshot } from './snapshot';

const BLOCK_SLOTS = 4;
/** How many promising blocks are put to the real search. */
const MOST_TRIES = 12;
const ALL_DAY = -1;

export interface EmptySearch {
  period: Period;
  /** The member, alone or with a partner. */
  own: Contender;
  /** Everybody whom the search could have found, at any time. */
  others: Contender[];
  /** A game takes this many half hours, and this many of the others. */
  slots: number;
  needs: number;
  /** How many results the same search has if `own` is free at these times. */
  countFound: (free: number[]) => number;
}

const slotsOn = (absences: Absence[], date: ClubDate) =>
  absences.reduce(
    (all, { first, last, slots }) => (date >= first && date <= last ? all | slots : all),
    0,
  );

/** The last day of an absence, or of those that follow it without a gap. */
function endOf({ last }: Absence, absences: Absence[]): ClubDate {
  const next = absences.find((other) => other.first <= addDays(last, 1) && other.last > last);
  return next ? endOf(next, absences) : last;
}

/** The first thing that stands in the way, starting with the member's own times. */
function reasonFor(
  { dates, timetable, players }: Snapshot,
  { now, memberId }: Asker,
  { period, own, others, slots, needs }: EmptySearch,
): EmptyReason {
  const { week = [], free = [], absences = [] } = players.get(memberId) ?? {};
  const { days, skipDays = 0 } = period;
  const hasRun = (masks: number[]) => masks.some((mask) => startsOfRun(mask, slots) !== 0);
  const canPlay = (masks: number[]) => hasRun(timetable.playable(masks, now, period));

  if (!canPlay(free)) {
    const [first = '', last = ''] = [dates[skipDays], dates[days - 1]];
    const holidays = absences.filter(({ isPlan }) => !isPlan);
    const usual = dates.map((date) => week[weekdayOf(date)] ?? 0);
    const anyTime = dates.map(() => ALL_DAY);
    const wanted = canPlay(usual) ? usual : anyTime;
    const atHome = dates.map((date, day) => (wanted[day] ?? 0) & ~slotsOn(holidays, date));
    const holiday = holidays
      .filter((each) => each.first <= last && each.last >= first)
      .sort((one, other) => other.last.localeCompare(one.last))[0];

    if (holiday && canPlay(wanted) && !canPlay(atHome))
      return { kind: 'away', until: endOf(holiday, holidays) };
    if (canPlay(usual)) return { kind: 'occupied' };
    const inPeriod = (masks: number[]) => hasRun(masks.slice(skipDays, days));
    if (inPeriod(free) && !inPeriod(timetable.whileOpen(free))) return { kind: 'courts_closed' };
    if (days === 1 && (inPeriod(free) || !canPlay(anyTime))) return { kind: 'too_late' };
    return { kind: week.some(Boolean) ? 'not_free' : 'no_times' };
  }
  if (others.length < needs) return { kind: 'too_few' };
  if (!canPlay(own.free)) return { kind: 'partner_not_free' };
  const hasTimes = ({ id }: Person) => {
    const player = players.get(id);
    return player?.week.some(Boolean) || player?.free.some(Boolean);
  };
  const anyTimes = others.some((other) => other.players.some(hasTimes));
  return { kind: anyTimes ? 'no_overlap' : 'others_have_no_times' };
}

/** Two hours on one weekday, cut down to the part in which enough of `group` could play. */
function promisingBlocks(
  dates: ClubDate[],
  possible: number[],
  group: Contender[],
  { slots, needs }: EmptySearch,
) {
  const blocks = possible.flatMap((mask, day) => {
    const starts = group
      .map(({ free }) => startsOfRun(mask & (free[day] ?? 0), slots))
      .filter(Boolean);
    const counts = countSlots(starts);
    return Array.from({ length: SLOTS - BLOCK_SLOTS + 1 }, (_, from) => {
      const useful = counts
        .map((count, slot) => (count >= needs ? slot : -1))
        .filter((slot) => slot >= from && slot + slots <= from + BLOCK_SLOTS);
      if (useful.length === 0) return [];
      const hours = slotRange(Math.min(...useful), Math.max(...useful) + slots);
      const reached = starts.filter((each) => each & startsOfRun(hours, slots)).length;
      return { weekday: weekdayOf(dates[day] ?? ''), hours, reached, starts: useful.length };
    }).flat();
  });
  return blocks.sort((one, other) => other.reached - one.reached || other.starts - one.starts);
}

/**
 * The hours a week that reach the most clubmates, counting those near in level first. The number
 * of games comes from running the search again with those hours, so it is what the member gets.
 */
function suggestBlock(
  { dates, timetable, players }: Snapshot,
  { now, memberId }: Asker,
  search: EmptySearch,
): Suggestion | null {
  const { own, others, period, countFound } = search;
  const absences = players.get(memberId)?.absences ?? [];
  const partner = players.get(own.players.find(({ id }) => id !== memberId)?.id ?? '');
  // Exceptions and plans win from the usual week, so adding their hours would open nothing.
  const addable = dates.map(
    (date, day) => ~slotsOn(absences, date) & (partner?.free[day] ?? ALL_DAY),
  );
  const possible = timetable.playable(addable, now, period);

  for (const group of [near(own, others), others]) {
    for (const { weekday, hours } of promisingBlocks(dates, possible, group, search).slice(
      0,
      MOST_TRIES,
    )) {
      const added = (day: number) => (weekdayOf(dates[day] ?? '') === weekday ? hours : 0);
      const games = countFound(
        own.free.map((mask, day) => mask | (added(day) & (addable[day] ?? 0))),
      );
      const [from = '', to = ''] = runsOf(hours).flat().map(slotMinutes).map(clockTime);
      if (games > 0) return { weekday, from, to, games };
    }
  }
  return null;
}

export const explainEmpty = (snapshot: Snapshot, asker: Asker, search: EmptySearch) => ({
  reason: reasonFor(snapshot, asker, search),
  suggestion: suggestBlock(snapshot, asker, search),
});

export const NOTHING_TO_EXPLAIN = { reason: null, suggestion: null };
