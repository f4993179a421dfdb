import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { AppDispatch } from '@/redux/store';
import { api } from './api';
import type { Socket } from './socket';

/** Reloads open screens and reconnects the socket when the network, or the app, comes back. */
export function watchConnectivity(dispatch: AppDispatch, socket: Socket): void {
  const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;

  // Its reachability check would call an outside address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    dispatch(isConnected === false ? onOffline() : onOnline());
    if (isConnected) socket.wake();
  });

  AppState.addEventListener('change', (state) => {
    dispatch(state === 'active' ? onFocus() : onFocusLost());
    if (state === 'active') socket.wake();
  });
}
