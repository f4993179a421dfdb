import { bookingRoutes } from '@mendshift/contract/applications';
import type { PostingInput } from '@mendshift/contract/shifts';
import { timesheetsRoutes } from '@mendshift/contract/timesheets';
import { describe, expect } from 'vitest';
import { test, type World } from '#test';
import { aClinician, aFacility } from '#test/scenarios/people';
import { contract, fullTime } from '#test/scenarios/postings';
import { bookDay, submitHours, thatEvening } from '#test/scenarios/timesheets';

const {
  getTimesheet,
  previewHours,
  saveTimesheetDraft,
  submitTimesheet,
  listTimesheets,
  approveTimesheet,
  rejectTimesheet,
} = timesheetsRoutes;
const times = { clockIn: '08:00', clockOut: '16:30', breakMin: 30 };

async function aBookedDay(world: World, posting?: Partial<PostingInput>) {
  const day = await bookDay(
    await aFacility(world, { name: 'Cedar Bend Rehab' }),
    await aClinician(world, { name: 'Dana Whitfield' }),
    posting,
  );
  return {
    ...day,
    params: { id: day.bookingId },
    body: { ...times, bookingId: day.bookingId },
  };
}

async function aWorkedDay(world: World, posting?: Partial<PostingInput>) {
  const day = await aBookedDay(world, posting);
  await world.moveTo(thatEvening);
  return day;
}

describe('submitting', () => {
  test('waits for the end of the shift', async ({ world }) => {
    const { clinician, params, body } = await aBookedDay(world);
    await world.moveTo('2027-02-10T21:29:00Z');
    expect(await clinician.call(getTimesheet, { params })).toMatchObject({
      blocked: 'timesheet_not_due',
      timesheet: null,
      day: { startTime: '08:00', endTime: '16:30', breakMin: 30 },
    });
    expect(await clinician.refusal(submitTimesheet, { body })).toMatchObject({
      status: 409,
      code: 'timesheet_not_due',
    });

    await world.advance({ minutes: 1 });
    expect(await clinician.call(submitTimesheet, { body })).toMatchObject({
      status: 'submitted',
      hours: 8,
      pay: 480,
      clockIn: '2027-02-10T13:00:00.000Z',
    });
  });

  test('stores what the preview showed, with pay rounded half up', async ({
    world,
  }) => {
    const day = await aWorkedDay(world, { hourlyRate: 40.1 });
    const query = { ...times, clockOut: '16:38' };
    const figures = { hours: 8.25, pay: 330.83 };
    expect(
      await day.clinician.call(previewHours, { params: day.params, query }),
    ).toMatchObject(figures);
    expect(await submitHours(day, query)).toMatchObject(figures);
  });

  test('names the limit beside the field', async ({ world }) => {
    const { clinician, body } = await aWorkedDay(world, { endTime: '16:00' });
    const { fields } = await clinician.refusal(submitTimesheet, {
      body: { ...body, clockOut: '18:38' },
    });
    expect(fields).toEqual({
      clockOut: "That's 10.25 hours. The most for this shift is 10.00.",
    });
  });

  test('twice at once makes one sheet and one email, which leaves her notes out', async ({
    world,
  }) => {
    const day = await aWorkedDay(world);
    await world.watchMessages();
    const entry = { notes: 'Stayed with Mr. Alvarez.' };
    const [first, second] = await Promise.all([
      submitHours(day, entry),
      submitHours(day, entry),
    ]);
    expect(second).toEqual(first);
    expect(
      (await day.clinician.refusal(submitTimesheet, { body: day.body })).code,
    ).toBe('timesheet_waiting');

    await world.tick();
    const emails = day.facility.takeEmails();
    expect(emails.map(({ subject }) => subject)).toEqual([
      'Timesheet to approve: Dana Whitfield, Wed, Feb 10, 8.00 hours',
    ]);
    expect(JSON.stringify(emails)).not.toContain('Alvarez');
  });

  test("by application finds a contract's day from the clock-in", async ({
    world,
  }) => {
    const { clinician, applicationId } = await aWorkedDay(world, {
      ...contract,
      date: '2027-02-08',
      endDate: '2027-02-19',
    });
    const sheet = await clinician.call(submitTimesheet, {
      body: {
        applicationId,
        clockIn: '2027-02-09T13:00:00Z',
        clockOut: '2027-02-09T21:30:00Z',
        breakMin: 30,
      },
    });
    expect(sheet).toMatchObject({ hours: 8, day: { date: '2027-02-09' } });
    expect(
      (
        await clinician.refusal(submitTimesheet, {
          body: { ...times, applicationId },
        })
      ).fields,
    ).toHaveProperty('bookingId');
  });

  test('is closed while the day is marked as a no-show', async ({ world }) => {
    const { facility, clinician, params, body } = await aWorkedDay(world);
    await facility.call(bookingRoutes.markNoShow, { params });
    expect((await clinician.refusal(submitTimesheet, { body })).code).toBe(
      'timesheet_no_show',
    );
    await facility.call(bookingRoutes.undoNoShow, { params });
    expect((await clinician.call(submitTimesheet, { body })).status).toBe(
      'submitted',
    );
  });

  test('is not for a full-time role', async ({ world }) => {
    const { clinician, body } = await aWorkedDay(world, {
      ...fullTime,
      date: '2027-02-10',
    });
    expect((await clinician.refusal(submitTimesheet, { body })).status).toBe(
      404,
    );
  });
});

test('a draft is kept for her, and the facility neither sees nor hears of it', async ({
  world,
}) => {
  const { clinician, facility, params } = await aWorkedDay(world);
  await world.watchMessages();
  const { id } = await clinician.call(saveTimesheetDraft, {
    params,
    body: { ...times, notes: 'Check the break' },
  });

  expect(
    (await clinician.call(getTimesheet, { params })).timesheet,
  ).toMatchObject({ status: 'draft', notes: 'Check the break' });
  expect((await facility.call(getTimesheet, { params })).timesheet).toBeNull();
  expect((await facility.call(listTimesheets)).items).toEqual([]);
  expect(
    (await facility.refusal(approveTimesheet, { params: { id } })).status,
  ).toBe(409);
});

describe('deciding', () => {
  test('a rejection needs a reason, and the corrected sheet must be seen before it is approved', async ({
    world,
  }) => {
    const day = await aWorkedDay(world);
    const { facility, clinician } = day;
    const { id, revision } = await submitHours(day);
    const params = { id };
    await world.watchMessages();

    expect(
      (
        await facility.refusal(rejectTimesheet, {
          params,
          body: { reason: ' ' },
        })
      ).fields,
    ).toHaveProperty('reason');
    await facility.call(rejectTimesheet, {
      params,
      body: { reason: 'You left at four.' },
    });
    await world.tick();
    expect(clinician.takeEmails()).toMatchObject([
      { text: expect.stringContaining('You left at four.') },
    ]);

    expect(await submitHours(day, { clockOut: '16:00' })).toMatchObject({
      id,
      status: 'submitted',
      hours: 7.5,
    });
    await world.tick();
    expect(facility.takeEmails()).toMatchObject([
      { subject: expect.stringContaining('7.50 hours') },
    ]);
    expect(
      (await facility.refusal(approveTimesheet, { params, body: { revision } }))
        .code,
    ).toBe('timesheet_changed');
  });

  test('approval locks the sheet, tells her once and opens the review', async ({
    world,
  }) => {
    const day = await aWorkedDay(world);
    const { facility, clinician } = day;
    const params = { id: (await submitHours(day)).id };
    await world.watchMessages();

    await Promise.all([
      facility.call(approveTimesheet, { params }),
      facility.call(approveTimesheet, { params }),
    ]);
    await world.tick();
    expect(clinician.takeEmails()).toMatchObject([
      {
        subject: 'Approved: 8.00 hours on Wed, Feb 10 at Cedar Bend Rehab',
        text: expect.stringContaining(`/reviews/${day.applicationId}`),
      },
    ]);
    expect(
      await clinician.call(getTimesheet, { params: day.params }),
    ).toMatchObject({ canReview: true, timesheet: { status: 'approved' } });
    expect(
      (
        await clinician.refusal(saveTimesheetDraft, {
          params: day.params,
          body: times,
        })
      ).code,
    ).toBe('timesheet_locked');
    expect(
      (
        await facility.refusal(rejectTimesheet, {
          params,
          body: { reason: 'Too late' },
        })
      ).code,
    ).toBe('timesheet_locked');
  });

  test('is for its own facility alone, as reading is for the two parties', async ({
    world,
  }) => {
    const day = await aWorkedDay(world);
    const { id } = await submitHours(day);
    const [otherFacility, otherClinician] = [
      await aFacility(world),
      await aClinician(world),
    ];
    const refusals = await Promise.all([
      otherFacility.refusal(approveTimesheet, { params: { id } }),
      otherFacility.refusal(getTimesheet, { params: day.params }),
      otherClinician.refusal(getTimesheet, { params: day.params }),
      otherClinician.refusal(previewHours, {
        params: day.params,
        query: times,
      }),
      otherClinician.refusal(submitTimesheet, { body: day.body }),
    ]);
    expect(refusals.map(({ status }) => status)).toEqual(Array(5).fill(404));
    expect(
      (
        await otherFacility.call(listTimesheets, {
          query: { shiftId: day.shift.id },
        })
      ).items,
    ).toEqual([]);
  });
});

test('the queue pages from the longest waiting, and decided sheets from the newest', async ({
  world,
}) => {
  const [facility, clinician] = [
    await aFacility(world),
    await aClinician(world),
  ];
  const days = [];
  for (const date of ['2027-02-08', '2027-02-09', '2027-02-10'])
    days.push(await bookDay(facility, clinician, { date }));
  await world.moveTo(thatEvening);
  const ids = [];
  for (const day of days) {
    ids.push((await submitHours(day)).id);
    await world.advance({ minutes: 1 });
  }

  async function listed(status: 'submitted' | 'approved', shiftId?: string) {
    const query = { status, shiftId, limit: 2 };
    const { items, nextCursor: cursor } = await facility.call(listTimesheets, {
      query,
    });
    const rest = cursor
      ? (await facility.call(listTimesheets, { query: { ...query, cursor } }))
          .items
      : [];
    return [...items, ...rest].map(({ id }) => id);
  }
  expect(await listed('submitted')).toEqual(ids);
  expect(await listed('submitted', days[1]?.shift.id)).toEqual([ids[1]]);
  for (const id of ids)
    await facility.call(approveTimesheet, { params: { id } });
  expect(await listed('approved')).toEqual(ids.toReversed());
});
