import { useWindowDimensions } from 'react-native';

export const space = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export type Space = keyof typeof space;

export const radius = {
  field: 8,
  card: 12,
  segment: 14,
  sheet: 18,
  round: 999,
} as const;

/** The smallest side of anything that can be pressed. */
export const touchTarget = 44;

const narrowBelow = 360;
const wideFrom = 1000;

/** The smallest phones, where a row has to give something up. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < narrowBelow;
}

/** Wide windows get a side bar, and lists open their detail beside them. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= wideFrom;
}
