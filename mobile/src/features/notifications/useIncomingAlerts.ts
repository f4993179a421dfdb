import {
  notificationRoutes,
  pushData,
  type PushData,
} from '@mendshift/contract/notifications';
import {
  NavigationContainerRefContext,
  useLinkTo,
} from '@react-navigation/native';
import { use, useRef } from 'react';
import { useUser } from '@/features/auth/useUser';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useAppDispatch } from '@/redux/hooks';
import { api } from '@/services/api';
import { showNotice } from '@/services/notices';
import { useMarkAlertReadMutation } from './api';
import { lookOf } from './helpers/lookOf';
import { usePush } from './usePush';

type Incoming = PushData & { title: string; body: string };

/** Refreshes what a notification changed, and shows one banner for it, whether the socket or the push brings it first. */
export function useIncomingAlerts(): void {
  const dispatch = useAppDispatch();
  const linkTo = useLinkTo();
  const container = use(NavigationContainerRefContext);
  const { pushOn } = useUser();
  const [markRead] = useMarkAlertReadMutation();
  const seenIds = useRef(new Set<string>());

  function open({ notificationId, link }: PushData): void {
    // A summary of several alerts has no row of its own.
    const { data: params } = notificationRoutes.markRead.params.safeParse({
      id: notificationId,
    });
    if (params) void markRead({ params });
    linkTo(link);
  }

  function isOpenConversation({ kind, link }: Incoming): boolean {
    const shown: unknown[] = Object.values(
      container?.getCurrentRoute()?.params ?? {},
    );
    return kind === 'chat' && shown.includes(link.split('/').at(-1));
  }

  function showBanner(alert: Incoming): void {
    const { notificationId, title, body } = alert;
    if (seenIds.current.has(notificationId)) return;
    seenIds.current.add(notificationId);
    if (pushOn && !isOpenConversation(alert))
      showNotice(
        { ...lookOf(alert), title, body, onPress: () => open(alert) },
        notificationId,
      );
  }

  useSocketEvent('notification.new', (alert) => {
    dispatch(api.util.invalidateTags(['notifications', ...alert.resources]));
    if (alert.banner) showBanner({ ...alert, notificationId: alert.id });
  });

  usePush(({ data, opened, ...words }) => {
    const { data: alert } = pushData.safeParse(data);
    if (!alert) return;
    if (opened) open(alert);
    else showBanner({ ...alert, ...words });
  });
}
