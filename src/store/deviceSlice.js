import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: null, today: null },
  reducers: {
    connectivityChanged(state, { payload }) {
      state.isOnline = payload;
    },
    todayChanged(state, { payload }) {
      state.today = payload;
    },
  },
  selectors: {
    /** False until the phone reports that it has no connection. */
    selectIsOffline: state => state.isOnline === false,
    /** The phone's calendar date, which advances at midnight. */
    selectToday: state => state.today,
  },
});

export const { connectivityChanged, todayChanged } = deviceSlice.actions;
export const { selectIsOffline, selectToday } = deviceSlice.selectors;
