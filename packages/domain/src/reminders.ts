import { HOUR, addDays } from './dates';
import { instantAt, wallTime } from './zone';

/** It leaves an hour in which the match can still be cancelled. */
const AHEAD = 3 * HOUR;
const MORNING = 8 * 60;
const EVENING = 20 * 60;

/** Three hours ahead, or the evening before if that would wake the player. */
export function reminderTime(zone: string, start: Date): number {
  const { date } = wallTime(zone, start);
  const usual = +start - AHEAD;
  if (usual >= instantAt(zone, date, MORNING)) return usual;
  return instantAt(zone, addDays(date, -1), EVENING);
}
