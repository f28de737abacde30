-- Tables tell open apps what changed, and for whom, so that no way of writing can forget to.

-- Without `members` it reaches the whole club. The limits keep a payload within NOTIFY's 8,000 bytes.
create function announce(club uuid, thing text, members uuid[], about text[]) returns void
language plpgsql as $$
begin
  if cardinality(about) > 80 or array_position(about, null) is not null then
    about := null;
  end if;
  members := array_remove(members, null);
  for place in 1..coalesce(cardinality(members), 1) by 100 loop
    perform pg_notify('clubmatch_live', json_strip_nulls(json_build_object(
      'type', 'changed', 'clubId', club, 'thing', thing, 'about', about,
      'memberIds', members[place:place + 99]))::text);
  end loop;
end $$;

-- Says that a table's rows are part of `thing`, one of those in packages/contract/src/changes.ts.
-- An update that leaves a row as it was announces nothing. Calling it again for the same table and
-- thing replaces the declaration. All but `columns` are expressions over a row, before and after:
--   audience  an array of the members whom it concerns; the whole club if left out
--   about     an array of ids, sports or dates; only a reply that mentions one goes stale
--   only_if   which rows count
--   columns   which columns count, with club_id and those that the expressions use
create procedure announce_changes(
  name regclass, thing text, audience text default null, about text default null,
  only_if text default 'true', columns text default '*'
) language plpgsql as $$
declare
  announcer text := lower(format('announce_%s_%s', name, thing));
  old_rows text := format('select %s from old_rows', columns);
  new_rows text := format('select %s from new_rows', columns);
  event text;
  tables text;
  changed_rows text;
begin
  for event, tables, changed_rows in values
    ('insert', 'new table as new_rows', new_rows),
    ('delete', 'old table as old_rows', old_rows),
    ('update', 'old table as old_rows new table as new_rows',
      format('(%s except %s) union all (%2$s except %1$s)', old_rows, new_rows))
  loop
    execute format($function$
      create or replace function %s_%s() returns trigger language plpgsql as $body$
      begin
        perform announce(club_id, tg_argv[0], %s, array_agg(distinct mentioned))
        from (%s) %s
        left join unnest((%s)::uuid[]) concerned on true
        left join unnest((%s)::text[]) mentioned on true
        where %s group by club_id;
        return null;
      end $body$ $function$,
      announcer, event, case when audience is null then 'null' else 'array_agg(distinct concerned)' end,
      changed_rows, name, coalesce(audience, 'null'), coalesce(about, 'null'), only_if);
    execute format(
      'create or replace trigger %s_%s after %2$s on %s referencing %s
       for each statement execute function %1$s_%2$s(%5$L)',
      announcer, event, name, tables, thing);
  end loop;
end $$;

-- Audiences and subjects. Each takes the club, because jobs and sign-in write from outside one.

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

create function players_of(club uuid, played uuid) returns uuid[] language plpgsql stable as $$
begin
  return array(select member_id from match_player where club_id = club and match_id = played);
end $$;

create function seated_in(club uuid, asking uuid) returns uuid[] language plpgsql stable as $$
begin
  return array(select member_id from game_seat
    where club_id = club and game_id = asking and state not in ('told', 'out'));
end $$;

create function participants_of(club uuid, chat uuid) returns uuid[] language plpgsql stable as $$
begin
  return array(select member_id from participant where club_id = club and thread_id = chat);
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
create function sports_on(club uuid, ground uuid) returns text[] language plpgsql stable as $$
begin
  return array(select sport::text from court where club_id = club and id = any (
    ground || array(select linked_id from court_link where club_id = club and court_id = ground)));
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

-- The club and its members.
call announce_changes('club', 'club', columns => 'id as club_id, name, contact_email, booking_url');
call announce_changes('club', 'everything', columns => 'id as club_id, zone');
call announce_changes('club', 'admin', 'admins_of(club_id)', columns => 'id as club_id, *');
call announce_changes('list_entry', 'admin', 'admins_of(club_id)');
call announce_changes('list_entry', 'everything', 'holders_of_number(club_id, federation_no)',
  columns => 'club_id, federation_no, is_admin, birth_date');
call announce_changes('member', 'profile', 'array[id]');
call announce_changes('member', 'admin', 'admins_of(club_id)',
  columns => 'club_id, id, display_name, consent, claimed_with_code, confirmed, ended_at');
call announce_changes('member', 'people', about => 'array[id]',
  columns => 'club_id, id, display_name, photo_id, consent, ended_at');
call announce_changes('member', 'freeTime', about => 'sports_of(club_id, id)',
  columns => 'club_id, id, hidden', only_if => 'hidden');
call announce_changes('sport_profile', 'profile', 'array[member_id]');
call announce_changes('sport_profile', 'freeTime', about => 'array[sport]');
call announce_changes('muted_notice', 'profile', 'array[member_id]');
call announce_changes('calendar_link', 'profile', 'array[member_id]');
call announce_changes('session', 'profile', 'array[member_id]');
call announce_changes('admin_action', 'admin', 'admins_of(club_id)');
call announce_changes('claim_code', 'admin', 'admins_of(club_id)');
call announce_changes('report', 'admin', 'admins_of(club_id)');

-- Who may meet whom.
call announce_changes('block', 'everything', 'blocker_id || holders_of_number(club_id, blocked_no)');
call announce_changes('member', 'reach', columns => 'club_id, id, consent, confirmed, ended_at',
  only_if => 'consent is not null or not confirmed or ended_at is not null');
call announce_changes('member', 'everything', 'with_chat_partners(club_id, array[id])',
  columns => 'club_id, id, consent, confirmed, ended_at');
call announce_changes('list_entry', 'reach',
  columns => 'club_id, federation_no, active, suspended, birth_date',
  only_if => 'cardinality(holders_of_number(club_id, federation_no)) > 0');
call announce_changes('list_entry', 'people', about => 'holders_of_number(club_id, federation_no)',
  columns => 'club_id, federation_no, active, suspended, birth_date',
  only_if => 'cardinality(holders_of_number(club_id, federation_no)) > 0');
call announce_changes('member', 'games', columns => 'club_id, id, consent', only_if => 'consent is not null');
call announce_changes('list_entry', 'games', columns => 'club_id, federation_no, birth_date',
  only_if => 'cardinality(holders_of_number(club_id, federation_no)) > 0');

-- Who and what is free.
call announce_changes('availability_week', 'profile', 'array[member_id]',
  columns => 'club_id, member_id, sport, days');
call announce_changes('availability_week', 'freeTime', about => 'array[sport]',
  columns => 'club_id, member_id, sport, days');
call announce_changes('availability_exception', 'profile', 'array[member_id]');
call announce_changes('availability_exception', 'freeTime',
  about => 'case when sport is null then sports_of(club_id, member_id) else array[sport::text] end');
call announce_changes('court', 'courtList');
call announce_changes('court', 'freeTime', about => 'array[sport]');
call announce_changes('court', 'courts', about => 'array[sport]');
call announce_changes('court_link', 'courtList');
call announce_changes('court_link', 'freeTime', about => 'sports_on(club_id, court_id)');
call announce_changes('court_link', 'courts', about => 'sports_on(club_id, court_id)');
call announce_changes('court_booking', 'freeTime', about => 'sports_on(club_id, court_id)');
call announce_changes('court_booking', 'courts', about => 'dates_of(club_id, starts_at, ends_at)');
call announce_changes('court_coverage', 'freeTime', about => 'sports_on(club_id, court_id)');
call announce_changes('court_coverage', 'courts', about => 'dates_of(club_id, starts_at, ends_at)');
call announce_changes('court_coverage', 'admin', 'admins_of(club_id)');
call announce_changes('court_setting', 'freeTime');
call announce_changes('court_setting', 'courts');
call announce_changes('court_setting', 'courtList');
call announce_changes('court_hold', 'freeTime', about => 'sport::text || sports_on(club_id, court_id)');
call announce_changes('court_hold', 'courts', about => 'dates_of(club_id, starts_at, ends_at)');
call announce_changes('court_hold', 'plans', 'players_of(club_id, match_id)');
call announce_changes('court_alias', 'admin', 'admins_of(club_id)');
call announce_changes('booking_feed', 'admin', 'admins_of(club_id)');
call announce_changes('import_run', 'admin', 'admins_of(club_id)');

-- Plans.
call announce_changes('duo_invite', 'plans', 'array[inviter_id, invitee_id]');
call announce_changes('duo_member', 'plans', 'array[member_id]');
call announce_changes('duo_member', 'freeTime', about => 'array[sport]');
call announce_changes('challenge', 'plans',
  'members_behind(club_id, challenger_id) || members_behind(club_id, recipient_id)');
call announce_changes('match', 'plans', 'players_of(club_id, id)');
call announce_changes('match', 'admin', 'admins_of(club_id)', columns => 'club_id, id, starts_at, status');
call announce_changes('match_player', 'plans', 'member_id || players_of(club_id, match_id)');
call announce_changes('match_player', 'freeTime', about => 'sports_of(club_id, member_id)',
  columns => 'club_id, member_id, starts_at, ends_at, status, dropped_out',
  only_if => $$status = 'scheduled'$$);
call announce_changes('game', 'plans', 'host_id || seated_in(club_id, id)');
call announce_changes('game', 'games', about => 'array[sport]');
call announce_changes('game_seat', 'plans', 'member_id || seated_in(club_id, game_id)');
call announce_changes('game_seat', 'games', only_if => $$state <> 'told'$$,
  about => 'array(select sport from game where (game.club_id, id) = (game_seat.club_id, game_id))');
call announce_changes('partner_post', 'posts', about => 'array[sport]');
call announce_changes('post_reply', 'posts', 'array[member_id]');

-- Results.
call announce_changes('score_report', 'plans', 'players_of(club_id, match_id)');
call announce_changes('result', 'plans', 'players_of(club_id, match_id)');
call announce_changes('result', 'admin', 'admins_of(club_id)', only_if => 'disputed_at is not null');
call announce_changes('result', 'results', only_if => 'confirmed_at is not null');
call announce_changes('kudos', 'results', about => 'array[match_id]');
call announce_changes('rating', 'ratings', about => 'array[sport, holder_id::text]');
call announce_changes('rating', 'profile', 'members_behind(club_id, holder_id)',
  columns => 'club_id, holder_id, sport, ranking, rating, level, matches_played');

call announce_changes('notice', 'notices', 'array[member_id]');

-- Chat. A new message also travels to its room, whole.
call announce_changes('participant', 'chat', 'array[member_id]');
call announce_changes('participant', 'threads', 'member_id || participants_of(club_id, thread_id)',
  columns => 'club_id, thread_id, member_id');
call announce_changes('thread', 'threads', 'participants_of(club_id, id)',
  columns => 'club_id, id, subject_kind, subject_id, sport, starts_at');
call announce_changes('message', 'chat', 'participants_of(club_id, thread_id)');
call announce_changes('message', 'threads', 'participants_of(club_id, thread_id)', only_if => 'body is null');
