import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '@/theme';
import type { Size } from '../helpers/viewport';

interface MapFrameProps extends Omit<ViewProps, 'children'> {
  children: (size: Size) => ReactNode;
}

/** Measures the room that a map has, then draws it. */
export function MapFrame({
  style,
  children,
  ...rest
}: MapFrameProps): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Size>();
  return (
    <View
      {...rest}
      style={[styles.frame, style]}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // A covered screen has no size in a browser, and its map should be as it was on return.
        if (width > 0 && height > 0) setSize({ width, height });
      }}
    >
      {size && <View style={[styles.canvas, size]}>{children(size)}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.map.land },
  canvas: { position: 'absolute' },
}));
