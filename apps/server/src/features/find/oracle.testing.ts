import type { Format } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';

interface Search {
  sport: string;
  format: Format;
  days: number;
  /** Without it, every candidate. */
  limit?: number;
}

/**
 * Find for opponents as one query over multiranges, in a club without blocks or juniors. It shares
 * no code with the real search, which is tested and timed against it.
 */
export async function findInSql(
  { db, now, zone, memberId }: MemberScope,
  { sport, format, days, limit }: Search,
) {
  const between = (from: string, to: string) => sql`tstzrange(
    (date + make_interval(mins => ${sql.raw(from)})) at time zone ${zone},
    (date + make_interval(mins => ${sql.raw(to)})) at time zone ${zone})`;
  const halfHour = (time: string) =>
    sql`date_bin('30 minutes', ${sql.raw(time)}, '2000-01-01 00:00Z')`;
  const sides =
    format === 'singles'
      ? sql`select id, ${memberId} = id as own, hidden, time from free`
      : sql`select duo_id as id, bool_or(id = ${memberId}) as own, bool_or(hidden) as hidden, range_intersect_agg(time) as time
          from free, lateral (select duo_id from duo_member where member_id = id and sport = ${sport} limit 1) duo
          group by duo_id having count(*) = 2`;

  const courtCount = sql`lateral (
    select coalesce(bool_or(not known @> part), not exists (select from courts)) as unsure,
      count(*) filter (where known @> part and not used && part) - (
        select count(*) from court_hold
        where court_id is null and sport = ${sport} and tstzrange(starts_at, ends_at) && part) as free
    from courts where open @> part) counts`;

  const { rows } = await sql<{ found: string }>`
    with dates as materialized (
      select (${now}::timestamptz at time zone ${zone})::date + ahead as date
      from generate_series(0, ${days}::int - 1) ahead
    ), courts as materialized (
      select id, (select range_agg(${between('opens', 'closes')}) from dates) as open,
        (select coalesce(range_agg(tstzrange(starts_at, ends_at)), '{}') from (
          select court_id, starts_at, ends_at from court_booking
          union all select court_id, starts_at, ends_at from court_hold) used
          where court_id = any (ground) and ends_at > ${now}) as used,
        (select range_intersect_agg((
          select coalesce(range_agg(tstzrange(starts_at, ends_at)) filter (
              where readable and noted_at >= ${now}::timestamptz - interval '24 hours'), '{}')
            - coalesce(range_agg(tstzrange(starts_at, ends_at)) filter (where not readable), '{}')
          from court_coverage where court_id = part)) from unnest(ground) part) as known
      from court, lateral (select id || array(select linked_id from court_link where court_id = id)) linked (ground)
      where sport = ${sport}
    ), playable as materialized (
      select range_agg(span) as time
      from dates, generate_series(0, 31) slot, ${between('420 + 30 * slot', '450 + 30 * slot')} span
      where lower(span) >= ${now}::timestamptz + interval '2 hours'
        and coalesce((select range_agg(open) from courts) @> span, true)
    ), weeks as materialized (
      select member_id, weekday, mask from availability_week, unnest(days) with ordinality day (mask, weekday)
      where sport = ${sport} and mask <> 0
    ), patterns as materialized (
      select weekday, mask, (
        select range_agg(${between('lower(run)', 'upper(run)')}) from dates, unnest(minutes) run
        where extract(isodow from date) = weekday) as time
      from (select distinct weekday, mask from weeks) pattern, lateral (
        select range_agg(int4range(420 + 30 * slot, 450 + 30 * slot)) as minutes
        from generate_series(0, 31) slot where (mask >> slot) & 1 = 1) hours
    ), times as materialized (
      select member_id, range_agg(time) filter (where available) - coalesce(range_agg(time) filter (where not available), '{}') as time
      from (
        select member_id, true as available, time from weeks join patterns using (weekday, mask)
        union all
        select member_id, available, multirange(case when available
          then ${between('(from_minute + 29) / 30 * 30', 'greatest(to_minute, from_minute + 29) / 30 * 30')}
          else ${between('from_minute / 30 * 30', '(to_minute + 29) / 30 * 30')} end)
        from availability_exception join dates on date between first_date and last_date
        where coalesce(sport, ${sport}) = ${sport}
        union all
        select member_id, false, multirange(tstzrange(${halfHour('starts_at')}, ${halfHour("ends_at + interval '29 minutes'")}))
        from occupation where ends_at > ${now}
      ) stated group by member_id
    ), free as materialized (
      select id, hidden, time
      from times, lateral (select id, hidden from active_member where id = member_id limit 1) member
      where (select playing from sport_profile profile where profile.member_id = id and sport = ${sport})
    ), sides as materialized (
      select *, (select level from rating where holder_id = id and sport = ${sport}
        and ranking = ${format === 'singles' ? 'singles' : 'duo'}) as level
      from (${sides}) side
    ), own as materialized (
      select level, sides.time * playable.time as time from sides, playable where own
    ), page as materialized (
      select other.id, floor((other.level - own.level) * 10 + 0.5) as gap, shared
      from own, sides other, lateral (
        select range_agg(span) as shared from unnest(own.time * other.time) span
        where upper(span) - lower(span) >= interval '1 hour') overlap
      where not other.own and not other.hidden and shared is not null
      order by abs(floor((other.level - own.level) * 10 + 0.5)), lower(shared), other.id
      limit ${limit ?? null}
    ), shown as materialized (
      select id, span from page, unnest(shared) with ordinality each_window (span, place) where place <= 2
    ), badges as materialized (
      select span, coalesce(
        (select free from (
            select tstzrange(start, finish) as part, finish - start as length, start
            from generate_series(lower(span), upper(span) - interval '1 hour', '15 minutes') start,
              generate_series(start + interval '1 hour', upper(span), '15 minutes') finish
            order by length desc, start) parts, ${courtCount}
          where free > 0 order by length desc, start limit 1),
        (select case when not bool_or(unsure) then 0 end
          from generate_series(lower(span), upper(span) - interval '1 hour', '15 minutes') start,
            tstzrange(start, start + interval '1 hour') part, ${courtCount})) as courts
      from (select distinct span from shown) each_window
    )
    select json_build_object('id', id, 'gap', gap + 0, 'count', (select count(*) from unnest(shared)), 'windows', (
      select json_agg(json_build_array(extract(epoch from lower(span)) * 1000, extract(epoch from upper(span)) * 1000, courts) order by span)
      from shown join badges using (span) where shown.id = page.id))::text as found
    from page order by abs(gap), lower(shared), id`.execute(db);

  type Found = {
    id: string;
    gap: number;
    count: number;
    windows: [number, number, number | null][];
  };
  return rows.map(({ found }) => JSON.parse(found) as Found);
}
