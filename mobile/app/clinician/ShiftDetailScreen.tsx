import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/screens';
import { ShiftPane } from '@/features/shifts/components/ShiftPane';
import { useGo } from '@/hooks/useGo';
import { useAppSelector } from '@/redux/hooks';

export function ShiftDetailScreen({
  route: { params },
}: ScreenProps<'ShiftDetail'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const feedOrigin = useAppSelector((state) => state.feedOrigin.moved);
  return (
    <Screen
      title={t('common.screens.ShiftDetail')}
      onBack={go.back}
      width="form"
      scroll={false}
    >
      <ShiftPane
        key={params.shiftId}
        shiftId={params.shiftId}
        origin={params.from === 'feed' ? feedOrigin : undefined}
      />
    </Screen>
  );
}
