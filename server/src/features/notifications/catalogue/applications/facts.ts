import { linkTo, type Discipline } from '@mendshift/contract/core';
import type { WorkingHours } from '@mendshift/contract/format';
import type { ShiftBrief } from '@mendshift/contract/shifts';
import type { Invitation, Message, Reader } from '../../message';
import { shiftCard, shiftLine, shiftTitle } from '../../shift-words';

/** What every notice to a clinician about her application holds. */
export interface AboutApplication {
  applicationId: string;
  shift: ShiftBrief;
}

/** What every notice to a facility about one of its applicants holds. */
export interface AboutApplicant extends AboutApplication {
  name: string;
  discipline: Discipline;
}

export type TurnDown =
  'not_selected' | 'position_filled' | 'offer_expired' | 'shift_started';

export interface CalendarEntry extends Pick<
  Invitation,
  'sequence' | 'method' | 'days'
> {
  address: string;
  phone: string | null;
  arrivalNotes: string;
}

/** A booked day's own hours and rate, which may no longer be the posting's. */
export type DayTerms = WorkingHours & Pick<ShiftBrief, 'hourlyRate'>;

/** Booked days that were cancelled together. */
export interface Loss {
  lost: DayTerms & { start: string; dayCount: number };
  /** From whoever cancelled them. */
  note: string | null;
  calendar: CalendarEntry;
}

/** How a facility fills the gap that a clinician leaves. */
export type Cover = 'reopened' | 'repost_day' | 'repost_rest';

const resources = ['applications', 'shifts'] as const;

/** A step of hiring, which can wait for the morning. */
export const hiringNews = {
  kind: 'update',
  topic: 'applications',
  priority: 'normal',
  resources,
} as const;

/** A change to booked work, which can't. */
export const scheduleNews = {
  kind: 'update',
  topic: 'schedule',
  priority: 'critical',
  resources,
} as const;

type Frame = Pick<Message, 'body' | 'link' | 'reason' | 'card'>;

export function toClinician(
  { applicationId, shift }: AboutApplication,
  reader: Reader,
  because: 'applied' | 'accepted',
): Frame {
  return {
    body: shiftLine(shift, reader),
    link: linkTo('Application', { applicationId }),
    reason: reader.t(`applications.reason.${because}`),
    card: shiftCard(shift, reader),
  };
}

export function toFacility(
  { applicationId, shift }: AboutApplicant,
  reader: Reader,
): Frame {
  return {
    body: `${shiftTitle(shift, reader)} · ${reader.format.when(shift)}`,
    link: linkTo('Applicant', { applicationId }),
    reason: reader.t('applications.reason.posted'),
    card: shiftCard(shift, reader),
  };
}

/** Narrows a notice from the whole posting to some of its days. */
export function forDays<Data extends AboutApplication>(
  data: Data,
  days: DayTerms & { dayCount?: number },
): Data {
  return {
    ...data,
    shift: {
      ...data.shift,
      dayCount: 1,
      ...days,
      endDate: days.endDate ?? days.date,
      estimatedTotal: null,
    },
  };
}

export function invitationOf(
  {
    applicationId,
    shift,
    calendar,
  }: AboutApplication & { calendar: CalendarEntry },
  reader: Reader,
): Invitation {
  const { sequence, method, days, address, arrivalNotes } = calendar;
  return {
    uid: `${applicationId}@mendshift`,
    sequence,
    method,
    days,
    summary: `${shiftTitle(shift, reader)} · ${shift.facilityName}`,
    location: address,
    description: arrivalNotes,
    timeZone: shift.timeZone,
  };
}

/** The parts of an email that get a booked clinician to the door. */
export function directionsOf(
  data: AboutApplication & { calendar: CalendarEntry },
  reader: Reader,
): Pick<Message, 'card' | 'sections' | 'invitation'> {
  const { address, phone, arrivalNotes } = data.calendar;
  return {
    card: shiftCard(
      data.shift,
      reader,
      address,
      phone && reader.format.phone(phone),
    ),
    sections: [
      { heading: reader.t('reminders.shift.arrival'), text: arrivalNotes },
    ],
    invitation: invitationOf(data, reader),
  };
}

/** Lines of a body, less those that are empty. */
export function lines(...texts: (string | null | false)[]): string {
  return texts.filter(Boolean).join('\n');
}

export function quoted(note: string | null): string | null {
  return note && `“${note}”`;
}
