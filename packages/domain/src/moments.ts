import { HOUR, MINUTE } from './dates';

export const durations = [60, 90, 120] as const;
export type Duration = (typeof durations)[number];

/** A game can also be shorter than a challenge. */
export const gameDurations = [45, ...durations] as const;
export type GameDuration = (typeof gameDurations)[number];

/** A moment may start on any quarter hour. */
export const START_STEP_MINUTES = 15;

/** Nothing is offered, and no match is simply cancelled, this close to its start. */
export const LEAD_TIME = 2 * HOUR;

/**
 * A game that starts right now takes the last quarter hour, which passes while its form is filled
 * in.
 */
export const RIGHT_NOW_GRACE = 30 * MINUTE;

/** A half-open stretch of time, in milliseconds since the epoch. */
export interface Span {
  start: number;
  end: number;
}

export function spanOf(moment: { start: string; minutes: number }): Span {
  const start = Date.parse(moment.start);
  return { start, end: start + moment.minutes * MINUTE };
}

export function overlaps(one: Span, other: Span): boolean {
  return one.start < other.end && other.start < one.end;
}
