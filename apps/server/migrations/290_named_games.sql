create domain game_category as text check (value in ('ladies', 'men', 'mixed'));

alter table game
  -- Otherwise only those who were named can see it and take a seat.
  add open_to_club boolean not null default true,
  add rated boolean not null default true,
  add category game_category,
  -- It was given its time less than two hours ahead, so it takes players until it ends.
  add short_notice boolean not null default false;

-- 'asking' is outside the level range and waits for the host's word. 'removed' was taken out or
-- turned down, and cannot come back uninvited.
alter domain seat_state drop constraint seat_state_check;
alter domain seat_state add constraint seat_state_check
  check (value in ('in', 'invited', 'told', 'waiting', 'out', 'matched', 'asking', 'removed'));

create or replace view game_now with (security_invoker) as
select club_id, id, sport, format, lowest_level, highest_level, host_id, opened_by, note, tend_at,
       match_id, starts_at, ends_at, thread_id, status, open_to_club, rated, category, short_notice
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
       end::game_status,
       open_to_club, match.rated, category, false
from game join match on (match.club_id, match.id) = (game.club_id, game.match_id);

-- Make a four reads who hides and, for a ladies', men's or mixed game, genders.
call announce_changes('member', 'freeTime', about => 'sports_of(club_id, id)',
  columns => 'club_id, id, hidden, gender', only_if => 'hidden or gender is not null');

-- Whether a game is rated is agreed before it becomes a match, and so is a challenge's.
alter table challenge add rated boolean not null default true;
