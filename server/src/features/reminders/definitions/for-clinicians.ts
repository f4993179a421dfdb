import { sql, type RawBuilder } from 'kysely';
import { reminderEvents } from '#features/notifications/catalogue/reminders';
import { day, defineReminder, hour } from '../reminder';
import { dayFacts, postingFacts } from './facts';

/** The two that everyone has, and each one that somebody chose, found by hopping along their index. */
const shiftLeads = sql`
  with recursive chosen (minutes) as (
    select 0
    union all
    select (select min(reminder_lead_minutes)::int from notification_settings where reminder_lead_minutes > minutes)
    from chosen where minutes is not null
  )
  select minutes from chosen where minutes > 0 union values (${sql.lit(day)}), (${sql.lit(2 * hour)})`;

export const shiftAhead = defineReminder({
  event: reminderEvents.shiftReminder,
  leads: shiftLeads,
  pending: sql`
    from bookings b join shifts s on s.id = b.shift_id join facilities f on f.id = b.facility_id
    where b.status = 'booked' and exists (select from booking_reminders(b.id) where lead_minutes = lead.minutes)`,
  subject: 'b',
  deadline: 'b.starts_at',
  recipient: 'b.clinician_id',
  data: {
    ...dayFacts,
    street: 'f.street',
    city: 'f.city',
    state: 'f.state',
    zip: 'f.zip',
    facilityPhone: 'f.phone',
    arrivalNotes: 's.arrival_notes',
    breakMinutes: 'b.break_minutes',
    rateCents: 'b.rate_cents',
    salaryMinCents: 's.salary_min_cents',
    salaryMaxCents: 's.salary_max_cents',
    isAnswered: 'b.answer is not null',
  },
});

/** As an instant is written in an event's data, whose index is on that text. */
const asIso = (instant: string): RawBuilder<string> =>
  sql`to_char(${sql.raw(instant)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Any unread notice sets the time, but what goes again is the newest, which has the terms that hold. */
export const changeUnseen = defineReminder({
  event: reminderEvents.changeUnseen,
  leads: [2 * hour],
  pending: sql`
    from events e
    join applications a on a.id = e.ref_id
    join notifications n on n.event_id = e.id and n.user_id = a.clinician_id,
    lateral (select name, data from events where ref_id = a.id and data ? 'affectsFrom' order by id desc limit 1) newest
    where n.read_at is null and e.data ? 'affectsFrom'
      and (e.data ->> 'affectsFrom') collate "C" between ${asIso('sought.after')} and ${asIso('sought.through')}`,
  subject: 'a',
  deadline: "(e.data ->> 'affectsFrom')::timestamptz",
  since: 'e.created_at',
  recipient: 'a.clinician_id',
  data: { name: 'newest.name', notice: 'newest.data' },
});

export const offerExpiring = defineReminder({
  event: reminderEvents.offerExpiring,
  leads: [2 * hour],
  pending: sql`
    from applications a join shifts s on s.id = a.shift_id join facilities f on f.id = a.facility_id
    where a.status = 'offered'`,
  subject: 'a',
  deadline: 'a.offer_expires_at',
  since: 'a.offered_at',
  recipient: 'a.clinician_id',
  data: {
    ...postingFacts,
    applicationId: 'a.id',
    expiresAt: 'a.offer_expires_at',
  },
});

export const licenseExpiring = defineReminder({
  event: reminderEvents.licenseExpiring,
  leads: [60 * day, 30 * day, 7 * day, day],
  pending: sql`
    from licenses l join clinicians c on c.id = l.clinician_id
    where l.status = 'verified' and l.expiry between sought.after::date - 1 and sought.through::date + 1
      -- US zones differ by whole hours, so only a tick that passes the hour has any license to read.
      and date_trunc('hour', sought.through, 'UTC') > sought.after
      and not exists (
        select from licenses renewal
        where (renewal.clinician_id, renewal.state) = (l.clinician_id, l.state)
          and renewal.expiry > l.expiry and renewal.status in ('pending', 'verified')
      )`,
  subject: 'l',
  // Counted from the morning of its last day, so that none comes at midnight.
  deadline: "(l.expiry + time '09:00') at time zone c.time_zone",
  since: 'l.created_at',
  recipient: 'c.id',
  data: { state: 'l.state', expiry: 'l.expiry' },
});

export const timesheetDue = defineReminder({
  event: reminderEvents.timesheetDue,
  leads: [-hour, -48 * hour],
  pending: sql`
    from bookings b join shifts s on s.id = b.shift_id join facilities f on f.id = b.facility_id
    where b.status = 'booked' and s.type <> 'full_time' and f.owner_id is not null
      and not exists (select from timesheets t where t.booking_id = b.id and t.status <> 'draft')`,
  subject: 'b',
  deadline: 'b.ends_at',
  recipient: 'b.clinician_id',
  data: dayFacts,
});
