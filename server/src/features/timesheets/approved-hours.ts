import { payCents, toDollars } from '@mendshift/contract/core';
import {
  exportName,
  type Period,
  type timesheetsRoutes,
} from '@mendshift/contract/timesheets';
import { sql } from 'kysely';
import { isPartyTo } from '#features/applications/visibility';
import { offerDownload } from '#features/files/offer-download';
import type { Db } from '#platform/db/connect';
import type { Handler } from '#platform/http/serve';
import type { Caller } from '#platform/services';
import { toTimesheet } from './present';
import { toCsv } from './to-csv';
import { selectDays, type DayWithSheet } from './worked-days';

/** By working day, so a night shift counts once, on the date it began. The bounds on `clock_in` are for its index. */
function approvedIn(
  db: Db,
  { from, to }: Period,
  caller: Caller,
): Promise<DayWithSheet[]> {
  return selectDays<DayWithSheet>(
    db,
    sql`
      where ${isPartyTo('t', caller)} and t.status = 'approved'
        and b.date between ${from} and ${to}
        and t.clock_in between ${from}::date - 2 and ${to}::date + 3
      order by t.clock_in, t.id`,
  );
}

export const totalApprovedHours: Handler<
  typeof timesheetsRoutes.totalApprovedHours
> = async ({ query, caller }, { db }) => {
  const sheets = await approvedIn(db, query, caller);
  const minutes = sheets.reduce((sum, sheet) => sum + sheet.paidMinutes, 0);
  const cents = sheets.reduce(
    (sum, sheet) => sum + payCents(sheet.rateCents, sheet.paidMinutes),
    0,
  );
  return { count: sheets.length, hours: minutes / 60, pay: toDollars(cents) };
};

export const exportApprovedHours: Handler<
  typeof timesheetsRoutes.exportApprovedHours
> = async ({ query, caller, language, reply }, { db }) => {
  const sheets = await approvedIn(db, query, caller);
  offerDownload(reply, {
    name: exportName(query),
    mime: 'text/csv; charset=utf-8',
  });
  return toCsv(sheets.map(toTimesheet), language);
};
