/** When notices are mailed: soon enough to be of use, and never as a flood. */
import { DAY, MINUTE, addDays } from '@clubmatch/domain/dates';
import { isSoon } from '@clubmatch/domain/notices';
import { instantAt, wallTime } from '@clubmatch/domain/zone';

/** Time to see it in the app first, and for a second notice to join the first. */
const TIME_TO_SEE = 2 * MINUTE;
/** On the club's clock, in minutes. */
const MORNING_BUNDLE = 8 * 60;
const EVENING_BUNDLE = 17 * 60;

export const LEAST_GAP = 5 * MINUTE;
export const MOST_A_DAY = 8;
/** The end of a plan that is soon still goes out, so that nobody comes to the club for nothing. */
export const MOST_A_DAY_WITH_CANCELLATIONS = 12;

interface Occasion {
  needsAnswer?: boolean;
  cannotWait?: boolean;
  start?: Date;
}

/** What needs an answer, or is about a plan that is soon, goes within minutes. The rest is bundled. */
export function mailTime(occasion: Occasion, now: Date, zone: string): Date {
  const { needsAnswer, cannotWait, start } = occasion;
  if (needsAnswer || cannotWait || (start && isSoon(+start, +now)))
    return new Date(+now + TIME_TO_SEE);
  const { date } = wallTime(zone, now);
  const today = [MORNING_BUNDLE, EVENING_BUNDLE].map((time) => instantAt(zone, date, time));
  const next = today.find((bundle) => bundle >= +now + TIME_TO_SEE);
  return new Date(next ?? instantAt(zone, addDays(date, 1), MORNING_BUNDLE));
}

/** No mail waits this long, so a later time was set while the clock was ahead. */
export const latestMailTime = (now: Date) => new Date(+now + DAY);

export const isDue = (mailAt: Date, now: Date) => mailAt <= now || mailAt > latestMailTime(now);

/** It leaves out what a clock that was ahead has put in the future. Servers' clocks differ a little. */
export const ofLastDay = (mails: number[], now: Date) =>
  mails.filter((at) => at > +now - DAY && at < +now + LEAST_GAP);

/** Whether a member who was mailed at these times may get another mail now. */
export function mayMail(mails: number[], now: Date, holdsCancellation: boolean): boolean {
  const most = holdsCancellation ? MOST_A_DAY_WITH_CANCELLATIONS : MOST_A_DAY;
  const recent = ofLastDay(mails, now);
  return recent.length < most && recent.every((at) => at <= +now - LEAST_GAP);
}
