-- Nobody learns that they are somebody's favourite.
create table favourite (
  club_id uuid not null default current_club(),
  member_id uuid not null,
  favourite_id uuid not null,
  primary key (club_id, member_id, favourite_id),
  foreign key (club_id, member_id) references member,
  foreign key (club_id, favourite_id) references member,
  check (member_id <> favourite_id)
);
create index favourite_of_others on favourite (club_id, favourite_id);
call protect_club_table('favourite');
