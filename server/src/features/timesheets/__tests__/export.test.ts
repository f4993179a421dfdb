import { timesheetsRoutes } from '@mendshift/contract/timesheets';
import { expect } from 'vitest';
import { test } from '#test';
import { aClinician, aFacility } from '#test/scenarios/people';
import {
  bookDay,
  submitAndApprove,
  submitHours,
  thatEvening,
} from '#test/scenarios/timesheets';

const { exportApprovedHours, totalApprovedHours } = timesheetsRoutes;

test("both sides export a period's approved hours, and text stays text", async ({
  world,
}) => {
  const facility = await aFacility(world, { name: '=1+1' });
  const clinician = await aClinician(world, {
    name: 'María Peña, DPT',
    language: 'es',
  });
  const night = await bookDay(facility, clinician, {
    date: '2027-02-05',
    startTime: '19:00',
    endTime: '07:00',
    hourlyRate: 62.5,
  });
  const undecided = await bookDay(facility, clinician, { date: '2027-02-04' });
  const later = await bookDay(facility, clinician, { date: '2027-02-06' });
  await world.moveTo(thatEvening);
  await submitAndApprove(night, {
    clockOut: '07:10',
    notes: '@desk\nleft late',
  });
  await submitHours(undecided);
  await submitAndApprove(later);

  const query = { from: '2027-02-01', to: '2027-02-05' };
  const { body, headers } = await facility.attempt(exportApprovedHours, {
    query,
  });
  expect(body.split('\r\n')).toEqual([
    '\uFEFFDate,Facility,Clinician,Discipline,Specialty,Clock in,Clock out,Time zone,Break (minutes),Hours,Hourly rate (USD),Pay (USD),Approved on,Notes',
    `2027-02-05,'=1+1,"María Peña, DPT",PT,Orthopedics,2027-02-05 19:00,2027-02-06 07:10,America/New_York,30,11.75,62.50,734.38,2027-02-10,"'@desk\nleft late"`,
    '',
  ]);
  expect(headers.get('content-disposition')).toContain(
    'mendshift-2027-02-01-2027-02-05.csv',
  );
  expect(
    (await clinician.attempt(exportApprovedHours, { query })).body,
  ).toMatch(/^\uFEFFFecha,Centro.*\r\n2027-02-05.*Ortopedia/);
  expect(
    await clinician.call(totalApprovedHours, {
      query: { ...query, to: '2027-02-06' },
    }),
  ).toEqual({ count: 2, hours: 19.75, pay: 1214.38 });
  expect(
    await (await aFacility(world)).call(totalApprovedHours, { query }),
  ).toEqual({ count: 0, hours: 0, pay: 0 });
});

test('a period runs forward, for a year at most', async ({ world }) => {
  const facility = await aFacility(world);
  const problemWith = async (to: string) =>
    (
      await facility.refusal(exportApprovedHours, {
        query: { from: '2027-02-01', to },
      })
    ).fields;
  expect(await problemWith('2027-01-31')).toEqual({
    to: 'Choose a date on or after the first.',
  });
  expect(await problemWith('2028-03-01')).toEqual({
    to: 'Export up to a year at a time.',
  });
});
