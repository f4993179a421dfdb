import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

export interface TabItem {
  label: string;
  icon: IconName;
  badge: number;
  isChosen: boolean;
  onPress: () => void;
}

interface TabButtonProps {
  tab: TabItem;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function TabButton({ tab, ...look }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const name =
    tab.badge > 0
      ? t('common.tabWithBadge', { name: tab.label, count: tab.badge })
      : tab.label;

  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={tab.isChosen}
      onPress={tab.onPress}
      {...look}
    />
  );
}
