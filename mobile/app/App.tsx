import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Notices } from '@/components/shell/Notices';
import { GestureRoot } from '@/components/ui/GestureRoot';
import { KitProvider } from '@/components/ui/KitProvider';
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
        <GestureRoot>
          <SafeAreaProvider>
            <StatusBar />
            <KitProvider notices={<Notices />}>
              <Navigation />
            </KitProvider>
          </SafeAreaProvider>
        </GestureRoot>
      </ServicesContext>
    </Provider>
  );
}
