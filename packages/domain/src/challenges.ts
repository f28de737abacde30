import { DAY, HOUR, MINUTE } from './dates';
import { LEAD_TIME, START_STEP_MINUTES } from './moments';

/** How far Find looks. */
export const MAX_DAYS_AHEAD = 14;
/** How far ahead a challenge, a game or a move can start. */
export const PLAN_DAYS_AHEAD = 8 * 7;
export const MAX_MOMENTS = 3;
export const MAX_NOTE = 200;
export const MAX_PENDING = 5;

/** The days that a search covers: the first `days` from today, without the first `skipDays`. */
export interface Period {
  days: number;
  skipDays?: number;
}

/** A match without a result leaves the Agenda after this many days. */
export const AGENDA_DAYS_BACK = 14;

export const startsOnQuarter = (start: number) => start % (START_STEP_MINUTES * MINUTE) === 0;

/** Whether there is still time to offer a moment, or to cancel its match. */
export const leavesLeadTime = (start: number, now: number) => start - now >= LEAD_TIME;

/** The whole last day counts, also when the clocks go back before it. */
export const nearEnough = (start: number, now: number) =>
  start < now + (PLAN_DAYS_AHEAD + 1) * DAY + HOUR;

interface Start {
  start: string;
  freeCourts: number | null;
}

const courtRank = ({ freeCourts }: Start) => (freeCourts === null ? 1 : freeCourts > 0 ? 0 : 2);
const byMerit = (one: Start, other: Start) =>
  courtRank(one) - courtRank(other) || one.start.localeCompare(other.start);

/** A free court first, then an unknown one, and then the soonest. */
export const bestStart = <Choice extends Start>(starts: readonly Choice[]) =>
  [...starts].sort(byMerit)[0];

/** Up to three of the best starts, each on a different day, and without a court only if all are. */
export function bestMoments<Choice extends Start>(starts: readonly Choice[]): Choice[] {
  const byDay = new Map<string, Choice>();
  const hopeful = starts.filter(({ freeCourts }) => freeCourts !== 0);
  for (const choice of [...(hopeful.length > 0 ? hopeful : starts)].sort(byMerit)) {
    const day = choice.start.slice(0, 10);
    if (!byDay.has(day)) byDay.set(day, choice);
  }
  return [...byDay.values()].slice(0, MAX_MOMENTS);
}
