import { applicationRoutes } from '@mendshift/contract/applications';
import { profileRoutes } from '@mendshift/contract/clinicians';
import { facilityRoutes } from '@mendshift/contract/facilities';
import { postingRoutes } from '@mendshift/contract/shifts';
import { expect } from 'vitest';
import { loadShift } from '#features/shifts/load-shifts';
import { test, type Person } from '#test';
import {
  apply,
  book,
  cancelShift,
  daysOf,
  offer,
} from '#test/scenarios/bookings';
import {
  aClinician,
  aFacility,
  aLicense,
  decideOn,
  facilityDetails,
  licenseIn,
  profileDetails,
} from '#test/scenarios/people';
import { contract, perDiem, postShift } from '#test/scenarios/postings';

const { saveProfile, addLicense, removeLicense } = profileRoutes;
const reason = 'Suspended by the state board.';

async function statusOf(clinician: Person, { id }: { id: string }) {
  return (
    await clinician.call(applicationRoutes.getApplication, { params: { id } })
  ).status;
}

test('a booking holds her discipline and the license that covers it, until it has been worked', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const dana = await aClinician(world, {
    licenses: [{ state: 'NY' }, { state: 'NJ' }],
  });
  await book(facility, dana, await postShift(facility));
  const asOt = { body: { ...profileDetails, discipline: 'OT' as const } };
  const withoutNewYork = {
    body: {
      ...profileDetails,
      licenses: [await aLicense(dana, { state: 'CT' })],
    },
  };

  expect(await dana.refusal(saveProfile, asOt)).toMatchObject({
    code: 'discipline_locked',
  });
  expect(
    await dana.refusal(removeLicense, { params: await licenseIn(dana, 'NY') }),
  ).toMatchObject({ code: 'license_in_use' });
  expect(await dana.refusal(saveProfile, withoutNewYork)).toMatchObject({
    code: 'license_in_use',
  });

  await dana.call(addLicense, {
    body: await aLicense(dana, { expiry: '2032-06-30' }),
  });
  await decideOn(dana, 'approve');
  const renewed = await licenseIn(dana, 'NY');
  expect(renewed).toMatchObject({
    expiry: '2032-06-30',
    removalBlocked: 'license_in_use',
  });

  await world.moveTo('2027-02-10T22:00:00Z');
  expect(
    (await dana.call(removeLicense, { params: renewed })).licenses,
  ).toMatchObject([{ state: 'NJ' }]);
  expect(await dana.call(saveProfile, asOt)).toMatchObject({
    discipline: 'OT',
  });
});

test('a new discipline withdraws the offers made to the former one', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const dana = await aClinician(world);
  const offered = await offer(facility, dana, await postShift(facility));
  await dana.call(saveProfile, {
    body: { ...profileDetails, discipline: 'SLP' },
  });

  expect(await statusOf(dana, offered)).toBe('withdrawn');
});

test("a facility can't move or change zone while a posting lies ahead", async ({
  world,
}) => {
  const facility = await aFacility(world);
  const shift = await postShift(facility);
  const moved = {
    ...facilityDetails,
    address: { ...facilityDetails.address, zip: '10027' },
  };

  for (const body of [
    moved,
    { ...facilityDetails, timeZone: 'America/Chicago' as const },
  ])
    expect(
      await facility.refusal(facilityRoutes.saveFacility, { body }),
    ).toMatchObject({ code: 'location_locked' });
  await book(facility, await aClinician(world), shift);
  expect(
    await facility.refusal(facilityRoutes.saveFacility, { body: moved }),
  ).toMatchObject({ code: 'location_locked' });

  await cancelShift(facility, shift);
  expect(
    await facility.call(facilityRoutes.saveFacility, { body: moved }),
  ).toMatchObject({ verification: 'pending' });
});

test('revoking a clinician cancels her days ahead, keeps those worked, and gives the reason to her alone', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const dana = await aClinician(world);
  const booked = await book(
    facility,
    dana,
    await postShift(facility, {
      ...contract,
      date: '2027-02-02',
      endDate: '2027-02-04',
    }),
  );
  const open = await apply(dana, await postShift(facility));
  await world.moveTo('2027-02-02T15:00:00Z');
  await world.watchMessages();

  expect(await decideOn(dana, 'revoke', reason)).toMatchObject({
    verification: 'rejected',
    canRevoke: false,
    decisions: [{ verdict: 'revoked', reason }, { verdict: 'approved' }],
  });
  await world.tick();
  expect(dana.takeEmails()).toContainEqual(
    expect.objectContaining({
      subject: 'Your verification was revoked',
      text: expect.stringContaining(reason),
    }),
  );
  const theirs = facility
    .takeEmails()
    .map(({ text }) => text)
    .join();
  expect(theirs).toContain('Dana Whitfield');
  expect(theirs).not.toContain(reason);

  expect(await daysOf(dana, booked)).toMatchObject([
    { closedReason: null },
    { phase: 'cancelled' },
    { phase: 'cancelled' },
  ]);
  expect(await statusOf(dana, open)).toBe('withdrawn');
  await expect(decideOn(dana, 'revoke', reason)).rejects.toThrow(
    'nothing_to_revoke',
  );
});

test('revoking a facility cancels its postings, even while a new name is pending', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const dana = await aClinician(world);
  const booked = await book(facility, dana, await postShift(facility));
  const unfilled = await postShift(facility, { date: '2027-02-11' });
  await facility.call(facilityRoutes.saveFacility, {
    body: { ...facilityDetails, name: 'Juniper House' },
  });
  await world.watchMessages();

  await decideOn(facility, 'revoke', reason);
  await world.tick();
  expect(facility.takeEmails()).toMatchObject([
    { subject: 'Your verification was revoked' },
  ]);
  expect(dana.takeEmails()).toMatchObject([
    { subject: expect.stringMatching(/cancelled/i) },
  ]);
  expect(await statusOf(dana, booked)).toBe('cancelled');
  expect(await loadShift(world.db, unfilled.id)).toMatchObject({
    status: 'cancelled',
  });
  expect(
    await facility.refusal(postingRoutes.postShift, { body: perDiem }),
  ).toMatchObject({ status: 403 });
});
