import { linkTo } from '@mendshift/contract/core';
import { defineEvent } from '../define-event';

export const settingsEvents = {
  testRequested: defineEvent<object>({
    name: 'test_requested',
    kind: 'update',
    topic: null,
    priority: 'critical',
    resources: [],
    compose: (_, { t }) => ({
      title: t('notifications.test.title'),
      body: t('notifications.test.body'),
      subject: t('notifications.test.subject'),
      reason: t('notifications.test.reason'),
      link: linkTo('NotificationSettings'),
      icon: 'bell',
      tone: 'success',
    }),
  }),
};
