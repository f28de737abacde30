-- An account holds credentials and belongs to no club. A member is one claimed entry on one
-- club's list.

create table account (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  password_hash text not null,
  rules_accepted_at timestamptz,
  created_at timestamptz not null
);
call protect_system_table('account');

create table list_entry (
  club_id uuid not null default current_club() references club,
  federation_no text not null check (federation_no ~ '^[0-9]{8}$'),
  full_name text not null,
  email text,
  birth_date date,
  active boolean not null default true,
  -- On the entry, so that a club can name an admin who has yet to register.
  is_admin boolean not null default false,
  -- An admin took the number from whoever had claimed it, so the next claim needs a code.
  released boolean not null default false,
  -- On the entry, so that registering again does not escape it.
  suspended boolean not null default false,
  primary key (club_id, federation_no)
);
create index list_entry_by_active on list_entry (club_id, active);
create index list_entry_by_number on list_entry (federation_no);
call protect_club_table('list_entry');
call track_changes('list_entry', '''everyone''');

create domain consent as text check (value in ('juniors', 'everyone'));

create table member (
  club_id uuid not null default current_club(),
  id uuid not null default gen_random_uuid(),
  account_id uuid references account,
  federation_no text not null,
  -- Null once the membership has ended: a former member.
  display_name text,
  photo_id uuid,
  language language not null,
  hidden boolean not null default false,
  -- Whom a junior's guardian lets them meet.
  consent consent,
  claimed_with_code boolean not null default false,
  created_at timestamptz not null,
  -- The row outlives the membership, because past matches point at it.
  ended_at timestamptz,
  primary key (club_id, id),
  constraint claimed_entry foreign key (club_id, federation_no) references list_entry,
  check (ended_at is not null or (account_id is not null and display_name is not null))
);
create unique index member_claims_entry on member (club_id, federation_no) include (created_at)
  where ended_at is null;
create unique index member_of_club_once on member (account_id, club_id) where ended_at is null;
create index member_by_entry on member (club_id, federation_no);
create index member_by_account on member (account_id);
call protect_club_table('member');
call track_changes('member', 'id');

-- The members who may use the app, and be found, challenged and invited.
create view active_member with (security_invoker) as
select member.club_id, member.id, member.account_id, member.display_name, member.photo_id,
       member.language, member.hidden, list_entry.is_admin, list_entry.birth_date, member.consent
from member join list_entry using (club_id, federation_no)
where member.ended_at is null and list_entry.active and not list_entry.suspended;
grant select on active_member to clubmatch_member, clubmatch_system;

create table sport_profile (
  club_id uuid not null default current_club(),
  member_id uuid not null,
  sport sport not null,
  self_level integer not null check (self_level between 1 and 5),
  -- False for a sport that was dropped, which keeps its history.
  playing boolean not null default true,
  primary key (club_id, member_id, sport),
  foreign key (club_id, member_id) references member
);
call protect_club_table('sport_profile');
call track_changes('sport_profile', 'member_id');

-- A new picture gets a new id, so a copy of one never goes stale.
create table photo (
  club_id uuid not null default current_club(),
  id uuid not null default gen_random_uuid(),
  member_id uuid not null,
  jpeg bytea not null,
  primary key (club_id, id),
  unique (club_id, member_id),
  foreign key (club_id, member_id) references member
);
call protect_club_table('photo');

create table admin_action (
  club_id uuid not null default current_club() references club,
  id bigint generated always as identity,
  -- Null for the operator.
  admin_id uuid,
  action text not null,
  details text not null,
  created_at timestamptz not null,
  primary key (club_id, id),
  foreign key (club_id, admin_id) references member
);
call protect_club_table('admin_action');

-- One sign-in on one device.
create table session (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references account on delete cascade,
  club_id uuid not null,
  member_id uuid not null,
  -- Such as 'Firefox, Windows'. Null for the phone app.
  browser text,
  created_at timestamptz not null,
  foreign key (club_id, member_id) references member
);
create index session_by_account on session (account_id);
call protect_system_table('session');

-- The start of every member's request, in one round trip. It answers nothing for an ended
-- session, and reads the membership after taking the lock, so that it cannot be out of date.
create function admit(session_id uuid, take_lock boolean)
returns table (
  account_id uuid, club_id uuid, member_id uuid, zone text, version bigint,
  active boolean, is_admin boolean
) language plpgsql as $$
begin
  perform set_config('role', 'clubmatch_system', true);
  select session.account_id, session.club_id, session.member_id into account_id, club_id, member_id
  from session where session.id = session_id;
  if not found then
    return;
  end if;
  select entered.zone, entered.version into zone, version from enter_club(club_id, take_lock) entered;
  select active_member.is_admin into is_admin
  from active_member, club where active_member.id = member_id and club.affiliated;
  active := found;
  return next;
end $$;
