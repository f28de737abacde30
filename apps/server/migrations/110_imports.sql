-- What a name in a club's files and feed stands for: a row per court, or one row without a court
-- for a name whose bookings are ignored.
create table court_alias (
  club_id uuid not null default current_club() references club,
  name_key text not null,
  court_id uuid,
  unique nulls not distinct (club_id, name_key, court_id),
  constraint aliased_court foreign key (club_id, court_id) references court on delete cascade
);
call protect_club_table('court_alias');

create table booking_feed (
  club_id uuid primary key default current_club() references club,
  url text not null,
  due_at timestamptz not null,
  tried_at timestamptz,
  -- Why the last try failed.
  failure jsonb,
  synced_at timestamptz,
  -- What the last sync that succeeded found: its bookings, court names and problems.
  summary jsonb
);
create index booking_feed_due on booking_feed (due_at);
call protect_club_table('booking_feed');
