import type { Point } from '@mendshift/contract/places';
import type { TFunction } from 'i18next';
import {
  milesBetween,
  toPixel,
  viewHolding,
  type Pixel,
  type Size,
  type Viewport,
} from './viewport';

export interface MapPin extends Point {
  id: string;
  /** $68 */
  label: string;
  /** Names the pin for a screen reader. */
  title: string;
  /** How many shifts it stands for. One if left out. */
  count?: number;
}

/** What is marked on a map. */
export interface MapMarks {
  /** Best first: where pins overlap, the first gives its label to the group. */
  pins: readonly MapPin[];
  /** Where distances are measured from. */
  home?: Point | null;
  homeKind?: 'home' | 'elsewhere';
  radiusMiles?: number | null;
  selectedId?: string;
  /** Without it, the map is a still picture. */
  onSelect?: (ids: string[]) => void;
}

export interface MapScene extends MapMarks {
  view: Viewport;
}

export interface PinGroup extends Pixel {
  first: MapPin;
  ids: string[];
  count: number;
}

const pinSize = { width: 68, height: 44 };

/** Joins the pins that would overlap in this view. */
export function groupPins(pins: readonly MapPin[], view: Viewport): PinGroup[] {
  const groups: PinGroup[] = [];
  for (const pin of pins) {
    const { x, y } = toPixel(view, pin);
    const count = pin.count ?? 1;
    const near = groups.find(
      (group) =>
        Math.abs(group.x - x) < pinSize.width &&
        Math.abs(group.y - y) < pinSize.height,
    );
    if (near) {
      near.ids.push(pin.id);
      near.count += count;
    } else {
      groups.push({ x, y, first: pin, ids: [pin.id], count });
    }
  }
  return groups;
}

const milesAroundAPin = 3;

/** Her radius, halved while that still holds every pin, since from afar they would all join into one. */
export function milesInView({
  pins,
  home,
  radiusMiles,
}: MapMarks): number | null {
  if (!home || !radiusMiles) return null;
  if (pins.length === 0) return radiusMiles;
  const farthest = Math.max(
    milesAroundAPin,
    ...pins.map((pin) => milesBetween(home, pin)),
  );
  const halvings = Math.max(0, Math.floor(Math.log2(radiusMiles / farthest)));
  return radiusMiles / 2 ** halvings;
}

/** Around her home if she has a radius, and otherwise every pin. */
export function firstView(marks: MapMarks, size: Size): Viewport {
  const { pins, home } = marks;
  const miles = milesInView(marks);
  if (home && miles) return viewHolding([home], miles, size);
  return viewHolding(home ? [home, ...pins] : pins, milesAroundAPin, size);
}

/** What a screen reader says of a pin. */
export function describeGroup(
  { first: { title, label }, count }: PinGroup,
  t: TFunction,
): string {
  return t(count > 1 ? 'places.map.pinWithMore' : 'places.map.pin', {
    title,
    label,
    more: count - 1,
  });
}
