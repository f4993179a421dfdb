import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { sessionSlice, signedOut } from '@/features/auth/sessionSlice';
import { outboxSlice } from '@/features/chat/outboxSlice';
import { feedOriginSlice } from '@/features/shifts/feedOriginSlice';
import { lastFeedSlice } from '@/features/shifts/lastFeedSlice';
import { api } from '@/services/api';
import { deviceSlice } from './deviceSlice';

const slices = combineSlices(
  api,
  deviceSlice,
  sessionSlice,
  feedOriginSlice,
  lastFeedSlice,
  outboxSlice,
);

/** The slices that are never written to the device. All others are kept across restarts. */
export const unsavedSlices = [api.reducerPath, feedOriginSlice.reducerPath];

export type RootState = ReturnType<typeof slices>;

/** Signing out resets every slice but the device's. The API's cache resets itself, with its requests under way. */
export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  const kept =
    state && signedOut.match(action)
      ? { device: state.device, api: state.api }
      : state;
  return slices(kept, action);
}
