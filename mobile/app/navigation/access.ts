import type { User } from '@mendshift/contract/auth';
import type { Role } from '@mendshift/contract/core';
import type { ScreenParams } from '@/constants/screens';
import { tabsByRole, type TabName } from '@/constants/tabs';

export type Audience = Role | 'visitor' | 'newClinician' | 'newFacility';

interface Access {
  tabs: readonly TabName[];
  /** Screens that open over the tabs. With no tabs, the first is home. */
  stack: readonly [keyof ScreenParams, ...(keyof ScreenParams)[]];
}

const settings = ['Settings', 'NotificationSettings', 'About'] as const;
const marketplace = [
  'Timesheet',
  'FacilityPage',
  'Thread',
  ...settings,
  'NotFound',
] as const;

export const access: Record<Audience, Access> = {
  visitor: { tabs: [], stack: ['SignIn'] },
  newClinician: { tabs: [], stack: ['ProfileSetup', ...settings] },
  newFacility: { tabs: [], stack: ['FacilitySetup', ...settings] },
  clinician: {
    tabs: tabsByRole.clinician,
    stack: [
      'ShiftDetail',
      'Preferences',
      'Application',
      'Booking',
      'Review',
      'ProfileSetup',
      'Licenses',
      ...marketplace,
    ],
  },
  facility: {
    tabs: tabsByRole.facility,
    stack: [
      'PostShift',
      'Posting',
      'Applicant',
      'FacilitySetup',
      ...marketplace,
    ],
  },
  admin: {
    tabs: tabsByRole.admin,
    stack: ['Submission', 'NotificationSettings', 'About', 'NotFound'],
  },
};

export function audienceOf(user: User | null): Audience {
  if (!user) return 'visitor';
  if (user.verification !== 'draft') return user.role;
  return user.role === 'facility' ? 'newFacility' : 'newClinician';
}
