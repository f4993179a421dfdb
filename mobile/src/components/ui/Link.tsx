import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, touchTarget, type Ink } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface LinkProps extends Action {
  icon?: IconName;
  size?: 'regular' | 'small';
  color?: Ink;
  /** Ends a row, so a label shorter than the target keeps to the far edge. */
  trailing?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

/** An action that reads as a line of text. Its target is full size, and overhangs the line. */
export function Link({
  label,
  icon,
  size = 'regular',
  color = 'link',
  trailing,
  ...rest
}: LinkProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.link, trailing && styles.trailing]}
    >
      {icon && (
        <Icon name={icon} color={color} size={size === 'small' ? 14 : 16} />
      )}
      <Text
        variant={size === 'small' ? 'caption' : 'body'}
        weight="medium"
        color={color}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minWidth: touchTarget,
    minHeight: touchTarget,
    paddingVertical: space.md,
    marginVertical: -space.md,
    zIndex: 1,
  },
  trailing: { justifyContent: 'flex-end' },
});
