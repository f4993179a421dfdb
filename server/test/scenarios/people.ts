import { authRoutes } from '@mendshift/contract/auth';
import {
  profileRoutes,
  type License,
  type LicenseInput,
  type ProfileInput,
} from '@mendshift/contract/clinicians';
import type { Language } from '@mendshift/contract/core';
import {
  facilityRoutes,
  type FacilityInput,
} from '@mendshift/contract/facilities';
import {
  verificationRoutes,
  type Submission,
} from '@mendshift/contract/verification';
import { Person } from '../person';
import type { World } from '../world';
import { uploadFile } from './files';

const newYork = {
  street: '10 Example Road',
  city: 'New York',
  state: 'NY',
  zip: '10001',
};

export const profileDetails = {
  name: 'Dana Whitfield',
  phone: '+12125550142',
  discipline: 'PT',
  specialties: ['orthopedics'],
  yearsExp: 8,
  address: newYork,
} satisfies ProfileInput;

export const facilityDetails = {
  name: 'Cedar Bend Rehab',
  type: 'hospital',
  phone: '+12125550100',
  address: newYork,
} satisfies FacilityInput;

interface Login {
  /** False leaves the account pending. */
  verified?: boolean;
  email?: string;
  language?: Language;
  /** The device's. */
  timeZone?: string;
}

/** An uploaded license, ready to submit. Its number is hers alone. */
export async function aLicense(
  clinician: Person,
  overrides: Partial<LicenseInput> = {},
): Promise<LicenseInput> {
  return {
    number: `070-${clinician.id.slice(0, 8)}`,
    state: 'NY',
    expiry: '2029-06-30',
    ...overrides,
    fileIds: overrides.fileIds ?? [(await uploadFile(clinician)).id],
  };
}

/** The one that she holds in a state, or the latest of them. */
export async function licenseIn(
  clinician: Person,
  state: string,
): Promise<License> {
  const { licenses } = await clinician.call(profileRoutes.getProfile);
  const license = licenses.find((held) => held.state === state);
  if (!license) throw new Error(`No ${state} license`);
  return license;
}

/** Has a verifier open someone's account and decide on it. */
export async function decideOn(
  person: Person,
  action: 'approve' | 'reject' | 'revoke',
  reason = '',
): Promise<Submission> {
  const verifier = await person.world.signIn('admin', {
    email: 'verifier@example.test',
  });
  // So that later submissions send nothing that a test would have to expect.
  if (verifier.user.emailOn)
    await verifier.call(authRoutes.updateMe, { body: { emailOn: false } });
  const params = { userId: person.id };
  const { revision } = await verifier.call(verificationRoutes.getSubmission, {
    params,
  });
  return verifier.call(verificationRoutes[action], {
    params,
    body: { revision, reason },
  });
}

async function finishSetup(person: Person, verified: boolean): Promise<Person> {
  if (verified) {
    await decideOn(person, 'approve');
    // Tests of other things start from empty inboxes and mailboxes.
    await person.world.db
      .deleteFrom('events')
      .where('refId', '=', person.id)
      .execute();
  }
  return new Person(
    person.world,
    person.token,
    await person.call(authRoutes.getMe),
  );
}

/** A verified PT in New York, licensed in the state where she lives. */
export async function aClinician(
  world: World,
  {
    verified = true,
    email,
    language,
    timeZone,
    licenses = [{}],
    ...overrides
  }: Login &
    Partial<Omit<ProfileInput, 'licenses'>> & {
      licenses?: Partial<LicenseInput>[];
    } = {},
): Promise<Person> {
  const person = await world.signIn('clinician', { email, language, timeZone });
  const details = { ...profileDetails, ...overrides };
  const state = details.address?.state ?? 'NY';
  await person.call(profileRoutes.saveProfile, {
    body: {
      ...details,
      licenses: await Promise.all(
        licenses.map((license) => aLicense(person, { state, ...license })),
      ),
    },
  });
  return finishSetup(person, verified);
}

/** A verified hospital in New York. */
export async function aFacility(
  world: World,
  {
    verified = true,
    email,
    language,
    timeZone,
    ...overrides
  }: Login & Partial<Omit<FacilityInput, 'timeZone'>> = {},
): Promise<Person> {
  const person = await world.signIn('facility', { email, language, timeZone });
  await person.call(facilityRoutes.saveFacility, {
    body: { ...facilityDetails, ...overrides },
  });
  return finishSetup(person, verified);
}
