import type { ReactNode } from 'react';
import { makeStyles, radius, space, touchTarget, type Ink } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const inks = {
  primary: 'onAction',
  secondary: 'link',
  text: 'link',
  danger: 'danger',
  destructive: 'onBadge',
} satisfies Record<string, Ink>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `danger` is outlined and leads to a question; `destructive` is filled and answers it. */
  variant?: keyof typeof inks;
  size?: 'regular' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Takes a share of the room left in its row. */
  grow?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  grow,
  'aria-label': name = label,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const ink = disabled ? 'quiet' : inks[variant];
  return (
    <Touchable
      aria-label={name}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        grow && styles.grow,
        loading && styles.loading,
        disabled && variant !== 'text' && styles.disabled,
      ]}
    >
      {loading ? (
        <Spinner color={ink} />
      ) : (
        icon && (
          <Icon name={icon} color={ink} size={size === 'small' ? 16 : 18} />
        )
      )}
      <Text
        variant={size === 'small' ? 'body' : 'large'}
        weight="medium"
        color={ink}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  regular: { minHeight: 48, paddingHorizontal: space.lg },
  small: { minHeight: touchTarget, paddingHorizontal: space.md },
  primary: { backgroundColor: colors.action },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.actionBorder,
  },
  text: { paddingHorizontal: space.sm },
  danger: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: tones.danger.border,
  },
  destructive: { backgroundColor: colors.badge },
  grow: { flexGrow: 1, flexShrink: 1 },
  loading: { opacity: 0.8 },
  disabled: {
    opacity: 1,
    backgroundColor: colors.track,
    borderColor: colors.track,
  },
}));
