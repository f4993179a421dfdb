create type discipline as enum ('PT', 'PTA', 'OT', 'COTA', 'SLP');
create type verification_status as enum ('draft', 'pending', 'verified', 'rejected', 'expired');

-- The id is her user's. It has no foreign key, because the name stays on worked days after the login is deleted.
create table clinicians (
  id uuid primary key,
  name text not null,
  phone text,
  discipline discipline not null,
  specialties text[] not null,
  years_exp smallint not null,
  street text,
  city text,
  state text,
  zip text,
  lat double precision,
  lng double precision,
  time_zone text not null,
  verification verification_status not null,
  reject_reason text,
  revision integer not null default 1,
  -- When she last joined the verifiers' queue.
  submitted_at timestamptz not null,
  has_pending_license boolean not null default false,
  is_waiting boolean not null
    generated always as (deleted_at is null and (verification = 'pending' or has_pending_license)) stored,
  deleted_at timestamptz
);
comment on column clinicians.specialties is '@type Specialty[] from core';
create index on clinicians (submitted_at, id) where is_waiting;

create function license_key(typed text) returns text language sql immutable parallel safe
return upper(regexp_replace(typed, '[^A-Za-z0-9]', '', 'g'));

create table licenses (
  id uuid primary key default gen_random_uuid(),
  clinician_id uuid not null references clinicians on delete cascade,
  number text not null,
  -- The same for 070.012345 and 070-012345.
  number_key text not null generated always as (license_key(number)) stored,
  state text not null,
  expiry date not null,
  status verification_status not null,
  reject_reason text,
  created_at timestamptz not null
);
create index on licenses (clinician_id, state) include (status, expiry);
create index on licenses (expiry) where status in ('pending', 'verified');
create index on licenses (number_key, state);

create table license_files (
  license_id uuid not null references licenses on delete cascade,
  file_id uuid not null references files on delete cascade,
  primary key (license_id, file_id)
);
create index on license_files (file_id);

create table certifications (
  clinician_id uuid not null references clinicians on delete cascade,
  file_id uuid not null unique references files on delete cascade,
  primary key (clinician_id, file_id)
);

create table facilities (
  id uuid primary key default gen_random_uuid(),
  -- Null once the account is deleted.
  owner_id uuid unique references users on delete set null,
  name text not null,
  type text not null,
  phone text,
  street text not null,
  city text not null,
  state text not null,
  zip text not null,
  lat double precision not null,
  lng double precision not null,
  time_zone text not null,
  verification verification_status not null,
  reject_reason text,
  revision integer not null default 1,
  submitted_at timestamptz not null,
  rating_sum integer not null default 0,
  rating_count integer not null default 0,
  rating_avg double precision generated always as (rating_sum::double precision / nullif(rating_count, 0)) stored
);
comment on column facilities.type is '@type FacilityType from core';
create index on facilities (submitted_at, owner_id) where verification = 'pending';

create type verdict as enum ('approved', 'rejected', 'revoked');

create table verification_decisions (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  admin_id uuid references users on delete set null,
  verdict verdict not null,
  reason text,
  -- What the verifier saw, so that the next one can be shown what has changed.
  name text not null,
  discipline discipline,
  address text,
  decided_at timestamptz not null
);
create index on verification_decisions (user_id, id);
