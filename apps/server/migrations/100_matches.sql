create domain match_format as text check (value in ('singles', 'doubles'));
create domain side as text check (value in ('a', 'b'));
create domain match_status as text check (value in (
  'scheduled', 'cancelled', 'not_played', 'awaiting_confirmation', 'confirmed', 'disputed', 'void'));

create table match (
  club_id uuid not null default current_club() references club,
  id uuid not null default gen_random_uuid(),
  sport sport not null,
  format match_format not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  status match_status not null default 'scheduled',
  thread_id uuid,
  called_off_by uuid,
  -- Another time that a player suggested. The match stands until the other side agrees.
  proposed_start timestamptz,
  proposed_by uuid,
  created_at timestamptz not null,
  primary key (club_id, id),
  foreign key (club_id, thread_id) references thread,
  foreign key (club_id, called_off_by) references member,
  foreign key (club_id, proposed_by) references member,
  unique (club_id, id, starts_at, ends_at, status),
  check (starts_at < ends_at),
  check (sport <> 'padel' or format = 'doubles')
);
create index match_played on match (club_id, starts_at)
  where status not in ('cancelled', 'not_played', 'void');
call protect_club_table('match');

-- A row per player makes singles, duos and four individuals one thing. The foreign key keeps the
-- match's time and status here, where one constraint keeps a player out of overlapping matches.
create table match_player (
  club_id uuid not null default current_club(),
  match_id uuid not null,
  member_id uuid not null,
  side side not null,
  duo_id uuid,
  -- They keep the seat until a substitute takes it, so that a match always has all its players.
  dropped_out boolean not null default false,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  status match_status not null default 'scheduled',
  primary key (club_id, match_id, member_id),
  foreign key (club_id, match_id, starts_at, ends_at, status)
    references match (club_id, id, starts_at, ends_at, status) on update cascade,
  foreign key (club_id, member_id) references member,
  foreign key (club_id, duo_id) references duo,
  constraint one_match_at_a_time exclude using gist (
    club_id with =, member_id with =, tstzrange(starts_at, ends_at) with &&
  ) where (status not in ('cancelled', 'not_played', 'void'))
);
create index match_player_by_member on match_player (club_id, member_id, starts_at);
create index match_player_scheduled on match_player (club_id, ends_at) where status = 'scheduled';
call protect_club_table('match_player');
call track_changes('match_player', 'member_id');
