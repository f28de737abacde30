create domain ranking as text check (value in ('singles', 'doubles', 'duo'));

-- Where a member or a duo stands (the rating), and who gives them a close game (the level).
-- A row is never deleted: it outlives a dropped sport, a dissolved duo and an ended membership.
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
  -- Null until the first result: only those who have played get a position.
  ranked_rating integer generated always as (case when matches_played > 0 then rating end) stored,
  -- The holder's searchable name while they are in the ranking, and null otherwise. Triggers keep
  -- it, so that positions, pages and searches need one index and no join.
  listed_as text,
  primary key (club_id, holder_id, sport, ranking),
  foreign key (club_id, member_id) references member,
  foreign key (club_id, duo_id) references duo,
  check ((ranking = 'duo') = (duo_id is not null) and num_nonnulls(member_id, duo_id) = 1),
  check (sport <> 'padel' or ranking <> 'singles')
);
create index rating_in_order
  on rating (club_id, sport, ranking, ranked_rating desc nulls last, listed_as, holder_id)
  include (rating) where listed_as is not null;
call protect_club_table('rating');
call track_changes('rating', 'holder_id');

-- The ledger. A rating is its start plus the changes here that were not voided.
create table rating_change (
  club_id uuid not null default current_club(),
  holder_id uuid not null,
  sport sport not null,
  ranking ranking not null,
  -- Counts up for each rating, in the order of confirmation.
  entry integer not null,
  match_id uuid not null,
  rating_before integer not null,
  change integer not null,
  level_before double precision not null,
  level_after double precision not null,
  variance_before double precision not null,
  variance_after double precision not null,
  voided boolean not null default false,
  primary key (club_id, holder_id, sport, ranking, entry),
  constraint rated_once unique (club_id, match_id, holder_id),
  foreign key (club_id, holder_id, sport, ranking) references rating
);
call protect_club_table('rating_change');

-- Without case and accents, so that "rene" finds René.
create function searchable(name text) returns text
language sql immutable parallel safe
return lower(regexp_replace(normalize(name, nfd), '[\u0300-\u036f]', '', 'g'));

-- Lists a member in the sports they play, and a duo while it is together and both are members.
create function relist(club uuid, holders uuid[]) returns void language plpgsql as $$
begin
  with wanted as materialized (
    select holder_id, sport, ranking, case
      when ranking = 'duo' then (
        select string_agg(searchable(display_name), ' ' order by searchable(display_name))
        from duo_member join active_member on active_member.id = duo_member.member_id
        where duo_member.club_id = club and active_member.club_id = club
          and duo_member.duo_id = rating.duo_id
        having count(*) = 2)
      when (select playing from sport_profile profile
            where (profile.club_id, profile.member_id, profile.sport)
                = (club, rating.member_id, rating.sport)) then (
        select searchable(display_name) from active_member
        where active_member.club_id = club and active_member.id = rating.member_id)
      end as listed_as
    from rating
    where club_id = club and holder_id = any (holders || array(
      select duo_id from duo_member where club_id = club and member_id = any (holders)))
  )
  update rating set listed_as = wanted.listed_as from wanted
  where (rating.club_id, rating.holder_id, rating.sport, rating.ranking)
      = (club, wanted.holder_id, wanted.sport, wanted.ranking)
    and rating.listed_as is distinct from wanted.listed_as;
end $$;

create function relist_changed() returns trigger language plpgsql as $$
begin
  case tg_table_name
    when 'member' then perform relist(club_id, array_agg(id)) from changed group by club_id;
    when 'sport_profile' then perform relist(club_id, array_agg(member_id)) from changed group by club_id;
    when 'duo_member' then perform relist(club_id, array_agg(duo_id)) from changed group by club_id;
    when 'list_entry' then
      perform relist(club_id, array_agg(member.id))
      from changed join member using (club_id, federation_no)
      where member.ended_at is null group by club_id;
  end case;
  return null;
end $$;

do $$
declare
  name text;
  event text;
begin
  for name, event in values
    ('member', 'update'), ('list_entry', 'update'), ('duo_member', 'insert'), ('duo_member', 'delete'),
    ('sport_profile', 'insert'), ('sport_profile', 'update'), ('sport_profile', 'delete')
  loop
    -- Triggers fire in the order of their names, and these must follow start_ratings.
    execute format(
      'create trigger update_listing_on_%s after %1$s on %s referencing %s table as changed
       for each statement execute function relist_changed()',
      event, name, case event when 'delete' then 'old' else 'new' end);
  end loop;
end $$;

-- Ratings follow the self-rated level until their first result.
create function start_duo_ratings(club uuid, duos uuid[]) returns void language plpgsql as $$
begin
  insert into rating (club_id, sport, ranking, duo_id, rating, level)
  select club, duo.sport, 'duo', duo.id, starting_rating(avg(self_level)), avg(self_level)
  from duo
  join sport_profile profile on profile.club_id = club and profile.sport = duo.sport
    and profile.member_id in (duo.member_a, duo.member_b)
  where duo.club_id = club and duo.id = any (duos)
  group by duo.sport, duo.id
  on conflict (club_id, holder_id, sport, ranking) do update
    set rating = excluded.rating, level = excluded.level
    where rating.matches_played = 0;
end $$;

create function start_member_ratings() returns trigger language plpgsql as $$
begin
  insert into rating (club_id, sport, ranking, member_id, rating, level)
  select club_id, sport, ranking, member_id, starting_rating(self_level), self_level
  from changed, unnest(array['singles', 'doubles']) ranking
  where sport <> 'padel' or ranking <> 'singles'
  on conflict (club_id, holder_id, sport, ranking) do update
    set rating = excluded.rating, level = excluded.level
    where rating.matches_played = 0;
  perform start_duo_ratings(club_id, array_agg(duo_id))
  from changed join duo_member using (club_id, member_id, sport) group by club_id;
  return null;
end $$;
create trigger start_ratings after insert on sport_profile referencing new table as changed
  for each statement execute function start_member_ratings();
create trigger restart_ratings after update on sport_profile referencing new table as changed
  for each statement execute function start_member_ratings();

create function start_formed_duo_ratings() returns trigger language plpgsql as $$
begin
  perform start_duo_ratings(club_id, array_agg(duo_id)) from changed group by club_id;
  return null;
end $$;
create trigger start_ratings after insert on duo_member referencing new table as changed
  for each statement execute function start_formed_duo_ratings();

-- Moves one ranking for one match. A side is one member, two members or one duo. It is a single
-- statement, so that every holder's step starts from the ratings as they were before the match.
create function rate_sides(
  rated_match uuid,
  rated_sport sport,
  rated_ranking ranking,
  winners uuid[],
  losers uuid[],
  winner_games double precision,
  loser_games double precision
) returns void language plpgsql as $$
declare
  team_size constant integer := cardinality(winners);
  moved integer;
begin
  with holder as (
    select rating.*, holder_id = any (winners) as won from rating
    where holder_id = any (winners || losers) and sport = rated_sport and ranking = rated_ranking
  ), team as (
    select won, avg(rating::double precision) as strength, avg(level) as level,
           sum(level_variance) / team_size ^ 2 as variance
    from holder group by won
  ), entered as (
    insert into rating_change (
      holder_id, sport, ranking, match_id, entry, rating_before, change,
      level_before, level_after, variance_before, variance_after)
    select holder_id, sport, ranking, rated_match,
           (select coalesce(max(entry), 0) + 1 from rating_change earlier
            where (earlier.holder_id, earlier.sport, earlier.ranking)
                = (holder.holder_id, holder.sport, holder.ranking)),
           rating, elo_step(own.strength, other.strength, matches_played, holder.won),
           holder.level, stepped.level, holder.level_variance, stepped.level_variance
    from holder
    join team own on own.won = holder.won
    join team other on other.won <> holder.won,
    level_step(
      holder.level, holder.level_variance, matches_played, team_size,
      own.level - other.level, own.variance + other.variance,
      case when holder.won then winner_games else loser_games end,
      case when holder.won then loser_games else winner_games end) stepped
    returning *
  )
  update rating
  set rating = rating_before + change, matches_played = matches_played + 1,
      level = level_after, level_variance = variance_after
  from entered
  where (rating.holder_id, rating.sport, rating.ranking)
      = (entered.holder_id, entered.sport, entered.ranking);

  get diagnostics moved = row_count;
  if moved <> 2 * team_size then
    raise 'A player of match % has no % rating for %.', rated_match, rated_ranking, rated_sport;
  end if;
end $$;

-- Takes back what a match changed. Later results stand; with none, the restoring is exact.
create function unrate_match(voided_match uuid) returns void language plpgsql as $$
begin
  with taken_back as (
    update rating_change set voided = true where match_id = voided_match and not voided returning *
  )
  update rating
  set rating = rating - change,
      matches_played = matches_played - 1,
      level = greatest(1, least(5, level_before + (level - level_after))),
      level_variance = least(
        starting_level_variance(), variance_before * (level_variance / variance_after))
  from taken_back
  where (rating.holder_id, rating.sport, rating.ranking)
      = (taken_back.holder_id, taken_back.sport, taken_back.ranking);
end $$;
