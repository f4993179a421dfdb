import { useTranslation } from 'react-i18next';
import type { TabItem } from '@/components/shell/TabButton';
import { tabIcons, tabsByRole, type TabName } from '@/constants/tabs';
import { useUser } from '@/features/auth/useUser';
import { useCountUnreadAlertsQuery } from '@/features/notifications/api';

function useBadges(): Partial<Record<TabName, number>> {
  return { Alerts: useCountUnreadAlertsQuery().data?.count };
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
