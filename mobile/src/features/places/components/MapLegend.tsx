import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { makeStyles, space } from '@/theme';
import { pixelsPerMile, type Viewport } from '../helpers/viewport';

const roundMiles = [200, 100, 50, 20, 10, 5, 2];
const longestScale = 90;

/** The scale, and whose data the map is drawn from. */
export function MapLegend({ view }: { view: Viewport }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const perMile = pixelsPerMile(view.zoom, view.center);
  const miles =
    roundMiles.find((length) => length * perMile <= longestScale) ?? 1;
  return (
    <View style={styles.legend}>
      <View aria-hidden style={styles.plate}>
        <Text style={styles.small}>{t('places.map.scale', { miles })}</Text>
        <View style={[styles.scale, { width: miles * perMile }]} />
      </View>
      <Text align="right" style={[styles.small, styles.plate]}>
        {t('places.map.credits')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  legend: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    bottom: space.xs,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'none',
  },
  scale: {
    height: 5,
    marginBottom: 3,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.map.label,
  },
  plate: {
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: colors.map.land,
  },
  small: { fontSize: 10, lineHeight: 14, color: colors.map.label },
}));
