-- Closed sets are text domains, not enums: under row-level security Postgres uses only leakproof
-- operators as index conditions, and enum equality is not one. Nor is range overlap, so queries
-- compare starts_at and ends_at.
create domain sport as text check (value in ('tennis', 'padel', 'pickleball'));
create domain language as text check (value in ('nl', 'en'));

create table club (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  city text not null,
  zone text not null,
  affiliated boolean not null default true,
  contact_email text,
  booking_url text,
  created_at timestamptz not null
);
call protect_club_table('club', 'id');

-- The club's one lock, and the counter that tells a cache of who and what is free that it is stale.
create table club_version (
  club_id uuid primary key references club on delete cascade,
  version bigint not null default 0
) with (fillfactor = 20);
call protect_club_table('club_version');

create function start_club_version() returns trigger language plpgsql as $$
begin
  insert into club_version (club_id) values (new.id);
  return null;
end $$;
create trigger start_version after insert on club
  for each row execute function start_club_version();

-- The version at which each thing last changed, so that a cache reads only those again. A subject
-- is the id of a member or a duo, 'courts' or 'everyone'.
create table club_change (
  club_id uuid not null references club on delete cascade,
  subject text not null,
  version bigint not null,
  primary key (club_id, subject)
);
create index club_change_since on club_change (club_id, version);
call protect_club_table('club_change');

-- For a table that says who or what is free: no way of writing to it can leave a cache stale.
-- `subject` is an expression over its columns.
create procedure track_changes(name regclass, subject text) language plpgsql as $$
declare
  event text;
begin
  execute format($function$
    create function track_%s() returns trigger language plpgsql as $body$
    begin
      with bumped as (
        update club_version set version = version + 1
        where club_id = any (array(select distinct club_id from changed))
        returning club_id, version
      )
      insert into club_change
      select distinct club_id, (%s)::text, version from changed join bumped using (club_id)
      on conflict (club_id, subject) do update set version = excluded.version;
      return null;
    end $body$ $function$, name, subject);
  foreach event in array array['insert', 'update', 'delete'] loop
    execute format(
      'create trigger bump_on_%s after %1$s on %s referencing %s table as changed
       for each statement execute function track_%2$s()',
      event, name, case event when 'delete' then 'old' else 'new' end);
  end loop;
end $$;

-- Limits the rest of the transaction to one club, as the restricted role.
create function enter_club(entered uuid, take_lock boolean)
returns table (zone text, version bigint) language plpgsql as $$
begin
  perform set_config('role', 'clubmatch_member', true),
          set_config('clubmatch.club_id', entered::text, true);
  if take_lock then
    perform from club_version for no key update;
  end if;
  return query select club.zone, club_version.version from club, club_version;
end $$;

create table interest_request (
  id uuid primary key default gen_random_uuid(),
  club_name text not null,
  city text not null,
  email text not null,
  created_at timestamptz not null
);
call protect_system_table('interest_request');
