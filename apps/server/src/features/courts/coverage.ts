/** For which courts and times the club's bookings are known. */
import { BOOKING_HORIZON_DAYS } from '@clubmatch/domain/court-limits';
import { addDays } from '@clubmatch/domain/dates';
import type { Span } from '@clubmatch/domain/moments';
import { merge } from '@clubmatch/domain/spans';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';

export type Source = 'manual' | 'import' | 'feed';

export interface Covered {
  courtIds: string[];
  span: Span;
}

/** Every court, from today to the horizon. */
export async function everything({ db, zone, now }: ClubScope): Promise<Covered> {
  const courts = await db.selectFrom('court').select('id').execute();
  const today = wallTime(zone, now).date;
  const end = instantAt(zone, addDays(today, BOOKING_HORIZON_DAYS), 0);
  return { courtIds: courts.map(({ id }) => id), span: { start: instantAt(zone, today, 0), end } };
}

/** Replaces what a source said about these courts and times. What it said of others stands. */
export async function noteCoverage(
  { db, now }: ClubScope,
  source: Source,
  { courtIds, span }: Covered,
  unreadable: (Span & { courtId: string })[] = [],
): Promise<void> {
  const [start, end] = [new Date(span.start), new Date(span.end)];
  const notes = courtIds.flatMap((courtId) => [
    { courtId, ...span, readable: true },
    ...merge(unreadable.filter((row) => row.courtId === courtId)).map((gap) => ({
      courtId,
      ...gap,
      readable: false,
    })),
  ]);
  await sql`
    with earlier as (
      delete from court_coverage where source = ${source} and court_id = any(${courtIds}) returning *
    )
    insert into court_coverage (court_id, source, starts_at, ends_at, readable, noted_at)
    select court_id, source, lower(rest), upper(rest), readable, noted_at
    from earlier,
      unnest(tstzmultirange(tstzrange(starts_at, ends_at)) - tstzmultirange(tstzrange(${start}, ${end}))) rest
    where upper(rest) > ${now}
    union all
    select "courtId", ${source}, lower(part), upper(part), readable, ${now}
    from json_to_recordset(${JSON.stringify(notes)}) as note ("courtId" uuid, start float8, "end" float8, readable boolean),
      lateral (select tstzrange(to_timestamp(start / 1000), to_timestamp("end" / 1000)) * tstzrange(${start}, ${end})) clipped (part)
    where not isempty(part)`.execute(db);
}
