import type { Town } from '@mendshift/contract/places';
import type { PinGroup } from './pins';
import { toPixel, type Pixel, type Size, type Viewport } from './viewport';

/** A rectangle by its middle. */
type Patch = Pixel & Size;

export interface Label extends Patch {
  town: Town;
  fontSize: number;
  isMajor: boolean;
}

const gap = { x: 22, y: 24 };
const edge = 4;
const legendHeight = 24;
/** A large city whose spot is taken by a pin moves aside rather than going unnamed. */
const sidesteps = [
  [0, 0],
  [0, 26],
  [56, 0],
  [-56, 0],
  [0, -52],
  [0, 52],
  [84, 0],
  [-84, 0],
] as const;

function overlap(a: Patch, b: Patch, room = { x: 0, y: 0 }): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 + room.x &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2 + room.y
  );
}

function isInside({ x, y, width, height }: Patch, view: Size): boolean {
  return (
    Math.min(x, view.width - x) > width / 2 + edge &&
    Math.min(y, view.height - legendHeight - y) > height / 2 + edge
  );
}

function spotsFor(town: Town, view: Viewport): Label[] {
  const isMajor = town.population >= 500_000;
  const minorSize = town.population >= 60_000 ? 13 : 11;
  const fontSize = isMajor ? 16 : minorSize;
  const { x, y } = toPixel(view, town);
  const label = {
    town,
    fontSize,
    isMajor,
    width: town.name.length * fontSize * 0.54,
    height: fontSize,
  };
  return sidesteps
    .slice(0, isMajor ? undefined : 1)
    .map(([right, down]) => ({ ...label, x: x + right, y: y + down }));
}

function patchOf({ x, y, first, count }: PinGroup): Patch {
  const characters = first.label.length + (count > 1 ? 3 : 0);
  return { x, y: y - 18, width: characters * 8 + 24, height: 38 };
}

/** Names towns, largest first, wherever that leaves other names, the pins and home clear. */
export function placeLabels(
  towns: readonly Town[],
  view: Viewport,
  groups: readonly PinGroup[],
  home?: Pixel | null,
): Label[] {
  const pins = [
    ...groups.map(patchOf),
    ...(home ? [{ ...home, width: 36, height: 36 }] : []),
  ];
  const labels: Label[] = [];
  const isFree = (spot: Label): boolean =>
    isInside(spot, view) &&
    !pins.some((pin) => overlap(spot, pin)) &&
    !labels.some((label) => overlap(spot, label, gap));
  for (const town of towns) {
    const spot = spotsFor(town, view).find(isFree);
    if (spot) labels.push(spot);
  }
  return labels;
}
