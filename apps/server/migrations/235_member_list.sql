create domain gender as text check (value in ('female', 'male'));

alter table list_entry
  add gender gender,
  -- The federation's speelsterkte or rating, under keys such as "tennisSingles".
  add ratings jsonb not null default '{}',
  -- The last day of a membership, from an imported end date that was still to come.
  add last_day date,
  -- The hash of the address, if the mail server refused it for a claim code.
  add refused_claim_address bytea;
alter table member add gender gender;
alter table sport_profile
  add singles_rating double precision check (singles_rating >= 1 and singles_rating < 10),
  add doubles_rating double precision check (doubles_rating >= 1 and doubles_rating < 10);

-- Nothing of the list is shown to a member before they are confirmed.
create function prefill_from_list() returns trigger language plpgsql as $$
declare
  listed list_entry;
begin
  select * into listed from list_entry
  where (club_id, federation_no) = (new.club_id, new.federation_no);
  new.gender := coalesce(new.gender, listed.gender);
  update sport_profile set
    singles_rating = (listed.ratings ->> (sport || 'Singles'))::float8,
    doubles_rating = (listed.ratings ->> (sport || 'Doubles'))::float8
  where (club_id, member_id) = (new.club_id, new.id)
    and listed.ratings <> '{}' and num_nonnulls(singles_rating, doubles_rating) = 0;
  return new;
end $$;
create trigger prefill_on_joining before insert on member
  for each row when (new.confirmed) execute function prefill_from_list();
create trigger prefill_on_confirming before update of confirmed on member
  for each row when (new.confirmed and not old.confirmed) execute function prefill_from_list();

-- A member's name, gender and ratings start as the list's. Each follows the list's corrections
-- until the member chooses another value.
create function follow_list() returns trigger language plpgsql as $$
begin
  update member set
    display_name = case when display_name = old.full_name then new.full_name else display_name end,
    gender = case when gender is not distinct from old.gender then new.gender else gender end
  where (club_id, federation_no) = (new.club_id, new.federation_no) and ended_at is null and confirmed
    and (old.full_name, old.gender) is distinct from (new.full_name, new.gender);

  update sport_profile profile set
    singles_rating = case
      when singles_rating is not distinct from (old.ratings ->> (sport || 'Singles'))::float8
      then (new.ratings ->> (sport || 'Singles'))::float8 else singles_rating end,
    doubles_rating = case
      when doubles_rating is not distinct from (old.ratings ->> (sport || 'Doubles'))::float8
      then (new.ratings ->> (sport || 'Doubles'))::float8 else doubles_rating end
  where old.ratings <> new.ratings and (profile.club_id, member_id) = (new.club_id, (
    select id from member
    where (club_id, federation_no) = (new.club_id, new.federation_no) and ended_at is null and confirmed));
  return null;
end $$;
create trigger follow_list after update on list_entry for each row
  when ((old.full_name, old.gender, old.ratings) is distinct from (new.full_name, new.gender, new.ratings))
  execute function follow_list();
