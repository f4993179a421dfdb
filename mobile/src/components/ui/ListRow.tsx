import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, touchTarget } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

/** A line of a card: a setting, a file, a way to another screen. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  danger,
  disabled,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && (
        <Icon name={icon} size={20} color={danger ? 'danger' : 'link'} />
      )}
      <Stack gap="none" grow>
        <Text variant="label" color={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="quiet">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {value ? (
        <Text color="quiet" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-right" color="quiet" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touchTarget,
    borderRadius: radius.field,
  },
  value: { maxWidth: '55%' },
});
