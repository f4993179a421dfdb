import { jest } from '@jest/globals';
import { authRoutes, type User } from '@mendshift/contract/auth';
import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { userLoaded } from '@/features/auth/sessionSlice';
import { createStore, type AppStore } from '@/redux/store';
import { http } from '@/services/http';
import type { PushChannel } from '@/services/push';
import { sessionToken } from '@/services/sessionToken';
import type { FakeServer } from '../../dev/stand-ins/app/fakeServer';
import {
  createSocketEmitter,
  type SocketEmitter,
} from '../../dev/stand-ins/app/socketEmitter';
import { App } from '../app/App';
import { clinician } from './users';

export {
  createFakeServer,
  type FakeServer,
} from '../../dev/stand-ins/app/fakeServer';
export * from './users';

interface Launch {
  server: FakeServer;
  path?: string;
  /** Null for a visitor. */
  user?: User | null;
  push?: PushChannel | null;
  now?: string;
}

const serverUrl = 'https://mendshift.test';

/** Starts the whole app as a link to `path` would, with timers under jest's control. */
export async function openApp({
  server,
  path = '/',
  user = clinician,
  push = null,
  now = '2027-02-01T20:00:00Z',
}: Launch): Promise<{ socket: SocketEmitter; store: AppStore }> {
  jest.useFakeTimers({ now: new Date(now) });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(serverUrl + path);
  http.defaults.adapter = server.adapter;

  const socket = createSocketEmitter();
  const store = createStore();
  await sessionToken.clear();
  if (user) {
    server.reply(authRoutes.getMe, user);
    await sessionToken.save('session-token');
    store.dispatch(userLoaded(user));
  }

  render(<App store={store} services={{ serverUrl, socket, push }} />);
  await act(() => jest.advanceTimersByTimeAsync(50));
  return { socket, store };
}
