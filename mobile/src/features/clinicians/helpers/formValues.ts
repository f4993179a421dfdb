import {
  profileRoutes,
  type License,
  type LicenseInput,
  type Profile,
  type ProfileInput,
} from '@mendshift/contract/clinicians';
import type { Format } from '@mendshift/contract/format';
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';

export const blankAddress = { street: '', city: '', state: '', zip: '' };

export const blankLicense: LicenseInput = {
  number: '',
  state: '',
  expiry: '',
  fileIds: [],
};

/** An address left wholly blank means no home. */
export const profileSchema = z
  .custom<ProfileInput>()
  .transform((values): ProfileInput => {
    const hasHome = Object.values(values.address ?? blankAddress).some((part) =>
      part.trim(),
    );
    return hasHome ? values : { ...values, address: null };
  })
  .pipe(profileRoutes.saveProfile.body);

export function licenseValues({
  number,
  state,
  expiry,
  files,
}: License): LicenseInput {
  return { number, state, expiry, fileIds: files.map(({ id }) => id) };
}

/** The form holds licenses and certifications only when they are submitted with it: at first, and after a rejection. */
export function profileValues(
  profile: Profile | undefined,
  format: Format,
): DefaultValues<ProfileInput> {
  if (!profile)
    return {
      name: '',
      phone: '',
      specialties: [],
      yearsExp: '',
      address: blankAddress,
      licenses: [blankLicense],
      certificationIds: [],
    };

  const { name, discipline, specialties, yearsExp } = profile;
  const details = {
    name,
    discipline,
    specialties,
    yearsExp,
    phone: format.phone(profile.phone),
    address: profile.address ?? blankAddress,
  };
  if (profile.verification !== 'rejected') return details;

  const current = profile.licenses.filter(({ status }) => status !== 'expired');
  return {
    ...details,
    licenses: current.length > 0 ? current.map(licenseValues) : [blankLicense],
    certificationIds: profile.certifications.map(({ id }) => id),
  };
}
