create domain ranking as text check (value in ('singles', 'doubles', 'duo'));

-- Where a member or a duo stands (the rating), and who gives them a close game (the level).
create table rating (
  club_id uuid not null default current_club(),
  sport sport not null,
  ranking ranking not null,
  member_id uuid,
  duo_id uuid,
  holder_id uuid not null generated always as (coalesce(member_id, duo_id)) stored,
  rating integer not null,
  matches_played integer not null default 0,
  level double precision not null,
  level_variance double precision not null default starting_level_variance(),
  primary key (club_id, holder_id, sport, ranking),
  foreign key (club_id, member_id) references member,
  foreign key (club_id, duo_id) references duo,
  check ((ranking = 'duo') = (duo_id is not null) and num_nonnulls(member_id, duo_id) = 1),
  check (sport <> 'padel' or ranking <> 'singles')
);
call protect_club_table('rating');
call track_changes('rating');

-- Ratings follow the self-rated level until their first result.
create function start_member_ratings() returns trigger language plpgsql as $$
begin
  insert into rating (club_id, sport, ranking, member_id, rating, level)
  select club_id, sport, ranking, member_id, starting_rating(self_level), self_level
  from changed, unnest(array['singles', 'doubles']) ranking
  where sport <> 'padel' or ranking <> 'singles'
  on conflict (club_id, holder_id, sport, ranking) do update
    set rating = excluded.rating, level = excluded.level
    where rating.matches_played = 0;
  return null;
end $$;
create trigger start_ratings after insert on sport_profile referencing new table as changed
  for each statement execute function start_member_ratings();
create trigger restart_ratings after update on sport_profile referencing new table as changed
  for each statement execute function start_member_ratings();

create function start_duo_ratings() returns trigger language plpgsql as $$
begin
  insert into rating (club_id, sport, ranking, duo_id, rating, level)
  select duo.club_id, duo.sport, 'duo', duo.id, starting_rating(avg(self_level)), avg(self_level)
  from changed duo
  join sport_profile profile on profile.club_id = duo.club_id and profile.sport = duo.sport
    and profile.member_id in (duo.member_a, duo.member_b)
  group by duo.club_id, duo.sport, duo.id;
  return null;
end $$;
create trigger start_ratings after insert on duo referencing new table as changed
  for each statement execute function start_duo_ratings();
