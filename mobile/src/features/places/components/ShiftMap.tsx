import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { firstView, type MapMarks } from '../helpers/pins';
import { MapCanvas } from './MapCanvas';
import { MapFrame } from './MapFrame';

/** Pay pins around her home. It fills its parent. */
export function ShiftMap(marks: MapMarks): ReactNode {
  const { t } = useTranslation();
  return (
    <MapFrame
      role="region"
      aria-label={t('places.map.name')}
      style={styles.fill}
    >
      {(size) => <MapCanvas {...marks} view={firstView(marks, size)} />}
    </MapFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
