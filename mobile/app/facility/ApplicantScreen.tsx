import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/screens';
import { ApplicantPane } from '@/features/applicants/components/ApplicantPane';
import { useGo } from '@/hooks/useGo';

export function ApplicantScreen({
  route,
}: ScreenProps<'Applicant'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Screen
      title={t('applicants.profileTitle')}
      onBack={go.back}
      width="form"
      scroll={false}
    >
      <ApplicantPane applicationId={route.params.applicationId} />
    </Screen>
  );
}
