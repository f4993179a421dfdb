import type { Point } from '@mendshift/contract/places';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  Marker,
  type LatLng,
  type Region,
} from 'react-native-maps';
import { useTheme } from '@/theme';
import { describeGroup, groupPins, type MapScene } from '../helpers/pins';
import { boundsOf, zoomShowing, type Viewport } from '../helpers/viewport';
import { HomeDot } from './HomeDot';
import { PinBubble } from './PinBubble';

const metersPerMile = 1609.344;
/** Apple Maps centers a marker on its place, so a pin is raised by half its height. */
const standOnTip = { x: 0, y: -17 };

const toLatLng = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

function toRegion(view: Viewport): Region {
  const { west, south, east, north } = boundsOf(view);
  return {
    ...toLatLng(view.center),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function NativeMap({
  view,
  pins,
  home,
  homeKind,
  radiusMiles,
  selectedId,
  onSelect,
}: MapScene): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [zoom, setZoom] = useState(view.zoom);
  const isMovable = Boolean(onSelect);
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(view)}
      onRegionChangeComplete={({ longitudeDelta }) =>
        setZoom(zoomShowing(longitudeDelta, view.width))
      }
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isMovable}
      zoomEnabled={isMovable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {home && radiusMiles ? (
        <Circle
          center={toLatLng(home)}
          radius={radiusMiles * metersPerMile}
          strokeColor={colors.action}
          strokeWidth={1.5}
          lineDashPattern={[6, 5]}
        />
      ) : null}
      {home && (
        <Marker coordinate={toLatLng(home)} anchor={{ x: 0.5, y: 0.5 }}>
          <HomeDot homeKind={homeKind} />
        </Marker>
      )}
      {groupPins(pins, { ...view, zoom }).map((group) => (
        <Marker
          key={group.first.id}
          coordinate={toLatLng(group.first)}
          centerOffset={standOnTip}
          zIndex={1}
          accessibilityLabel={describeGroup(group, t)}
          onPress={() => onSelect?.(group.ids)}
        >
          <PinBubble group={group} selectedId={selectedId} />
        </Marker>
      ))}
    </MapView>
  );
}
