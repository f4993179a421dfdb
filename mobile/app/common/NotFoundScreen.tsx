import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { tabsByRole } from '@/constants/tabs';
import { useUser } from '@/features/auth/useUser';
import { useGo } from '@/hooks/useGo';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const [home] = tabsByRole[useUser().role];

  return (
    <Screen title={t('common.screens.NotFound')} onBack={go.back}>
      <EmptyState
        icon="compass"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{
          label: t('common.notFound.action'),
          onPress: () => go.to(home),
        }}
      />
    </Screen>
  );
}
