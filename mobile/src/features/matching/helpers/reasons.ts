import type { MissReason } from '@mendshift/contract/matching';
import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui/Icon';
import type { AppFormat } from '@/hooks/useFormat';
import { weekdayList } from './weekdays';

export const reasonIcons: Record<MissReason['code'], IconName> = {
  booked: 'layers',
  time_off: 'sun',
  no_windows: 'calendar',
  other_days: 'calendar',
  starts_early: 'clock',
  ends_late: 'clock',
  outside_hours: 'clock',
  no_home: 'home',
  too_far: 'map-pin',
};

export function reasonText(
  reason: MissReason,
  t: TFunction,
  format: AppFormat,
): string {
  switch (reason.code) {
    case 'booked':
      return t('feed.match.booked', { facility: reason.clash.facilityName });
    case 'time_off':
      return t('feed.match.time_off', { date: format.monthDay(reason.date) });
    case 'other_days':
    case 'outside_hours':
      return t(`feed.match.${reason.code}`, {
        count: reason.weekdays.length,
        days: weekdayList(reason.weekdays, t, format),
      });
    case 'starts_early':
    case 'ends_late':
      return t(`feed.match.${reason.code}`, {
        duration: format.duration(reason.minutes),
      });
    case 'too_far':
      return t('feed.match.too_far', { count: Math.ceil(reason.miles) });
    case 'no_windows':
    case 'no_home':
      return t(`feed.match.${reason.code}`);
  }
}
