import { linkTo, type LocalMoment } from '@mendshift/contract/core';
import type { ShiftBrief } from '@mendshift/contract/shifts';
import { defineEvent } from '../../define-event';
import { shiftCard, shiftLine, shiftPay } from '../../shift-words';
import {
  hiringNews,
  lines,
  quoted,
  toClinician,
  type AboutApplication,
  type TurnDown,
} from './facts';

/** What a clinician hears between applying and being booked. */
export const hiringEvents = {
  shortlisted: defineEvent<AboutApplication>({
    ...hiringNews,
    name: 'application_shortlisted',
    compose: (data, reader) => ({
      ...toClinician(data, reader, 'applied'),
      title: reader.t('applications.shortlisted.title'),
      intro: reader.t('applications.shortlisted.intro'),
      icon: 'star',
      tone: 'accent',
    }),
  }),

  offerMade: defineEvent<
    AboutApplication & { expires: LocalMoment; isFirstToAccept: boolean }
  >({
    ...hiringNews,
    name: 'offer_made',
    kind: 'offer',
    priority: 'critical',
    compose: (data, reader) => {
      const { t, format } = reader;
      const { shift } = data;
      const frame = toClinician(data, reader, 'applied');
      const deadline = t(
        data.isFirstToAccept
          ? 'applications.offer.race'
          : 'applications.offer.deadline',
        { moment: format.moment(data.expires) },
      );
      return {
        ...frame,
        title: t('applications.offer.title'),
        body: lines(frame.body, deadline),
        subject: t('applications.offer.subject', {
          facility: shift.facilityName,
          when: format.when(shift),
          pay: shiftPay(shift, reader),
        }),
        intro: deadline,
        buttons: [{ label: t('applications.offer.answer'), link: frame.link }],
        icon: 'gift',
        tone: 'warning',
      };
    },
  }),

  applicationClosed: defineEvent<
    AboutApplication & { reason: TurnDown; hadOffer: boolean }
  >({
    ...hiringNews,
    name: 'application_closed',
    compose: (data, reader) => {
      const outcome =
        data.hadOffer && data.reason === 'not_selected'
          ? 'offer_withdrawn'
          : data.reason;
      return {
        ...toClinician(data, reader, 'applied'),
        title: reader.t(`applications.closed.${outcome}.title`),
        intro: reader.t(`applications.closed.${outcome}.intro`),
        buttons: [
          { label: reader.t('applications.findOthers'), link: linkTo('Find') },
        ],
        icon: data.reason === 'offer_expired' ? 'clock' : 'archive',
        tone: 'neutral',
      };
    },
  }),

  postingCancelled: defineEvent<AboutApplication & { note: string | null }>({
    ...hiringNews,
    name: 'posting_cancelled',
    kind: 'cancel',
    priority: 'critical',
    compose: (data, reader) => {
      const frame = toClinician(data, reader, 'applied');
      return {
        ...frame,
        title: reader.t('applications.postingCancelled.title'),
        body: lines(frame.body, quoted(data.note)),
        subject: `${reader.t('applications.postingCancelled.title')}: ${frame.body}`,
        intro: reader.t('applications.postingCancelled.intro'),
        sections: [
          {
            heading: reader.t('applications.noteFrom', {
              name: data.shift.facilityName,
            }),
            text: data.note,
          },
        ],
        buttons: [
          { label: reader.t('applications.findOthers'), link: linkTo('Find') },
        ],
        icon: 'x-circle',
        tone: 'danger',
      };
    },
  }),

  placeReopened: defineEvent<{ shift: ShiftBrief }>({
    ...hiringNews,
    name: 'place_reopened',
    compose: ({ shift }, reader) => {
      const link = linkTo('ShiftDetail', { shiftId: shift.id });
      return {
        title: reader.t('applications.reopened.title'),
        body: shiftLine(shift, reader),
        intro: reader.t('applications.reopened.intro'),
        reason: reader.t('applications.reason.applied'),
        card: shiftCard(shift, reader),
        link,
        buttons: [{ label: reader.t('applications.reopened.apply'), link }],
        icon: 'refresh-cw',
        tone: 'success',
      };
    },
  }),
};
