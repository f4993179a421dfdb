import {
  inboxFilters,
  type Notification,
} from '@mendshift/contract/notifications';
import { useLinkTo } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import type { ScreenProps } from '@/constants/screens';
import { useUser } from '@/features/auth/useUser';
import {
  useCountUnreadAlertsQuery,
  useListAlertsInfiniteQuery,
  useMarkAlertReadMutation,
  useMarkAllAlertsReadMutation,
} from '@/features/notifications/api';
import { AlertCard } from '@/features/notifications/components/AlertCard';
import { WithExplanation } from '@/features/notifications/components/WithExplanation';
import { useAlertTimes } from '@/features/notifications/useAlertTimes';
import { useGo } from '@/hooks/useGo';
import { attempt } from '@/services/feedback';

export function AlertsScreen({
  route,
  navigation,
}: ScreenProps<'Alerts'>): ReactNode {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { role } = useUser();
  const { dayOf, ageOf } = useAlertTimes();
  const [explained, setExplained] = useState<Notification>();

  const filters =
    role === 'admin' ? (['all', 'unread'] as const) : inboxFilters;
  const filter =
    filters.find((name) => name === route.params?.segment) ?? 'all';
  const inbox = useListAlertsInfiniteQuery({ query: { filter } });
  const unread = useCountUnreadAlertsQuery().data?.count ?? 0;
  const [markRead] = useMarkAlertReadMutation();

  function open({ id, read }: Notification, link: string): void {
    if (!read) void markRead({ params: { id } });
    linkTo(link);
  }

  const showAll = {
    label: t('notifications.showAll'),
    onPress: () => navigation.setParams({ segment: undefined }),
  };

  return (
    <WithExplanation alert={explained} onClose={() => setExplained(undefined)}>
      <Screen
        title={t('common.screens.Alerts')}
        scroll={false}
        actions={<Actions hasUnread={unread > 0} />}
      >
        <PagedList
          query={inbox}
          keyOf={({ id }) => id}
          sectionOf={dayOf}
          header={
            <Segments
              label={t('notifications.show')}
              options={filters.map((value) => ({
                value,
                label: t(`notifications.filters.${value}`),
                count: value === 'unread' ? unread : undefined,
              }))}
              value={filter}
              onChange={(segment) => navigation.setParams({ segment })}
            />
          }
          renderItem={(alert) => (
            <AlertCard
              alert={alert}
              age={ageOf(alert)}
              selected={alert.id === explained?.id}
              onOpen={(link) => open(alert, link)}
              onExplain={() => setExplained(alert)}
              onMarkRead={() =>
                void attempt(() =>
                  markRead({ params: { id: alert.id } }).unwrap(),
                )
              }
            />
          )}
          empty={
            <EmptyState
              icon={filter === 'unread' ? 'check-circle' : 'bell'}
              title={t(`notifications.empty.${filter}`)}
              message={t(`notifications.expect.${role}`)}
              action={filter === 'all' ? undefined : showAll}
            />
          }
        />
      </Screen>
    </WithExplanation>
  );
}

function Actions({ hasUnread }: { hasUnread: boolean }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const [markAllRead, { isLoading }] = useMarkAllAlertsReadMutation();
  // One that lands between the tap and the server's answer stays unread.
  const throughId = useListAlertsInfiniteQuery({ query: { filter: 'all' } })
    .data?.pages[0]?.items[0]?.id;

  return (
    <>
      {hasUnread && (
        <IconButton
          icon="check-square"
          label={t('notifications.markAllRead')}
          loading={isLoading}
          onPress={() =>
            void attempt(() => markAllRead({ body: { throughId } }).unwrap())
          }
        />
      )}
      <IconButton
        icon="settings"
        label={t('notifications.openSettings')}
        onPress={() => go.to('NotificationSettings')}
      />
    </>
  );
}
