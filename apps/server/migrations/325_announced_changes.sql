-- What each table's rows are part of, and whom a change to them concerns.

-- The club and its admins.
call announce_changes('club', 'club', columns => 'id as club_id, name, contact_email, booking_url');
call announce_changes('club', 'everything', columns => 'id as club_id, zone');
call announce_changes('club', 'admin', 'admins_of(club_id)', columns => 'id as club_id, *');
call announce_changes('admin_action', 'admin', 'admins_of(club_id)');
call announce_changes('attention_told', 'admin', 'admins_of(club_id)', columns => 'club_id, kind, count');
call announce_changes('announcement', 'announcements');
call announce_changes('report', 'admin', 'admins_of(club_id)');
call announce_changes('import_run', 'admin', 'admins_of(club_id)');

-- Members.
call announce_changes('list_entry', 'admin', 'admins_of(club_id)');
-- Nobody holds a number that is being added or removed, so only its updates concern members.
call announce_changes('list_entry', 'everything', 'holders_of_number(club_id, federation_no)',
  columns => 'club_id, federation_no, is_admin, birth_date',
  events => '{update}');
call announce_changes('list_entry', 'reach',
  columns => 'club_id, federation_no, active, suspended, birth_date',
  only_if => 'cardinality(holders_of_number(club_id, federation_no)) > 0',
  events => '{update}');
call announce_changes('list_entry', 'people', about => 'holders_of_number(club_id, federation_no)',
  columns => 'club_id, federation_no, active, suspended, birth_date',
  only_if => 'cardinality(holders_of_number(club_id, federation_no)) > 0',
  events => '{update}');
call announce_changes('list_entry', 'games', columns => 'club_id, federation_no, birth_date',
  only_if => 'cardinality(holders_of_number(club_id, federation_no)) > 0',
  events => '{update}');
call announce_changes('list_entry', 'clubGroups', columns => 'club_id, federation_no, birth_date',
  only_if => 'cardinality(holders_of_number(club_id, federation_no)) > 0', events => '{update}');
call announce_changes('list_entry', 'results', columns => 'club_id, federation_no, birth_date',
  only_if => 'cardinality(holders_of_number(club_id, federation_no)) > 0', events => '{update}');
call announce_changes('list_entry', 'profile', 'holders_of_number(club_id, federation_no)',
  columns => 'club_id, federation_no, email',
  events => '{update}');
call announce_changes('member', 'profile', 'array[id]');
call announce_changes('member', 'admin', 'admins_of(club_id)',
  columns => 'club_id, id, display_name, consent, claimed_with_code, confirmed, ended_at');
call announce_changes('member', 'people', about => 'array[id]',
  columns => 'club_id, id, display_name, photo_id, consent, ended_at');
-- Make a four reads who hides and, for a ladies', men's or mixed game, genders.
call announce_changes('member', 'freeTime', about => 'sports_of(club_id, id)',
  columns => 'club_id, id, hidden, gender', only_if => 'hidden or gender is not null');
call announce_changes('member', 'reach', columns => 'club_id, id, consent, confirmed, ended_at',
  only_if => 'consent is not null or not confirmed or ended_at is not null');
call announce_changes('member', 'everything', 'with_chat_partners(club_id, array[id])',
  columns => 'club_id, id, consent, confirmed, ended_at');
call announce_changes('member', 'games', columns => 'club_id, id, consent', only_if => 'consent is not null');
call announce_changes('member', 'clubGroups', columns => 'club_id, id, consent', events => '{update}');
call announce_changes('member', 'ratings', columns => 'club_id, id, off_ranking', only_if => 'off_ranking');
call announce_changes('member', 'results',
  columns => 'club_id, id, off_ranking, consent, confirmed, ended_at', events => '{update}');
call announce_changes('sport_profile', 'profile', 'array[member_id]');
call announce_changes('sport_profile', 'freeTime', about => 'array[sport]');
call announce_changes('sport_profile', 'fellowPlayers', 'unsettled_with(club_id, member_id)',
  columns => 'club_id, member_id, sport, playing');
call announce_changes('sport_profile', 'groups', 'group_mates(club_id, member_id)');
call announce_changes('block', 'everything', 'blocker_id || holders_of_number(club_id, blocked_no)');
call announce_changes('block', 'fellowPlayers',
  'unsettled_with(club_id, blocker_id, holders_of_number(club_id, blocked_no))');
call announce_changes('favourite', 'profile', 'array[member_id]');
call announce_changes('session', 'profile', 'array[member_id]');
call announce_changes('claim_code', 'admin', 'admins_of(club_id)');
call announce_changes('calendar_link', 'profile', 'array[member_id]');

-- Notices and mail.
-- Mailing a notice changes nothing in an inbox, and a chat's messages are in none.
call announce_changes('notice', 'notices', 'array[member_id]',
  columns => 'club_id, id, member_id, type, read_at', only_if => $$type <> 'chat.message'$$);
call announce_changes('muted_notice', 'profile', 'array[member_id]');
call announce_changes('mail_preference', 'profile', 'array[member_id]',
  columns => 'club_id, member_id, choices, stopped, refused_address, proved_at');
-- Admins are shown the addresses that the mail server refuses.
call announce_changes('mail_preference', 'admin', 'admins_of(club_id)',
  columns => 'club_id, refused_address', only_if => 'refused_address is not null');

-- Inviting those who have not registered.
call announce_changes('invitation_setting', 'club', columns => 'club_id, members_may_invite');
call announce_changes('invitation_setting', 'admin', 'admins_of(club_id)');
call announce_changes('club_invitation', 'admin', 'admins_of(club_id)',
  columns => 'club_id, federation_no, address, is_reminder, state');
call announce_changes('invitation_stop', 'admin', 'admins_of(club_id)');
call announce_changes('play_invite', 'plans', 'array[member_id]');

-- Availability.
call announce_changes('availability_week', 'profile', 'array[member_id]',
  columns => 'club_id, member_id, sport, days');
call announce_changes('availability_week', 'freeTime', about => 'array[sport]',
  columns => 'club_id, member_id, sport, days');
call announce_changes('availability_exception', 'profile', 'array[member_id]');
call announce_changes('availability_exception', 'freeTime',
  about => 'case when sport is null then sports_of(club_id, member_id) else array[sport::text] end');
call announce_changes('availability_exception', 'groups', 'group_mates(club_id, member_id)');

-- Courts.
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
call announce_changes('court_hold', 'groups', 'group_behind_match(club_id, match_id)');
call announce_changes('court_alias', 'admin', 'admins_of(club_id)');
call announce_changes('booking_feed', 'admin', 'admins_of(club_id)');

-- Duos, challenges and posts.
call announce_changes('duo_invite', 'plans', 'array[inviter_id, invitee_id]');
call announce_changes('duo_member', 'plans', 'array[member_id]');
call announce_changes('duo_member', 'freeTime', about => 'array[sport]');
call announce_changes('challenge', 'plans',
  'members_behind(club_id, challenger_id) || members_behind(club_id, recipient_id)');
call announce_changes('partner_post', 'posts', about => 'array[sport]');
call announce_changes('post_reply', 'posts', 'array[member_id]');

-- Matches.
call announce_changes('match', 'plans', 'players_of(club_id, id)');
call announce_changes('match', 'admin', 'admins_of(club_id)', columns => 'club_id, id, starts_at, status');
call announce_changes('match_player', 'plans',
  $$member_id || players_of(club_id, match_id)
    || case when status = 'scheduled' then fellow_players(club_id, member_id, starts_at) end$$);
call announce_changes('match_player', 'freeTime', about => 'sports_of(club_id, member_id)',
  columns => 'club_id, member_id, starts_at, ends_at, status, dropped_out',
  only_if => $$status = 'scheduled'$$);
call announce_changes('match_player', 'games', about => 'sport_of_game_for(club_id, match_id)',
  columns => 'club_id, match_id, member_id, starts_at, status, dropped_out',
  only_if => $$status = 'scheduled' and sport_of_game_for(club_id, match_id) <> '{}'$$);
call announce_changes('match_player', 'groups',
  'group_behind_match(club_id, match_id) || group_mates(club_id, member_id)');

-- Games.
call announce_changes('game', 'plans', 'host_id || seated_in(club_id, id)');
call announce_changes('game', 'games', about => 'array[sport]');
call announce_changes('game', 'freeTime', columns => 'club_id, id, starts_at, ends_at, status',
  about => 'array(select unnest(sports_of(club_id, seated)) from unnest(seated_in(club_id, id)) seated)',
  only_if => $$status = 'open'$$);
call announce_changes('game', 'fellowPlayers',
  'array(select unnest(fellow_players(club_id, seated, starts_at)) from unnest(seated_in(club_id, id)) seated)',
  columns => 'club_id, id, starts_at, ends_at, status', only_if => $$status = 'open'$$);
call announce_changes('game', 'groups',
  'group_behind(club_id, id) || array(select unnest(group_mates(club_id, seated)) from unnest(seated_in(club_id, id)) seated)',
  columns => 'club_id, id, starts_at, ends_at, status, match_id, series_date, places, plays_short');
call announce_changes('game', 'evenings', only_if => $$series_kind = 'evening'$$);
call announce_changes('game_seat', 'plans', 'member_id || seated_in(club_id, game_id)');
call announce_changes('game_seat', 'games', only_if => $$state <> 'told' and not exists (
    select from evening where (evening.club_id, evening.game_id) = (game_seat.club_id, game_seat.game_id))$$,
  about => 'array(select sport from game where (game.club_id, id) = (game_seat.club_id, game_id))');
call announce_changes('game_seat', 'freeTime', about => 'sports_of(club_id, member_id)',
  columns => 'club_id, game_id, member_id, state', only_if => $$state in ('in', 'invited')$$);
call announce_changes('game_seat', 'fellowPlayers', $$fellow_players(club_id, member_id,
    (select starts_at from game where (game.club_id, id) = (game_seat.club_id, game_id)))$$,
  columns => 'club_id, game_id, member_id, state', only_if => $$state = 'in'$$);
call announce_changes('game_seat', 'groups', 'group_behind(club_id, game_id) || group_mates(club_id, member_id)',
  columns => 'club_id, game_id, member_id, state, side', only_if => $$state <> 'told'$$);
call announce_changes('game_seat', 'evenings', about => 'array[game_id]', only_if => $$(select true
  from evening where (evening.club_id, evening.game_id) = (game_seat.club_id, game_seat.game_id))$$);

-- Series and groups.
call announce_changes('series', 'clubGroups', about => 'array[sport]',
  columns => 'club_id, id, name, sport, state, first_date, last_date, every_weeks, start_minute,
    minutes, courts, court_ids, places, lowest_level, highest_level, rated');
call announce_changes('series', 'groups', 'members_of_group(club_id, id)',
  columns => 'club_id, id, name, state, first_date, last_date, every_weeks, start_minute, minutes,
    courts, court_ids, rated');
call announce_changes('series', 'evenings', only_if => $$kind = 'evening'$$);
call announce_changes('series_organiser', 'clubGroups',
  about => 'array(select sport from series where (series.club_id, id) = (series_organiser.club_id, series_id))');
call announce_changes('series_organiser', 'groups', 'members_of_group(club_id, series_id)');
call announce_changes('standing_group', 'groups', 'members_of_group(club_id, series_id)');
call announce_changes('standing_group', 'clubGroups',
  about => 'array(select sport from series where (series.club_id, id) = (standing_group.club_id, series_id))');
call announce_changes('group_member', 'groups', 'member_id || members_of_group(club_id, series_id)');
call announce_changes('group_member', 'clubGroups', columns => 'club_id, series_id, member_id, role, state',
  about => 'array(select sport from series where (series.club_id, id) = (group_member.club_id, series_id))');
call announce_changes('group_date', 'groups', 'group_behind(club_id, game_id)',
  columns => 'club_id, game_id, deadline');
call announce_changes('group_answer', 'groups', 'group_behind(club_id, game_id)');

-- Club evenings.
call announce_changes('evening_organiser', 'everything', 'array[member_id]');
call announce_changes('evening_organiser', 'admin', 'admins_of(club_id)');
call announce_changes('evening_plan', 'evenings', about => 'array[series_id]');
call announce_changes('evening', 'evenings',
  columns => 'club_id, game_id, style, points_total, round_minutes, category, singles, closed_at');
call announce_changes('evening', 'plans', 'following_evening(club_id, game_id)',
  columns => 'club_id, game_id, style, points_total, round_minutes, category, singles, closed_at');
call announce_changes('evening', 'admin', 'admins_of(club_id)', only_if => 'closed_at is not null');
call announce_changes('attendance', 'plans', 'following_evening(club_id, game_id)');
call announce_changes('attendance', 'evenings', about => 'array[game_id]');
call announce_changes('evening_round', 'plans', 'following_evening(club_id, game_id)');
call announce_changes('evening_round', 'evenings', about => 'array[game_id]');
call announce_changes('pairing', 'plans', 'following_evening(club_id, game_id)');
-- The Feed shows the winners of a closed evening, and names none of its courts.
call announce_changes('pairing', 'evenings', about => $$array[id] || array(select game_id from evening
  where (evening.club_id, evening.game_id) = (pairing.club_id, pairing.game_id) and closed_at is not null)$$);
call announce_changes('evening_kudos', 'evenings', about => 'array[game_id]');

-- Results.
call announce_changes('score_report', 'plans', 'players_of(club_id, match_id)');
call announce_changes('result', 'plans', 'players_of(club_id, match_id)');
call announce_changes('result', 'admin', 'admins_of(club_id)', only_if => 'disputed_at is not null');
call announce_changes('result', 'results', only_if => 'confirmed_at is not null');
call announce_changes('kudos', 'results', about => 'array[match_id]');
call announce_changes('rating', 'ratings', about => 'array[sport, holder_id::text]');
-- A group that looks for a regular takes its range from the levels of its active members.
call announce_changes('rating', 'clubGroups', about => 'array[sport]',
  columns => 'club_id, holder_id, sport, level, listed_as', events => '{update}',
  only_if => $$exists (select from group_member mate join standing_group using (club_id, series_id)
    where (mate.club_id, mate.member_id) = (rating.club_id, holder_id) and seeks_regular)$$);
call announce_changes('rating', 'profile', 'members_behind(club_id, holder_id)',
  columns => 'club_id, holder_id, sport, ranking, rating, level, matches_played');

-- Chat. A new message also travels to its room, whole.
call announce_changes('participant', 'chat', 'array[member_id]');
call announce_changes('participant', 'threads', 'member_id || participants_of(club_id, thread_id)',
  columns => 'club_id, thread_id, member_id');
call announce_changes('thread', 'threads', 'participants_of(club_id, id)',
  columns => 'club_id, id, subject_kind, subject_id, sport, starts_at, title');
call announce_changes('message', 'chat', 'participants_of(club_id, thread_id)');
call announce_changes('message', 'threads', 'participants_of(club_id, thread_id)', only_if => 'body is null');
call announce_changes('direct_messages_off', 'profile', 'array[member_id]');
call announce_changes('direct_messages_off', 'people', about => 'array[member_id]');
