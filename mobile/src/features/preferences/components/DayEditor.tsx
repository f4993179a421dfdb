import { preferenceLimits } from '@mendshift/contract/preferences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Link } from '@/components/ui/Link';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TimeField } from '@/components/ui/TimeField';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import {
  isComplete,
  nextHours,
  runsPastMidnight,
  type Hours,
} from '../helpers/week';

interface DayEditorProps {
  day: number;
  value: Hours[];
  showErrors: boolean;
  onChange: (hours: Hours[]) => void;
  onCopy: () => void;
}

const mostPerDay = preferenceLimits.windows / 7;

export function DayEditor({
  day,
  value,
  showErrors,
  onChange,
  onCopy,
}: DayEditorProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Stack gap="sm">
      {value.map((hours, index) => {
        const place = { day: format.longWeekday(day), number: index + 1 };
        const change = (part: Partial<Hours>): void =>
          onChange(
            value.map((other, at) =>
              at === index ? { ...other, ...part } : other,
            ),
          );
        return (
          <Field
            key={index}
            hideLabel
            label={place.day}
            hint={
              runsPastMidnight(hours)
                ? t('preferences.week.endsNextDay', {
                    day: format.longWeekday((day + 1) % 7),
                  })
                : undefined
            }
            error={
              showErrors && !isComplete(hours) ? t('problems.time') : undefined
            }
          >
            <Row gap="none" style={styles.hours}>
              <TimeField
                grow
                hideLabel
                icon={null}
                label={t('preferences.week.starts', place)}
                value={hours.hourFrom}
                onChange={(hourFrom) => change({ hourFrom })}
              />
              <Text style={styles.between}>{t('preferences.week.to')}</Text>
              <TimeField
                grow
                hideLabel
                icon={null}
                label={t('preferences.week.ends', place)}
                value={hours.hourTo}
                onChange={(hourTo) => change({ hourTo })}
              />
              <IconButton
                icon="x"
                size="small"
                color="quiet"
                label={t('preferences.week.remove', place)}
                onPress={() => onChange(value.filter((_, at) => at !== index))}
              />
            </Row>
          </Field>
        );
      })}
      <Row justify="space-between" style={styles.links}>
        {value.length < mostPerDay && (
          <Link
            icon="plus"
            label={t('preferences.week.add')}
            onPress={() => onChange([...value, nextHours(value)])}
          />
        )}
        {value.length > 0 && (
          <Link
            icon="copy"
            label={t('preferences.week.copy')}
            onPress={onCopy}
          />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  hours: { marginRight: -space.sm },
  between: { marginHorizontal: 6 },
  links: { paddingTop: space.xs, paddingBottom: space.md },
});
