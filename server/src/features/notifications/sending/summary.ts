import { linkTo, type Language } from '@mendshift/contract/core';
import { translator } from '#locales';
import type { Message } from '../message';

export type SummaryKind = 'new_shift' | 'urgent' | 'update';

const mostListed = 10;

const looks = {
  new_shift: {
    icon: 'briefcase',
    tone: 'info',
    link: linkTo('Find'),
    button: 'seeShifts',
    reason: 'alertsReason',
  },
  urgent: {
    icon: 'zap',
    tone: 'danger',
    link: linkTo('Alerts'),
    button: 'seeAlerts',
    reason: 'urgentReason',
  },
  update: {
    icon: 'moon',
    tone: 'info',
    link: linkTo('Alerts'),
    button: 'seeAlerts',
    reason: 'updatesReason',
  },
} as const;

/** Alerts all have much the same title, so a list of them leads with the work and its pay. */
function toItem(
  { title, body, link, card }: Message,
  kind: SummaryKind,
): { title: string; body: string; link: string } {
  return card && kind !== 'update'
    ? {
        title: card.title,
        body: [card.where[0], ...card.when, card.pay].join('\n'),
        link,
      }
    : { title, body, link };
}

/** Two or more held messages as one. */
export function summarize(
  messages: Message[],
  kind: SummaryKind,
  language: Language,
  isDigest: boolean,
): Message {
  const t = translator(language);
  const { icon, tone, link, button, reason } = looks[kind];
  const total = messages.length;
  const title = t(`notifications.summary.${kind}`, { total });
  const first = kind === 'update' ? messages[0]?.title : messages[0]?.body;
  return {
    title,
    subject: title,
    body: t('notifications.summary.body', { first, rest: total - 1 }),
    intro:
      total > mostListed
        ? t('notifications.summary.firstFew', { listed: mostListed })
        : '',
    link,
    icon,
    tone,
    reason: t(`notifications.summary.${isDigest ? 'digestReason' : reason}`),
    list: {
      items: messages
        .slice(0, mostListed)
        .map((message) => toItem(message, kind)),
    },
    buttons: [{ label: t(`notifications.summary.${button}`), link }],
  };
}
