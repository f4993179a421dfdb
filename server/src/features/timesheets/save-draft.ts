import type { timesheetsRoutes } from '@mendshift/contract/timesheets';
import { transact } from '#platform/db/transact';
import type { Handler } from '#platform/http/serve';
import { announceChange } from '#platform/realtime/changes';
import { toTimesheet } from './present';
import { lockDay } from './worked-days';
import { writeSheet } from './write-sheet';

export const saveDraft: Handler<typeof timesheetsRoutes.saveTimesheetDraft> = (
  { params, body, caller },
  services,
) =>
  transact(services, async (tx) => {
    const day = await lockDay(tx, params.id, caller);
    const draft = await writeSheet(tx, day, body, 'draft');
    // It has just left the facility's list of rejected sheets.
    if (day.status === 'rejected' && day.ownerId)
      await announceChange(tx, [day.ownerId], ['timesheets']);
    return toTimesheet(draft);
  });
