import { sql, type RawBuilder } from 'kysely';
import { isPartyTo, reasonFor } from '#features/applications/visibility';
import type { Caller } from '#platform/services';

type Sections = Record<string, RawBuilder<unknown>>;

/** Columns are named one by one, so that a new one is never exported by accident. */
export function sectionsFor(caller: Caller): Sections {
  if (caller.role === 'admin') return everyones(caller);
  const own =
    caller.role === 'clinician' ? clinicians(caller) : facilities(caller);
  return { ...own, ...work(caller), ...everyones(caller) };
}

function everyones({ id }: Caller): Sections {
  return {
    files: sql`select id, name, mime, size_bytes, created_at from files where owner_id = ${id} order by created_at`,
    notificationSettings: sql`
      select email_topics_off, push_topics_off, quiet_from, quiet_to, wake_for_urgent, digest_at, reminder_lead_minutes
      from notification_settings where user_id = ${id}`,
    notifications: sql`
      select e.name as event, e.ref_id, n.created_at, n.read_at
      from notifications n join events e on e.id = n.event_id where n.user_id = ${id} order by n.id`,
    devices: sql`
      select s.last_used_at, p.platform as push_platform
      from sessions s left join push_tokens p on p.session_id = s.id where s.user_id = ${id}`,
  };
}

function clinicians({ id }: Caller): Sections {
  return {
    profile: sql`
      select name, phone, discipline, specialties, years_exp, street, city, state, zip, lat, lng
      from clinicians where id = ${id}`,
    licenses: sql`select number, state, expiry, status, reject_reason from licenses where clinician_id = ${id} order by created_at`,
    preferences: sql`
      select windows, max_miles, shift_types::text[],
        array(select json_build_object('from', lower(days), 'to', upper(days) - 1) from unnest(time_off) days) as time_off
      from preferences where clinician_id = ${id}`,
    savedShifts: sql`select shift_id, saved_at from saved_shifts where clinician_id = ${id} order by saved_at`,
    viewedShifts: sql`select shift_id from shift_views where clinician_id = ${id}`,
    reviews: sql`
      select f.name as facility, r.stars, r.comment, r.created_at
      from reviews r join facilities f on f.id = r.facility_id where r.clinician_id = ${id} order by r.created_at`,
  };
}

function facilities({ facilityId }: Caller): Sections {
  return {
    facility: sql`
      select name, type, phone, street, city, state, zip, time_zone, rating_avg, rating_count
      from facilities where id = ${facilityId}`,
    postings: sql`
      select id, type, status, disciplines, specialty, first_date, last_date, weekdays, start_time, end_time, break_minutes,
        rate_cents / 100.0 as hourly_rate, salary_min_cents / 100.0 as salary_min, salary_max_cents / 100.0 as salary_max,
        headcount, filled, urgent, description, requirements, arrival_notes, created_at
      from shifts where facility_id = ${facilityId} order by starts_at`,
  };
}

function work(caller: Caller): Sections {
  return {
    verification: sql`select verdict, reason, decided_at from verification_decisions where user_id = ${caller.id} order by id`,
    applications: sql`
      select b.id, b.shift_id, f.name as facility, c.name as clinician, b.note, b.status,
        ${reasonFor(caller)} as closed_reason, b.created_at, b.updated_at
      from applications b join facilities f on f.id = b.facility_id join clinicians c on c.id = b.clinician_id
      where ${isPartyTo('b', caller)} order by b.created_at`,
    bookings: sql`
      select id, application_id, starts_at, ends_at, break_minutes, rate_cents / 100.0 as hourly_rate, status, closed_reason
      from bookings b where ${isPartyTo('b', caller)} order by starts_at`,
    timesheets: sql`
      select booking_id, clock_in, clock_out, break_minutes, paid_minutes / 60.0 as hours, notes, status, reason, submitted_at, decided_at
      from timesheets t where ${isPartyTo('t', caller)} and (status <> 'draft' or clinician_id = ${caller.id}) order by clock_in`,
    messages: sql`
      select m.thread_id, case m.sender_id when c.id then c.name else f.name end as sender, m.body, m.sent_at
      from threads t join messages m on m.thread_id = t.id
      join facilities f on f.id = t.facility_id join clinicians c on c.id = t.clinician_id
      where ${isPartyTo('t', caller)} order by m.thread_id, m.number`,
  };
}
