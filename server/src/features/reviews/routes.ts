import { reviewsRoutes } from '@mendshift/contract/reviews';
import { serve } from '#platform/http/serve';
import { addReview } from './add-review';
import { getFacilityPage, listReviews } from './facility-page';
import { getOwnReview } from './own-review';

export const routes = [
  serve(reviewsRoutes.addReview, addReview),
  serve(reviewsRoutes.getOwnReview, getOwnReview),
  serve(reviewsRoutes.getFacilityPage, getFacilityPage),
  serve(reviewsRoutes.listReviews, listReviews),
];
