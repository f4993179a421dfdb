import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, touchTarget } from '@/theme';
import type { SliderTrackProps } from './platformInputs';

const thumbSize = 22;

/** The browser's own range input takes the pointer and the keys, unseen, over a track drawn in the theme. */
export function SliderTrack({
  label,
  onChange,
  ...range
}: SliderTrackProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const share = (range.value - range.min) / (range.max - range.min);
  return (
    <View style={styles.frame}>
      <View style={[styles.track, styles.passed, { flexGrow: share }]} />
      <View style={[styles.thumb, isFocused && styles.focused]} />
      <View style={[styles.track, { flexGrow: 1 - share }]} />
      <input
        {...range}
        type="range"
        aria-label={label}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={cover}
      />
    </View>
  );
}

const cover: CSSProperties = {
  position: 'absolute',
  zIndex: 2,
  width: '100%',
  height: '100%',
  margin: 0,
  opacity: 0,
  cursor: 'pointer',
};

const useStyles = makeStyles(({ colors }) => ({
  frame: { flexDirection: 'row', alignItems: 'center', height: touchTarget },
  track: {
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  passed: { backgroundColor: colors.accent },
  thumb: {
    zIndex: 1,
    width: thumbSize,
    height: thumbSize,
    marginHorizontal: -3,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.action,
    backgroundColor: colors.card,
  },
  focused: { boxShadow: `0 0 0 4px ${colors.actionBorder}` },
}));
