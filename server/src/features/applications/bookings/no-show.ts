import type { bookingRoutes } from '@mendshift/contract/applications';
import { applicationEvents } from '#features/notifications/catalogue/applications';
import { retract } from '#features/notifications/retract';
import { transact } from '#platform/db/transact';
import { conflict } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { holdDay } from '../locks';
import { tellClinician } from '../notices';
import { dropOvertaken } from '../overtaken';
import { whyNotNoShow } from '../rules';
import { termsOf } from './days';

export const markNoShow: Handler<typeof bookingRoutes.markNoShow> = (
  { params, caller },
  services,
) =>
  transact(services, async (tx) => {
    const { day, ...held } = await holdDay(tx, params.id, caller);
    if (day.status === 'no_show') return;
    const sheet = await tx
      .selectFrom('timesheets')
      .select('status')
      .where('bookingId', '=', day.id)
      .executeTakeFirst();
    const blocked = whyNotNoShow(day, sheet?.status ?? null, tx.now);
    if (blocked) throw conflict(blocked);

    await tx
      .updateTable('bookings')
      .set({ status: 'no_show' })
      .where('id', '=', day.id)
      .execute();
    await retract(tx, {
      refIds: [day.id],
      events: ['reminder'],
      because: 'settled',
    });
    await tellClinician(tx, applicationEvents.noShowMarked, held, {
      bookingId: day.id,
      day: termsOf(day, held.shift.timeZone),
    });
  });

export const undoNoShow: Handler<typeof bookingRoutes.undoNoShow> = (
  { params, caller },
  services,
) =>
  transact(services, async (tx) => {
    const { day, ...held } = await holdDay(tx, params.id, caller);
    if (day.status !== 'no_show') return;
    // A no-show frees her hours, so she may have taken other work in them since.
    const taken = await tx
      .selectFrom('bookings')
      .select('id')
      .where('clinicianId', '=', day.clinicianId)
      .where('status', '=', 'booked')
      .where('startsAt', '<', day.endsAt)
      .where('endsAt', '>', day.startsAt)
      .executeTakeFirst();
    if (taken) throw conflict('no_show_stands');

    await tx
      .updateTable('bookings')
      .set({ status: 'booked' })
      .where('id', '=', day.id)
      .execute();
    await dropOvertaken(tx, [day.applicationId], 'undoing_no_show');
    await tellClinician(tx, applicationEvents.noShowUndone, held, {
      bookingId: day.id,
      day: termsOf(day, held.shift.timeZone),
    });
  });
