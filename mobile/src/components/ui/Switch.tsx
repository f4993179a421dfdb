import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, touchTarget } from '@/theme';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

export interface SwitchProps {
  label: string;
  value: boolean | undefined;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch that only screen readers name. Its children sit before it and share its target. */
export function Switch({
  label,
  value = false,
  onChange,
  disabled,
  children,
}: SwitchProps & { children?: ReactNode }): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {children}
      <View aria-hidden style={styles.picture}>
        <Toggle value={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touchTarget,
    borderRadius: radius.field,
  },
  picture: { pointerEvents: 'none' },
});
