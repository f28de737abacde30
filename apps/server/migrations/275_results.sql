-- A timed match goes to the side with more games, and can end in a draw.
alter domain score_ending drop constraint score_ending_check;
alter domain score_ending add constraint score_ending_check
  check (value in ('finished', 'timed', 'unfinished', 'retired', 'walkover'));
-- A draw is rated, and has no rated_winner.
alter table score_report add drawn boolean not null default false;
alter table head_to_head add drawn integer not null default 0;

-- The Elo change for one holder. A team's strength is the mean of its players' ratings. `won` is
-- null for a draw, which scores one half.
create or replace function elo_step(
  own_strength double precision,
  other_strength double precision,
  matches_played integer,
  won boolean
) returns integer
language sql immutable parallel safe
-- Rounding a numeric goes half away from zero; rounding a double would go half to even.
return round((
  case when matches_played < 10 then 40 else 24 end
  * (coalesce(won::integer, 0.5) - 1 / (1 + 10 ^ ((other_strength - own_strength) / 400)))
)::numeric);

-- Moves one ranking for one match. A side is one member, two members or one duo. It is a single
-- statement, so that every holder's step starts from the ratings as they were before the match.
-- In a draw, either side may be given as the winners.
drop function rate_sides;
create function rate_sides(
  rated_match uuid,
  rated_sport sport,
  rated_ranking ranking,
  winners uuid[],
  losers uuid[],
  winner_games double precision,
  loser_games double precision,
  drawn boolean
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
           rating,
           elo_step(own.strength, other.strength, matches_played, case when not drawn then holder.won end),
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

-- Makes a report the result and moves the ratings. False if the match was already settled.
create or replace function confirm_result(
  confirmed_match uuid, confirmed_report uuid, confirmer uuid, at_time timestamptz
) returns boolean language plpgsql as $$
declare
  played match;
  report score_report;
  winning_side side;
  winners uuid[];
  losers uuid[];
  duos uuid[];
  games double precision[];
begin
  perform from club_version where club_id = current_club() for no key update;
  update match set status = 'confirmed'
  where id = confirmed_match and status in ('awaiting_confirmation', 'disputed')
  returning * into played;
  if not found then
    return false;
  end if;

  update result
  set report_id = confirmed_report, counter_report_id = null, confirms_at = null,
      disputed_at = null, disputed_by = null, dispute_reason = null,
      confirmed_at = at_time, confirmed_by = confirmer
  where match_id = confirmed_match;

  select * into strict report from score_report
  where match_id = confirmed_match and id = confirmed_report;
  if not (played.rated and (report.rated_winner is not null or report.drawn)) then
    return true;
  end if;

  winning_side := coalesce(report.rated_winner, 'a');
  games := case winning_side
    when 'a' then array[report.games_a, report.games_b] else array[report.games_b, report.games_a] end;
  select array_agg(member_id) filter (where side = winning_side),
         array_agg(member_id) filter (where side <> winning_side),
         array_agg(duo_id order by side <> winning_side)
  into winners, losers, duos
  from match_player where match_id = confirmed_match;

  perform rate_sides(
    played.id, played.sport, played.format::text, winners, losers, games[1], games[2], report.drawn);
  -- Only two whole duos move the duo ranking: not four individuals, and not a substitute.
  if played.format = 'doubles' and duos[1] = duos[2] and duos[3] = duos[4] then
    perform rate_sides(
      played.id, played.sport, 'duo', duos[1:1], duos[3:3], games[1], games[2], report.drawn);
  end if;
  perform count_head_to_head(played.id, 1);
  return true;
end $$;

create or replace function count_head_to_head(counted_match uuid, step integer) returns void
language plpgsql as $$
begin
  insert into head_to_head (member_id, opponent_id, sport, won, lost, drawn)
  select own.member_id, other.member_id, match.sport,
         step * (own.side = rated_winner is true)::integer,
         step * (other.side = rated_winner is true)::integer, step * report.drawn::integer
  from match
  join result on result.match_id = match.id
  join score_report report on (report.match_id, report.id) = (match.id, result.report_id)
  join match_player own on own.match_id = match.id
  join match_player other on other.match_id = match.id and other.side <> own.side
  where match.id = counted_match and match.rated and (rated_winner is not null or report.drawn)
  on conflict (club_id, member_id, opponent_id, sport) do update
    set won = head_to_head.won + excluded.won, lost = head_to_head.lost + excluded.lost,
        drawn = head_to_head.drawn + excluded.drawn;
end $$;

-- The member stays out of the Ranking and the Feed. Their rating and level move as anybody's do.
alter table member add off_ranking boolean not null default false;
create index member_off_ranking on member (club_id, id) where off_ranking;
