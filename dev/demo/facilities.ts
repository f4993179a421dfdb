import type { FacilityType } from '@mendshift/contract/core';
import type { Person } from '../../server/test/person';
import { aFacility } from '../../server/test/scenarios/people';
import type { World } from '../../server/test/world';
import { contactAt, type Zip } from './towns';

export interface DemoFacility {
  name: string;
  type: FacilityType;
  zip: Zip;
  /** One review is left for each. */
  stars: number[];
}

/** By the first part of the login. */
export const facilities = {
  cedar: {
    name: 'Cedar Bend Rehab',
    type: 'inpatient_rehab',
    zip: '60607',
    stars: [5, 5, 4, 5, 5],
  },
  juniper: {
    name: 'Juniper House',
    type: 'skilled_nursing',
    zip: '60201',
    stars: [4, 5, 4],
  },
  lantern: {
    name: 'Lantern Hill Medical',
    type: 'hospital',
    zip: '60126',
    stars: [],
  },
  pecan: {
    name: 'Pecan Hollow Care',
    type: 'assisted_living',
    zip: '60302',
    stars: [4, 3, 5],
  },
  stride: {
    name: 'Stridewell Sports Therapy',
    type: 'outpatient_clinic',
    zip: '60614',
    stars: [5, 4],
  },
  kestrel: {
    name: 'Kestrel Park Day School',
    type: 'school',
    zip: '60076',
    stars: [5],
  },
  prairie: {
    name: 'Prairie Lark Home Health',
    type: 'home_health_agency',
    zip: '60540',
    stars: [3, 4],
  },
  tallgrass: {
    name: 'Tallgrass County Community Hospital',
    type: 'hospital',
    zip: '60115',
    stars: [4],
  },
  bluebonnet: {
    name: 'Bluestem Creek Rehab',
    type: 'inpatient_rehab',
    zip: '78758',
    stars: [5, 4],
  },
  mesquite: {
    name: 'Mesquite Bend Living',
    type: 'skilled_nursing',
    zip: '78664',
    stars: [4],
  },
  harbor: {
    name: 'Harborlight Hospital',
    type: 'hospital',
    zip: '02169',
    stars: [4, 5],
  },
  alder: {
    name: 'Alder Row Therapy',
    type: 'outpatient_clinic',
    zip: '02139',
    stars: [],
  },
} satisfies Record<string, DemoFacility>;

export function addFacility(
  world: World,
  login: string,
  { name, type, zip }: Omit<DemoFacility, 'stars'>,
  verified = true,
): Promise<Person> {
  return aFacility(world, {
    email: `${login}@example.test`,
    name,
    type,
    verified,
    ...contactAt(zip, name.length),
  });
}
