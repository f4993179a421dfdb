import type { ReactNode } from 'react';
import { useFieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldButtonProps {
  label: string;
  text: string;
  isPlaceholder: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  invalid: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A field's box that opens a picker. */
export function FieldButton({
  label,
  text,
  isPlaceholder,
  icon,
  trailingIcon,
  invalid,
  disabled,
  onPress,
}: FieldButtonProps): ReactNode {
  const field = useFieldStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      disabled={disabled}
      onPress={onPress}
      style={[field.box, invalid && field.invalid, disabled && field.locked]}
    >
      {icon && <Icon name={icon} color="placeholder" />}
      <Text
        variant="large"
        color={isPlaceholder ? 'placeholder' : 'text'}
        numberOfLines={1}
        grow
      >
        {text}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={16} color="placeholder" />
      )}
    </Touchable>
  );
}
