import type { Message, Thread } from '@mendshift/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { PagedQuery } from '@/components/ui/PagedList';
import { useUser } from '@/features/auth/useUser';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useAppSelector } from '@/redux/hooks';
import { itemsOf } from '@/services/api';
import { useListMessagesInfiniteQuery, useMarkThreadReadMutation } from './api';
import type { Unsent } from './outboxSlice';

interface Conversation {
  history: PagedQuery<Message>;
  /** Newest first. */
  messages: Message[];
  unsent: Unsent[];
}

/** A thread's pages, joined by what the socket has brought since and by what waits in the outbox. */
export function useConversation(threadId: string): Conversation {
  const history = useListMessagesInfiniteQuery({
    params: { id: threadId },
    query: { limit: 40 },
  });
  const queue = useAppSelector(({ outbox }) => outbox.queue);
  const [arrivals, setArrivals] = useState<Message[]>([]);

  useSocketEvent('message.new', (message) => {
    if (message.threadId === threadId)
      setArrivals((earlier) => [...earlier, message]);
  });

  const messages = useMemo(() => {
    const byId = new Map(
      [...arrivals, ...itemsOf(history.currentData)].map((message) => [
        message.id,
        message,
      ]),
    );
    return [...byId.values()].sort((a, b) => b.number - a.number);
  }, [arrivals, history.currentData]);

  const unsent = queue.filter(
    (waiting) =>
      waiting.threadId === threadId &&
      !messages.some(({ clientId }) => clientId === waiting.clientId),
  );

  return { history, messages, unsent };
}

/** Marks messages read only while they are really in front of her. */
export function useMarkRead(
  thread: Thread | undefined,
  through: number | undefined,
): void {
  const { id: userId } = useUser();
  const isShowing = useIsFocused();
  const isInForeground = useAppSelector((state) => state.api.config.focused);
  const [markRead] = useMarkThreadReadMutation();
  const id =
    thread?.unread[userId] && isShowing && isInForeground
      ? thread.id
      : undefined;

  useEffect(() => {
    if (id && through) void markRead({ params: { id }, body: { through } });
  }, [id, through, markRead]);
}
