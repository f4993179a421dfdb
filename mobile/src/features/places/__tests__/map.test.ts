import { expect, test } from '@jest/globals';
import { mapBox } from '@mendshift/contract/places';
import { placeLabels } from '../helpers/labels';
import { firstView, groupPins, type MapPin } from '../helpers/pins';
import { boxAround, toPixel } from '../helpers/viewport';

const phone = { width: 390, height: 600 };
const chicago = { lat: 41.85, lng: -87.65 };
const pinAt = (
  id: string,
  lat: number,
  lng: number,
  count?: number,
): MapPin => ({ id, lat, lng, count, label: '$68', title: id });
const view = firstView({ pins: [], home: chicago, radiusMiles: 25 }, phone);

test('the first view just holds her radius', () => {
  // A degree of longitude is 51.5 miles at this latitude.
  const eastEdge = toPixel(view, { ...chicago, lng: chicago.lng + 25 / 51.5 });
  expect(eastEdge.y).toBeCloseTo(300);
  expect(eastEdge.x).toBeGreaterThan(340);
  expect(eastEdge.x).toBeLessThan(390);
});

test('pins that huddle near home are shown apart, however far she would travel', () => {
  const pins = [pinAt('north', 41.98, -87.66), pinAt('west', 41.85, -87.8)];
  const close = firstView({ pins, home: chicago, radiusMiles: 150 }, phone);
  const groups = groupPins(pins, close);
  expect(groups).toHaveLength(2);
  expect(Math.min(...groups.flatMap(({ x, y }) => [x, y]))).toBeGreaterThan(20);
});

test('with no radius, it holds every pin', () => {
  const pins = [pinAt('Austin', 30.27, -97.74), pinAt('Boston', 42.36, -71.06)];
  const wide = firstView({ pins, home: chicago }, phone);
  const margins = pins
    .map((pin) => toPixel(wide, pin))
    .flatMap(({ x, y }) => [x, y, phone.width - x, phone.height - y]);
  expect(Math.min(...margins)).toBeGreaterThan(20);
});

test('overlapping pins join under the first, and part when zoomed in', () => {
  const pins = [
    pinAt('a', 41.9, -87.62, 2),
    pinAt('same ZIP', 41.9, -87.62),
    pinAt('near', 41.9, -87.72),
    pinAt('far', 41.6, -88),
  ];
  expect(groupPins(pins, view)).toMatchObject([
    { ids: ['a', 'same ZIP', 'near'], count: 4 },
    { ids: ['far'], count: 1 },
  ]);
  expect(groupPins(pins, { ...view, zoom: 11 }).map(({ ids }) => ids)).toEqual([
    ['a', 'same ZIP'],
    ['near'],
    ['far'],
  ]);
});

test("a pin pushes a city's name aside and hides a village's", () => {
  const towns = [
    { ...chicago, name: 'Chicago', population: 2_700_000 },
    { ...chicago, name: 'Village', population: 2000 },
  ];
  const pin = toPixel(view, chicago);
  const labels = placeLabels(
    towns,
    view,
    groupPins([pinAt('a', chicago.lat, chicago.lng)], view),
  );
  expect(labels.map(({ town }) => town.name)).toEqual(['Chicago']);
  expect(labels[0]?.y).toBeGreaterThan(pin.y + 20);
});

test('any view asks for a box that the server accepts', () => {
  for (const lng of [-190, -87.65, 0, 190])
    for (const zoom of [4, 7.25, 11])
      expect(
        mapBox.safeParse(
          boxAround({
            width: 4000,
            height: 3000,
            center: { lat: 70, lng },
            zoom,
          }),
        ).error,
      ).toBeUndefined();
});
