-- What a member import changed in one entry. `before` is null for an entry that it added.
create table import_change (
  club_id uuid not null default current_club(),
  import_id uuid not null,
  federation_no text not null,
  before jsonb,
  after jsonb not null,
  primary key (club_id, import_id, federation_no),
  foreign key (club_id, import_id) references import_run on delete cascade
);
call protect_club_table('import_change');

create domain gender as text check (value in ('female', 'male'));

-- `ratings` holds the federation's speelsterkte or rating, under keys such as "tennisSingles".
alter table list_entry add gender gender, add ratings jsonb not null default '{}';
alter table member add gender gender;
alter table sport_profile
  add singles_rating double precision check (singles_rating >= 1 and singles_rating < 10),
  add doubles_rating double precision check (doubles_rating >= 1 and doubles_rating < 10);

-- Nothing of the list is shown to a member before they are confirmed.
create function prefill_from_list() returns trigger language plpgsql as $$
declare
  listed list_entry;
begin
  select * into listed from list_entry
  where (club_id, federation_no) = (new.club_id, new.federation_no);
  new.gender := coalesce(new.gender, listed.gender);
  update sport_profile set
    singles_rating = (listed.ratings ->> (sport || 'Singles'))::float8,
    doubles_rating = (listed.ratings ->> (sport || 'Doubles'))::float8
  where (club_id, member_id) = (new.club_id, new.id)
    and listed.ratings <> '{}' and num_nonnulls(singles_rating, doubles_rating) = 0;
  return new;
end $$;
create trigger prefill_on_joining before insert on member
  for each row when (new.confirmed) execute function prefill_from_list();
create trigger prefill_on_confirming before update of confirmed on member
  for each row when (new.confirmed and not old.confirmed) execute function prefill_from_list();

-- A member's name, gender and ratings start as the list's. Each follows the list's corrections
-- until the member chooses another value.
create function follow_list() returns trigger language plpgsql as $$
begin
  update member set
    display_name = case when display_name = old.full_name then new.full_name else display_name end,
    gender = case when gender is not distinct from old.gender then new.gender else gender end
  where (club_id, federation_no) = (new.club_id, new.federation_no) and ended_at is null and confirmed
    and (old.full_name, old.gender) is distinct from (new.full_name, new.gender);

  update sport_profile profile set
    singles_rating = case
      when singles_rating is not distinct from (old.ratings ->> (sport || 'Singles'))::float8
      then (new.ratings ->> (sport || 'Singles'))::float8 else singles_rating end,
    doubles_rating = case
      when doubles_rating is not distinct from (old.ratings ->> (sport || 'Doubles'))::float8
      then (new.ratings ->> (sport || 'Doubles'))::float8 else doubles_rating end
  where old.ratings <> new.ratings and (profile.club_id, member_id) = (new.club_id, (
    select id from member
    where (club_id, federation_no) = (new.club_id, new.federation_no) and ended_at is null and confirmed));
  return null;
end $$;
create trigger follow_list after update on list_entry for each row
  when ((old.full_name, old.gender, old.ratings) is distinct from (new.full_name, new.gender, new.ratings))
  execute function follow_list();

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
    where rating.matches_played = 0;
  perform start_duo_ratings(club_id, array_agg(duo_id))
  from changed join duo_member using (club_id, member_id, sport) group by club_id;
  return null;
end $$;
