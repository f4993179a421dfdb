import type { ServerEvent, ServerFrames } from '@mendshift/contract/realtime';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/services/context';

export function useSocketEvent<Event extends ServerEvent>(
  event: Event,
  handler: (data: ServerFrames[Event]) => void,
): void {
  const { socket } = useServices();
  const handle = useEffectEvent(handler);

  useEffect(
    () =>
      socket.subscribe((frame) => {
        if (frame.event === event) handle(frame.data as ServerFrames[Event]);
      }),
    [socket, event],
  );
}
