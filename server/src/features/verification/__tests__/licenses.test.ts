import { profileRoutes } from '@mendshift/contract/clinicians';
import { filesRoutes } from '@mendshift/contract/files';
import { verificationRoutes } from '@mendshift/contract/verification';
import { expect } from 'vitest';
import { test, type Person } from '#test';
import { uploadFile } from '#test/scenarios/files';
import {
  aClinician,
  aLicense,
  decideOn,
  licenseIn,
  profileDetails,
} from '#test/scenarios/people';

const {
  getProfile,
  saveProfile,
  addLicense,
  removeLicense,
  saveCertifications,
} = profileRoutes;

async function isStored(owner: Person, id = '') {
  const { status } = await owner.attempt(filesRoutes.downloadFile, {
    params: { id },
  });
  return status === 200;
}

test('she stays verified while a renewal is reviewed, and it then replaces the old license', async ({
  world,
}) => {
  const dana = await aClinician(world);
  const old = await licenseIn(dana, 'NY');

  expect(
    await dana.call(addLicense, {
      body: await aLicense(dana, { expiry: '2032-06-30' }),
    }),
  ).toMatchObject({
    verification: 'verified',
    licenses: [{ status: 'pending' }, { status: 'verified' }],
  });
  const verifier = await world.signIn('admin');
  expect(
    (await verifier.call(verificationRoutes.listQueue)).items,
  ).toMatchObject([{ request: 'license', hasDuplicateLicense: false }]);

  await decideOn(dana, 'approve');
  expect((await dana.call(getProfile)).licenses).toMatchObject([
    { status: 'verified', expiry: '2032-06-30' },
  ]);
  expect(await isStored(dana, old.files[0]?.id)).toBe(false);
});

test('a later date sent with the profile is a renewal, however often it is sent', async ({
  world,
}) => {
  const dana = await aClinician(world);
  const body = {
    ...profileDetails,
    licenses: [await aLicense(dana, { expiry: '2032-06-30' })],
  };
  await dana.call(saveProfile, { body });

  expect(await dana.call(saveProfile, { body })).toMatchObject({
    verification: 'verified',
    licenses: [
      { status: 'pending', expiry: '2032-06-30' },
      { status: 'verified', expiry: '2029-06-30' },
    ],
  });
});

test('a rejected license leaves her verified, and can be corrected with the same file', async ({
  world,
}) => {
  const dana = await aClinician(world);
  const sent = await aLicense(dana, { state: 'NM' });
  await dana.call(addLicense, { body: sent });
  await world.watchMessages();
  await decideOn(dana, 'reject', 'This is a New Jersey license.');
  await world.tick();

  expect(dana.takeEmails()).toMatchObject([
    { subject: 'Your NM license needs a correction' },
  ]);
  const rejected = await licenseIn(dana, 'NM');
  expect(rejected.rejectReason).toBe('This is a New Jersey license.');
  expect(
    await dana.call(addLicense, {
      body: { ...sent, state: 'NJ', replaces: rejected.id },
    }),
  ).toMatchObject({
    verification: 'verified',
    licenses: [
      { state: 'NJ', status: 'pending', files: rejected.files },
      { state: 'NY' },
    ],
  });
});

test('a license that she already has is not added again', async ({ world }) => {
  const dana = await aClinician(world);
  expect(
    (await dana.refusal(addLicense, { body: await aLicense(dana) })).fields,
  ).toEqual({ number: 'You have already added this license.' });
});

test("her last license can't be removed, and without a verified one she is pending", async ({
  world,
}) => {
  const dana = await aClinician(world);
  const params = { id: (await licenseIn(dana, 'NY')).id };
  expect(await dana.refusal(removeLicense, { params })).toMatchObject({
    code: 'last_license',
  });

  await dana.call(addLicense, { body: await aLicense(dana, { state: 'NJ' }) });
  const other = await aClinician(world);
  expect(await other.refusal(removeLicense, { params })).toMatchObject({
    status: 404,
  });
  expect(await dana.call(removeLicense, { params })).toMatchObject({
    verification: 'pending',
    licenses: [{ state: 'NJ' }],
  });
});

test('certifications need no review, and a removed one is deleted', async ({
  world,
}) => {
  const dana = await aClinician(world);
  const [kept, removed] = await Promise.all([
    uploadFile(dana),
    uploadFile(dana),
  ]);
  await dana.call(saveCertifications, {
    body: { fileIds: [kept.id, removed.id] },
  });

  expect(
    await dana.call(saveCertifications, { body: { fileIds: [kept.id] } }),
  ).toMatchObject({ verification: 'verified', certifications: [kept] });
  expect([
    await isStored(dana, kept.id),
    await isStored(dana, removed.id),
  ]).toEqual([true, false]);
});

test('correcting an expiry to an earlier date ends the wrong one once approved', async ({
  world,
}) => {
  const dana = await aClinician(world, {
    licenses: [{ expiry: '2039-06-30' }],
  });
  const { id: replaces } = await licenseIn(dana, 'NY');
  await dana.call(addLicense, {
    body: { ...(await aLicense(dana)), replaces },
  });

  await decideOn(dana, 'approve');

  expect((await dana.call(getProfile)).licenses).toMatchObject([
    { status: 'verified', expiry: '2029-06-30' },
  ]);
});
