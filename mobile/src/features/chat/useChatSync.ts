import { useEffect } from 'react';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { api } from '@/services/api';
import { useServices } from '@/services/context';
import {
  messageLeft,
  refusalChanged,
  sendingResumed,
  sendingStalled,
} from './outboxSlice';

const receiptWithinMs = 8000;

/** Empties the outbox one message at a time, which keeps them in order, whichever screen is showing. */
export function useChatSync(): void {
  const dispatch = useAppDispatch();
  const { socket } = useServices();
  const round = useAppSelector(({ outbox }) => outbox.round);
  const isStalled = useAppSelector(({ outbox }) => outbox.isStalled);
  const next = useAppSelector(({ outbox }) =>
    outbox.queue.find(({ refusal }) => !refusal),
  );

  useEffect(() => {
    if (!next || isStalled) return undefined;
    const isOnItsWay = socket.send('message.send', next);
    const timer = setTimeout(
      () => dispatch(sendingStalled()),
      isOnItsWay ? receiptWithinMs : 0,
    );
    return () => clearTimeout(timer);
  }, [dispatch, socket, next, isStalled, round]);

  useSocketEvent('ready', () => dispatch(sendingResumed()));
  useSocketEvent('pong', () => isStalled && dispatch(sendingResumed()));
  useSocketEvent('message.new', ({ clientId }) =>
    dispatch(messageLeft(clientId)),
  );
  useSocketEvent('thread.update', () =>
    dispatch(api.util.invalidateTags(['threads'])),
  );
  useSocketEvent('refused', ({ clientId, code, message, fields }) => {
    if (!clientId) return;
    dispatch(
      code === 'server_error' || code === 'too_many_requests'
        ? sendingStalled()
        : refusalChanged({ clientId, refusal: fields?.body ?? message }),
    );
  });
}
