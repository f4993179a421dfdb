import {
  applicantRoutes,
  scheduleRoutes,
  type ApplicantProfile,
  type PostingDetail,
} from '@mendshift/contract/schedule';
import { postingRoutes, reachRoutes } from '@mendshift/contract/shifts';
import { fitting as shift } from '@/features/shifts/__tests__/fixtures';
import { anId, createFakeServer, type FakeServer } from '#test';

export const posting: PostingDetail = {
  shift,
  coverage: 'open',
  crew: [{ applicationId: anId(200), name: 'Dana Whitfield', answer: null }],
  applicantCount: 1,
  daysToCover: 0,
  arrivalNotes: 'Park in lot B.',
  hasStarted: false,
  funnel: { alerted: 64, opened: 'few', applied: 2 },
  timesheetsWaiting: 0,
  can: { edit: true, cancel: true, makeUrgent: true, repostRest: false },
};

export const maya: ApplicantProfile = {
  id: anId(201),
  status: 'applied',
  closedReason: null,
  shift,
  clinician: {
    id: anId(11),
    name: 'Maya Reyes',
    discipline: 'PT',
    specialties: ['sports', 'orthopedics'],
    yearsExp: 9,
    phone: null,
  },
  licensed: true,
  note: 'I covered this unit in November.',
  offerExpiresAt: null,
  changeUnseen: false,
  days: [],
  can: { shortlist: true, offer: true, reject: true, release: false },
  licenses: [{ state: 'TX', number: '1204417', expiry: '2028-06-30' }],
  history: [
    { status: 'applied', closedReason: null, at: '2027-02-01T15:00:00.000Z' },
  ],
};

export function serverWithPosting(): FakeServer {
  const server = createFakeServer();
  server.reply(scheduleRoutes.summarizeSchedule, {
    today: '2027-02-01',
    timeZone: shift.timeZone,
    openPlaces: 1,
    applicants: { applied: 1, shortlisted: 0, offered: 0 },
    timesheetsWaiting: 2,
    week: { filled: 11, places: 13 },
    workingDates: [shift.date],
  });
  server.reply(scheduleRoutes.listPostings, {
    items: [{ ...posting, day: null }],
    nextCursor: null,
  });
  server.reply(scheduleRoutes.listWorkingDays, { items: [], nextCursor: null });
  server.reply(scheduleRoutes.getPosting, posting);
  server.reply(applicantRoutes.listApplicants, {
    items: [maya],
    nextCursor: null,
  });
  server.reply(applicantRoutes.listPostingApplicants, {
    items: [maya],
    nextCursor: null,
  });
  server.reply(applicantRoutes.getApplicant, maya);
  server.reply(postingRoutes.postShift, shift);
  server.reply(postingRoutes.previewDays, {
    dates: [shift.date],
    paidMinutes: 480,
    clockChanges: [],
  });
  server.reply(reachRoutes.previewReach, {
    alerted: 18,
    inRange: 64,
    ifUrgent: null,
    betterStart: { startTime: '09:00', endTime: '17:30', alerted: 41 },
  });
  return server;
}
