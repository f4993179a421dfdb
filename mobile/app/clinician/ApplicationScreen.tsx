import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/screens';
import { ApplicationPane } from '@/features/applications/components/ApplicationPane';
import { useGo } from '@/hooks/useGo';

export function ApplicationScreen({
  route,
}: ScreenProps<'Application'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('myShifts.application.title')}
      onBack={useGo().back}
      width="form"
      scroll={false}
    >
      <ApplicationPane applicationId={route.params.applicationId} />
    </Screen>
  );
}
