import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, touchTarget } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  selected = false,
  role = 'button',
  icon,
  trailingIcon,
  loading,
  ...rest
}: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'onAction' : 'text';
  return (
    <Touchable
      aria-label={label}
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {loading ? (
          <Spinner color={ink} />
        ) : (
          icon && <Icon name={icon} size={15} color={ink} />
        )}
        <Text variant="label" color={ink}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={ink} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: touchTarget,
    minHeight: touchTarget - 2 * space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
}));
