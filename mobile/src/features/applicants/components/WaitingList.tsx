import { openStatuses } from '@mendshift/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { ScrollRow } from '@/components/ui/ScrollRow';
import { useShiftWords } from '@/features/shifts/useShiftWords';
import { itemsOf } from '@/services/api';
import { useListApplicantsInfiniteQuery } from '../api';
import { ApplicantCard } from './ApplicantCard';

const filters = ['all', ...openStatuses] as const;

interface WaitingListProps {
  header: ReactNode;
  status: (typeof openStatuses)[number] | undefined;
  onFilter: (filter: string) => void;
  selectedId: string | undefined;
  onOpen: (applicationId: string) => void;
  onOpenPosting: (shiftId: string) => void;
  onRefresh: () => unknown;
}

/** Open applications across postings, each run of them under its posting. */
export function WaitingList({
  header,
  status,
  onFilter,
  selectedId,
  onOpen,
  onOpenPosting,
  onRefresh,
}: WaitingListProps): ReactNode {
  const { t } = useTranslation();
  const words = useShiftWords();
  const query = useListApplicantsInfiniteQuery({ query: { status } });
  const firstOfPosting = itemsOf(query.currentData).filter(
    ({ shift }, index, all) => shift.id !== all[index - 1]?.shift.id,
  );
  const filter = status ?? 'all';

  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          <ScrollRow>
            <Chips
              label={t('applicants.filter')}
              hideLabel
              options={filters.map((value) => ({
                value,
                label: t(`applicants.segments.${value}`),
              }))}
              value={filter}
              onChange={onFilter}
            />
          </ScrollRow>
        </>
      }
      keyOf={({ id }) => id}
      renderItem={(applicant) => {
        const { id, shift } = applicant;
        return (
          <>
            {firstOfPosting.includes(applicant) && (
              <ListRow
                icon={shift.urgent ? 'zap' : 'calendar'}
                title={words.title(shift)}
                subtitle={words.when(shift)}
                value={t('schedule.ofTotal', {
                  part: shift.filled,
                  total: shift.headcount,
                })}
                onPress={() => onOpenPosting(shift.id)}
              />
            )}
            <ApplicantCard
              applicant={applicant}
              selected={id === selectedId}
              onPress={() => onOpen(id)}
            />
          </>
        );
      }}
      empty={
        <EmptyState
          icon="users"
          title={t(`applicants.empty.${filter}.title`)}
          message={t(`applicants.empty.${filter}.message`)}
        />
      }
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
    />
  );
}
