import { type CourtPlan, type Hold, type PlannedCourt, blocks, knownUntil } from './courts';
import { type Span, overlaps } from './moments';
import { covers } from './spans';

export interface SettledHold {
  matchId: string;
  courtId: string | null;
  /** For a match without a court: until when we know that none is free. */
  fullUntil: number | null;
  /** It had a court, and has none now. */
  lost: boolean;
}

/**
 * Decides the court of each match in `period` that has not started and has booked none. A match
 * keeps its court if it can; those that were displaced choose before those that never had one.
 */
export function settle(plan: CourtPlan, period: Span, now: number): SettledHold[] {
  const movable = (hold: Hold) => !hold.booked && hold.start > now && overlaps(hold, period);
  const placed = plan.holds.filter((hold) => hold.courtId && !movable(hold));
  const fits = (hold: Hold, court: PlannedCourt) =>
    court.sport === hold.sport &&
    covers(court.unbooked, hold) &&
    !placed.some((other) => overlaps(other, hold) && blocks(other.courtId, court));

  const settled: SettledHold[] = [];
  function place(hold: Hold, court: PlannedCourt | undefined): boolean {
    if (!court) return false;
    placed.push({ ...hold, courtId: court.id });
    settled.push({ matchId: hold.matchId, courtId: court.id, fullUntil: null, lost: false });
    return true;
  }

  const seeking = plan.holds
    .filter(movable)
    .filter(
      (hold) =>
        !place(
          hold,
          plan.courts.find((court) => court.id === hold.courtId && fits(hold, court)),
        ),
    )
    .sort((one, other) => Number(!one.courtId) - Number(!other.courtId));

  for (const hold of seeking) {
    const courts = plan.courts.filter(({ sport }) => sport === hold.sport);
    const open = courts.filter((court) => covers(court.open, hold));
    if (
      place(
        hold,
        open.find((court) => knownUntil(court, hold) >= now && fits(hold, court)),
      )
    )
      continue;
    const sureUntil = Math.min(hold.end, ...open.map((court) => knownUntil(court, hold)));
    const fullUntil = courts.length > 0 && sureUntil >= now ? sureUntil : null;
    settled.push({ matchId: hold.matchId, courtId: null, fullUntil, lost: hold.courtId !== null });
  }
  return settled;
}
