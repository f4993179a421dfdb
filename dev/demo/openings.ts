import type { Discipline } from '@mendshift/contract/core';
import { addDays } from '@mendshift/contract/shifts';
import { postShift } from '../../server/test/scenarios/postings';
import type { DemoCalendar } from './calendar';
import { caseload, hours } from './caseloads';
import { entriesOf, inTurn, type Cast } from './cast';
import { facilities } from './facilities';
import type { Story } from './timeline';

const demand: Discipline[] = ['PT', 'OT', 'PT', 'SLP', 'PTA', 'OT', 'COTA'];

/** Three weeks of open postings at every facility, posted over the last few days. */
export async function* openings(cast: Cast, calendar: DemoCalendar): Story {
  let turn = 0;
  for (const [place, [login]] of entriesOf(facilities).reverse().entries()) {
    for (const discipline of demand) {
      yield { hours: ++turn - 90 };
      await postShift(cast[login], {
        ...caseload(discipline, turn + place),
        ...inTurn(Object.values(hours), turn),
        date: calendar.day(3 + ((turn * 5) % 19)),
        headcount: inTurn([1, 1, 2], turn),
      });
    }

    const work = caseload(inTurn(demand, place), place);
    const date = calendar.weekday(12 + (place % 5));
    const salaryMin = Math.round(work.hourlyRate * 1.35) * 1000;
    await postShift(
      cast[login],
      place % 3 === 0
        ? {
            ...work,
            ...hours.day,
            type: 'full_time',
            date,
            weekdays: [1, 2, 3, 4, 5],
            salaryMin,
            salaryMax: salaryMin + 14_000,
          }
        : {
            ...work,
            ...hours.short,
            type: 'short_term',
            date,
            endDate: addDays(date, 34),
            weekdays: [2, 4],
          },
    );
  }
}
