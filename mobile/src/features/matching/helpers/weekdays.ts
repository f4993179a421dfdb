import type { Format } from '@mendshift/contract/format';
import type { TFunction } from 'i18next';

/** 0 is Sunday, and a working week reads from Monday. */
export const weekOrder = [1, 2, 3, 4, 5, 6, 0];

/** Saturday; Sat and Sun; Mon, Wed and Fri; Mon–Fri */
export function weekdayList(
  weekdays: readonly number[],
  t: TFunction,
  format: Format,
): string {
  const days = weekOrder.filter((day) => weekdays.includes(day));
  if (days.length < 2) return days.map(format.longWeekday).join('');

  const names = days.map(format.weekday);
  const isRun = days.length > 2 && weekOrder.join('').includes(days.join(''));
  return isRun
    ? [names[0], names.at(-1)].join('–')
    : t('feed.match.pair', {
        first: names.slice(0, -1).join(', '),
        last: names.at(-1),
      });
}
