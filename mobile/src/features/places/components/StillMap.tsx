import type { ReactNode } from 'react';
import type { MapScene } from '../helpers/pins';
import { useMapData } from '../useMapData';
import { MapGround } from './MapGround';
import { MapLegend } from './MapLegend';
import { MapOverlay } from './MapOverlay';

/** One view, drawn from the server's bundled data. It needs no map service and no key. */
export function StillMap(scene: MapScene): ReactNode {
  const data = useMapData(scene.view);
  return (
    <>
      <MapGround {...scene} data={data} />
      <MapOverlay {...scene} data={data} />
      <MapLegend view={scene.view} />
    </>
  );
}
