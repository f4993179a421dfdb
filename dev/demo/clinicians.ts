import type { LicenseInput } from '@mendshift/contract/clinicians';
import {
  shiftTypes,
  type Discipline,
  type Language,
  type Specialty,
} from '@mendshift/contract/core';
import { createFormat } from '@mendshift/contract/format';
import { sharedTexts } from '@mendshift/contract/locales';
import { preferencesRoutes } from '@mendshift/contract/preferences';
import type { Person } from '../../server/test/person';
import { uploadFile } from '../../server/test/scenarios/files';
import { aClinician } from '../../server/test/scenarios/people';
import type { World } from '../../server/test/world';
import { drawLicense } from './license-document';
import { contactAt, marketOf, markets, type Zip } from './towns';

const weekdays = [1, 2, 3, 4, 5];
const weeks = {
  days: [{ days: weekdays, hourFrom: '08:00', hourTo: '17:00' }],
  long: [{ days: weekdays, hourFrom: '07:00', hourTo: '19:00' }],
  weekends: [{ days: [0, 5, 6], hourFrom: '07:00', hourTo: '19:00' }],
};

export interface DemoClinician {
  name: string;
  discipline: Discipline;
  specialties: Specialty[];
  zip: Zip;
  week: keyof typeof weeks;
  language?: Language;
}

function clinician(
  name: string,
  discipline: Discipline,
  zip: Zip,
  week: DemoClinician['week'],
  ...specialties: Specialty[]
): DemoClinician {
  return { name, discipline, zip, week, specialties };
}

/** By the first part of the login. */
export const clinicians = {
  dana: clinician(
    'Dana Whitfield',
    'PT',
    '60647',
    'days',
    'orthopedics',
    'geriatrics',
    'neurology',
  ),
  maya: clinician('Maya Reyes', 'PT', '60614', 'days', 'orthopedics'),
  jon: clinician('Jon Tran', 'PT', '60640', 'long', 'sports', 'orthopedics'),
  lena: clinician('Lena Brooks', 'PT', '60302', 'days', 'geriatrics'),
  priya: clinician(
    'Priya Raman',
    'PT',
    '60615',
    'long',
    'neurology',
    'vestibular',
  ),
  owen: clinician('Owen Castellano', 'PT', '60076', 'days', 'acute_care'),
  tess: clinician('Tess Nakamura', 'PT', '60607', 'days', 'pelvic_health'),
  idris: clinician('Idris Bell', 'PT', '60126', 'weekends', 'cardiopulmonary'),
  marcus: clinician('Marcus Hale', 'PTA', '60615', 'long', 'geriatrics'),
  sofia: clinician('Sofia Lindqvist', 'OT', '60640', 'days', 'hand_therapy'),
  renee: clinician('Renée Fontaine', 'COTA', '60302', 'long', 'geriatrics'),
  amara: clinician(
    'Amara Okafor',
    'SLP',
    '60201',
    'days',
    'dysphagia',
    'voice',
  ),
  lucia: {
    ...clinician(
      'Lucía Herrera',
      'OT',
      '78704',
      'days',
      'pediatrics',
      'hand_therapy',
    ),
    language: 'es',
  },
  wade: clinician('Wade Pruitt', 'PT', '78664', 'long', 'sports'),
  nora: clinician('Nora Quill', 'SLP', '02130', 'days', 'cognition'),
  felix: clinician('Felix Amado', 'PT', '02139', 'long', 'acute_care'),
} satisfies Record<string, DemoClinician>;

export const newcomers = {
  noah: clinician(
    'Noah Lindgren',
    'PT',
    '60640',
    'days',
    'orthopedics',
    'sports',
  ),
  imani: clinician('Imani Carver', 'COTA', '60615', 'long', 'mental_health'),
  theo: clinician('Theo Marsh', 'PT', '60076', 'days', 'home_health'),
};

interface Printed {
  expiry: string;
  number?: string;
}

export function licenseNumberOf({ name }: DemoClinician): string {
  return `070.0${[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) * 23}`;
}

/** Uploads a specimen that says what the license says. */
export async function uploadLicense(
  person: Person,
  holder: DemoClinician,
  { expiry, number = licenseNumberOf(holder) }: Printed,
): Promise<LicenseInput> {
  const { state, stateName } = markets[marketOf(holder.zip)];
  const profession = sharedTexts.en.disciplines[holder.discipline];
  const content = await drawLicense({
    stateName,
    holder: holder.name,
    profession,
    number,
    expiry: createFormat('en').date(expiry),
  });
  const file = await uploadFile(person, {
    name: `${stateName} ${holder.discipline} license.pdf`,
    content,
  });
  return { number, state, expiry, fileIds: [file.id] };
}

export async function addClinician(
  world: World,
  login: string,
  details: DemoClinician,
  license: Printed,
  verified = true,
): Promise<Person> {
  const { zip, week, ...profile } = details;
  const account = {
    email: `${login}@example.test`,
    ...profile,
    ...contactAt(zip, profile.name.length * 3 + login.length),
  };
  const licenses = [
    await uploadLicense(
      await world.signIn('clinician', account),
      details,
      license,
    ),
  ];
  const person = await aClinician(world, {
    ...account,
    licenses,
    verified,
    yearsExp: profile.name.length - login.length,
  });
  await person.call(preferencesRoutes.savePreferences, {
    body: { windows: weeks[week], maxMiles: 50, shiftTypes: [...shiftTypes] },
  });
  return person;
}
