import type { ReactNode } from 'react';
import { makeStyles, radius, touchTarget, type Ink } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const inks = {
  plain: 'text',
  outlined: 'link',
  filled: 'onAction',
} satisfies Record<string, Ink>;

interface IconButtonProps {
  icon: IconName;
  /** Its name, for screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof inks;
  size?: 'regular' | 'small';
  color?: Ink;
  loading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'regular',
  color = inks[variant],
  loading = false,
  disabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const iconSize = variant === 'plain' && size === 'regular' ? 22 : 18;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant]]}
    >
      {loading ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} color={color} size={iconSize} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  regular: { width: 48, height: 48 },
  small: { width: touchTarget, height: touchTarget },
  plain: { width: touchTarget, height: touchTarget },
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.actionBorder,
    borderRadius: radius.field,
  },
  filled: { backgroundColor: colors.action },
}));
