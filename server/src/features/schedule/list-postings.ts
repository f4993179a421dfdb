import { id } from '@mendshift/contract/core';
import type { scheduleRoutes } from '@mendshift/contract/schedule';
import { sql } from 'kysely';
import { z } from 'zod';
import { withShifts } from '#features/shifts/load-shifts';
import { instantKey, readCursor, toPage } from '#platform/http/cursor';
import type { Handler } from '#platform/http/serve';
import { postingCoverage } from './coverage';
import { postingEntryColumns, type EntryColumns } from './entry-columns';

const sortKey = z.tuple([instantKey, id]);

export const listPostings: Handler<typeof scheduleRoutes.listPostings> = async (
  { query, caller },
  { db, clock },
) => {
  const now = clock.now();
  const after = readCursor(query.cursor, sortKey);
  const inView = {
    upcoming: sql`s.status in ('open', 'filled')`,
    open: sql`s.status = 'open' and s.starts_at > ${now}`,
    past: sql`s.status in ('completed', 'cancelled')`,
  }[query.view];
  const [beyond, direction] =
    query.view === 'past' ? [sql`<`, sql`desc`] : [sql`>`, sql`asc`];

  const { rows } = await sql<EntryColumns & { startsAt: Date }>`
    select s.starts_at, ${postingEntryColumns(now)}
    from shifts as s
    where s.facility_id = ${caller.facilityId} and ${inView}
      ${after ? sql`and (s.starts_at, s.id) ${beyond} (${sql.join(after)})` : sql``}
    order by s.starts_at ${direction}, s.id ${direction}
    limit ${query.limit + 1}`.execute(db);

  const { items, nextCursor } = toPage(rows, query.limit, (row) => [
    row.startsAt,
    row.shiftId,
  ]);
  const postings = await withShifts(db, items);
  return {
    items: postings.map((posting) => ({
      ...posting,
      day: null,
      coverage: postingCoverage(posting.shift, posting.crew.length, now),
    })),
    nextCursor,
  };
};
