/** A day from 07:00 to 23:00 is 32 half hours: one 32-bit mask, whose lowest bit is 07:00. */
import { clockTime, minutesOf } from './dates';

export const SLOTS = 32;
export const SLOT_MINUTES = 30;
export const MAX_EXCEPTIONS = 100;
const FIRST_MINUTE = 7 * 60;

export const slotMinutes = (slot: number) => FIRST_MINUTE + slot * SLOT_MINUTES;
export const DAY_HOURS = { from: clockTime(slotMinutes(0)), to: clockTime(slotMinutes(SLOTS)) };

const below = (slot: number) => (slot >= SLOTS ? -1 : slot <= 0 ? 0 : ~(-1 << slot));
const position = (minutes: number) => (minutes - FIRST_MINUTE) / SLOT_MINUTES;

/** The slots from `first` up to, but not including, `end`. */
export const slotRange = (first: number, end: number) => below(end) & ~below(first);

/** The half hours that lie wholly between two wall times. Free time rounds this way. */
export const slotsWithin = (from: number, to: number) =>
  slotRange(Math.ceil(position(from)), Math.floor(position(to)));

/** The half hours that two wall times touch. Busy time rounds this way. */
export const slotsTouching = (from: number, to: number) =>
  slotRange(Math.floor(position(from)), Math.ceil(position(to)));

/** The slots at which a free hour starts. */
export const hourStarts = (mask: number) => mask & (mask >>> 1);

/** The slots at which an unbroken run of this many starts. */
export const startsOfRun = (mask: number, length: number): number =>
  length <= 1 ? mask : startsOfRun(hourStarts(mask), length - 1);

export const firstSlot = (mask: number) => 31 - Math.clz32(mask & -mask);

/** Each unbroken run of slots, as `[first, end)`. */
export function runsOf(mask: number): [number, number][] {
  const runs: [number, number][] = [];
  for (let rest = mask; rest !== 0;) {
    const first = firstSlot(rest);
    const gaps = ~rest & ~below(first);
    const end = gaps === 0 ? SLOTS : firstSlot(gaps);
    runs.push([first, end]);
    rest &= ~below(end);
  }
  return runs;
}

export interface Block {
  weekday: number;
  from: string;
  to: string;
}

/** Seven masks, Monday first. */
export function weekOf(blocks: readonly Block[]): number[] {
  const week = Array<number>(7).fill(0);
  for (const { weekday, from, to } of blocks) {
    week[weekday] = (week[weekday] ?? 0) | slotsWithin(minutesOf(from), minutesOf(to));
  }
  return week;
}

export function blocksOf(week: readonly number[]): Block[] {
  const time = (slot: number) => clockTime(slotMinutes(slot));
  return week.flatMap((mask, weekday) =>
    runsOf(mask).map(([first, end]) => ({ weekday, from: time(first), to: time(end) })),
  );
}
