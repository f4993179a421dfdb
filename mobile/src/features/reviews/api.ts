import { reviewsRoutes } from '@mendshift/contract/reviews';
import { api, listFor, mutationFor, queryFor } from '@/services/api';

export const {
  useAddReviewMutation,
  useGetOwnReviewQuery,
  useGetFacilityPageQuery,
  useListReviewsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    addReview: mutationFor(build, reviewsRoutes.addReview),
    getOwnReview: queryFor(build, reviewsRoutes.getOwnReview),
    getFacilityPage: queryFor(build, reviewsRoutes.getFacilityPage),
    listReviews: listFor(build, reviewsRoutes.listReviews),
  }),
});
