import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { AppStore } from '@/redux/store';
import { ServicesContext, type Services } from '@/services/context';
import { Navigation } from './navigation/Navigation';

interface AppProps {
  store: AppStore;
  services: Services;
}

export function App({ store, services }: AppProps): ReactNode {
  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <Navigation />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    </Provider>
  );
}
