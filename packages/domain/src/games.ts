/** The pace and the limits of open games. */
import { HOUR, MINUTE } from './dates';
import type { Format } from './sports';

export const seatsIn = (format: Format) => (format === 'singles' ? 2 : 4);

export const MAX_HOSTED = 5;
export const MAX_WAITING = 20;
/** How many clubmates hear of a game at a time, and of how many games each hears in a week. */
export const TOLD_AT_A_TIME = 3;
export const TOLD_A_WEEK = 4;

/** A game that still lacks a player at this time is off. Until then, a player can drop out. */
export const lapsesAt = (start: number) => start - 30 * MINUTE;

/**
 * In a game that is open to the club, an invitation keeps a seat for half of the time that is left,
 * and a day at most.
 */
export const keptUntil = (invited: number, closes: number) =>
  invited + Math.min((closes - invited) / 2, 24 * HOUR);

/** The nearer the game, the sooner the next few are told. */
export function nextCallAt(now: number, start: number): number {
  const pause = Math.min(Math.max((start - now) / 12, 10 * MINUTE), 4 * HOUR);
  return now + Math.round(pause);
}

/** Nobody is woken for a game that can wait until morning. `minutes` is the club's wall time. */
export const mayCallAt = (minutes: number, now: number, start: number) =>
  (minutes >= 8 * 60 && minutes < 22 * 60) || start - now <= 4 * HOUR;

const tenths = (level: number) => Math.round(level * 10);

export interface LevelRange {
  lowestLevel: number;
  highestLevel: number;
}

/** By the level as it is shown, to one decimal. */
export const inRange = (level: number, { lowestLevel, highestLevel }: LevelRange) =>
  tenths(level) >= tenths(lowestLevel) && tenths(level) <= tenths(highestLevel);

/** In half levels, reaching at least half a level beyond these. */
export const rangeAround = (...levels: number[]): LevelRange => ({
  lowestLevel: Math.max(1, Math.floor(2 * Math.min(...levels) - 1) / 2),
  highestLevel: Math.min(5, Math.ceil(2 * Math.max(...levels) + 1) / 2),
});
