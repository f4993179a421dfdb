import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { space, typeScale, useTheme } from '@/theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

interface TextFieldProps
  extends
    Omit<FieldProps, 'ref'>,
    Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'style'> {
  value: string | number | null | undefined;
  onChange: (text: string) => void;
  icon?: IconName;
  /** Goes inside the box, after the text. */
  trailing?: ReactNode;
  /** Shows a count against this length. Unlike `maxLength`, it never cuts pasted text. */
  limit?: number;
  disabled?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error,
  grow,
  value,
  onChange,
  icon,
  trailing,
  limit,
  disabled,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const field = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const text = String(value ?? '');
  const counter = limit === undefined ? undefined : `${text.length} / ${limit}`;

  return (
    <Field {...{ label, hideLabel, optional, hint, error, grow, counter }}>
      <View
        style={[
          field.box,
          Boolean(error) && field.invalid,
          isFocused && field.focused,
          disabled && field.locked,
        ]}
      >
        {icon && <Icon name={icon} color="placeholder" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          readOnly={disabled}
          placeholderTextColor={colors.placeholder}
          // On a phone the field grows with its text. If it could scroll, iOS would leave it under the keyboard.
          scrollEnabled={false}
          {...input}
          value={text}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[field.input, input.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 92,
    paddingVertical: space.md,
    lineHeight: typeScale.large.lineHeight,
    textAlignVertical: 'top',
  },
});
