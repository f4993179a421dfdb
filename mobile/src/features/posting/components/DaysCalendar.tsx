import {
  addDays,
  datesThrough,
  daysBetween,
  weekStartOf,
} from '@mendshift/contract/shifts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Link } from '@/components/ui/Link';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, radius } from '@/theme';

const foldedWeeks = 6;

function weeksOf(dates: string[]): string[][] {
  const [first] = dates;
  if (!first) return [];
  const monday = weekStartOf(first);
  const length = Math.floor(daysBetween(monday, dates.at(-1) ?? first) / 7) + 1;
  return Array.from({ length }, (_, week) =>
    datesThrough(addDays(monday, week * 7), addDays(monday, week * 7 + 6)),
  );
}

/** A contract's weeks, with its working days filled in. */
export function DaysCalendar({ dates }: { dates: string[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [isFolded, setIsFolded] = useState(true);
  const weeks = weeksOf(dates);

  return (
    <>
      <Stack
        gap="xs"
        accessible
        role="img"
        aria-label={dates.map((date) => format.day(date)).join('; ')}
      >
        <Row gap="xs">
          <View style={styles.month} />
          {weeks[0]?.map((date) => (
            <Text
              key={date}
              variant="caption"
              color="quiet"
              align="center"
              numberOfLines={1}
              grow
            >
              {format.weekday(date)}
            </Text>
          ))}
        </Row>
        {weeks
          .slice(0, isFolded ? foldedWeeks : undefined)
          .map((week, index) => {
            const opensMonth =
              index === 0
                ? dates[0]
                : week.find((date) => date.endsWith('-01'));
            return (
              <Row key={week[0]} gap="xs">
                <Text
                  variant="caption"
                  weight="bold"
                  color="quiet"
                  style={styles.month}
                >
                  {opensMonth && format.month(opensMonth)}
                </Text>
                {week.map((date) => (
                  <Day key={date} date={date} isWorked={dates.includes(date)} />
                ))}
              </Row>
            );
          })}
      </Stack>
      {weeks.length > foldedWeeks && (
        <Link
          icon={isFolded ? 'chevron-down' : 'chevron-up'}
          label={
            isFolded
              ? t('posting.days.showAll', { weeks: weeks.length })
              : t('posting.days.showFewer')
          }
          onPress={() => setIsFolded(!isFolded)}
        />
      )}
    </>
  );
}

function Day({
  date,
  isWorked,
}: {
  date: string;
  isWorked: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.day, isWorked && styles.worked]}>
      <Text
        variant="caption"
        weight={isWorked ? 'bold' : 'regular'}
        color={isWorked ? 'onAction' : 'quiet'}
      >
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  month: { width: 28 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 26,
    borderRadius: radius.field,
  },
  worked: { backgroundColor: colors.action },
}));
