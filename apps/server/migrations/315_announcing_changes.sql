-- Tables tell open apps what changed, and for whom, so that no way of writing can forget to.

-- Without `members` it reaches the whole club. The limits keep a payload within NOTIFY's 8,000 bytes.
create function announce(club uuid, thing text, members uuid[], about text[]) returns void
language plpgsql as $$
begin
  if cardinality(about) > 80 or array_position(about, null) is not null then
    about := null;
  end if;
  members := array_remove(members, null);
  for place in 1..coalesce(cardinality(members), 1) by 100 loop
    perform pg_notify('clubmatch_live', json_strip_nulls(json_build_object(
      'type', 'changed', 'clubId', club, 'thing', thing, 'about', about,
      'memberIds', members[place:place + 99]))::text);
  end loop;
end $$;

-- Says that a table's rows are part of `thing`, one of those in packages/contract/src/changes.ts.
-- An update that leaves a row as it was announces nothing. A later migration replaces a
-- declaration by calling it again for the same table and thing.
-- The first three are expressions over a row, before and after:
--   audience  an array of the members whom it concerns; the whole club if left out
--   about     an array of ids, sports or dates; only a reply that mentions one goes stale
--   only_if   which rows count
--   columns   which columns count, with club_id and those that the expressions use
--   events    which statements count
create procedure announce_changes(
  name regclass, thing text, audience text default null, about text default null,
  only_if text default 'true', columns text default '*', events text[] default '{insert,update,delete}'
) language plpgsql as $$
declare
  announcer text := lower(format('announce_%s_%s', name, thing));
  old_rows text := format('select %s from old_rows', columns);
  new_rows text := format('select %s from new_rows', columns);
  -- An import writes thousands of rows that agree in these, so the expressions are worked out for a few.
  used_columns text := (
    select concat_ws(', ', 'club_id', string_agg(quote_ident(attname), ', ')) from pg_attribute
    where attrelid = name and attname <> 'club_id'
      and concat_ws(' ', audience, about, only_if) ~ format('\m%s\M', attname)
      and columns ~ format('\*|\m%s\M', attname));
  event text;
  tables text;
  changed_rows text;
begin
  for event, tables, changed_rows in values
    ('insert', 'new table as new_rows', new_rows),
    ('delete', 'old table as old_rows', old_rows),
    ('update', 'old table as old_rows new table as new_rows',
      format('(%s except %s) union all (%2$s except %1$s)', old_rows, new_rows))
  loop
    continue when event <> all (events);
    execute format($function$
      create or replace function %s_%s() returns trigger language plpgsql as $body$
      begin
        perform announce(club_id, tg_argv[0], %s, array_agg(distinct mentioned))
        from (select distinct %s from (%s) changed) %s
        left join unnest((%s)::uuid[]) concerned on true
        left join unnest((%s)::text[]) mentioned on true
        where %s group by club_id;
        return null;
      end $body$ $function$,
      announcer, event, case when audience is null then 'null' else 'array_agg(distinct concerned)' end,
      used_columns, changed_rows, name, coalesce(audience, 'null'), coalesce(about, 'null'), only_if);
    execute format(
      'create or replace trigger %s_%s after %2$s on %s referencing %s
       for each statement execute function %1$s_%2$s(%5$L)',
      announcer, event, name, tables, thing);
  end loop;
end $$;
