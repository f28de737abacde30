-- Who gets in: unconfirmed members, the club's invitation, households, and what a block hides.

-- False for somebody who registered with a federation number alone, until a claim code, the club's
-- invitation or an admin shows that the number is theirs.
alter table member add confirmed boolean not null default true;
create index member_unconfirmed on member (club_id, created_at) where not confirmed and ended_at is null;

create or replace view active_member with (security_invoker) as
select member.club_id, member.id, member.account_id, member.display_name, member.photo_id,
       member.language, member.hidden, list_entry.is_admin, list_entry.birth_date, member.consent
from member join list_entry using (club_id, federation_no)
where member.ended_at is null and member.confirmed and list_entry.active and not list_entry.suspended;

-- The secret in the club's invitation link. Admins must be able to show it again, so it is no hash.
alter table club add invitation text not null default replace(gen_random_uuid()::text, '-', '');

-- A household is one account with several members of a club.
drop index member_of_club_once;
-- The member that a new sign-in opens.
alter table account add last_member_id uuid;

-- A new code by mail leaves the earlier ones good.
alter table claim_code drop constraint claim_code_pkey,
  add primary key (club_id, federation_no, mailed_to, hash);

-- The name that the member had when they were blocked. Null once their membership has ended.
alter table block add blocked_name text;
set local role clubmatch_system;
update block set blocked_name = member.display_name from member
where (member.club_id, member.federation_no) = (block.club_id, block.blocked_no)
  and member.ended_at is null;
reset role;

-- Every pair of members that a block keeps apart, in both directions. Former holders of a number
-- count, or releasing it would bring back the chats that a block had put away.
create view kept_apart with (security_invoker) as
select block.club_id, blocker_id as member_id, member.id as other_id
from block join member on (member.club_id, federation_no) = (block.club_id, blocked_no)
union all
select block.club_id, member.id, blocker_id
from block join member on (member.club_id, federation_no) = (block.club_id, blocked_no);
grant select on kept_apart to clubmatch_member, clubmatch_system;

create or replace function blocked_with(one uuid) returns uuid[] language plpgsql stable as $$
begin
  return array(select distinct other_id from kept_apart where member_id = one);
end $$;

-- The start of every member's request, in one round trip. It answers nothing for an ended
-- session, and reads the membership after taking the lock, so that it cannot be out of date.
drop function admit;
create function admit(session_id uuid, take_lock boolean)
returns table (
  account_id uuid, club_id uuid, member_id uuid, zone text, version bigint,
  active boolean, confirmed boolean, is_admin boolean, language text, blocked_ids text[]
) language plpgsql as $$
begin
  perform set_config('role', 'clubmatch_system', true);
  select session.account_id, session.club_id, session.member_id into account_id, club_id, member_id
  from session where session.id = session_id;
  if not found then
    return;
  end if;
  select entered.zone, entered.version into zone, version from enter_club(club_id, take_lock) entered;
  select member.confirmed, member.confirmed and entry.is_admin, member.language
  into confirmed, is_admin, language
  from member join list_entry entry using (federation_no), club
  where member.id = member_id and member.ended_at is null
    and entry.active and not entry.suspended and club.affiliated;
  active := found;
  blocked_ids := blocked_with(member_id);
  return next;
end $$;

-- Whatever may end somebody's access makes every server process check its open sockets again.
alter function doubt_session rename to recheck_session_access;
alter function doubt_club rename to recheck_club_access;
alter trigger doubt on session rename to recheck_access;
alter trigger doubt on list_entry rename to recheck_access;
alter trigger doubt on member rename to recheck_access;
alter trigger doubt on club rename to recheck_access;

create or replace function recheck_session_access() returns trigger language plpgsql as $$
begin
  perform pg_notify('clubmatch_live',
    json_build_object('type', 'recheckAccess', 'clubId', old.club_id, 'sessionId', old.id)::text);
  return null;
end $$;

-- Its argument names the column with the club's id. Postgres sends equal payloads once per transaction.
create or replace function recheck_club_access() returns trigger language plpgsql as $$
begin
  perform pg_notify('clubmatch_live',
    json_build_object('type', 'recheckAccess', 'clubId', to_jsonb(old) -> tg_argv[0])::text);
  return null;
end $$;
