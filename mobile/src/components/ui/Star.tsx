import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme';

const outline =
  'M12 2.5l2.9 6.1 6.6.9-4.8 4.6 1.2 6.6-5.9-3.2-5.9 3.2 1.2-6.6-4.8-4.6 6.6-.9z';

/** `share` is how much of it is filled, from the left: 0 or less for none, 1 or more for all. */
export function Star({
  size,
  share = 1,
}: {
  size: number;
  share?: number;
}): ReactNode {
  const { colors } = useTheme();
  const draw = (fill: string, stroke: string): ReactNode => (
    <View style={{ width: size }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={outline}
          fill={fill}
          stroke={stroke}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );

  if (share <= 0) return draw('none', colors.placeholder);
  if (share >= 1) return draw(colors.star, colors.starEdge);
  return (
    <View>
      {draw('none', colors.starEdge)}
      <View style={[styles.part, { width: size * share }]}>
        {draw(colors.star, colors.starEdge)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  part: { position: 'absolute', overflow: 'hidden' },
});
