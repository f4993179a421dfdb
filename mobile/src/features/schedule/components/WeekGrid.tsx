import { disciplines } from '@mendshift/contract/core';
import type { ScheduleEntry } from '@mendshift/contract/schedule';
import { addDays, datesThrough } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, radius, space, touchTarget } from '@/theme';
import { WeekEntry } from './WeekEntry';

interface WeekGridProps {
  monday: string;
  today: string;
  entries: ScheduleEntry[];
  onOpen: (shiftId: string) => void;
  onPost: (date: string) => void;
}

const rowOf = ({ shift }: ScheduleEntry): string =>
  shift.disciplines.join('\n');

function rowsOf(entries: ScheduleEntry[]): string[] {
  const ordered = disciplines.flatMap((first) =>
    entries
      .filter(({ shift }) => shift.disciplines[0] === first)
      .map(rowOf)
      .sort(),
  );
  return [...new Set(ordered)];
}

/** The week's working days, with a column for each date and a row for each discipline. */
export function WeekGrid({
  monday,
  today,
  entries,
  onOpen,
  onPost,
}: WeekGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = datesThrough(monday, addDays(monday, 6));

  return (
    <ScrollView horizontal contentContainerStyle={styles.scroller}>
      <View
        role="table"
        aria-label={t('schedule.views.week')}
        style={styles.table}
      >
        <View role="row" style={styles.row}>
          <View
            role="columnheader"
            aria-label={t('schedule.week.discipline')}
            style={styles.rowName}
          />
          {dates.map((date) => (
            <DayHeading
              key={date}
              date={date}
              today={today}
              onPost={() => onPost(date)}
            />
          ))}
        </View>
        {rowsOf(entries).map((row) => (
          <View key={row} role="row" style={[styles.row, styles.ruled]}>
            <View role="rowheader" style={styles.rowName}>
              <Text
                variant="caption"
                weight="bold"
                color="quiet"
                align="center"
              >
                {row}
              </Text>
            </View>
            {dates.map((date) => (
              <View key={date} role="cell" style={styles.cell}>
                {entries
                  .filter(
                    (entry) => entry.day?.date === date && rowOf(entry) === row,
                  )
                  .map((entry) => (
                    <WeekEntry
                      key={entry.shift.id}
                      entry={entry}
                      onPress={() => onOpen(entry.shift.id)}
                    />
                  ))}
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

interface DayHeadingProps {
  date: string;
  today: string;
  onPost: () => void;
}

function DayHeading({ date, today, onPost }: DayHeadingProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const isToday = date === today;

  return (
    <View
      role="columnheader"
      aria-current={isToday}
      style={[styles.cell, styles.heading]}
    >
      <View style={[styles.date, isToday && styles.today]}>
        <Text color={isToday ? 'onChosen' : 'quiet'}>
          {format.weekday(date)}
        </Text>
        <Text variant="heading" color={isToday ? 'onChosen' : 'text'}>
          {Number(date.slice(8))}
        </Text>
      </View>
      {date >= today && (
        <IconButton
          icon="plus"
          size="small"
          color="link"
          label={t('schedule.week.postOn', { day: format.longDay(date) })}
          onPress={onPost}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scroller: { width: '100%', minWidth: 910 },
  table: {
    flex: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderTopColor: colors.rule },
  rowName: { width: 48, paddingVertical: space.md },
  cell: {
    flex: 1,
    gap: space.xs,
    padding: space.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.rule,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
    minHeight: touchTarget + 2 * space.xs,
  },
  date: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  today: { backgroundColor: colors.chosen },
}));
