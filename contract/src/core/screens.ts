import { fillPath } from './route';

/** Each screen's address. The app routes by these, and notifications link to them. */
export const screenPaths = {
  SignIn: '/sign-in',
  Find: '/find',
  ShiftDetail: '/shifts/:shiftId',
  Preferences: '/preferences',
  MyShifts: '/my-shifts',
  Application: '/applications/:applicationId',
  Booking: '/bookings/:bookingId',
  Timesheet: '/timesheets/:bookingId',
  Review: '/reviews/:applicationId',
  Profile: '/profile',
  ProfileSetup: '/profile/edit',
  Licenses: '/licenses',
  Schedule: '/schedule',
  PostShift: '/post',
  Posting: '/postings/:shiftId',
  Applicants: '/applicants',
  Applicant: '/applicants/:applicationId',
  Facility: '/facility',
  FacilitySetup: '/facility/edit',
  FacilityPage: '/facilities/:facilityId',
  Queue: '/queue',
  Submission: '/queue/:userId',
  Accounts: '/accounts',
  Chat: '/chat',
  Thread: '/chat/:threadId',
  Alerts: '/alerts',
  Settings: '/settings',
  NotificationSettings: '/settings/notifications',
  About: '/about',
} as const;

export type ScreenName = keyof typeof screenPaths;

type PathParams<Path> = Path extends `${string}:${infer Name}`
  ? [params: Record<Name, string>]
  : [];

export function linkTo<Name extends ScreenName>(
  screen: Name,
  ...[params]: PathParams<(typeof screenPaths)[Name]>
): string {
  return fillPath(screenPaths[screen], params);
}
