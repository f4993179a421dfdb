create sequence thread_activity;

create table threads (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facilities,
  clinician_id uuid not null references clinicians,
  shift_id uuid references shifts,
  -- Messages are numbered from 1 within their thread; each side has read through a number.
  last_number integer not null default 0,
  clinician_read integer not null default 0,
  facility_read integer not null default 0,
  clinician_unread integer not null default 0,
  facility_unread integer not null default 0,
  -- Until there is a message, when the thread was last opened.
  last_message_at timestamptz not null,
  -- Each side's list runs by rank (unread, read, empty), then by latest activity.
  activity bigint not null default nextval('thread_activity'),
  clinician_rank integer not null generated always as (least(clinician_unread, 1) + least(last_number, 1)) stored,
  facility_rank integer not null generated always as (least(facility_unread, 1) + least(last_number, 1)) stored
);
create unique index on threads (clinician_id, coalesce(shift_id, facility_id));
create index on threads (clinician_id, clinician_rank, activity);
create index on threads (facility_id, facility_rank, activity);
create index on threads (last_message_at) where last_number = 0;

create function open_threads_for_applications() returns trigger language plpgsql as $$
begin
  insert into threads (facility_id, clinician_id, shift_id, last_message_at)
  select facility_id, clinician_id, shift_id, created_at from added where status = 'applied'
  on conflict do nothing;
  return null;
end $$;

create trigger open_threads after insert on applications
referencing new table as added for each statement execute function open_threads_for_applications();

create table messages (
  id uuid primary key default gen_random_uuid(),
  thread_id uuid not null references threads on delete cascade,
  number integer not null,
  sender_id uuid not null,
  client_id text not null,
  -- Null once the sender has deleted their account.
  body text,
  sent_at timestamptz not null,
  unique (thread_id, number),
  unique (sender_id, client_id)
);
