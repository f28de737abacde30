-- A word from the club, such as "Courts closed: frost". The admin log says who posted it.
create table announcement (
  club_id uuid not null default current_club() references club,
  id uuid not null,
  -- Null for the whole club.
  sport sport,
  text text not null,
  -- The last day on which it is pinned in the Feed.
  pinned_until date not null,
  created_at timestamptz not null,
  primary key (club_id, id)
);
call protect_club_table('announcement');

alter domain notice_kind drop constraint notice_kind_check;
alter domain notice_kind add constraint notice_kind_check check (value in (
  'challenges', 'matches', 'reminders', 'messages', 'results', 'duos', 'games', 'announcements'));
