-- Either side of a challenge can offer other times, which passes the turn to the other.
alter table challenge add recipient_offered_last boolean not null default false;
update challenge set recipient_offered_last = true where counter_moments <> '[]';

-- Whether the match will be rated is agreed with the challenge.
alter table challenge add rated boolean not null default true;
