-- When any server last finished a batch of each job, for the health check.
create table job_runs (
  name text primary key,
  finished_at timestamptz not null
);
