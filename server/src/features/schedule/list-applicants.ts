import { openStatuses } from '@mendshift/contract/applications';
import { id, type Page } from '@mendshift/contract/core';
import type { Applicant, applicantRoutes } from '@mendshift/contract/schedule';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { instantKey, readCursor, toPage } from '#platform/http/cursor';
import { notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import type { Caller, Services } from '#platform/services';
import { applicantOrder, findApplicants } from './find-applicants';
import { presentApplicants } from './present-applicants';

const sortKey = z.tuple([instantKey, id, z.boolean(), instantKey, id]);

interface PageCall {
  caller: Caller;
  query: { cursor?: string; limit: number };
}

async function pageOfApplicants(
  { caller, query }: PageCall,
  { db, clock }: Services,
  condition: RawBuilder<unknown>,
): Promise<Page<Applicant>> {
  const after = readCursor(query.cursor, sortKey);
  const onPage = after
    ? sql`${condition} and (${applicantOrder}) > (${sql.join(after)})`
    : condition;
  const rows = await findApplicants(
    db,
    caller.facilityId,
    onPage,
    query.limit + 1,
  );
  const { items, nextCursor } = toPage(rows, query.limit, (row) => [
    row.startsAt,
    row.shiftId,
    row.closedReason !== null,
    row.createdAt,
    row.id,
  ]);
  return { items: await presentApplicants(db, items, clock.now()), nextCursor };
}

export const listApplicants: Handler<typeof applicantRoutes.listApplicants> = (
  call,
  services,
) => {
  const statuses = call.query.status ? [call.query.status] : openStatuses;
  return pageOfApplicants(
    call,
    services,
    sql`a.status in (${sql.join(statuses)})`,
  );
};

export const listPostingApplicants: Handler<
  typeof applicantRoutes.listPostingApplicants
> = async (call, services) => {
  const shift = await services.db
    .selectFrom('shifts')
    .select('facilityId')
    .where('id', '=', call.params.id)
    .executeTakeFirst();
  if (shift?.facilityId !== call.caller.facilityId) throw notFound();
  const wasBooked = sql`a.status in ('accepted', 'cancelled') and exists (select from bookings where application_id = a.id)`;
  return pageOfApplicants(
    call,
    services,
    sql`a.shift_id = ${call.params.id} and (${wasBooked}) = ${call.query.group === 'booked'}`,
  );
};
