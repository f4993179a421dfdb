import type { User } from '@mendshift/contract/auth';
import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

interface SessionState {
  user: User | null;
}

const initialState: SessionState = { user: null };

/** The user is kept on the device so that the app opens offline. The token is not: see `sessionToken`. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userLoaded(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
  },
});

export const { userLoaded } = sessionSlice.actions;

/** The store answers it by forgetting everything about the account. */
export const signedOut = createAction('session/signedOut');
