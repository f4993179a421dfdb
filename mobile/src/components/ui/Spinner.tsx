import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useInk, type Ink } from '@/theme';

export function Spinner({ color = 'action' }: { color?: Ink }): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t('kit.loading')} color={useInk(color)} />
  );
}
