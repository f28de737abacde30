-- Nobody learns that they are somebody's favourite.
create table favourite (
  club_id uuid not null default current_club(),
  member_id uuid not null,
  favourite_id uuid not null,
  primary key (club_id, member_id, favourite_id),
  foreign key (club_id, member_id) references member,
  foreign key (club_id, favourite_id) references member,
  check (member_id <> favourite_id)
);
create index favourite_of_others on favourite (club_id, favourite_id);
call protect_club_table('favourite');
call announce_changes('favourite', 'profile', 'array[member_id]');

-- A direct chat is between two members and about nothing else, so it has no sport. Its subject id
-- is made from their two ids, which keeps it to one chat a pair.
alter domain subject_kind drop constraint subject_kind_check;
alter domain subject_kind add constraint subject_kind_check
  check (value in ('challenge', 'match', 'post', 'game', 'group', 'evening', 'direct'));
alter table thread alter sport drop not null,
  add check ((sport is null) = (subject_kind = 'direct'));
create unique index direct_thread_once on thread (club_id, subject_id) where subject_kind = 'direct';

-- Those who have switched direct messages off.
create table direct_messages_off (
  club_id uuid not null default current_club(),
  member_id uuid not null,
  primary key (club_id, member_id),
  foreign key (club_id, member_id) references member
);
call protect_club_table('direct_messages_off');
call announce_changes('direct_messages_off', 'profile', 'array[member_id]');
call announce_changes('direct_messages_off', 'people', about => 'array[member_id]');
