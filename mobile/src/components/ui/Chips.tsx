import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface OneChoice<Value> {
  multiple?: false;
  value: NoInfer<Value> | '' | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

interface ManyChoices<Value> {
  multiple: true;
  value: readonly NoInfer<Value>[] | undefined;
  onChange: (value: NoInfer<Value>[]) => void;
}

export type ChoiceProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  disabled?: boolean;
} & (OneChoice<Value> | ManyChoices<Value>);

export function chosenOptions<Value>(
  choice: ChoiceProps<Value>,
): Option<Value>[] {
  return choice.options.filter(({ value }) =>
    choice.multiple ? choice.value?.includes(value) : choice.value === value,
  );
}

/** A choice of one option, or with `multiple` of several, laid out in full. */
export function Chips<Value extends string | number>(
  props: ChoiceProps<Value>,
): ReactNode {
  const chosen = chosenOptions(props).map(({ value }) => value);

  function choose(value: Value): void {
    if (!props.multiple) props.onChange(value);
    else if (chosen.includes(value))
      props.onChange(chosen.filter((other) => other !== value));
    else props.onChange([...chosen, value]);
  }

  return (
    <Field {...props}>
      <View
        role={props.multiple ? 'group' : 'radiogroup'}
        aria-label={props.label}
        style={styles.chips}
      >
        {props.options.map(({ value, label, icon }) => (
          <Chip
            key={value}
            role={props.multiple ? 'checkbox' : 'radio'}
            label={label}
            icon={icon}
            selected={chosen.includes(value)}
            disabled={props.disabled}
            onPress={() => choose(value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
