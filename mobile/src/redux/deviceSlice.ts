import type { Language } from '@mendshift/contract/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { userLoaded } from '@/features/auth/sessionSlice';
import { deviceLanguage } from '@/locales';

/** What belongs to the device and not to an account, and so outlives signing out. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: { language: deviceLanguage, clockOffsetMs: 0 },
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    clockCompared(state, { payload: offsetMs }: PayloadAction<number>) {
      // Network delay jitters each reading; only a real difference is worth a redraw.
      if (Math.abs(offsetMs - state.clockOffsetMs) > 2000)
        state.clockOffsetMs = offsetMs;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userLoaded, (state, { payload: user }) => {
      state.language = user.language;
    }),
});

export const { languageChosen, clockCompared } = deviceSlice.actions;
