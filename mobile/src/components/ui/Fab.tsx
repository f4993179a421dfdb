import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { radius, space } from '@/theme';
import { useGutter } from './Column';
import { Icon, type IconName } from './Icon';
import type { Action } from './Link';
import { useBottomInset } from './useBottomInset';

/** A screen's main action. Hand it to `Screen` as `fab`, which keeps content clear of it. */
export function Fab({
  icon,
  label,
  onPress,
}: Action & { icon: IconName }): ReactNode {
  return (
    <FAB
      icon={({ size }) => <Icon name={icon} size={size} color="onAction" />}
      // Paper would spin the icon on every render, taking it for a new one.
      animated={false}
      label={label}
      onPress={() => onPress()}
      style={[
        styles.fab,
        { right: useGutter(), bottom: space.lg + useBottomInset() },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fab: { position: 'absolute', borderRadius: radius.round },
});
