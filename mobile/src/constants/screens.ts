import type {
  NavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';

/** Parameters from an address's query. Anybody can type one, so a screen checks the value before use. */
type Query<Name extends string> = Partial<Record<Name, string>>;

type ListQuery = Query<'segment' | 'date' | 'selected'>;

export type ScreenParams = {
  SignIn: Query<'next'> | undefined;
  Find: ListQuery | undefined;
  ShiftDetail: { shiftId: string } & Query<'from'>;
  Preferences: undefined;
  MyShifts: ListQuery | undefined;
  Application: { applicationId: string } & Query<'answer'>;
  Booking: { bookingId: string } & Query<'answer'>;
  Timesheet: { bookingId: string };
  Review: { applicationId: string };
  Profile: undefined;
  ProfileSetup: undefined;
  Licenses: Query<'renew'> | undefined;
  Schedule: ListQuery | undefined;
  PostShift: Query<'edit' | 'copy' | 'date'> | undefined;
  Posting: { shiftId: string } & ListQuery;
  Applicants: ListQuery | undefined;
  Applicant: { applicationId: string };
  Facility: undefined;
  FacilitySetup: undefined;
  FacilityPage: { facilityId: string } & Query<'segment'>;
  Queue: ListQuery | undefined;
  Submission: { userId: string };
  Accounts: ListQuery | undefined;
  Chat: Query<'selected'> | undefined;
  Thread: { threadId: string };
  Alerts: ListQuery | undefined;
  Settings: undefined;
  NotificationSettings: undefined;
  About: undefined;
  NotFound: undefined;
};

export type RootParams = ScreenParams & {
  Tabs: NavigatorScreenParams<ScreenParams> | undefined;
};

/** A screen reads and sets its own parameters here, and reaches other screens through `useGo`. */
export interface ScreenProps<Name extends keyof ScreenParams> {
  route: RouteProp<RootParams, Name>;
  navigation: Pick<NavigationProp<RootParams, Name>, 'setParams'>;
}
