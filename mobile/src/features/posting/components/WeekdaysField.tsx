import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { weekOrder } from '@/features/matching/helpers/weekdays';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, radius, space, touchTarget } from '@/theme';

interface WeekdaysFieldProps extends FieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

/** The whole week on one line, where chips would leave Sunday alone on a second. */
export function WeekdaysField({
  value,
  onChange,
  ...frame
}: WeekdaysFieldProps): ReactNode {
  const format = useFormat();
  const styles = useStyles();

  return (
    <Field {...frame}>
      <View role="group" aria-label={frame.label} style={styles.week}>
        {weekOrder.map((day) => {
          const isChosen = value.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={format.longWeekday(day)}
              aria-checked={isChosen}
              onPress={() =>
                onChange(
                  isChosen
                    ? value.filter((other) => other !== day)
                    : [...value, day],
                )
              }
              style={styles.target}
            >
              <View style={[styles.day, isChosen && styles.chosen]}>
                <Text variant="label" color={isChosen ? 'onAction' : 'text'}>
                  {format.weekday(day)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const inset = 2;

const useStyles = makeStyles(({ colors }) => ({
  week: {
    flexDirection: 'row',
    marginHorizontal: -inset,
  },
  target: {
    flex: 1,
    minHeight: touchTarget,
    paddingHorizontal: inset,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  chosen: { backgroundColor: colors.action, borderColor: colors.action },
}));
