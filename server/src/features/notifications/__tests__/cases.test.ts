import { applicationRoutes } from '@mendshift/contract/applications';
import { authRoutes } from '@mendshift/contract/auth';
import { notificationKinds } from '@mendshift/contract/notifications';
import { expect } from 'vitest';
import { test } from '#test';
import { book, cancelShift, offer, on } from '#test/scenarios/bookings';
import { anAvailableClinician } from '#test/scenarios/matching';
import { aClinician, aFacility } from '#test/scenarios/people';
import { postShift } from '#test/scenarios/postings';
import { chatNotice, inboxOf, received } from './fixtures';

test.for([
  { emailOn: true, pushOn: true },
  { emailOn: true, pushOn: false },
  { emailOn: false, pushOn: true },
  { emailOn: false, pushOn: false },
])(
  'with email $emailOn and push $pushOn, each kind reaches the inbox and the channels that are on',
  async (switches, { world }) => {
    const facility = await aFacility(world);
    await facility.call(authRoutes.updateMe, { body: { emailOn: false } });
    const pat = await (await anAvailableClinician(world)).registerForPush();
    await pat.call(authRoutes.updateMe, { body: switches });
    await world.watchMessages();
    const expectOneMessage = async () => {
      await world.advance({ minutes: 5 });
      expect(received(pat)).toEqual({
        emails: Number(switches.emailOn),
        pushes: Number(switches.pushOn),
      });
    };

    const shift = await postShift(facility);
    await expectOneMessage();
    await postShift(facility, { date: '2027-02-13', urgent: true });
    await expectOneMessage();
    const application = await offer(facility, pat, shift);
    await expectOneMessage();
    await pat.call(applicationRoutes.accept, on(application));
    await expectOneMessage();
    await chatNotice(world, pat);
    await expectOneMessage();
    world.now = new Date('2027-02-09T14:00:00Z');
    await expectOneMessage();
    await cancelShift(facility, shift);
    await expectOneMessage();

    expect((await inboxOf(pat)).map(({ kind }) => kind).sort()).toEqual(
      [...notificationKinds].sort(),
    );
    expect(await world.signInByCode('clinician', pat.email)).toMatchObject({
      id: pat.id,
    });
  },
);

test("a cancellation reaches each clinician in her own language, whatever the recruiter's", async ({
  world,
}) => {
  const facility = await aFacility(world);
  const ana = await (
    await aClinician(world, { language: 'es' })
  ).registerForPush();
  const pat = await (await aClinician(world)).registerForPush();
  const shift = await postShift(facility, { headcount: 2 });
  await book(facility, ana, shift);
  await book(facility, pat, shift);
  await world.watchMessages();
  await cancelShift(facility, shift);
  await world.tick();

  for (const [person, word, day, longDay] of [
    [ana, /cancelado/i, 'mié 10 feb', /miércoles, 10 de febrero/i],
    [pat, /cancelled/i, 'Wed, Feb 10', /Wednesday, February 10/],
  ] as const) {
    const emails = person.takeEmails();
    expect(emails).toMatchObject([
      {
        subject: expect.stringMatching(word),
        text: expect.stringMatching(longDay),
      },
    ]);
    expect(emails[0]?.subject).toContain(day);
    expect(person.takePushes()).toMatchObject([
      {
        title: expect.stringMatching(word),
        message: expect.stringContaining(day),
      },
    ]);
  }
});

test('a Chicago shift posted from Los Angeles is 8:00 AM CDT to a reader in New York, on every channel', async ({
  world,
}) => {
  const address = {
    street: '1 Example Road',
    city: 'Chicago',
    state: 'IL',
    zip: '60611',
  };
  const facility = await aFacility(world, { address });
  const pat = await (
    await anAvailableClinician(world, { address, licenses: [{ state: 'IL' }] })
  ).registerForPush();
  await facility.call(authRoutes.updateMe, {
    body: { timeZone: 'America/Los_Angeles' },
  });
  await pat.call(authRoutes.updateMe, {
    body: { timeZone: 'America/New_York' },
  });
  await world.watchMessages();
  await postShift(facility, {
    date: '2027-06-15',
    startTime: '08:00',
    endTime: '16:00',
  });
  await world.tick();

  const hours = expect.stringContaining('8:00 AM–4:00 PM CDT');
  expect(await inboxOf(pat)).toMatchObject([{ body: hours }]);
  expect(pat.takeEmails()).toMatchObject([{ subject: hours, html: hours }]);
  expect(pat.takePushes()).toMatchObject([{ message: hours }]);
});
