import {
  wallClockMinutes,
  type DaysPreview,
  type PostingHours,
} from '@mendshift/contract/shifts';
import type { Tx } from '#platform/db/transact';
import { notFound } from '#platform/http/refusal';
import { paidMinutesOf } from './columns';
import { loadShift } from './load-shifts';
import { elapsedMinutes, replanDays } from './plan-days';
import { loadDays } from './shift-days';

/** `editedId` names the posting that these hours would change. */
export async function previewDays(
  tx: Tx,
  facility: { id: string; timeZone: string },
  hours: PostingHours,
  editedId?: string,
): Promise<DaysPreview> {
  if (editedId && (await loadShift(tx, editedId)).facilityId !== facility.id)
    throw notFound();
  const days = replanDays(
    hours,
    facility.timeZone,
    tx.now,
    editedId ? await loadDays(tx, editedId) : [],
  );
  return {
    dates: days.map((day) => day.date),
    paidMinutes: paidMinutesOf(hours, days),
    clockChanges: days
      .filter((day) => day.startsAt > tx.now)
      .map((day) => ({
        date: day.date,
        addedMinutes: elapsedMinutes(day) - wallClockMinutes(hours),
      }))
      .filter((day) => day.addedMinutes !== 0),
  };
}
