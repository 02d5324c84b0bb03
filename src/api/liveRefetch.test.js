import { configureStore } from '@reduxjs/toolkit';
import { createLiveRefetchListener, serverChanged } from './liveRefetch';
import { serverApi } from './serverApi';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns a store whose state is the number of refetches. */
function createCountingStore() {
  return configureStore({
    reducer: (count = 0, action) =>
      count + Number(serverApi.util.invalidateTags.match(action)),
    middleware: () => [createLiveRefetchListener().middleware],
  });
}

async function announceChanges(store, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 250) {
    store.dispatch(serverChanged());
    await jest.advanceTimersByTimeAsync(250);
  }
}

test('a burst of changes causes one refetch, after a second', async () => {
  const store = createCountingStore();

  await announceChanges(store, 1000);

  expect(store.getState()).toBe(1);
});

test('sustained changes cause four refetches a minute', async () => {
  const store = createCountingStore();
  await announceChanges(store, 60_000);
  const initialCount = store.getState();

  await announceChanges(store, 60_000);

  expect(store.getState() - initialCount).toBe(4);
});

test('the last of sustained changes is refetched', async () => {
  const store = createCountingStore();
  await announceChanges(store, 60_000);
  const initialCount = store.getState();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(store.getState() - initialCount).toBe(1);
});

test('a change after a pause is refetched after a second again', async () => {
  const store = createCountingStore();
  await announceChanges(store, 60_000);
  await jest.advanceTimersByTimeAsync(30_000);
  const initialCount = store.getState();

  await announceChanges(store, 1000);

  expect(store.getState() - initialCount).toBe(1);
});
