import { z } from 'zod';
import {
  defineRoute,
  disciplines,
  id,
  idParams,
  line,
  localDate,
  problem,
  refusalCode,
  someOf,
  specialties,
  verificationStatuses,
  wholeNumber,
} from '../core';
import { fileRef, maxFilesPerPerson } from '../files';
import { phone } from '../phone';
import { address, savedAddress, usState } from '../places';

export const maxLicenses = 20;

const license = z.object({
  id,
  number: z.string(),
  state: z.string(),
  /** Its last good day, in her home's zone. */
  expiry: z.string(),
  status: z.enum(verificationStatuses),
  rejectReason: z.string().nullable(),
  files: z.array(fileRef),
  /** Why it can't be removed. */
  removalBlocked: refusalCode.nullable(),
});
export type License = z.infer<typeof license>;

export const profile = z.object({
  userId: id,
  name: z.string(),
  phone: z.string(),
  discipline: z.enum(disciplines),
  specialties: z.array(z.enum(specialties)),
  yearsExp: z.number(),
  address: savedAddress.nullable(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  /** Her home's, or Eastern without one. */
  timeZone: z.string(),
  /** By state, the latest expiry first. */
  licenses: z.array(license),
  certifications: z.array(fileRef),
  verification: z.enum(verificationStatuses),
  rejectReason: z.string().nullable(),
  /** Bookings lie ahead, so the discipline can't change. */
  isDisciplineLocked: z.boolean(),
});
export type Profile = z.infer<typeof profile>;

const fileIds = z
  .array(id)
  .max(maxFilesPerPerson)
  .overwrite((ids) => [...new Set(ids)]);

const licenseBody = z.object({
  number: line(30).regex(/\d/, problem('license_number')),
  state: usState,
  expiry: localDate,
  fileIds: fileIds.min(1, problem('license_file')),
});
export type LicenseBody = z.output<typeof licenseBody>;
export type LicenseInput = z.input<typeof licenseBody>;

const profileBody = z.object({
  name: line(100),
  phone,
  discipline: z.enum(disciplines),
  specialties: someOf(specialties),
  yearsExp: wholeNumber(0, 70),
  address: address.nullish(),
  /** Needed at first. Left out later, her licenses stay as they are. */
  licenses: z
    .array(licenseBody)
    .min(1, problem('license_needed'))
    .max(maxLicenses)
    .optional(),
  /** Left out, her certifications stay as they are. */
  certificationIds: fileIds.optional(),
});
export type ProfileBody = z.output<typeof profileBody>;
export type ProfileInput = z.input<typeof profileBody>;

export const profileRoutes = {
  getProfile: defineRoute({
    method: 'GET',
    path: '/me/profile',
    summary: "The caller's profile and credentials",
    access: ['clinician'],
    reply: profile,
    reads: ['account', 'applications'],
  }),
  saveProfile: defineRoute({
    method: 'PUT',
    path: '/me/profile',
    summary:
      'Submit or edit the profile. A new name or discipline is verified again',
    access: ['clinician'],
    body: profileBody,
    reply: profile,
    changes: ['account', 'feed', 'applications'],
  }),
  addLicense: defineRoute({
    method: 'POST',
    path: '/me/licenses',
    summary: 'Submit a new, renewed or corrected license',
    access: ['clinician'],
    body: licenseBody.extend({
      /** The license that this one corrects. A verified one stays until this one is approved. */
      replaces: id.optional(),
    }),
    reply: profile,
    changes: ['account', 'feed'],
  }),
  removeLicense: defineRoute({
    method: 'DELETE',
    path: '/me/licenses/:id',
    summary: 'Remove a license that no booking depends on',
    access: ['clinician'],
    params: idParams,
    reply: profile,
    changes: ['account', 'feed', 'applications'],
  }),
  saveCertifications: defineRoute({
    method: 'PUT',
    path: '/me/certifications',
    summary: 'Set the certification files',
    access: ['clinician'],
    body: z.object({ fileIds }),
    reply: profile,
    changes: ['account'],
  }),
};
