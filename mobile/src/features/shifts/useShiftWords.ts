import type { ShiftBrief } from '@mendshift/contract/shifts';
import { useTranslation } from 'react-i18next';
import { weekdayList } from '@/features/matching/helpers/weekdays';
import { useFormat } from '@/hooks/useFormat';

type Terms = Omit<ShiftBrief, 'facilityName'>;

interface ShiftWords {
  /** PT · Orthopedics */
  title: (shift: Pick<Terms, 'disciplines' | 'specialty'>) => string;
  /** Tue, Jan 12 · 8:00 AM–4:30 PM */
  when: (shift: Terms) => string;
  /** Per diem, or Contract · 18 days */
  type: (shift: Terms) => string;
  /** $68/hr, or $85K–$95K/yr */
  pay: (shift: Pick<Terms, 'hourlyRate' | 'salaryMin' | 'salaryMax'>) => string;
  /** Mon–Fri */
  weekdays: (shift: Pick<Terms, 'weekdays'>) => string;
}

export function useShiftWords(): ShiftWords {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    title: ({ disciplines, specialty }) =>
      `${disciplines.join('/')} · ${t(`specialties.${specialty}`)}`,
    when: (shift) =>
      shift.type === 'full_time'
        ? `${t('feed.card.from', { date: format.monthDay(shift.date) })} · ${format.hours(shift)}`
        : format.when(shift),
    type: ({ type, dayCount }) =>
      type === 'short_term'
        ? t('feed.card.contract', { count: dayCount })
        : t(`shiftTypes.${type}`),
    pay: ({ hourlyRate, salaryMin, salaryMax }) =>
      hourlyRate === null
        ? t('pay.yearly', {
            min: format.shortMoney(salaryMin ?? 0),
            max: format.shortMoney(salaryMax ?? 0),
          })
        : t('pay.hourly', { amount: format.money(hourlyRate) }),
    weekdays: ({ weekdays }) => weekdayList(weekdays, t, format),
  };
}
