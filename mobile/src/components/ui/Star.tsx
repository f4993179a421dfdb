import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme';

const outline =
  'M12 2.5l2.9 6.1 6.6.9-4.8 4.6 1.2 6.6-5.9-3.2-5.9 3.2 1.2-6.6-4.8-4.6 6.6-.9z';

export function Star({
  size,
  filled,
}: {
  size: number;
  filled: boolean;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={outline}
        fill={filled ? colors.star : 'none'}
        stroke={filled ? colors.starEdge : colors.placeholder}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
