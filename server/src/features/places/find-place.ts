import {
  findState,
  foldName,
  zip,
  type Place,
} from '@mendshift/contract/places';
import { lazy } from './lazy';
import { allTowns } from './towns';
import { findZipArea, olderPostalData } from './zip-areas';

/** "St. Louis", "saint louis" and "ST LOUIS" share a key. */
function cityKey(name: string): string {
  return foldName(
    name
      .replace(/\bsaint\b/gi, 'st')
      .replace(/\bfort\b/gi, 'ft')
      .replace(/\bmount\b/gi, 'mt'),
  );
}

const nicknames = new Map([
  ['nyc', 'New York, NY'],
  ['newyorkcity', 'New York, NY'],
  ['la', 'Los Angeles, CA'],
  ['sf', 'San Francisco, CA'],
  ['dc', 'Washington, DC'],
  ['philly', 'Philadelphia, PA'],
]);

/** Each name's places, one a state: towns from largest to smallest, then those that only the post office names. */
const placesByName = lazy(async () => {
  const towns = (await allTowns()).map(({ name, state = '', lat, lng }) => ({
    city: name,
    state,
    lat,
    lng,
  }));
  const postOffices = Object.values((await olderPostalData()).codes).map(
    ({ city, state, latitude, longitude }) => ({
      city,
      state,
      lat: latitude,
      lng: longitude,
    }),
  );
  const index = new Map<string, Place[]>();
  for (const place of [...towns, ...postOffices]) {
    const key = cityKey(place.city);
    const namesakes = index.get(key) ?? [];
    if (
      findState(place.state) &&
      !namesakes.some(({ state }) => state === place.state)
    )
      index.set(key, [...namesakes, place]);
  }
  return index;
});

const longestStateName = 'District of Columbia'.split(' ').length;

async function findCity(text: string): Promise<Place | undefined> {
  const index = await placesByName();
  const whole = index.get(cityKey(text));
  if (whole) return whole[0];
  const words = text.split(/[\s,]+/).filter(Boolean);
  for (let count = longestStateName; count > 0; count--) {
    const state = findState(words.slice(-count).join(' '));
    const place = index
      .get(cityKey(words.slice(0, -count).join(' ')))
      ?.find((namesake) => namesake.state === state);
    if (place) return place;
  }
  return undefined;
}

/** The place meant by `60611`, `Chicago, IL 60611`, `st louis` or `Portland Maine`. A name alone means the largest town that has it. */
export async function findPlace(typed: string): Promise<Place | undefined> {
  const text = typed
    .trim()
    .replace(/\b(usa?|united states)$/i, '')
    .replace(/, *$/, '');
  const endingZip = zip.safeParse(/\b\d{5}[\d\s–-]*$/.exec(text)?.[0]);
  return endingZip.success
    ? findZipArea(endingZip.data)
    : findCity(nicknames.get(foldName(text)) ?? text);
}
