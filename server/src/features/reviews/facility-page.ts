import { id } from '@mendshift/contract/core';
import type { reviewsRoutes } from '@mendshift/contract/reviews';
import { sql, type Selectable } from 'kysely';
import { z } from 'zod';
import type { Db } from '#platform/db/connect';
import type { Facilities } from '#platform/db/schema';
import { instantKey, readCursor, toPage } from '#platform/http/cursor';
import { notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import type { Caller } from '#platform/services';
import { selectReviews, toPublicReview } from './select-reviews';

/** A facility sees its own page. Clinicians see one that is verified or has ever posted. */
function findFacility(
  db: Db,
  facilityId: string,
  caller: Caller,
): Promise<Selectable<Facilities>> {
  const isVisible =
    caller.role === 'facility'
      ? sql<boolean>`owner_id = ${caller.id}`
      : sql<boolean>`(verification = 'verified' or exists (select from shifts where facility_id = facilities.id))`;
  return db
    .selectFrom('facilities')
    .selectAll()
    .where('id', '=', facilityId)
    .where(isVisible)
    .executeTakeFirstOrThrow(notFound);
}

export const getFacilityPage: Handler<
  typeof reviewsRoutes.getFacilityPage
> = async ({ params, caller }, { db }) => {
  const facility = await findFacility(db, params.id, caller);
  const spread = await db
    .selectFrom('reviews')
    .select(['stars', sql<number>`count(*)`.as('count')])
    .where('facilityId', '=', facility.id)
    .groupBy('stars')
    .execute();
  const { street, city, state, zip } = facility;
  return {
    ...facility,
    address: { street, city, state, zip },
    verified: facility.verification === 'verified' && facility.ownerId !== null,
    starCounts: [1, 2, 3, 4, 5].map(
      (stars) => spread.find((row) => row.stars === stars)?.count ?? 0,
    ),
  };
};

const sortKey = z.tuple([instantKey, id]);

export const listReviews: Handler<typeof reviewsRoutes.listReviews> = async (
  { params, query, caller },
  { db },
) => {
  const facility = await findFacility(db, params.id, caller);
  const last = readCursor(query.cursor, sortKey);
  const isOlder = last
    ? sql`(r.created_at, r.id) < (${last[0]}, ${last[1]})`
    : sql`true`;
  const rows = await selectReviews(
    db,
    sql`r.facility_id = ${facility.id} and ${isOlder}`,
    query.limit + 1,
  );
  const page = toPage(rows, query.limit, (row) => [row.createdAt, row.id]);
  return { ...page, items: page.items.map(toPublicReview) };
};
