import type { Feature } from '#platform/feature';
import { notificationsWritten } from './inbox/relay';
import { pruneNotifications } from './prune';
import { eventsRetracted } from './retract';
import { routes } from './routes';
import { measureBacklog } from './sending/backlog';
import { byEmail } from './sending/by-email';
import { byPush } from './sending/by-push';
import { sendersFor } from './sending/sender';
import { acceptForms } from './settings/unsubscribe';

export const notifications: Feature = {
  routes,
  jobs: [...sendersFor(byPush), ...sendersFor(byEmail), pruneNotifications],
  signals: [notificationsWritten, eventsRetracted],
  plugin: (app, services) => {
    acceptForms(app);
    measureBacklog(services);
  },
};
