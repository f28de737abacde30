-- A series repeats a game. It is a standing group or a club evening.
create domain series_kind as text check (value in ('group', 'evening'));
create domain series_state as text check (value in ('running', 'paused', 'ended'));

create table series (
  club_id uuid not null default current_club() references club,
  id uuid not null,
  kind series_kind not null,
  name text not null,
  sport sport not null,
  format match_format not null,
  state series_state not null default 'running',
  -- The plan for the dates that are still to be made. Each date keeps its own copy.
  first_date date not null,
  last_date date,
  -- Null for a single date.
  every_weeks integer check (every_weeks > 0),
  -- On the club's clock.
  start_minute integer not null,
  minutes integer not null,
  courts integer not null,
  court_ids uuid[] not null,
  places integer not null,
  lowest_level double precision not null,
  highest_level double precision not null,
  rated boolean not null,
  thread_id uuid not null,
  started_by uuid not null,
  dates_made_at timestamptz not null,
  primary key (club_id, id),
  foreign key (club_id, thread_id) references thread,
  foreign key (club_id, started_by) references member,
  constraint series_levels check (lowest_level <= highest_level)
);
call protect_club_table('series');

create table series_organiser (
  club_id uuid not null default current_club(),
  series_id uuid not null,
  member_id uuid not null,
  primary key (club_id, series_id, member_id),
  foreign key (club_id, series_id) references series,
  foreign key (club_id, member_id) references member
);
create index series_organiser_by_member on series_organiser (club_id, member_id);
call protect_club_table('series_organiser');

-- A date of a series is a game with any number of places. It has no chat of its own and never
-- becomes a match: a group hands each court to an ordinary game, which points back with `date_id`.
alter table game
  add series_id uuid,
  add series_kind series_kind,
  -- The day for which the series made it, also after a move. Null once it was taken out.
  add series_date date,
  -- It is off only because its series is paused, and comes back when the series resumes.
  add paused boolean not null default false,
  add places integer,
  add courts integer,
  add court_ids uuid[] not null default '{}',
  add date_id uuid,
  -- Its players have said that they will play even if a seat stays empty.
  add plays_short boolean not null default false,
  add foreign key (club_id, series_id) references series,
  add foreign key (club_id, date_id) references game,
  add constraint one_game_a_date unique (club_id, series_id, series_date),
  add constraint date_is_whole check (num_nulls(series_id, series_kind, places, courts) in (0, 4));
create index game_by_date on game (club_id, date_id) where date_id is not null;
