import type { postingChangeRoutes } from '@mendshift/contract/applications';
import { applicationEvents } from '#features/notifications/catalogue/applications';
import { loadShift } from '#features/shifts/load-shifts';
import { loadDays } from '#features/shifts/shift-days';
import { transact, type Tx } from '#platform/db/transact';
import { conflict } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { standDown } from '../bookings/end-booking';
import {
  lockApplicants,
  lockCrew,
  lockOwnShift,
  type FullShift,
} from '../locks';
import { tellClinicians } from '../notices';
import { settlePlaces, stopRecruiting } from '../places';
import { closeApplications } from '../steps';

/** Cancels locked postings. They all leave the feed first, so that none is offered in place of another. */
export async function cancelPostings(
  tx: Tx,
  shifts: FullShift[],
  note: string | null,
): Promise<void> {
  for (const { id } of shifts)
    await tx
      .updateTable('shifts')
      .set({ status: 'cancelled' })
      .where('id', '=', id)
      .execute();

  for (const shift of shifts) {
    await stopRecruiting(tx, shift.id, 'cancelled');
    for (const application of await lockCrew(tx, shift.id))
      await standDown(tx, { shift, application }, 'shift_cancelled', note);

    const applicants = await lockApplicants(tx, shift.id);
    await closeApplications(tx, applicants, 'shift_cancelled', note);
    await tellClinicians(
      tx,
      applicationEvents.postingCancelled,
      shift,
      applicants.map((application) => ({ application, facts: { note } })),
    );
    await settlePlaces(tx, { ...shift, status: 'cancelled' });
  }
}

export const cancelShift: Handler<typeof postingChangeRoutes.cancelShift> = (
  { params, body, caller },
  services,
) =>
  transact(services, async (tx) => {
    const shift = await lockOwnShift(tx, params.id, caller);
    if (shift.status !== 'cancelled') {
      const days = await loadDays(tx, shift.id);
      if (days.every(({ startsAt }) => startsAt <= tx.now))
        throw conflict('posting_over');
      await cancelPostings(tx, [shift], body?.reason || null);
    }
    return loadShift(tx, shift.id);
  });
