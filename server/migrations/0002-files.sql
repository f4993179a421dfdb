create table files (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  name text not null,
  mime text not null,
  content bytea not null,
  created_at timestamptz not null
);
create index on files (owner_id);
