import { lazy, Suspense, type ReactNode } from 'react';
import type { MapScene } from '../helpers/pins';
import { StillMap } from './StillMap';

// Leaflet stays out of the first load. If it can't be fetched, the pins still show.
const MovableMap = lazy(() =>
  import('./LeafletMap').then(
    ({ LeafletMap }) => ({ default: LeafletMap }),
    () => ({ default: StillMap }),
  ),
);

export function MapCanvas(scene: MapScene): ReactNode {
  if (!scene.onSelect) return <StillMap {...scene} />;
  return (
    <Suspense>
      <MovableMap {...scene} />
    </Suspense>
  );
}
