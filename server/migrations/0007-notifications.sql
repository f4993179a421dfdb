create type channel as enum ('email', 'push');

-- It goes into every email, and can do nothing but switch email off.
alter table users add unsubscribe_token uuid not null unique default gen_random_uuid();

-- Someone with no row has the defaults.
create table notification_settings (
  user_id uuid primary key references users on delete cascade,
  email_topics_off text[] not null default '{}',
  push_topics_off text[] not null default '{}',
  quiet_from time,
  quiet_to time,
  wake_for_urgent boolean not null default true,
  digest_at time,
  reminder_lead_minutes smallint check (reminder_lead_minutes between 30 and 2880),
  -- A reminder that was already due by then is skipped.
  reminder_lead_set_at timestamptz,
  check ((quiet_from is null) = (quiet_to is null)),
  check ((reminder_lead_minutes is null) = (reminder_lead_set_at is null))
);
comment on column notification_settings.email_topics_off is '@type Topic[] from notifications';
comment on column notification_settings.push_topics_off is '@type Topic[] from notifications';

create table push_tokens (
  token text primary key,
  session_id uuid not null unique references sessions on delete cascade,
  user_id uuid not null references users on delete cascade,
  platform text not null check (platform in ('ios', 'android'))
);
create index on push_tokens (user_id);
comment on column push_tokens.platform is '@type PushPlatform from notifications';

-- Something that happened, with all that its message needs.
create table events (
  id bigint generated always as identity primary key,
  name text not null,
  ref_id uuid not null,
  key text unique,
  data jsonb not null,
  created_at timestamptz not null,
  expires_at timestamptz,
  retracted_because text
);
create index on events (ref_id);
create index on events (greatest(created_at, expires_at));
comment on column events.retracted_because is '@type StaleReason | null from notifications';

-- The inbox.
create table notifications (
  id bigint generated always as identity primary key,
  event_id bigint not null,
  user_id uuid not null,
  created_at timestamptz not null,
  read_at timestamptz,
  unique (event_id, user_id)
);
-- A fan-out touches a page of this for each person, so the one index serves the list, its filters and the unread count.
create index on notifications (user_id, id) include (event_id, read_at);

-- What is to become of a notification on one channel, and then what did.
create table deliveries (
  notification_id bigint not null,
  -- Null once settled. While a sender holds the row, the end of its lease.
  due_at timestamptz,
  settled_at timestamptz,
  failing_since timestamptz,
  user_id uuid not null,
  channel channel not null,
  priority smallint not null,
  failures smallint not null default 0,
  -- Someone's held messages that fall due together go as one.
  held boolean not null default false,
  status text not null,
  primary key (notification_id, channel)
);
create index on deliveries (channel, priority, due_at, notification_id) where due_at is not null;
create index on deliveries (user_id) where held and due_at is not null;
comment on column deliveries.status is '@type DeliveryStatus from notifications';

-- These stand in for foreign keys, whose checks took a quarter of a fan-out's time and could find nothing:
-- the one statement that writes these rows also writes their event and locks their users.
create function delete_dependents() returns trigger language plpgsql as $$
begin
  execute format('delete from %I where %I = any (array(select id from deleted))', tg_argv[0], tg_argv[1]);
  return null;
end $$;
create trigger delete_inbox after delete on users referencing old table as deleted
  for each statement execute function delete_dependents('notifications', 'user_id');
create trigger delete_inbox_rows after delete on events referencing old table as deleted
  for each statement execute function delete_dependents('notifications', 'event_id');
create trigger delete_deliveries after delete on notifications referencing old table as deleted
  for each statement execute function delete_dependents('deliveries', 'notification_id');

-- How many alerts of one kind a person has had in the ten minutes that began with the first.
create table alert_bursts (
  user_id uuid not null,
  kind text not null,
  ends_at timestamptz not null,
  alerts integer not null,
  primary key (kind, user_id)
) with (fillfactor = 50);
