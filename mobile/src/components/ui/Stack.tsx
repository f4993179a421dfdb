import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type Space } from '@/theme';

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the rest of its parent. */
  grow?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps): ReactNode {
  return (
    <View
      {...rest}
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
