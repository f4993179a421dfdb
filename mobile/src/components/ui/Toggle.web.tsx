import type { ReactNode } from 'react';
import { View } from 'react-native';
import { brand, makeStyles, radius } from '@/theme';

/** The browser's stock switch holds an input of its own, which can't sit inside a pressable row. */
export function Toggle({ value }: { value: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.fieldBorder,
    transitionDuration: '150ms',
  },
  trackOn: { backgroundColor: colors.action },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: brand.white,
    boxShadow: shadows.card,
    transitionDuration: '150ms',
  },
  thumbOn: {
    backgroundColor: colors.onAction,
    transform: [{ translateX: 18 }],
  },
}));
