/** Dates are made some weeks ahead, each exactly once: a series has one row for each of its days. */
import { randomUUID } from 'node:crypto';
import { type ClubDate, HOUR, MINUTE, clockTime } from '@clubmatch/domain/dates';
import { comingDates } from '@clubmatch/domain/series';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { type ClubScope, inClub, inSystem } from '../../platform/database/scopes';
import { defineRecurringJob } from '../../platform/jobs/job';
import { minutesIn } from '../../platform/times';
import { isClockAhead } from '../../platform/trusted-time';
import { setManualBooking } from '../courts/manual-bookings';
import {
  type Series,
  type SeriesDate,
  type SeriesKind,
  isOff,
  readDates,
  readSeries,
} from './series';

/** The columns of the series' date on this day. It keeps its time on the club's clock. */
export function dateOn({ zone }: ClubScope, series: Series, day: ClubDate) {
  const { places, courts, courtIds, lowestLevel, highestLevel, rated } = series;
  const start = instantAt(zone, day, series.startMinute);
  const times = { startsAt: new Date(start), endsAt: new Date(start + series.minutes * MINUTE) };
  return { ...times, places, courts, courtIds, lowestLevel, highestLevel, rated };
}

export type PlannedDate = ReturnType<typeof dateOn> & Pick<SeriesDate, 'id' | 'seriesDate'>;

export const DATE_COLUMNS = sql`starts_at, ends_at, places, courts, court_ids, lowest_level, highest_level, rated`;

/** These dates as the table `given`: their id, their day, and then the `DATE_COLUMNS`. */
export const givenDates = (dates: PlannedDate[]) =>
  sql`json_to_recordset(${JSON.stringify(dates)}) as given (
    id uuid, "seriesDate" date, "startsAt" timestamptz, "endsAt" timestamptz, places integer, courts integer,
    "courtIds" uuid[], "lowestLevel" float8, "highestLevel" float8, rated boolean)`;

/** Books a date's courts under the series' name, in place of what it had booked, unless it is off. */
export async function blockCourts(
  scope: ClubScope,
  kind: SeriesKind,
  { name }: Series,
  { id, status, courtIds, startsAt, endsAt }: SeriesDate,
): Promise<void> {
  if (!kind.blocksCourts || isOff({ status })) return;
  const { date, minutes } = wallTime(scope.zone, startsAt);
  const [from, to] = [clockTime(minutes), clockTime(minutes + minutesIn({ startsAt, endsAt }))];
  await setManualBooking(scope, id, { courtIds, date, from, to, weeks: 1, note: name });
}

/** Makes those of the coming dates that do not exist yet. During a pause they are made paused. */
export async function makeDates(scope: ClubScope, kind: SeriesKind, id: string): Promise<void> {
  const { db, now, zone } = scope;
  const series = await readSeries(scope, kind, id);
  await db.updateTable('series').set({ datesMadeAt: now }).where('id', '=', id).execute();
  const { sport, format, startedBy: hostId } = series;
  const rows = comingDates(series, wallTime(zone, now).date)
    .map((day) => ({ id: randomUUID(), seriesDate: day, ...dateOn(scope, series, day) }))
    .filter(({ startsAt }) => startsAt > now);
  if (series.state === 'ended' || rows.length === 0) return;

  const paused = series.state === 'paused';
  const status = paused ? 'cancelled' : 'open';
  // The rows are one value, so that the statement is the same for any number of dates.
  const { rows: made } = await sql<{ id: string }>`
    insert into game (id, series_date, ${DATE_COLUMNS}, series_id, series_kind, sport, format, host_id,
                      paused, status, review_at, open_to_club)
    select given.*, ${id}, ${kind.name}, ${sport}, ${format}, ${hostId}, ${paused}, ${status}, ${now}, false
    from ${givenDates(rows)}
    on conflict on constraint one_game_a_date do nothing returning id`.execute(db);
  if (made.length === 0) return;
  const dates = await readDates(scope, kind, made);
  for (const date of dates) await blockCourts(scope, kind, series, date);
  await kind.made?.(scope, series, dates);
}

/** The job that keeps the series of one kind supplied with dates. It visits each about twice a day. */
export const dateMaker = (kind: SeriesKind) =>
  defineRecurringJob(`make ${kind.name} dates`, HOUR, async (services) => {
    const due = await inSystem(services, ({ db, now }) =>
      db
        .selectFrom('series')
        .select(['clubId', 'id'])
        .where('kind', '=', kind.name)
        .where('state', '=', 'running')
        .where(
          sql<boolean>`dates_made_at not between ${new Date(+now - 12 * HOUR)} and ${now}
            and (last_date is null or last_date >= ${now}::timestamptz::date - 1)`,
        )
        .execute(),
    );
    if (due.length === 0 || (await isClockAhead(services))) return;
    for (const { clubId, id } of due)
      await inClub(services, clubId, 'write', (scope) => makeDates(scope, kind, id));
  });
