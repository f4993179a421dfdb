import type { reviewsRoutes } from '@mendshift/contract/reviews';
import { sql } from 'kysely';
import { timesheetEvents } from '#features/notifications/catalogue/timesheets';
import { notify } from '#features/notifications/notify';
import { transact } from '#platform/db/transact';
import { conflict } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { loadReviewable } from './own-review';
import { toPublicReview } from './select-reviews';

export const addReview: Handler<typeof reviewsRoutes.addReview> = (
  { body, caller },
  services,
) =>
  transact(services, async (tx) => {
    const { applicationId, stars } = body;
    const comment = body.comment?.length ? body.comment : null;
    const { facility, blocked } = await loadReviewable(
      tx,
      applicationId,
      caller.id,
    );
    if (blocked) throw conflict(blocked);

    // A whole sum and a count, added to under the row's lock, keep the average exact however reviews arrive.
    const { ratingSum, ratingCount } = await tx
      .updateTable('facilities')
      .set({
        ratingSum: sql`rating_sum + ${stars}`,
        ratingCount: sql`rating_count + 1`,
      })
      .where('id', '=', facility.id)
      .returning(['ratingSum', 'ratingCount'])
      .executeTakeFirstOrThrow();
    const ids = {
      facilityId: facility.id,
      clinicianId: caller.id,
      applicationId,
    };
    const review = await tx
      .insertInto('reviews')
      .values({ ...ids, stars, comment, createdAt: tx.now })
      .onConflict((existing) => existing.column('applicationId').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => conflict('review_exists'));

    await notify(tx, timesheetEvents.reviewReceived, {
      to: facility.ownerId ? [facility.ownerId] : [],
      refId: review.id,
      data: {
        facilityId: facility.id,
        stars,
        comment,
        average: ratingSum / ratingCount,
        count: ratingCount,
      },
    });
    const author = await tx
      .selectFrom('clinicians')
      .select(['name', 'discipline'])
      .where('id', '=', caller.id)
      .executeTakeFirstOrThrow();
    return {
      ...toPublicReview({ ...review, ...author, timeZone: facility.timeZone }),
      ...ids,
      createdAt: tx.now.toISOString(),
    };
  });
