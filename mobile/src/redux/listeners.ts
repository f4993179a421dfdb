import { resources } from '@mendshift/contract/core';
import {
  createListenerMiddleware,
  isRejectedWithValue,
} from '@reduxjs/toolkit';
import { signedOut } from '@/features/auth/sessionSlice';
import { i18n } from '@/locales';
import { api, toApiError } from '@/services/api';
import { offerRetry } from '@/services/feedback';
import { forgetSavedFiles } from '@/services/saveFile';
import { sessionToken } from '@/services/sessionToken';
import { toast } from '@/services/toast';
import type { RootState } from './reducer';

export const listeners = createListenerMiddleware<RootState>();

listeners.startListening({
  actionCreator: signedOut,
  effect: async (_action, { dispatch }) => {
    dispatch(api.util.resetApiState());
    toast.dismiss();
    await sessionToken.clear();
    forgetSavedFiles();
  },
});

listeners.startListening({
  predicate: (_action, state) => state.device.language !== i18n.language,
  effect: async (_action, store) => {
    await i18n.changeLanguage(store.getState().device.language);
  },
});

// Writes get their retry toast from `attempt`, which can also resume what was to follow them.
listeners.startListening({
  predicate: (action) =>
    isRejectedWithValue(action) && action.type.includes('executeQuery'),
  effect: ({ payload }, { dispatch }) => {
    const { status, message } = toApiError(payload);
    if (status >= 500)
      offerRetry(message, () =>
        dispatch(api.util.invalidateTags([...resources])),
      );
  },
});
