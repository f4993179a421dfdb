import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { onKeys } from './keys';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

// react-native-web presses only buttons on Space.
const spaceBarRoles: Role[] = [
  'checkbox',
  'radio',
  'switch',
  'tab',
  'menuitem',
];

/** The base of everything that can be pressed: a role, and a sign of hover, press and being disabled. */
export function Touchable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...rest
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...(spaceBarRoles.includes(role) &&
        !disabled &&
        onKeys({ ' ': onPress }))}
      {...rest}
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed, hovered }) => [
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
