import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useServices } from '@/services/context';
import type { PushMessage } from '@/services/push';
import { useSavePushTokenMutation } from './api';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';

/** Registers this device for the signed-in user's pushes, and hands each one to `onPush`. */
export function usePush(onPush: (message: PushMessage) => void): void {
  const { push } = useServices();
  const [token, setToken] = useState<string | null>(null);
  const [saveToken, { isError }] = useSavePushTokenMutation();
  const receive = useEffectEvent(onPush);

  useEffect(() => {
    push?.register().then(setToken, console.error);
    return push?.onReceive((message) => receive(message));
  }, [push]);

  useEffect(() => {
    if (token) void saveToken({ body: { token, platform } });
  }, [token, saveToken]);

  useSocketEvent('ready', () => {
    if (token && isError) void saveToken({ body: { token, platform } });
  });
}
