import type { User } from '@mendshift/contract/auth';

/** A well-formed id that is easy to tell from its neighbors. */
export function anId(serial: number): string {
  return `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
}

export const clinician: User = {
  id: anId(1),
  role: 'clinician',
  email: 'dana@example.test',
  phone: '+13125550142',
  name: 'Dana Whitfield',
  language: 'en',
  timeZone: 'America/Los_Angeles',
  emailOn: true,
  pushOn: true,
  verification: 'verified',
  rejectReason: null,
  facilityId: null,
  createdAt: '2027-01-04T15:00:00.000Z',
};

export const recruiter: User = {
  ...clinician,
  id: anId(2),
  role: 'facility',
  email: 'staffing@example.test',
  name: 'Cedar Bend Rehab',
  facilityId: anId(20),
};

export const verifier: User = {
  ...clinician,
  id: anId(3),
  role: 'admin',
  email: 'verifier@example.test',
  name: null,
  phone: null,
};
