-- Expiry is no status: a pending challenge reads as expired once its last moment has started.
create domain challenge_status as text check (value in ('pending', 'accepted', 'declined', 'withdrawn'));

create table challenge (
  club_id uuid not null default current_club(),
  id uuid not null,
  sport sport not null,
  challenger_id uuid not null,
  recipient_id uuid not null,
  moments jsonb not null,
  note text not null,
  status challenge_status not null default 'pending',
  thread_id uuid not null,
  match_id uuid,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (club_id, id),
  unique (club_id, match_id),
  foreign key (club_id, challenger_id) references member,
  foreign key (club_id, recipient_id) references member,
  foreign key (club_id, thread_id) references thread,
  foreign key (club_id, match_id) references match,
  check (challenger_id <> recipient_id),
  check ((status = 'accepted') = (match_id is not null))
);
create index challenge_sent on challenge (club_id, challenger_id, expires_at);
create index challenge_received on challenge (club_id, recipient_id, expires_at);
call protect_club_table('challenge');
