import { addDays, DAY, daysBetween, isDate, MINUTE } from '@clubmatch/domain/dates';
import { FILE_LIMITS } from '@clubmatch/domain/imports';
import ICAL from 'ical.js';
import {
  checkCourtName,
  Findings,
  type BookingOptions,
  type DateRange,
  type FileCourt,
} from './booking';
import { courtOfEvent } from './calendar-court';
import { CalendarTimes, instantOf, type CalendarTime } from './calendar-time';
import { FileRefused, RowFault } from './reading';
import { ruleStarts } from './recurrence';
import { lineCounter, tidy } from './text';

interface CalendarEvent {
  component: ICAL.Component;
  times: CalendarTimes;
  line: number;
  where: FileCourt;
}

const textOf = ({ component }: Pick<CalendarEvent, 'component'>, name: string) =>
  tidy(String(component.getFirstProperty(name)?.jCal[3] ?? ''));
const resourcesOf = (component: ICAL.Component) =>
  tidy(
    component
      .getAllProperties('resources')
      .flatMap(({ jCal }): unknown[] => jCal.slice(3))
      .join(', '),
  );
const isCancelled = (event: CalendarEvent) => textOf(event, 'status').toUpperCase() === 'CANCELLED';
const isEdit = ({ component }: CalendarEvent) => component.hasProperty('recurrence-id');

function parseEvents(text: string, zone: string): CalendarEvent[] {
  // Editors leave spaces behind, and ical.js then no longer knows the component.
  const trimmed = text.trim().replace(/^((?:BEGIN|END):\w+)[ \t]+$/gim, '$1');
  let parsed: unknown[];
  try {
    parsed = ICAL.parse(trimmed) as unknown[];
  } catch {
    throw new FileRefused('calendar_invalid');
  }
  if (!/END:VCALENDAR$/i.test(trimmed)) throw new FileRefused('calendar_invalid');

  const lineAt = lineCounter(text);
  const lines = Array.from(text.matchAll(/^BEGIN:VEVENT/gim), ({ index }) => lineAt(index));
  if (lines.length > FILE_LIMITS.rows) throw new FileRefused('too_many_rows');
  const roots = typeof parsed[0] === 'string' ? [parsed] : parsed.filter(Array.isArray);
  const events = roots.flatMap((root) => {
    const calendar = new ICAL.Component(root);
    const times = new CalendarTimes(calendar, zone);
    return calendar.getAllSubcomponents('vevent').map((component) => ({ component, times }));
  });
  // An event without its END swallows the ones after it.
  if (events.length !== lines.length) throw new FileRefused('calendar_invalid');
  const locations = new Set(events.flatMap((event) => textOf(event, 'location') || []));
  return events.map((event, index) => {
    const texts = {
      location: textOf(event, 'location'),
      resources: resourcesOf(event.component),
      summary: textOf(event, 'summary'),
    };
    return { ...event, line: lines[index] ?? 1, where: courtOfEvent(texts, locations.size === 1) };
  });
}

/** The events that share a UID: a series and its edits, each in its latest version only. */
function groupSeries(events: CalendarEvent[]): CalendarEvent[][] {
  const uidOf = (event: CalendarEvent) => textOf(event, 'uid') || `line ${event.line}`;
  const versionOf = (event: CalendarEvent) => `${uidOf(event)}\n${textOf(event, 'recurrence-id')}`;
  const sequenceOf = (event: CalendarEvent) => Number(textOf(event, 'sequence')) || 0;
  const latest = new Map<string, number>();
  for (const event of events) {
    latest.set(versionOf(event), Math.max(sequenceOf(event), latest.get(versionOf(event)) ?? 0));
  }
  const series = new Map<string, CalendarEvent[]>();
  for (const event of events) {
    if (sequenceOf(event) < (latest.get(versionOf(event)) ?? 0)) continue;
    const group = series.get(uidOf(event)) ?? [];
    group.push(event);
    series.set(uidOf(event), group);
  }
  return [...series.values()];
}

function startOf(event: CalendarEvent): CalendarTime {
  const start = event.times.first(event.component, 'dtstart');
  if (!start) throw new RowFault('time_invalid', 'DTSTART');
  return start;
}

const afterDuration = (start: CalendarTime, duration: string) => {
  const { weeks, days, hours, minutes, seconds, isNegative } = ICAL.Duration.fromString(duration);
  if (isNegative) throw new RowFault('ends_before_start', duration);
  const lastDay = instantOf({ ...start, date: addDays(start.date, weeks * 7 + days) });
  return lastDay + Math.ceil(hours * 60 + minutes + seconds / 60) * MINUTE;
};

/** When an occurrence of the event that begins at `start` ends. */
function endOf(event: CalendarEvent, start: CalendarTime): number {
  const first = startOf(event);
  const end = event.times.first(event.component, 'dtend', first.clock);
  const duration = textOf(event, 'duration');
  if (!end && duration) return afterDuration(start, duration);
  if (first.allDay && (!end || end.date >= first.date)) {
    return afterDuration(start, `P${Math.max(1, daysBetween(first.date, (end ?? first).date))}D`);
  }
  if (!end) throw new RowFault('time_invalid', 'DTEND');
  return instantOf(start) + instantOf(end) - instantOf(first);
}

/** Every value of a property that can be listed and repeated, with the end of a period. */
function listed({ component, times }: CalendarEvent, name: string, first: CalendarTime) {
  return component.getAllProperties(name).flatMap((property) => {
    const read = (value: unknown) => times.read(value, property.getParameter('tzid'), first.clock);
    return property.jCal.slice(3).map((value: unknown) => {
      const [from, until] = [value].flat().map(String);
      const start = read(from);
      if (!until) return { start };
      return { start, end: /P/.test(until) ? afterDuration(start, until) : instantOf(read(until)) };
    });
  });
}

function* occurrences(event: CalendarEvent, range: DateRange) {
  const first = startOf(event);
  const all: { start: CalendarTime; end?: number }[] = [{ start: first }];
  yield* all.concat(listed(event, 'rdate', first));
  for (const rule of event.component.getAllProperties('rrule')) {
    for (const start of ruleStarts(rule, first, range.to, event.times))
      yield { start, end: undefined };
  }
}

/** An occurrence is named by its instant, or by its date where only that is given. */
const nameOf = (time: CalendarTime) => (time.allDay ? time.date : instantOf(time));

function addEvent(
  event: CalendarEvent,
  edits: CalendarEvent[],
  range: DateRange,
  findings: Findings,
): void {
  const first = startOf(event);
  findings.mention(event.where, instantOf(first));
  const length = endOf(event, first) - instantOf(first);
  if (length <= 0) {
    throw new RowFault('ends_before_start', textOf(event, 'dtend'));
  }
  const replaced = edits.flatMap((edit) => {
    const at = edit.times.first(edit.component, 'recurrence-id', first.clock);
    return at ? { edit, at } : [];
  });
  const excluded = listed(event, 'exdate', first).map(({ start }) => start);
  const done = new Set([...excluded, ...replaced.map(({ at }) => at)].map(nameOf));
  const onward = replaced
    .filter(({ edit }) => edit.component.getFirstProperty('recurrence-id')?.getParameter('range'))
    .sort((a, b) => instantOf(b.at) - instantOf(a.at));

  const earliest = addDays(range.from, -2 - Math.ceil(length / DAY));

  for (const { start, end } of occurrences(event, range)) {
    // A series may have run for years, and placing a time in its zone is the slow part.
    if (start.date < earliest && end === undefined && onward.length === 0) continue;
    const instant = instantOf(start);
    findings.mention(event.where, instant);
    if (done.has(instant) || done.has(start.date)) continue;
    done.add(instant);
    // An edit to "this and following" moves each later occurrence as far as it moved its own.
    const change = onward.find(({ at }) => instantOf(at) <= instant);
    const source = change?.edit ?? event;
    if (isCancelled(source)) continue;
    const shift = change ? instantOf(startOf(source)) - instantOf(change.at) : 0;
    const booking = { start: instant + shift, end: (end ?? endOf(source, start)) + shift };
    if (booking.end <= findings.start || booking.start >= findings.end) continue;
    checkCourtName(source.where.court);
    findings.add({ ...source.where, ...booking });
  }
}

/** The dates around a faulty event that does not repeat; in another zone it can be a day off. */
function datesTouched(event: CalendarEvent): DateRange | undefined {
  if (['rrule', 'rdate'].some((name) => event.component.hasProperty(name))) return undefined;
  const start = textOf(event, 'dtstart').slice(0, 10);
  const dates = [start, textOf(event, 'dtend').slice(0, 10) || start].sort();
  const [from = '', to = ''] = dates;
  return dates.every(isDate) ? { from: addDays(from, -1), to: addDays(to, 1) } : undefined;
}

/** An all-day event blocks the club's day. A cancelled or deleted one only adds to the file's dates. */
export function readCalendar(text: string, options: BookingOptions): Findings {
  const findings = new Findings(options);
  for (const series of groupSeries(parseEvents(text, options.zone))) {
    const edits = series.filter(isEdit);
    // An occurrence that was moved before its whole series was cancelled is off too.
    const isOff = series.some((event) => !isEdit(event) && isCancelled(event));
    for (const event of isOff ? series.filter(isCancelled) : series) {
      try {
        addEvent(event, isEdit(event) ? [] : edits, options, findings);
      } catch (error) {
        if (isCancelled(event)) continue;
        const isOurs = error instanceof RowFault || error instanceof FileRefused;
        // ical.js throws plain errors for a rule or a duration that it cannot make sense of.
        const repeats = event.component.hasProperty('rrule');
        const fault = isOurs ? error : new RowFault(repeats ? 'repeat_invalid' : 'time_invalid');
        findings.addFault(fault, event.line, event.where, datesTouched(event));
      }
    }
  }
  return findings;
}
