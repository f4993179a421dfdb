import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Split } from '@/components/ui/Split';
import { Tile } from '@/components/ui/Tile';
import type { ScreenProps } from '@/constants/screens';
import {
  useCountQueueQuery,
  useListQueueInfiniteQuery,
} from '@/features/verification/api';
import { AccountCard } from '@/features/verification/components/AccountCard';
import { RoleSegments } from '@/features/verification/components/RoleSegments';
import { SubmissionPane } from '@/features/verification/SubmissionPane';
import { useAccountList } from '@/features/verification/useAccountList';
import { useWaitWords } from '@/features/verification/useWaitWords';
import { itemsOf } from '@/services/api';

export function QueueScreen(props: ScreenProps<'Queue'>): ReactNode {
  const { t } = useTranslation();
  const waitSince = useWaitWords();
  const { role, setRole, selectedId, open } = useAccountList(props);
  const queue = useListQueueInfiniteQuery({ query: { role } });
  const counts = useCountQueueQuery();
  const waiting = itemsOf(queue.currentData);
  const oldest = waiting[0]?.submittedAt;
  const next = waiting.find(({ userId }) => userId !== selectedId);

  const header = (
    <>
      <RoleSegments value={role} onChange={setRole} counts={counts.data} />
      {counts.data && oldest ? (
        <Row equal>
          <Tile
            tone="info"
            icon="inbox"
            label={t('verification.queue.waiting')}
            value={
              role
                ? counts.data[role]
                : counts.data.clinician + counts.data.facility
            }
          />
          <Tile
            tone="warning"
            icon="clock"
            label={t('verification.queue.longest')}
            value={waitSince(oldest)}
          />
        </Row>
      ) : null}
    </>
  );

  return (
    <Split
      icon="shield"
      favor="detail"
      placeholder={t('verification.queue.placeholder')}
      detail={
        selectedId && (
          <SubmissionPane
            key={selectedId}
            userId={selectedId}
            onNext={next && (() => open(next.userId))}
          />
        )
      }
    >
      <Screen title={t('verification.queue.title')} scroll={false}>
        <PagedList
          query={queue}
          header={header}
          keyOf={({ userId }) => userId}
          sectionOf={() => t('verification.queue.order')}
          renderItem={(account) => (
            <AccountCard
              account={account}
              waited={
                account.submittedAt ? waitSince(account.submittedAt) : undefined
              }
              selected={account.userId === selectedId}
              onPress={() => open(account.userId)}
            />
          )}
          empty={
            <EmptyState
              icon="check-circle"
              tone="success"
              title={t('verification.queue.empty')}
              message={t('verification.queue.emptyMessage')}
            />
          }
          onRefresh={() => Promise.all([queue.refetch(), counts.refetch()])}
        />
      </Screen>
    </Split>
  );
}
