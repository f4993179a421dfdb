import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { MapScene } from '../helpers/pins';
import { NativeMap } from './NativeMap';
import { StillMap } from './StillMap';

// Without a Google key, mounting a MapView ends the app on Android.
const hasNativeMap =
  Platform.OS === 'ios' ||
  Constants.expoConfig?.extra?.hasAndroidMapKey === true;

export function MapCanvas(scene: MapScene): ReactNode {
  const { lat, lng } = scene.view.center;
  // The key starts the map afresh around a new origin or radius.
  return hasNativeMap ? (
    <NativeMap key={[lat, lng, scene.radiusMiles].join()} {...scene} />
  ) : (
    <StillMap {...scene} />
  );
}
