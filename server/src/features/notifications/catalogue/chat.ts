import { linkTo } from '@mendshift/contract/core';
import { defineEvent } from '../define-event';

export const chatEvents = {
  /** It carries no text, because a message may name patients. */
  messageReceived: defineEvent<{ threadId: string; senderName: string }>({
    name: 'message_received',
    kind: 'chat',
    topic: 'chat',
    priority: 'normal',
    resources: [],
    emailIfUnreadAfter: { minutes: 5 },
    compose: ({ threadId, senderName: name }, { t }) => {
      const link = linkTo('Thread', { threadId });
      return {
        title: t('chat.title', { name }),
        body: t('chat.body'),
        link,
        icon: 'message-circle',
        tone: 'info',
        reason: t('chat.reason'),
        subject: t('chat.subject', { name }),
        intro: t('chat.intro'),
        buttons: [{ label: t('chat.open'), link }],
      };
    },
  }),
};
