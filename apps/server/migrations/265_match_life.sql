-- One module changes a match (features/matches/life), and its subscribers carry the consequences.
-- The functions confirm_result, auto_confirm_results and void_result are part of that module.
drop function follow_match, revise_match cascade;
drop trigger revise on match_player;
drop index match_player_to_remind;

-- An added match was played without being arranged, and is entered with its score.
create domain match_origin as text check (value in ('challenge', 'game', 'added'));

alter table match
  add origin match_origin not null default 'challenge',
  -- An unrated match keeps its result, and moves no rating, level or head to head.
  add rated boolean not null default true,
  add teams_changed_at timestamptz;
create index match_by_start on match (club_id, starts_at);
create index match_added_unsettled on match (created_at)
  where origin = 'added' and status in ('awaiting_confirmation', 'disputed');

alter table match_player
  -- Counts up within the match: whoever dropped out first is replaced first.
  add drop_out_turn integer,
  add occupied boolean not null
    generated always as (not dropped_out and status not in ('cancelled', 'not_played', 'void')) stored,
  -- The time of an added match is one player's rough memory, so it may overlap other matches.
  add time_is_rough boolean not null default false,
  drop constraint one_match_at_a_time;
alter table match_player add constraint one_match_at_a_time exclude using gist (
  club_id with =, member_id with =, tstzrange(starts_at, ends_at) with &&
) where (occupied and not time_is_rough);
drop index match_player_scheduled;
create index match_player_occupied on match_player (club_id, ends_at) where occupied;

-- With the reporter and their side, this says who played with whom. Null in singles.
alter table score_report add partner_id uuid;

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

-- No reminder is due more than 16 hours ahead, and a job that runs early waits for its time.
delete from job where kind = 'remind players';
insert into job (kind, club_id, payload, run_at)
select 'remind of match', club_id, jsonb_build_object('clubId', club_id, 'matchId', id),
       starts_at - interval '16 hours'
from match where status = 'scheduled';
