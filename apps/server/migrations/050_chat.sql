create domain subject_kind as text check (value in ('challenge', 'match', 'post', 'game'));

-- Challenges, matches and posts point at their thread. It keeps a copy of what it is about, so
-- that the list of conversations needs none of them.
create table thread (
  club_id uuid not null default current_club() references club,
  id uuid not null default gen_random_uuid(),
  subject_kind subject_kind not null,
  subject_id uuid not null,
  sport sport not null,
  starts_at timestamptz,
  -- Messages are numbered from 1 without gaps, under this row's lock.
  last_seq integer not null default 0,
  primary key (club_id, id)
);
call protect_club_table('thread');

create table participant (
  club_id uuid not null default current_club(),
  thread_id uuid not null,
  member_id uuid not null,
  read_seq integer not null default 0,
  -- These two are kept here so that badges and the list cost the same however long the history.
  unread integer not null default 0,
  last_message_at timestamptz,
  primary key (club_id, thread_id, member_id),
  foreign key (club_id, thread_id) references thread on delete cascade,
  foreign key (club_id, member_id) references member
);
create index participant_conversations on participant (club_id, member_id, last_message_at, thread_id)
  where last_message_at is not null;
create index participant_unread on participant (club_id, member_id) where unread > 0;
call protect_club_table('participant');

create table message (
  club_id uuid not null default current_club(),
  thread_id uuid not null,
  seq integer not null,
  -- Made by the sender's app, which makes a repeated send one message.
  id uuid not null,
  sender_id uuid not null,
  -- Null once erased. The row stays, so that the numbering keeps no gaps.
  body text check (body <> ''),
  sent_at timestamptz not null,
  primary key (club_id, thread_id, seq),
  unique (club_id, sender_id, id),
  foreign key (club_id, thread_id) references thread on delete cascade,
  foreign key (club_id, sender_id) references member
);
call protect_club_table('message');
