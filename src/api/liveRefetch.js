import { createAction, createListenerMiddleware } from '@reduxjs/toolkit';
import { LIVE_TAG, serverApi } from './serverApi';

const REFETCH_DELAY_MS = 1000;
// At the end of a working day, visits arrive without a pause for an hour.
const SUSTAINED_REFETCH_COUNT = 10;
const SUSTAINED_DELAY_MS = 15_000;

export const serverChanged = createAction('serverChanged');

/**
 * Refetches the live queries after a change on the server, once per burst of changes. After
 * SUSTAINED_REFETCH_COUNT refetches with no pause of SUSTAINED_DELAY_MS, it waits that long instead.
 */
export function createLiveRefetchListener() {
  const listener = createListenerMiddleware();
  let refetchCount = 0;
  let refetchedAt = 0;
  listener.startListening({
    actionCreator: serverChanged,
    async effect(_action, { unsubscribe, subscribe, delay, dispatch }) {
      unsubscribe();
      if (Date.now() - refetchedAt >= SUSTAINED_DELAY_MS) {
        refetchCount = 0;
      }
      const isSustained = refetchCount >= SUSTAINED_REFETCH_COUNT;
      await delay(isSustained ? SUSTAINED_DELAY_MS : REFETCH_DELAY_MS);
      refetchCount += 1;
      refetchedAt = Date.now();
      subscribe();
      dispatch(serverApi.util.invalidateTags([LIVE_TAG]));
    },
  });
  return listener;
}
