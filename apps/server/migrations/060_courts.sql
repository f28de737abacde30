create table court (
  club_id uuid not null default current_club() references club,
  id uuid not null default gen_random_uuid(),
  name text not null,
  sport sport not null,
  -- Minutes since the club's midnight.
  opens integer not null,
  closes integer not null,
  primary key (club_id, id),
  check (0 <= opens and opens < closes and closes <= 1440)
);
create unique index court_name_once on court (club_id, lower(name));
call protect_club_table('court');
call track_changes('court', '''courts''');

-- Courts that share their ground. A link is stored in both directions.
create table court_link (
  club_id uuid not null default current_club(),
  court_id uuid not null,
  linked_id uuid not null,
  primary key (club_id, court_id, linked_id),
  constraint linked_court foreign key (club_id, linked_id) references court on delete cascade,
  foreign key (club_id, court_id) references court on delete cascade,
  check (court_id <> linked_id)
);
call protect_club_table('court_link');
call track_changes('court_link', '''courts''');

create domain booking_source as text check (value in ('manual', 'import', 'feed'));

-- The club's own bookings. They may overlap each other and holds.
create table court_booking (
  club_id uuid not null default current_club(),
  id uuid not null default gen_random_uuid(),
  court_id uuid not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  source booking_source not null,
  -- Shared by all the courts and weeks of one manual entry.
  entry_id uuid,
  note text not null default '',
  primary key (club_id, id),
  constraint booked_court foreign key (club_id, court_id) references court on delete cascade,
  check (starts_at < ends_at)
);
create index court_booking_by_end on court_booking (club_id, ends_at, starts_at);
create index court_booking_by_court on court_booking (club_id, court_id, ends_at);
create index court_booking_by_entry on court_booking (club_id, entry_id) where entry_id is not null;
call protect_club_table('court_booking');
call track_changes('court_booking', '''courts''');

-- When a source last vouched for a court's bookings, or had a row for it that could not be read.
create table court_coverage (
  club_id uuid not null default current_club(),
  id uuid not null default gen_random_uuid(),
  court_id uuid not null,
  source booking_source not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  readable boolean not null,
  noted_at timestamptz not null,
  primary key (club_id, id),
  foreign key (club_id, court_id) references court on delete cascade,
  check (starts_at < ends_at)
);
call protect_club_table('court_coverage');
call track_changes('court_coverage', '''courts''');

-- A lesson entered for 19:00 stays at 19:00 when the club's zone is corrected. Files and feeds were
-- read in the old zone, so no court is known until they are read again.
create function follow_zone() returns trigger language plpgsql as $$
begin
  update court_booking set starts_at = timezone(new.zone, timezone(old.zone, starts_at)),
    ends_at = timezone(new.zone, timezone(old.zone, starts_at)) + (ends_at - starts_at)
  where club_id = new.id and source = 'manual';
  update court_coverage set noted_at = 'epoch' where club_id = new.id;
  return null;
end $$;
create trigger follow_zone after update of zone on club
  for each row when (old.zone <> new.zone) execute function follow_zone();
