// An act looks at a screen's data, does what is there to be done, and promises the row that an
// acknowledged write must have left.
import { randomUUID } from 'node:crypto';
import { addDays, DAY, HOUR } from '@clubmatch/domain/dates';
import { DEFAULT_ZONE, wallTime } from '@clubmatch/domain/zone';
import type { Installation } from '../installation';
import type { Club, Member } from '../joining';
import { PRIVATE, type Logbook } from '../logbook';

export interface Turn extends Member {
  club: Club;
  site: Installation;
  logbook: Logbook;
  now: number;
}

export type Act = (turn: Turn) => Promise<unknown>;

/** An act's share of the lots from which a member draws what to do next. */
export const often = (weight: number, act: Act) => Array<Act>(weight).fill(act);

export const words = () => `${PRIVATE} ${randomUUID()}`;

export const one = <T>({ random }: Turn, items: T[]): T | undefined => random.pick(items);

export const clubmate = ({ random, club, id }: Turn) =>
  random.pick(club.members.filter((member) => member.id !== id)).id;

export const dateIn = ({ now }: Turn, days: number) =>
  addDays(wallTime(DEFAULT_ZONE, now).date, days);

/** From a few evening hours only, so that matches often clash. */
export const soon = ({ now, random }: Turn) => ({
  start: new Date(now + random.between(0, 2) * DAY + random.between(9, 11) * HOUR).toISOString(),
  minutes: 90 as const,
});
