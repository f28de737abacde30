import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';

/** Find for singles in plain SQL. It shares no code with the real search, which is tested against it. */
export async function findInSql(
  { db, now, zone, memberId }: MemberScope,
  sport: string,
  days: number,
) {
  const at = (minutes: string) =>
    sql`((date + make_interval(mins => ${sql.raw(minutes)})) at time zone ${zone})`;
  const { rows } = await sql<{ found: string }>`
    with dates as materialized (
      select (${now}::timestamptz at time zone ${zone})::date + ahead as date from generate_series(0, ${days}::int - 1) ahead
    ), slots as materialized (
      select date, slot, tstzrange(${at('420 + 30 * slot')}, ${at('450 + 30 * slot')}) as span,
             int4range(420 + 30 * slot, 450 + 30 * slot) as minutes
      from dates, generate_series(0, 31) slot
    ), opening as materialized (
      select court.id, range_agg(tstzrange(${at('opens')}, ${at('closes')})) as open from court, dates where sport = ${sport} group by court.id
    ), players as materialized (
      select member.id, hidden,
        (select level from rating where holder_id = member.id and sport = ${sport} and ranking = 'singles') as level,
        (select days from availability_week where member_id = member.id and sport = ${sport}) as days
      from active_member member
      where (select playing from sport_profile where member_id = member.id and sport = ${sport})
    ), free as materialized (
      select member.id, level, hidden, range_agg(span) as time
      from players member
      cross join slots
      cross join lateral (
        select bool_or(available and int4range(from_minute, to_minute) @> minutes) as extra,
               bool_or(not available and int4range(from_minute, to_minute) && minutes) as away
        from availability_exception
        where member_id = member.id and coalesce(sport, ${sport}) = ${sport} and date between first_date and last_date) exception
      where ((days[extract(isodow from date)::int] >> slot) & 1 = 1 or extra) and away is not true
        and lower(span) >= ${now}::timestamptz + interval '2 hours'
        and coalesce((select range_agg(open) from opening) @> span, true)
        and not exists (select from match_player where member_id = member.id and status = 'scheduled' and tstzrange(starts_at, ends_at) && span)
      group by member.id, level, hidden
    ), windows as materialized (
      select other.id, round((other.level - me.level) * 10) as gap, shared
      from free me, free other, unnest(me.time * other.time) shared
      where me.id = ${memberId} and other.id <> me.id and not other.hidden and upper(shared) - lower(shared) >= interval '1 hour'
    ), hours as materialized (
      select shared, tstzrange(start, start + interval '1 hour') as hour
      from (select distinct shared from windows) each_window, generate_series(lower(shared), upper(shared) - interval '1 hour', '15 minutes') start
    ), counts as materialized (
      select shared, coalesce(bool_or(not known), not exists (select from opening)) as unsure,
        count(*) filter (where known and not taken)
          - (select count(*) from court_hold where court_id is null and sport = ${sport} and tstzrange(starts_at, ends_at) && hour) as free
      from hours left join lateral (
        select coalesce((select range_agg(tstzrange(starts_at, ends_at)) from court_coverage
                         where court_id = opening.id and noted_at >= ${now}::timestamptz - interval '24 hours') @> hour, false) as known,
          exists (select from (select court_id, starts_at, ends_at from court_booking union all select court_id, starts_at, ends_at from court_hold) used
                  where court_id = opening.id and tstzrange(starts_at, ends_at) && hour) as taken
        from opening where open @> hour) court on true
      group by shared, hour
    ), badges as materialized (
      select shared, case when max(free) > 0 then max(free) when not bool_or(unsure) then 0 end as courts from counts group by shared
    )
    select json_build_object('id', id, 'gap', gap + 0, 'windows', json_agg(json_build_array(
      extract(epoch from lower(shared)) * 1000, extract(epoch from upper(shared)) * 1000, courts) order by shared))::text as found
    from windows join badges using (shared)
    group by id, gap order by abs(gap), min(lower(shared)), id`.execute(db);
  return rows.map(
    ({ found }) =>
      JSON.parse(found) as { id: string; gap: number; windows: [number, number, number | null][] },
  );
}
