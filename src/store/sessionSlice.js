import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { localDataChanged, signedOut } from './actions';

const initialState = {
  // 'starting', 'startFailed', 'signedOut' or 'signedIn'
  status: 'starting',
  isExpired: false,
  user: null,
  organization: null,
};

function isSameOrganization(a, b) {
  return (
    shallowEqual(a.scoreTargets, b.scoreTargets) &&
    shallowEqual({ ...a, scoreTargets: null }, { ...b, scoreTargets: null })
  );
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startFailed: () => ({ ...initialState, status: 'startFailed' }),
    signedIn: (_, { payload: { user, organization } }) => ({
      ...initialState,
      status: 'signedIn',
      user,
      organization,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, (_, { payload: { isExpired } }) => ({
        ...initialState,
        status: 'signedOut',
        isExpired,
      }))
      .addCase(localDataChanged, (state, { payload: { profile } }) => {
        // Every pull carries the profile. An unchanged one must not render the app again.
        if (profile && !shallowEqual(profile.user, state.user)) {
          state.user = profile.user;
        }
        if (
          profile &&
          !isSameOrganization(profile.organization, state.organization)
        ) {
          state.organization = profile.organization;
        }
      }),
  selectors: {
    selectSessionStatus: state => state.status,
    selectIsSessionExpired: state => state.isExpired,
    selectUser: state => state.user,
    selectOrganization: state => state.organization,
  },
});

export const { startFailed, signedIn } = sessionSlice.actions;
export const {
  selectSessionStatus,
  selectIsSessionExpired,
  selectUser,
  selectOrganization,
} = sessionSlice.selectors;
