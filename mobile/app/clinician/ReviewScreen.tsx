import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Link } from '@/components/ui/Link';
import { ListRow } from '@/components/ui/ListRow';
import { Pane } from '@/components/ui/Pane';
import { QueryState } from '@/components/ui/QueryState';
import { Rating } from '@/components/ui/Rating';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/screens';
import {
  useAddReviewMutation,
  useGetOwnReviewQuery,
} from '@/features/reviews/api';
import { ReviewForm } from '@/features/reviews/components/ReviewForm';
import { ReviewItem } from '@/features/reviews/components/ReviewItem';
import { useGo } from '@/hooks/useGo';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { applicationId } = route.params;
  const query = useGetOwnReviewQuery({ params: { id: applicationId } });
  const [addReview] = useAddReviewMutation();

  return (
    <Screen
      title={t('reviews.write.title')}
      onBack={go.back}
      width="form"
      scroll={false}
    >
      <QueryState query={query} skeletonCount={2}>
        {({ facility, review, blocked }) => {
          if (blocked)
            return (
              <EmptyState
                icon="star"
                title={t('reviews.write.notOpen')}
                message={t(`refusals.${blocked}`)}
              />
            );
          if (!review)
            return (
              <ReviewForm
                facilityName={facility.name}
                onSubmit={(entry) =>
                  addReview({ body: { ...entry, applicationId } }).unwrap()
                }
              />
            );
          return (
            <Pane
              footer={
                <Button label={t('reviews.write.done')} onPress={go.back} />
              }
            >
              <Banner
                tone="success"
                title={t('reviews.write.thanks')}
                message={t('reviews.write.thanksMessage')}
              />
              <Card>
                <ReviewItem review={review} />
              </Card>
              <Card>
                <ListRow
                  leading={<Avatar name={facility.name} tone="info" />}
                  title={facility.name}
                  subtitle={t('reviews.count', { count: facility.ratingCount })}
                  trailing={<Rating value={facility.ratingAvg} />}
                />
                <Link
                  label={t('reviews.write.seeFacility')}
                  onPress={() =>
                    go.to('FacilityPage', { facilityId: facility.id })
                  }
                />
              </Card>
            </Pane>
          );
        }}
      </QueryState>
    </Screen>
  );
}
