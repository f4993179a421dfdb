import type { StaleReason } from '@mendshift/contract/notifications';
import { briefOf } from '@mendshift/contract/shifts';
import { selectMatches, selectRecipients } from '#features/matching/audience';
import { shiftEvents } from '#features/notifications/catalogue/shifts';
import { notify } from '#features/notifications/notify';
import { dropUnsent, retract } from '#features/notifications/retract';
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
