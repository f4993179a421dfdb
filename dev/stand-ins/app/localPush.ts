import { nanoid } from '@reduxjs/toolkit';
import ReconnectingWebSocket from 'partysocket/ws';
import type { PushChannel } from '@/services/push';

interface RelayedPush {
  title: string;
  message: string;
  data: Record<string, unknown>;
}

/** Gives a made-up token, and receives what the local push gateway relays for it while the app is open. */
export function createLocalPush(relayUrl: string): PushChannel {
  const token = `local-${nanoid()}`;

  return {
    register: () => Promise.resolve(token),
    onReceive(handler) {
      const relay = new ReconnectingWebSocket(`${relayUrl}/?token=${token}`);
      relay.onmessage = (frame: MessageEvent<string>) => {
        const { title, message, data } = JSON.parse(frame.data) as RelayedPush;
        handler({ title, body: message, data });
      };
      return () => relay.close();
    },
  };
}
