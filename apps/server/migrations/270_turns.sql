-- Either side of a challenge can offer other times, which passes the turn to the other.
alter table challenge add recipient_offered_last boolean not null default false;
update challenge set recipient_offered_last = true where counter_moments <> '[]';

alter table court_hold
  -- Who recorded the booking, and is reminded to cancel it.
  add booked_by uuid,
  -- The court that it held last before this one. A booking there may be the players' own.
  add former_court_id uuid,
  add foreign key (club_id, booked_by) references member;
create index court_hold_by_booker on court_hold (club_id, booked_by) where booked_by is not null;

-- Whether a challenge can be accepted, or a match moved, reported or asked for again, depends on
-- its players' other plans. These are the members to whom a plan of `player` at this time can matter.
create or replace function fellow_players(club uuid, player uuid, planned timestamptz) returns uuid[]
language plpgsql stable as $$
declare
  sides uuid[] := player || array(
    select duo_id from duo_member where club_id = club and member_id = player);
begin
  return array(
    select unnest(players_of(club, match_id)) from match_player own
    where club_id = club and member_id = player and status in ('scheduled', 'cancelled', 'not_played')
      and starts_at > planned - interval '70 days'
      and (starts_at between planned - interval '30 days' and planned + interval '1 day'
          and (status <> 'scheduled' or starts_at < planned - interval '6 days')
        or (select proposed_start is not null from match where club_id = club and id = own.match_id))
    union
    select unnest(members_behind(club, challenger_id) || members_behind(club, recipient_id))
    from challenge
    where club_id = club and (challenger_id = any (sides) or recipient_id = any (sides))
      and status = 'pending' and expires_at > planned - interval '1 day');
end $$;

-- The players of the member's matches that have no result, or of those with one of `together` in them.
create function unsettled_with(club uuid, player uuid, together uuid[] default null) returns uuid[]
language plpgsql stable as $$
begin
  return array(
    select unnest(players_of(club, match_id)) from match_player
    where club_id = club and member_id = player and status in ('scheduled', 'cancelled', 'not_played')
      and (together is null or players_of(club, match_id) && together));
end $$;

call announce_changes('game_seat', 'fellowPlayers', $$fellow_players(club_id, member_id,
    (select starts_at from game where (game.club_id, id) = (game_seat.club_id, game_id)))$$,
  columns => 'club_id, game_id, member_id, state', only_if => $$state = 'in'$$);
call announce_changes('game', 'fellowPlayers',
  'array(select unnest(fellow_players(club_id, seated, starts_at)) from unnest(seated_in(club_id, id)) seated)',
  columns => 'club_id, id, starts_at, ends_at, status', only_if => $$status = 'open'$$);
call announce_changes('sport_profile', 'fellowPlayers', 'unsettled_with(club_id, member_id)',
  columns => 'club_id, member_id, sport, playing');
call announce_changes('block', 'fellowPlayers',
  'unsettled_with(club_id, blocker_id, holders_of_number(club_id, blocked_no))');
