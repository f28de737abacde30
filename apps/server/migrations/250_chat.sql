alter domain subject_kind drop constraint subject_kind_check;
alter domain subject_kind add constraint subject_kind_check
  check (value in ('challenge', 'match', 'post', 'game', 'group', 'evening', 'direct'));

-- A group and a club evening have a lasting chat, under their own name. A block does not hide such
-- a chat: it hides the messages of each of the two from the other.
alter table thread add title text,
  add lasting boolean not null generated always as (subject_kind in ('group', 'evening')) stored;

-- A direct chat is between two members and about nothing else, so it has no sport. Its subject id
-- is made from their two ids, which keeps it to one chat a pair.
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
