import { notificationRoutes } from '@mendshift/contract/notifications';
import { transact } from '#platform/db/transact';
import { serve } from '#platform/http/serve';
import { explain } from './inbox/explain';
import { listInbox } from './inbox/list';
import { countUnread, markAllRead, markRead } from './inbox/reading';
import { changeSettings } from './settings/change-settings';
import { loadSettings } from './settings/load-settings';
import { savePushToken } from './settings/save-push-token';
import { sendTest } from './settings/send-test';
import { askToUnsubscribe, unsubscribe } from './settings/unsubscribe';

export const routes = [
  serve(notificationRoutes.list, listInbox),
  serve(notificationRoutes.countUnread, countUnread),
  serve(notificationRoutes.explain, explain),
  serve(notificationRoutes.markRead, markRead),
  serve(notificationRoutes.markAllRead, markAllRead),
  serve(notificationRoutes.sendTest, sendTest),
  serve(notificationRoutes.getSettings, ({ caller }, { db, clock }) =>
    loadSettings(db, caller, clock.now()),
  ),
  serve(notificationRoutes.updateSettings, ({ body, caller }, services) =>
    transact(services, async (tx) => {
      await changeSettings(tx, caller.id, body);
      return loadSettings(tx, caller, tx.now);
    }),
  ),
  serve(notificationRoutes.savePushToken, savePushToken),
  serve(notificationRoutes.askToUnsubscribe, askToUnsubscribe),
  serve(notificationRoutes.unsubscribe, unsubscribe),
];
