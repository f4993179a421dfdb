import { sql } from 'kysely';
import { reminderEvents } from '#features/notifications/catalogue/reminders';
import { day, defineReminder, hour } from '../reminder';
import { dayFacts, postingFacts } from './facts';

export const bookingUnconfirmed = defineReminder({
  event: reminderEvents.bookingUnconfirmed,
  leads: [2 * hour],
  pending: sql`
    from bookings b
    join shifts s on s.id = b.shift_id join facilities f on f.id = b.facility_id join clinicians c on c.id = b.clinician_id
    where b.status = 'booked' and b.answer is null`,
  subject: 'b',
  deadline: 'b.starts_at',
  since: 'b.scheduled_at',
  recipient: 'f.owner_id',
  data: { ...dayFacts, clinicianName: 'c.name', clinicianPhone: 'c.phone' },
});

export const postingUnfilled = defineReminder({
  event: reminderEvents.postingUnfilled,
  leads: [day, 2 * hour],
  pending: sql`from shifts s join facilities f on f.id = s.facility_id where s.status = 'open'`,
  subject: 's',
  deadline: 's.starts_at',
  since: 's.created_at',
  recipient: 'f.owner_id',
  data: {
    ...postingFacts,
    openPlaces: 's.headcount - s.filled',
    urgent: 's.urgent',
  },
});

export const timesheetWaiting = defineReminder({
  event: reminderEvents.timesheetWaiting,
  leads: [-48 * hour],
  pending: sql`
    from timesheets t join bookings b on b.id = t.booking_id
    join shifts s on s.id = b.shift_id join facilities f on f.id = b.facility_id join clinicians c on c.id = b.clinician_id
    where t.status = 'submitted'`,
  subject: 't',
  deadline: 't.submitted_at',
  recipient: 'f.owner_id',
  data: { ...dayFacts, clinicianName: 'c.name' },
});
