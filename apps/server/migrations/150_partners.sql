-- A member's post on the partner board: one for each sport, closed and opened again as they like.
create table partner_post (
  club_id uuid not null default current_club(),
  id uuid not null default gen_random_uuid(),
  member_id uuid not null,
  sport sport not null,
  weekdays integer[] not null,
  level integer not null check (level between 1 and 5),
  body text not null,
  active boolean not null default true,
  posted_at timestamptz not null,
  primary key (club_id, id),
  unique (club_id, member_id, sport),
  foreign key (club_id, member_id) references member
);
create index partner_post_on_board on partner_post (club_id, sport) where active;
call protect_club_table('partner_post');

create table post_reply (
  club_id uuid not null default current_club(),
  post_id uuid not null,
  member_id uuid not null,
  thread_id uuid not null,
  primary key (club_id, post_id, member_id),
  foreign key (club_id, post_id) references partner_post on delete cascade,
  foreign key (club_id, member_id) references member,
  foreign key (club_id, thread_id) references thread
);
call protect_club_table('post_reply');
