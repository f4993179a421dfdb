create table preferences (
  clinician_id uuid primary key references users on delete cascade,
  windows jsonb not null,
  -- The windows as minutes of the week, from Sunday 00:00.
  week_minutes int4multirange not null,
  time_off datemultirange not null,
  max_miles smallint not null check (max_miles between 1 and 150),
  shift_types text[] not null check (cardinality(shift_types) > 0)
);

create table saved_shifts (
  clinician_id uuid not null references users on delete cascade,
  shift_id uuid not null references shifts on delete cascade,
  saved_at timestamptz not null,
  primary key (clinician_id, shift_id)
);

-- Who opened a posting in the app.
create table shift_views (
  shift_id uuid not null references shifts on delete cascade,
  clinician_id uuid not null references users on delete cascade,
  primary key (shift_id, clinician_id)
);
create index on shift_views (clinician_id);
