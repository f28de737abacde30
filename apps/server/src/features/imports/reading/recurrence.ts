import { addDays, type ClubDate } from '@clubmatch/domain/dates';
import ICAL from 'ical.js';
import { floatingTime, instantOf, type CalendarTime, type CalendarTimes } from './calendar-time';
import { RowFault } from './reading';

/** A daily event can have run for well over a century within this. */
const MOST_STEPS = 50_000;

/** ical.js searches without end for a date that never comes, such as every 30 February. */
class BoundedIterator extends ICAL.RecurIterator {
  lastYear = Infinity;
  private steps = 0;

  override check_contracting_rules(): boolean {
    this.steps += 1;
    if (this.steps > MOST_STEPS) throw new RowFault('repeats_too_often', this.rule.toString());
    return this.last.year > this.lastYear || super.check_contracting_rules();
  }
}

/** The starts that an RRULE gives, from `first` up to and including `lastDate`. */
export function* ruleStarts(
  property: ICAL.Property,
  first: CalendarTime,
  lastDate: ClubDate,
  times: CalendarTimes,
): Generator<CalendarTime> {
  const { until, ...parts } = property.jCal[3] as { until?: string };
  const rule = ICAL.Recur.fromData(parts);
  if (!rule.freq) throw new RowFault('repeat_invalid');
  if (/SECONDLY|MINUTELY/.test(rule.freq)) throw new RowFault('repeats_too_often', rule.toString());
  const last = until ? times.read(until, undefined, first.clock) : undefined;
  const isPastUntil = (start: CalendarTime) =>
    last?.allDay
      ? start.date > last.date
      : last && start.date >= addDays(last.date, -1) && instantOf(start) > instantOf(last);

  const iterator = new BoundedIterator({ rule, dtstart: floatingTime(first.date, first.minutes) });
  // The event's zone may be a day ahead of the club's.
  const horizon = addDays(lastDate, 1);
  iterator.lastYear = Number(horizon.slice(0, 4));
  for (let next = iterator.next(); next; next = iterator.next()) {
    const date = next.toString().slice(0, 10);
    const start = { ...first, date, minutes: next.hour * 60 + next.minute };
    if (next.year > iterator.lastYear || date > horizon || isPastUntil(start)) return;
    yield start;
  }
}
