import type { OverlapDetails } from '@mendshift/contract/applications';
import { createFormat } from '@mendshift/contract/format';
import { briefOf } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import { findAlternatives } from '#features/shifts/feed/alternatives';
import { loadShift } from '#features/shifts/load-shifts';
import type { Tx } from '#platform/db/transact';
import { conflict } from '#platform/http/refusal';
import { dayHoursOf } from '../day-hours';

/** Refuses a posting that overlaps a day she is booked for, naming that day and offering others. */
export async function refuseOverlap(
  tx: Tx,
  clinicianId: string,
  shiftId: string,
): Promise<void> {
  const day = await tx
    .selectFrom('bookings')
    .select(['id', 'shiftId', 'date', 'startsAt', 'endsAt'])
    .where('clinicianId', '=', clinicianId)
    .where('status', '=', 'booked')
    .where(
      sql<boolean>`tstzrange(starts_at, ends_at) && (select work_spans from shifts where id = ${shiftId})`,
    )
    .orderBy('startsAt')
    .limit(1)
    .executeTakeFirst();
  if (!day) return;

  const booked = await loadShift(tx, day.shiftId);
  const clash = {
    ...briefOf(booked),
    ...dayHoursOf(day, booked.timeZone),
    endDate: day.date,
    bookingId: day.id,
  };
  const alternatives = await findAlternatives(tx, {
    clinicianId,
    now: tx.now,
    exceptShiftId: shiftId,
  });
  throw conflict(
    'overlap',
    (language) => ({
      facility: clash.facilityName,
      when: createFormat(language).when(clash),
    }),
    { clash, alternatives } satisfies OverlapDetails,
  );
}
