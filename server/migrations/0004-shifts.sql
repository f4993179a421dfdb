create type shift_type as enum ('per_diem', 'short_term', 'full_time');
create type shift_status as enum ('open', 'filled', 'cancelled', 'completed');

create table shifts (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facilities,
  type shift_type not null,
  disciplines text[] not null,
  specialty text not null,
  -- The first and last working days and their hours, on the facility's wall clock.
  first_date date not null,
  last_date date not null,
  weekdays smallint[] not null,
  start_time time not null,
  end_time time not null,
  break_minutes smallint not null,
  -- The facility's zone when it posted, so that past days keep their hours if it moves.
  time_zone text not null,
  -- Worked out from the working days, so that matching and lists read one row.
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  day_count smallint not null,
  paid_minutes integer not null,
  -- Minutes of the week, from Sunday 00:00.
  week_minutes int4multirange not null,
  work_spans tstzmultirange not null,
  work_dates datemultirange not null,
  rate_cents integer,
  salary_min_cents integer,
  salary_max_cents integer,
  headcount smallint not null,
  filled smallint not null default 0,
  urgent boolean not null,
  description text not null,
  requirements text[] not null,
  arrival_notes text not null,
  status shift_status not null default 'open',
  -- Goes up when time or pay changes.
  revision integer not null default 1,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  check (filled between 0 and headcount),
  check ((type = 'full_time') = (rate_cents is null))
);
comment on column shifts.disciplines is '@type Discipline[] from core';
comment on column shifts.specialty is '@type Specialty from core';
create index on shifts (facility_id, starts_at, id);
create index shifts_live on shifts (facility_id, starts_at, id) where status in ('open', 'filled');
create index on shifts (ends_at) where status in ('open', 'filled');

create table shift_days (
  shift_id uuid not null references shifts on delete cascade,
  facility_id uuid not null references facilities,
  date date not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  primary key (shift_id, date)
);
create index on shift_days (facility_id, date, starts_at, shift_id);
