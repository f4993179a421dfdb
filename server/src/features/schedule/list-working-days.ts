import { id, localDate } from '@mendshift/contract/core';
import type { scheduleRoutes } from '@mendshift/contract/schedule';
import { sql } from 'kysely';
import { z } from 'zod';
import { dayHoursOf } from '#features/applications/day-hours';
import { withShifts } from '#features/shifts/load-shifts';
import type { WorkingDay } from '#features/shifts/plan-days';
import { instantKey, readCursor, toPage } from '#platform/http/cursor';
import type { Handler } from '#platform/http/serve';
import { dayCoverage } from './coverage';
import {
  entryColumns,
  repostedPlaces,
  type EntryColumns,
} from './entry-columns';

const sortKey = z.tuple([localDate, instantKey, id]);

export const listWorkingDays: Handler<
  typeof scheduleRoutes.listWorkingDays
> = async ({ query, caller }, { db, clock }) => {
  const now = clock.now();
  const after = readCursor(query.cursor, sortKey);
  const { rows } = await sql<
    EntryColumns & WorkingDay & { repostedPlaces: number }
  >`
    select d.date, d.starts_at, d.ends_at, ${repostedPlaces} as reposted_places, ${entryColumns(sql`b.date = d.date`, now)}
    from shift_days as d join shifts as s on s.id = d.shift_id
    where d.facility_id = ${caller.facilityId} and d.date between ${query.from} and ${query.to}
      ${after ? sql`and (d.date, d.starts_at, d.shift_id) > (${sql.join(after)})` : sql``}
    order by d.date, d.starts_at, d.shift_id
    limit ${query.limit + 1}`.execute(db);

  const { items, nextCursor } = toPage(rows, query.limit, (row) => [
    row.date,
    row.startsAt,
    row.shiftId,
  ]);
  const days = await withShifts(db, items);
  return {
    items: days.map((day) => ({
      ...day,
      day: dayHoursOf(day, day.shift.timeZone),
      coverage: dayCoverage(day.shift, day, day.crew.length, now),
    })),
    nextCursor,
  };
};
