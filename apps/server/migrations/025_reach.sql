-- Who may see and meet whom.

-- A block is against the list entry, so that registering again does not escape it.
create table block (
  club_id uuid not null default current_club(),
  blocker_id uuid not null,
  blocked_no text not null,
  primary key (club_id, blocker_id, blocked_no),
  foreign key (club_id, blocker_id) references member,
  foreign key (club_id, blocked_no) references list_entry
);
create index block_against on block (club_id, blocked_no);
call protect_club_table('block');
call track_changes('block', 'blocker_id');

-- Whom a member has blocked, and who has blocked them. Former holders of a number count, or
-- releasing it would bring back the chats that a block had put away.
create function blocked_with(one uuid) returns uuid[] language plpgsql stable as $$
begin
  return array(
    select unnest(array(select id from member where federation_no = blocked_no))
    from block where blocker_id = one
    union
    select blocker_id from block
    where blocked_no = (select federation_no from member where id = one));
end $$;

-- Two members can meet if they share a circle. Bit 1 is the whole club, and bit 2 its juniors.
create function circles_of(birth_date date, consent consent, today date) returns integer
  language sql immutable parallel safe
  return case
    when birth_date is null or birth_date <= today - interval '16 years' then 1
    when consent = 'everyone' then 3
    when consent = 'juniors' then 2
    else 0
  end;
