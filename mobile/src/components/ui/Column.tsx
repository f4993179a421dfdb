import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useIsWide } from '@/theme';

const maxWidths = { form: 560, page: 840, full: undefined };
export type ColumnWidth = keyof typeof maxWidths;

export const ColumnWidthContext = createContext<ColumnWidth>('page');
export const IsInColumn = createContext(false);

/** The room on each side of content. On a phone held sideways, it also clears the camera and the system's buttons. */
export function useGutter(): number {
  const { left, right } = useSafeAreaInsets();
  return (useIsWide() ? space.xl : space.lg) + Math.max(left, right);
}

/** Lines content up with the rest of its screen: the side gutters and the greatest width. Nesting one adds nothing. */
export function Column({ style, ...rest }: ViewProps): ReactNode {
  const gutter = useGutter();
  const width = maxWidths[use(ColumnWidthContext)];
  const bounds = !use(IsInColumn) && {
    paddingHorizontal: gutter,
    maxWidth: width && width + 2 * gutter,
  };
  return (
    <IsInColumn value>
      <View {...rest} style={[styles.column, bounds, style]} />
    </IsInColumn>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center' },
});
