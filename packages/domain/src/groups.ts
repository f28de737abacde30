/** The limits and the timing of standing groups. Who gets a place is in `group-places.ts`. */
import { DAY, HOUR, MINUTE } from './dates';
import { lapsesAt } from './games';
import type { Format } from './sports';

export const groupRoles = ['regular', 'reserve'] as const;
export type GroupRole = (typeof groupRoles)[number];

/** Regulars and reserves together, with those who are invited or have asked. */
export const MAX_GROUP_SIZE = 60;
/** How many groups one member can be in. */
export const MAX_GROUPS = 20;
export const MAX_GROUP_COURTS = 6;
export const mostCourtsFor = (format: Format) => (format === 'singles' ? 1 : MAX_GROUP_COURTS);

/** How many days before a date its places are given, at the date's own time of day. */
export const deadlineDays = [1, 2, 3, 4] as const;

/** When regulars who have not answered are asked. */
export const asksAt = (deadline: number) => deadline - 2 * DAY;

/**
 * When the players of a court that is short are asked to play anyway or cancel: with four hours to
 * go, or at 20:00 the evening before a morning game. `minutes` is the start on the club's clock.
 */
export const usualWarning = (start: number, minutes: number) =>
  start - 4 * HOUR - (minutes < 12 * 60 ? minutes * MINUTE : 0);

/** After a late drop-out, substitutes first get a third of the time that is left. */
export const warnsAt = (now: number, start: number, minutes: number) =>
  Math.max(
    usualWarning(start, minutes),
    now + Math.max(0, Math.round((lapsesAt(start) - now) / 3)),
  );

/**
 * How somebody stands for one date. Until the deadline that is their answer, where `away` is a
 * holiday and `elsewhere` another match. After it, those who were in are `playing` or `sittingOut`.
 */
export const groupAnswers = [
  'unanswered',
  'in',
  'out',
  'away',
  'elsewhere',
  'playing',
  'sittingOut',
] as const;
export type GroupAnswer = (typeof groupAnswers)[number];
