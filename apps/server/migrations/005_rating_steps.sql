-- The arithmetic of ratings and levels. These functions read no table, and the formulas exist
-- nowhere else: confirming a result, the preview in a challenge and the benchmark all call them.

create function starting_rating(self_level double precision) returns integer
language sql immutable parallel safe
return round(1000 + 100 * (self_level - 3));

-- The Elo change for one holder. A team's strength is the mean of its players' ratings.
create function elo_step(
  own_strength double precision,
  other_strength double precision,
  matches_played integer,
  won boolean
) returns integer
language sql immutable parallel safe
-- Rounding a numeric goes half away from zero; rounding a double would go half to even.
return round((
  case when matches_played < 10 then 40 else 24 end
  * (won::integer - 1 / (1 + 10 ^ ((other_strength - own_strength) / 400)))
)::numeric);

-- The level is a Kalman filter on the share of games won. docs/levels.md explains its constants.

-- A self-rated level is taken to be right to within about one level.
create function starting_level_variance() returns double precision
language sql immutable parallel safe
return 1;

-- In the functions below, `gap` is the own side's mean level minus the other side's, and
-- `gap_variance` is the sum of all players' variances over the square of the team size.

create function expected_game_share(gap double precision) returns double precision
language sql immutable parallel safe
return 1 / (1 + exp(-1.5 * gap));

create function win_chance(gap double precision, gap_variance double precision)
returns double precision
language sql immutable parallel safe
return 1 / (1 + exp(-6 * gap / sqrt(1 + 12 * gap_variance)));

-- One holder's level and variance after a match. Whoever is least known moves most.
create function level_step(
  inout level double precision,
  inout level_variance double precision,
  matches_played integer,
  team_size integer,
  gap double precision,
  gap_variance double precision,
  games_won double precision,
  games_lost double precision
)
language plpgsql immutable parallel safe as $$
declare
  games constant double precision := games_won + games_lost;
  expected constant double precision := expected_game_share(gap);
  slope constant double precision := 1.5 * expected * (1 - expected);
  furthest constant double precision := case when matches_played < 10 then 4 else 0.5 end;
  gain double precision;
  move double precision;
begin
  -- A retirement before the first game says nothing about anybody's level.
  if games = 0 then
    return;
  end if;

  -- The noise in a share is the form of the day, plus luck that evens out over more games.
  gain := level_variance * slope / team_size / (slope ^ 2 * gap_variance + 0.02 + 0.25 / games);
  move := greatest(-furthest, least(furthest, gain * (games_won / games - expected)));
  level := greatest(1, least(5, level + move));
  -- Players change, so a little doubt comes back with every match.
  level_variance := level_variance * (1 - gain * slope / team_size) + 0.008;
end $$;
