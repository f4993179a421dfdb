import type { facilityRoutes } from '@mendshift/contract/facilities';
import { addressLine } from '@mendshift/contract/places';
import { loadFacility } from '#features/facilities/load-facility';
import { geocode } from '#features/places/geocode';
import { transact } from '#platform/db/transact';
import { conflict } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { setFacilityStanding } from './standing';
import { tellVerifiers } from './tell-verifiers';

export const saveFacility: Handler<typeof facilityRoutes.saveFacility> = async (
  { body, caller: { id: ownerId } },
  services,
) => {
  const { address, timeZone: chosenZone, ...details } = body;
  const columns = { ...details, ...address, ...(await geocode(address)) };

  return transact(services, async (tx) => {
    // The update changes nothing, but locks the row.
    await tx
      .insertInto('facilities')
      .values({
        ownerId,
        ...columns,
        verification: 'draft',
        revision: 0,
        submittedAt: tx.now,
      })
      .onConflict((row) =>
        row
          .column('ownerId')
          .doUpdateSet((eb) => ({ name: eb.ref('facilities.name') })),
      )
      .execute();
    const before = await loadFacility(tx, ownerId, tx.now);

    // A corrected zone lasts as long as the ZIP code does.
    const timeZone =
      chosenZone ??
      (address.zip === before.address.zip ? before.timeZone : columns.timeZone);
    const hasMoved = addressLine(address) !== addressLine(before.address);
    if (before.isLocationLocked && (hasMoved || timeZone !== before.timeZone))
      throw conflict('location_locked');

    await tx
      .updateTable('facilities')
      .set({ ...columns, timeZone })
      .where('id', '=', before.id)
      .execute();
    const stillHolds =
      before.verification === 'verified' &&
      !hasMoved &&
      details.name === before.name;
    await setFacilityStanding(tx, ownerId, {
      verification: stillHolds ? 'verified' : 'pending',
      rejectReason: null,
    });
    await tellVerifiers(tx, ownerId, {
      wasWaiting: before.verification === 'pending',
    });
    return loadFacility(tx, ownerId, tx.now);
  });
};
