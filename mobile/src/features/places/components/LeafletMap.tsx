import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { makeStyles, radius, space } from '@/theme';
import { milesInView, type MapScene } from '../helpers/pins';
import { maxZoom, minZoom } from '../helpers/viewport';
import { useLeaflet } from '../useLeaflet';
import { useMapData } from '../useMapData';
import { MapGround } from './MapGround';
import { MapLegend } from './MapLegend';
import { MapOverlay } from './MapOverlay';

export function LeafletMap({ view: firstView, ...marks }: MapScene): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [mount, stage] = useLeaflet(firstView);
  const { map, view = firstView } = stage ?? {};
  const data = useMapData(view);
  const { center, zoom, width, height } = firstView;
  const miles = milesInView(marks);

  const recenter = (): void => void map?.setView(center, zoom);
  // A new size keeps the view that she has dragged to. A new origin or reach doesn't.
  const onNewSubject = useEffectEvent(recenter);
  useEffect(() => onNewSubject(), [center.lat, center.lng, miles]);

  // The list that a tap opens takes room from the map, and must not hide the pin that was tapped.
  const onResize = useEffectEvent(() => {
    const selected = marks.pins.find(({ id }) => id === marks.selectedId);
    map?.invalidateSize();
    if (selected) map?.panInside(selected, { padding: [48, 48] });
  });
  useEffect(() => onResize(), [width, height]);

  return (
    <>
      <div ref={mount} style={{ height, isolation: 'isolate' }} />
      {stage &&
        createPortal(
          <MapGround {...marks} view={view} data={data} />,
          stage.ground,
        )}
      {stage &&
        createPortal(
          <MapOverlay {...marks} view={view} data={data} />,
          stage.marks,
        )}
      <MapLegend view={view} />
      <View style={styles.controls}>
        <IconButton
          icon="plus"
          label={t('places.map.zoomIn')}
          disabled={view.zoom >= maxZoom}
          onPress={() => map?.zoomIn()}
        />
        <Divider />
        <IconButton
          icon="minus"
          label={t('places.map.zoomOut')}
          disabled={view.zoom <= minZoom}
          onPress={() => map?.zoomOut()}
        />
        <Divider />
        <IconButton
          icon="maximize"
          label={t('places.map.recenter')}
          onPress={recenter}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  controls: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
