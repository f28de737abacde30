/** A stretch of time has three forms: a row's `Times`, the domain's `Span`, and a reply's moment. */
import { MINUTE } from '@clubmatch/domain/dates';
import type { Span } from '@clubmatch/domain/moments';
import { toClubIso } from '@clubmatch/domain/zone';

export interface Times {
  startsAt: Date;
  endsAt: Date;
}

export const toTimes = ({ start, end }: Span): Times => ({
  startsAt: new Date(start),
  endsAt: new Date(end),
});

export const toSpan = ({ startsAt, endsAt }: Times): Span => ({ start: +startsAt, end: +endsAt });

export const minutesIn = ({ startsAt, endsAt }: Times) => (+endsAt - +startsAt) / MINUTE;

export const toMoment = (zone: string, times: Times) => ({
  start: toClubIso(zone, times.startsAt),
  minutes: minutesIn(times),
});

export const sameTimes = (one: Times, other: Times) =>
  +one.startsAt === +other.startsAt && +one.endsAt === +other.endsAt;

export const timesOverlap = (one: Times, other: Times) =>
  one.startsAt < other.endsAt && other.startsAt < one.endsAt;
