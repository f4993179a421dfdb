import type { ComponentType } from 'react';
import type { ScreenParams, ScreenProps } from '@/constants/screens';
import { AccountsScreen } from '../admin/AccountsScreen';
import { QueueScreen } from '../admin/QueueScreen';
import { SubmissionScreen } from '../admin/SubmissionScreen';
import { SignInScreen } from '../auth/SignInScreen';
import { ApplicationScreen } from '../clinician/ApplicationScreen';
import { BookingScreen } from '../clinician/BookingScreen';
import { FindScreen } from '../clinician/FindScreen';
import { LicensesScreen } from '../clinician/LicensesScreen';
import { MyShiftsScreen } from '../clinician/MyShiftsScreen';
import { PreferencesScreen } from '../clinician/PreferencesScreen';
import { ProfileScreen } from '../clinician/ProfileScreen';
import { ProfileSetupScreen } from '../clinician/ProfileSetupScreen';
import { ReviewScreen } from '../clinician/ReviewScreen';
import { ShiftDetailScreen } from '../clinician/ShiftDetailScreen';
import { AboutScreen } from '../common/AboutScreen';
import { AlertsScreen } from '../common/AlertsScreen';
import { ChatScreen } from '../common/ChatScreen';
import { FacilityPageScreen } from '../common/FacilityPageScreen';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { NotificationSettingsScreen } from '../common/NotificationSettingsScreen';
import { SettingsScreen } from '../common/SettingsScreen';
import { ThreadScreen } from '../common/ThreadScreen';
import { TimesheetScreen } from '../common/TimesheetScreen';
import { ApplicantScreen } from '../facility/ApplicantScreen';
import { ApplicantsScreen } from '../facility/ApplicantsScreen';
import { FacilityScreen } from '../facility/FacilityScreen';
import { FacilitySetupScreen } from '../facility/FacilitySetupScreen';
import { PostShiftScreen } from '../facility/PostShiftScreen';
import { PostingScreen } from '../facility/PostingScreen';
import { ScheduleScreen } from '../facility/ScheduleScreen';

type Screens = {
  [Name in keyof ScreenParams]: ComponentType<ScreenProps<Name>>;
};

const screens: Screens = {
  About: AboutScreen,
  Accounts: AccountsScreen,
  Alerts: AlertsScreen,
  Applicant: ApplicantScreen,
  Applicants: ApplicantsScreen,
  Application: ApplicationScreen,
  Booking: BookingScreen,
  Chat: ChatScreen,
  FacilityPage: FacilityPageScreen,
  Facility: FacilityScreen,
  FacilitySetup: FacilitySetupScreen,
  Find: FindScreen,
  Licenses: LicensesScreen,
  MyShifts: MyShiftsScreen,
  NotFound: NotFoundScreen,
  NotificationSettings: NotificationSettingsScreen,
  PostShift: PostShiftScreen,
  Posting: PostingScreen,
  Preferences: PreferencesScreen,
  Profile: ProfileScreen,
  ProfileSetup: ProfileSetupScreen,
  Queue: QueueScreen,
  Review: ReviewScreen,
  Schedule: ScheduleScreen,
  Settings: SettingsScreen,
  ShiftDetail: ShiftDetailScreen,
  SignIn: SignInScreen,
  Submission: SubmissionScreen,
  Thread: ThreadScreen,
  Timesheet: TimesheetScreen,
};

/** `Screens` has already checked each component against its own parameters. */
export function screenNamed(name: keyof ScreenParams): ComponentType {
  return screens[name] as ComponentType;
}
