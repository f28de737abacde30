-- Reaching the people on a club's list who have not registered.

create table invitation_setting (
  club_id uuid primary key default current_club() references club,
  -- Whether members may invite listed clubmates by name. Null until an admin has chosen.
  members_may_invite boolean,
  -- The language of the club's invitation, and the admin's own words in it.
  language language not null default 'nl',
  note text not null default ''
);
call protect_club_table('invitation_setting');

-- The club's invitation to one entry, and later its one reminder. Entries that wait with the same
-- address get one mail together.
create table club_invitation (
  club_id uuid not null default current_club(),
  federation_no text not null,
  -- The hash of the address. An entry with another address can be invited again.
  address bytea not null,
  is_reminder boolean not null default false,
  -- 'unsure': the mail server got the whole mail and did not answer, so it is not sent again.
  -- 'refused' is about the address, and 'failed' about the mail server.
  state text not null check (state in ('waiting', 'unsure', 'sent', 'refused', 'failed')),
  due_at timestamptz not null,
  tries integer not null default 0,
  tried_at timestamptz,
  primary key (club_id, federation_no),
  foreign key (club_id, federation_no) references list_entry on delete cascade
);
create index club_invitation_due on club_invitation (due_at, federation_no) where state = 'waiting';
create index club_invitation_by_address on club_invitation (club_id, address);
call protect_club_table('club_invitation');

-- The hash of an address whose reader said "never again". It outlives the entries that have it.
create table invitation_stop (
  club_id uuid not null default current_club() references club,
  address bytea not null,
  primary key (club_id, address)
);
call protect_club_table('invitation_stop');

-- A member invites a listed clubmate to a game, or to a challenge that is sent once they say yes.
create table play_invite (
  club_id uuid not null default current_club(),
  id uuid not null,
  member_id uuid not null,
  federation_no text not null,
  game_id uuid,
  sport sport not null,
  -- Without a game: the id, moments and note of the challenge to be.
  challenge_id uuid not null default gen_random_uuid(),
  moments jsonb not null default '[]',
  note text not null default '',
  status text not null default 'open' check (status in ('open', 'accepted', 'declined', 'withdrawn')),
  created_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (club_id, id),
  foreign key (club_id, member_id) references member,
  foreign key (club_id, federation_no) references list_entry on delete cascade,
  foreign key (club_id, game_id) references game on delete cascade
);
create index play_invite_of_member on play_invite (club_id, member_id);
create index play_invite_to_entry on play_invite (club_id, federation_no);
call protect_club_table('play_invite');

-- A link in a mail to somebody who has not registered. Only the hash of its token is kept.
create table personal_link (
  hash bytea primary key,
  club_id uuid not null default current_club(),
  federation_no text not null,
  purpose text not null check (purpose in ('join', 'stop-invitations')),
  -- The hash of the address that it was mailed to.
  address bytea not null,
  language language not null,
  play_invite_id uuid,
  -- Whoever got the number afterwards. From then on the link registers nobody.
  member_id uuid,
  created_at timestamptz not null,
  foreign key (club_id, federation_no) references list_entry on delete cascade,
  foreign key (club_id, play_invite_id) references play_invite on delete cascade,
  foreign key (club_id, member_id) references member
);
create index personal_link_of_entry on personal_link (club_id, federation_no);
call protect_club_table('personal_link');
