import { expect, test } from '@jest/globals';
import type { LocalMoment } from '@mendshift/contract/core';
import { placesRoutes } from '@mendshift/contract/places';
import { reviewsRoutes, type FacilityPage } from '@mendshift/contract/reviews';
import {
  timesheetsRoutes,
  type Timesheet,
  type TimesheetPage,
  type WorkedDay,
} from '@mendshift/contract/timesheets';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  anId,
  createFakeServer,
  openApp,
  recruiter,
  type FakeServer,
} from '#test';

const zone = { timeZone: 'America/Chicago', zoneLabel: 'CST' };
const day: WorkedDay = {
  ...zone,
  bookingId: anId(40),
  applicationId: anId(30),
  shiftId: anId(10),
  facilityId: anId(20),
  facilityName: 'Cedar Bend Rehab',
  clinicianName: 'Dana Whitfield',
  discipline: 'PT',
  specialty: 'orthopedics',
  date: '2027-01-29',
  startTime: '08:00',
  endTime: '16:30',
  breakMin: 30,
  hours: 8,
  hourlyRate: 68,
};
const at = (time: string): LocalMoment => ({
  ...zone,
  date: day.date,
  time,
  at: new Date(`${day.date}T${time}-06:00`).toISOString(),
});
const submitted: Timesheet = {
  id: anId(50),
  applicationId: day.applicationId,
  day,
  clockIn: at('08:00').at,
  clockOut: at('17:00').at,
  localClockIn: at('08:00'),
  localClockOut: at('17:00'),
  breakMin: 30,
  hours: 8.5,
  pay: 578,
  notes: '',
  status: 'submitted',
  reason: null,
  revision: 3,
  submittedAt: at('17:05'),
  decidedAt: null,
};
const facility: FacilityPage = {
  id: day.facilityId,
  name: day.facilityName,
  type: 'inpatient_rehab',
  city: 'Evanston',
  state: 'IL',
  lat: 42.05,
  lng: -87.69,
  timeZone: zone.timeZone,
  ratingAvg: 4,
  ratingCount: 1,
  starCounts: [0, 0, 0, 1, 0],
  verified: true,
  address: {
    street: '1200 Cedar Bend',
    city: 'Evanston',
    state: 'IL',
    zip: '60201',
  },
};
const path = `/timesheets/${day.bookingId}`;

function serverWith(page: Partial<TimesheetPage>): FakeServer {
  const server = createFakeServer();
  server.reply(timesheetsRoutes.getTimesheet, {
    day,
    timesheet: null,
    blocked: null,
    canReview: false,
    ...page,
  });
  return server;
}

test('the form starts from the schedule, and keeps what was entered when it cannot be sent', async () => {
  const server = serverWith({});
  server.reply(timesheetsRoutes.previewHours, {
    hours: 8,
    pay: 544,
    problems: {},
    readings: { clockIn: [at('08:00')], clockOut: [at('16:30')] },
  });
  server.reply(timesheetsRoutes.submitTimesheet, submitted);
  await openApp({ server, path });
  await screen.findByText('$544.00');

  fireEvent.press(screen.getByRole('radio', { name: 'Other' }));
  fireEvent.changeText(screen.getByLabelText('Minutes of break'), ' 20');
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Short lunch');
  server.isOffline = true;
  fireEvent.press(screen.getByRole('button', { name: 'Submit timesheet' }));
  await screen.findByText("You're offline");

  server.isOffline = false;
  fireEvent.press(screen.getByRole('button', { name: 'Submit timesheet' }));
  await screen.findByText('Sent to Cedar Bend Rehab');
  expect(server.requests(timesheetsRoutes.submitTimesheet)).toEqual([
    {
      body: {
        bookingId: day.bookingId,
        clockIn: '08:00',
        clockOut: '16:30',
        breakMin: 20,
        notes: 'Short lunch',
      },
    },
  ]);
});

test('a facility sees the overrun and sends the sheet back with its reason', async () => {
  const server = serverWith({
    timesheet: submitted,
    blocked: 'timesheet_waiting',
  });
  server.reply(timesheetsRoutes.rejectTimesheet, submitted);
  await openApp({ server, path, user: recruiter });
  await screen.findByText('30 min over schedule');

  fireEvent.press(screen.getByRole('button', { name: 'Reject' }));
  fireEvent.changeText(
    await screen.findByLabelText('Reason'),
    'You left at 4:30.',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Send back' }));
  await screen.findByText('Sent back to Dana Whitfield');
  expect(server.requests(timesheetsRoutes.rejectTimesheet)).toEqual([
    {
      params: { id: submitted.id },
      body: { revision: 3, reason: 'You left at 4:30.' },
    },
  ]);
});

test('a review needs its stars before it is posted', async () => {
  const server = createFakeServer();
  server.reply(reviewsRoutes.getOwnReview, {
    facility,
    review: null,
    blocked: null,
  });
  await openApp({ server, path: `/reviews/${day.applicationId}` });
  fireEvent.press(await screen.findByRole('button', { name: 'Post review' }));
  await screen.findByText('Choose from 1 to 5 stars.');

  fireEvent.press(screen.getByRole('radio', { name: /^4/ }));
  await screen.findByText('Very good');
  fireEvent.press(screen.getByRole('button', { name: 'Post review' }));
  await waitFor(() =>
    expect(server.requests(reviewsRoutes.addReview)).toMatchObject([
      { body: { stars: 4 } },
    ]),
  );
});

test("a facility's page shows its reviews, and on Android without a key draws its own map", async () => {
  const server = createFakeServer();
  server.reply(reviewsRoutes.getFacilityPage, facility);
  server.reply(reviewsRoutes.listReviews, {
    items: [
      {
        id: anId(60),
        stars: 4,
        comment: null,
        author: null,
        month: '2027-01-01',
      },
    ],
    nextCursor: null,
  });
  server.reply(placesRoutes.getMap, ({ query }) => ({
    box: query,
    land: [],
    abroad: [],
    lakes: [],
    stateLines: [],
    countyLines: [],
    towns: [],
  }));
  await openApp({
    server,
    path: `/facilities/${facility.id}`,
    user: recruiter,
  });
  await screen.findByText('Former clinician');

  fireEvent(screen.getByLabelText('Map around Cedar Bend Rehab'), 'layout', {
    nativeEvent: { layout: { width: 330, height: 180 } },
  });
  const isDrawn = Platform.OS === 'android';
  await waitFor(() =>
    expect(server.requests(placesRoutes.getMap)).toHaveLength(isDrawn ? 1 : 0),
  );
  expect(screen.UNSAFE_queryAllByProps({ pitchEnabled: false })).toHaveLength(
    isDrawn ? 0 : 1,
  );
});
