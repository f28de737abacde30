-- One module changes a match (features/matches/life), and its subscribers carry the consequences.
-- The functions confirm_result, auto_confirm_results and void_result are part of that module.
drop function follow_match, revise_match cascade;
drop trigger revise on match_player;
drop index match_player_to_remind;

create domain match_origin as text check (value in ('challenge', 'game'));

alter table match
  add origin match_origin not null default 'challenge',
  -- An unrated match keeps its result, and moves no rating, level or head to head.
  add rated boolean not null default true,
  add teams_changed_at timestamptz;

alter table match_player
  -- Counts up within the match: whoever dropped out first is replaced first.
  add drop_out_turn integer,
  add occupied boolean not null
    generated always as (not dropped_out and status not in ('cancelled', 'not_played', 'void')) stored,
  drop constraint one_match_at_a_time;
alter table match_player add constraint one_match_at_a_time exclude using gist (
  club_id with =, member_id with =, tstzrange(starts_at, ends_at) with &&
) where (occupied);
drop index match_player_scheduled;
create index match_player_occupied on match_player (club_id, ends_at) where occupied;

-- With the reporter and their side, this says who played with whom. Null in singles.
alter table score_report add partner_id uuid;

-- 'matched' was seated when the game became a match, or came in later as a substitute. Whether
-- they still play is for the match to say.
alter domain seat_state drop constraint seat_state_check;
alter domain seat_state add constraint seat_state_check
  check (value in ('in', 'invited', 'told', 'waiting', 'out', 'matched'));
-- Two who were named for the same side play together.
alter table game_seat add side side;
alter table game
  alter starts_at drop not null, alter ends_at drop not null, alter status drop not null,
  alter thread_id drop not null,
  -- Wrote the note. Hosting can pass to somebody else.
  add opened_by uuid,
  add foreign key (club_id, opened_by) references member;
create index game_by_opener on game (club_id, opened_by);

update match set origin = 'game'
where (club_id, id) in (select club_id, match_id from game)
  and not exists (select from challenge where (club_id, match_id) = (match.club_id, match.id));

update match_player player set drop_out_turn = queue.turn
from (
  select club_id, match_id, member_id, rank() over (partition by club_id, match_id order by turn) as turn
  from game join game_seat using (club_id) where game_id = game.id and state = 'out'
) queue
where dropped_out and (player.club_id, player.match_id, player.member_id)
  = (queue.club_id, queue.match_id, queue.member_id);

update score_report report set partner_id = partner.member_id
from match_player partner
where (partner.club_id, partner.match_id, partner.side) = (report.club_id, report.match_id, report.side)
  and partner.member_id <> report.reported_by;

update game_seat seat set side = 'a' from game
where (game.club_id, game.id) = (seat.club_id, seat.game_id)
  and partner_id is not null and member_id in (host_id, partner_id);

update game set opened_by = host_id;
-- The host is one of the players.
update game set host_id = seated.first_id
from (
  select club_id, game_id, array_agg(member_id) as ids, (array_agg(member_id order by turn))[1] as first_id
  from game_seat where state = 'in' group by club_id, game_id
) seated
where (game.club_id, game.id) = (seated.club_id, seated.game_id)
  and status = 'open' and host_id <> all (seated.ids);

-- A waiting list ends half an hour before the start, and those on it are told.
with waited_for as (
  update game set tend_at = starts_at - interval '30 minutes'
  where status = 'full' and starts_at > now() and exists (
    select from game_seat where (club_id, game_id) = (game.club_id, game.id) and state = 'waiting')
  returning club_id, id, tend_at
)
insert into job (kind, club_id, payload, run_at)
select 'tend game', club_id, jsonb_build_object('clubId', club_id, 'gameId', id), tend_at from waited_for;

update game_seat seat set state = 'matched' from game
where (game.club_id, game.id) = (seat.club_id, seat.game_id) and match_id is not null and state = 'in';
update game set starts_at = null, ends_at = null, status = null, thread_id = null
where match_id is not null;

-- No reminder is due more than 16 hours ahead, and a job that runs early waits for its time.
delete from job where kind = 'remind players';
insert into job (kind, club_id, payload, run_at)
select 'remind of match', club_id, jsonb_build_object('clubId', club_id, 'matchId', id),
       starts_at - interval '16 hours'
from match where status = 'scheduled';

alter table game drop partner_id, add constraint match_takes_over
  check (num_nulls(starts_at, ends_at, status, thread_id) = case when match_id is null then 0 else 4 end);

-- Every game with its time, status and thread. Once it has become a match, they are the match's.
create view game_now with (security_invoker) as
select club_id, id, sport, format, lowest_level, highest_level, host_id, opened_by, note, tend_at,
       match_id, starts_at, ends_at, thread_id, status
from game where match_id is null
union all
select game.club_id, game.id, game.sport, game.format, lowest_level, highest_level, host_id, opened_by,
       note, tend_at, match_id, match.starts_at, match.ends_at, match.thread_id,
       case
         when match.status in ('cancelled', 'not_played') then 'cancelled'
         when match.status = 'scheduled' and exists (
           select from match_player player
           where (player.club_id, player.match_id) = (match.club_id, match.id) and dropped_out) then 'open'
         else 'full'
       end::game_status
from game join match on (match.club_id, match.id) = (game.club_id, game.match_id);
grant select on game_now to clubmatch_member, clubmatch_system;
create index match_by_start on match (club_id, starts_at);

-- What takes a member's time: a match that they have not dropped out of, and a seat in an open
-- game, taken or kept for them. A kept seat gives way to a taken one, and both to a match.
create view occupation with (security_invoker) as
select club_id, member_id, starts_at, ends_at, 'match' as kind, match_id as plan_id
from match_player where occupied
union all
select seat.club_id, member_id, starts_at, ends_at,
       case state when 'in' then 'seat' else 'invitation' end, game.id
from game join game_seat seat on (seat.club_id, seat.game_id) = (game.club_id, game.id)
where status = 'open' and state in ('in', 'invited');
grant select on occupation to clubmatch_member, clubmatch_system;
create index game_open on game (club_id, ends_at) where status = 'open';

call track_changes('game_seat', 'member_id');

-- A change to a game's time or status changes when its players are free, so it counts as a change
-- to their seats.
create function touch_seats() returns trigger language plpgsql as $$
begin
  update game_seat set state = state
  where (club_id, game_id) = (new.club_id, new.id) and state in ('in', 'invited');
  return null;
end $$;
create trigger touch_seats after update of starts_at, ends_at, status on game
  for each row execute function touch_seats();

-- Makes a report the result and moves the ratings. False if the match was already settled.
create or replace function confirm_result(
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
  if report.rated_winner is null or not played.rated then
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

create or replace function count_head_to_head(counted_match uuid, step integer) returns void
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
  where match.id = counted_match and match.rated and rated_winner is not null
  on conflict (club_id, member_id, opponent_id, sport) do update
    set won = head_to_head.won + excluded.won, lost = head_to_head.lost + excluded.lost;
end $$;

-- A game that has become a match changes with that match.
create function sport_of_game_for(club uuid, played uuid) returns text[] language plpgsql stable as $$
begin
  return array(select sport::text from game where club_id = club and match_id = played);
end $$;
call announce_changes('match_player', 'games', about => 'sport_of_game_for(club_id, match_id)',
  columns => 'club_id, match_id, member_id, starts_at, status, dropped_out',
  only_if => $$status = 'scheduled' and sport_of_game_for(club_id, match_id) <> '{}'$$);
call announce_changes('game_seat', 'freeTime', about => 'sports_of(club_id, member_id)',
  columns => 'club_id, game_id, member_id, state', only_if => $$state in ('in', 'invited')$$);
call announce_changes('game', 'freeTime', columns => 'club_id, id, starts_at, ends_at, status',
  about => 'array(select unnest(sports_of(club_id, seated)) from unnest(seated_in(club_id, id)) seated)',
  only_if => $$status = 'open'$$);

-- Whether a match can be moved, reported or asked for again depends on its players' other plans.
-- These are the players of the member's matches for which a plan at this time can matter.
create function fellow_players(club uuid, player uuid, planned timestamptz) returns uuid[]
language plpgsql stable as $$
begin
  return array(
    select unnest(players_of(club, match_id)) from match_player own
    where club_id = club and member_id = player and status in ('scheduled', 'cancelled', 'not_played')
      and starts_at between planned - interval '30 days' and planned + interval '16 days'
      and (status <> 'scheduled' or starts_at < planned - interval '6 days'
        or (select proposed_start is not null from match where club_id = club and id = own.match_id)));
end $$;
call announce_changes('match_player', 'plans',
  $$member_id || players_of(club_id, match_id)
    || case when status = 'scheduled' then fellow_players(club_id, member_id, starts_at) end$$);
