-- The ids that clients gave to their writes, so that a write that is sent again has one effect.

create table client_id (
  club_id uuid not null default current_club(),
  member_id uuid not null,
  id uuid not null,
  -- SHA-256 of the request. Null for the ids copied below, whose requests are not known.
  fingerprint bytea,
  used_at timestamptz not null,
  primary key (club_id, member_id, id),
  foreign key (club_id, member_id) references member
);
call protect_club_table('client_id');

-- A device may still hold one of these writes, and send it again after the upgrade.
set local role clubmatch_system;
insert into client_id (club_id, member_id, id, used_at)
select used.* from (
  select club_id, sender_id, id, sent_at from message
  union all select club_id, reported_by, id, reported_at from score_report
  union all select club_id, member_id, unnest(recent_changes), now() from availability_week
  union all select club_id, sender_id, id, created_at from challenge
  union all select club_id, host_id, id, starts_at from game
  union all select club_id, inviter_id, id, expires_at from duo_invite
  union all select club_id, reporter_id, id, created_at from report
) used (club_id, member_id, id, used_at)
join member on (member.club_id, member.id) = (used.club_id, used.member_id)
where member.ended_at is null
on conflict do nothing;
reset role;

alter table availability_week drop column recent_changes;
