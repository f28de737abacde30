create domain game_category as text check (value in ('ladies', 'men', 'mixed'));

-- These states join those of the first release:
--   matched  had a seat when the game became a match, or came in later as a substitute. Whether
--            they still play is for the match to say.
--   asking   is outside the level range, and waits for the host's answer.
--   removed  was taken out or turned down, and cannot come back uninvited.
alter domain seat_state drop constraint seat_state_check;
alter domain seat_state add constraint seat_state_check
  check (value in ('in', 'invited', 'told', 'waiting', 'out', 'matched', 'asking', 'removed'));

-- When the game is next reviewed: to ask more players, or to end it or its waiting list.
alter table game rename tend_at to review_at;
update job set kind = 'review game' where kind = 'tend game';

-- Two who were named for the same side play together.
alter table game_seat add side side;
alter table game
  alter starts_at drop not null, alter ends_at drop not null, alter status drop not null,
  alter thread_id drop not null,
  -- Wrote the note. Hosting can pass to somebody else.
  add opened_by uuid,
  -- Otherwise only those who were named can see it and take a seat.
  add open_to_club boolean not null default true,
  add rated boolean not null default true,
  add category game_category,
  -- It was given its time less than two hours ahead, so it takes players until it ends.
  add short_notice boolean not null default false,
  add foreign key (club_id, opened_by) references member;
create index game_by_opener on game (club_id, opened_by);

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
  update game set review_at = starts_at - interval '30 minutes'
  where status = 'full' and starts_at > now() and exists (
    select from game_seat where (club_id, game_id) = (game.club_id, game.id) and state = 'waiting')
  returning club_id, id, review_at
)
insert into job (kind, club_id, payload, run_at)
select 'review game', club_id, jsonb_build_object('clubId', club_id, 'gameId', id), review_at from waited_for;

update game_seat seat set state = 'matched' from game
where (game.club_id, game.id) = (seat.club_id, seat.game_id) and match_id is not null and state = 'in';
update game set starts_at = null, ends_at = null, status = null, thread_id = null
where match_id is not null;

alter table game drop partner_id, add constraint match_takes_over check (
  num_nulls(starts_at, ends_at, status) = case when match_id is null then 0 else 3 end
  and (thread_id is null) = (match_id is not null or series_id is not null));

-- Every game with its time, status and thread. Once it has become a match, they are the match's.
create view game_now with (security_invoker) as
select club_id, id, sport, format, lowest_level, highest_level, host_id, opened_by, note, review_at,
       match_id, starts_at, ends_at, thread_id, status, open_to_club, rated, category, short_notice,
       series_id, series_kind, series_date, places, courts, court_ids, date_id, plays_short, paused
from game where match_id is null
union all
select game.club_id, game.id, game.sport, game.format, lowest_level, highest_level, host_id, opened_by,
       note, review_at, match_id, match.starts_at, match.ends_at, match.thread_id,
       case
         when match.status in ('cancelled', 'not_played') then 'cancelled'
         when match.status = 'scheduled' and exists (
           select from match_player player
           where (player.club_id, player.match_id) = (match.club_id, match.id) and dropped_out) then 'open'
         else 'full'
       end::game_status,
       open_to_club, match.rated, category, false,
       series_id, series_kind, series_date, places, courts, court_ids, date_id, plays_short, paused
from game join match on (match.club_id, match.id) = (game.club_id, game.match_id);
grant select on game_now to clubmatch_member, clubmatch_system;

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
