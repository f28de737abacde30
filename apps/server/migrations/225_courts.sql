-- Two sports can each have a "Baan 1".
drop index court_name_once;
create unique index court_name_once on court (club_id, sport, lower(name));

-- The admin's answer to "Where are courts booked?". A club without a row books elsewhere.
create table court_setting (
  club_id uuid primary key default current_club() references club,
  booked_elsewhere boolean not null
);
call protect_club_table('court_setting');
call track_changes('court_setting', '''courts''');

-- An admin has said that the feed is right to hold no bookings. That lasts until it holds some.
alter table booking_feed add column empty_confirmed boolean not null default false;

alter table court_hold
  -- Who recorded the booking, and is reminded to cancel it.
  add booked_by uuid,
  -- The court that it held last before this one. A booking there may be the players' own.
  add former_court_id uuid,
  add foreign key (club_id, booked_by) references member;
create index court_hold_by_booker on court_hold (club_id, booked_by) where booked_by is not null;
