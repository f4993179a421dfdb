import {
  preferencesRoutes,
  type Preferences,
} from '@mendshift/contract/preferences';
import {
  feedRoutes,
  type FeedSummary,
  type ShiftDetail,
} from '@mendshift/contract/shifts';
import { anId, createFakeServer, type FakeServer } from '#test';

export const fitting: ShiftDetail = {
  id: anId(100),
  type: 'per_diem',
  disciplines: ['PT'],
  specialty: 'orthopedics',
  start: '2027-02-09T14:00:00.000Z',
  end: '2027-02-09T22:30:00.000Z',
  date: '2027-02-09',
  endDate: '2027-02-09',
  dates: ['2027-02-09'],
  weekdays: [2],
  startTime: '08:00',
  endTime: '16:30',
  timeZone: 'America/Chicago',
  zoneLabel: 'CST',
  dayCount: 1,
  hourlyRate: 68,
  salaryMin: null,
  salaryMax: null,
  estimatedTotal: 544,
  facilityId: anId(20),
  facility: {
    id: anId(20),
    name: 'Cedar Bend Rehab',
    type: 'inpatient_rehab',
    city: 'Austin',
    state: 'TX',
    lat: 30.39,
    lng: -97.71,
    timeZone: 'America/Chicago',
    ratingAvg: 4.8,
    ratingCount: 23,
  },
  address: {
    street: '1200 Example Road',
    city: 'Austin',
    state: 'TX',
    zip: '78758',
  },
  breakMinutes: 30,
  paidMinutes: 480,
  headcount: 2,
  filled: 1,
  urgent: false,
  description: 'Post-surgical caseload of nine patients.',
  requirements: ['Current BLS card'],
  status: 'open',
  revision: 1,
  updatedAt: '2027-02-01T15:00:00.000Z',
  distanceMiles: 4.2,
  maxMiles: 50,
  match: {
    score: 0.97,
    fit: 1,
    matches: true,
    points: { total: 97, availability: 50, distance: 28, rating: 19 },
    reasons: [],
  },
  saved: false,
  application: null,
  license: 'covers',
  blocked: { apply: null, message: 'apply_to_message' },
};

const nearMiss: ShiftDetail = {
  ...fitting,
  id: anId(101),
  specialty: 'acute_care',
  endTime: '17:30',
  match: {
    ...fitting.match,
    fit: 0.95,
    matches: false,
    reasons: [{ code: 'ends_late', minutes: 30 }],
  },
};

export const preferences: Preferences = {
  windows: [{ days: [1, 2, 3, 4, 5], hourFrom: '08:00', hourTo: '17:00' }],
  maxMiles: 50,
  shiftTypes: ['per_diem', 'short_term'],
  timeOff: [],
};

export const summary: FeedSummary = {
  total: 2,
  fits: 1,
  today: '2027-02-01',
  fitDates: [fitting.date],
  origin: { kind: 'home', lat: 30.35, lng: -97.75, name: null },
  hasHome: true,
  hasWindows: true,
};

export function serverWithFeed(): FakeServer {
  const server = createFakeServer();
  server.reply(preferencesRoutes.getPreferences, preferences);
  server.reply(preferencesRoutes.savePreferences, preferences);
  server.reply(feedRoutes.listFeed, {
    items: [fitting, nearMiss],
    nextCursor: null,
  });
  server.reply(feedRoutes.summarizeFeed, summary);
  server.reply(feedRoutes.countFeed, { total: 2 });
  server.reply(feedRoutes.listSuggestions, { items: [] });
  server.reply(feedRoutes.previewFits, { fits: 12, hasHome: true });
  server.reply(feedRoutes.getShift, fitting);
  return server;
}
