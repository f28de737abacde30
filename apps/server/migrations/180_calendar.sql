-- The private address at which a member's calendar app reads their matches.
create table calendar_link (
  club_id uuid not null default current_club(),
  member_id uuid not null,
  token_hash bytea not null unique,
  created_at timestamptz not null,
  primary key (club_id, member_id),
  foreign key (club_id, member_id) references member
);
call protect_club_table('calendar_link');

-- A calendar ignores a changed event unless its SEQUENCE rises. Triggers count the changes, so
-- that no way of changing a match can forget to.
alter table match add revision integer not null default 0;

create function revise_match() returns trigger language plpgsql as $$
begin
  new.revision := old.revision + 1;
  return new;
end $$;

create trigger revise before update on match for each row
  when ((old.starts_at, old.ends_at, old.status) <> (new.starts_at, new.ends_at, new.status))
  execute function revise_match();

create function revise_its_match() returns trigger language plpgsql as $$
begin
  update match set revision = revision + 1 where club_id = old.club_id and id = old.match_id;
  return null;
end $$;

create trigger revise after delete or update of member_id, side, dropped_out on match_player
  for each row execute function revise_its_match();

-- A court that is only held is not in the event.
create trigger revise after update of court_id, booked on court_hold for each row
  when (old.booked or new.booked) execute function revise_its_match();

-- Who has been reminded of which start, so that a moved match and a substitute get their own.
create table match_reminder (
  club_id uuid not null default current_club() references club,
  match_id uuid not null,
  member_id uuid not null,
  starts_at timestamptz not null,
  primary key (club_id, match_id, member_id, starts_at)
);
create index match_reminder_by_start on match_reminder (starts_at);
call protect_club_table('match_reminder');

create index match_player_to_remind on match_player (starts_at) where status = 'scheduled';
