import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/screens';
import { TimesheetPane } from '@/features/timesheets/components/TimesheetPane';
import { useGo } from '@/hooks/useGo';

export function TimesheetScreen({
  route,
}: ScreenProps<'Timesheet'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { bookingId } = route.params;
  return (
    <Screen
      title={t('timesheets.title')}
      onBack={go.back}
      width="form"
      scroll={false}
    >
      <TimesheetPane key={bookingId} bookingId={bookingId} />
    </Screen>
  );
}
