import type { FacilityPage } from '@mendshift/contract/reviews';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import type { ScreenProps } from '@/constants/screens';
import { useUser } from '@/features/auth/useUser';
import {
  useGetFacilityPageQuery,
  useListReviewsInfiniteQuery,
} from '@/features/reviews/api';
import { FacilityHeader } from '@/features/reviews/components/FacilityHeader';
import { RatingSummary } from '@/features/reviews/components/RatingSummary';
import { ReviewItem } from '@/features/reviews/components/ReviewItem';
import { useListFeedInfiniteQuery } from '@/features/shifts/api';
import { ShiftCard } from '@/features/shifts/components/ShiftCard';
import { useGo } from '@/hooks/useGo';

export function FacilityPageScreen({
  route,
  navigation,
}: ScreenProps<'FacilityPage'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { facilityId } = route.params;
  const isClinician = useUser().role === 'clinician';
  const segment =
    isClinician && route.params.segment === 'shifts' ? 'shifts' : 'reviews';
  const page = useGetFacilityPageQuery({ params: { id: facilityId } });
  const reviews = useListReviewsInfiniteQuery({ params: { id: facilityId } });
  const shifts = useListFeedInfiniteQuery(
    isClinician
      ? { query: { facilityId: [facilityId], sort: 'date' } }
      : skipToken,
  );

  const header = (facility: FacilityPage): ReactNode => (
    <>
      <FacilityHeader facility={facility} />
      {isClinician && (
        <Segments
          label={t('reviews.facility.sections')}
          options={[
            {
              value: 'reviews',
              label: t('reviews.title'),
              count: facility.ratingCount,
            },
            { value: 'shifts', label: t('reviews.facility.shifts') },
          ]}
          value={segment}
          onChange={(chosen) => navigation.setParams({ segment: chosen })}
          fill
        />
      )}
      {segment === 'reviews' && facility.ratingCount > 0 && (
        <Card>
          <RatingSummary facility={facility} />
        </Card>
      )}
    </>
  );

  return (
    <Screen title={t('reviews.facility.title')} onBack={go.back} scroll={false}>
      <QueryState query={page}>
        {(facility) =>
          segment === 'shifts' ? (
            <PagedList
              query={shifts}
              header={header(facility)}
              keyOf={(shift) => shift.id}
              renderItem={(shift) => (
                <ShiftCard
                  shift={shift}
                  onPress={() => go.to('ShiftDetail', { shiftId: shift.id })}
                />
              )}
              empty={
                <EmptyState
                  icon="calendar"
                  title={t('reviews.facility.noShifts')}
                  message={t('reviews.facility.noShiftsMessage')}
                />
              }
            />
          ) : (
            <PagedList
              query={reviews}
              header={header(facility)}
              keyOf={(review) => review.id}
              renderItem={(review) => (
                <Card>
                  <ReviewItem review={review} />
                </Card>
              )}
              empty={
                <EmptyState
                  icon="star"
                  title={t('reviews.none')}
                  message={t('reviews.noneMessage')}
                />
              }
              onRefresh={() => Promise.all([page.refetch(), reviews.refetch()])}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
