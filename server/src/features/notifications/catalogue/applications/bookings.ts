import { linkTo } from '@mendshift/contract/core';
import type { ShiftBrief } from '@mendshift/contract/shifts';
import { defineEvent, type EventDefinition } from '../../define-event';
import type { Message } from '../../message';
import { shiftLine, shiftPay, shiftTitle } from '../../shift-words';
import {
  directionsOf,
  forDays,
  invitationOf,
  lines,
  quoted,
  scheduleNews,
  toClinician,
  type AboutApplication,
  type CalendarEntry,
  type DayTerms,
  type Loss,
} from './facts';

interface Cancellation extends Loss {
  reason: 'shift_cancelled' | 'released' | 'account_revoked';
  replacements: ShiftBrief[];
  /** It is sent again if it is still unread two hours before this. */
  affectsFrom: string;
}

type AboutDay = AboutApplication & { bookingId: string; day: DayTerms };

function attendanceEvent(
  name: 'no_show_marked' | 'no_show_undone',
  look: Pick<Message, 'icon' | 'tone'>,
): EventDefinition<AboutDay> {
  return defineEvent({
    ...scheduleNews,
    name,
    resources: ['applications', 'timesheets'],
    compose: (data, reader) => ({
      ...toClinician(forDays(data, data.day), reader, 'accepted'),
      ...look,
      title: reader.t(`applications.${name}.title`),
      intro: reader.t(`applications.${name}.intro`),
      link: linkTo('Booking', { bookingId: data.bookingId }),
    }),
  });
}

/** What a clinician hears of work that she has accepted. */
export const bookingEvents = {
  bookingConfirmed: defineEvent<AboutApplication & { calendar: CalendarEntry }>(
    {
      ...scheduleNews,
      name: 'booking_confirmed',
      compose: (data, reader) => ({
        ...toClinician(data, reader, 'accepted'),
        ...directionsOf(data, reader),
        title: reader.t('applications.booked.title'),
        footnote: reader.t('applications.booked.calendar'),
        icon: 'check-circle',
        tone: 'success',
      }),
    },
  ),

  bookingCancelled: defineEvent<AboutApplication & Cancellation>({
    ...scheduleNews,
    name: 'booking_cancelled',
    kind: 'cancel',
    compose: (data, reader) => {
      const { t } = reader;
      const frame = toClinician(forDays(data, data.lost), reader, 'accepted');
      const title = t(`applications.cancelled.${data.reason}.title`, {
        count: data.lost.dayCount,
      });
      const items = data.replacements.map((shift) => ({
        title: `${shiftTitle(shift, reader)} · ${shiftPay(shift, reader)}`,
        body: shiftLine(shift, reader),
        link: linkTo('ShiftDetail', { shiftId: shift.id }),
      }));
      return {
        ...frame,
        title,
        body: lines(frame.body, quoted(data.note)),
        subject: `${title}: ${frame.body}`,
        intro: t(`applications.cancelled.${data.reason}.intro`),
        sections: [
          {
            heading: t('applications.noteFrom', {
              name: data.shift.facilityName,
            }),
            text: data.note,
          },
        ],
        invitation: invitationOf(data, reader),
        icon: 'x-circle',
        tone: 'danger',
        ...(items.length > 0 && {
          list: { heading: t('applications.cancelled.others'), items },
          action: {
            label: t('applications.cancelled.seeOthers', {
              count: items.length,
            }),
            link: frame.link,
          },
        }),
      };
    },
  }),

  callOutSent: defineEvent<AboutApplication & Loss>({
    ...scheduleNews,
    name: 'call_out_sent',
    kind: 'cancel',
    compose: (data, reader) => ({
      ...toClinician(forDays(data, data.lost), reader, 'accepted'),
      title: reader.t('applications.callOutSent.title', {
        count: data.lost.dayCount,
      }),
      intro: reader.t('applications.callOutSent.intro'),
      invitation: invitationOf(data, reader),
      icon: 'x-circle',
      tone: 'neutral',
    }),
  }),

  noShowMarked: attendanceEvent('no_show_marked', {
    icon: 'user-x',
    tone: 'danger',
  }),
  noShowUndone: attendanceEvent('no_show_undone', {
    icon: 'user-check',
    tone: 'success',
  }),
};
