-- Whatever may end somebody's access makes every server process check its open sockets again.
-- As triggers, so that no way of signing out or deactivating can forget it.

create function doubt_session() returns trigger language plpgsql as $$
begin
  perform pg_notify('clubmatch_live',
    json_build_object('type', 'doubt', 'clubId', old.club_id, 'sessionId', old.id)::text);
  return null;
end $$;

create trigger doubt after delete or update of member_id on session
  for each row execute function doubt_session();

-- Its argument names the column with the club's id. Postgres sends equal payloads once per transaction.
create function doubt_club() returns trigger language plpgsql as $$
begin
  perform pg_notify('clubmatch_live',
    json_build_object('type', 'doubt', 'clubId', to_jsonb(old) -> tg_argv[0])::text);
  return null;
end $$;

create trigger doubt after update on list_entry
  for each row when (old.active and not new.active or new.suspended and not old.suspended) execute function doubt_club('club_id');
create trigger doubt after update on member
  for each row when (old.ended_at is null and new.ended_at is not null)
  execute function doubt_club('club_id');
create trigger doubt after update on club
  for each row when (old.affiliated and not new.affiliated) execute function doubt_club('id');
