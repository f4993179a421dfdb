import { reviewsRoutes } from '@mendshift/contract/reviews';
import { timesheetsRoutes } from '@mendshift/contract/timesheets';
import type { DemoCalendar } from './calendar';
import { caseload, hours } from './caseloads';
import { entriesOf, inTurn, type Cast } from './cast';
import { clinicians } from './clinicians';
import { facilities } from './facilities';
import { fill, submitHours } from './steps';
import { marketOf } from './towns';
import type { Story } from './timeline';

const praise = [
  'Organized from the first minute. My login and caseload were ready at the desk.',
  'Fair productivity target, and the aides are wonderful.',
  'Friendly team and a well-stocked gym. I would gladly go back.',
  '',
];
const reservations = [
  'Good people, though the records system is slow. Allow extra time for notes.',
  'A heavier caseload than posted. Parking is tight after 8.',
];

/** Shifts that were worked, approved and reviewed, which give each facility its rating. */
export async function* pastWork(cast: Cast, calendar: DemoCalendar): Story {
  const visits = entriesOf(facilities).flatMap(([login, { zip, stars }]) =>
    stars.map((given) => ({ facility: cast[login], zip, stars: given })),
  );

  for (const [turn, { facility, zip, stars }] of visits.entries()) {
    const locals = entriesOf(clinicians).filter(
      ([, local]) => marketOf(local.zip) === marketOf(zip),
    );
    const [login, { discipline }] = inTurn(locals, turn % 4 === 0 ? 0 : turn);
    const daysAgo = 5 + (turn % 21);

    yield { days: -daysAgo - 3 };
    const day = await fill(facility, cast[login], {
      ...caseload(discipline, turn),
      ...hours.day,
      date: calendar.day(-daysAgo),
    });
    yield { days: -daysAgo + 1 };
    const timesheet = await submitHours(cast[login], day);
    await facility.call(timesheetsRoutes.approveTimesheet, {
      params: { id: timesheet.id },
    });
    const comment = inTurn(stars === 5 ? praise : reservations, turn);
    await cast[login].call(reviewsRoutes.addReview, {
      body: { applicationId: day.applicationId, stars, comment },
    });
  }
}
