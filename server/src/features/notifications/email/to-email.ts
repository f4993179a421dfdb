import { randomUUID } from 'node:crypto';
import { fillPath } from '@mendshift/contract/core';
import {
  notificationRoutes,
  type Topic,
} from '@mendshift/contract/notifications';
import type { SendMailOptions } from 'nodemailer';
import type { Services } from '#platform/services';
import { memoize } from '../memoize';
import type { Parcel } from '../sending/parcels';
import { toCalendar } from './calendar';
import { renderNotification } from './notification-email';

export interface Mailbox {
  email: string;
  unsubscribeToken: string;
}

// The token is all that differs between two people's copies, so an email is rendered once, around a stand-in for it.
const anyToken = randomUUID();
const renderOnce = memoize(renderNotification);

function unsubscribeUrlOf(
  publicUrl: string,
  token: string,
  topic: Topic | null,
): string {
  const path = fillPath(notificationRoutes.unsubscribe.path, { token });
  return `${publicUrl}/api${path}${topic ? `?topic=${topic}` : ''}`;
}

export async function toEmail(
  { id, to, language, message, topic, createdAt }: Parcel<Mailbox>,
  { settings: { publicUrl }, mail }: Services,
): Promise<SendMailOptions> {
  const {
    title,
    body,
    subject = `${title} · ${body}`,
    link,
    invitation,
  } = message;
  const { html, text } = await renderOnce({
    message: { ...message, invitation: undefined },
    language,
    publicUrl,
    unsubscribeUrl: unsubscribeUrlOf(publicUrl, anyToken, topic),
  });
  const calendar =
    invitation &&
    toCalendar(invitation, {
      from: mail.address,
      to: to.email,
      url: publicUrl + link,
      createdAt,
    });
  return {
    to: to.email,
    subject,
    html: html.replace(anyToken, to.unsubscribeToken),
    text: text.replace(anyToken, to.unsubscribeToken),
    // The same on every attempt, so that a mail program can drop a repeat.
    messageId: `<${id}.${createdAt.getTime()}@${mail.address.split('@').at(-1)}>`,
    headers: {
      'List-Unsubscribe': {
        prepared: true,
        value: `<${unsubscribeUrlOf(publicUrl, to.unsubscribeToken, topic)}>`,
      },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
    ...(calendar && {
      icalEvent: {
        method: invitation.method,
        filename: 'shift.ics',
        content: calendar,
      },
    }),
  };
}
