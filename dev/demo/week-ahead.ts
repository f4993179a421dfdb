import {
  applicationRoutes,
  bookingRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import { addDays, feedRoutes } from '@mendshift/contract/shifts';
import { offer } from '../../server/test/scenarios/bookings';
import { postShift } from '../../server/test/scenarios/postings';
import type { DemoCalendar } from './calendar';
import { caseload, hours } from './caseloads';
import type { Cast } from './cast';
import { fill, openAndApply } from './steps';
import type { Story } from './timeline';

/** Cedar Bend's schedule: filled and open postings, applicants at each step, and a contract with a dropped day. */
export async function* cedarsWeek(cast: Cast, calendar: DemoCalendar): Story {
  const { cedar, maya, sofia } = cast;
  yield { hours: -70 };
  await fill(cedar, cast.amara, {
    ...caseload('SLP', 0),
    ...hours.morning,
    date: calendar.day(1),
  });
  await fill(cedar, cast.marcus, {
    ...caseload('PTA', 1),
    ...hours.early,
    date: calendar.weekday(2),
  });
  const date = calendar.weekday(3);
  const dropped = await fill(
    cedar,
    sofia,
    {
      ...caseload('OT', 0),
      ...hours.short,
      type: 'short_term',
      date,
      endDate: addDays(date, 20),
      weekdays: [1, 3, 5],
    },
    1,
  );
  await sofia.call(bookingRoutes.callOutDay, {
    params: dropped,
    body: { reason: 'Jury duty' },
  });

  yield { hours: -22 };
  await openAndApply(
    cast.renee,
    await postShift(cedar, {
      ...caseload('COTA', 0),
      ...hours.afternoon,
      date: calendar.day(1),
    }),
  );
  const urgent = await postShift(cedar, {
    ...caseload('PT', 5),
    ...hours.day,
    date: calendar.weekday(2),
    headcount: 2,
    urgent: true,
  });
  const shortlisted = await openAndApply(
    maya,
    urgent,
    'I covered this unit last month.',
  );
  await cedar.call(applicationRoutes.shortlist, { params: shortlisted });
  yield { hours: -4 };
  for (const applicant of [cast.jon, cast.lena, cast.wade])
    await openAndApply(applicant, urgent);
}

/** Dana's shifts: two bookings, a raise, a cancellation, applications, saved postings and an offer. */
export async function* danasWeek(
  { dana, cedar, juniper, pecan, lantern, stride }: Cast,
  calendar: DemoCalendar,
): Story {
  yield { hours: -60 };
  await fill(cedar, dana, {
    ...caseload('PT', 0),
    ...hours.day,
    date: calendar.day(1),
    headcount: 2,
  });
  const raised = await fill(pecan, dana, {
    ...caseload('PT', 22),
    ...hours.morning,
    date: calendar.weekday(4),
  });
  const cancelled = await fill(lantern, dana, {
    ...caseload('PT', 3),
    ...hours.day,
    date: calendar.weekday(5),
  });

  yield { hours: -30 };
  await lantern.call(postingChangeRoutes.cancelShift, {
    params: { id: cancelled.shiftId },
    body: { reason: 'Low census' },
  });
  const shortlisted = await openAndApply(
    dana,
    await postShift(stride, {
      ...caseload('PT', 4),
      ...hours.short,
      date: calendar.weekday(6),
    }),
  );
  await stride.call(applicationRoutes.shortlist, { params: shortlisted });
  const role = {
    type: 'full_time',
    weekdays: [1, 2, 3, 4, 5],
    salaryMin: 92_000,
    salaryMax: 108_000,
  } satisfies Parameters<typeof postShift>[1];
  await openAndApply(
    dana,
    await postShift(cedar, {
      ...caseload('PT', 2),
      ...hours.day,
      ...role,
      date: calendar.weekday(45),
    }),
  );
  const { items } = await dana.call(feedRoutes.listFeed, {
    query: { sort: 'pay', maxMiles: 50, limit: 3 },
  });
  for (const shift of items)
    await dana.call(feedRoutes.saveShift, { params: shift });

  yield { hours: -19 };
  await pecan.call(postingChangeRoutes.editShift, {
    params: { id: raised.shiftId },
    body: { hourlyRate: 66 },
  });
  yield { minutes: -140 };
  const date = calendar.weekday(8);
  await offer(
    juniper,
    dana,
    await postShift(juniper, {
      ...caseload('PT', 1),
      ...hours.short,
      type: 'short_term',
      date,
      endDate: addDays(date, 41),
      weekdays: [1, 3, 5],
    }),
  );
  yield { minutes: -4 };
  await postShift(lantern, {
    ...caseload('PT', 33),
    ...hours.afternoon,
    date: calendar.weekday(3),
    urgent: true,
  });
}
