-- The evenings that have moved this level. They move no rating, so they are not in the ledger.
alter table rating add evenings_played integer not null default 0;

-- The federation's scale runs from 9 down to 1, in steps of half a level.
create function starting_level(self_level integer, federation_rating double precision)
returns double precision
language sql immutable parallel safe
return case when federation_rating is null then self_level
  else greatest(1, least(5, 3 + (7 - federation_rating) / 2)) end;

-- A federation rating is taken to be right to within about one of its steps.
create function starting_level_variance(federation_rating double precision) returns double precision
language sql immutable parallel safe
return case when federation_rating is null then starting_level_variance() else 0.25 end;

-- Ratings follow the profile until their first result. A federation rating for one format also
-- serves for the other.
create or replace function start_duo_ratings(club uuid, duos uuid[]) returns void
language plpgsql as $$
begin
  insert into rating (club_id, sport, ranking, duo_id, rating, level, level_variance)
  select club, duo.sport, 'duo', duo.id, starting_rating(avg(starting_level(self_level, known))),
    avg(starting_level(self_level, known)), avg(starting_level_variance(known))
  from duo
  join sport_profile profile on profile.club_id = club and profile.sport = duo.sport
    and profile.member_id in (duo.member_a, duo.member_b),
  coalesce(doubles_rating, singles_rating) known
  where duo.club_id = club and duo.id = any (duos)
  group by duo.sport, duo.id
  on conflict (club_id, holder_id, sport, ranking) do update
    set rating = excluded.rating, level = excluded.level, level_variance = excluded.level_variance
    where rating.matches_played = 0;
end $$;

-- A level that an evening has moved no longer follows the self-rated one.
create or replace function start_member_ratings() returns trigger language plpgsql as $$
begin
  insert into rating (club_id, sport, ranking, member_id, rating, level, level_variance)
  select club_id, sport, ranking, member_id, starting_rating(starting_level(self_level, known)),
    starting_level(self_level, known), starting_level_variance(known)
  from changed, lateral (values
    ('singles', coalesce(singles_rating, doubles_rating)),
    ('doubles', coalesce(doubles_rating, singles_rating))) start (ranking, known)
  where sport <> 'padel' or ranking <> 'singles'
  on conflict (club_id, holder_id, sport, ranking) do update
    set rating = excluded.rating, level = excluded.level, level_variance = excluded.level_variance
    where rating.matches_played = 0 and rating.evenings_played = 0;
  perform start_duo_ratings(club_id, array_agg(duo_id))
  from changed join duo_member using (club_id, member_id, sport) group by club_id;
  return null;
end $$;
