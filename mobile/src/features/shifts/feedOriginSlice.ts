import type { FeedSummary } from '@mendshift/contract/shifts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Origin = NonNullable<FeedSummary['origin']>;

const initialState: { moved?: Origin } = {};

/**
 * Where the feed measures from when that isn't home, so that a shift opened from it shows the same score.
 * A location is never stored: this slice is not persisted, and stays out of screen addresses.
 */
export const feedOriginSlice = createSlice({
  name: 'feedOrigin',
  initialState,
  reducers: {
    originMoved: (_state, { payload }: PayloadAction<Origin | undefined>) => ({
      moved: payload,
    }),
  },
});

export const { originMoved } = feedOriginSlice.actions;
