import { createSlice } from '@reduxjs/toolkit';

export const lastFeedSlice = createSlice({
  name: 'lastFeed',
  initialState: {},
  reducers: {},
});
