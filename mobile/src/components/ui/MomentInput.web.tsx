import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, typeScale, useTheme } from '@/theme';
import { useFieldStyles } from './Field';
import { Icon } from './Icon';
import './MomentInput.css';
import type { MomentInputProps } from './platformInputs';
import { Text } from './Text';

/** The browser's own input, which shows while it has the focus. At rest the value reads in the app's words. */
export function MomentInput({
  mode,
  label,
  icon,
  text,
  invalid,
  onChange,
  ...input
}: MomentInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const field = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        field.box,
        { paddingRight: space.xs },
        invalid && field.invalid,
        isFocused && field.focused,
        input.disabled && field.locked,
      ]}
    >
      {icon && <Icon name={icon} color="placeholder" />}
      <Text
        aria-hidden
        variant="large"
        color={input.value ? 'text' : 'placeholder'}
        numberOfLines={1}
        grow
      >
        {text}
      </Text>
      <input
        {...input}
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          ...cover,
          opacity: isFocused ? 1 : 0,
          color: colors.text,
          background: colors.card,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}

const cover: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  padding: `0 ${space.xs}px 0 ${space.sm}px`,
  border: 0,
  borderRadius: radius.field,
  outline: 0,
  cursor: 'pointer',
  fontFamily: typeScale.large.fontFamily,
  fontSize: typeScale.large.fontSize,
};
