import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

export function SectionLabel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="caption"
      weight="bold"
      color="quiet"
      style={styles.label}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', letterSpacing: 0.4 },
});
