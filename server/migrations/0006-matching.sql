-- The haversine formula, on a sphere of the Earth's mean radius.
create function miles_between(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns float8
language sql immutable parallel safe
return 2 * 3958.8 * asin(sqrt(float8smaller(1,
  sin(radians(lat2 - lat1) / 2) ^ 2 + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
)));

create function minutes_in(spans int4multirange) returns integer
language sql immutable parallel safe
return (select sum(upper(span) - lower(span)) from unnest(spans) as span);

-- "St. María's" and "st marias" share a key.
create function search_key(words text) returns text
language sql immutable parallel safe
return regexp_replace(lower(translate(words, 'ÁÉÍÓÚÜÑáéíóúüñ', 'aeiouunaeiouun')), '[[:punct:][:space:]‘’]', '', 'g');

-- All that matching knows of a clinician, in one row.
create table preferences (
  clinician_id uuid primary key references users on delete cascade,
  windows jsonb not null default '[]',
  -- The windows as minutes of the week, from Sunday 00:00.
  week_minutes int4multirange not null default '{}',
  time_off datemultirange not null default '{}',
  max_miles smallint not null default 50 check (max_miles between 1 and 150),
  shift_types text[] not null default '{per_diem,short_term,full_time}' check (cardinality(shift_types) > 0),
  -- Copied from her profile by the trigger below, so that one index can say whom to alert.
  discipline discipline,
  verified boolean not null default false,
  lat double precision,
  lng double precision
);
comment on column preferences.shift_types is '@type ShiftType[] from core';
create index preferences_to_alert on preferences (discipline, lng, lat)
  include (clinician_id, max_miles, week_minutes, shift_types, time_off) where verified;

create function copy_profile_to_preferences() returns trigger language plpgsql as $$
begin
  insert into preferences (clinician_id, discipline, verified, lat, lng)
  select id, new.discipline, new.verification = 'verified', new.lat, new.lng from users where id = new.id
  on conflict (clinician_id) do update
  set discipline = excluded.discipline, verified = excluded.verified, lat = excluded.lat, lng = excluded.lng;
  return null;
end $$;

create trigger copy_to_preferences after insert or update of discipline, verification, lat, lng on clinicians
for each row execute function copy_profile_to_preferences();

alter table facilities add column name_key text not null generated always as (search_key(name)) stored;
create index facilities_by_place on facilities (lng, lat) include (id, rating_avg);

alter table shifts
  add column weekly_minutes integer not null generated always as (minutes_in(week_minutes)) stored,
  -- A salary counts as its midpoint over 2,080 hours.
  add column hourly_cents double precision not null
    generated always as (coalesce(rate_cents, (salary_min_cents + salary_max_cents)::float8 / 2 / 2080)) stored;

-- The feed filters and ranks from this index alone, and reads only a page of rows.
create index shifts_listed on shifts (facility_id)
  include (
    id, starts_at, ends_at, hourly_cents, first_date, last_date, type, weekly_minutes, disciplines, week_minutes, specialty
  ) where status = 'open';
create index shifts_by_start on shifts (starts_at, id) where status = 'open';
create index shifts_by_pay on shifts ((-hourly_cents), starts_at, id) where status = 'open';

create table saved_shifts (
  clinician_id uuid not null references users on delete cascade,
  shift_id uuid not null references shifts on delete cascade,
  saved_at timestamptz not null,
  primary key (clinician_id, shift_id)
);
create index on saved_shifts (clinician_id, saved_at, shift_id);

-- Who opened a posting in the app.
create table shift_views (
  shift_id uuid not null references shifts on delete cascade,
  clinician_id uuid not null references users on delete cascade,
  primary key (shift_id, clinician_id)
);
create index on shift_views (clinician_id);
