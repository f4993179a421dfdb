import { linkTo } from '@mendshift/contract/core';
import type { Timesheet } from '@mendshift/contract/timesheets';
import { defineEvent } from '../define-event';
import type { Card, Reader } from '../message';
import { shiftTitle } from '../shift-words';

/** Her notes stay out of messages, since they may name patients. */
interface SheetFacts {
  sheet: Omit<Timesheet, 'notes'>;
}

const shared = {
  kind: 'update',
  topic: 'timesheets',
  priority: 'normal',
  resources: ['timesheets', 'applications'],
} as const;

type Words = Record<
  'name' | 'facility' | 'day' | 'hours' | 'worked' | 'link',
  string
>;

function wordsFor(
  { sheet: { day, ...sheet } }: SheetFacts,
  { t, format }: Reader,
): Words {
  const hours = sheet.hours.toFixed(2);
  return {
    name: day.clinicianName,
    facility: day.facilityName,
    day: format.day(day.date),
    hours,
    worked: t('timesheets.worked', {
      hours,
      pay: format.exactMoney(sheet.pay),
    }),
    link: linkTo('Timesheet', { bookingId: day.bookingId }),
  };
}

function cardFor({ sheet }: SheetFacts, reader: Reader): Card {
  const { t, format } = reader;
  const { day, localClockIn, localClockOut, breakMin } = sheet;
  const times = format.hours({
    ...day,
    startTime: localClockIn.time,
    endTime: localClockOut.time,
  });
  return {
    title: shiftTitle(
      { disciplines: [day.discipline], specialty: day.specialty },
      reader,
    ),
    when: [
      format.longDay(day.date),
      breakMin > 0
        ? t('timesheets.withBreak', { times, minutes: breakMin })
        : times,
    ],
    where: [day.facilityName],
    pay: wordsFor({ sheet }, reader).worked,
  };
}

export const timesheetEvents = {
  timesheetSubmitted: defineEvent<SheetFacts>({
    ...shared,
    name: 'timesheet_submitted',
    compose: (facts, reader) => {
      const { t, format } = reader;
      const words = wordsFor(facts, reader);
      return {
        title: t(
          facts.sheet.reason
            ? 'timesheets.submitted.correctedTitle'
            : 'timesheets.submitted.title',
          words,
        ),
        body: `${words.day} · ${words.worked}`,
        subject: t('timesheets.submitted.subject', words),
        reason: t('timesheets.submitted.reason'),
        link: words.link,
        icon: 'file-text',
        tone: 'warning',
        card: cardFor(facts, reader),
        sections: [
          {
            heading: t('timesheets.submitted.scheduled'),
            text: format.hours(facts.sheet.day),
          },
        ],
        buttons: [
          { label: t('timesheets.submitted.button'), link: words.link },
        ],
      };
    },
  }),

  timesheetApproved: defineEvent<SheetFacts & { canReview: boolean }>({
    ...shared,
    name: 'timesheet_approved',
    compose: (facts, reader) => {
      const { t } = reader;
      const words = wordsFor(facts, reader);
      const open = { label: t('timesheets.approved.button'), link: words.link };
      const rate = {
        label: t('timesheets.approved.rate'),
        link: linkTo('Review', { applicationId: facts.sheet.applicationId }),
      };
      return {
        title: t('timesheets.approved.title'),
        body: `${words.facility} · ${words.day} · ${words.worked}`,
        subject: t('timesheets.approved.subject', words),
        reason: t('timesheets.decisionReason'),
        link: words.link,
        icon: 'check-circle',
        tone: 'success',
        action: facts.canReview ? rate : undefined,
        card: cardFor(facts, reader),
        buttons: facts.canReview ? [rate, open] : [open],
      };
    },
  }),

  timesheetRejected: defineEvent<SheetFacts>({
    ...shared,
    name: 'timesheet_rejected',
    compose: (facts, reader) => {
      const { t } = reader;
      const words = wordsFor(facts, reader);
      const correct = {
        label: t('timesheets.rejected.button'),
        link: words.link,
      };
      return {
        title: t('timesheets.rejected.title'),
        body: `${words.facility} · ${words.day}`,
        subject: t('timesheets.rejected.subject', words),
        reason: t('timesheets.decisionReason'),
        link: words.link,
        icon: 'corner-up-left',
        tone: 'danger',
        action: correct,
        card: cardFor(facts, reader),
        sections: [
          { heading: t('timesheets.rejected.why'), text: facts.sheet.reason },
        ],
        buttons: [correct],
      };
    },
  }),

  // It doesn't name the author, whose review outlives her account.
  reviewReceived: defineEvent<{
    facilityId: string;
    stars: number;
    comment: string | null;
    average: number;
    count: number;
  }>({
    ...shared,
    name: 'review_received',
    resources: ['reviews', 'account'],
    compose: ({ facilityId, stars, comment, average, count }, { t }) => {
      const link = `${linkTo('FacilityPage', { facilityId })}?segment=reviews`;
      return {
        title: t('timesheets.review.title', { stars }),
        body: t('timesheets.review.body', {
          average: average.toFixed(1),
          count,
        }),
        reason: t('timesheets.review.reason'),
        link,
        icon: 'star',
        tone: 'warning',
        sections: [{ heading: t('timesheets.review.comment'), text: comment }],
        buttons: [{ label: t('timesheets.review.button'), link }],
      };
    },
  }),
};
