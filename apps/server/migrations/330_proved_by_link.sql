-- A confirmation link shows that an address is read, but not that its reader chose the account's
-- password or holds its sign-ins.
alter table account add proved_by_link_only boolean not null default false;
