import type { Role, ScreenName } from '@mendshift/contract/core';
import type { IconName } from '@/components/ui/Icon';

/** Each role's tabs. The first is its home. */
export const tabsByRole = {
  clinician: ['Find', 'MyShifts', 'Chat', 'Alerts', 'Profile'],
  facility: ['Schedule', 'Applicants', 'Chat', 'Alerts', 'Facility'],
  admin: ['Queue', 'Accounts', 'Alerts', 'Settings'],
} as const satisfies Record<Role, ScreenName[]>;

export type TabName = (typeof tabsByRole)[Role][number];

export const tabIcons: Record<TabName, IconName> = {
  Find: 'search',
  MyShifts: 'calendar',
  Chat: 'message-circle',
  Alerts: 'bell',
  Profile: 'user',
  Schedule: 'calendar',
  Applicants: 'users',
  Facility: 'home',
  Queue: 'inbox',
  Accounts: 'users',
  Settings: 'settings',
};

export function isTabOf(role: Role, name: string): name is TabName {
  return tabsByRole[role].some((tab) => tab === name);
}
