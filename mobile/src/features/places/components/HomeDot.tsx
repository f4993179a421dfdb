import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { makeStyles, radius } from '@/theme';
import type { MapMarks } from '../helpers/pins';

export const homeDotSize = 32;

export function HomeDot({
  homeKind = 'home',
}: Pick<MapMarks, 'homeKind'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`places.map.${homeKind}`)}
      style={styles.dot}
    >
      <Icon
        name={homeKind === 'home' ? 'home' : 'crosshair'}
        size={14}
        color="onChosen"
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  dot: {
    width: homeDotSize,
    height: homeDotSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.chosen,
    boxShadow: shadows.card,
  },
}));
