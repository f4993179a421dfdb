import { authRoutes } from '@mendshift/contract/auth';
import { profileRoutes } from '@mendshift/contract/clinicians';
import { verificationRoutes } from '@mendshift/contract/verification';
import { expect } from 'vitest';
import { test } from '#test';
import {
  aClinician,
  aFacility,
  decideOn,
  profileDetails,
} from '#test/scenarios/people';

const { listQueue, countQueue, findAccounts, getSubmission, approve, reject } =
  verificationRoutes;

test('the queue pages oldest first, and an edit keeps its place', async ({
  world,
}) => {
  const first = await aClinician(world, { verified: false });
  await world.advance({ hours: 1 });
  const second = await aFacility(world, { verified: false });
  await world.advance({ hours: 1 });
  const third = await aClinician(world, { verified: false });
  await aClinician(world);
  await world.advance({ hours: 1 });
  await first.call(profileRoutes.saveProfile, {
    body: { ...profileDetails, yearsExp: 9 },
  });
  const verifier = await world.signIn('admin');

  const page = await verifier.call(listQueue, { query: { limit: 2 } });
  expect(page.items).toMatchObject([
    { userId: first.id, request: 'new' },
    { userId: second.id },
  ]);
  expect(
    await verifier.call(listQueue, {
      query: { limit: 2, cursor: page.nextCursor ?? '' },
    }),
  ).toMatchObject({ items: [{ userId: third.id }], nextCursor: null });
  expect(
    (await verifier.call(listQueue, { query: { role: 'facility' } })).items,
  ).toMatchObject([{ userId: second.id }]);
  expect(await verifier.call(countQueue)).toEqual({
    clinician: 2,
    facility: 1,
  });
});

test('one approval verifies the profile and its licenses, tells her in her language, and is recorded', async ({
  world,
}) => {
  const verifier = await world.signIn('admin');
  await world.watchMessages();
  const dana = await aClinician(world, {
    verified: false,
    language: 'es',
    licenses: [{ state: 'NY' }, { state: 'NJ' }],
  });
  await dana.registerForPush();
  await world.tick();
  expect(verifier.takeEmails()).toMatchObject([
    { subject: 'New account to verify: Dana Whitfield' },
  ]);

  const params = { userId: dana.id };
  const { revision } = await verifier.call(getSubmission, { params });
  expect(
    await verifier.call(approve, { params, body: { revision } }),
  ).toMatchObject({
    verification: 'verified',
    request: null,
    profile: { licenses: [{ status: 'verified' }, { status: 'verified' }] },
    decisions: [
      {
        verdict: 'approved',
        decidedBy: verifier.email,
        decidedAt: world.now.toISOString(),
      },
    ],
  });
  await world.tick();
  expect(dana.takeEmails()).toMatchObject([
    { subject: 'Tu perfil está verificado y ya puedes postularte' },
  ]);
  expect(dana.takePushes()).toMatchObject([
    { title: 'Tu perfil está verificado' },
  ]);
});

test('a decision is refused if the submission changed after it was opened', async ({
  world,
}) => {
  const dana = await aClinician(world, { verified: false });
  const verifier = await world.signIn('admin');
  const params = { userId: dana.id };
  const { revision } = await verifier.call(getSubmission, { params });
  await dana.call(profileRoutes.saveProfile, {
    body: { ...profileDetails, discipline: 'SLP' },
  });

  expect(
    await verifier.refusal(approve, { params, body: { revision } }),
  ).toMatchObject({ status: 409, code: 'submission_changed' });
});

test('of two verifiers deciding at once, one is heard', async ({ world }) => {
  const owner = await aFacility(world, { verified: false });
  const [one, other] = await Promise.all([
    world.signIn('admin'),
    world.signIn('admin'),
  ]);
  const params = { userId: owner.id };
  const { revision } = await one.call(getSubmission, { params });

  const answers = await Promise.all([
    one.attempt(approve, { params, body: { revision } }),
    other.attempt(reject, {
      params,
      body: { revision, reason: 'No such address.' },
    }),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await one.call(getSubmission, { params })).decisions).toHaveLength(1);
});

test('a rejection needs a reason, which she sees until she resubmits', async ({
  world,
}) => {
  const dana = await aClinician(world, { verified: false });
  const verifier = await world.signIn('admin');
  const reason = 'The name on the license is <b>Dana</b> & Co.';
  expect(
    await verifier.refusal(reject, {
      params: { userId: dana.id },
      body: { revision: 1, reason: ' ' },
    }),
  ).toMatchObject({ fields: { reason: 'Fill this in.' } });

  await decideOn(dana, 'reject', reason);
  await world.tick();
  expect(await dana.call(authRoutes.getMe)).toMatchObject({
    verification: 'rejected',
    rejectReason: reason,
  });
  expect(dana.takeEmails()).toMatchObject([
    { html: expect.stringContaining('&lt;b&gt;Dana') },
  ]);

  expect(
    await dana.call(profileRoutes.saveProfile, { body: profileDetails }),
  ).toMatchObject({
    verification: 'pending',
    rejectReason: null,
    licenses: [{ status: 'pending', rejectReason: null }],
  });
  expect((await verifier.call(listQueue)).items).toMatchObject([
    { request: 'resubmission' },
  ]);
});

test('the verifier is shown what changed since the last approval', async ({
  world,
}) => {
  const dana = await aClinician(world);
  await dana.call(profileRoutes.saveProfile, {
    body: { ...profileDetails, name: 'Dana Okafor' },
  });
  const verifier = await world.signIn('admin');

  expect(
    await verifier.call(getSubmission, { params: { userId: dana.id } }),
  ).toMatchObject({
    request: 'change',
    changes: [
      { field: 'name', before: 'Dana Whitfield', after: 'Dana Okafor' },
    ],
  });
});

test('a license number used twice in a state is flagged, however it is punctuated', async ({
  world,
}) => {
  const holder = await aClinician(world, {
    name: 'Maya Reyes',
    licenses: [{ number: 'PT 070.123' }],
  });
  const copier = await aClinician(world, {
    verified: false,
    licenses: [{ number: 'pt-070123' }],
  });
  await aClinician(world, {
    verified: false,
    licenses: [{ number: 'PT 070.123', state: 'NJ' }],
  });
  const verifier = await world.signIn('admin');

  const { items } = await verifier.call(listQueue);
  expect(items.filter((item) => item.hasDuplicateLicense)).toMatchObject([
    { userId: copier.id },
  ]);
  expect(
    await verifier.call(getSubmission, { params: { userId: copier.id } }),
  ).toMatchObject({ duplicates: [{ userId: holder.id, name: 'Maya Reyes' }] });
});

test('any account can be found by name, email or license number', async ({
  world,
}) => {
  const jose = await aClinician(world, {
    name: "José O'Neil",
    email: 'a@example.test',
    licenses: [{ number: '070.555' }],
  });
  const owner = await aFacility(world, {
    name: "St. Joseph's",
    email: 'b@example.test',
  });
  const newcomer = await world.signIn('clinician', {
    email: 'pat.lee@example.test',
  });
  const verifier = await world.signIn('admin');
  const found = async (query: object) =>
    (await verifier.call(findAccounts, { query })).items.map(
      ({ userId }) => userId,
    );

  expect(await found({ search: 'oneil, jose' })).toEqual([jose.id]);
  expect(await found({ search: 'JOSE' })).toEqual([jose.id, owner.id]);
  expect(await found({ search: 'jose', role: 'facility' })).toEqual([owner.id]);
  expect(await found({ search: ' Pat.Lee@Example.test ' })).toEqual([
    newcomer.id,
  ]);
  expect(await found({ search: '070-555' })).toEqual([jose.id]);
  expect(await found({ search: 'j%l' })).toEqual([]);
  const { nextCursor } = await verifier.call(findAccounts, {
    query: { search: 'example', limit: 2 },
  });
  expect(await found({ search: 'example', cursor: nextCursor })).toEqual([
    newcomer.id,
  ]);
});
