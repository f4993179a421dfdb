import type { FeedShift } from '@mendshift/contract/shifts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface LastFeed {
  items?: FeedShift[];
  loadedAt?: number;
}

const initialState: LastFeed = {};

/** The first page of the latest feed, kept on the device to show when offline. */
export const lastFeedSlice = createSlice({
  name: 'lastFeed',
  initialState,
  reducers: {
    feedLoaded: (_state, { payload }: PayloadAction<LastFeed>) => payload,
  },
});

export const { feedLoaded } = lastFeedSlice.actions;
