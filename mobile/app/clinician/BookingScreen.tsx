import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/screens';
import { BookingPane } from '@/features/applications/components/BookingPane';
import { useGo } from '@/hooks/useGo';

export function BookingScreen({
  route: { params },
}: ScreenProps<'Booking'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('myShifts.booking.title')}
      onBack={useGo().back}
      width="form"
      scroll={false}
    >
      <BookingPane bookingId={params.bookingId} intent={params.answer} />
    </Screen>
  );
}
