import '@/services/runtime';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { persistStore } from 'redux-persist';
import { restoreSession } from '@/features/auth/restoreSession';
import { createStore } from '@/redux/store';
import { watchConnectivity } from '@/services/connectivity';
import { http } from '@/services/http';
import type { PushChannel } from '@/services/push';
import { serverAddress } from '@/services/serverAddress';
import { createSocket } from '@/services/socket';
import { fontFiles } from '@/theme';
import { App } from './App';
import { Splash } from './Splash';

interface StartOptions {
  push: PushChannel | null;
  serverUrl?: string;
}

export function startApp({
  push,
  serverUrl = serverAddress(),
}: StartOptions): void {
  const origin = serverUrl.replace(/\/+$/, '');
  const socket = createSocket(`${origin.replace(/^http/, 'ws')}/api/socket`);
  const services = { serverUrl: origin, socket, push };
  const store = createStore();

  void preventAutoHideAsync();
  http.defaults.baseURL = `${origin}/api`;
  watchConnectivity(store.dispatch, socket);
  const restored = new Promise<void>((resolve) =>
    persistStore(store, null, resolve),
  ).then(() => restoreSession(store));
  // With a font missing, the system's is better than no app.
  const ready = Promise.allSettled([restored, loadAsync(fontFiles)]);

  registerRootComponent(function Root(): ReactNode {
    return (
      <Splash until={ready}>
        <App store={store} services={services} />
      </Splash>
    );
  });
}
