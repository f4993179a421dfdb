import { linkTo, type LocalMoment } from '@mendshift/contract/core';
import { defineEvent, type EventDefinition } from '../../define-event';
import {
  forDays,
  hiringNews,
  lines,
  quoted,
  scheduleNews,
  toFacility,
  type AboutApplicant,
  type Cover,
  type DayTerms,
  type Loss,
} from './facts';

function departureEvent(
  name: 'application_withdrawn' | 'offer_declined' | 'offer_lapsed',
): EventDefinition<AboutApplicant> {
  return defineEvent({
    ...hiringNews,
    name,
    compose: (data, reader) => ({
      ...toFacility(data, reader),
      title: reader.t(`applications.facility.${name}`, { name: data.name }),
      buttons: [
        {
          label: reader.t('applications.facility.seePosting'),
          link: linkTo('Posting', { shiftId: data.shift.id }),
        },
      ],
      icon: 'user-minus',
      tone: 'neutral',
    }),
  });
}

type Gap = AboutApplicant & Pick<Loss, 'lost' | 'note'> & { cover: Cover };

function gapEvent(
  name: 'called_out' | 'clinician_unavailable',
): EventDefinition<Gap> {
  return defineEvent({
    ...scheduleNews,
    name,
    kind: 'cancel',
    compose: (data, reader) => {
      const { t } = reader;
      const frame = toFacility(forDays(data, data.lost), reader);
      const title = t(`applications.facility.${name}`, { name: data.name });
      const link =
        data.cover === 'repost_day'
          ? frame.link
          : linkTo('Posting', { shiftId: data.shift.id });
      const cover = t(`applications.facility.cover.${data.cover}`);
      return {
        ...frame,
        title,
        body: lines(frame.body, quoted(data.note), cover),
        subject: `${title}: ${frame.body}`,
        intro: cover,
        sections: [
          {
            heading: t('applications.noteFrom', { name: data.name }),
            text: data.note,
          },
        ],
        link,
        buttons: [
          { label: t(`applications.facility.fill.${data.cover}`), link },
        ],
        icon: 'user-x',
        tone: 'danger',
      };
    },
  });
}

/** What a facility hears of its applicants and booked clinicians. */
export const facilityEvents = {
  // Her note stays in the app: deleting her account erases it there, and could not in a mailbox.
  applicationReceived: defineEvent<AboutApplicant>({
    ...hiringNews,
    name: 'application_received',
    compose: (data, reader) => {
      const frame = toFacility(data, reader);
      return {
        ...frame,
        title: reader.t('applications.facility.applied', {
          name: data.name,
          discipline: data.discipline,
        }),
        buttons: [
          { label: reader.t('applications.facility.review'), link: frame.link },
        ],
        icon: 'user-plus',
        tone: 'info',
      };
    },
  }),

  offerAccepted: defineEvent<
    AboutApplicant & { filled: number; headcount: number }
  >({
    ...hiringNews,
    name: 'offer_accepted',
    compose: (data, reader) => ({
      ...toFacility(data, reader),
      title: reader.t('applications.facility.accepted', { name: data.name }),
      intro:
        data.filled < data.headcount
          ? reader.t('applications.facility.partlyFilled', {
              filled: data.filled,
              headcount: data.headcount,
            })
          : reader.t('applications.facility.filled'),
      icon: 'user-check',
      tone: 'success',
    }),
  }),

  attendanceConfirmed: defineEvent<AboutApplicant & { day: DayTerms }>({
    ...scheduleNews,
    name: 'attendance_confirmed',
    priority: 'normal',
    compose: (data, reader) => ({
      ...toFacility(forDays(data, data.day), reader),
      title: reader.t('applications.facility.confirmed', { name: data.name }),
      icon: 'check-circle',
      tone: 'success',
    }),
  }),

  runningLate: defineEvent<
    AboutApplicant & {
      day: DayTerms;
      lateMinutes: number;
      arrival: LocalMoment;
    }
  >({
    ...scheduleNews,
    name: 'running_late',
    compose: (data, reader) => {
      const { t, format } = reader;
      const frame = toFacility(forDays(data, data.day), reader);
      const title = t('applications.facility.late', {
        name: data.name,
        minutes: data.lateMinutes,
      });
      const arrival = t('applications.facility.arrival', {
        time: format.clock(data.arrival),
      });
      return {
        ...frame,
        title,
        body: lines(frame.body, arrival),
        subject: `${title}: ${frame.body}`,
        intro: arrival,
        icon: 'clock',
        tone: 'warning',
      };
    },
  }),

  applicationWithdrawn: departureEvent('application_withdrawn'),
  offerDeclined: departureEvent('offer_declined'),
  offerLapsed: departureEvent('offer_lapsed'),
  calledOut: gapEvent('called_out'),
  clinicianUnavailable: gapEvent('clinician_unavailable'),
};
