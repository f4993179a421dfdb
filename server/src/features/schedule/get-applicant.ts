import type { applicantRoutes } from '@mendshift/contract/schedule';
import { sql } from 'kysely';
import { reasonForFacility } from '#features/applications/visibility';
import { markOpened } from '#features/notifications/mark-opened';
import { notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { findApplicants } from './find-applicants';
import { presentApplicants } from './present-applicants';

export const getApplicant: Handler<
  typeof applicantRoutes.getApplicant
> = async ({ params, caller }, { db, clock }) => {
  const rows = await findApplicants(
    db,
    caller.facilityId,
    sql`a.id = ${params.id}`,
    1,
  );
  const [applicant] = await presentApplicants(db, rows, clock.now());
  if (!applicant) throw notFound();

  const [licenses, steps] = await Promise.all([
    db
      .selectFrom('licenses')
      .select(['state', 'number', 'expiry'])
      .where('clinicianId', '=', applicant.clinician.id)
      .where('status', '=', 'verified')
      .orderBy('state')
      .orderBy('expiry')
      .execute(),
    db
      .selectFrom('applicationSteps')
      .select(['status', reasonForFacility.as('closedReason'), 'takenAt'])
      .where('applicationId', '=', applicant.id)
      .orderBy('id')
      .execute(),
    markOpened(
      db,
      caller.id,
      [applicant.id, ...applicant.days.map((day) => day.bookingId)],
      clock.now(),
    ),
  ]);
  return {
    ...applicant,
    licenses,
    history: steps.map((step) => ({ ...step, at: step.takenAt.toISOString() })),
  };
};
