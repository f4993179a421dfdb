import type { Booking, MyApplication } from '@mendshift/contract/applications';
import { daysBetween, weekStartOf } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { useListSavedInfiniteQuery } from '@/features/shifts/api';
import { ShiftCard } from '@/features/shifts/components/ShiftCard';
import { useFormat } from '@/hooks/useFormat';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useNow';
import {
  followTheClock,
  useListMyApplicationsInfiniteQuery,
  useListMyBookingsInfiniteQuery,
} from '../api';
import { ApplicationCard } from './ApplicationCard';
import { BookingCard } from './BookingCard';

export const segments = [
  'saved',
  'applied',
  'upcoming',
  'completed',
  'fullTime',
] as const;
type Segment = (typeof segments)[number];

/** Makes a card open its record. */
export type Opener = (
  kind: 'shift' | 'application' | 'booking',
  id: string,
) => { selected: boolean; onPress: () => void };

interface ListProps {
  segment: Segment;
  header: ReactNode;
  opens: Opener;
  /** Refreshes what the header shows. */
  onRefresh: () => unknown;
}

const emptyIcons: Record<Segment, IconName> = {
  saved: 'bookmark',
  applied: 'send',
  upcoming: 'calendar',
  completed: 'check-circle',
  fullTime: 'briefcase',
};

function useFrame(
  { segment, header, onRefresh }: ListProps,
  refetch: () => unknown,
): { header: ReactNode; empty: ReactNode; onRefresh: () => unknown } {
  const { t } = useTranslation();
  const go = useGo();
  return {
    header,
    onRefresh: () => Promise.all([refetch(), onRefresh()]),
    empty: (
      <EmptyState
        icon={emptyIcons[segment]}
        title={t(`myShifts.empty.${segment}.title`)}
        message={t(`myShifts.empty.${segment}.message`)}
        action={{
          label: t('myShifts.findShifts'),
          onPress: () => go.to('Find'),
        }}
      />
    ),
  };
}

function SavedList(props: ListProps): ReactNode {
  const query = useListSavedInfiniteQuery({ query: {} });
  return (
    <PagedList
      {...useFrame(props, query.refetch)}
      query={query}
      keyOf={({ id }) => id}
      renderItem={(shift) => (
        <ShiftCard
          shift={shift}
          hideSaved
          {...props.opens('shift', shift.id)}
        />
      )}
    />
  );
}

function ApplicationList(props: ListProps): ReactNode {
  const { t } = useTranslation();
  const query = useListMyApplicationsInfiniteQuery({
    query: { group: props.segment === 'fullTime' ? 'full_time' : 'shifts' },
  });
  return (
    <PagedList<MyApplication>
      {...useFrame(props, query.refetch)}
      query={query}
      keyOf={({ id }) => id}
      sectionOf={({ closedReason }) =>
        t(
          closedReason
            ? 'myShifts.sections.closed'
            : 'myShifts.sections.active',
        )
      }
      renderItem={(application) => (
        <ApplicationCard
          application={application}
          {...props.opens('application', application.id)}
        />
      )}
    />
  );
}

function BookingList(props: ListProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const query = useListMyBookingsInfiniteQuery(
    {
      query: {
        group: props.segment === 'completed' ? 'completed' : 'upcoming',
      },
    },
    followTheClock,
  );

  function sectionOf({ date }: Booking): string {
    if (Math.abs(daysBetween(today, date)) <= 1)
      return format.relativeDay(date, today);
    const weeks = daysBetween(weekStartOf(today), weekStartOf(date)) / 7;
    const week = (
      [
        'lastWeek',
        date > today ? 'laterThisWeek' : 'earlierThisWeek',
        'nextWeek',
      ] as const
    )[weeks + 1];
    return week ? t(`myShifts.sections.${week}`) : format.monthYear(date);
  }

  return (
    <PagedList
      {...useFrame(props, query.refetch)}
      query={query}
      keyOf={({ id }) => id}
      sectionOf={sectionOf}
      renderItem={(booking) => (
        <BookingCard
          booking={booking}
          {...props.opens('booking', booking.id)}
        />
      )}
    />
  );
}

export function SegmentList(props: ListProps): ReactNode {
  if (props.segment === 'saved') return <SavedList {...props} />;
  const listsDays =
    props.segment === 'upcoming' || props.segment === 'completed';
  return listsDays ? (
    <BookingList {...props} />
  ) : (
    <ApplicationList {...props} />
  );
}
