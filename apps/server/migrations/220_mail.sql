-- Signing in by mail, and mailing notices.

alter table account
  -- The address is proved for as long as this equals it.
  add proved_email text,
  -- A confirmation link shows that an address is read, but not that its reader chose the account's
  -- password or holds its sign-ins.
  add proved_by_link_only boolean not null default false;

-- One mail to sign in with. Its link and its code are two ways to use it, and each is a hash.
create table sign_in_mail (
  token_hash bytea primary key,
  code_hash bytea not null,
  account_id uuid not null references account on delete cascade,
  expires_at timestamptz not null
);
create index sign_in_mail_by_account on sign_in_mail (account_id);
call protect_system_table('sign_in_mail');

create table mail_preference (
  club_id uuid not null default current_club(),
  member_id uuid not null,
  -- The kinds that the member switched, as {"results": false}.
  choices jsonb not null default '{}',
  -- They unsubscribed, so a kind without a choice is off.
  stopped boolean not null default false,
  -- The hash of an address that the mail server refused for good.
  refused_address bytea,
  -- When they last proved their own address.
  proved_at timestamptz,
  -- When the mails of the last 24 hours went out, in milliseconds.
  recent_mails jsonb not null default '[]',
  primary key (club_id, member_id),
  foreign key (club_id, member_id) references member
);
call protect_club_table('mail_preference');

-- A link in a mail. Only the hash of its token is kept.
create table mail_link (
  hash bytea primary key,
  club_id uuid not null default current_club(),
  member_id uuid not null,
  purpose text not null check (purpose in ('answer', 'unsubscribe', 'prove-address')),
  subject_kind text,
  subject_id uuid,
  -- The hash of the address that it was mailed to. It answers only while that is the member's.
  address bytea not null,
  created_at timestamptz not null,
  foreign key (club_id, member_id) references member,
  check ((purpose = 'answer') = (subject_kind is not null and subject_id is not null))
);
create index mail_link_of_member on mail_link (club_id, member_id);
call protect_club_table('mail_link');
