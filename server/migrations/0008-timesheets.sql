create type timesheet_status as enum ('draft', 'submitted', 'approved', 'rejected');

create table timesheets (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null unique references bookings,
  application_id uuid not null references applications,
  facility_id uuid not null references facilities,
  clinician_id uuid not null references clinicians,
  clock_in timestamptz not null,
  clock_out timestamptz not null,
  break_minutes smallint not null,
  -- Rounded to a quarter hour.
  paid_minutes integer not null,
  notes text not null,
  status timesheet_status not null,
  reason text,
  revision integer not null default 1,
  submitted_at timestamptz,
  decided_at timestamptz,
  check (clock_out > clock_in and paid_minutes > 0)
);
create index on timesheets (application_id);
create index on timesheets (facility_id, status, submitted_at, id);
create index on timesheets (facility_id, clock_in) where status = 'approved';
create index on timesheets (clinician_id, clock_in);

create table reviews (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facilities,
  -- Both are null once she has deleted her account.
  clinician_id uuid references clinicians on delete set null,
  application_id uuid unique references applications on delete set null,
  stars smallint not null check (stars between 1 and 5),
  comment text,
  created_at timestamptz not null
);
create index on reviews (facility_id, created_at, id) include (stars);
create index on reviews (clinician_id);
