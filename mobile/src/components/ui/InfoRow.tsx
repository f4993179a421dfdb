import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { typeScale, type Ink } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Phrases } from './Phrases';
import { Row } from './Row';
import { Text } from './Text';

interface InfoRowProps {
  icon: IconName;
  color?: Ink;
  iconColor?: Ink;
  grow?: boolean;
  numberOfLines?: number;
  /** Text. */
  children: ReactNode;
}

/** One fact behind a small icon. */
export function InfoRow({
  icon,
  color = 'quiet',
  iconColor = color,
  grow,
  numberOfLines,
  children,
}: InfoRowProps): ReactNode {
  return (
    <Row align="flex-start" grow={grow} style={styles.row}>
      <View style={styles.firstLine}>
        <Icon name={icon} size={15} color={iconColor} />
      </View>
      {typeof children === 'string' && !numberOfLines ? (
        <Phrases color={color}>{children}</Phrases>
      ) : (
        <Text color={color} numberOfLines={numberOfLines}>
          {children}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%' },
  firstLine: { height: typeScale.body.lineHeight, justifyContent: 'center' },
});
