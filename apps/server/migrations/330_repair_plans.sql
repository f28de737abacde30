-- Ending a plan tells its players and frees its court, which only the server can do. So a job
-- repairs what release 0.1.0 left half alive (workflows/repair-plans.ts), ahead of the other jobs.
insert into job (kind, club_id, payload, run_at)
select 'repair plans', id, jsonb_build_object('clubId', id),
       least(now(), (select min(run_at) - interval '1 second' from job))
from club;
