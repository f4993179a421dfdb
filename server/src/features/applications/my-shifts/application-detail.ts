import type { myShiftsRoutes } from '@mendshift/contract/applications';
import { sql } from 'kysely';
import { markOpened } from '#features/notifications/mark-opened';
import { findAlternatives } from '#features/shifts/feed/alternatives';
import { whyNotApply } from '#features/shifts/why-not-apply';
import { notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { canTake } from '../rules';
import { findMyApplications } from './applications';
import { daysWithSheets } from './fragments';
import {
  bookedDayColumns,
  toBookedDay,
  type BookedDayRow,
} from './present-day';

export const getMyApplication: Handler<
  typeof myShiftsRoutes.getMyApplication
> = async ({ params: { id }, caller }, { db, clock }) => {
  const now = clock.now();
  const [application] = await findMyApplications(
    db,
    { where: sql`a.id = ${id} and a.clinician_id = ${caller.id}` },
    now,
  );
  if (!application) throw notFound();
  const { shift, status, closedReason } = application;

  const [steps, { rows }] = await Promise.all([
    db
      .selectFrom('applicationSteps')
      .selectAll()
      .where('applicationId', '=', id)
      .orderBy('id')
      .execute(),
    sql<BookedDayRow>`select ${bookedDayColumns(now)} from ${daysWithSheets} where b.application_id = ${id} order by b.date`.execute(
      db,
    ),
    markOpened(db, caller.id, [id], now),
  ]);
  const days = rows.map((row) => toBookedDay(row, shift.timeZone, now));
  const wasStoodDown =
    closedReason === 'shift_cancelled' || closedReason === 'released';
  const lost =
    wasStoodDown &&
    rows.find((row) => row.closedReason === closedReason && row.endsAt > now);

  return {
    ...application,
    history: steps.map((step) => ({ ...step, at: step.takenAt.toISOString() })),
    days,
    replacements: lost
      ? await findAlternatives(db, {
          clinicianId: caller.id,
          now,
          date: lost.date,
        })
      : [],
    can: {
      withdraw: canTake('withdraw', status),
      reapply: !whyNotApply(
        shift,
        { ...application, earlier: application },
        now,
      ),
      callOut: days.some((day) => day.can.callOut),
      review: application.canReview,
    },
  };
};
