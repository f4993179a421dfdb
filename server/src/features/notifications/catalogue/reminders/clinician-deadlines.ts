import { linkTo } from '@mendshift/contract/core';
import { localMoment } from '#platform/zones';
import { defineEvent } from '../../define-event';
import { shiftTitle } from '../../shift-words';
import { hoursOf, startOf, type DayFacts, type PostingFacts } from './facts';

const offerExpiring = defineEvent<
  PostingFacts & { applicationId: string; expiresAt: string }
>({
  name: 'offer_expiring',
  kind: 'reminder',
  topic: 'reminders',
  priority: 'critical',
  resources: [],
  compose: (offer, reader) => {
    const { t, format } = reader;
    const values = {
      facility: offer.facilityName,
      expiry: format.moment(
        localMoment(new Date(offer.expiresAt), offer.timeZone),
      ),
    };
    const link = linkTo('Application', { applicationId: offer.applicationId });
    return {
      title: t('reminders.offer.title', values),
      body: `${shiftTitle(offer, reader)} · ${offer.facilityName} · ${format.moment(startOf(offer))}`,
      subject: t('reminders.offer.subject', values),
      reason: t('reminders.offer.reason'),
      link,
      icon: 'gift',
      tone: 'warning',
      buttons: [{ label: t('reminders.offer.button'), link }],
    };
  },
});

const licenseExpiring = defineEvent<{ state: string; expiry: string }>({
  name: 'license_expiring',
  kind: 'reminder',
  topic: 'account',
  priority: 'normal',
  resources: [],
  compose: ({ state, expiry }, { t, format }) => ({
    title: t('reminders.license.title', { state, date: format.date(expiry) }),
    body: t('reminders.license.body', { state }),
    subject: t('reminders.license.title', { state, date: format.date(expiry) }),
    reason: t('reminders.license.reason'),
    link: linkTo('Licenses'),
    icon: 'shield',
    tone: 'warning',
    buttons: [
      { label: t('reminders.license.button'), link: linkTo('Licenses') },
    ],
  }),
});

const timesheetDue = defineEvent<DayFacts>({
  name: 'timesheet_due',
  kind: 'reminder',
  topic: 'timesheets',
  priority: 'normal',
  resources: ['applications', 'timesheets'],
  compose: (day, { t, format }) => {
    const hours = hoursOf(day);
    const link = linkTo('Timesheet', { bookingId: day.bookingId });
    return {
      title: t('reminders.timesheetDue.title'),
      body: `${day.facilityName} · ${format.when(hours)}`,
      subject: t('reminders.timesheetDue.subject', {
        day: format.day(hours.date),
        facility: day.facilityName,
      }),
      reason: t('reminders.timesheetDue.reason'),
      link,
      icon: 'file-text',
      tone: 'warning',
      buttons: [{ label: t('reminders.timesheetDue.button'), link }],
    };
  },
});

export const clinicianDeadlines = {
  offerExpiring,
  licenseExpiring,
  timesheetDue,
};
