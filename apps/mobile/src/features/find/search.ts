import type { Period } from '@clubmatch/domain/challenges';
import type { Format, Sport } from '@clubmatch/domain/sports';

/** What the member is looking for, as Find hands it to each of its lists. */
export type Search = {
  sport: Sport;
  format: Format;
  period: Period;
  /** Widens the period, unless it is the longest already. */
  lookFurther: (() => void) | undefined;
};
