import { notificationRoutes as routes } from '@mendshift/contract/notifications';
import { api, listFor, mutationFor, queryFor } from '@/services/api';

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAlerts: listFor(build, routes.list),
    countUnreadAlerts: queryFor(build, routes.countUnread),
    explainAlert: queryFor(build, routes.explain),
    markAlertRead: mutationFor(build, routes.markRead),
    markAllAlertsRead: mutationFor(build, routes.markAllRead),
    sendTestAlert: mutationFor(build, routes.sendTest),
    getAlertSettings: queryFor(build, routes.getSettings),
    updateAlertSettings: mutationFor(build, routes.updateSettings),
    savePushToken: mutationFor(build, routes.savePushToken),
  }),
});

export const {
  useListAlertsInfiniteQuery,
  useCountUnreadAlertsQuery,
  useExplainAlertQuery,
  useMarkAlertReadMutation,
  useMarkAllAlertsReadMutation,
  useSendTestAlertMutation,
  useGetAlertSettingsQuery,
  useUpdateAlertSettingsMutation,
  useSavePushTokenMutation,
} = notificationsApi;
