create domain report_kind as text check (value in ('member', 'message', 'post'));
create domain report_reason as text
  check (value in ('harassment', 'offensive', 'spam', 'impersonation', 'other'));

-- Open reports only: handling one deletes it, and the admin log says what was done. Its member's
-- row outlives their account and names their list entry, so registering again does not escape it.
create table report (
  club_id uuid not null default current_club(),
  id uuid not null,
  reporter_id uuid not null,
  reported_id uuid not null,
  kind report_kind not null,
  reason report_reason not null,
  note text not null,
  -- The name, message or post as it was reported: all that admins get to see.
  quote text not null,
  -- The message or the post.
  subject_id uuid,
  created_at timestamptz not null,
  primary key (club_id, reporter_id, id),
  -- The server's own name for a report, since the reporter chose the other one.
  ticket uuid not null default gen_random_uuid(),
  unique (club_id, ticket),
  foreign key (club_id, reporter_id) references member,
  foreign key (club_id, reported_id) references member,
  check ((kind = 'member') = (subject_id is null))
);
call protect_club_table('report');

-- For the clean-up, which then reads only what it erases.
create index message_by_age on message (sent_at) where body is not null;
