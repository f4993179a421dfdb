import { postingRoutes, reachRoutes } from '@mendshift/contract/shifts';
import { requireVerifiedFacility } from '#features/facilities/require-verified-facility';
import { transact } from '#platform/db/transact';
import { serve } from '#platform/http/serve';
import { previewDays } from './preview-days';
import { previewReach } from './preview-reach';
import { publishShift } from './publish-shift';

export const routes = [
  serve(postingRoutes.postShift, ({ caller, body }, services) =>
    transact(services, async (tx) =>
      publishShift(tx, await requireVerifiedFacility(tx, caller), body),
    ),
  ),
  serve(postingRoutes.previewDays, ({ caller, query, body }, services) =>
    transact(services, async (tx) =>
      previewDays(
        tx,
        await requireVerifiedFacility(tx, caller),
        body,
        query.shiftId,
      ),
    ),
  ),
  serve(reachRoutes.previewReach, async ({ caller, body }, services) => {
    const facility = await transact(services, (tx) =>
      requireVerifiedFacility(tx, caller),
    );
    return previewReach(services, facility, body);
  }),
];
