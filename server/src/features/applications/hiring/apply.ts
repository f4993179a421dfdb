import type { applicationRoutes } from '@mendshift/contract/applications';
import { sql } from 'kysely';
import { lockClinician } from '#features/clinicians/lock-clinician';
import { applicationEvents } from '#features/notifications/catalogue/applications';
import { whyNotApply } from '#features/shifts/why-not-apply';
import { transact } from '#platform/db/transact';
import { conflict, forbidden } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { lockApplications, lockShift } from '../locks';
import { tellFacility } from '../notices';
import { dropOvertaken } from '../overtaken';
import { loadApplication, recordSteps } from '../steps';
import { refuseOverlap } from './refuse-overlap';

export const apply: Handler<typeof applicationRoutes.apply> = (
  { params, body, caller },
  services,
) =>
  transact(services, async (tx) => {
    const shift = await lockShift(tx, params.id);
    const clinician = await lockClinician(tx, caller.id);
    if (clinician?.verification !== 'verified')
      throw forbidden('verification_required');
    const [earlier] = await lockApplications(
      tx,
      sql`a.shift_id = ${shift.id} and a.clinician_id = ${caller.id}`,
    );
    const blocked = whyNotApply(shift, { ...clinician, earlier }, tx.now);
    if (blocked)
      throw blocked === 'other_discipline'
        ? forbidden(blocked)
        : conflict(blocked);
    await refuseOverlap(tx, caller.id, shift.id);

    const fresh = {
      status: 'applied',
      closedReason: null,
      note: body?.note || null,
      updatedAt: tx.now,
    } as const;
    const row = await tx
      .insertInto('applications')
      .values({
        ...fresh,
        shiftId: shift.id,
        facilityId: shift.facilityId,
        clinicianId: caller.id,
        isFullTime: shift.type === 'full_time',
        createdAt: tx.now,
      })
      .onConflict((same) =>
        same.columns(['shiftId', 'clinicianId']).doUpdateSet(fresh),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordSteps(tx, [row.id]);
    if (earlier) await dropOvertaken(tx, [row.id], 'applying');
    await tellFacility(
      tx,
      applicationEvents.applicationReceived,
      { shift, application: { ...row, ...clinician } },
      {},
      shift.start,
    );
    return loadApplication(tx, row.id, caller);
  });
