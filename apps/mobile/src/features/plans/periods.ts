import { MAX_DAYS_AHEAD, type Period } from '@clubmatch/domain/challenges';
import { type ClubDate, addDays, daysBetween, weekdayOf } from '@clubmatch/domain/dates';
import { match } from 'ts-pattern';

export const presets = ['today', 'tomorrow', 'weekend', 'week', 'fortnight'] as const;

export type Dates = { first: ClubDate; last: ClubDate };
export type PeriodChoice = (typeof presets)[number] | Dates;

const SATURDAY = 5;

/** Counted from today each time, so that a choice stays right when the app is open overnight. */
export const periodOf = (choice: PeriodChoice, today: ClubDate) =>
  match(choice)
    .returnType<Required<Period>>()
    .with('today', () => ({ skipDays: 0, days: 1 }))
    .with('tomorrow', () => ({ skipDays: 1, days: 2 }))
    .with('weekend', () => ({
      skipDays: Math.max(SATURDAY - weekdayOf(today), 0),
      days: 7 - weekdayOf(today),
    }))
    .with('week', () => ({ skipDays: 0, days: 7 }))
    .with('fortnight', () => ({ skipDays: 0, days: MAX_DAYS_AHEAD }))
    .otherwise(({ first, last }) => ({
      skipDays: Math.max(daysBetween(today, first), 0),
      days: Math.max(daysBetween(today, last), 0) + 1,
    }));

export const datesOf = ({ days, skipDays = 0 }: Period, today: ClubDate): Dates => ({
  first: addDays(today, skipDays),
  last: addDays(today, days - 1),
});
