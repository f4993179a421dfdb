-- No column defaults to now(): time comes from the server's clock.
create type user_role as enum ('clinician', 'facility', 'admin');

create table users (
  id uuid primary key default gen_random_uuid(),
  role user_role not null,
  email text not null unique check (email = lower(email)),
  language text not null,
  time_zone text not null,
  email_on boolean not null default true,
  push_on boolean not null default true,
  created_at timestamptz not null
);
create index on users (role) where role = 'admin';
comment on column users.language is '@type Language from core';

-- One row an address. Its times outlive the code, so a resend resets no limit.
create table sign_in_codes (
  email text primary key,
  role user_role not null,
  code_hash bytea,
  expires_at timestamptz not null,
  sent_at timestamptz[] not null default '{}',
  failed_at timestamptz[] not null default '{}'
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  last_used_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (last_used_at);
