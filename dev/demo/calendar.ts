import { addDays, weekdayOf } from '@mendshift/contract/shifts';
import { localMoment } from '../../server/src/platform/zones';

/** Dates counted from the day of seeding, so that the demo is always current. */
export class DemoCalendar {
  readonly today: string;

  constructor(now: Date) {
    this.today = localMoment(now, 'America/Chicago').date;
  }

  day(offset: number): string {
    return addDays(this.today, offset);
  }

  /** The `count`th day from Monday to Friday after today, or before it if negative. */
  weekday(count: number): string {
    let date = this.today;
    for (let left = Math.abs(count); left > 0;) {
      date = addDays(date, Math.sign(count));
      if (weekdayOf(date) % 6 !== 0) left--;
    }
    return date;
  }
}
