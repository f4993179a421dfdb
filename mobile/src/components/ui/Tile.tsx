import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrow, type Tone } from '@/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Phrases } from './Phrases';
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

// The characters that fit half of a phone at the full size.
const roomFor = { narrow: 8, usual: 10 };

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
  const room = useIsNarrow() ? roomFor.narrow : roomFor.usual;
  return (
    <Card tone={tone} gap="none" onPress={onPress} style={styles.grow}>
      <Row align="flex-start" gap="xs" style={styles.grow}>
        <Phrases color="quiet" grow>
          {label}
        </Phrases>
        <Icon name={icon} color={tone} />
      </Row>
      <Text
        variant={figure.length > room ? 'title' : 'headline'}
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
