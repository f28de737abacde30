-- How admins order and search members. It comes after 080, which defines searchable().
alter table list_entry
  add search_name text not null generated always as (searchable(full_name)) stored;
create index list_entry_by_name on list_entry (club_id, search_name, federation_no);
create index list_entry_admins on list_entry (club_id, search_name, federation_no) where is_admin;

alter table member add shown_name text generated always as (searchable(display_name)) stored;
create index member_by_name on member (club_id, shown_name) include (id, federation_no);

-- A LIKE pattern for each word of a search.
create function search_patterns(search text) returns text[]
language sql immutable parallel safe
return array(
  select '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%'
  from regexp_split_to_table(searchable(search), '[\s,]+') word);
