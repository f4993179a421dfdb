import { linkTo } from '@mendshift/contract/core';
import type { ShiftBrief } from '@mendshift/contract/shifts';
import { defineEvent } from '../define-event';
import type { Message, Reader } from '../message';
import { shiftCard, shiftLine, shiftPay } from '../shift-words';

interface Alert {
  shift: ShiftBrief;
  /** Austin, TX */
  town: string;
  description: string;
}

function composeAlert(
  words: 'newShift' | 'urgent',
  { shift, town, description }: Alert,
  reader: Reader,
): Omit<Message, 'icon' | 'tone'> {
  const { t, format } = reader;
  const link = linkTo('ShiftDetail', { shiftId: shift.id });
  const title = t(`shifts.${words}.title.${shift.type}`, {
    disciplines: shift.disciplines.join('/'),
    pay: shiftPay(shift, reader),
  });
  return {
    title,
    body: shiftLine(shift, reader),
    link,
    reason: t(`shifts.${words}.reason`),
    subject: t('shifts.subject', {
      title,
      when: format.when(shift),
      facility: shift.facilityName,
    }),
    heading: t(`shifts.${words}.heading.${shift.type}`),
    card: shiftCard(shift, reader, town),
    sections: [{ heading: t('shifts.about'), text: description }],
    buttons: [{ label: t('shifts.open'), link }],
  };
}

export const shiftEvents = {
  newShift: defineEvent<Alert>({
    name: 'new_shift',
    kind: 'new_shift',
    topic: 'new_shifts',
    priority: 'normal',
    // The feed offers new postings with a pill, rather than moving under her thumb.
    resources: [],
    compose: (alert, reader) => ({
      ...composeAlert('newShift', alert, reader),
      icon: 'briefcase',
      tone: 'info',
    }),
  }),
  urgent: defineEvent<Alert>({
    name: 'urgent',
    kind: 'urgent',
    topic: 'urgent_shifts',
    priority: 'urgent',
    resources: [],
    compose: (alert, reader) => ({
      ...composeAlert('urgent', alert, reader),
      icon: 'zap',
      tone: 'danger',
    }),
  }),
};
