import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  makeStyles,
  radius,
  space,
  useTheme,
  type Space,
  type Tone,
} from '@/theme';
import { Link, type Action } from './Link';
import { Row } from './Row';
import { Text } from './Text';
import { IsOnTint } from './tint';
import { Touchable } from './Touchable';

interface CardProps {
  tone?: Tone;
  title?: string;
  /** A link beside the title. */
  action?: Action;
  gap?: Space;
  onPress?: () => void;
  /** The name of a pressable card, where its own text would not do. */
  label?: string;
  /** Its detail is open in the side panel. */
  selected?: boolean;
  /** Sits outside the pressable part, since a button may not hold another. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Card({
  tone,
  title,
  action,
  gap = 'sm',
  onPress,
  label,
  selected,
  footer,
  style,
  testID,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const surface = tone
    ? { backgroundColor: tones[tone].fill, borderColor: tones[tone].border }
    : styles.plain;
  const bodyStyle = [
    styles.body,
    { gap: space[gap] },
    Boolean(footer) && styles.aboveFooter,
  ];
  const body = (
    <>
      {title !== undefined && (
        <Row>
          <Text role="heading" aria-level={2} variant="heading" grow>
            {title}
          </Text>
          {action && <Link {...action} trailing />}
        </Row>
      )}
      {children}
    </>
  );

  return (
    <IsOnTint value={tone !== undefined}>
      <View
        testID={testID}
        style={[styles.card, surface, selected && styles.selected, style]}
      >
        {onPress ? (
          <Touchable
            aria-label={label}
            aria-current={selected}
            onPress={onPress}
            style={bodyStyle}
          >
            {body}
          </Touchable>
        ) : (
          <View style={bodyStyle}>{body}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </IsOnTint>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: { borderRadius: radius.card, borderWidth: 1 },
  plain: {
    backgroundColor: colors.card,
    borderColor: colors.track,
    boxShadow: shadows.card,
  },
  selected: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  body: { flexGrow: 1, padding: space.md, borderRadius: radius.card },
  aboveFooter: { paddingBottom: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
  },
}));
