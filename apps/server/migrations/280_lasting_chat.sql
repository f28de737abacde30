-- A group and a club evening have a lasting chat, under their own name. A block does not hide such
-- a chat: it hides the messages of each of the two from the other.
alter domain subject_kind drop constraint subject_kind_check;
alter domain subject_kind add constraint subject_kind_check
  check (value in ('challenge', 'match', 'post', 'game', 'group', 'evening'));
alter table thread add title text,
  add lasting boolean not null generated always as (subject_kind in ('group', 'evening')) stored;

call announce_changes('thread', 'threads', 'participants_of(club_id, id)',
  columns => 'club_id, id, subject_kind, subject_id, sport, starts_at, title');
