import { id } from '@mendshift/contract/core';
import type { timesheetsRoutes } from '@mendshift/contract/timesheets';
import { sql } from 'kysely';
import { z } from 'zod';
import { isPartyTo } from '#features/applications/visibility';
import { instantKey, readCursor, toPage } from '#platform/http/cursor';
import type { Handler } from '#platform/http/serve';
import { toTimesheet } from './present';
import { selectDays, type DayWithSheet } from './worked-days';

const sortKey = z.tuple([instantKey, id]);
const oldestFirst = { beyond: sql`>`, order: sql`asc` };
const newestFirst = { beyond: sql`<`, order: sql`desc` };

export const listTimesheets: Handler<
  typeof timesheetsRoutes.listTimesheets
> = async ({ query, caller }, { db }) => {
  const { status, shiftId, limit } = query;
  const last = readCursor(query.cursor, sortKey);
  const { beyond, order } = status === 'submitted' ? oldestFirst : newestFirst;
  const sheets = await selectDays<DayWithSheet>(
    db,
    sql`
      where ${isPartyTo('t', caller)} and t.status = ${status}
        ${shiftId ? sql`and b.shift_id = ${shiftId}` : sql``}
        ${last ? sql`and (t.submitted_at, t.id) ${beyond} (${last[0]}, ${last[1]})` : sql``}
      order by t.submitted_at ${order}, t.id ${order}
      limit ${limit + 1}`,
  );
  const page = toPage(sheets, limit, (sheet) => [sheet.submittedAt, sheet.id]);
  return { ...page, items: page.items.map(toTimesheet) };
};
