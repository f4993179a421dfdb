import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/screens';
import { SubmissionPane } from '@/features/verification/SubmissionPane';
import { useGo } from '@/hooks/useGo';

export function SubmissionScreen({
  route,
}: ScreenProps<'Submission'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Screen
      title={t('common.screens.Submission')}
      scroll={false}
      onBack={go.back}
    >
      <SubmissionPane userId={route.params.userId} onDecided={go.back} />
    </Screen>
  );
}
