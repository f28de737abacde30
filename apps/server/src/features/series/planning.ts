/** A series starts, changes from a date on, is paused, or ends. */
import type { SeriesPlan } from '@clubmatch/contract/series';
import { type ClubDate, addDays, minutesOf, weekdayOf } from '@clubmatch/domain/dates';
import type { LevelRange } from '@clubmatch/domain/games';
import { SERIES_DAYS_AHEAD, fallsOn } from '@clubmatch/domain/series';
import type { Format, Sport } from '@clubmatch/domain/sports';
import { wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope, MemberScope } from '../../platform/database/scopes';
import { Refusal, notFound, refuseOn } from '../../platform/refusal';
import { sameTimes } from '../../platform/times';
import { openThread, setThreadSubject } from '../chat/threads';
import { requireFormat } from '../matches/offers';
import {
  type DateEdit,
  changeDates,
  pauseDates,
  reopenDates,
  requireSlot,
  takeOutDates,
} from './dates';
import { blockCourts, dateOn, makeDates } from './making';
import { tellOfSeries } from './notices';
import {
  type Series,
  type SeriesDate,
  type SeriesKind,
  datesToCome,
  isOff,
  readSeries,
  setOrganiser,
} from './series';

export interface Plan extends SeriesPlan, LevelRange {
  minutes: number;
  courts: number;
  /** The courts that it plays on, as far as they are known. */
  courtIds: string[];
  places: number;
  rated: boolean;
}

const refusals = refuseOn({ series_pkey: 'invalid_input', series_levels: 'levels_out_of_order' });

async function columnsOf(scope: ClubScope, sport: Sport, plan: Plan) {
  const { name, firstDate, everyWeeks, minutes, courts, places, rated } = plan;
  const { lowestLevel, highestLevel } = plan;
  const lastDate = everyWeeks ? plan.lastDate : firstDate;
  const courtIds = [...new Set(plan.courtIds)];
  requireSlot(scope, firstDate, plan.time, minutes);
  if (lastDate && lastDate < firstDate) throw new Refusal('last_date_before_first');
  const known = await scope.db
    .selectFrom('court')
    .select('id')
    .where(sql<boolean>`id = any (${courtIds}::uuid[]) and sport = ${sport}`)
    .execute();
  if (known.length < courtIds.length) throw notFound();
  const when = { firstDate, lastDate, everyWeeks, startMinute: minutesOf(plan.time), minutes };
  return { name, ...when, courts, courtIds, places, lowestLevel, highestLevel, rated };
}

/**
 * The member is its first organiser, and is in its chat. It has no dates until `makeDates`, so
 * that its kind can store its own settings first.
 */
export async function startSeries(
  scope: MemberScope,
  kind: SeriesKind,
  plan: Plan & { id: string; sport: Sport; format: Format },
): Promise<void> {
  const { db, memberId, now } = scope;
  const { id, sport, format, name: title } = plan;
  requireFormat(plan);
  const columns = await columnsOf(scope, sport, plan);
  const about = { kind: kind.name, id, sport, title };
  const threadId = await openThread(scope, { memberIds: [memberId], about });
  const own = { id, kind: kind.name, sport, format, threadId, startedBy: memberId };
  await db
    .insertInto('series')
    .values({ ...own, ...columns, datesMadeAt: now })
    .execute()
    .catch(refusals);
  await setOrganiser(scope, id, memberId, true);
}

/** The coming dates, without one that began early. */
async function datesToChange(scope: ClubScope, kind: SeriesKind, series: Series) {
  const begun = (await kind.begun?.(scope, series)) ?? [];
  return (await datesToCome(scope, series)).filter(({ id }) => !begun.includes(id));
}

/** A date's columns under the series' plan. Unless the time is new, a date that was moved stays so. */
function replan(
  scope: ClubScope,
  kind: SeriesKind,
  series: Series,
  date: SeriesDate,
  newTime: boolean,
) {
  const planned = dateOn(scope, series, date.seriesDate as ClubDate);
  if (newTime || sameTimes(planned, date)) return planned;
  const courtIds = kind.blocksCourts ? planned.courtIds : [];
  return { ...planned, startsAt: date.startsAt, endsAt: date.endsAt, courtIds };
}

/**
 * The plan replaces the dates from `from` on, which is the week of its first date unless given.
 * Those that stay on their day keep their seats, and stay skipped if they were. Dates before
 * `from` stay as they are.
 */
export async function changeSeries(
  scope: ClubScope,
  kind: SeriesKind,
  before: Series,
  plan: Plan,
  from = addDays(plan.firstDate, -weekdayOf(plan.firstDate)),
): Promise<void> {
  const { id, sport, threadId } = before;
  if (before.state === 'ended') throw new Refusal('date_closed');
  // The dates before the change must exist already, since the earlier plan is not kept.
  const horizon = addDays(wallTime(scope.zone, scope.now).date, SERIES_DAYS_AHEAD);
  if (before.everyWeeks && before.firstDate <= horizon && from > horizon)
    throw new Refusal('change_too_far_ahead');
  await makeDates(scope, kind, id);
  const columns = await columnsOf(scope, sport, plan);
  await scope.db.updateTable('series').set(columns).where('id', '=', id).execute().catch(refusals);
  await setThreadSubject(scope, threadId, { kind: kind.name, id, sport, title: plan.name });
  const series = await readSeries(scope, kind, id);
  const newTime = series.startMinute !== before.startMinute || series.minutes !== before.minutes;
  const since = from < plan.firstDate ? from : plan.firstDate;

  const affected = [];
  const dropped = [];
  const edits: DateEdit[] = [];
  for (const date of await datesToChange(scope, kind, series)) {
    const day = date.seriesDate as ClubDate;
    if (day >= since && !fallsOn(series, day)) {
      dropped.push(date);
      if (!isOff(date)) affected.push(date);
    } else if (day < since) {
      await blockCourts(scope, kind, series, date);
    } else {
      // A date before the earlier plan began still has the time of the plan before that.
      const columns = replan(scope, kind, series, date, newTime || day < before.firstDate);
      edits.push({ before: date, columns });
      if (!isOff(date) && !sameTimes(columns, date)) affected.push(date);
    }
  }
  await takeOutDates(scope, kind, series, dropped);
  await changeDates(scope, kind, series, edits);
  await makeDates(scope, kind, id);
  const { startsAt } = dateOn(scope, series, series.firstDate);
  if (affected.length > 0) await tellOfSeries(scope, series, 'changed', affected, startsAt);
}

/** Resuming brings back the dates that the pause called off. A date that was skipped stays skipped. */
export async function setSeriesState(
  scope: ClubScope,
  kind: SeriesKind,
  series: Series,
  state: Series['state'],
): Promise<void> {
  if (state === series.state) return;
  if (series.state === 'ended') throw new Refusal('date_closed');
  await scope.db.updateTable('series').set({ state }).where('id', '=', series.id).execute();
  const dates = (await datesToChange(scope, kind, series)).filter((date) =>
    state === 'running' ? date.paused : !isOff(date),
  );
  const apply = { running: reopenDates, paused: pauseDates, ended: takeOutDates }[state];
  await apply(scope, kind, series, dates);
  await makeDates(scope, kind, series.id);
  await tellOfSeries(scope, series, state, dates);
}
