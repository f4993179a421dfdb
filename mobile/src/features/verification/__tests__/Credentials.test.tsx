import { expect, test } from '@jest/globals';
import {
  profileRoutes,
  type License,
  type Profile,
} from '@mendshift/contract/clinicians';
import {
  verificationRoutes,
  type Submission,
} from '@mendshift/contract/verification';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { anId, clinician, createFakeServer, openApp, verifier } from '#test';

const license: License = {
  id: anId(10),
  number: '070.012345',
  state: 'IL',
  expiry: '2027-02-28',
  status: 'verified',
  rejectReason: null,
  files: [
    {
      id: anId(11),
      name: 'illinois.pdf',
      mime: 'application/pdf',
      url: `/api/files/${anId(11)}`,
      sizeBytes: 48_000,
    },
  ],
  removalBlocked: 'license_in_use',
};

const profile: Profile = {
  userId: clinician.id,
  name: 'Dana Whitfield',
  phone: '+13125550142',
  discipline: 'PT',
  specialties: ['orthopedics'],
  yearsExp: 8,
  address: null,
  homeLat: null,
  homeLng: null,
  timeZone: 'America/New_York',
  licenses: [license],
  certifications: [],
  verification: 'verified',
  rejectReason: null,
  isDisciplineLocked: true,
};

const submission: Submission = {
  userId: clinician.id,
  role: 'clinician',
  email: clinician.email,
  name: profile.name,
  discipline: 'PT',
  facilityType: null,
  city: null,
  state: null,
  verification: 'pending',
  revision: 1,
  request: 'new',
  submittedAt: '2027-01-29T15:00:00.000Z',
  hasDuplicateLicense: true,
  profile: {
    ...profile,
    verification: 'pending',
    licenses: [{ ...license, status: 'pending' }],
  },
  facility: null,
  canRevoke: false,
  changes: [],
  duplicates: [{ licenseId: license.id, userId: anId(4), name: 'Maya Reyes' }],
  decisions: [],
};

const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name });

test('a new name warns of a new review, and is sent without her licenses or a blank address', async () => {
  const server = createFakeServer();
  server.reply(profileRoutes.getProfile, profile);
  server.reply(profileRoutes.saveProfile, {
    ...profile,
    verification: 'pending',
  });
  await openApp({ server, path: '/profile' });

  expect(await screen.findByText('(312) 555-0142')).toBeOnTheScreen();
  fireEvent.press(await findButton('Edit profile'));
  fireEvent.changeText(
    await screen.findByLabelText('Full name'),
    'Dana Okafor',
  );
  expect(screen.getByText(/A new name is verified again/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'SLP' })).toBeDisabled();
  fireEvent.press(await findButton('Submit for verification'));

  expect(
    await screen.findByText('Submitted for verification'),
  ).toBeOnTheScreen();
  expect(
    server.requests(profileRoutes.saveProfile).map(({ body }) => body),
  ).toEqual([
    {
      name: 'Dana Okafor',
      phone: '+13125550142',
      discipline: 'PT',
      specialties: ['orthopedics'],
      yearsExp: 8,
      address: null,
    },
  ]);
});

test('a license that a booking depends on can be renewed but not removed', async () => {
  const server = createFakeServer();
  server.reply(profileRoutes.getProfile, profile);
  await openApp({ server, path: '/licenses' });

  expect(
    await screen.findByText('A booked shift depends on this license.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
  fireEvent.press(await findButton('Renew'));
  expect(await screen.findByLabelText('License number')).toHaveDisplayValue(
    '070.012345',
  );
  fireEvent.press(await findButton('Submit for verification'));

  expect(
    await screen.findByText('Add a photo or PDF of this license.'),
  ).toBeOnTheScreen();
  expect(server.requests(profileRoutes.addLicense)).toEqual([]);
});

test('a submission that changes while open must be checked again before it is approved', async () => {
  const server = createFakeServer();
  server.reply(verificationRoutes.countQueue, { clinician: 1, facility: 0 });
  server.reply(verificationRoutes.listQueue, {
    items: [submission],
    nextCursor: null,
  });
  server.reply(verificationRoutes.getSubmission, submission);
  server.reply(verificationRoutes.approve, { ...submission, request: null });
  const { socket } = await openApp({ server, user: verifier, path: '/queue' });
  fireEvent.press(await findButton(/Dana Whitfield/));
  expect(
    await screen.findByText('Maya Reyes has the same number in this state.'),
  ).toBeOnTheScreen();

  server.reply(verificationRoutes.getSubmission, {
    ...submission,
    revision: 2,
  });
  act(() => socket.emit('data.changed', { resources: ['verifications'] }));
  const acknowledge = await findButton("I've checked it again");
  expect(await findButton('Approve')).toBeDisabled();
  fireEvent.press(acknowledge);
  fireEvent.press(await findButton('Approve'));

  await waitFor(() =>
    expect(server.requests(verificationRoutes.approve)).toMatchObject([
      { body: { revision: 2 } },
    ]),
  );
});
