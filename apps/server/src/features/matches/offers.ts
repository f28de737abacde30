/** What a challenge, a game and a move may offer. */
import {
  PLAN_DAYS_AHEAD,
  givesNotice,
  nearEnough,
  startsOnQuarter,
} from '@clubmatch/domain/challenges';
import { type Format, type Sport, formatsOf } from '@clubmatch/domain/sports';
import { Refusal } from '../../platform/refusal';

export function requireFormat({ sport, format }: { sport: Sport; format: Format }): void {
  if (!formatsOf(sport).includes(format)) throw new Refusal('doubles_only');
}

export function requireStarts(starts: number[], now: Date): void {
  const fits = (start: number) => startsOnQuarter(start) && nearEnough(start, +now);
  if (new Set(starts).size < starts.length || !starts.every(fits))
    throw new Refusal('moments_invalid', { values: { days: PLAN_DAYS_AHEAD } });
  if (!starts.every((start) => givesNotice(start, +now))) throw new Refusal('moment_too_soon');
}
