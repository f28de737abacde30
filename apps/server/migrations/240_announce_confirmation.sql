-- Admins' lists show who waits to be confirmed.
call announce_changes('member', 'admin', 'admins_of(club_id)',
  columns => 'club_id, id, display_name, consent, confirmed, claimed_with_code, ended_at');
