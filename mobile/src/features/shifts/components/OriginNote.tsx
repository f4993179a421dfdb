import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '@/components/ui/InfoRow';
import type { Origin } from '../feedOriginSlice';

export function OriginNote({ origin }: { origin: Origin }): ReactNode {
  const { t } = useTranslation();
  return (
    <InfoRow icon="navigation">
      {origin.name
        ? t('feed.notices.fromPlace', { place: origin.name })
        : t('feed.notices.fromDevice')}
    </InfoRow>
  );
}
