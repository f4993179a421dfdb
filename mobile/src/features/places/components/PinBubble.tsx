import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { makeStyles, radius, space } from '@/theme';
import type { PinGroup } from '../helpers/pins';

/** A label whose tip, at the middle of its foot, points at the place. */
export function PinBubble({
  group,
  selectedId,
}: {
  group: PinGroup;
  selectedId?: string;
}): ReactNode {
  const styles = useStyles();
  const isSelected = group.ids.some((id) => id === selectedId);
  const ink = isSelected ? 'onChosen' : 'onAction';
  return (
    <View style={styles.pin}>
      <View style={[styles.tip, isSelected && styles.selected]} />
      <View style={[styles.bubble, isSelected && styles.selected]}>
        <Text
          weight="bold"
          color={ink}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {group.first.label}
        </Text>
        {group.count > 1 && (
          <Text
            variant="caption"
            color={ink}
            allowFontScaling={false}
          >{`+${group.count - 1}`}</Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  pin: { maxWidth: '100%', alignItems: 'center', paddingBottom: 6 },
  bubble: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.action,
    boxShadow: shadows.card,
  },
  tip: {
    position: 'absolute',
    bottom: 2,
    width: 10,
    height: 10,
    backgroundColor: colors.action,
    transform: [{ rotate: '45deg' }],
  },
  selected: { backgroundColor: colors.chosen },
}));
