import { setupListeners } from '@reduxjs/toolkit/query';
import type { AppDispatch } from '@/redux/store';
import type { Socket } from './socket';

export function watchConnectivity(dispatch: AppDispatch, socket: Socket): void {
  setupListeners(dispatch);
  window.addEventListener('online', socket.wake);
  window.addEventListener('focus', socket.wake);
}
