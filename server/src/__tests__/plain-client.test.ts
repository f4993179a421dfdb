import { expect } from 'vitest';
import { test, type Person } from '#test';
import { uploadFile } from '#test/scenarios/files';

/** Paths and bodies are spelled out, so that a change to the contract that would break other clients fails here. */
async function send(person: Person, request: string, body?: object) {
  const [method, path] = request.split(' ');
  const reply = await person.request(method, path, body);
  expect(reply.status, `${request}: ${reply.bytes.toString()}`).toBeLessThan(
    300,
  );
  return reply.body;
}

function expectFields(record: object, fields: string) {
  expect(Object.keys(record)).toEqual(
    expect.arrayContaining(fields.split(' ')),
  );
}

const address = {
  street: '10 Example Road',
  city: 'Chicago',
  state: 'Illinois',
  zip: '60611-1234',
};
const phone = '(312) 555-0142';

test('a client that sends only the basic fields gets from signing up to a review', async ({
  world,
}) => {
  const admin = await world.signIn('admin');
  const dana = await world.signInByCode('clinician', 'dana@example.test');
  const cedar = await world.signInByCode('facility', 'cedar@example.test');
  expectFields(
    dana.user,
    'id role email phone language emailOn pushOn createdAt',
  );
  await send(dana, 'PUT /me/push-token', {
    token: dana.pushToken,
    platform: 'android',
  });
  const file = await uploadFile(dana);
  expectFields(file, 'id name mime url');
  const profile = await send(dana, 'PUT /me/profile', {
    name: 'Dana Whitfield',
    phone,
    discipline: 'PT',
    specialties: ['geriatrics'],
    yearsExp: 0,
    address,
    licenses: [
      {
        number: '070.012345',
        state: 'il',
        expiry: '2028-06-30',
        fileIds: [file.id],
      },
    ],
  });
  expectFields(
    profile,
    'userId name discipline specialties yearsExp homeLat homeLng verification rejectReason',
  );
  const facility = await send(cedar, 'PUT /me/facility', {
    name: 'Cedar Bend',
    type: 'skilled_nursing',
    phone,
    address,
  });
  expectFields(
    facility,
    'id ownerId name type lat lng timeZone verification ratingAvg ratingCount',
  );
  await send(dana, 'PUT /me/preferences', {
    windows: [{ days: [3], hourFrom: '08:00', hourTo: '17:00' }],
    maxMiles: 10,
    shiftTypes: ['per_diem'],
  });
  for (const { userId, revision } of (await send(admin, 'GET /verifications'))
    .items)
    await send(admin, `POST /verifications/${userId}/approve`, { revision });

  const shift = await send(cedar, 'POST /shifts', {
    type: 'per_diem',
    disciplines: ['PT'],
    specialty: 'geriatrics',
    date: '2027-02-10',
    startTime: '08:00',
    endTime: '16:30',
    hourlyRate: 60,
    headcount: 1,
    urgent: false,
    description: '',
  });
  expectFields(
    shift,
    'id facilityId specialty type start end hourlyRate salaryMin salaryMax headcount filled urgent description status updatedAt',
  );
  expect(
    await send(
      dana,
      'GET /shifts?maxMiles=10&minRating=0&specialty=geriatrics&type=per_diem&from=2027-02-10&to=2027-02-10&sort=pay',
    ),
  ).toMatchObject({
    items: [
      {
        id: shift.id,
        estimatedTotal: 510,
        distanceMiles: 0,
        match: { score: expect.closeTo(0.92), fit: 1, matches: true },
      },
    ],
    nextCursor: null,
  });
  const application = await send(dana, `POST /shifts/${shift.id}/apply`, {});
  expectFields(application, 'id shiftId clinicianId note status updatedAt');
  const applicationId = application.id;
  await send(cedar, `POST /applications/${applicationId}/shortlist`, {});
  await send(cedar, `POST /applications/${applicationId}/offer`, {});
  await send(dana, `POST /applications/${applicationId}/accept`, {});
  expectFields(
    (await send(dana, 'GET /threads')).items[0],
    'id facilityId clinicianId shiftId lastMessageAt unread',
  );
  expectFields(
    (await send(dana, 'GET /notifications')).items[0],
    'id userId kind refId read createdAt',
  );

  await world.moveTo('2027-02-11T01:00:00Z');
  const worked = {
    applicationId,
    clockIn: '2027-02-10T14:00:00.000Z',
    clockOut: '2027-02-10T22:30:00.000Z',
    breakMin: 30,
  };
  const sheet = await send(dana, 'POST /timesheets', worked);
  expect(sheet).toMatchObject({
    ...worked,
    hours: 8,
    status: 'submitted',
    reason: null,
  });
  await send(cedar, `POST /timesheets/${sheet.id}/approve`, {});
  const review = await send(dana, 'POST /reviews', { applicationId, stars: 4 });
  expectFields(
    review,
    'id facilityId clinicianId applicationId stars comment createdAt',
  );
});

test('a request that says JSON and has no body is taken as having none', async ({
  world,
}) => {
  for (const request of ['POST /auth/sign-out', 'DELETE /me']) {
    const person = await world.signIn('clinician');
    person.headers['content-type'] = 'application/json';

    await send(person, request);

    expect((await person.request('GET', '/me')).status).toBe(401);
  }
});
