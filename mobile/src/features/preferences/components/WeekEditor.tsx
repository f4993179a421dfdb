import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { ScrollRow } from '@/components/ui/ScrollRow';
import { weekOrder } from '@/features/matching/helpers/weekdays';
import { makeStyles, radius, space } from '@/theme';
import {
  isComplete,
  presetOf,
  presets,
  toWeek,
  type Hours,
  type Week,
} from '../helpers/week';
import { CopyHoursSheet } from './CopyHoursSheet';
import { DayEditor } from './DayEditor';
import { DayRow } from './DayRow';

interface WeekEditorProps {
  value: Week;
  onChange: (week: Week) => void;
  showErrors: boolean;
}

export function WeekEditor({
  value: week,
  onChange,
  showErrors,
}: WeekEditorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openDay, setOpenDay] = useState<number>();
  const [copiedDay, setCopiedDay] = useState<number>();
  const current = presetOf(week);
  const hoursOn = (day: number): Hours[] => week[day] ?? [];
  const setHours = (days: number[], hours: Hours[]): void =>
    onChange(week.map((own, day) => (days.includes(day) ? hours : own)));

  return (
    <>
      <ScrollRow>
        <Row role="radiogroup" aria-label={t('preferences.presets.label')}>
          {presets.map((preset) => (
            <Chip
              key={preset.name}
              role="radio"
              label={t(`preferences.presets.${preset.name}`)}
              selected={preset === current}
              onPress={() => onChange(toWeek(preset.windows))}
            />
          ))}
          <Chip
            role="radio"
            label={t('preferences.presets.custom')}
            selected={
              !current && (openDay !== undefined || week.flat().length > 0)
            }
            onPress={() => setOpenDay(openDay ?? weekOrder[0])}
          />
        </Row>
      </ScrollRow>
      <Card title={t('preferences.week.title')} gap="none">
        {weekOrder.map((day) => {
          const isOpen = day === openDay || !hoursOn(day).every(isComplete);
          return (
            <View key={day} style={[styles.day, isOpen && styles.openDay]}>
              <DayRow
                week={week}
                day={day}
                isOpen={isOpen}
                onPress={() => setOpenDay(isOpen ? undefined : day)}
              />
              {isOpen && (
                <DayEditor
                  day={day}
                  value={hoursOn(day)}
                  showErrors={showErrors}
                  onChange={(hours) => {
                    setOpenDay(day);
                    setHours([day], hours);
                  }}
                  onCopy={() => setCopiedDay(day)}
                />
              )}
            </View>
          );
        })}
      </Card>
      {copiedDay !== undefined && (
        <CopyHoursSheet
          fromDay={copiedDay}
          onCopy={(days) => setHours(days, hoursOn(copiedDay))}
          onClose={() => setCopiedDay(undefined)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  day: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
  },
  openDay: { backgroundColor: tones.neutral.fill },
}));
