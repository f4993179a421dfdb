import type { Shift } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useFormat } from '@/hooks/useFormat';
import { salaryRange } from '../helpers/salary';

export function PayBreakdown({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { hourlyRate, estimatedTotal, breakMinutes, dayCount: count } = shift;
  if (hourlyRate === null || estimatedTotal === null)
    return (
      <Tile
        tone="success"
        icon="briefcase"
        label={t('shiftDetail.pay.salary')}
        value={salaryRange(shift, format.money)}
      />
    );

  const rate = format.exactMoney(hourlyRate);
  const duration = format.duration(shift.paidMinutes);
  const sum = t('shiftDetail.pay.sum', { rate, duration, count });
  return (
    <Stack gap="sm">
      <Row equal>
        <Tile
          icon="dollar-sign"
          label={t('shiftDetail.pay.rate')}
          value={rate}
        />
        <Tile
          tone="success"
          icon="trending-up"
          label={t('shiftDetail.pay.total', {
            hours: Number((shift.paidMinutes / 60).toFixed(2)),
          })}
          value={format.exactMoney(estimatedTotal)}
        />
      </Row>
      <Text variant="caption" color="quiet">
        {breakMinutes > 0
          ? t('shiftDetail.pay.afterBreak', {
              sum,
              count,
              break: format.duration(breakMinutes),
            })
          : t('shiftDetail.pay.noBreak', { sum })}
      </Text>
    </Stack>
  );
}
