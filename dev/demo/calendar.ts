import { addDays, weekdayOf } from '@mendshift/contract/shifts';
import { after, type Span } from '../../server/src/platform/clock';
import { localMoment } from '../../server/src/platform/zones';
import type { World } from '../../server/test/world';

/** Dates and times counted from the moment of seeding, so that the demo is always current. */
export class DemoCalendar {
  readonly today: string;

  constructor(
    private readonly world: World,
    private readonly now: Date,
  ) {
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

  /** Sets the server's clock this far from the moment of seeding. */
  setClock(offset: Span): void {
    this.world.now = after(this.now, offset);
  }
}
