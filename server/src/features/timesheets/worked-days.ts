import type {
  Discipline,
  RefusalCode,
  Specialty,
} from '@mendshift/contract/core';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { isPartyTo } from '#features/applications/visibility';
import type { Db } from '#platform/db/connect';
import type { BookingStatus, Timesheets } from '#platform/db/schema';
import type { Tx } from '#platform/db/transact';
import { notFound } from '#platform/http/refusal';
import type { Caller } from '#platform/services';

interface Day {
  bookingId: string;
  applicationId: string;
  shiftId: string;
  facilityId: string;
  clinicianId: string;
  bookingStatus: BookingStatus;
  startsAt: Date;
  endsAt: Date;
  scheduledBreakMinutes: number;
  rateCents: number;
  facilityName: string;
  ownerId: string | null;
  timeZone: string;
  clinicianName: string;
  discipline: Discipline;
  specialty: Specialty;
}

export type DayWithSheet = Day & Selectable<Timesheets>;
export type DayRow = DayWithSheet | (Day & { status: null });

/** Booked days paid by the hour, `b`, each with its timesheet, `t`, if it has one. `rest` starts with `where`. */
export async function selectDays<Row extends DayRow>(
  db: Db,
  rest: RawBuilder<unknown>,
): Promise<Row[]> {
  const { rows } = await sql<Row>`
    select
      b.id as booking_id, b.application_id, b.shift_id, b.facility_id, b.clinician_id, b.status as booking_status,
      b.starts_at, b.ends_at, b.break_minutes as scheduled_break_minutes, b.rate_cents,
      f.name as facility_name, f.owner_id, s.time_zone, c.name as clinician_name, c.discipline, s.specialty,
      t.id, t.clock_in, t.clock_out, t.break_minutes, t.paid_minutes, t.notes,
      t.status, t.reason, t.revision, t.submitted_at, t.decided_at
    from bookings as b
      join shifts as s on s.id = b.shift_id and b.rate_cents is not null
      join facilities as f on f.id = b.facility_id
      join clinicians as c on c.id = b.clinician_id
      left join timesheets as t on t.booking_id = b.id
    ${rest}`.execute(db);
  return rows;
}

export async function loadDay<Row extends DayRow = DayRow>(
  db: Db,
  bookingId: string,
  caller: Caller,
): Promise<Row> {
  const [day] = await selectDays<Row>(
    db,
    sql`where b.id = ${bookingId} and ${isPartyTo('b', caller)}`,
  );
  if (!day) throw notFound();
  return day;
}

/** The booking's lock guards its timesheet too, which may not exist yet. */
export async function lockDay<Row extends DayRow = DayRow>(
  tx: Tx,
  bookingId: string,
  caller: Caller,
): Promise<Row> {
  const booking = await tx
    .selectFrom('bookings as b')
    .select(['facilityId', 'clinicianId', 'applicationId'])
    .where('id', '=', bookingId)
    .where(isPartyTo('b', caller))
    .executeTakeFirstOrThrow(notFound);
  // A new timesheet's foreign keys would take these locks too, but after the booking's, which is the wrong order.
  await tx
    .selectFrom('facilities')
    .select('id')
    .where('id', '=', booking.facilityId)
    .forKeyShare()
    .execute();
  await tx
    .selectFrom('clinicians')
    .select('id')
    .where('id', '=', booking.clinicianId)
    .forKeyShare()
    .execute();
  await tx
    .selectFrom('applications')
    .select('id')
    .where('id', '=', booking.applicationId)
    .forKeyShare()
    .execute();
  await tx
    .selectFrom('bookings')
    .select('id')
    .where('id', '=', bookingId)
    .forNoKeyUpdate()
    .execute();
  return loadDay<Row>(tx, bookingId, caller);
}

/** Why the clinician can't fill in this day's timesheet now. */
export function whyClosed(day: DayRow, now: Date): RefusalCode | null {
  if (day.status === 'approved') return 'timesheet_locked';
  if (day.bookingStatus === 'cancelled') return 'timesheet_day_cancelled';
  if (day.bookingStatus === 'no_show') return 'timesheet_no_show';
  if (day.status === 'submitted') return 'timesheet_waiting';
  if (!day.ownerId) return 'timesheet_facility_gone';
  return day.endsAt > now ? 'timesheet_not_due' : null;
}
