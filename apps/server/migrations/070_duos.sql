-- One row per pair and sport, for good: the same pair, formed again, resumes its rating.
create table duo (
  club_id uuid not null default current_club(),
  id uuid not null default gen_random_uuid(),
  sport sport not null,
  member_a uuid not null,
  member_b uuid not null,
  primary key (club_id, id),
  unique (club_id, id, sport),
  unique (club_id, member_a, member_b, sport),
  check (member_a < member_b),
  foreign key (club_id, member_a) references member,
  foreign key (club_id, member_b) references member
);
create index duo_by_second_member on duo (club_id, member_b);
call protect_club_table('duo');

-- A duo is active while it has its two rows here. The key allows one active duo per sport.
create table duo_member (
  club_id uuid not null default current_club(),
  member_id uuid not null,
  sport sport not null,
  duo_id uuid not null,
  constraint one_duo_per_sport primary key (club_id, member_id, sport),
  foreign key (club_id, member_id) references member,
  foreign key (club_id, duo_id, sport) references duo (club_id, id, sport)
);
create index duo_member_by_duo on duo_member (club_id, duo_id);
call protect_club_table('duo_member');
call track_changes('duo_member', 'member_id');

-- Expiry is no status: a pending invite reads as expired on time.
create domain invitation_status as text
  check (value in ('pending', 'accepted', 'declined', 'withdrawn'));

create table duo_invite (
  club_id uuid not null default current_club(),
  id uuid not null,
  sport sport not null,
  inviter_id uuid not null,
  invitee_id uuid not null,
  status invitation_status not null default 'pending',
  expires_at timestamptz not null,
  primary key (club_id, id),
  foreign key (club_id, inviter_id) references member,
  foreign key (club_id, invitee_id) references member,
  check (inviter_id <> invitee_id)
);
create index duo_invite_sent on duo_invite (club_id, inviter_id, expires_at);
create index duo_invite_received on duo_invite (club_id, invitee_id, expires_at);
call protect_club_table('duo_invite');
