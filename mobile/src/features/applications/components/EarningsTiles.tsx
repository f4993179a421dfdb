import type { MyShiftsSummary } from '@mendshift/contract/applications';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { ExportHoursSheet } from '@/features/timesheets/components/ExportHoursSheet';
import { useFormat } from '@/hooks/useFormat';

const periods = [
  { period: 'week', tone: 'info', icon: 'calendar' },
  { period: 'month', tone: 'success', icon: 'trending-up' },
] as const;

export function EarningsTiles({
  summary,
}: {
  summary: MyShiftsSummary;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <Row equal>
        {periods.map(({ period, ...look }) => {
          const { hours, pay, approvedPay } = summary[period];
          const caption =
            hours > 0
              ? t('myShifts.earnings.caption', {
                  duration: format.duration(hours * 60),
                  approved: format.money(approvedPay),
                })
              : t('myShifts.earnings.none');
          return (
            <Tile
              key={period}
              {...look}
              label={t(`myShifts.earnings.${period}`)}
              value={format.money(pay)}
              caption={caption}
            />
          );
        })}
      </Row>
      <Button
        variant="secondary"
        size="small"
        icon="download"
        label={t('timesheets.export.title')}
        onPress={() => setIsExporting(true)}
      />
      <ExportHoursSheet
        visible={isExporting}
        onClose={() => setIsExporting(false)}
      />
    </>
  );
}
