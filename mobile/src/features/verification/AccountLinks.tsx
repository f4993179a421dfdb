import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { useGo } from '@/hooks/useGo';

/** The ways on from one's own page. `children` is the role's own first row. */
export function AccountLinks({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Card gap="xs">
      {children}
      <Divider />
      <ListRow
        icon="bell"
        title={t('common.screens.NotificationSettings')}
        subtitle={t('verification.links.notifications')}
        onPress={() => go.to('NotificationSettings')}
      />
      <Divider />
      <ListRow
        icon="settings"
        title={t('common.screens.Settings')}
        subtitle={t('verification.links.settings')}
        onPress={() => go.to('Settings')}
      />
    </Card>
  );
}
