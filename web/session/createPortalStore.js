import { combineSlices, configureStore } from '@reduxjs/toolkit';
import {
  createLiveRefetchListener,
  serverChanged,
} from '../../src/api/liveRefetch';
import { createLiveUpdates } from '../../src/api/liveUpdates';
import { serverApi } from '../../src/api/serverApi';
import { removeSessionToken } from './sessionStorage';

/** Creates the store of one session, so that no cached reply outlives it. */
export function createPortalStore(apiClient) {
  return configureStore({
    reducer: combineSlices(serverApi),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { getApiClient: () => apiClient } },
        // An import's mutation carries a File.
        serializableCheck: false,
      })
        .prepend(createLiveRefetchListener().middleware)
        .concat(serverApi.middleware),
  });
}

/** Refetches the live queries of `store` on each change, until the returned function is called. */
export function startLiveUpdates(store, sessionToken) {
  const controller = new AbortController();
  const { signal } = controller;
  // A hidden tab refetches once, when it is shown again.
  let isRefetchDue = false;
  function refetchIfVisible() {
    if (isRefetchDue && !document.hidden) {
      isRefetchDue = false;
      store.dispatch(serverChanged());
    }
  }
  function refetchQueries() {
    isRefetchDue = true;
    refetchIfVisible();
  }
  const { connect, disconnect } = createLiveUpdates({
    apiUrl: window.location.origin,
    createWebSocket: url => new WebSocket(url),
    sessionToken,
    signal,
    isOnline: () => navigator.onLine,
    onConnect: refetchQueries,
    onChange: refetchQueries,
    onUnauthorized: () => removeSessionToken(sessionToken),
  });
  window.addEventListener('online', connect, { signal });
  window.addEventListener('offline', disconnect, { signal });
  document.addEventListener('visibilitychange', refetchIfVisible, { signal });
  connect();
  return () => controller.abort();
}
