create domain import_kind as text check (value in ('members', 'bookings'));

-- One import of a file. Its line in the admin log says who made it and when, and it is deleted
-- with that line.
create table import_run (
  club_id uuid not null default current_club(),
  id uuid not null default gen_random_uuid(),
  log_id bigint not null,
  kind import_kind not null,
  -- How many rows it added, changed and removed, and the dates that a booking file covered.
  summary jsonb not null,
  -- The bookings that it added and removed, as its preview listed them.
  bookings jsonb,
  -- What an Undo needs, in the shape of its kind. Null once the import cannot be undone any more.
  undo jsonb,
  undone boolean not null default false,
  primary key (club_id, id),
  unique (club_id, log_id),
  foreign key (club_id, log_id) references admin_action on delete cascade
);
create unique index only_the_latest_import_is_undoable on import_run (club_id, kind)
  where undo is not null;
call protect_club_table('import_run');

-- What a member import changed in one entry. `before` is null for an entry that it added.
create table import_change (
  club_id uuid not null default current_club(),
  import_id uuid not null,
  federation_no text not null,
  before jsonb,
  after jsonb not null,
  primary key (club_id, import_id, federation_no),
  foreign key (club_id, import_id) references import_run on delete cascade
);
call protect_club_table('import_change');
