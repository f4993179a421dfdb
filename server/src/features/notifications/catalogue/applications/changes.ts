import type { LocalMoment } from '@mendshift/contract/core';
import type { ShiftBrief } from '@mendshift/contract/shifts';
import { defineEvent } from '../../define-event';
import type { Message, Reader } from '../../message';
import { shiftPay } from '../../shift-words';
import {
  directionsOf,
  hiringNews,
  lines,
  scheduleNews,
  toClinician,
  type AboutApplication,
  type CalendarEntry,
} from './facts';

type Terms = ShiftBrief & { breakMinutes: number };

export interface Revision {
  before: Terms;
  after: Terms;
  hasNewTime: boolean;
}

function changesOf(
  { before, after }: Revision,
  reader: Reader,
): Message['changes'] {
  const { t, format } = reader;
  const row = (
    label: 'date' | 'days' | 'hours' | 'break' | 'pay',
    words: (terms: Terms) => string,
  ) => ({
    label: t(`applications.changed.labels.${label}`),
    before: words(before),
    after: words(after),
  });
  return [
    row('date', ({ date, endDate }) =>
      date === endDate ? format.day(date) : format.dateRange(date, endDate),
    ),
    row('days', ({ type, weekdays }) =>
      type === 'per_diem' ? '' : weekdays.map(format.weekday).join(', '),
    ),
    row('hours', format.hours),
    row('break', ({ breakMinutes }) =>
      t('applications.changed.minutes', { minutes: breakMinutes }),
    ),
    row('pay', (terms) => shiftPay(terms, reader)),
  ].filter((change) => change.before !== change.after);
}

function payLevel({ hourlyRate, salaryMin, salaryMax }: Terms): number {
  return hourlyRate ?? (salaryMin ?? 0) + (salaryMax ?? 0);
}

function headlineOf(
  revision: Revision,
  reader: Reader,
): Pick<Message, 'title' | 'icon' | 'tone' | 'changes'> {
  const changes = changesOf(revision, reader);
  if (revision.hasNewTime)
    return {
      title: reader.t('applications.changed.time'),
      icon: 'clock',
      tone: 'warning',
      changes,
    };
  return payLevel(revision.after) > payLevel(revision.before)
    ? {
        title: reader.t('applications.changed.raise'),
        icon: 'trending-up',
        tone: 'success',
        changes,
      }
    : {
        title: reader.t('applications.changed.pay'),
        icon: 'dollar-sign',
        tone: 'warning',
        changes,
      };
}

export interface BookingRevision extends Revision {
  /** Her own hourly rate, where it is above the posting's new one. */
  keptRate: number | null;
  /** These two come with a change to her own days. It is sent again if still unread two hours before `affectsFrom`. */
  calendar?: CalendarEntry;
  affectsFrom?: string;
}

/** Before-and-after notices of a posting's new time or pay. */
export const changeEvents = {
  termsChanged: defineEvent<
    AboutApplication & Revision & { offerExpires: LocalMoment | null }
  >({
    ...hiringNews,
    name: 'terms_changed',
    priority: 'critical',
    compose: (data, reader) => {
      const { t, format } = reader;
      const frame = toClinician(data, reader, 'applied');
      const headline = headlineOf(data, reader);
      const offer =
        data.offerExpires &&
        t('applications.changed.offerStands', {
          moment: format.moment(data.offerExpires),
        });
      return {
        ...frame,
        ...headline,
        body: lines(frame.body, offer),
        subject: `${headline.title}: ${frame.body}`,
        intro: offer ?? t('applications.changed.applicationStands'),
      };
    },
  }),

  bookingChanged: defineEvent<AboutApplication & BookingRevision>({
    ...scheduleNews,
    name: 'booking_changed',
    compose: ({ calendar, keptRate, ...data }, reader) => {
      const { t, format } = reader;
      const own = keptRate
        ? {
            ...data,
            shift: {
              ...data.shift,
              hourlyRate: keptRate,
              estimatedTotal: null,
            },
          }
        : data;
      const frame = toClinician(own, reader, 'accepted');
      const headline = headlineOf(data, reader);
      const kept =
        keptRate !== null &&
        t('applications.changed.keptRate', {
          rate: t('pay.hourly', { amount: format.money(keptRate) }),
        });
      return {
        ...frame,
        ...headline,
        ...(calendar && directionsOf({ ...own, calendar }, reader)),
        body: lines(frame.body, kept),
        subject: `${headline.title}: ${frame.body}`,
        intro: lines(
          t(
            calendar
              ? 'applications.changed.mayStepOut'
              : 'applications.changed.stillBooked',
          ),
          kept,
        ),
      };
    },
  }),
};
