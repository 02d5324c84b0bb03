import { createSelector, createSlice } from '@reduxjs/toolkit';
import { toCalendarDate, toCalendarDateInZone } from '../domain/dates';
import { selectOrganization, selectUser } from './sessionSlice';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: null, clockTimeMs: null },
  reducers: {
    connectivityChanged(state, { payload }) {
      state.isOnline = payload;
    },
    clockRead(state, { payload }) {
      state.clockTimeMs = payload;
    },
  },
  selectors: {
    /** False until the phone reports that it has no connection. */
    selectIsOffline: state => state.isOnline === false,
  },
});

export const { connectivityChanged, clockRead } = deviceSlice.actions;
export const { selectIsOffline } = deviceSlice.selectors;

const selectSupervisorTimeZone = state =>
  selectUser(state)?.role === 'supervisor'
    ? selectOrganization(state).timeZone
    : null;

/** Today's calendar date: the organization's for a supervisor, and the phone's for a rep. */
export const selectToday = createSelector(
  [state => state.device.clockTimeMs, selectSupervisorTimeZone],
  (timeMs, timeZone) =>
    timeZone
      ? toCalendarDateInZone(new Date(timeMs), timeZone)
      : toCalendarDate(new Date(timeMs)),
);
