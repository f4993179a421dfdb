import { specialties } from '@mendshift/contract/core';
import { endsNextDay } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { Row } from '@/components/ui/Row';
import { SelectField } from '@/components/ui/SelectField';
import { TimeField } from '@/components/ui/TimeField';
import { deviceZone } from '@/constants/device';
import { BreakField } from '@/features/timesheets/components/BreakField';
import type { Form } from '@/hooks/useForm';
import type { PostingValues } from '../helpers/postingValues';
import { WeekdaysField } from './WeekdaysField';

interface WhenFieldsProps {
  form: Pick<Form<PostingValues>, 'field' | 'values'>;
  today: string;
  timeZone: string;
  hasStarted: boolean;
}

export function WhenFields({
  form: { field, values },
  today,
  timeZone,
  hasStarted,
}: WhenFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isContract = values.type === 'short_term';
  const firstDay = (
    <DateField
      {...field('date')}
      label={t(
        values.type === 'per_diem'
          ? 'posting.fields.date'
          : 'posting.fields.firstDay',
      )}
      min={hasStarted ? undefined : today}
      disabled={hasStarted}
    />
  );

  return (
    <>
      <Row align="flex-start" wrap>
        <View style={styles.halfOrWhole}>
          <SelectField
            {...field('specialty')}
            label={t('posting.fields.specialty')}
            options={specialties.map((value) => ({
              value,
              label: t(`specialties.${value}`),
            }))}
          />
        </View>
        {!isContract && <View style={styles.halfOrWhole}>{firstDay}</View>}
      </Row>
      {isContract && (
        <Row equal>
          {firstDay}
          <DateField
            {...field('endDate')}
            label={t('posting.fields.lastDay')}
            min={hasStarted ? today : values.date}
          />
        </Row>
      )}
      {values.type !== 'per_diem' && (
        <WeekdaysField
          {...field('weekdays')}
          label={t(
            isContract ? 'posting.fields.weekdays' : 'posting.fields.usualWeek',
          )}
        />
      )}
      <Row equal>
        <TimeField
          {...field('startTime')}
          label={t('posting.fields.startTime')}
          hint={timeZone === deviceZone ? undefined : t('posting.fields.zone')}
        />
        <TimeField
          {...field('endTime')}
          label={t('posting.fields.endTime')}
          hint={
            values.endTime && endsNextDay(values)
              ? t('posting.fields.nextDay')
              : undefined
          }
        />
      </Row>
      <BreakField
        {...field('breakMinutes')}
        label={t('posting.fields.breakMinutes')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A long specialty takes the whole line, so that it isn't cut short.
  halfOrWhole: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
