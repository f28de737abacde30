/** What a challenge, a game and a move may offer. */
import {
  PLAN_DAYS_AHEAD,
  leavesLeadTime,
  nearEnough,
  startsOnQuarter,
} from '@clubmatch/domain/challenges';
import { RIGHT_NOW_GRACE } from '@clubmatch/domain/moments';
import { type Format, type Sport, formatsOf } from '@clubmatch/domain/sports';
import { Refusal } from '../../platform/refusal';

export function requireFormat({ sport, format }: { sport: Sport; format: Format }): void {
  if (!formatsOf(sport).includes(format)) throw new Refusal('doubles_only');
}

/** With `rightNow`, they need no lead time. */
export function requireStarts(starts: number[], now: Date, { rightNow = false } = {}): void {
  const fits = (start: number) => startsOnQuarter(start) && nearEnough(start, +now);
  if (new Set(starts).size < starts.length || !starts.every(fits))
    throw new Refusal('moments_invalid', { values: { days: PLAN_DAYS_AHEAD } });
  if (rightNow) {
    if (starts.some((start) => start < +now - RIGHT_NOW_GRACE)) throw new Refusal('start_passed');
  } else if (!starts.every((start) => leavesLeadTime(start, +now)))
    throw new Refusal('moment_too_soon');
}
