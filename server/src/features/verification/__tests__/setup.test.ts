import { authRoutes } from '@mendshift/contract/auth';
import {
  profileRoutes,
  type ProfileInput,
} from '@mendshift/contract/clinicians';
import { facilityRoutes } from '@mendshift/contract/facilities';
import { describe, expect } from 'vitest';
import { test } from '#test';
import { uploadFile } from '#test/scenarios/files';
import {
  aClinician,
  aFacility,
  aLicense,
  decideOn,
  facilityDetails,
  profileDetails,
} from '#test/scenarios/people';

const { saveProfile, getProfile } = profileRoutes;
const { saveFacility } = facilityRoutes;
const chicago = {
  street: '251 E Huron St',
  city: 'Chicago',
  state: 'IL',
  zip: '60611',
};

describe('a profile', () => {
  test('takes input as people type it, and starts out pending', async ({
    world,
  }) => {
    const dana = await world.signIn('clinician');
    const card = await uploadFile(dana, { name: 'Certificación 執照.pdf' });
    const saved = await dana.call(saveProfile, {
      body: {
        ...profileDetails,
        name: "  María  O'Neil ",
        phone: '(312) 555-0142',
        yearsExp: ' 12 ',
        address: { ...chicago, state: 'il', zip: '60611-1234' },
        licenses: [
          await aLicense(dana, { number: '070.012345', state: 'Illinois' }),
        ],
        certificationIds: [card.id],
      },
    });

    expect(saved).toMatchObject({
      name: "María O'Neil",
      phone: '+13125550142',
      yearsExp: 12,
      address: chicago,
      homeLat: expect.closeTo(41.9, 1),
      timeZone: 'America/Chicago',
      verification: 'pending',
      licenses: [
        {
          number: '070.012345',
          state: 'IL',
          expiry: '2029-06-30',
          status: 'pending',
        },
      ],
      certifications: [card],
    });
    expect(await dana.call(getProfile)).toEqual(saved);
    expect(await dana.call(authRoutes.getMe)).toMatchObject({
      verification: 'pending',
    });
  });

  test('names the field that is wrong, and saves nothing', async ({
    world,
  }) => {
    const dana = await world.signIn('clinician');
    const license = await aLicense(dana);
    const notHers = await uploadFile(await world.signIn('clinician'));
    const mistakes: [Partial<ProfileInput>, string, string][] = [
      [{ phone: '555-0142' }, 'phone', '(312) 555-0142'],
      [{ phone: '312 555 0142 x12' }, 'phone', 'extension'],
      [{ address: { ...chicago, state: 'TX' } }, 'address.zip', 'Chicago'],
      [{ licenses: undefined }, 'licenses', 'Add a license'],
      [
        { licenses: [{ ...license, expiry: '2027-01-31' }] },
        'licenses.0.expiry',
        'has passed',
      ],
      [
        { licenses: [{ ...license, fileIds: [] }] },
        'licenses.0.fileIds',
        'photo or PDF',
      ],
      [
        { licenses: [{ ...license, fileIds: [notHers.id] }] },
        'licenses.0.fileIds',
        'no longer stored',
      ],
      [{ licenses: [license, license] }, 'licenses.1.number', 'already added'],
      [
        { certificationIds: [notHers.id] },
        'certificationIds',
        'no longer stored',
      ],
    ];

    for (const [mistake, field, words] of mistakes) {
      const { fields } = await dana.refusal(saveProfile, {
        body: { ...profileDetails, licenses: [license], ...mistake },
      });
      expect(fields).toEqual({ [field]: expect.stringContaining(words) });
    }
    expect(await dana.refusal(getProfile)).toMatchObject({ status: 404 });
  });

  test('is stored once when it is sent twice at once', async ({ world }) => {
    const verifier = await world.signIn('admin');
    const dana = await world.signIn('clinician');
    const body = { ...profileDetails, licenses: [await aLicense(dana)] };
    await Promise.all([
      dana.call(saveProfile, { body }),
      dana.call(saveProfile, { body }),
    ]);
    await world.tick();

    expect((await dana.call(getProfile)).licenses).toHaveLength(1);
    expect(verifier.takeEmails()).toHaveLength(1);
  });

  test('stays verified through any edit but its name or discipline', async ({
    world,
  }) => {
    const dana = await aClinician(world);
    const save = (changes: Partial<ProfileInput>) =>
      dana.call(saveProfile, { body: { ...profileDetails, ...changes } });

    expect(
      await save({
        phone: '+44 20 7946 0958',
        specialties: ['sports'],
        address: null,
      }),
    ).toMatchObject({
      verification: 'verified',
      phone: '+442079460958',
      homeLat: null,
      timeZone: 'America/New_York',
    });
    expect(await save({ name: 'Dana Okafor' })).toMatchObject({
      verification: 'pending',
      licenses: [{ status: 'verified' }],
    });
    await decideOn(dana, 'approve');
    expect(
      await save({ name: 'Dana Okafor', discipline: 'PTA' }),
    ).toMatchObject({ verification: 'pending' });
  });
});

describe('a facility', () => {
  test('gets its point and zone from its address, and keeps a corrected zone', async ({
    world,
  }) => {
    const owner = await world.signIn('facility');
    const body = { ...facilityDetails, address: chicago };

    expect(await owner.call(saveFacility, { body })).toMatchObject({
      lng: expect.closeTo(-87.6, 1),
      timeZone: 'America/Chicago',
      verification: 'pending',
      ratingAvg: null,
    });
    await owner.call(saveFacility, {
      body: { ...body, timeZone: 'America/New_York' },
    });
    expect(await owner.call(saveFacility, { body })).toMatchObject({
      timeZone: 'America/New_York',
    });
  });

  test('is verified again for a new name or address, but not a new phone', async ({
    world,
  }) => {
    const owner = await aFacility(world);
    const statusAfter = async (changes: object) =>
      (
        await owner.call(saveFacility, {
          body: { ...facilityDetails, ...changes },
        })
      ).verification;

    expect(await statusAfter({ phone: '212.555.0199', type: 'school' })).toBe(
      'verified',
    );
    expect(await statusAfter({ address: chicago })).toBe('pending');
    await decideOn(owner, 'approve');
    expect(await statusAfter({ address: chicago, name: 'Juniper House' })).toBe(
      'pending',
    );
  });
});
