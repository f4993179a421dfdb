import { createContext, use, type ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { fonts, typeScale, useInk, type Ink } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: Ink;
  weight?: keyof typeof fonts;
  align?: 'left' | 'center' | 'right';
  /** Takes the rest of its row. */
  grow?: boolean;
}

const IsNested = createContext(false);

/** Text inside other text keeps its parent's look, apart from the props it is given. */
export function Text({
  variant,
  color,
  weight,
  align,
  grow,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  const isNested = use(IsNested);
  const ink = useInk(color ?? 'text');
  return (
    <NativeText
      {...rest}
      style={[
        grow ? styles.grow : styles.shrink,
        (variant ?? !isNested) && typeScale[variant ?? 'body'],
        (color ?? !isNested) && { color: ink },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
    >
      {typeof children === 'string' ? (
        children
      ) : (
        <IsNested value>{children}</IsNested>
      )}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  // In a browser, one long word would otherwise push its neighbors out of the row.
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
});
