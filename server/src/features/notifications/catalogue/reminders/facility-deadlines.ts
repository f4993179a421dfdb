import { linkTo } from '@mendshift/contract/core';
import { defineEvent } from '../../define-event';
import { shiftTitle } from '../../shift-words';
import { hoursOf, startOf, type DayFacts, type PostingFacts } from './facts';

const bookingUnconfirmed = defineEvent<
  DayFacts & { clinicianName: string; clinicianPhone: string | null }
>({
  name: 'booking_unconfirmed',
  kind: 'reminder',
  topic: 'reminders',
  priority: 'critical',
  resources: [],
  compose: (day, reader) => {
    const { t, format } = reader;
    const values = {
      name: day.clinicianName,
      start: format.moment(startOf(day)),
    };
    const call = day.clinicianPhone
      ? [
          t('reminders.unconfirmed.call', {
            phone: format.phone(day.clinicianPhone),
          }),
        ]
      : [];
    const link = linkTo('Posting', { shiftId: day.shiftId });
    return {
      title: t('reminders.unconfirmed.title', values),
      body: [shiftTitle(day, reader), values.start, ...call].join(' · '),
      subject: t('reminders.unconfirmed.subject', values),
      reason: t('reminders.unconfirmed.reason'),
      link,
      icon: 'phone',
      tone: 'warning',
      buttons: [{ label: t('reminders.seePosting'), link }],
      footnote: t('reminders.unconfirmed.stillBooked', values),
    };
  },
});

const postingUnfilled = defineEvent<
  PostingFacts & { openPlaces: number; urgent: boolean }
>({
  name: 'posting_unfilled',
  kind: 'reminder',
  topic: 'reminders',
  priority: 'critical',
  resources: [],
  compose: (posting, reader) => {
    const { t, format } = reader;
    const title = t('reminders.unfilled.title', { count: posting.openPlaces });
    const body = `${shiftTitle(posting, reader)} · ${format.moment(startOf(posting))}`;
    const open = {
      label: t('reminders.seePosting'),
      link: linkTo('Posting', { shiftId: posting.shiftId }),
    };
    const makeUrgent = {
      label: t('reminders.unfilled.makeUrgent'),
      link: open.link,
    };
    return {
      title,
      body,
      subject: `${title}: ${body}`,
      reason: t('reminders.unfilled.reason'),
      link: open.link,
      icon: 'alert-circle',
      tone: 'danger',
      ...(posting.urgent
        ? { buttons: [open] }
        : {
            action: makeUrgent,
            buttons: [makeUrgent],
            footnote: t('reminders.unfilled.aboutUrgent'),
          }),
    };
  },
});

const timesheetWaiting = defineEvent<DayFacts & { clinicianName: string }>({
  name: 'timesheet_waiting',
  kind: 'reminder',
  topic: 'timesheets',
  priority: 'normal',
  resources: [],
  compose: (day, reader) => {
    const { t, format } = reader;
    const hours = hoursOf(day);
    const values = { name: day.clinicianName, day: format.day(hours.date) };
    const link = linkTo('Timesheet', { bookingId: day.bookingId });
    return {
      title: t('reminders.timesheetWaiting.title', values),
      body: `${shiftTitle(day, reader)} · ${format.when(hours)}`,
      subject: t('reminders.timesheetWaiting.subject', values),
      reason: t('reminders.timesheetWaiting.reason'),
      link,
      icon: 'file-text',
      tone: 'warning',
      buttons: [{ label: t('reminders.timesheetWaiting.button'), link }],
    };
  },
});

export const facilityDeadlines = {
  bookingUnconfirmed,
  postingUnfilled,
  timesheetWaiting,
};
