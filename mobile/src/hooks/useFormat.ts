import { createFormat, type Format } from '@mendshift/contract/format';
import { stateName } from '@mendshift/contract/places';
import dayjs from 'dayjs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceZone } from '@/constants/device';
import { toLanguage } from '@/locales';

export interface AppFormat extends Format {
  /** 21 h 40 min */
  duration: (minutes: number) => string;
  /** Today, Tomorrow, Yesterday, or Tuesday, January 12 */
  relativeDay: (date: string, today: string) => string;
  /** The `YYYY-MM-DD` of an instant on this device's clock. */
  dateOf: (instant: string | number) => string;
  /** 8:51 AM, for an instant on this device's clock. */
  timeOf: (instant: string | number) => string;
  /** Jan 12, 8:51 AM, for an instant on this device's clock. */
  stamp: (instant: string | number) => string;
  /** Illinois, from IL */
  state: (code: string) => string;
}

const nearbyDays = ['yesterday', 'today', 'tomorrow'] as const;

/** Words for dates, times, amounts and states, in the viewer's language and zone. */
export function useFormat(): AppFormat {
  const { t, i18n } = useTranslation();

  return useMemo(() => {
    const language = toLanguage(i18n.language);
    const format: AppFormat = {
      ...createFormat(language, deviceZone),
      duration: (total) => {
        const whole = Math.round(total);
        const parts = { hours: Math.floor(whole / 60), minutes: whole % 60 };
        if (parts.hours === 0) return t('common.minutes', parts);
        return parts.minutes === 0
          ? t('common.hours', parts)
          : t('common.hoursAndMinutes', parts);
      },
      relativeDay: (date, today) => {
        const nearby = nearbyDays[dayjs(date).diff(today, 'day') + 1];
        return nearby ? t(`common.${nearby}`) : format.longDay(date);
      },
      dateOf: (instant) => dayjs(instant).format('YYYY-MM-DD'),
      timeOf: (instant) => format.time(dayjs(instant).format('HH:mm')),
      stamp: (instant) =>
        `${format.monthDay(format.dateOf(instant))}, ${format.timeOf(instant)}`,
      state: (code) => stateName(code, language),
    };
    return format;
  }, [t, i18n.language]);
}
