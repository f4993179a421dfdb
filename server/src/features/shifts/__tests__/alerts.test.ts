import {
  applicationRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import { notificationRoutes } from '@mendshift/contract/notifications';
import { expect } from 'vitest';
import { test, type Person } from '#test';
import { apply, book } from '#test/scenarios/bookings';
import {
  aFacilityAt,
  anAvailableClinician,
  openShift,
} from '#test/scenarios/matching';
import { aFacility, decideOn } from '#test/scenarios/people';
import { postShift } from '#test/scenarios/postings';

const saturdays = {
  windows: [{ days: [6], hourFrom: '08:00', hourTo: '17:00' }],
};

/** Oldest first. */
async function alertsOf(clinician: Person, shift: { id: string }) {
  const { items } = await clinician.call(notificationRoutes.list);
  return items
    .filter(
      ({ refId, event }) =>
        refId === shift.id && ['new_shift', 'urgent'].includes(event),
    )
    .map(({ kind, stale }) => (stale ? `${kind}, ${stale}` : kind))
    .reverse();
}

const edit = (facility: Person, { id }: { id: string }, body: object) =>
  facility.call(postingChangeRoutes.editShift, { params: { id }, body });

test("an alert goes by email and push in each reader's language, with the facts up front", async ({
  world,
}) => {
  const dana = await (await anAvailableClinician(world)).registerForPush();
  const maya = await anAvailableClinician(world, { language: 'es' });
  const cedar = await aFacility(world);
  await world.watchMessages();

  const shift = await postShift(cedar);
  await postShift(cedar, { date: '2027-02-13' });
  await world.tick();

  expect(dana.takePushes()).toMatchObject([
    {
      title: 'New PT shift, $60/hr',
      message: 'Cedar Bend Rehab · Wed, Feb 10 · 9:00 AM–5:00 PM EST',
      data: { kind: 'new_shift', link: `/shifts/${shift.id}` },
    },
  ]);
  expect(dana.takeEmails()).toMatchObject([
    {
      subject:
        'New PT shift, $60/hr: Wed, Feb 10 · 9:00 AM–5:00 PM EST at Cedar Bend Rehab',
    },
  ]);
  expect(maya.takeEmails()).toMatchObject([
    { subject: expect.stringMatching(/^Nuevo turno de PT.* mié 10 feb /) },
  ]);
});

test('urgent waives her weekly hours and nothing else, and leaves the tag alone', async ({
  world,
}) => {
  const cedar = await aFacilityAt(world, { miles: 12 });
  const reached = [
    {},
    { preferences: saturdays },
    { preferences: { windows: [] } },
  ];
  const passedOver = [
    { verified: false },
    { discipline: 'PTA' },
    { address: null },
    { licenses: [{ state: 'NJ' }] },
    { licenses: [{ expiry: '2027-02-09' }] },
    { preferences: { maxMiles: 11 } },
    { preferences: { shiftTypes: ['full_time'] } },
    { preferences: { timeOff: [{ from: '2027-02-10', to: '2027-02-10' }] } },
  ];
  const clinicians = await Promise.all(
    [...reached, ...passedOver, {}, {}].map((profile) =>
      anAvailableClinician(world, profile),
    ),
  );
  await book(
    cedar,
    clinicians.at(-1),
    await postShift(cedar, { startTime: '16:00', endTime: '20:00' }),
  );
  await decideOn(
    clinicians.at(-2),
    'revoke',
    'The board suspended this license.',
  );

  const shift = await postShift(cedar, { urgent: true });

  expect(
    await Promise.all(
      clinicians.map((clinician) => alertsOf(clinician, shift)),
    ),
  ).toEqual(
    clinicians.map((_, index) => (index < reached.length ? ['urgent'] : [])),
  );
  expect((await openShift(clinicians[0], shift)).match.matches).toBe(true);
  expect((await openShift(clinicians[1], shift)).match.matches).toBe(false);
});

test('an edit alerts only new matches, and turning urgent alerts once more those who have not applied', async ({
  world,
}) => {
  const [dana, applicant] = [
    await anAvailableClinician(world),
    await anAvailableClinician(world),
  ];
  const maya = await anAvailableClinician(world, { preferences: saturdays });
  const cedar = await aFacility(world);
  const shift = await postShift(cedar);
  await apply(applicant, shift);

  for (const change of [
    { hourlyRate: 65 },
    { date: '2027-02-13' },
    { date: '2027-02-10' },
  ])
    await edit(cedar, shift, change);
  expect([await alertsOf(dana, shift), await alertsOf(maya, shift)]).toEqual([
    ['new_shift'],
    ['new_shift'],
  ]);

  for (const urgent of [true, false, true])
    await edit(cedar, shift, { urgent });
  expect([
    await alertsOf(dana, shift),
    await alertsOf(applicant, shift),
  ]).toEqual([['new_shift', 'urgent'], ['new_shift']]);
});

test('a posting that stops being urgent is no news to those who heard of it', async ({
  world,
}) => {
  const dana = await anAvailableClinician(world);
  const cedar = await aFacility(world);
  const shift = await postShift(cedar, { urgent: true });

  await edit(cedar, shift, { urgent: false });
  expect(await alertsOf(dana, shift)).toEqual(['urgent']);
});

test('filling marks the alert, and reopening alerts again everyone but her who called out', async ({
  world,
}) => {
  const [dana, maya] = [
    await anAvailableClinician(world),
    await anAvailableClinician(world),
  ];
  const cedar = await aFacility(world);
  const shift = await postShift(cedar);

  const { id } = await book(cedar, dana, shift);
  await dana.call(applicationRoutes.callOut, { params: { id }, body: {} });

  expect(await alertsOf(maya, shift)).toEqual([
    'new_shift, filled',
    'new_shift',
  ]);
  expect(await alertsOf(dana, shift)).toEqual(['new_shift, filled']);
});

test('an alert held for a digest carries the edited terms, and is dropped for someone whom they no longer fit', async ({
  world,
}) => {
  const dana = await anAvailableClinician(world);
  const maya = await anAvailableClinician(world, {
    preferences: {
      windows: [{ days: [3], hourFrom: '08:00', hourTo: '17:00' }],
    },
  });
  for (const clinician of [dana, maya])
    await clinician.call(notificationRoutes.updateSettings, {
      body: { digestAt: '07:00' },
    });
  const cedar = await aFacility(world);
  await world.watchMessages();

  const shift = await postShift(cedar);
  await world.tick();
  await edit(cedar, shift, { date: '2027-02-11', hourlyRate: 72 });
  await world.advance({ days: 1 });

  expect(dana.takeEmails()).toMatchObject([
    {
      text: expect.stringMatching(
        /Feb(ruary)? 11[^]*\$72|\$72[^]*Feb(ruary)? 11/,
      ),
    },
  ]);
  expect(maya.takeEmails()).toEqual([]);
});

test('a held alert is dropped once she is booked over it or no longer licensed', async ({
  world,
}) => {
  const booked = await anAvailableClinician(world);
  const revoked = await anAvailableClinician(world);
  const free = await anAvailableClinician(world);
  for (const clinician of [booked, revoked, free])
    await clinician.call(notificationRoutes.updateSettings, {
      body: { digestAt: '07:00' },
    });
  const cedar = await aFacility(world);
  await postShift(cedar);
  await world.tick();

  await book(cedar, booked, await postShift(cedar));
  await decideOn(revoked, 'revoke', 'License suspended');
  await world.watchMessages();
  await world.advance({ days: 1 });

  expect(
    [booked, revoked, free].map((clinician) => clinician.takeEmails().length),
  ).toEqual([0, 0, 1]);
});
