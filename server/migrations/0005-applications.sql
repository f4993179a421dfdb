create extension if not exists btree_gist;

create type application_status as enum (
  'applied', 'shortlisted', 'offered', 'accepted', 'declined', 'rejected', 'withdrawn', 'cancelled'
);
create type closed_reason as enum (
  'withdrew', 'declined', 'not_selected', 'position_filled', 'offer_expired', 'shift_started', 'shift_cancelled',
  'booked_elsewhere', 'called_out', 'released', 'license_expired', 'account_revoked', 'account_deleted'
);

create table applications (
  id uuid primary key default gen_random_uuid(),
  shift_id uuid not null references shifts,
  facility_id uuid not null references facilities,
  clinician_id uuid not null references clinicians,
  -- Copied from the posting, which keeps its type, so that her lists need no join to choose their rows.
  is_full_time boolean not null default false,
  note text,
  status application_status not null,
  closed_reason closed_reason,
  -- What was said by whoever cancelled it.
  closing_note text,
  offered_at timestamptz,
  offer_expires_at timestamptz,
  -- The posting's revision when the offer was made.
  offered_revision integer,
  -- The SEQUENCE of the latest calendar invitation.
  calendar_sequence integer not null default 0,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  unique (shift_id, clinician_id)
);
create index on applications (clinician_id, status);
create index applications_listed on applications (clinician_id, is_full_time, (closed_reason is null), updated_at, id)
  where is_full_time or status <> 'accepted';
create index on shifts (starts_at) where status = 'open';
create index on applications (facility_id, status, created_at);
create index on applications (offer_expires_at) where status = 'offered';

create table application_steps (
  id bigint generated always as identity primary key,
  application_id uuid not null references applications on delete cascade,
  status application_status not null,
  closed_reason closed_reason,
  taken_at timestamptz not null
);
create index on application_steps (application_id);

create type booking_status as enum ('booked', 'cancelled', 'no_show');
create type booking_answer as enum ('confirmed', 'late');

-- One working day of an accepted application.
create table bookings (
  id uuid primary key default gen_random_uuid(),
  application_id uuid not null references applications on delete cascade,
  shift_id uuid not null references shifts,
  facility_id uuid not null references facilities,
  clinician_id uuid not null references clinicians,
  date date not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  break_minutes smallint not null,
  -- Null for a full-time role.
  rate_cents integer,
  status booking_status not null default 'booked',
  closed_reason closed_reason,
  -- When she accepted, or the time last changed. A reminder already due by then is skipped.
  scheduled_at timestamptz not null,
  answer booking_answer,
  late_minutes smallint,
  constraint bookings_never_overlap
    exclude using gist (clinician_id with =, tstzrange(starts_at, ends_at) with &&) where (status = 'booked')
);
create index on bookings (application_id, date);
create index on bookings (shift_id, date);
create index on bookings (facility_id);
create index on bookings (clinician_id, ends_at, id) include (status);
create index on bookings (starts_at) where status = 'booked';

-- A posting made to cover a gap in a contract: one dropped day, or with no booking, all its remaining days.
create table reposts (
  shift_id uuid primary key references shifts on delete cascade,
  contract_id uuid not null references shifts on delete cascade,
  booking_id uuid references bookings on delete cascade
);
create index on reposts (contract_id);
create index on reposts (booking_id);
