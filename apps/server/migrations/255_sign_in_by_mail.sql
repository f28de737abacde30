-- One mail to sign in with. Its link and its code are two ways to use it, and each is a hash.
create table sign_in_mail (
  token_hash bytea primary key,
  code_hash bytea not null,
  account_id uuid not null references account on delete cascade,
  expires_at timestamptz not null
);
create index sign_in_mail_by_account on sign_in_mail (account_id);
call protect_system_table('sign_in_mail');
