import { addDays, weekStartOf } from '@mendshift/contract/shifts';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pane } from '@/components/ui/Pane';
import { QueryState } from '@/components/ui/QueryState';
import { itemsOf } from '@/services/api';
import { useListWorkingDaysInfiniteQuery } from '../api';
import { WeekGrid } from './WeekGrid';
import { WeekPicker } from './WeekPicker';

interface ScheduleWeekProps {
  /** Any day of the week to show. */
  date: string;
  today: string;
  header: ReactNode;
  onMove: (date: string) => void;
  onOpen: (shiftId: string) => void;
  onPost: (date: string) => void;
}

export function ScheduleWeek({
  date,
  today,
  header,
  onMove,
  onOpen,
  onPost,
}: ScheduleWeekProps): ReactNode {
  const { t } = useTranslation();
  const monday = weekStartOf(date);
  const query = useListWorkingDaysInfiniteQuery({
    query: { from: monday, to: addDays(monday, 6), limit: 100 },
  });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;

  // A grid has no end to scroll to, so it loads the whole week.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return (
    <Pane onRefresh={query.refetch}>
      {header}
      <WeekPicker monday={monday} today={today} onChange={onMove} />
      <QueryState
        query={hasNextPage ? { ...query, currentData: undefined } : query}
      >
        {(data) => (
          <>
            <WeekGrid
              monday={monday}
              today={today}
              entries={itemsOf(data)}
              onOpen={onOpen}
              onPost={onPost}
            />
            {itemsOf(data).length === 0 && (
              <EmptyState
                icon="calendar"
                title={t('schedule.empty.week.title')}
                message={t('schedule.empty.week.message')}
              />
            )}
          </>
        )}
      </QueryState>
    </Pane>
  );
}
