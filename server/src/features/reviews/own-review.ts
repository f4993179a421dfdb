import type { RefusalCode } from '@mendshift/contract/core';
import type { reviewsRoutes } from '@mendshift/contract/reviews';
import { sql, type Selectable } from 'kysely';
import type { Db } from '#platform/db/connect';
import type { Facilities } from '#platform/db/schema';
import { notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { selectReviews, toPublicReview } from './select-reviews';

/** The facility that one of her applications was to, and why she can't review it yet. */
export async function loadReviewable(
  db: Db,
  applicationId: string,
  clinicianId: string,
): Promise<{ facility: Selectable<Facilities>; blocked: RefusalCode | null }> {
  const { isOpen, ...facility } = await db
    .selectFrom('applications as a')
    .innerJoin('facilities as f', 'f.id', 'a.facilityId')
    .selectAll('f')
    .select(
      sql<boolean>`exists (select from timesheets where application_id = a.id and status = 'approved')`.as(
        'isOpen',
      ),
    )
    .where('a.id', '=', applicationId)
    .where('a.clinicianId', '=', clinicianId)
    .executeTakeFirstOrThrow(notFound);
  return { facility, blocked: isOpen ? null : 'review_not_open' };
}

export const getOwnReview: Handler<typeof reviewsRoutes.getOwnReview> = async (
  { params, caller },
  { db },
) => {
  const reviewable = await loadReviewable(db, params.id, caller.id);
  const [review] = await selectReviews(
    db,
    sql`r.application_id = ${params.id}`,
    1,
  );
  return { ...reviewable, review: review ? toPublicReview(review) : null };
};
