-- What one member is told. The inbox, push and mail read these rows, and word them when they
-- deliver. A row holds no name and nothing that a member wrote.
create table notice (
  club_id uuid not null default current_club(),
  id uuid not null default gen_random_uuid(),
  -- Orders the notices that were made in the same instant.
  seq bigint generated always as identity,
  member_id uuid not null,
  -- The name of its declaration, such as 'challenge.declined'.
  type text not null,
  subject_kind text,
  subject_id uuid,
  actor_id uuid,
  -- The start of the plan that it is about.
  starts_at timestamptz,
  details jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz,
  -- When it is due to be mailed. Null once that has been decided, and on a server without mail.
  mail_at timestamptz,
  primary key (club_id, id),
  foreign key (club_id, member_id) references member,
  foreign key (club_id, actor_id) references member,
  check ((subject_kind is null) = (subject_id is null))
);
create index notice_of_member on notice (club_id, member_id, seq);
create index notice_unread on notice (club_id, member_id) where read_at is null;
create index notice_about on notice (club_id, subject_id);
create index notice_to_mail on notice (club_id, member_id, mail_at) where mail_at is not null;
call protect_club_table('notice');

-- For telling of what expired unanswered.
create index challenge_expiring on challenge (expires_at) where status = 'pending';
create index duo_invite_expiring on duo_invite (expires_at) where status = 'pending';

-- Jobs name a device by this id, so that no job holds its address.
alter table push_device add id uuid not null unique default gen_random_uuid();

-- The first release queued a push with its words. Each becomes a notice that is only pushed, and
-- its job goes on from where it was: a first try, a later one, or the wait for a receipt.
set local role clubmatch_system;
with queued as (
  select id as job_id, coalesce(payload -> 'delivery', payload) as delivery, payload, run_at
  from job where kind in ('deliver notice', 'check push receipts')
), told as materialized (
  select queued.*, gen_random_uuid() as notice_id, member.club_id, member.id as member_id
  from queued, jsonb_array_elements_text(delivery -> 'memberIds') recipient, member
  where (member.club_id, member.id) = ((delivery ->> 'clubId')::uuid, recipient::uuid)
), stored as (
  insert into notice (club_id, id, member_id, type, actor_id, details, created_at)
  select club_id, notice_id, member_id, 'worded.' || (delivery ->> 'kind'),
    (delivery ->> 'quotes')::uuid, jsonb_build_object('words', delivery -> 'words', 'path', delivery -> 'path'),
    run_at
  from told
), reached as (
  select job_id, push_device.address, delivery,
    jsonb_build_object('noticeId', notice_id, 'deviceId', push_device.id) as push
  from told
  join session using (club_id, member_id)
  join push_device on push_device.session_id = session.id
)
update job set payload = jsonb_build_object(
    'clubId', delivery -> 'clubId', 'retries', coalesce(delivery -> 'retry' -> 'count', '0'))
  || case
    when queued.payload ? 'tickets' then jsonb_build_object(
      'checks', queued.payload -> 'checks',
      'tickets', array(
        select push || jsonb_build_object('id', ticket -> 'id')
        from reached, jsonb_array_elements(queued.payload -> 'tickets') ticket
        where reached.job_id = job.id and ticket ->> 'address' = address))
    else jsonb_build_object('noticeIds', array(select notice_id from told where told.job_id = job.id))
      || case when delivery ? 'retry' then jsonb_build_object('only', array(
        select push from reached
        where reached.job_id = job.id and reached.delivery -> 'retry' -> 'addresses' ? address))
      else '{}' end
  end
from queued where queued.job_id = job.id;
reset role;
