-- Expiry is no status: a pending challenge reads as expired once its last moment has started.
create table challenge (
  club_id uuid not null default current_club(),
  id uuid not null,
  sport sport not null,
  -- 'singles' or 'duo'. Each side is the holder of such a rating: a member or a duo.
  ranking ranking not null,
  sender_id uuid not null,
  challenger_id uuid not null,
  recipient_id uuid not null,
  moments jsonb not null,
  -- Other times that the recipient offered. The first moments stand beside them.
  counter_moments jsonb not null default '[]',
  note text not null,
  status invitation_status not null default 'pending',
  thread_id uuid not null,
  match_id uuid,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (club_id, id),
  unique (club_id, match_id),
  foreign key (club_id, sender_id) references member,
  foreign key (club_id, challenger_id, sport, ranking) references rating,
  foreign key (club_id, recipient_id, sport, ranking) references rating,
  foreign key (club_id, thread_id) references thread,
  foreign key (club_id, match_id) references match,
  check (challenger_id <> recipient_id),
  check ((status = 'accepted') = (match_id is not null))
);
create index challenge_sent on challenge (club_id, challenger_id, expires_at);
create index challenge_received on challenge (club_id, recipient_id, expires_at);
create index challenge_by_sender on challenge (club_id, sender_id);
call protect_club_table('challenge');
