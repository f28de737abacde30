-- Whom a change concerns and what it is about, for the declarations in the next migration.
-- Each function takes the club, because jobs and sign-in write from outside one.

create function admins_of(club uuid) returns uuid[] language plpgsql stable as $$
begin
  return array(
    select unnest(holders_of_number(club, federation_no))
    from list_entry where club_id = club and is_admin);
end $$;

-- Former holders of the number too.
create function holders_of_number(club uuid, number text) returns uuid[] language plpgsql stable as $$
begin
  return array(select id from member where club_id = club and federation_no = number);
end $$;

create function players_of(club uuid, of_match uuid) returns uuid[] language plpgsql stable as $$
begin
  return array(select member_id from match_player where club_id = club and match_id = of_match);
end $$;

create function seated_in(club uuid, of_game uuid) returns uuid[] language plpgsql stable as $$
begin
  return array(select member_id from game_seat
    where club_id = club and game_id = of_game and state not in ('told', 'out'));
end $$;

create function participants_of(club uuid, of_thread uuid) returns uuid[] language plpgsql stable as $$
begin
  return array(select member_id from participant where club_id = club and thread_id = of_thread);
end $$;

-- These members, and whoever shares a chat with one of them.
create function with_chat_partners(club uuid, members uuid[]) returns uuid[]
language plpgsql stable as $$
begin
  return members || array(
    select distinct unnest(participants_of(club, thread_id)) from participant
    where club_id = club and member_id = any (members) and last_message_at is not null);
end $$;

-- The member, or both members of the duo.
create function members_behind(club uuid, holder uuid) returns uuid[] language plpgsql stable as $$
begin
  return coalesce(
    (select array[member_a, member_b] from duo where club_id = club and id = holder), array[holder]);
end $$;

create function sports_of(club uuid, player uuid) returns text[] language plpgsql stable as $$
begin
  return array(select sport::text from sport_profile
    where club_id = club and member_id = player and playing);
end $$;

-- The sports that are played on a court's ground.
create function sports_on(club uuid, of_court uuid) returns text[] language plpgsql stable as $$
begin
  return array(select sport::text from court where club_id = club and id = any (
    of_court || array(select linked_id from court_link where club_id = club and court_id = of_court)));
end $$;

-- The club's dates that a span touches.
create function dates_of(club uuid, starts timestamptz, ends timestamptz) returns text[]
language plpgsql stable as $$
declare
  club_zone text := (select zone from club own where own.id = dates_of.club);
  first_date date := timezone(club_zone, starts);
begin
  return array(select to_char(first_date + days, 'YYYY-MM-DD')
    from generate_series(0, timezone(club_zone, ends)::date - first_date) days);
end $$;

-- A game that has become a match changes with that match.
create function sport_of_game_for(club uuid, of_match uuid) returns text[] language plpgsql stable as $$
begin
  return array(select sport::text from game where club_id = club and match_id = of_match);
end $$;

-- Whether a challenge can be accepted, or a match moved, reported or asked for again, depends on
-- its players' other plans. These are the members to whom a plan of `player` at this time can matter.
create function fellow_players(club uuid, player uuid, planned timestamptz) returns uuid[]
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

create function members_of_group(club uuid, of_group uuid) returns uuid[] language plpgsql stable as $$
begin
  return array(select member_id from group_member where club_id = club and series_id = of_group);
end $$;

-- The members of the group to which a date, or one of its courts, belongs.
create function group_behind(club uuid, of_game uuid) returns uuid[] language plpgsql stable as $$
declare
  own_date uuid := coalesce((select date_id from game where club_id = club and id = of_game), of_game);
begin
  return members_of_group(club, (select series_id from game where club_id = club and id = own_date));
end $$;

create function group_behind_match(club uuid, of_match uuid) returns uuid[] language plpgsql stable as $$
begin
  return coalesce((select group_behind(club, date_id) from game
    where club_id = club and match_id = of_match and date_id is not null), '{}');
end $$;

-- Everybody in any of this member's groups. A holiday or another plan changes the answer that they see.
create function group_mates(club uuid, of_member uuid) returns uuid[] language plpgsql stable as $$
begin
  return array(select unnest(members_of_group(club, series_id)) from group_member
    where club_id = club and member_id = of_member);
end $$;

-- Those who must see a change to the night at once. The rest of the club follows a little later.
create function following_evening(club uuid, of_evening uuid) returns uuid[] language plpgsql stable as $$
begin
  return seated_in(club, of_evening) || admins_of(club)
    || array(select member_id from evening_organiser where club_id = club);
end $$;
