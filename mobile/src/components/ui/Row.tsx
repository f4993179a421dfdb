import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Gives every child the same width, as for two fields side by side. */
  equal?: boolean;
}

export function Row({
  gap = 'sm',
  wrap,
  equal,
  align = equal ? 'stretch' : 'center',
  style,
  children,
  ...rest
}: RowProps): ReactNode {
  return (
    <Stack
      {...rest}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    >
      {equal
        ? Children.map(children, (child) =>
            child ? <View style={styles.cell}>{child}</View> : null,
          )
        : children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  cell: { flex: 1 },
});
