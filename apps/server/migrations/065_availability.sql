-- A member's usual week: seven masks of 32 half hours from 07:00, Monday first.
create table availability_week (
  club_id uuid not null default current_club(),
  member_id uuid not null,
  sport sport not null,
  days integer[] not null check (cardinality(days) = 7),
  -- The ids of the latest edits, so that a late repeat cannot undo a newer one.
  recent_changes uuid[] not null default '{}',
  primary key (club_id, member_id, sport),
  foreign key (club_id, member_id) references member
);
call protect_club_table('availability_week');
call track_changes('availability_week', 'member_id');

create table availability_exception (
  club_id uuid not null default current_club(),
  member_id uuid not null,
  id uuid not null,
  -- Null for every sport.
  sport sport,
  available boolean not null,
  first_date date not null,
  last_date date not null,
  from_minute integer not null,
  to_minute integer not null,
  primary key (club_id, member_id, id),
  foreign key (club_id, member_id) references member,
  constraint exception_in_order check (first_date <= last_date and from_minute < to_minute)
);
create index availability_exception_by_end on availability_exception (club_id, last_date);
call protect_club_table('availability_exception');
call track_changes('availability_exception', 'member_id');
