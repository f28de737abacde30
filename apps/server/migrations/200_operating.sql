-- The last time that the clock was believed. See platform/trusted-time.ts.
create table trusted_time (
  only_row boolean primary key default true check (only_row),
  trusted_at timestamptz not null,
  jumped_to timestamptz
);
call protect_system_table('trusted_time');

-- pg_dump refuses to read a table whose row-level security is forced on its owner. Forcing it
-- protected nothing: requests never run as the owner, who may take the role that sees every row.
create or replace procedure protect_system_table(name regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security', name);
  execute format('grant select, insert, update, delete on %s to clubmatch_system', name);
  execute format('create policy every_row on %s to clubmatch_system using (true)', name);
end $$;

do $$
declare
  name regclass;
begin
  for name in
    select oid from pg_class where relforcerowsecurity and relnamespace = current_schema()::regnamespace
  loop
    execute format('alter table %s no force row level security', name);
  end loop;
end $$;

-- A server that has run knows when that was, should the clock be wrong at the upgrade.
insert into trusted_time (trusted_at) select min(run_at) from job where recurring having count(*) > 0;

-- What the clock said when the job got its time. It tells which jobs a wrong clock has misplaced.
alter table job add queued_at timestamptz;
