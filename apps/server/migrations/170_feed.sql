create table kudos (
  club_id uuid not null default current_club(),
  match_id uuid not null,
  member_id uuid not null,
  created_at timestamptz not null,
  primary key (club_id, match_id, member_id),
  foreign key (club_id, match_id) references result,
  foreign key (club_id, member_id) references member
);
create index kudos_by_member on kudos (club_id, member_id);
call protect_club_table('kudos');
