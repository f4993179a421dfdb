import type { MapBox, Point } from '@mendshift/contract/places';

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

/** What a Web Mercator map shows. At zoom 0 the world is 256 pixels wide, and each step doubles it. */
export interface Viewport extends Size {
  center: Point;
  zoom: number;
}

export const minZoom = 4;
/** Points are the centers of ZIP codes, so a closer view would promise more than they tell. */
export const maxZoom = 11;

const equatorMiles = 24_901;
const radians = Math.PI / 180;
const worldWidth = (zoom: number): number => 256 * 2 ** zoom;
const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

function project({ lat, lng }: Point, zoom: number): Pixel {
  const northing =
    Math.asinh(Math.tan(clamp(lat, -85, 85) * radians)) / radians;
  return {
    x: (lng / 360) * worldWidth(zoom),
    y: (-northing / 360) * worldWidth(zoom),
  };
}

function unproject({ x, y }: Pixel, zoom: number): Point {
  const northing = (-y / worldWidth(zoom)) * 360;
  return {
    lat: Math.atan(Math.sinh(northing * radians)) / radians,
    lng: (x / worldWidth(zoom)) * 360,
  };
}

export function toPixel(
  { center, zoom, width, height }: Viewport,
  point: Point,
): Pixel {
  const middle = project(center, zoom);
  const { x, y } = project(point, zoom);
  return { x: x - middle.x + width / 2, y: y - middle.y + height / 2 };
}

export function pixelsPerMile(zoom: number, { lat }: Point): number {
  return worldWidth(zoom) / (equatorMiles * Math.cos(lat * radians));
}

/** As the map draws it, which is close enough within a travel radius. */
export function milesBetween(from: Point, to: Point): number {
  const [start, end] = [project(from, 0), project(to, 0)];
  return Math.hypot(end.x - start.x, end.y - start.y) / pixelsPerMile(0, from);
}

export function zoomShowing(degreesOfLongitude: number, width: number): number {
  return Math.log2((width * 360) / (degreesOfLongitude * worldWidth(0)));
}

export function boundsOf({ center, zoom, width, height }: Viewport): MapBox {
  const { x, y } = project(center, zoom);
  const northWest = unproject({ x: x - width / 2, y: y - height / 2 }, zoom);
  const southEast = unproject({ x: x + width / 2, y: y + height / 2 }, zoom);
  return {
    west: northWest.lng,
    north: northWest.lat,
    east: southEast.lng,
    south: southEast.lat,
  };
}

/** The box of map data that covers a view, on a grid that coarsens with the zoom so that panning seldom needs another. */
export function boxAround(view: Viewport): MapBox {
  const step = 2 ** Math.max(0, Math.ceil(8 - view.zoom));
  const down = (degrees: number, limit: number): number =>
    clamp(Math.floor(degrees / step) * step, -limit, limit - 1);
  const up = (degrees: number, limit: number): number => -down(-degrees, limit);
  const { west, south, east, north } = boundsOf(view);
  return {
    west: down(west, 180),
    south: down(south, 90),
    east: up(east, 180),
    north: up(north, 90),
  };
}

/** Room for a pin on each side. */
const margin = 32;
const middleOfTheCountry = { lat: 39, lng: -96 };

/** The closest view that holds all the points, each with a circle around it. */
export function viewHolding(
  points: readonly Point[],
  radiusMiles: number,
  size: Size,
): Viewport {
  if (points.length === 0)
    return { ...size, center: middleOfTheCountry, zoom: minZoom };
  const extent = (axis: keyof Pixel): { middle: number; length: number } => {
    const edges = points.flatMap((point) =>
      [-1, 1].map(
        (side) =>
          project(point, 0)[axis] +
          side * radiusMiles * pixelsPerMile(0, point),
      ),
    );
    const [low, high] = [Math.min(...edges), Math.max(...edges)];
    return { middle: (low + high) / 2, length: high - low };
  };
  const room = (side: number): number => Math.max(side - 2 * margin, margin);
  const [across, down] = [extent('x'), extent('y')];
  const scale = Math.min(
    room(size.width) / across.length,
    room(size.height) / down.length,
  );
  return {
    ...size,
    center: unproject({ x: across.middle, y: down.middle }, 0),
    zoom: clamp(Math.log2(scale), minZoom, maxZoom),
  };
}
