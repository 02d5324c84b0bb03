import { buildProduct } from '../../dev/testing/records';
import { startRepStore } from '../../dev/testing/startTestStore';
import { selectRecords } from '../store/recordSelectors';
import { selectUser } from '../store/sessionSlice';
import { syncNow } from '../store/sessionThunks';
import { selectQueueItems, selectSyncErrorMessage } from '../store/syncSlice';
import { checkIn } from '../store/visitThunks';

const FIRST_RETRY_LIMIT_MS = 36_000;
const REQUEST_TIMEOUT_MS = 90_000;
const DAY_MS = 24 * 60 * 60_000;

async function advanceTime(app, durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await app.waitUntilIdle();
}

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }),
);
afterEach(() => jest.useRealTimers());

test.each([500, 503, 408, 429])(
  'a %i leaves the item queued, with its attempt and error',
  async status => {
    const app = await startRepStore();
    app.api.replyWith(/sync\/push/, { status });

    await app.run(checkIn(app.visitId, null));

    expect(app.select(selectQueueItems)).toMatchObject([
      { state: 'sent', attempts: 1, lastError: expect.any(String) },
    ]);
  },
);

test('a failed item is not retried within 30 s', async () => {
  const app = await startRepStore();
  app.api.fail(/sync\/push/);
  await app.run(checkIn(app.visitId, null));

  await advanceTime(app, 29_000);

  expect(app.api.listRequests(/sync\/push/)).toHaveLength(1);
});

test('fault 6: the queue drains without user input after the server recovers', async () => {
  const app = await startRepStore();
  app.api.fail(/sync\/push/);
  await app.run(checkIn(app.visitId, null));

  await advanceTime(app, FIRST_RETRY_LIMIT_MS);

  expect(app.select(selectQueueItems)).toEqual([]);
});

test('fault 6: a failed photo upload is retried without user input', async () => {
  const app = await startRepStore();
  await app.run(checkIn(app.visitId, null));
  app.api.fail(/POST \/photos/);
  const photo = await app.takePhoto();

  await advanceTime(app, FIRST_RETRY_LIMIT_MS);

  expect(app.api.listPhotoIds()).toEqual([photo.id]);
});

test.each([-1, 1])(
  'fault 12: retries continue after the clock jumps by %i day',
  async dayCount => {
    const app = await startRepStore();
    app.api.fail(/sync\/push/);
    await app.run(checkIn(app.visitId, null));
    app.services.clock.advance(dayCount * DAY_MS);
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);

    await advanceTime(app, FIRST_RETRY_LIMIT_MS);

    expect(app.select(selectQueueItems)).toEqual([]);
  },
);

test('fault 7: a request that gets no answer is aborted and retried', async () => {
  const app = await startRepStore();
  app.api.delay(/sync\/push/);
  await app.dispatch(checkIn(app.visitId, null));

  await advanceTime(app, REQUEST_TIMEOUT_MS + FIRST_RETRY_LIMIT_MS);

  expect(app.select(selectQueueItems)).toEqual([]);
});

test.each([200, 401, 403])(
  'fault 8: a Wi-Fi login page with status %i leaves the item queued',
  async status => {
    const app = await startRepStore();
    app.api.replyWith(/sync\/push/, { status, data: '<html>Log in</html>' });

    await app.run(checkIn(app.visitId, null));

    expect(app.select(selectQueueItems)).toMatchObject([{ state: 'sent' }]);
  },
);

test('fault 8: a Wi-Fi login page leaves a photo queued', async () => {
  const app = await startRepStore();
  await app.run(checkIn(app.visitId, null));
  app.api.replyWith(/POST \/photos/, { data: '<html>Log in</html>' }, Infinity);

  const photo = await app.takePhoto();

  expect(app.select(selectQueueItems)).toMatchObject([{ recordId: photo.id }]);
});

test('a failed pull is reported', async () => {
  const app = await startRepStore();
  app.api.fail(/GET \/sync/);

  await app.run(syncNow());

  expect(app.select(selectSyncErrorMessage)).toMatch(/went wrong/);
});

test('a live update pulls the change', async () => {
  const app = await startRepStore();
  app.api.saveRecord('products', buildProduct());

  app.api.announceChange();
  await app.waitUntilIdle();

  expect(app.select(selectRecords, 'products')).toHaveLength(1);
});

test('a role change pulls from the start', async () => {
  const app = await startRepStore();
  app.api.saveRecord('users', { id: app.user.id, role: 'supervisor' });

  await app.run(syncNow());

  expect(app.select(selectUser).role).toBe('supervisor');
  // The first is that of the app's start.
  expect(
    app.api.listRequests(/GET \/sync/).filter(({ params }) => !params.since),
  ).toHaveLength(2);
});
