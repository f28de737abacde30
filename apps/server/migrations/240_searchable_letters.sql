-- Without case and accents, so that "rene" finds René. Letters such as Ł, ø and ß have no accent to
-- take off, so they are spelled out.
create or replace function searchable(name text) returns text
language sql immutable parallel safe
return lower(translate(
  replace(replace(replace(replace(
    translate(regexp_replace(normalize(name, nfkd), '[\u0300-\u036f]', '', 'g'), 'ÆŒÞẞ', 'æœþß'),
    'æ', 'ae'), 'œ', 'oe'), 'þ', 'th'), 'ß', 'ss'),
  'ŁłØøĐđÐðĦħı’‘', 'llooddddhhi'''''));

-- Writing a name again renews what is stored of it for searches, the ranking's copy included.
update list_entry set full_name = full_name where search_name <> searchable(full_name);
update member set display_name = display_name where shown_name <> searchable(display_name);
