create table files (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users on delete cascade,
  name text not null,
  mime text not null,
  content bytea not null,
  size_bytes integer not null generated always as (length(content)) stored,
  -- Set once pruning has found it in use, so that it isn't looked at again.
  kept boolean not null default false,
  created_at timestamptz not null
);
-- PDFs and photos are compressed already.
alter table files alter content set storage external;
create index on files (owner_id);
create index on files (created_at) where kept is false;
