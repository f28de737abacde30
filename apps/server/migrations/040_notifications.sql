create domain notice_kind as text check (value in (
  'challenges', 'matches', 'reminders', 'messages', 'results', 'duos', 'games'));

create table muted_notice (
  club_id uuid not null default current_club(),
  member_id uuid not null,
  kind notice_kind not null,
  primary key (club_id, member_id, kind),
  foreign key (club_id, member_id) references member
);
call protect_club_table('muted_notice');

-- A device belongs to one sign-in, so its pushes end with that sign-in, and whoever registers it
-- next takes it over, from any club.
create table push_device (
  -- An Expo push token, or the endpoint of a Web Push subscription.
  address text primary key,
  session_id uuid not null unique references session on delete cascade,
  -- A browser's encryption keys. Null for a phone.
  p256dh text,
  auth text,
  check ((p256dh is null) = (auth is null))
);
create index session_of_member on session (club_id, member_id);
call protect_system_table('push_device');
