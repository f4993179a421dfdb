import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Chips, chosenOptions, type ChoiceProps } from './Chips';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { Sheet } from './Sheet';

/** A choice with too many options to lay out in the form: its chips open in a sheet. */
export function SelectField<Value extends string | number>(
  props: ChoiceProps<Value> & { placeholder?: string },
): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, placeholder = t('kit.choose') } = props;
  const chosen = chosenOptions(props)
    .map((option) => option.label)
    .join(', ');
  const close = (): void => setIsOpen(false);

  return (
    <Field {...props}>
      <FieldButton
        label={label}
        text={chosen || placeholder}
        isPlaceholder={!chosen}
        trailingIcon="chevron-down"
        invalid={Boolean(props.error)}
        disabled={props.disabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={label}
        onClose={close}
        footer={
          props.multiple && <Button label={t('kit.done')} onPress={close} />
        }
      >
        {props.multiple ? (
          <Chips
            multiple
            hideLabel
            label={label}
            options={options}
            value={props.value}
            onChange={props.onChange}
          />
        ) : (
          <Chips
            hideLabel
            label={label}
            options={options}
            value={props.value}
            onChange={(value: Value) => {
              props.onChange(value);
              close();
            }}
          />
        )}
      </Sheet>
    </Field>
  );
}
