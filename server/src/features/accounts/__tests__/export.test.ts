import { accountRoutes } from '@mendshift/contract/accounts';
import { expect } from 'vitest';
import { test } from '#test';
import { apply } from '#test/scenarios/bookings';
import { aClinician, aFacility } from '#test/scenarios/people';
import { postShift } from '#test/scenarios/postings';
import {
  bookDay,
  submitAndApprove,
  thatEvening,
} from '#test/scenarios/timesheets';

test('each side downloads its own records, and nothing private of the other', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const address = {
    street: '77 Larkspur Lane',
    city: 'New York',
    state: 'NY',
    zip: '10001',
  };
  const dana = await aClinician(world, { address });
  const day = await bookDay(facility, dana);
  await bookDay(facility, await aClinician(world, { name: 'Maya Reyes' }));
  await world.moveTo(thatEvening);
  await submitAndApprove(day);

  const hers = await dana.attempt(accountRoutes.exportData);
  expect(hers.headers.get('content-disposition')).toContain(
    'mendshift-data.json',
  );
  expect(hers.body).toMatchObject({
    account: { email: dana.email },
    profile: [address],
    licenses: [{ state: 'NY', status: 'verified' }],
    preferences: [{ shiftTypes: ['per_diem', 'short_term', 'full_time'] }],
    bookings: [{ id: day.bookingId, hourlyRate: 60 }],
    timesheets: [{ hours: 8, status: 'approved' }],
  });
  expect(hers.bytes.toString()).not.toContain('Maya');

  const theirs = await facility.attempt(accountRoutes.exportData);
  expect(theirs.body.postings).toHaveLength(2);
  expect(theirs.body.timesheets).toMatchObject([{ bookingId: day.bookingId }]);
  for (const secret of [address.street, dana.email])
    expect(theirs.bytes.toString()).not.toContain(secret);
});

test('an account with no profile can download its data too', async ({
  world,
}) => {
  for (const role of ['clinician', 'facility', 'admin'] as const) {
    const person = await world.signIn(role);
    expect((await person.attempt(accountRoutes.exportData)).body).toMatchObject(
      { account: { role }, files: [] },
    );
  }
});

test("a facility's download doesn't say that an applicant took other work", async ({
  world,
}) => {
  const facility = await aFacility(world);
  const dana = await aClinician(world);
  await apply(dana, await postShift(facility));
  await bookDay(await aFacility(world), dana);

  const theirs = await facility.attempt(accountRoutes.exportData);
  const hers = await dana.attempt(accountRoutes.exportData);

  expect(theirs.body.applications).toMatchObject([
    { closedReason: 'withdrew' },
  ]);
  expect(hers.bytes.toString()).toContain('booked_elsewhere');
});
