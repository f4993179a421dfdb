import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import { makeStyles, radius, space, touchTarget } from '@/theme';
import { ScrollRow } from './ScrollRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  /** The group's name, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
  /** Stretches the segments across the row. */
  fill?: boolean;
  /** Sits among other things in a row, where it can't scroll out to the screen's edges. */
  inline?: boolean;
  /** `tab` switches what the screen shows; `radio` answers a form's question. */
  role?: 'tab' | 'radio';
  disabled?: boolean;
}

// Leaves the segment before the chosen one in sight.
const leadIn = 96;

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  fill,
  inline,
  role = 'tab',
  disabled,
}: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const chosenOffset = offsets[value ?? ''] ?? 0;
  const windowWidth = useWindowDimensions().width;

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, chosenOffset - leadIn) });
  }, [chosenOffset, windowWidth]);

  const group = (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.group}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...{
              [role === 'tab' ? 'aria-selected' : 'aria-checked']: isChosen,
            }}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((known) => ({ ...known, [option.value]: layout.x }))
            }
            style={[
              styles.segment,
              fill && styles.fill,
              isChosen && styles.chosen,
            ]}
          >
            <Text variant="label" color={isChosen ? 'onChosen' : 'text'}>
              {option.count
                ? `${option.label} · ${option.count}`
                : option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  return inline ? group : <ScrollRow ref={scroller}>{group}</ScrollRow>;
}

const useStyles = makeStyles(({ colors }) => ({
  group: { flexGrow: 1, flexDirection: 'row', gap: 6 },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: touchTarget,
    minHeight: touchTarget,
    paddingHorizontal: 14,
    borderRadius: radius.segment,
    backgroundColor: colors.track,
  },
  fill: { flexGrow: 1, paddingHorizontal: space.sm },
  chosen: { backgroundColor: colors.chosen },
}));
