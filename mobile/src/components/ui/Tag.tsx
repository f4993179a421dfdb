import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useToneFill } from './tint';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactNode {
  return (
    <View style={[styles.tag, { backgroundColor: useToneFill(tone) }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="caption" weight="bold" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
});
