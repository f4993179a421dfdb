import type { Explanation } from '@mendshift/contract/notifications';
import type { Query } from '@/components/ui/QueryState';
import { notificationsApi, useExplainAlertQuery } from './api';

/** Senders don't announce their work on the socket, so this asks again while a message is about to go. */
export function useExplanation(id: string): Query<Explanation> {
  const request = { params: { id } };
  const { currentData } =
    notificationsApi.endpoints.explainAlert.useQueryState(request);
  const isQueued = currentData?.deliveries.some(
    ({ status }) => status === 'queued',
  );

  return useExplainAlertQuery(request, {
    refetchOnMountOrArgChange: true,
    pollingInterval: isQueued ? 1500 : 0,
  });
}
