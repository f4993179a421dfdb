import type { VerificationStatus } from '@mendshift/contract/core';
import type { ShiftDetail } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import { licenseCovers } from '#features/clinicians/license-covers';
import { markOpened } from '#features/notifications/mark-opened';
import { prepared, type Db } from '#platform/db/connect';
import { notFound } from '#platform/http/refusal';
import { announceChange } from '#platform/realtime/changes';
import type { Caller, Services } from '#platform/services';
import { whyNotApply, type Applicant } from '../why-not-apply';
import { loadCards } from './cards';
import { readSearch } from './read-search';

interface Context
  extends Applicant, Pick<ShiftDetail, 'address' | 'dates' | 'license'> {
  ownerId: string | null;
  /** Whether she has applied to any of the facility's postings. */
  acquainted: boolean;
  viewed: boolean;
}

async function loadContext(
  db: Db,
  clinicianId: string,
  shiftId: string,
): Promise<Context | undefined> {
  const hasLicense = (status: VerificationStatus) =>
    sql`exists (select from licenses where clinician_id = ${clinicianId} and state = f.state and status = ${sql.lit(status)})`;
  const { rows } = await prepared(sql<Context>`
    select f.owner_id, json_build_object('street', f.street, 'city', f.city, 'state', f.state, 'zip', f.zip) as address,
      (select json_agg(date order by date) from shift_days where shift_id = s.id) as dates,
      case
        when ${licenseCovers(sql`${clinicianId}`, sql`f.state`, sql`s.last_date`)} then 'covers'
        when ${hasLicense('pending')} then 'pending'
        when ${hasLicense('verified')} then 'expires'
        else 'none'
      end as license,
      c.verification, c.discipline,
      (
        select json_build_object('status', status, 'closedReason', closed_reason)
        from applications where clinician_id = ${clinicianId} and shift_id = s.id
      ) as earlier,
      exists (select from applications where clinician_id = ${clinicianId} and facility_id = f.id) as acquainted,
      exists (select from shift_views where clinician_id = ${clinicianId} and shift_id = s.id) as viewed
    from shifts s join facilities f on f.id = s.facility_id left join clinicians c on c.id = ${clinicianId}
    where s.id = ${shiftId}`).execute(db);
  return rows[0];
}

/** Counts her once in the facility's "opened". */
async function countView(
  db: Db,
  clinicianId: string,
  shiftId: string,
  ownerId: string | null,
): Promise<void> {
  await db
    .insertInto('shiftViews')
    .values({ shiftId, clinicianId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (ownerId) await announceChange(db, [ownerId], ['shifts']);
}

export async function getShiftDetail(
  services: Services,
  caller: Caller,
  shiftId: string,
  origin: { lat?: number; lng?: number },
): Promise<ShiftDetail> {
  const { db } = services;
  const { seeker, now } = await readSearch(services, caller.id, origin);
  const [[card], context] = await Promise.all([
    loadCards(db, seeker, [shiftId], now),
    loadContext(db, caller.id, shiftId),
  ]);
  if (!card || !context) throw notFound();
  const detail = {
    ...card,
    address: context.address,
    dates: context.dates,
    license: context.license,
    maxMiles: seeker.maxMiles,
  };

  if (caller.role === 'facility') {
    if (card.facilityId !== caller.facilityId) throw notFound();
    return {
      ...detail,
      blocked: { apply: 'wrong_role', message: 'wrong_role' },
    };
  }
  if (!context.viewed) await countView(db, caller.id, shiftId, context.ownerId);
  await markOpened(db, caller.id, [shiftId], now);
  return {
    ...detail,
    blocked: {
      apply: whyNotApply(card, context, now),
      message: context.acquainted ? null : 'apply_to_message',
    },
  };
}
