import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, useInk, type Ink } from '@/theme';

interface ProgressBarProps {
  /** 0 to 1. */
  value: number;
  label: string;
  color?: Ink;
  grow?: boolean;
}

export function ProgressBar({
  value,
  label,
  color = 'accent',
  grow,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, grow && styles.grow]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: useInk(color) },
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { height: 8, borderRadius: radius.round, backgroundColor: colors.track },
  grow: { flex: 1 },
}));
