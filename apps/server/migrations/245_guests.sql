-- A guest is somebody without an account whom a member brings to one game or evening. Their row in
-- member is a membership that ended as it began, so they can take any seat and are in no list.
-- It carries the number and consent of the member who brought them: whoever may not meet that
-- member does not get to read the name that they typed.
alter table member add guest_of uuid,
  add foreign key (club_id, guest_of) references member,
  add constraint guest_is_no_member
    check (guest_of is null or (ended_at is not null and account_id is null and not confirmed));
create index member_guests on member (club_id, guest_of) where guest_of is not null;
