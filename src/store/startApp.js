import { clearAllListeners } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { serverApi } from '../api/serverApi';
import { clockRead, connectivityChanged } from './deviceSlice';
import {
  closeWorkspace,
  restoreSession,
  revokeEndedSessions,
} from './sessionThunks';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** Restores the session and follows the device's events. Returns a function that stops both. */
export const startApp =
  () =>
  (dispatch, _getState, { services, getWorkspace }) => {
    const updateToday = () =>
      dispatch(clockRead(services.clock.now().getTime()));

    function handleConnectivity(isOnline) {
      dispatch(connectivityChanged(isOnline));
      if (isOnline) {
        getWorkspace()?.resume();
        dispatch(revokeEndedSessions());
      } else {
        getWorkspace()?.suspend();
      }
    }

    function handleAppState(appState) {
      if (appState === 'active') {
        updateToday();
        getWorkspace()?.resume();
      }
    }

    updateToday();
    const dateTimer = setInterval(updateToday, DATE_CHECK_INTERVAL_MS);
    const unsubscribeNetwork = services.network.subscribe(handleConnectivity);
    const appStateSubscription = AppState.addEventListener(
      'change',
      handleAppState,
    );
    dispatch(restoreSession());

    return () => {
      clearInterval(dateTimer);
      unsubscribeNetwork();
      appStateSubscription.remove();
      dispatch(clearAllListeners());
      dispatch(serverApi.util.resetApiState());
      return dispatch(closeWorkspace());
    };
  };
