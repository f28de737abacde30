-- When a notice is due to be mailed. Null once that has been decided, and on a server without mail.
alter table notice add mail_at timestamptz;
create index notice_to_mail on notice (club_id, member_id, mail_at) where mail_at is not null;

-- The address is proved for as long as this equals it.
alter table account add proved_email text;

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

-- Mailing a notice changes nothing in an inbox, and a chat's messages are in none.
call announce_changes('notice', 'notices', 'array[member_id]',
  columns => 'club_id, id, member_id, type, read_at', only_if => $$type <> 'chat.message'$$);
call announce_changes('mail_preference', 'profile', 'array[member_id]',
  columns => 'club_id, member_id, choices, stopped, refused_address, proved_at');
call announce_changes('list_entry', 'profile', 'holders_of_number(club_id, federation_no)',
  columns => 'club_id, federation_no, email');
