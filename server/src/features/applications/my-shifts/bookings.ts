import type {
  Booking,
  bookingRoutes,
  myShiftsRoutes,
} from '@mendshift/contract/applications';
import { id } from '@mendshift/contract/core';
import { sql } from 'kysely';
import { z } from 'zod';
import { markOpened } from '#features/notifications/mark-opened';
import { withShifts } from '#features/shifts/load-shifts';
import type { Db } from '#platform/db/connect';
import { instantKey, readCursor, toPage } from '#platform/http/cursor';
import { notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { localMoment } from '#platform/zones';
import { canReview, distanceMiles, type Choice } from './fragments';
import {
  bookedDayColumns,
  toBookedDay,
  type BookedDayRow,
} from './present-day';

type BookingRow = BookedDayRow &
  Pick<
    Booking,
    | 'distanceMiles'
    | 'address'
    | 'facilityPhone'
    | 'arrivalNotes'
    | 'daysCancelled'
    | 'canReview'
  > & { reminders: Date[] };

/** The `bookings as other` that were cancelled along with `b`. A day dropped from a contract that goes on stands alone. */
const cancelledAlong = sql`
  bookings other
  where other.application_id = b.application_id and other.closed_reason = b.closed_reason
    and (other.id = b.id or b.closed_reason <> 'called_out'
      or (select closed_reason from applications where id = b.application_id) = 'called_out')`;

/** Chooses among `bookings as b`. */
async function findBookings(
  db: Db,
  { where, order = sql`b.id`, limit = 1 }: Choice,
  now: Date,
): Promise<Booking[]> {
  const { rows } = await sql<BookingRow>`
    select ${bookedDayColumns(now)}, ${distanceMiles} as distance_miles,
      json_build_object('street', f.street, 'city', f.city, 'state', f.state, 'zip', f.zip) as address,
      case when b.status <> 'cancelled' then f.phone end as facility_phone,
      coalesce((select arrival_notes from shifts where id = b.shift_id and b.status <> 'cancelled'), '') as arrival_notes,
      array(select due_at from booking_reminders(b.id) where due_at > ${now} order by due_at) as reminders,
      (select count(*) from ${cancelledAlong}) as days_cancelled,
      (t.status is not distinct from 'approved' and ${canReview}) as can_review
    from (select * from bookings b where ${where} order by ${order} limit ${limit}) b
    left join timesheets t on t.booking_id = b.id
    join applications a on a.id = b.application_id
    join facilities f on f.id = b.facility_id
    join clinicians c on c.id = b.clinician_id
    order by ${order}`.execute(db);
  return (await withShifts(db, rows)).map((row) => ({
    ...row,
    ...toBookedDay(row, row.shift.timeZone, now),
    reminders: row.reminders.map((dueAt) =>
      localMoment(dueAt, row.shift.timeZone),
    ),
  }));
}

export async function loadBooking(
  db: Db,
  bookingId: string,
  clinicianId: string,
  now: Date,
): Promise<Booking> {
  const [booking] = await findBookings(
    db,
    { where: sql`b.id = ${bookingId} and b.clinician_id = ${clinicianId}` },
    now,
  );
  if (!booking) throw notFound();
  return booking;
}

export const getBooking: Handler<typeof bookingRoutes.getBooking> = async (
  { params, caller },
  { db, clock },
) => {
  const booking = await loadBooking(db, params.id, caller.id, clock.now());
  await markOpened(
    db,
    caller.id,
    [booking.id, booking.applicationId],
    clock.now(),
  );
  return booking;
};

const cursorKey = z.tuple([instantKey, id]);

export const listMyBookings: Handler<
  typeof myShiftsRoutes.listMyBookings
> = async ({ query, caller }, { db, clock }) => {
  const now = clock.now();
  const last = readCursor(query.cursor, cursorKey);
  const [side, beyond, direction] =
    query.group === 'upcoming'
      ? [sql`>`, sql`>`, sql`asc`]
      : [sql`<=`, sql`<`, sql`desc`];
  const bookings = await findBookings(
    db,
    {
      where: sql`
        b.clinician_id = ${caller.id} and b.ends_at ${side} ${now}
        ${last ? sql`and (b.ends_at, b.id) ${beyond} (${last[0]}, ${last[1]})` : sql``}
        and (b.status <> 'cancelled' or not exists (select from ${cancelledAlong} and other.date < b.date))`,
      order: sql`b.ends_at ${direction}, b.id ${direction}`,
      limit: query.limit + 1,
    },
    now,
  );
  return toPage(bookings, query.limit, (booking) => [booking.end, booking.id]);
};
