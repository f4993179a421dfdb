-- The haversine formula, on a sphere of the Earth's mean radius.
create function miles_between(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns float8
language sql immutable parallel safe
return 2 * 3958.8 * asin(sqrt(float8smaller(1,
  sin(radians(lat2 - lat1) / 2) ^ 2 + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
)));

-- "St. María's" and "saint marias" share a key.
create function search_key(words text) returns text
language sql immutable parallel safe
return regexp_replace(
  replace(lower(translate(words, 'ÁÉÍÓÚÜÑáéíóúüñ', 'aeiouunaeiouun')), 'saint', 'st'), '[[:punct:][:space:]‘’]', '', 'g'
);

-- All that matching knows of a clinician, in one row.
create table preferences (
  clinician_id uuid primary key references users on delete cascade,
  windows jsonb not null default '[]',
  -- The windows as minutes of the week, from Sunday 00:00.
  week_minutes int4multirange not null default '{}',
  time_off datemultirange not null default '{}',
  time_off_span daterange not null generated always as (range_merge(time_off)) stored,
  max_miles smallint not null default 50 check (max_miles between 1 and 150),
  shift_types shift_type[] not null default '{per_diem,short_term,full_time}' check (cardinality(shift_types) > 0),
  -- Copied from her profile and bookings by the triggers below, so that one index can say whom to alert.
  discipline discipline,
  verified boolean not null default false,
  lat double precision,
  lng double precision,
  -- No booking of hers ends later. It never moves back, so racing writes can't make it too early.
  booked_until timestamptz
);
-- An index row holds 2,704 bytes, and the most scattered week allowed nearly fills one.
create index preferences_to_alert on preferences (discipline, lng, lat)
  include (clinician_id, booked_until, max_miles, week_minutes, shift_types, time_off_span) where verified;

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

create function extend_booked_until() returns trigger language plpgsql as $$
begin
  update preferences set booked_until = latest.ends_at
  from (select clinician_id, max(ends_at) as ends_at from written group by clinician_id) as latest
  where preferences.clinician_id = latest.clinician_id and (booked_until >= latest.ends_at) is not true;
  return null;
end $$;

create trigger extend_on_insert after insert on bookings
referencing new table as written for each statement execute function extend_booked_until();
create trigger extend_on_update after update on bookings
referencing new table as written for each statement execute function extend_booked_until();

-- The exclusion constraint's index could say what she has booked, but takes several times as long.
create index bookings_ahead on bookings (clinician_id, ends_at) include (starts_at, shift_id) where status = 'booked';

alter table facilities add column name_key text not null generated always as (search_key(name)) stored;
create index facilities_by_place on facilities (lng, lat) include (id, rating_avg);

-- The open postings, once for each discipline, with only what the feed filters and ranks by. A trigger keeps it.
create table listings (
  shift_id uuid not null references shifts on delete cascade,
  facility_id uuid not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  -- Negated, so that every order of the feed is ascending. A salary counts as its midpoint over 2,080 hours.
  pay_rank double precision not null,
  discipline discipline not null,
  type shift_type not null,
  first_date date not null,
  -- True for one row of each posting, which a clinician sees before she has named her discipline.
  is_first boolean not null,
  specialty text not null,
  week_minutes int4multirange not null,
  work_dates datemultirange not null,
  primary key (shift_id, discipline)
);
create index listings_by_facility on listings (facility_id, discipline) include (
  shift_id, type, starts_at, ends_at, pay_rank, first_date, is_first, week_minutes, work_dates, specialty
);
create index listings_by_start on listings (starts_at, shift_id);
create index listings_by_pay on listings (pay_rank, starts_at, shift_id);

create function copy_shift_to_listings() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' then
    delete from listings where shift_id = new.id;
  end if;
  insert into listings
  select new.id, new.facility_id, new.starts_at, new.ends_at,
    -coalesce(new.rate_cents, (new.salary_min_cents + new.salary_max_cents)::float8 / 2 / 2080),
    discipline::discipline, new.type, new.first_date,
    discipline = new.disciplines[1], new.specialty, new.week_minutes, new.work_dates
  from unnest(new.disciplines) as discipline
  where new.status = 'open';
  return null;
end $$;

create trigger copy_to_listings after insert or update on shifts
for each row execute function copy_shift_to_listings();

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
