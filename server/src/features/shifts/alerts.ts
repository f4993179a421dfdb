import type { StaleReason } from '@mendshift/contract/notifications';
import { briefOf } from '@mendshift/contract/shifts';
import { sql } from 'kysely';
import { licenseCovers } from '#features/clinicians/license-covers';
import { selectMatches, selectRecipients } from '#features/matching/audience';
import { bookingClashes } from '#features/matching/rules';
import { shiftEvents } from '#features/notifications/catalogue/shifts';
import { notify } from '#features/notifications/notify';
import { dropHeld, dropUnsent, retract } from '#features/notifications/retract';
import type { Tx } from '#platform/db/transact';
import { isListed } from './is-listed';
import { loadShift } from './load-shifts';

const { newShift, urgent } = shiftEvents;
const alerts = [newShift, urgent];

/**
 * Alerts the clinicians who match a posting and don't know of it. Call it when one is published, edited or reopened.
 * Nobody hears twice, except when it turns urgent, or reopens after its alerts were retracted.
 */
export async function alertMatches(tx: Tx, shiftId: string): Promise<void> {
  const shift = await loadShift(tx, shiftId);
  if (!isListed(shift, tx.now)) return;

  const earlier = await tx
    .selectFrom('events')
    .select(['name', 'retractedBecause'])
    .where('refId', '=', shiftId)
    .where('name', 'in', [newShift.name, urgent.name])
    .execute();
  const standing = earlier
    .filter(({ retractedBecause }) => !retractedBecause)
    .map(({ name }) => name);
  const occurrence = ({ name }: { name: string }) => ({
    refId: shiftId,
    key: `${name}:${shiftId}:${earlier.length - standing.length}`,
    data: {
      shift: briefOf(shift),
      town: `${shift.facility.city}, ${shift.facility.state}`,
      description: shift.description,
    },
    expiresAt: shift.start,
  });

  const [current, former] = shift.urgent
    ? [urgent, newShift]
    : [newShift, urgent];
  await notify(tx, current, {
    ...occurrence(current),
    to: selectRecipients(shiftId),
  });
  if (standing.length === 0) return;

  // Alerts still waiting for a digest or the morning get the new terms, and go only to those who match them.
  if (standing.includes(former.name))
    await notify(tx, former, { ...occurrence(former), to: [] });
  await dropUnsent(tx, {
    refIds: [shiftId],
    events: alerts,
    except: selectMatches(shiftId),
  });
}

/** Call it when a posting fills or is cancelled. */
export function retractAlerts(
  tx: Tx,
  shiftId: string,
  because: StaleReason,
): Promise<void> {
  return retract(tx, { refIds: [shiftId], events: alerts, because });
}

/** Call it when she is booked or loses a license, so that her digest offers nothing that she can't work. */
export function dropUnworkableAlerts(
  tx: Tx,
  clinicianId: string,
): Promise<void> {
  return dropHeld(
    tx,
    clinicianId,
    sql`e.name in (${newShift.name}, ${urgent.name}) and (
      select not ${licenseCovers(sql`me.id`, sql`f.state`, sql`s.last_date`)} or exists (select from bookings b where ${bookingClashes})
      from shifts s join facilities f on f.id = s.facility_id, (select ${clinicianId}::uuid as id) me
      where s.id = e.ref_id
    )`,
  );
}
