import { payCents, toCents, toDollars } from '@mendshift/contract/core';
import { postingEdit, type DaysPreview } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Stack } from '@/components/ui/Stack';
import { useFormat } from '@/hooks/useFormat';
import type { PostingValues } from '../helpers/postingValues';
import { DaysCalendar } from './DaysCalendar';

interface DaysSummaryProps {
  preview: DaysPreview;
  values: PostingValues;
}

/** What the typed hours and rate come to. */
export function DaysSummary({ preview, values }: DaysSummaryProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { dates, paidMinutes, clockChanges } = preview;

  if (values.type === 'full_time') {
    const usualDay = paidMinutes - (clockChanges[0]?.addedMinutes ?? 0);
    return (
      <InfoRow icon="clock">
        {t('posting.days.weekly', {
          duration: format.duration(usualDay * values.weekdays.length),
        })}
      </InfoRow>
    );
  }

  const rate = postingEdit.shape.hourlyRate.safeParse(values.hourlyRate).data;
  const total =
    rate && format.money(toDollars(payCents(toCents(rate), paidMinutes)));
  const facts = (
    <Stack gap="xs">
      <InfoRow icon="clock">
        {t('posting.days.paid', { duration: format.duration(paidMinutes) })}
        {total ? ` · ${t('posting.days.estimate', { amount: total })}` : null}
      </InfoRow>
      {clockChanges.map(({ date, addedMinutes }) => (
        <InfoRow key={date} icon="alert-triangle" color="warning">
          {t(
            addedMinutes > 0 ? 'posting.days.longer' : 'posting.days.shorter',
            {
              day: format.day(date),
              duration: format.duration(Math.abs(addedMinutes)),
            },
          )}
        </InfoRow>
      ))}
    </Stack>
  );
  if (values.type === 'per_diem') return facts;

  return (
    <Card tone="info" title={t('posting.days.count', { count: dates.length })}>
      {facts}
      <DaysCalendar dates={dates} />
    </Card>
  );
}
