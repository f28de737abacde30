/** Which courts are free, and how sure we are. */
import { FRESH_FOR } from './court-limits';
import { MINUTE, addDays } from './dates';
import { START_STEP_MINUTES, type Span, overlaps } from './moments';
import { covers, firstEndingAfter, merge, without } from './spans';
import type { Sport } from './sports';
import { instantAt, wallTime } from './zone';

export interface Court {
  id: string;
  sport: Sport;
  /** Minutes since the club's midnight. */
  opens: number;
  closes: number;
  /** Courts that share its ground: using one blocks the other. */
  linkedIds: string[];
}

/** A source vouched for a court's bookings at `notedAt`, or had a row for it that was unreadable. */
export interface Coverage extends Span {
  courtId: string;
  readable: boolean;
  notedAt: number;
}

/** A scheduled match's claim on one court, which it may not have got. */
export interface Hold extends Span {
  matchId: string;
  sport: Sport;
  courtId: string | null;
  /** A player has recorded that they booked this court. */
  booked: boolean;
}

export interface CourtFacts {
  courts: Court[];
  bookings: (Span & { courtId: string })[];
  coverage: Coverage[];
  holds: Hold[];
  /** The club books its courts nowhere else, so their bookings are always known. */
  bookedOnlyHere?: boolean;
}

export interface PlannedCourt extends Court {
  open: Span[];
  /** Open, with no booking of the club's on it or on a linked court. */
  unbooked: Span[];
  /** Unbooked and not held. */
  free: Span[];
  /** Where its bookings and those of its linked courts are known, and until when. */
  known: (Span & { until: number })[];
}

export interface CourtPlan {
  courts: PlannedCourt[];
  holds: Hold[];
  unheld: Hold[];
}

/** Whether something on `courtId` keeps this court from being used. */
export function blocks(courtId: string | null, court: Court): boolean {
  return courtId !== null && (courtId === court.id || court.linkedIds.includes(courtId));
}

function knowledgeOf(court: Court, coverage: Coverage[]): PlannedCourt['known'] {
  const relevant = coverage.filter(({ courtId }) => blocks(courtId, court));
  const edges = [...new Set(relevant.flatMap(({ start, end }) => [start, end]))].sort(
    (a, b) => a - b,
  );
  return edges.flatMap((start, index) => {
    const span = { start, end: edges[index + 1] ?? start };
    const here = relevant.filter((covered) => overlaps(covered, span));
    if (span.end === start || here.some(({ readable }) => !readable)) return [];
    const lastNoted = (id: string) =>
      Math.max(...here.filter(({ courtId }) => courtId === id).map(({ notedAt }) => notedAt));
    const oldest = Math.min(...[court.id, ...court.linkedIds].map(lastNoted));
    return oldest === -Infinity ? [] : [{ ...span, until: oldest + FRESH_FOR }];
  });
}

/** Prepares the facts about the club's days that touch `period`, for many quick questions. */
export function planCourts(facts: CourtFacts, zone: string, period: Span): CourtPlan {
  const dates: string[] = [];
  const last = wallTime(zone, period.end).date;
  for (let date = wallTime(zone, period.start).date; date <= last; date = addDays(date, 1))
    dates.push(date);

  const always = { start: -Infinity, end: Infinity, readable: true, notedAt: Infinity };
  const coverage = facts.coverage.concat(
    facts.bookedOnlyHere ? facts.courts.map(({ id }) => ({ courtId: id, ...always })) : [],
  );
  const courts = facts.courts.map((court) => {
    const onCourt = ({ courtId }: { courtId: string | null }) => blocks(courtId, court);
    const open = merge(
      dates.map((date) => ({
        start: instantAt(zone, date, court.opens),
        end: instantAt(zone, date, court.closes),
      })),
    );
    const unbooked = without(open, facts.bookings.filter(onCourt));
    const free = without(unbooked, facts.holds.filter(onCourt));
    return { ...court, open, unbooked, free, known: knowledgeOf(court, coverage) };
  });
  return { courts, holds: facts.holds, unheld: facts.holds.filter(({ courtId }) => !courtId) };
}

/** Until when a court's bookings are known for the whole span, or -Infinity if they never were. */
export function knownUntil({ known }: PlannedCourt, span: Span): number {
  let until = Infinity;
  for (
    let index = firstEndingAfter(known, span.start), from = span.start;
    from < span.end;
    index++
  ) {
    const stretch = known[index];
    if (!stretch || stretch.start > from) return -Infinity;
    until = Math.min(until, stretch.until);
    from = stretch.end;
  }
  return until;
}

/**
 * The number of courts that are each free for the whole span, or null for "unknown". A court that
 * we know nothing fresh about never counts as free, and keeps the answer from being "none".
 */
export function countFreeCourts(
  plan: CourtPlan,
  sport: Sport,
  span: Span,
  now: number,
): number | null {
  let free = 0;
  let unsure = false;
  let hasCourts = false;
  for (const court of plan.courts) {
    if (court.sport !== sport) continue;
    hasCourts = true;
    if (!covers(court.open, span)) continue;
    if (knownUntil(court, span) < now) unsure = true;
    else if (covers(court.free, span)) free++;
  }
  for (const match of plan.unheld) {
    if (free === 0) break;
    if (match.sport === sport && overlaps(match, span)) free--;
  }
  return free === 0 && (unsure || !hasCourts) ? null : free;
}

/**
 * The longest part of a span, the earliest of equals, in which some court stays free for at least
 * `least`, with the number of courts that do. Without one, it is the whole span with 0 or null.
 */
export function longestFreePart(
  plan: CourtPlan,
  sport: Sport,
  span: Span,
  least: number,
  now: number,
): Span & { freeCourts: number | null } {
  const count = (start: number, end: number) => countFreeCourts(plan, sport, { start, end }, now);
  const whole = count(span.start, span.end);
  if (whole) return { ...span, freeCourts: whole };

  const step = START_STEP_MINUTES * MINUTE;
  let best = { ...span, freeCourts: 0 as number | null };
  for (let start = span.start, length = least; start + length <= span.end;) {
    const freeCourts = count(start, start + length);
    if (freeCourts) {
      best = { start, end: start + length, freeCourts };
      length += step;
    } else {
      if (freeCourts === null && !best.freeCourts) best.freeCourts = null;
      start += step;
    }
  }
  return best;
}

/** When any court of the sport is open, or null if the club has entered none. */
export function openSpans(plan: CourtPlan, sport: Sport): Span[] | null {
  const courts = plan.courts.filter((court) => court.sport === sport);
  return courts.length === 0 ? null : merge(courts.flatMap(({ open }) => open));
}
