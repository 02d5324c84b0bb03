import { createAction, createListenerMiddleware } from '@reduxjs/toolkit';
import { LIVE_TAG, serverApi } from './serverApi';

const REFETCH_DELAY_MS = 1000;

export const serverChanged = createAction('serverChanged');

/** Refetches the live queries after a change on the server, once per burst of changes. */
export function createLiveRefetchListener() {
  const listener = createListenerMiddleware();
  listener.startListening({
    actionCreator: serverChanged,
    async effect(_action, { unsubscribe, subscribe, delay, dispatch }) {
      unsubscribe();
      await delay(REFETCH_DELAY_MS);
      subscribe();
      dispatch(serverApi.util.invalidateTags([LIVE_TAG]));
    },
  });
  return listener;
}
