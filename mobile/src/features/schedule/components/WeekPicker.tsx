import { addDays, weekStartOf } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

interface WeekPickerProps {
  monday: string;
  today: string;
  onChange: (monday: string) => void;
}

export function WeekPicker({
  monday,
  today,
  onChange,
}: WeekPickerProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const current = weekStartOf(today);

  return (
    <Row>
      <Text
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="figure"
        grow
      >
        {format.dateRange(monday, addDays(monday, 6))}
      </Text>
      {monday !== current && (
        <Button
          variant="secondary"
          size="small"
          label={t('schedule.week.current')}
          onPress={() => onChange(current)}
        />
      )}
      <IconButton
        variant="outlined"
        size="small"
        icon="chevron-left"
        label={t('schedule.week.previous')}
        onPress={() => onChange(addDays(monday, -7))}
      />
      <IconButton
        variant="outlined"
        size="small"
        icon="chevron-right"
        label={t('schedule.week.next')}
        onPress={() => onChange(addDays(monday, 7))}
      />
    </Row>
  );
}
