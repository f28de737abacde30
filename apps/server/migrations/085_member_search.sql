-- The order of the admins' member list. It comes after 080, which defines searchable().
alter table list_entry
  add search_name text not null generated always as (searchable(full_name)) stored;
create index list_entry_by_name on list_entry (club_id, search_name, federation_no);
create index list_entry_admins on list_entry (club_id, search_name, federation_no) where is_admin;
