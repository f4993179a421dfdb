import { accountRoutes } from '@mendshift/contract/accounts';
import { applicationRoutes } from '@mendshift/contract/applications';
import { authRoutes } from '@mendshift/contract/auth';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '#test';
import type { Person } from '#test/person';
import { book, editShift } from '#test/scenarios/bookings';
import { aThread, say } from '#test/scenarios/chat';
import { aClinician, aFacility } from '#test/scenarios/people';
import { postShift } from '#test/scenarios/postings';
import {
  bookDay,
  submitAndApprove,
  submitHours,
  thatEvening,
} from '#test/scenarios/timesheets';
import type { World } from '#test/world';

const { checkDeletion, deleteAccount } = accountRoutes;
const home = {
  street: '77 Larkspur Lane',
  city: 'New York',
  state: 'NY',
  zip: '10001',
};
const secondReminder = '2027-02-10T11:00:00Z';

/** The tables in which any of these texts can still be read. */
async function tablesHolding({ db }: World, texts: string[]) {
  const found = [];
  for (const { schema, name } of await db.introspection.getTables()) {
    const { rows } = await sql`
      select from ${sql.table(`${schema}.${name}`)} record
      where record::text like any(${texts.map((text) => `%${text}%`)})`.execute(
      db,
    );
    if (rows.length > 0) found.push(name);
  }
  return found;
}

async function applyToNewShift(facility: Person, clinician: Person) {
  const shift = await postShift(facility, { date: '2027-02-20' });
  const { body } = await clinician.request(
    'POST',
    `/shifts/${shift.id}/apply`,
    { note: 'A private note' },
  );
  return `/applications/${body.id}`;
}

test('a booking holds both sides until it ends, and its timesheet holds the facility', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const dana = await aClinician(world);
  const day = await bookDay(facility, dana);

  for (const moment of ['2027-02-05T12:00:00Z', '2027-02-10T18:00:00Z']) {
    await world.moveTo(moment);
    expect(await dana.refusal(deleteAccount)).toMatchObject({
      status: 409,
      code: 'deletion_shift_ahead',
    });
    expect(await facility.refusal(deleteAccount)).toMatchObject({
      status: 409,
      code: 'deletion_clinician_booked',
    });
  }

  await world.moveTo(thatEvening);
  await submitHours(day);
  expect(await facility.call(checkDeletion)).toEqual({
    blockedBy: 'deletion_timesheet_waiting',
  });
  expect(await dana.call(checkDeletion)).toEqual({ blockedBy: null });
});

test('a clinician leaves only her name on her work, and an unsigned review', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const dana = await aClinician(world, {
    phone: '212-555-0177',
    address: home,
    licenses: [{ number: 'PT-884420' }],
  });
  await say(dana, await aThread(facility, dana), 'A private message');
  const day = await bookDay(facility, dana);
  await world.moveTo(secondReminder);
  await world.moveTo(thatEvening);
  await submitAndApprove(day);
  await dana.request('POST', '/reviews', {
    applicationId: day.applicationId,
    stars: 4,
    comment: 'A kind team',
  });
  const application = await applyToNewShift(facility, dana);
  const missed = await postShift(facility, { date: '2027-02-22' });
  await dana.call(applicationRoutes.callOut, {
    params: await book(facility, dana, missed),
    body: { reason: 'A private reason' },
  });
  const personal = [
    dana.email,
    '5550177',
    '555-0177',
    home.street,
    'PT-884420',
    'A private',
  ];
  expect(await tablesHolding(world, personal)).toContain('events');

  await dana.call(deleteAccount);

  expect(await tablesHolding(world, personal)).toEqual([]);
  expect(await world.db.selectFrom('files').select('id').execute()).toEqual([]);
  expect(await dana.refusal(authRoutes.getMe)).toMatchObject({ status: 401 });
  const read = async (path: string) =>
    JSON.stringify((await facility.request('GET', path)).body);
  expect(await read(application)).toContain('"status":"withdrawn"');
  expect(
    await read('/timesheets/export?from=2027-02-01&to=2027-02-28'),
  ).toContain(dana.user.name);
  const reviews = await read(`/facilities/${facility.user.facilityId}/reviews`);
  expect(reviews).toContain('A kind team');
  expect(reviews).not.toContain('Dana');
});

test("a facility's postings are cancelled, and its contact details go", async ({
  world,
}) => {
  const facility = await aFacility(world, { phone: '212-555-0188' });
  const dana = await aClinician(world);
  const day = await bookDay(facility, dana, {
    arrivalNotes: 'Ask for Marguerite',
  });
  // Left unread, so that it is sent again with the directions.
  await editShift(facility, day.shift, { endTime: '17:00' });
  await world.moveTo(secondReminder);
  await world.moveTo(thatEvening);
  await submitAndApprove(day);
  await applyToNewShift(facility, dana);
  await world.watchMessages();

  await facility.call(deleteAccount);
  await world.tick();

  expect(dana.takeEmails().map(({ subject }) => subject)).toEqual([
    expect.stringMatching(/cancelled/i),
  ]);
  expect((await dana.request('GET', '/shifts')).body.items).toEqual([]);
  expect(
    await tablesHolding(world, [
      facility.email,
      '5550188',
      '555-0188',
      'Marguerite',
    ]),
  ).toEqual([]);
  const hours = await dana.request(
    'GET',
    '/timesheets/export?from=2027-02-01&to=2027-02-28',
  );
  expect(hours.body).toContain(facility.user.name);
});

test('accounts that never worked leave no trace, and the address can sign up afresh', async ({
  world,
}) => {
  await world.signIn('admin');
  const dana = await aClinician(world, {
    verified: false,
    name: 'Dana Quillfeather',
  });
  const facility = await aFacility(world, {
    verified: false,
    name: 'Quillfeather Rehab',
  });

  await dana.call(deleteAccount);
  await facility.call(deleteAccount);

  expect(
    await tablesHolding(world, ['Quillfeather', dana.id, facility.id]),
  ).toEqual([]);
  const again = await world.signInByCode('facility', dana.email);
  expect(again.user).toMatchObject({ role: 'facility', verification: 'draft' });
});

test('of an acceptance and a deletion at the same moment, only one succeeds', async ({
  world,
}) => {
  for (const leaver of [
    'clinician',
    'facility',
    'clinician',
    'facility',
  ] as const) {
    const people = {
      facility: await aFacility(world),
      clinician: await aClinician(world),
    };
    const application = await applyToNewShift(
      people.facility,
      people.clinician,
    );
    await people.facility.request('POST', `${application}/offer`, {});

    const replies = await Promise.all([
      people.clinician.request('POST', `${application}/accept`, {}),
      people[leaver].attempt(deleteAccount),
    ]);

    expect(
      replies.map(({ status }) => Math.floor(status / 100)).sort(),
    ).toEqual([2, 4]);
  }
});

test("of a timesheet and its facility's deletion at the same moment, only one succeeds", async ({
  world,
}) => {
  const days = [];
  for (let round = 0; round < 4; round++)
    days.push(await bookDay(await aFacility(world), await aClinician(world)));
  await world.moveTo(thatEvening);

  for (const day of days) {
    const outcomes = await Promise.allSettled([
      submitHours(day),
      day.facility.call(deleteAccount),
    ]);

    expect(outcomes.map(({ status }) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  }
});
