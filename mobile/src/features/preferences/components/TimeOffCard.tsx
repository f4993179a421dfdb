import {
  preferenceLimits,
  type TimeOff,
} from '@mendshift/contract/preferences';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { IconButton } from '@/components/ui/IconButton';
import { InfoRow } from '@/components/ui/InfoRow';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { preferencesForm } from '../helpers/values';

interface TimeOffCardProps {
  value: TimeOff[];
  onChange: (periods: TimeOff[]) => void;
  today: string;
}

export function TimeOffCard({
  value: periods,
  onChange,
  today,
}: TimeOffCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isAdding, setIsAdding] = useState(false);
  const without = ({ from, to }: TimeOff): TimeOff[] =>
    periods.filter((other) => other.from !== from || other.to !== to);

  function add(period: TimeOff): void {
    onChange(
      [...without(period), period].sort((a, b) => a.from.localeCompare(b.from)),
    );
    setIsAdding(false);
  }

  return (
    <Card
      title={t('preferences.timeOff.title')}
      gap="xs"
      action={
        periods.length < preferenceLimits.timeOff
          ? {
              label: t('preferences.timeOff.add'),
              onPress: () => setIsAdding(true),
            }
          : undefined
      }
    >
      {periods.length === 0 && (
        <Text color="quiet">{t('preferences.timeOff.none')}</Text>
      )}
      {periods.map((period) => {
        const dates = format.dateRange(period.from, period.to);
        return (
          <Row key={period.from + period.to}>
            <InfoRow icon="sun" grow>
              {dates}
            </InfoRow>
            <IconButton
              icon="x"
              size="small"
              color="quiet"
              label={t('preferences.timeOff.remove', { dates })}
              onPress={() => onChange(without(period))}
            />
          </Row>
        );
      })}
      {isAdding && (
        <TimeOffSheet
          today={today}
          onAdd={add}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
}

interface TimeOffSheetProps {
  today: string;
  onAdd: (period: TimeOff) => void;
  onClose: () => void;
}

function TimeOffSheet({ today, onAdd, onClose }: TimeOffSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: preferencesForm.shape.timeOff.element,
    defaultValues: { from: '', to: '' },
    onSubmit: (period) => {
      onAdd(period);
      return Promise.resolve();
    },
  });
  const [from, to] = [form.field('from'), form.field('to')];

  function setFirstDay(date: string): void {
    if (to.value === from.value || to.value < date) to.onChange(date);
    from.onChange(date);
  }

  return (
    <Sheet
      visible
      title={t('preferences.timeOff.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('preferences.timeOff.confirm')}
          onPress={form.submit}
        />
      }
    >
      <Row equal>
        <DateField
          {...from}
          label={t('preferences.timeOff.from')}
          min={today}
          onChange={setFirstDay}
        />
        <DateField
          {...to}
          label={t('preferences.timeOff.to')}
          min={from.value || today}
        />
      </Row>
    </Sheet>
  );
}
