import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createLiveRefetchListener } from '../api/liveRefetch';
import { serverApi } from '../api/serverApi';
import { signedOut } from './actions';
import { deviceSlice } from './deviceSlice';
import { numberEntrySlice } from './numberEntrySlice';
import { reduceRecords } from './recordsReducer';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';
import { visitsSlice } from './visitsSlice';

const reduceSlices = combineSlices(
  deviceSlice,
  numberEntrySlice,
  sessionSlice,
  syncSlice,
  visitsSlice,
  serverApi,
  { records: reduceRecords },
);

function reduceApp(state, action) {
  const keptState = signedOut.match(action) ? { device: state.device } : state;
  return reduceSlices(keptState, action);
}

/** Creates the Redux store. Thunks get `services` and the signed-in user's workspace. */
export function createAppStore(services) {
  let workspace = null;
  let lastSessionStart = Promise.resolve();
  const extraArgument = {
    services,
    getWorkspace: () => workspace,
    setWorkspace(openedWorkspace) {
      workspace = openedWorkspace;
    },
    /**
     * Runs `start` after the earlier ones, unless one of them has opened a workspace. A second
     * workspace would replace the first, which would then keep syncing after sign-out.
     */
    runSessionStart(start) {
      const result = lastSessionStart.then(() => (workspace ? null : start()));
      lastSessionStart = Promise.allSettled([result]);
      return result;
    },
    getApiClient: () => workspace.apiClient,
  };

  return configureStore({
    reducer: reduceApp,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk the whole state after each action, which holds the whole catalog.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createLiveRefetchListener().middleware)
        .concat(serverApi.middleware),
  });
}
