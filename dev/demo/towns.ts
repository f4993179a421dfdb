import type { Address } from '@mendshift/contract/places';

export const markets = {
  chicago: {
    state: 'IL',
    stateName: 'Illinois',
    areaCode: 312,
    timeZone: 'America/Chicago',
  },
  austin: {
    state: 'TX',
    stateName: 'Texas',
    areaCode: 512,
    timeZone: 'America/Chicago',
  },
  boston: {
    state: 'MA',
    stateName: 'Massachusetts',
    areaCode: 617,
    timeZone: 'America/New_York',
  },
};
export type Market = keyof typeof markets;

const towns = {
  '60647': ['Chicago', 'chicago'],
  '60614': ['Chicago', 'chicago'],
  '60607': ['Chicago', 'chicago'],
  '60640': ['Chicago', 'chicago'],
  '60615': ['Chicago', 'chicago'],
  '60201': ['Evanston', 'chicago'],
  '60302': ['Oak Park', 'chicago'],
  '60076': ['Skokie', 'chicago'],
  '60126': ['Elmhurst', 'chicago'],
  '60540': ['Naperville', 'chicago'],
  '60115': ['DeKalb', 'chicago'],
  '78704': ['Austin', 'austin'],
  '78758': ['Austin', 'austin'],
  '78664': ['Round Rock', 'austin'],
  '02130': ['Boston', 'boston'],
  '02139': ['Cambridge', 'boston'],
  '02169': ['Quincy', 'boston'],
} as const;
export type Zip = keyof typeof towns;

export function marketOf(zip: Zip): Market {
  return towns[zip][1];
}

const streets = [
  'Larkspur Lane',
  'Foundry Row',
  'Millrace Road',
  'Tamarack Way',
  'Heron Court',
];

/** Made-up contact details, which differ by `serial`. Numbers from 555-0100 to 555-0199 are kept for fiction. */
export function contactAt(
  zip: Zip,
  serial: number,
): { address: Address; phone: string; timeZone: string } {
  const { state, areaCode, timeZone } = markets[marketOf(zip)];
  return {
    address: {
      street: `${200 + serial * 40} ${streets[serial % streets.length]}`,
      city: towns[zip][0],
      state,
      zip,
    },
    phone: `+1${areaCode}5550${100 + (serial % 100)}`,
    timeZone,
  };
}
