import { sql } from 'kysely';
import { applicationEvents } from '#features/notifications/catalogue/applications';
import { transact, type Tx } from '#platform/db/transact';
import type { Job } from '#platform/jobs/job';
import { announceChange } from '#platform/realtime/changes';
import { isOpenApplication, loadFullShift, lockApplicants } from './locks';
import { tellFacility } from './notices';
import { turnDown } from './places';

async function closeLapsedOf(tx: Tx, shiftId: string): Promise<void> {
  const shift = await loadFullShift(tx, shiftId);
  const applicants = await lockApplicants(tx, shiftId);
  const expired = applicants.filter(
    ({ offerExpiresAt }) => offerExpiresAt && offerExpiresAt <= tx.now,
  );
  await turnDown(tx, shift, expired, 'offer_expired');
  for (const application of expired)
    await tellFacility(
      tx,
      applicationEvents.offerLapsed,
      { shift, application },
      {},
    );

  if (new Date(shift.start) > tx.now) return;
  await turnDown(
    tx,
    shift,
    applicants.filter((application) => !expired.includes(application)),
    'shift_started',
  );
  if (shift.ownerId)
    await announceChange(tx, [shift.ownerId], ['applications', 'shifts']);
}

/** Closes offers that have expired, and the open applications of postings that have started. One posting a run. */
export const closeLapsed: Job = {
  name: 'close_lapsed_applications',
  run: (services) =>
    transact(services, async (tx) => {
      const { rows } = await sql<{ id: string }>`
        select id from shifts
        where id = any(array(
          select shift_id from applications where status = 'offered' and offer_expires_at <= ${tx.now}
          union all
          select s.id from shifts s
          where s.status = 'open' and s.starts_at <= ${tx.now}
            and exists (select from applications a where a.shift_id = s.id and ${isOpenApplication})
        ))
        limit 1 for no key update skip locked`.execute(tx);
      for (const { id } of rows) await closeLapsedOf(tx, id);
      return rows.length > 0;
    }),
};

const batchSize = 200;

/** Marks postings completed after their last day. */
export const completePostings: Job = {
  name: 'complete_postings',
  run: (services) =>
    transact(services, async (tx) => {
      const { rows } = await sql<{
        id: string;
        ownerId: string | null;
        hasApplicants: boolean;
      }>`
        update shifts s set status = 'completed', updated_at = ${tx.now}
        where id = any(array(
          select id from shifts where status in ('open', 'filled') and ends_at <= ${tx.now}
          limit ${batchSize} for no key update skip locked
        ))
        returning id, (select owner_id from facilities where id = s.facility_id),
          exists (select from applications a where a.shift_id = s.id and ${isOpenApplication}) as has_applicants`.execute(
        tx,
      );
      // After downtime, a posting may end before anything has seen it start.
      for (const { id } of rows.filter((row) => row.hasApplicants))
        await closeLapsedOf(tx, id);
      await announceChange(
        tx,
        [...new Set(rows.flatMap(({ ownerId }) => ownerId ?? []))],
        ['shifts'],
      );
      return rows.length === batchSize;
    }),
};
