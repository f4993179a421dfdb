import { resources } from '@mendshift/contract/core';
import { useEffect } from 'react';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { clockCompared } from '@/redux/deviceSlice';
import { useAppDispatch } from '@/redux/hooks';
import { api } from '@/services/api';
import { useServices } from '@/services/context';
import { sessionToken } from '@/services/sessionToken';
import { useGetMeQuery } from './api';
import { signedOut, userLoaded } from './sessionSlice';

/** Holds the socket open while signed in, and keeps the user and every open screen current. */
export function useSessionSync(): void {
  const dispatch = useAppDispatch();
  const { socket } = useServices();
  const { data: user } = useGetMeQuery();

  useEffect(() => {
    if (user && sessionToken.current()) dispatch(userLoaded(user));
  }, [dispatch, user]);

  useEffect(() => {
    const token = sessionToken.current();
    return token
      ? socket.connect(token, () => dispatch(signedOut()))
      : undefined;
  }, [dispatch, socket]);

  useSocketEvent('ready', () =>
    dispatch(api.util.invalidateTags([...resources])),
  );
  useSocketEvent('data.changed', (changed) =>
    dispatch(api.util.invalidateTags([...changed.resources])),
  );
  useSocketEvent('pong', ({ now }) =>
    dispatch(clockCompared(Date.parse(now) - Date.now())),
  );
}
