import type { Point } from '@mendshift/contract/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius } from '@/theme';
import { MapCanvas } from './MapCanvas';
import { MapFrame } from './MapFrame';

/** Wide enough to name a few towns around the place. */
const zoom = 9.5;

export function PlaceMap({
  point: { lat, lng },
  title,
}: {
  point: Point;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <MapFrame
      accessible
      role="img"
      aria-label={t('places.map.around', { title })}
      style={styles.picture}
    >
      {(size) => (
        <MapCanvas
          view={{ ...size, center: { lat, lng }, zoom }}
          pins={[{ id: title, lat, lng, label: title, title }]}
        />
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  picture: { height: 180, borderRadius: radius.field },
});
