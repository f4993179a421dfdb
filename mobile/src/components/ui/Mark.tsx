import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { brand } from '@/theme';

/** The Mendshift mark. `assets/mark.svg` is the same drawing, for the app's icons. */
export function Mark({ size = 36 }: { size?: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={brand.navy} />
      <G fill="none" strokeLinecap="round">
        <Path
          d="M32 14a18 18 0 1 0 18 18"
          stroke={brand.yellow}
          strokeWidth={5.5}
        />
        <Path d="M32 24.5v15M24.5 32h15" stroke={brand.white} strokeWidth={5} />
      </G>
    </Svg>
  );
}
