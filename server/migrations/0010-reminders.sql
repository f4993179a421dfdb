-- How far each kind of reminder has been looked for, so that a tick reads only what fell due since.
create table reminder_marks (
  name text primary key,
  checked_through timestamptz not null
);

create index on notification_settings (reminder_lead_minutes) where reminder_lead_minutes is not null;
create index on bookings (ends_at) where status = 'booked';
create index on timesheets (submitted_at) where status = 'submitted';
create index on events ((data ->> 'affectsFrom') collate "C") where data ? 'affectsFrom';

-- The reminders of one booked day, past ones included. Sending and the cards that list them both read this.
create function booking_reminders(booking_id uuid) returns table (lead_minutes integer, due_at timestamptz)
language sql stable as $$
  select distinct lead.minutes, b.starts_at - make_interval(mins => lead.minutes)
  from bookings b,
  lateral (
    select 120, b.scheduled_at
    union all
    select 1440, b.scheduled_at
    where not exists (
      select from bookings eve
      where eve.application_id = b.application_id and eve.date = b.date - 1 and eve.status = 'booked'
    )
    union all
    select own.reminder_lead_minutes, greatest(b.scheduled_at, own.reminder_lead_set_at)
    from notification_settings own
    where own.user_id = b.clinician_id
  ) lead (minutes, wanted_since)
  where b.id = booking_id and b.status = 'booked'
    and b.starts_at - make_interval(mins => lead.minutes) > lead.wanted_since
$$;
