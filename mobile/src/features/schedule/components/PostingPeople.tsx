import type { PostingDetail } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useListPostingApplicantsInfiniteQuery } from '@/features/applicants/api';
import { ApplicantCard } from '@/features/applicants/components/ApplicantCard';

interface PostingPeopleProps {
  posting: PostingDetail;
  group: 'applicants' | 'booked';
  header: ReactNode;
  selectedId: string | undefined;
  onOpen: (applicationId: string) => void;
  onRefresh: () => unknown;
}

export function PostingPeople({
  posting,
  group,
  header,
  selectedId,
  onOpen,
  onRefresh,
}: PostingPeopleProps): ReactNode {
  const { t } = useTranslation();
  // A no-show becomes possible by the clock alone, which no socket event announces.
  const pollingInterval = group === 'booked' ? 60_000 : 0;
  const query = useListPostingApplicantsInfiniteQuery(
    { params: { id: posting.shift.id }, query: { group } },
    { pollingInterval, skipPollingIfUnfocused: true },
  );
  const noApplicants =
    posting.coverage === 'open' ? 'noApplicants' : 'noOtherApplicants';
  const empty =
    `schedule.posting.${group === 'booked' ? 'nobodyBooked' : noApplicants}` as const;
  const closedLabel = t(
    group === 'booked'
      ? 'schedule.posting.noLongerBooked'
      : 'schedule.posting.noLongerOpen',
  );

  return (
    <PagedList
      query={query}
      header={header}
      keyOf={({ id }) => id}
      sectionOf={({ closedReason }) => (closedReason ? closedLabel : undefined)}
      renderItem={(applicant) => (
        <ApplicantCard
          applicant={applicant}
          selected={applicant.id === selectedId}
          onPress={() => onOpen(applicant.id)}
        />
      )}
      empty={
        <EmptyState
          icon="users"
          title={t(`${empty}.title`)}
          message={t(`${empty}.message`)}
        />
      }
      onRefresh={() => Promise.all([query.refetch(), onRefresh()])}
    />
  );
}
