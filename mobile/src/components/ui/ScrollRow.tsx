import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/theme';
import { useGutter } from './Column';

interface ScrollRowProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A row that scrolls sideways, out to the screen's edges, when it doesn't fit. */
export function ScrollRow({ ref, children }: ScrollRowProps): ReactNode {
  const gutter = useGutter();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.row, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, alignItems: 'center', gap: space.sm },
});
