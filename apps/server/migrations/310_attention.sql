-- What a club's admins have had a notice about, so that a lasting problem is told once.
create table attention_told (
  club_id uuid not null default current_club() references club,
  kind text not null,
  count integer not null,
  last_seen_at timestamptz not null,
  primary key (club_id, kind)
);
call protect_club_table('attention_told');
