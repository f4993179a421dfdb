import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { useFormat } from '@/hooks/useFormat';

interface HoursTilesProps {
  figures: { hours: number | null; pay: number | null } | undefined;
  hourlyRate?: number;
}

const unknown = '–';

export function HoursTiles({
  figures,
  hourlyRate,
}: HoursTilesProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { hours = null, pay = null } = figures ?? {};
  return (
    <Row equal aria-live="polite">
      <Tile
        label={t('timesheets.hours')}
        value={hours?.toFixed(2) ?? unknown}
        icon="clock"
      />
      <Tile
        label={
          hourlyRate
            ? t('timesheets.atRate', { amount: format.money(hourlyRate) })
            : t('timesheets.export.pay')
        }
        value={pay === null ? unknown : format.exactMoney(pay)}
        icon="dollar-sign"
        tone="success"
      />
    </Row>
  );
}
