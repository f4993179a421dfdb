create table threads (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facilities,
  clinician_id uuid not null references clinicians,
  shift_id uuid references shifts,
  -- Messages are numbered from 1 within their thread; each side has read through a number.
  last_number integer not null default 0,
  clinician_read integer not null default 0,
  facility_read integer not null default 0,
  last_message_at timestamptz not null
);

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
