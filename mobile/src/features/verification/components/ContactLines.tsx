import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useIsWide } from '@/theme';

/** One under another on a phone, and side by side where there is room. */
export function ContactLines({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <View style={[styles.lines, isWide && styles.flowing]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  lines: { rowGap: space.sm, columnGap: space.xl },
  flowing: { flexDirection: 'row', flexWrap: 'wrap' },
});
