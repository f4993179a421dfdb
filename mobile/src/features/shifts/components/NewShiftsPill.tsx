import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles, radius, space, touchTarget } from '@/theme';

export function NewShiftsPill({
  count,
  onPress,
}: {
  count: number;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.layer}>
      {count > 0 && (
        <Touchable onPress={onPress} style={styles.pill}>
          <Icon name="arrow-up" size={16} color="onAction" />
          <Text variant="label" color="onAction">
            {t('feed.newShifts', { count })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

// Clear of the row of filter chips.
const top = 60;

const useStyles = makeStyles(({ colors, shadows }) => ({
  layer: { position: 'absolute', top, alignSelf: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touchTarget,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.action,
    boxShadow: shadows.raised,
  },
}));
