import type { MapBox, MapData, MapPaths } from '@mendshift/contract/places';
import { clipPolygon, clipPolyline } from 'lineclip';
import { atlas } from './atlas';
import { allTowns } from './towns';

/** More than a screen can label, and enough to shade the built-up areas. */
const townsPerMap = 700;
/** In square degrees. Over more, counties are clutter and most of the bytes. */
const largestAreaWithCounties = 100;

export async function drawMap({
  west,
  south,
  east,
  north,
}: MapBox): Promise<MapData> {
  const [layers, towns] = await Promise.all([atlas(), allTowns()]);
  const box: [number, number, number, number] = [west, south, east, north];
  const clipRings = (rings: MapPaths): MapPaths =>
    rings
      .map((ring) => clipPolygon(ring, box))
      .filter((ring) => ring.length > 2);
  const clipLines = (lines: MapPaths): MapPaths =>
    lines.flatMap((line) => clipPolyline(line, box));
  return {
    box: { west, south, east, north },
    land: clipRings(layers.land),
    abroad: clipRings(layers.abroad),
    lakes: clipRings(layers.lakes),
    stateLines: clipLines(layers.stateLines),
    countyLines:
      (east - west) * (north - south) > largestAreaWithCounties
        ? []
        : clipLines(layers.countyLines),
    towns: towns
      .filter(
        ({ lat, lng }) =>
          lat >= south && lat <= north && lng >= west && lng <= east,
      )
      .filter((town) => !town.isNeighborhood)
      .slice(0, townsPerMap),
  };
}
