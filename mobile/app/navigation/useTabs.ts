import { useTranslation } from 'react-i18next';
import type { TabItem } from '@/components/shell/TabButton';
import { tabIcons, tabsByRole, type TabName } from '@/constants/tabs';
import { useSummarizeMyShiftsQuery } from '@/features/applications/api';
import { useUser } from '@/features/auth/useUser';
import { useCountUnreadThreadsQuery } from '@/features/chat/api';
import { useCountUnreadAlertsQuery } from '@/features/notifications/api';
import { useSummarizeScheduleQuery } from '@/features/schedule/api';
import { useCountQueueQuery } from '@/features/verification/api';

function useBadges(): Partial<Record<TabName, number>> {
  const { role } = useUser();
  const alerts = useCountUnreadAlertsQuery();
  const threads = useCountUnreadThreadsQuery(undefined, {
    skip: role === 'admin',
  });
  const myShifts = useSummarizeMyShiftsQuery(undefined, {
    skip: role !== 'clinician',
  });
  const schedule = useSummarizeScheduleQuery(undefined, {
    skip: role !== 'facility',
  });
  const { data: queue } = useCountQueueQuery(undefined, {
    skip: role !== 'admin',
  });

  return {
    Queue: queue && queue.clinician + queue.facility,
    Alerts: alerts.data?.count,
    Chat: threads.data?.count,
    MyShifts: myShifts.data?.offers.length,
    Applicants: schedule.data?.applicants.applied,
  };
}

export function useTabs(
  chosen: string | undefined,
  onChoose: (name: TabName) => void,
): TabItem[] {
  const { t } = useTranslation();
  const names = tabsByRole[useUser().role];
  const badges = useBadges();

  return names.map((name) => ({
    label: t(`common.screens.${name}`),
    icon: tabIcons[name],
    badge: badges[name] ?? 0,
    isChosen: name === (chosen ?? names[0]),
    onPress: () => onChoose(name),
  }));
}
