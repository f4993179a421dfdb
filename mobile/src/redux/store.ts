import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { api } from '@/services/api';
import { listeners } from './listeners';
import { rootReducer, unsavedSlices, type RootState } from './reducer';

export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(): AppStore {
  const reducer = persistReducer(
    {
      key: 'mendshift',
      storage: AsyncStorage,
      blacklist: unsavedSlices,
      timeout: 0,
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      // Both checks walk the whole cache on every action, which stalls long lists.
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  return store;
}
