import { minutesPerDay, timeAfter } from '@mendshift/contract/preferences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, radius, space, touchTarget } from '@/theme';
import {
  isComplete,
  runsPastMidnight,
  spansOn,
  type Hours,
  type Week,
} from '../helpers/week';

interface DayRowProps {
  week: Week;
  day: number;
  isOpen: boolean;
  onPress: () => void;
}

const share = (minutes: number): `${number}%` =>
  `${(100 * minutes) / minutesPerDay}%`;

/** A weekday's hours, drawn as a bar from midnight to midnight. */
export function DayRow({ week, day, isOpen, onPress }: DayRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const spans = spansOn(week, day);

  function describe(hours: Hours): string {
    if (hours.hourFrom === '00:00' && hours.hourTo === '00:00')
      return t('preferences.week.allDay');
    const range = `${format.shortTime(hours.hourFrom)}–${format.shortTime(hours.hourTo)}`;
    return runsPastMidnight(hours)
      ? t('preferences.week.overnight', { hours: range })
      : range;
  }

  const lines = week[day]?.filter(isComplete).map(describe) ?? [];
  if (lines.length === 0)
    lines.push(
      spans[0]
        ? t('preferences.week.until', {
            time: format.shortTime(timeAfter('00:00', spans[0].to)),
          })
        : t('preferences.week.off'),
    );

  return (
    <Touchable
      aria-label={`${format.longWeekday(day)}: ${lines.join(', ')}`}
      aria-expanded={isOpen}
      onPress={onPress}
      style={styles.row}
    >
      <Text weight="bold" style={styles.day}>
        {isOpen ? format.longWeekday(day) : format.weekday(day)}
      </Text>
      <View style={[styles.track, isOpen && styles.openTrack]}>
        {spans.map(({ from, to }) => (
          <View
            key={from}
            style={[
              styles.span,
              { left: share(from), width: share(to - from) },
            ]}
          />
        ))}
      </View>
      {!isOpen && (
        <Text color="quiet" align="right" style={styles.hours}>
          {lines.join('\n')}
        </Text>
      )}
      <Icon
        name={isOpen ? 'chevron-down' : 'chevron-right'}
        size={16}
        color="quiet"
      />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: touchTarget,
    borderRadius: radius.field,
  },
  day: { minWidth: 38, textTransform: 'capitalize' },
  track: {
    flex: 1,
    height: 12,
    borderRadius: space.xs,
    backgroundColor: colors.track,
  },
  openTrack: { marginHorizontal: space.sm, backgroundColor: colors.card },
  span: {
    position: 'absolute',
    height: '100%',
    borderRadius: space.xs,
    backgroundColor: colors.accent,
  },
  hours: { width: 124 },
}));
