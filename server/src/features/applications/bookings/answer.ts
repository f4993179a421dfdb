import type { bookingRoutes } from '@mendshift/contract/applications';
import { applicationEvents } from '#features/notifications/catalogue/applications';
import { reminderEvents } from '#features/notifications/catalogue/reminders';
import { markOpened } from '#features/notifications/mark-opened';
import { retract } from '#features/notifications/retract';
import { after } from '#platform/clock';
import { transact } from '#platform/db/transact';
import { conflict } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { localMoment } from '#platform/zones';
import { holdDay } from '../locks';
import { loadBooking } from '../my-shifts/bookings';
import { tellFacility } from '../notices';
import { dropOvertaken } from '../overtaken';
import { whyNotAhead, whyNotLate } from '../rules';
import { termsOf } from './days';

export const answer: Handler<typeof bookingRoutes.answer> = (
  { params, body, caller },
  services,
) =>
  transact(services, async (tx) => {
    const { day, ...held } = await holdDay(tx, params.id, caller);
    const lateMinutes = body.answer === 'late' ? body.lateMinutes : null;
    const blocked = lateMinutes
      ? whyNotLate(day, tx.now)
      : whyNotAhead(day, tx.now);
    if (blocked) throw conflict(blocked);
    if (day.answer === body.answer && day.lateMinutes === lateMinutes)
      return loadBooking(tx, day.id, caller.id, tx.now);

    await tx
      .updateTable('bookings')
      .set({ answer: body.answer, lateMinutes })
      .where('id', '=', day.id)
      .execute();
    await retract(tx, {
      refIds: [day.id],
      events: [reminderEvents.bookingUnconfirmed],
      because: 'settled',
    });
    if (day.answer) await dropOvertaken(tx, [day.applicationId], 'new_plans');
    await markOpened(tx, caller.id, [day.id, day.applicationId], tx.now);

    const { timeZone } = held.shift;
    const terms = termsOf(day, timeZone);
    if (lateMinutes) {
      const arrival = localMoment(
        after(day.startsAt, { minutes: lateMinutes }),
        timeZone,
      );
      await tellFacility(
        tx,
        applicationEvents.runningLate,
        held,
        { day: terms, lateMinutes, arrival },
        day.endsAt,
      );
    } else {
      await tellFacility(
        tx,
        applicationEvents.attendanceConfirmed,
        held,
        { day: terms },
        day.startsAt,
      );
    }
    return loadBooking(tx, day.id, caller.id, tx.now);
  });
