import type { Address, ZipArea } from '@mendshift/contract/places';
import { invalid } from '#platform/http/refusal';
import { findZipArea } from './zip-areas';

/** The center and zone of an address's ZIP code. Problems are reported on the request's `address` field. */
export async function geocode({
  zip,
  state,
}: Pick<Address, 'zip' | 'state'>): Promise<
  Pick<ZipArea, 'lat' | 'lng' | 'timeZone'>
> {
  const area = await findZipArea(zip);
  if (!area) throw invalid({ 'address.zip': { code: 'zip_unknown' } });
  if (area.state !== state)
    throw invalid({
      'address.zip': {
        code: 'zip_state',
        values: { zip, city: area.city, state: area.state },
      },
    });
  return { lat: area.lat, lng: area.lng, timeZone: area.timeZone };
}
