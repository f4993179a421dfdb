import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { touchTarget, useTheme } from '@/theme';
import type { SliderTrackProps } from './platformInputs';

export function SliderTrack({
  label,
  value,
  min,
  max,
  step,
  onChange,
}: SliderTrackProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.fieldBorder}
      thumbTintColor={colors.action}
      style={styles.track}
    />
  );
}

const styles = StyleSheet.create({ track: { height: touchTarget } });
