import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { itemsOf } from '@/services/api';
import { useGetFacilityPageQuery, useListReviewsInfiniteQuery } from '../api';
import { RatingSummary } from './RatingSummary';
import { ReviewItem } from './ReviewItem';

/** A card with a facility's rating and its latest reviews. */
export function FacilityReviews({
  facilityId,
  onSeeAll,
}: {
  facilityId: string;
  onSeeAll?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const params = { id: facilityId };
  const page = useGetFacilityPageQuery({ params });
  const latest = itemsOf(
    useListReviewsInfiniteQuery({ params, query: { limit: 3 } }).currentData,
  );
  return (
    <QueryState query={page} skeletonCount={1}>
      {(facility) => (
        <Card
          title={t('reviews.title')}
          action={
            onSeeAll && facility.ratingCount > 0
              ? { label: t('reviews.seeAll'), onPress: onSeeAll }
              : undefined
          }
          gap="md"
        >
          {facility.ratingCount === 0 && (
            <ListRow
              icon="star"
              title={t('reviews.none')}
              subtitle={t('reviews.noneMessage')}
            />
          )}
          <RatingSummary facility={facility} />
          {latest.map((review) => (
            <Fragment key={review.id}>
              <Divider />
              <ReviewItem review={review} />
            </Fragment>
          ))}
        </Card>
      )}
    </QueryState>
  );
}
