import type {
  Earnings,
  myShiftsRoutes,
  MyShiftsSummary,
} from '@mendshift/contract/applications';
import { toDollars } from '@mendshift/contract/core';
import { addDays, weekStartOf } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import type { Db } from '#platform/db/connect';
import type { Handler } from '#platform/http/serve';
import { localMoment } from '#platform/zones';
import { findMyApplications, inGroup } from './applications';
import { paidMinutes } from './fragments';

function countSegments(
  db: Db,
  clinicianId: string,
  now: Date,
): Promise<MyShiftsSummary['counts']> {
  const applications = sql`select count(*) from applications a where a.clinician_id = ${clinicianId} and a.closed_reason is null`;
  const days = sql`select count(*) from bookings where clinician_id = ${clinicianId} and status = 'booked'`;
  return db
    .selectNoFrom([
      sql<number>`(select count(*) from saved_shifts where clinician_id = ${clinicianId})`.as(
        'saved',
      ),
      sql<number>`(${applications} and ${inGroup.shifts})`.as('applied'),
      sql<number>`(${applications} and ${inGroup.full_time})`.as('fullTime'),
      sql<number>`(${days} and ends_at > ${now})`.as('upcoming'),
      sql<number>`(${days} and ends_at <= ${now})`.as('completed'),
    ])
    .executeTakeFirstOrThrow();
}

async function earningsSince(
  db: Db,
  clinicianId: string,
  date: string,
  now: Date,
): Promise<Earnings> {
  // Each day is rounded by itself, as its timesheet is.
  const dayCents = sql`round(b.rate_cents::numeric * ${paidMinutes} / 60)`;
  const { minutes, cents, approvedCents } = await db
    .selectFrom('bookings as b')
    .leftJoin('timesheets as t', 't.bookingId', 'b.id')
    .select([
      sql<number>`coalesce(sum(${paidMinutes}), 0)`.as('minutes'),
      sql<number>`coalesce(sum(${dayCents}), 0)`.as('cents'),
      sql<number>`coalesce(sum(${dayCents}) filter (where t.status = 'approved'), 0)`.as(
        'approvedCents',
      ),
    ])
    .where('b.clinicianId', '=', clinicianId)
    .where('b.status', '=', 'booked')
    .where('b.rateCents', 'is not', null)
    .where('b.date', '>=', date)
    // Implied by the date in any zone, and lets the index skip her earlier days.
    .where('b.endsAt', '>', new Date(addDays(date, -1)))
    .where('b.endsAt', '<=', now)
    .executeTakeFirstOrThrow();
  return {
    hours: Number((minutes / 60).toFixed(2)),
    pay: toDollars(cents),
    approvedPay: toDollars(approvedCents),
  };
}

export const summarizeMyShifts: Handler<
  typeof myShiftsRoutes.summarizeMyShifts
> = async ({ caller }, { db, clock }) => {
  const now = clock.now();
  const today = localMoment(now, caller.timeZone).date;
  const [counts, offers, week, month] = await Promise.all([
    countSegments(db, caller.id, now),
    findMyApplications(
      db,
      {
        where: sql`a.clinician_id = ${caller.id} and a.status = 'offered' and a.offer_expires_at > ${now}`,
        order: sql`a.offer_expires_at, a.id`,
        limit: 100,
      },
      now,
    ),
    earningsSince(db, caller.id, weekStartOf(today), now),
    earningsSince(db, caller.id, `${today.slice(0, 7)}-01`, now),
  ]);
  return { counts, offers, week, month };
};
