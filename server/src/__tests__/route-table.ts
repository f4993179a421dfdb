import { features } from '#features/index';
import { facilityDetails, profileDetails } from '#test/scenarios/people';
import { contract, fullTime } from '#test/scenarios/postings';
import type { Scene } from './scene';

// What a stranger, another clinician, another facility and an admin get. Any success is 200.
const anyone = [200, 200, 200, 200];
const members = [401, 200, 200, 200];
const bothSides = [401, 200, 200, 403];
const clinicians = [401, 200, 403, 403];
const facilities = [401, 403, 200, 403];
const admins = [401, 403, 403, 200];
const hers = [401, 404, 403, 403];
const its = [401, 403, 404, 403];
const theirs = [401, 404, 404, 403];

type Row = [
  answers: number[],
  input?: { params?: object; query?: object; body?: object },
];

const served = new Map(
  features.flatMap(({ routes = [] }) =>
    routes.map(({ route }) => [`${route.method} ${route.path}`, route]),
  ),
);
export const servedNames = [...served.keys()];

/** Every route, with a sound request about the scene's records. Those that end something come last. */
export function routeTable(scene: Scene) {
  const {
    shift,
    applied,
    offered,
    booking,
    worked,
    hours,
    timesheet,
    thread,
    license,
    notification,
  } = scene;
  const on = ({ id }: { id: string }, body?: object) => ({
    params: { id },
    body,
  });
  const [accepted, facility, file] = [
    { id: booking.applicationId },
    { id: shift.facilityId },
    license.files[0],
  ];
  const paged = (query = {}) => ({
    query: { limit: 1, cursor: undefined, ...query },
  });
  const reason = { reason: 'A reason' };
  const dates = { from: '2027-02-01', to: '2027-02-14' };
  const search = {
    lat: 40.7,
    lng: -74,
    q: 'cedar',
    facilityId: facility.id,
    specialty: 'orthopedics',
    type: 'per_diem',
    maxMiles: 50,
    minRating: undefined,
    ...dates,
  };
  const week = {
    windows: [{ days: [1], hourFrom: '08:00', hourTo: '17:00' }],
    maxMiles: 50,
    shiftTypes: ['per_diem'],
    timeOff: [{ from: '2027-06-01', to: '2027-06-04' }],
  };
  const posting = { ...contract, requirements: ['BLS'], arrivalNotes: 'Lot B' };
  const herLicense = {
    number: '070-1',
    state: 'NJ',
    expiry: '2029-06-30',
    fileIds: [file.id],
  };
  const decision = {
    params: { userId: scene.newcomer.id },
    body: { revision: 1_000, ...reason },
  };
  const unsubscribing = {
    params: { token: shift.id },
    query: { topic: 'chat' },
  };

  // prettier-ignore
  const rows: Record<string, Row> = {
    'POST /auth/code': [anyone, { body: { email: 'pat@example.test', role: 'clinician' } }],
    'POST /auth/verify': [[400, 400, 400, 400], { body: { email: 'sam@example.test', code: '123456', timeZone: 'America/Denver' } }],
    'GET /me': [members],
    'PATCH /me': [members, { body: { language: 'en', timeZone: 'America/Denver', emailOn: true, pushOn: true } }],
    'GET /me/export': [members],
    'GET /me/deletion': [members],
    'GET /places/zips/:zip': [members, { params: { zip: '10001' } }],
    'GET /places/map': [members, { query: { west: -75, south: 40, east: -73, north: 41 } }],

    'POST /files': [[401, 400, 403, 403], { body: {} }],
    'GET /files/:id': [[401, 404, 404, 200], on(file)],
    'GET /me/profile': [clinicians],
    'GET /me/facility': [facilities],
    'GET /verifications': [admins, paged({ role: 'clinician' })],
    'GET /verifications/counts': [admins],
    'GET /verifications/accounts': [admins, paged({ role: 'clinician', search: 'dana' })],
    'GET /verifications/:userId': [admins, { params: decision.params }],
    'POST /verifications/:userId/approve': [[401, 403, 403, 409], decision],
    'POST /verifications/:userId/reject': [[401, 403, 403, 409], decision],
    'POST /verifications/:userId/revoke': [[401, 403, 403, 409], decision],

    'GET /shifts': [clinicians, paged({ ...search, sort: 'match' })],
    'GET /shifts/summary': [clinicians, { query: search }],
    'GET /shifts/count': [clinicians, { query: search }],
    'GET /shifts/pins': [clinicians, { query: search }],
    'GET /shifts/suggestions': [clinicians],
    'GET /shifts/:id': [[401, 200, 404, 403], { ...on(shift), query: { lat: 40.7, lng: -74 } }],
    'PUT /shifts/:id/saved': [clinicians, on(shift)],
    'GET /me/saved-shifts': [clinicians, paged()],
    'DELETE /shifts/:id/saved': [clinicians, on(shift)],
    'GET /me/preferences': [clinicians],
    'PUT /me/preferences': [clinicians, { body: week }],
    'POST /me/preferences/preview': [clinicians, { body: week }],

    'GET /me/shifts/summary': [clinicians],
    'GET /me/applications': [clinicians, paged({ group: 'shifts' })],
    'GET /me/applications/:id': [hers, on(applied)],
    'GET /me/bookings': [clinicians, paged({ group: 'upcoming' })],
    'GET /applications/:id': [theirs, on(applied)],
    'GET /bookings/:id': [hers, on(booking)],
    'POST /bookings/:id/answer': [hers, on(booking, { answer: 'late', lateMinutes: 10 })],
    'GET /schedule/summary': [facilities],
    'GET /schedule': [facilities, paged(dates)],
    'GET /postings': [facilities, paged({ view: 'open' })],
    'GET /postings/:id': [its, on(shift)],
    'GET /postings/:id/applicants': [its, { ...on(shift), ...paged({ group: 'booked' }) }],
    'GET /applicants': [facilities, paged({ status: 'applied' })],
    'GET /applicants/:id': [its, on(applied)],

    'GET /threads': [bothSides, paged()],
    'GET /threads/unread': [bothSides],
    'POST /threads': [[401, 403, 404, 403], { body: { shiftId: shift.id, clinicianId: applied.clinicianId } }],
    'GET /threads/:id': [theirs, on(thread)],
    'GET /threads/:id/messages': [theirs, { ...on(thread), ...paged() }],
    'POST /threads/:id/read': [theirs, on(thread, { through: 1 })],

    'GET /bookings/:id/timesheet': [theirs, on(worked)],
    'GET /bookings/:id/timesheet/preview': [hers, { ...on(worked), query: { clockIn: '09:00', clockOut: '17:00', breakMin: 0 } }],
    'GET /timesheets': [facilities, paged({ status: 'submitted', shiftId: undefined })],
    'POST /timesheets/:id/reject': [its, on(timesheet, { revision: undefined, ...reason })],
    'PUT /bookings/:id/timesheet': [hers, on(worked, hours)],
    'POST /timesheets': [hers, { body: { bookingId: worked.id, ...hours } }],
    'POST /timesheets/:id/approve': [its, on(timesheet, { revision: undefined })],
    'GET /timesheets/totals': [bothSides, { query: dates }],
    'GET /timesheets/export': [bothSides, { query: dates }],
    'GET /applications/:id/review': [hers, on({ id: worked.applicationId })],
    'POST /reviews': [hers, { body: { applicationId: worked.applicationId, stars: 4, comment: 'Good' } }],
    'GET /facilities/:id': [[401, 200, 404, 403], on(facility)],
    'GET /facilities/:id/reviews': [[401, 200, 404, 403], { ...on(facility), ...paged() }],

    'GET /notifications': [members, paged({ filter: 'all' })],
    'GET /notifications/unread': [members],
    'GET /notifications/:id/why': [[401, 404, 404, 404], on(notification)],
    'POST /notifications/:id/read': [[401, 404, 404, 404], on(notification)],
    'POST /notifications/read': [members],
    'POST /notifications/test': [members],
    'GET /me/notification-settings': [members],
    'PATCH /me/notification-settings': [members, { body: { quietHours: { from: '22:00', to: '07:00' }, wakeForUrgent: true, digestAt: '08:00', reminderLeadMinutes: 60, topics: [{ topic: 'account', email: true, push: true }] } }],
    'PUT /me/push-token': [members, { body: { token: 'a-device', platform: 'ios' } }],
    'GET /unsubscribe/:token': [[404, 404, 404, 404], unsubscribing],
    'POST /unsubscribe/:token': [[404, 404, 404, 404], unsubscribing],

    'POST /shifts/days-preview': [its, { query: { shiftId: shift.id }, body: contract }],
    'POST /shifts/reach-preview': [its, { body: { hours: fullTime, disciplines: ['PT'], urgent: false, shiftId: shift.id } }],
    'POST /shifts': [facilities, { body: posting }],
    'PATCH /shifts/:id': [its, on(shift, { ...posting, salaryMin: undefined })],
    'POST /shifts/:id/apply': [clinicians, on(shift, { note: 'Hello' })],
    'POST /bookings/:id/no-show': [its, on(worked)],
    'DELETE /bookings/:id/no-show': [its, on(worked)],
    'POST /applications/:id/shortlist': [its, on(applied)],
    'POST /applications/:id/offer': [its, on(applied)],
    'POST /applications/:id/reject': [its, on(applied)],
    'POST /applications/:id/withdraw': [hers, on(applied)],
    'POST /applications/:id/accept': [hers, on(offered, { revision: 1 })],
    'POST /applications/:id/decline': [hers, on(offered)],
    'POST /bookings/:id/call-out': [hers, on(booking, reason)],
    'POST /applications/:id/call-out': [hers, on(accepted, reason)],
    'POST /applications/:id/release': [its, on(accepted, reason)],
    'POST /bookings/:id/repost': [its, on(booking)],
    'POST /shifts/:id/repost': [its, on(shift)],
    'POST /shifts/:id/cancel': [its, on(shift, reason)],
    // Another clinician can't attach Dana's file.
    'POST /me/licenses': [[401, 400, 403, 403], { body: { ...herLicense, replaces: undefined } }],
    'PUT /me/certifications': [[401, 400, 403, 403], { body: { fileIds: [file.id] } }],
    'PUT /me/profile': [[401, 400, 403, 403], { body: { ...profileDetails, licenses: [herLicense], certificationIds: [] } }],
    'PUT /me/facility': [facilities, { body: { ...facilityDetails, timeZone: 'America/New_York' } }],
    'DELETE /me/licenses/:id': [hers, on(license)],
    'DELETE /files/:id': [hers, on(file)],
    'POST /auth/sign-out': [members],
    'DELETE /me': [members],
  };
  return Object.entries(rows).map(([name, [answers, input = {}]]) => ({
    name,
    route: served.get(name),
    answers,
    input,
  }));
}
