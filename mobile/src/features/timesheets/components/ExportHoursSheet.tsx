import { exportName, timesheetsRoutes } from '@mendshift/contract/timesheets';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { InfoRow } from '@/components/ui/InfoRow';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useForm } from '@/hooks/useForm';
import { useToday } from '@/hooks/useNow';
import { saveDownload } from '@/services/download';
import { useTotalApprovedHoursQuery } from '../api';
import {
  periodNames,
  periodsAround,
  type PeriodName,
} from '../helpers/periods';
import { HoursTiles } from './HoursTiles';

const { path, query: schema } = timesheetsRoutes.exportApprovedHours;

export function ExportHoursSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const periods = periodsAround(useToday());
  const form = useForm({
    schema,
    defaultValues: periods.thisMonth,
    onSubmit: async (period) => {
      await saveDownload({ path, params: period, name: exportName(period) });
      onClose();
    },
  });
  const { data: period } = schema.safeParse(form.values);
  const { currentData: totals } = useTotalApprovedHoursQuery(
    visible && period ? { query: period } : skipToken,
  );
  const isEmpty = totals?.count === 0;

  // In January this month is also this year, so the dates alone don't say which was chosen.
  const [lastChosen, setLastChosen] = useState<PeriodName>('thisMonth');
  const isUnchanged =
    periods[lastChosen].from === period?.from &&
    periods[lastChosen].to === period.to;

  function choose(name: PeriodName): void {
    setLastChosen(name);
    form.reset(periods[name]);
  }

  function summary(): string {
    if (!totals) return t('timesheets.export.about');
    return isEmpty
      ? t('timesheets.export.none')
      : t('timesheets.export.count', { count: totals.count });
  }

  return (
    <Sheet
      visible={visible}
      title={t('timesheets.export.title')}
      onClose={onClose}
      footer={
        <Button
          icon="download"
          label={t('timesheets.export.download')}
          disabled={isEmpty}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Chips
        label={t('timesheets.export.period')}
        hideLabel
        options={periodNames.map((value) => ({
          value,
          label: t(`timesheets.export.${value}`),
        }))}
        value={isUnchanged ? lastChosen : null}
        onChange={choose}
      />
      <Row equal>
        <DateField
          {...form.field('from')}
          label={t('timesheets.export.from')}
          withYear
        />
        <DateField
          {...form.field('to')}
          label={t('timesheets.export.to')}
          withYear
        />
      </Row>
      <HoursTiles figures={totals} />
      <InfoRow icon="file-text">{summary()}</InfoRow>
    </Sheet>
  );
}
