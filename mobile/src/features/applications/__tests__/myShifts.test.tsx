import { expect, jest, test } from '@jest/globals';
import {
  applicationRoutes,
  bookingRoutes,
  myShiftsRoutes,
  type Booking,
  type MyApplication,
} from '@mendshift/contract/applications';
import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { anId, createFakeServer, openApp } from '#test';
import { fitting as shift } from '@/features/shifts/__tests__/fixtures';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

const eightAm = {
  time: '08:00',
  timeZone: shift.timeZone,
  zoneLabel: shift.zoneLabel,
};
const offer = {
  expires: { ...eightAm, date: '2027-02-02', at: '2027-02-02T14:00:00Z' },
  isFirstToAccept: true,
  hasNewTerms: false,
  overlaps: [],
  blocked: null,
};

const offered: MyApplication = {
  id: anId(300),
  shiftId: shift.id,
  clinicianId: anId(1),
  shift,
  status: 'offered',
  closedReason: null,
  note: null,
  offer,
  offerExpiresAt: offer.expires.at,
  updatedAt: shift.updatedAt,
  distanceMiles: 4.2,
  licensed: true,
  timesheet: null,
};

const booking: Booking = {
  ...shift,
  shift,
  id: anId(400),
  applicationId: anId(301),
  phase: 'upcoming',
  closedReason: null,
  pay: 544,
  answer: null,
  lateMinutes: null,
  awaitsAnswer: true,
  timesheet: 'not_due',
  can: { confirm: true, reportLate: true, callOut: true },
  facilityPhone: '+15125550100',
  arrivalNotes: 'Park in lot B.',
  reminders: [{ ...eightAm, date: '2027-02-08', at: '2027-02-08T14:00:00Z' }],
  daysCancelled: 0,
  canReview: false,
};

function serverWith(offers: MyApplication[], bookings: Booking[] = []) {
  const server = createFakeServer();
  const none = { hours: 0, pay: 0, approvedPay: 0 };
  const counts = {
    saved: 0,
    applied: offers.length,
    upcoming: bookings.length,
    completed: 0,
    fullTime: 0,
  };
  server.reply(myShiftsRoutes.summarizeMyShifts, {
    counts,
    offers,
    week: none,
    month: none,
  });
  server.reply(myShiftsRoutes.listMyBookings, {
    items: bookings,
    nextCursor: null,
  });
  return server;
}

test('an offer counts down, and is accepted at the revision shown, with a buzz', async () => {
  const server = serverWith([offered]);
  server.reply(applicationRoutes.accept, { ...offered, status: 'accepted' });
  await openApp({ server, path: '/my-shifts' });
  expect(
    await screen.findByText('First to accept · expires in 18 h'),
  ).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Accept' }));

  await screen.findByText('Offer accepted');
  expect(server.requests(applicationRoutes.accept)).toMatchObject([
    { body: { revision: 1 } },
  ]);
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('an offer that her license does not cover says why it cannot be accepted', async () => {
  await openApp({
    server: serverWith([
      { ...offered, offer: { ...offer, blocked: 'license_not_covering' } },
    ]),
    path: '/my-shifts',
  });

  expect(
    await screen.findByText(/you need a verified license/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

test('an upcoming card gives its reminders, and opens the day to be confirmed', async () => {
  const server = serverWith([], [booking]);
  server.reply(bookingRoutes.getBooking, booking);
  server.reply(bookingRoutes.answer, booking);
  await openApp({ server, path: '/my-shifts' });
  fireEvent.press(await screen.findByText('Reminder: Mon 8:00 AM CST'));
  expect(await screen.findByText('(512) 555-0100')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: "I'll be there" }));

  await screen.findByText('The facility has been told');
  expect(server.requests(bookingRoutes.answer)).toMatchObject([
    { body: { answer: 'confirmed' } },
  ]);
});
