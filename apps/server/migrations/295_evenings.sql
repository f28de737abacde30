-- A club evening is a date of a series, and its players have that game's seats. These tables add how
-- it is played, and what happens on the night.
create domain play_style as text check (value in ('toss', 'americano', 'mexicano'));
create domain evening_audience as text check (value in ('club', 'followers'));

-- Members who may plan and run evenings without being an admin.
create table evening_organiser (
  club_id uuid not null default current_club(),
  member_id uuid not null,
  primary key (club_id, member_id),
  foreign key (club_id, member_id) references member
);
call protect_club_table('evening_organiser');

-- How the dates of a series are to be played.
create table evening_plan (
  club_id uuid not null default current_club(),
  series_id uuid not null,
  style play_style not null,
  points_total integer,
  round_minutes integer,
  category game_category,
  singles boolean not null,
  primary key (club_id, series_id),
  foreign key (club_id, series_id) references series on delete cascade
);
call protect_club_table('evening_plan');

-- One date. It has a copy of the plan, so that a later change leaves what was played as it was.
create table evening (
  like evening_plan including defaults,
  game_id uuid not null,
  -- Opens the clubhouse screen, on the night only.
  screen_token uuid not null default gen_random_uuid() unique,
  -- Who are still to hear that they can sign up.
  announce_to evening_audience,
  reminded_for timestamptz,
  -- The SEQUENCE of its calendar event.
  revision integer not null default 0,
  closed_at timestamptz,
  -- What closing did to each level, in the columns of `rating_change`, so that it can be taken back.
  level_steps jsonb,
  primary key (club_id, game_id),
  foreign key (club_id, game_id) references game on delete cascade
);
create index evening_closed on evening (club_id, closed_at, game_id) where closed_at is not null;
create index evening_of_series on evening (club_id, series_id);
call protect_club_table('evening');

-- Who has checked in. They are there for as long as they keep their seat.
create table attendance (
  club_id uuid not null default current_club(),
  game_id uuid not null,
  member_id uuid not null,
  -- The rounds that they asked to sit out.
  rests integer[] not null default '{}',
  -- Two stay partners when each asks for the other.
  asks_for uuid,
  primary key (club_id, game_id, member_id),
  foreign key (club_id, game_id) references evening on delete cascade,
  foreign key (club_id, member_id) references member
);
create index attendance_by_member on attendance (club_id, member_id);
call protect_club_table('attendance');

create table evening_round (
  club_id uuid not null default current_club(),
  game_id uuid not null,
  number integer not null,
  id uuid not null default gen_random_uuid(),
  ends_at timestamptz,
  sitting_out uuid[] not null,
  primary key (club_id, game_id, number),
  foreign key (club_id, game_id) references evening on delete cascade
);
call protect_club_table('evening_round');

-- One court in one round. It is no match: it has no time of its own, and nobody confirms its score.
create table pairing (
  club_id uuid not null default current_club(),
  game_id uuid not null,
  round integer not null,
  position integer not null,
  id uuid not null default gen_random_uuid(),
  court text,
  a uuid[] not null,
  b uuid[] not null,
  score_a integer,
  score_b integer,
  set_by_organiser boolean not null default false,
  primary key (club_id, game_id, round, position),
  foreign key (club_id, game_id, round) references evening_round on delete cascade,
  check ((score_a is null) = (score_b is null))
);
call protect_club_table('pairing');

-- For the data download.
create view evening_score with (security_invoker) as
select club_id, game_id, member_id, round, court,
       case when member_id = any (a) then score_a else score_b end as scored,
       case when member_id = any (a) then score_b else score_a end as conceded
from attendance join pairing using (club_id, game_id) where member_id = any (a || b);
grant select on evening_score to clubmatch_member, clubmatch_system;

create table evening_kudos (
  club_id uuid not null default current_club(),
  game_id uuid not null,
  member_id uuid not null,
  primary key (club_id, game_id, member_id),
  foreign key (club_id, game_id) references evening on delete cascade,
  foreign key (club_id, member_id) references member
);
create index evening_kudos_by_member on evening_kudos (club_id, member_id);
call protect_club_table('evening_kudos');

-- One step for each player, over all that they played. `courts` is a list of {a, b, gamesA, gamesB}.
-- Each court counts by its games, and it is one statement, so every step starts from the levels as
-- they were before the evening.
create function move_levels_after_evening(night uuid, played_sport sport, courts jsonb) returns void
language plpgsql as $$
begin
  with court as (
    select row_number() over () as number, * from jsonb_to_recordset(courts)
      as given (a uuid[], b uuid[], "gamesA" double precision, "gamesB" double precision)
    where "gamesA" + "gamesB" > 0
  ), seat as (
    select number, player, cardinality(a) as team_size, player = any (a) as on_a,
           case cardinality(a) when 1 then 'singles' else 'doubles' end as ranking,
           case when player = any (a) then "gamesA" else "gamesB" end as won,
           "gamesA" + "gamesB" as games
    from court, unnest(a || b) player
  ), total as (
    select player, ranking, team_size, sum(won) as won, sum(games) as games from seat group by 1, 2, 3
  ), share as (
    -- How much somebody's level adds to this player's gap: as a partner plus, as an opponent minus.
    select own.player, own.ranking, other.player as other,
           sum(case when own.on_a = other.on_a then 1 else -1 end * own.games / own.team_size) as weight
    from seat own join seat other using (number) group by 1, 2, 3
  ), gap as (
    select share.player, share.ranking, sum(weight / games * level) as gap,
           sum((weight / games) ^ 2 * level_variance) as variance
    from share join total using (player, ranking)
    join rating on (holder_id, sport, rating.ranking::text) = (other, played_sport, share.ranking)
    group by 1, 2
  ), moved as (
    update rating set evenings_played = rating.evenings_played + 1, (level, level_variance) = (
      select stepped.level, stepped.level_variance
      from level_step(rating.level, rating.level_variance, rating.matches_played + rating.evenings_played,
                      team_size, gap.gap, gap.variance, won, games - won) stepped)
    from gap join total using (player, ranking)
    join rating earlier on (earlier.holder_id, earlier.sport, earlier.ranking::text) = (player, played_sport, gap.ranking)
    where (rating.holder_id, rating.sport, rating.ranking) = (earlier.holder_id, earlier.sport, earlier.ranking)
    returning rating.holder_id, rating.sport, rating.ranking,
      earlier.level as level_before, rating.level as level_after,
      earlier.level_variance as variance_before, rating.level_variance as variance_after
  )
  update evening set level_steps = (select jsonb_agg(moved) from moved) where game_id = night;
end $$;

-- As `unrate_match` does for a match: what has moved the levels since then stands.
create function take_back_evening(night uuid) returns void language plpgsql as $$
begin
  update rating
  set evenings_played = evenings_played - 1,
      level = greatest(1, least(5, level_before + (level - level_after))),
      level_variance = least(
        starting_level_variance(), variance_before * (level_variance / variance_after))
  from evening, jsonb_populate_recordset(null::rating_change, level_steps) step
  where game_id = night
    and (rating.holder_id, rating.sport, rating.ranking) = (step.holder_id, step.sport, step.ranking);
  update evening set level_steps = null where game_id = night;
end $$;
