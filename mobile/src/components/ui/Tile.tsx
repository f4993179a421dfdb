import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface TileProps {
  label: string;
  value: string | number;
  icon: IconName;
  tone?: Tone;
  caption?: string;
  onPress?: () => void;
}

// More characters than this don't fit half of a small phone at the full size.
const longValue = 8;

/** One figure. Put tiles side by side in a `<Row equal>`. */
export function Tile({
  label,
  value,
  icon,
  tone = 'info',
  caption,
  onPress,
}: TileProps): ReactNode {
  const figure = String(value);
  return (
    <Card tone={tone} gap="none" onPress={onPress} style={styles.grow}>
      <Row align="flex-start" gap="xs" style={styles.grow}>
        <Text color="quiet" grow>
          {label}
        </Text>
        <Icon name={icon} color={tone} />
      </Row>
      <Text
        variant={figure.length > longValue ? 'title' : 'headline'}
        color={tone}
        style={styles.figure}
      >
        {figure}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="quiet">
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  figure: { lineHeight: 32 },
});
