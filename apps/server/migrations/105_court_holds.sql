-- A match's claim on one court. It has a row even when it got none, since it will still need one.
create table court_hold (
  club_id uuid not null default current_club(),
  match_id uuid not null,
  sport sport not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  court_id uuid,
  -- A player has recorded that they booked this court.
  booked boolean not null default false,
  -- Without a court: until when we know that none is free.
  full_until timestamptz,
  primary key (club_id, match_id),
  foreign key (club_id, match_id) references match,
  constraint held_court foreign key (club_id, court_id) references court deferrable,
  check (court_id is not null or not booked),
  -- Deferrable, so that one statement can move several holds past each other.
  constraint one_match_per_court exclude using gist (
    club_id with =, court_id with =, tstzrange(starts_at, ends_at) with &&
  ) where (court_id is not null) deferrable
);
create index court_hold_by_end on court_hold (club_id, ends_at);
create index court_hold_by_court on court_hold (club_id, court_id);
call protect_club_table('court_hold');
call track_changes('court_hold', '''courts''');
