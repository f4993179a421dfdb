import dayjs from 'dayjs';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, radius, space, useIsWide } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateStripProps {
  /** The first day shown, as `YYYY-MM-DD`. */
  from: string;
  days?: number;
  /** `null` is "All". */
  value: string | null;
  onChange: (date: string | null) => void;
  /** Days that get a dot. */
  marked?: readonly string[];
}

/** Goes in a `Screen`'s `header`. */
export function DateStrip({
  from,
  days = 28,
  value,
  onChange,
  marked = [],
}: DateStripProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const isWide = useIsWide();
  const width = isWide ? 62 : 50;
  const offset = useRef(0);
  const scroller = useRef<ScrollView>(null);
  const [viewport, setViewport] = useState(0);
  const dates = Array.from({ length: days }, (_, index) =>
    dayjs(from).add(index, 'day').format('YYYY-MM-DD'),
  );
  const chosenIndex = dates.indexOf(value ?? '');

  useEffect(() => {
    if (viewport > 0)
      scroller.current?.scrollTo({
        x: Math.max(0, (chosenIndex + 0.5) * width - viewport / 2),
      });
  }, [chosenIndex, viewport, width]);

  const turn = (pages: number): void =>
    scroller.current?.scrollTo({
      x: Math.max(0, offset.current + pages * (viewport - (viewport % width))),
    });

  return (
    <View role="radiogroup" aria-label={t('kit.dates')} style={styles.strip}>
      <Day
        label={t('kit.allDates')}
        above={format.month(value ?? from)}
        text={t('kit.all')}
        width={width}
        isChosen={value === null}
        onPress={() => onChange(null)}
      />
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={(event) => {
          offset.current = event.nativeEvent.contentOffset.x;
        }}
        onLayout={(event) => setViewport(event.nativeEvent.layout.width)}
      >
        {dates.map((date) => {
          const isMarked = marked.includes(date);
          const day = format.longDay(date);
          return (
            <Day
              key={date}
              label={isMarked ? t('kit.markedDay', { day }) : day}
              above={format.weekday(date)}
              text={String(dayjs(date).date())}
              width={width}
              isChosen={date === value}
              isMarked={isMarked}
              onPress={() => onChange(date)}
            />
          );
        })}
      </ScrollView>
      {isWide && (
        <>
          <IconButton
            icon="chevron-left"
            size="small"
            label={t('kit.earlierDays')}
            onPress={() => turn(-1)}
          />
          <IconButton
            icon="chevron-right"
            size="small"
            label={t('kit.laterDays')}
            onPress={() => turn(1)}
          />
        </>
      )}
    </View>
  );
}

interface DayProps {
  label: string;
  above: string;
  text: string;
  width: number;
  isChosen: boolean;
  isMarked?: boolean;
  onPress: () => void;
}

function Day({
  label,
  above,
  text,
  width,
  isChosen,
  isMarked,
  onPress,
}: DayProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.day, { minWidth: width }, isChosen && styles.chosen]}
    >
      <Text variant="caption" color={isChosen ? 'onChosen' : 'quiet'}>
        {above}
      </Text>
      <Text variant="heading" color={isChosen ? 'onChosen' : 'text'}>
        {text}
      </Text>
      <View style={[styles.dot, isMarked && styles.marked]} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -space.xs,
    marginRight: -space.lg,
  },
  day: {
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.card,
    outlineOffset: -2,
  },
  chosen: { backgroundColor: colors.chosen },
  dot: { width: 5, height: 5, marginTop: 3, borderRadius: radius.round },
  marked: { backgroundColor: colors.positive },
}));
