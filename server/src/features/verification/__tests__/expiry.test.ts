import { applicationRoutes } from '@mendshift/contract/applications';
import { profileRoutes } from '@mendshift/contract/clinicians';
import { verificationRoutes } from '@mendshift/contract/verification';
import { expect } from 'vitest';
import { test } from '#test';
import { apply, on } from '#test/scenarios/bookings';
import {
  aClinician,
  aFacility,
  aLicense,
  decideOn,
} from '#test/scenarios/people';
import { postShift } from '#test/scenarios/postings';

const { getProfile, addLicense } = profileRoutes;
const { getApplication } = applicationRoutes;
const street = '20 Example Road';
const lapsing = { expiry: '2027-02-03' };
const itsMidnight = '2027-02-04T05:00:00Z';

test("a license is good through its last day in her home's zone", async ({
  world,
}) => {
  world.now = new Date('2027-06-30T12:00:00Z');
  const dana = await aClinician(world, {
    address: { street, city: 'Los Angeles', state: 'CA', zip: '90012' },
    licenses: [{ expiry: '2027-06-30' }],
  });

  await world.moveTo('2027-07-01T06:59:59Z');
  expect(await dana.call(getProfile)).toMatchObject({
    verification: 'verified',
  });
  await world.moveTo('2027-07-01T07:00:00Z');
  expect(await dana.call(getProfile)).toMatchObject({
    verification: 'expired',
    licenses: [{ status: 'expired', expiry: '2027-06-30' }],
  });
});

test('when her last license lapses, every application is withdrawn and she is asked once for a renewal', async ({
  world,
}) => {
  const dana = await aClinician(world, {
    licenses: [{ ...lapsing, state: 'NJ' }],
  });
  const shift = await postShift(await aFacility(world));
  const application = await apply(dana, shift);
  const second = await world.startServer();

  world.now = new Date(itsMidnight);
  await Promise.all([world.tick(), second.tick()]);
  await world.tick();
  expect(
    await dana.call(getApplication, { params: { id: application.id } }),
  ).toMatchObject({ status: 'withdrawn', closedReason: 'license_expired' });
  expect(
    dana.takeEmails().filter(({ text }) => text?.includes('Upload renewal')),
  ).toMatchObject([{ subject: 'Your NJ license expired on Feb 3, 2027' }]);
  expect(await dana.refusal(applicationRoutes.apply, on(shift))).toMatchObject({
    status: 403,
  });

  expect(
    await dana.call(addLicense, {
      body: await aLicense(dana, { state: 'NJ' }),
    }),
  ).toMatchObject({
    verification: 'pending',
    licenses: [{ status: 'pending' }],
  });
  await decideOn(dana, 'approve');
  expect(await apply(dana, shift)).toMatchObject({
    id: application.id,
    status: 'applied',
  });
});

test("when one of several lapses, only that state's applications are withdrawn", async ({
  world,
}) => {
  const dana = await aClinician(world, {
    licenses: [{ state: 'NY' }, { ...lapsing, state: 'NJ' }],
  });
  const newark = await aFacility(world, {
    address: { street, city: 'Newark', state: 'NJ', zip: '07102' },
  });
  const applications = [
    await apply(dana, await postShift(await aFacility(world))),
    await apply(dana, await postShift(newark)),
  ];

  await world.moveTo(itsMidnight);
  expect(
    await Promise.all(
      applications.map(({ id }) =>
        dana.call(getApplication, { params: { id } }),
      ),
    ),
  ).toMatchObject([{ status: 'applied' }, { status: 'withdrawn' }]);
  expect(await dana.call(getProfile)).toMatchObject({
    verification: 'verified',
  });
});

test('a renewal still in review when the license lapses stays in the queue', async ({
  world,
}) => {
  const dana = await aClinician(world, { licenses: [lapsing] });
  await dana.call(addLicense, { body: await aLicense(dana) });
  await world.watchMessages();

  await world.moveTo(itsMidnight);
  expect(await dana.call(getProfile)).toMatchObject({
    verification: 'expired',
  });
  expect(dana.takeEmails()).toMatchObject([
    { html: expect.stringContaining('Your renewal is being reviewed') },
  ]);

  expect(await decideOn(dana, 'approve')).toMatchObject({
    verification: 'verified',
  });
  await world.tick();
  expect(dana.takeEmails()).toMatchObject([
    { subject: "You're verified and can apply for shifts" },
  ]);
});

test('a license that lapses before it is reviewed leaves the queue', async ({
  world,
}) => {
  const dana = await aClinician(world, {
    verified: false,
    licenses: [lapsing],
  });
  await world.moveTo(itsMidnight);

  const verifier = await world.signIn('admin');
  expect((await verifier.call(verificationRoutes.listQueue)).items).toEqual([]);
  expect(await dana.call(getProfile)).toMatchObject({
    verification: 'expired',
  });
});
