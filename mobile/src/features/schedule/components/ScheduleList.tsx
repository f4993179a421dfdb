import type { PostingView, ScheduleEntry } from '@mendshift/contract/schedule';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useFormat } from '@/hooks/useFormat';
import {
  useListPostingsInfiniteQuery,
  useListWorkingDaysInfiniteQuery,
} from '../api';
import { ScheduleCard } from './ScheduleCard';

interface ScheduleListProps {
  /** Lists this date's working days, in place of the view's postings. */
  date: string | undefined;
  view: PostingView;
  today: string;
  header: ReactNode;
  selectedId: string | undefined;
  onOpen: (shiftId: string) => void;
  onRefresh: () => unknown;
}

export function ScheduleList({
  date,
  view,
  today,
  header,
  selectedId,
  onOpen,
  onRefresh,
}: ScheduleListProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const days = useListWorkingDaysInfiniteQuery(
    date ? { query: { from: date, to: date } } : skipToken,
  );
  const postings = useListPostingsInfiniteQuery(
    date ? skipToken : { query: { view } },
  );
  const query = date ? days : postings;
  const empty = `schedule.empty.${date ? 'day' : view}` as const;

  function sectionOf({ shift, day }: ScheduleEntry): string {
    if (!day && view === 'upcoming' && shift.date < today)
      return t('schedule.ongoing');
    return format.relativeDay((day ?? shift).date, today);
  }

  return (
    <PagedList
      query={query}
      header={header}
      keyOf={({ shift }) => shift.id}
      sectionOf={sectionOf}
      renderItem={(entry) => (
        <ScheduleCard
          entry={entry}
          selected={entry.shift.id === selectedId}
          onPress={() => onOpen(entry.shift.id)}
        />
      )}
      empty={
        <EmptyState
          icon="calendar"
          title={t(`${empty}.title`)}
          message={t(`${empty}.message`)}
        />
      }
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
    />
  );
}
