import {
  applicationRoutes,
  bookingRoutes,
  myShiftsRoutes,
} from '@mendshift/contract/applications';
import { applicantRoutes } from '@mendshift/contract/schedule';
import { expect } from 'vitest';
import { test } from '#test';
import { apply, book, dayOf, editShift, offer } from '#test/scenarios/bookings';
import { aClinician, aFacility } from '#test/scenarios/people';
import { postShift } from '#test/scenarios/postings';

test('open applications are listed soonest posting first, and page without repeats', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const [dana, maya] = [
    await aClinician(world, { name: 'Dana Whitfield' }),
    await aClinician(world, { name: 'Maya Reyes' }),
  ];
  const [later, sooner] = [
    await postShift(facility, { date: '2027-02-12' }),
    await postShift(facility),
  ];
  await apply(maya, later);
  await world.advance({ minutes: 1 });
  await offer(facility, dana, later);
  await apply(dana, sooner);
  await facility.call(applicationRoutes.reject, {
    params: await apply(maya, sooner),
  });

  const first = await facility.call(applicantRoutes.listApplicants, {
    query: { limit: 2 },
  });
  const second = await facility.call(applicantRoutes.listApplicants, {
    query: { limit: 2, cursor: first.nextCursor ?? undefined },
  });
  expect([...first.items, ...second.items]).toMatchObject([
    {
      shift: { id: sooner.id },
      clinician: { name: 'Dana Whitfield' },
      can: { shortlist: true, offer: true, reject: true, release: false },
    },
    { shift: { id: later.id }, clinician: { name: 'Maya Reyes' } },
    {
      status: 'offered',
      offerExpiresAt: '2027-02-02T15:01:00.000Z',
      can: { shortlist: false, offer: false, reject: true },
    },
  ]);
  expect(
    (
      await facility.call(applicantRoutes.listApplicants, {
        query: { status: 'offered' },
      })
    ).items,
  ).toEqual(second.items);
});

test("a posting's people are split into applicants and booked, with the closed ones last", async ({
  world,
}) => {
  const facility = await aFacility(world);
  const shift = await postShift(facility, { headcount: 3 });
  await facility.call(applicationRoutes.reject, {
    params: await apply(await aClinician(world), shift),
  });
  await facility.call(applicationRoutes.release, {
    params: await book(facility, await aClinician(world), shift),
  });
  await world.advance({ minutes: 1 });
  await apply(await aClinician(world), shift);
  await book(facility, await aClinician(world), shift);

  const standings = async (group: 'applicants' | 'booked') => {
    const { items } = await facility.call(
      applicantRoutes.listPostingApplicants,
      { params: shift, query: { group } },
    );
    return items.map(({ status, closedReason }) => closedReason ?? status);
  };
  expect(await standings('applicants')).toEqual(['applied', 'not_selected']);
  expect(await standings('booked')).toEqual(['accepted', 'released']);
});

test('a facility sees her qualifications, her phone only while she is booked, and nothing of her home', async ({
  world,
}) => {
  const [facility, dana] = [
    await aFacility(world),
    await aClinician(world, {
      licenses: [{ state: 'NY', number: '041277', expiry: '2028-06-30' }],
    }),
  ];
  const application = await offer(facility, dana, await postShift(facility));
  const profile = () =>
    facility.call(applicantRoutes.getApplicant, { params: application });

  const offered = await profile();
  expect(Object.keys(offered.clinician)).toEqual([
    'id',
    'name',
    'discipline',
    'specialties',
    'yearsExp',
    'phone',
  ]);
  expect(offered.licenses).toEqual([
    { state: 'NY', number: '041277', expiry: '2028-06-30' },
  ]);
  expect(offered).toMatchObject({
    clinician: { phone: null },
    licensed: true,
    history: [{ status: 'applied' }, { status: 'offered' }],
  });

  await dana.call(applicationRoutes.accept, { params: application });
  expect((await profile()).clinician.phone).toBe('+12125550142');

  await dana.call(applicationRoutes.callOut, { params: application });
  expect((await profile()).clinician.phone).toBeNull();
});

test('a facility is not told that she withdrew for work elsewhere', async ({
  world,
}) => {
  const [facility, rival, dana] = [
    await aFacility(world),
    await aFacility(world),
    await aClinician(world),
  ];
  const application = await apply(dana, await postShift(facility));
  await book(rival, dana, await postShift(rival));

  const { closedReason, history } = await facility.call(
    applicantRoutes.getApplicant,
    { params: application },
  );
  expect([closedReason, history.at(-1)?.closedReason]).toEqual([
    'withdrew',
    'withdrew',
  ]);
  expect(
    await rival.refusal(applicantRoutes.getApplicant, { params: application }),
  ).toMatchObject({ status: 404 });
  expect(
    await rival.refusal(applicantRoutes.listPostingApplicants, {
      params: { id: application.shiftId },
    }),
  ).toMatchObject({ status: 404 });
});

test('a license for another state, or one that lapses first, is shown as not covering', async ({
  world,
}) => {
  const facility = await aFacility(world);
  const shift = await postShift(facility);
  await apply(
    await aClinician(world, {
      licenses: [{ state: 'NJ', expiry: '2028-06-30' }],
    }),
    shift,
  );
  await apply(
    await aClinician(world, {
      licenses: [{ state: 'NY', expiry: '2027-02-09' }],
    }),
    shift,
  );

  expect(
    (await facility.call(applicantRoutes.listApplicants)).items.map(
      ({ licensed }) => licensed,
    ),
  ).toEqual([false, false]);
});

test('the facility sees who has confirmed, and who has not seen a new time', async ({
  world,
}) => {
  const [facility, dana] = [await aFacility(world), await aClinician(world)];
  const shift = await postShift(facility);
  const application = await book(facility, dana, shift);
  const day = await dayOf(dana, application);
  const profile = () =>
    facility.call(applicantRoutes.getApplicant, { params: application });

  await dana.call(bookingRoutes.answer, {
    params: day,
    body: { answer: 'confirmed' },
  });
  expect(await profile()).toMatchObject({
    changeUnseen: false,
    days: [{ attendance: 'confirmed' }],
  });

  await editShift(facility, shift, { startTime: '10:00' });
  await profile();
  expect(await profile()).toMatchObject({
    changeUnseen: true,
    days: [{ attendance: 'booked', startTime: '10:00' }],
  });

  await dana.call(myShiftsRoutes.getMyApplication, { params: application });
  await world.moveTo('2027-02-09T15:00:00Z');
  expect(await profile()).toMatchObject({
    changeUnseen: false,
    days: [{ attendance: 'unconfirmed' }],
  });
});

test('a no-show can be marked from 15 minutes after the start, and undone', async ({
  world,
}) => {
  const [facility, dana] = [await aFacility(world), await aClinician(world)];
  const application = await book(facility, dana, await postShift(facility));
  const day = await dayOf(dana, application);
  const profile = () =>
    facility.call(applicantRoutes.getApplicant, { params: application });

  await world.moveTo('2027-02-10T14:14:00Z');
  await dana.call(bookingRoutes.answer, {
    params: day,
    body: { answer: 'late', lateMinutes: 20 },
  });
  expect(await profile()).toMatchObject({
    can: { release: false },
    days: [{ attendance: 'late', lateMinutes: 20, action: null }],
  });

  await world.advance({ minutes: 1 });
  expect((await profile()).days).toMatchObject([{ action: 'mark_no_show' }]);

  await facility.call(bookingRoutes.markNoShow, { params: day });
  expect((await profile()).days).toMatchObject([
    { attendance: 'no_show', action: 'undo_no_show' },
  ]);
});
