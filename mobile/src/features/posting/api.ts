import { postingRoutes, reachRoutes } from '@mendshift/contract/shifts';
import { api, mutationFor, queryFor } from '@/services/api';

const postingApi = api.injectEndpoints({
  endpoints: (build) => ({
    postShift: mutationFor(build, postingRoutes.postShift),
    previewDays: queryFor(build, postingRoutes.previewDays),
    previewReach: queryFor(build, reachRoutes.previewReach, {
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  usePostShiftMutation,
  usePreviewDaysQuery,
  usePreviewReachQuery,
} = postingApi;
