-- Roles, row-level security and the job queue.

create extension if not exists btree_gist;

-- Requests run as clubmatch_member, which sees one club. Sign-in, registration and jobs cross
-- clubs as clubmatch_system. Roles belong to the cluster, so another database may have made them.
do $$
declare
  role_name text;
begin
  foreach role_name in array array['clubmatch_member', 'clubmatch_system'] loop
    begin
      if to_regrole(role_name) is null then
        execute format('create role %I nologin', role_name);
      end if;
    exception when duplicate_object or unique_violation then null;
    end;
    begin
      -- From version 16, whoever creates a role is its member but may not yet switch to it.
      if not pg_has_role(role_name,
        case when current_setting('server_version_num')::int >= 160000 then 'set' else 'member' end)
      then
        execute format('grant %I to current_user', role_name);
      end if;
    exception when unique_violation then null;
    end;
  end loop;
end $$;

create function current_club() returns uuid
language sql stable parallel safe
return nullif(current_setting('clubmatch.club_id', true), '')::uuid;

-- For a table that no member's request may touch.
create procedure protect_system_table(name regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', name);
  execute format('grant select, insert, update, delete on %s to clubmatch_system', name);
  execute format('create policy every_row on %s to clubmatch_system using (true)', name);
end $$;

-- For a table whose rows each belong to one club.
create procedure protect_club_table(name regclass, club_column text default 'club_id')
language plpgsql as $$
begin
  call protect_system_table(name);
  execute format('grant select, insert, update, delete on %s to clubmatch_member', name);
  -- One plan serves every club, and one made for a small club would walk through all of a large one.
  -- So the subquery hides from the planner which club asks. Told that there are only a few, it
  -- reckons with the largest club's share of the table, up to a quarter, which still takes an index.
  execute format('alter table %s alter %I set (n_distinct = 4)', name, club_column);
  execute format(
    'create policy own_club on %s to clubmatch_member using (%I = (select current_club()))',
    name, club_column);
end $$;

create table server_secret (
  name text primary key,
  value text not null
);
call protect_system_table('server_secret');

create table job (
  id bigint generated always as identity primary key,
  kind text not null,
  -- Null for work that belongs to no club.
  club_id uuid default current_club(),
  payload jsonb not null,
  -- Claiming a job moves this ahead, so that the job of a process that died runs again.
  run_at timestamptz not null,
  attempts integer not null default 0,
  recurring boolean not null default false
);
create index job_due on job (run_at, id);
create unique index job_recurs_once on job (kind) where recurring;
call protect_club_table('job');
