create type channel as enum ('email', 'push');

create table push_tokens (
  token text primary key,
  session_id uuid not null unique references sessions on delete cascade,
  user_id uuid not null references users on delete cascade,
  platform text not null check (platform in ('ios', 'android'))
);
create index on push_tokens (user_id);

-- Something that happened, with all that its message needs.
create table events (
  id bigint generated always as identity primary key,
  name text not null,
  ref_id uuid not null,
  key text unique,
  data jsonb not null,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  retracted_because text
);
create index on events (ref_id);

-- The inbox.
create table notifications (
  id bigint generated always as identity primary key,
  event_id bigint not null references events on delete cascade,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  read_at timestamptz,
  unique (event_id, user_id)
);
create index on notifications (user_id, id);

create table deliveries (
  notification_id bigint not null references notifications on delete cascade,
  channel channel not null,
  priority smallint not null,
  due_at timestamptz,
  attempts smallint not null default 0,
  outcome text,
  primary key (notification_id, channel)
);
