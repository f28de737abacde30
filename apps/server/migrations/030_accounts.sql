-- Every secret here is stored as its SHA-256 hash.

create table refresh_token (
  hash bytea primary key,
  session_id uuid not null references session on delete cascade,
  -- One more than that of the token it was traded for.
  generation integer not null,
  issued_at timestamptz not null,
  -- When a token of a later generation was first used.
  overtaken_at timestamptz
);
create index refresh_token_by_session on refresh_token (session_id, generation);
call protect_system_table('refresh_token');

create table reset_token (
  hash bytea primary key,
  account_id uuid not null references account on delete cascade,
  expires_at timestamptz not null
);
create index reset_token_by_account on reset_token (account_id);
call protect_system_table('reset_token');

-- An entry has a code for each way of getting one, so that a stranger who asks for a mail cannot
-- void the code that an admin handed over.
create table claim_code (
  club_id uuid not null default current_club(),
  federation_no text not null,
  -- Empty for a code that was handed over. A mailed one holds while the entry has this address.
  mailed_to text not null,
  hash bytea not null,
  expires_at timestamptz not null,
  primary key (club_id, federation_no, mailed_to),
  foreign key (club_id, federation_no) references list_entry on delete cascade
);
call protect_club_table('claim_code');

create table throttle (
  -- What is tried and by whom, hashed, so that no address is kept.
  key bytea primary key,
  tries integer not null,
  resets_at timestamptz not null
);
call protect_system_table('throttle');

-- False once the tries of this period are used up. A member's request may call it too.
create function count_try(subject bytea, most integer, now timestamptz, period_end timestamptz)
returns boolean language plpgsql set role = clubmatch_system as $$
begin
  insert into throttle values (subject, 1, period_end)
  on conflict (key) do update set
    tries = case when throttle.resets_at <= now then 1 else throttle.tries + 1 end,
    resets_at = case when throttle.resets_at <= now then period_end else throttle.resets_at end
  where throttle.resets_at <= now or throttle.tries < most;
  return found;
end $$;

-- The sign-ins of an inactive or suspended member stay, so that each device can be told why it is refused.
-- Those devices now look signed out, and must not come back to life with the membership.
create function end_earlier_sessions() returns trigger
language plpgsql set role = clubmatch_system as $$
begin
  delete from session using member
  where (member.club_id, member.federation_no) = (new.club_id, new.federation_no)
    and member.ended_at is null
    and (session.club_id, session.member_id) = (member.club_id, member.id);
  return null;
end $$;
create trigger end_earlier_sessions after update on list_entry
  for each row when (new.active and not old.active or old.suspended and not new.suspended) execute function end_earlier_sessions();
