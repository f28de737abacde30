import { leavesLeadTime } from './challenges';
import { DAY, addDays } from './dates';
import { instantAt, wallTime } from './zone';

/** The same weekday and time on the club's clock, in the first later week that can be arranged. */
export function weekLater(zone: string, start: number, now: number): number {
  const { date, minutes } = wallTime(zone, start);
  for (let weeks = Math.max(1, Math.floor((now - start) / (7 * DAY))); ; weeks++) {
    const next = instantAt(zone, addDays(date, 7 * weeks), minutes);
    if (leavesLeadTime(next, now)) return next;
  }
}
