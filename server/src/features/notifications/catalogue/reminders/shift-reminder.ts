import { linkTo, payCents, toDollars } from '@mendshift/contract/core';
import { addressLine, type Address } from '@mendshift/contract/places';
import { defineEvent } from '../../define-event';
import type { Reader } from '../../message';
import { shiftPay, shiftTitle } from '../../shift-words';
import { hoursOf, type DayFacts } from './facts';

interface DayAhead extends DayFacts, Address {
  facilityPhone: string | null;
  arrivalNotes: string;
  breakMinutes: number;
  rateCents: number | null;
  salaryMinCents: number | null;
  salaryMaxCents: number | null;
  isAnswered: boolean;
}

function payOf(day: DayAhead, reader: Reader): string {
  const dollars = (cents: number | null): number | null =>
    cents && toDollars(cents);
  const rate = shiftPay(
    {
      hourlyRate: dollars(day.rateCents),
      salaryMin: dollars(day.salaryMinCents),
      salaryMax: dollars(day.salaryMaxCents),
    },
    reader,
  );
  if (day.rateCents === null) return rate;
  const paidMinutes =
    (Date.parse(day.end) - Date.parse(day.start)) / 60_000 - day.breakMinutes;
  const amount = reader.format.money(
    toDollars(payCents(day.rateCents, paidMinutes)),
  );
  return `${rate} · ${reader.t('pay.estimate', { amount })}`;
}

/** It names the day and the time, never "tomorrow" or "in two hours", so it is still true when read late. */
export const shiftReminder = defineEvent<DayAhead>({
  name: 'shift_reminder',
  kind: 'reminder',
  topic: 'reminders',
  priority: 'critical',
  resources: ['applications'],
  compose: (day, reader) => {
    const { t, format } = reader;
    const hours = hoursOf(day);
    const link = linkTo('Booking', { bookingId: day.bookingId });
    const values = {
      weekday: format.longWeekday(hours.date),
      day: format.day(hours.date),
      time: format.clock(hours),
      facility: day.facilityName,
    };
    const phone = day.facilityPhone ? [format.phone(day.facilityPhone)] : [];
    const pay = payOf(day, reader);
    const confirm = {
      label: t('reminders.shift.confirm'),
      link: `${link}?answer=confirmed`,
    };
    return {
      title: t('reminders.shift.title', values),
      body: [
        day.facilityName,
        format.when(hours),
        addressLine(day),
        [...phone, pay].join(' · '),
        day.arrivalNotes,
      ]
        .filter(Boolean)
        .join('\n'),
      subject: t('reminders.shift.subject', values),
      reason: t('reminders.shift.reason'),
      link,
      icon: 'bell',
      tone: 'info',
      action: day.isAnswered ? undefined : confirm,
      card: {
        title: shiftTitle(day, reader),
        when: [format.longDay(hours.date), format.hours(hours)],
        where: [day.facilityName, addressLine(day), ...phone],
        pay,
      },
      sections: [
        { heading: t('reminders.shift.arrival'), text: day.arrivalNotes },
      ],
      buttons: [
        day.isAnswered ? { label: t('reminders.shift.open'), link } : confirm,
        { label: t('reminders.shift.late'), link: `${link}?answer=late` },
        { label: t('reminders.shift.cant'), link: `${link}?answer=cant` },
      ],
      footnote: day.isAnswered ? undefined : t('reminders.shift.silence'),
    };
  },
});
