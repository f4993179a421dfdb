import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useInk, type Ink } from '@/theme';
import { Text } from './Text';

const sizes = {
  regular: { side: 46, stroke: 4, variant: 'body' },
  large: { side: 54, stroke: 5, variant: 'figure' },
} as const;

interface RingProps {
  /** 0 to 100. */
  value: number;
  label: string;
  color?: Ink;
  size?: keyof typeof sizes;
}

export function Ring({
  value,
  label,
  color = 'accent',
  size = 'regular',
}: RingProps): ReactNode {
  const { side, stroke, variant } = sizes[size];
  const middle = side / 2;
  const circle = {
    cx: middle,
    cy: middle,
    r: middle - stroke / 2,
    strokeWidth: stroke,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={side} height={side}>
        <Circle {...circle} stroke={useInk('track')} />
        <Circle
          {...circle}
          stroke={useInk(color)}
          strokeLinecap="round"
          strokeDasharray={[(length * value) / 100, length]}
          transform={`rotate(-90 ${middle} ${middle})`}
        />
      </Svg>
      <View style={styles.middle}>
        <Text variant={variant} weight="bold" allowFontScaling={false}>
          {String(value)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
