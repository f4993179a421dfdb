import type { postingChangeRoutes } from '@mendshift/contract/applications';
import { requireVerifiedFacility } from '#features/facilities/require-verified-facility';
import { applyEdit } from '#features/shifts/apply-edit';
import { publishShift } from '#features/shifts/publish-shift';
import { transact } from '#platform/db/transact';
import { conflict } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { canRepostDay, loadUncoveredDays } from '../gaps';
import { holdDay, lockOwnShift } from '../locks';

export const repostDay: Handler<typeof postingChangeRoutes.repostDay> = (
  { params, caller },
  services,
) =>
  transact(services, async (tx) => {
    const facility = await requireVerifiedFacility(tx, caller);
    const { shift, day } = await holdDay(tx, params.id, caller);
    const gap = await tx
      .selectFrom('bookings as b')
      .select('id')
      .where('id', '=', day.id)
      .where(canRepostDay(tx.now))
      .executeTakeFirst();
    if (!gap) throw conflict('nothing_to_repost');

    const posting = applyEdit(
      { ...shift, type: 'per_diem' },
      { date: day.date, headcount: 1, urgent: true },
    );
    return publishShift(tx, facility, posting, {
      contractId: shift.id,
      bookingId: day.id,
    });
  });

export const repostRest: Handler<typeof postingChangeRoutes.repostRest> = (
  { params, caller },
  services,
) =>
  transact(services, async (tx) => {
    const facility = await requireVerifiedFacility(tx, caller);
    const shift = await lockOwnShift(tx, params.id, caller);
    const days = await loadUncoveredDays(tx, shift.id, tx.now);
    if (days.length === 0) throw conflict('nothing_to_repost');

    const dates = days.map(({ date }) => date);
    const posting = applyEdit(
      { ...shift, type: dates.length > 1 ? shift.type : 'per_diem' },
      {
        date: dates[0],
        endDate: dates.at(-1),
        headcount: Math.min(...days.map(({ places }) => places)),
      },
    );
    return publishShift(tx, facility, posting, { contractId: shift.id, dates });
  });
