import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { useTypedNumber, type NumberProps } from './useTypedNumber';

interface StepperProps extends Omit<FieldProps, 'ref'>, NumberProps {
  ref?: Ref<TextInput>;
}

/** A small whole number, stepped or typed. */
export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  disabled = false,
  ref,
  ...frame
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const field = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { number, set, input } = useTypedNumber({ value, onChange, min, max });

  return (
    <Field {...frame}>
      <View
        style={[
          field.box,
          styles.box,
          Boolean(frame.error) && field.invalid,
          isFocused && field.focused,
        ]}
      >
        <IconButton
          icon="minus"
          size="small"
          label={t('kit.decrease')}
          disabled={disabled || number <= min}
          onPress={() => set(number - step)}
        />
        <TextInput
          {...input}
          ref={ref}
          aria-label={frame.label}
          readOnly={disabled}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            input.onBlur();
          }}
          style={[field.input, styles.input]}
        />
        <IconButton
          icon="plus"
          size="small"
          label={t('kit.increase')}
          disabled={disabled || number >= max}
          onPress={() => set(number + step)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  input: { textAlign: 'center' },
});
