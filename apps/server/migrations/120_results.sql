create domain score_format as text check (value in ('sets', 'matchTiebreak', 'longSet', 'points'));
create domain score_ending as text check (value in ('finished', 'unfinished', 'retired', 'walkover'));

alter table rating_change add foreign key (club_id, match_id) references match;

-- Every score that a player sent. The id comes from their device, so that a retry is recognised.
create table score_report (
  club_id uuid not null default current_club(),
  match_id uuid not null,
  id uuid not null,
  side side not null,
  reported_by uuid not null,
  reported_at timestamptz not null,
  format score_format not null,
  ending score_ending not null,
  sets jsonb not null,
  awarded_to side,
  -- What ratings need of the score. The winner is null when it is not rated.
  rated_winner side,
  games_a double precision not null,
  games_b double precision not null,
  primary key (club_id, match_id, id),
  foreign key (club_id, match_id) references match,
  foreign key (club_id, reported_by) references member
);
call protect_club_table('score_report');

-- From the first report on. The match's status says where the result stands.
create table result (
  club_id uuid not null default current_club(),
  match_id uuid not null,
  played_at timestamptz not null,
  report_id uuid not null,
  counter_report_id uuid,
  -- Set while the result is going to confirm itself.
  confirms_at timestamptz,
  -- Set until the dispute is settled, also while a corrected score awaits its answer.
  disputed_at timestamptz,
  disputed_by uuid,
  dispute_reason text,
  -- Set while the result stands. Without confirmed_by, it confirmed itself.
  confirmed_at timestamptz,
  confirmed_by uuid,
  primary key (club_id, match_id),
  foreign key (club_id, match_id, report_id) references score_report,
  foreign key (club_id, match_id, counter_report_id) references score_report,
  foreign key (club_id, disputed_by) references member,
  foreign key (club_id, confirmed_by) references member,
  constraint one_state check (num_nonnulls(confirms_at, disputed_at, confirmed_at) <= 1)
);
create index result_due on result (confirms_at) where confirms_at is not null;
create index result_disputed on result (club_id, played_at, match_id) where disputed_at is not null;
create index result_confirmed on result (club_id, played_at, match_id) where confirmed_at is not null;
create index result_by_disputer on result (club_id, disputed_by) where disputed_by is not null;
call protect_club_table('result');
create index match_player_unsettled on match_player (club_id, member_id)
  where status in ('awaiting_confirmation', 'disputed');

-- Rated wins and losses per pair of opponents, in both directions, so that no read counts history.
create table head_to_head (
  club_id uuid not null default current_club(),
  member_id uuid not null,
  opponent_id uuid not null,
  sport sport not null,
  won integer not null,
  lost integer not null,
  primary key (club_id, member_id, opponent_id, sport),
  foreign key (club_id, member_id) references member,
  foreign key (club_id, opponent_id) references member
);
call protect_club_table('head_to_head');

-- The functions below run inside one club, and each takes that club's lock before it looks.

create function count_head_to_head(counted_match uuid, step integer) returns void
language plpgsql as $$
begin
  insert into head_to_head (member_id, opponent_id, sport, won, lost)
  select own.member_id, other.member_id, match.sport,
         step * (own.side = rated_winner)::integer, step * (own.side <> rated_winner)::integer
  from match
  join result on result.match_id = match.id
  join score_report report on (report.match_id, report.id) = (match.id, result.report_id)
  join match_player own on own.match_id = match.id
  join match_player other on other.match_id = match.id and other.side <> own.side
  where match.id = counted_match and rated_winner is not null
  on conflict (club_id, member_id, opponent_id, sport) do update
    set won = head_to_head.won + excluded.won, lost = head_to_head.lost + excluded.lost;
end $$;

-- Makes a report the result and moves the ratings. False if the match was already settled.
create function confirm_result(
  confirmed_match uuid, confirmed_report uuid, confirmer uuid, at_time timestamptz
) returns boolean language plpgsql as $$
declare
  played match;
  report score_report;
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
  if report.rated_winner is null then
    return true;
  end if;

  games := case report.rated_winner
    when 'a' then array[report.games_a, report.games_b] else array[report.games_b, report.games_a] end;
  select array_agg(member_id) filter (where side = report.rated_winner),
         array_agg(member_id) filter (where side <> report.rated_winner),
         array_agg(duo_id order by side <> report.rated_winner)
  into winners, losers, duos
  from match_player where match_id = confirmed_match;

  perform rate_sides(
    played.id, played.sport, played.format::text, winners, losers, games[1], games[2]);
  -- Only two whole duos move the duo ranking: not four individuals, and not a substitute.
  if played.format = 'doubles' and duos[1] = duos[2] and duos[3] = duos[4] then
    perform rate_sides(played.id, played.sport, 'duo', duos[1:1], duos[3:3], games[1], games[2]);
  end if;
  perform count_head_to_head(played.id, 1);
  return true;
end $$;

-- Confirms what nobody answered in time, oldest first, and returns those matches.
create function auto_confirm_results(at_time timestamptz, at_most integer) returns setof uuid
language plpgsql as $$
declare
  due result;
begin
  perform from club_version where club_id = current_club() for no key update;
  for due in
    select * from result where confirms_at <= at_time order by confirms_at, played_at limit at_most
  loop
    if confirm_result(due.match_id, due.report_id, null, at_time) then
      return next due.match_id;
    end if;
  end loop;
end $$;

-- False if the match has no result to void.
create function void_result(voided_match uuid) returns boolean language plpgsql as $$
declare
  was_confirmed boolean;
begin
  perform from club_version where club_id = current_club() for no key update;
  select confirmed_at is not null into was_confirmed from result
  where match_id = voided_match and (confirmed_at is not null or disputed_at is not null);
  if not found then
    return false;
  end if;

  update match set status = 'void' where id = voided_match;
  update result set confirmed_at = null, disputed_at = null where match_id = voided_match;
  if was_confirmed then
    perform unrate_match(voided_match), count_head_to_head(voided_match, -1);
  end if;
  return true;
end $$;
