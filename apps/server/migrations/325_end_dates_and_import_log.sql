-- The last day of a membership, from an imported end date that was still to come.
alter table list_entry add last_day date;

-- The bookings that an import added and removed, as its preview listed them.
alter table import_run add bookings jsonb;

-- What the clock said when the job got its time. It tells which jobs a wrong clock has misplaced.
alter table job add queued_at timestamptz;

-- Admins are shown the addresses that the mail server refuses.
call announce_changes('mail_preference', 'admin', 'admins_of(club_id)',
  columns => 'club_id, refused_address', only_if => 'refused_address is not null');
