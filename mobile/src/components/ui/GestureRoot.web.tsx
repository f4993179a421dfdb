import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** In a browser only the sheet uses gestures, and it brings its own root. */
export function GestureRoot({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.fill}>{children}</View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
