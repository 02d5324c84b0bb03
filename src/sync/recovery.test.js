import { waitFor } from '@testing-library/react-native';
import { createTestPhone } from '../../dev/testing/createTestPhone';
import {
  buildPlanogramItem,
  buildProduct,
  buildUser,
  buildVisit,
} from '../../dev/testing/records';
import {
  startRepStore,
  startTestStore,
} from '../../dev/testing/startTestStore';
import { selectRecords } from '../store/recordSelectors';
import { signIn, syncNow } from '../store/sessionThunks';
import { selectFailedItems, selectQueueItems } from '../store/syncSlice';
import { selectVisit } from '../store/visitSelectors';
import {
  checkIn,
  checkOut,
  skipVisit,
  submitVisit,
} from '../store/visitThunks';

const DAY_MS = 24 * 60 * 60_000;

async function finishVisit(app, visitId = app.visitId) {
  await app.run(checkOut(visitId));
  await app.run(submitVisit(visitId));
}

/** Audits the app's visit with one photo, and returns that photo. */
async function deliverVisit(app) {
  await app.run(checkIn(app.visitId, null));
  const photo = await app.takePhoto();
  await finishVisit(app);
  return photo;
}

/** Returns an app whose visit was synced, with a photo, and then lost in a restore. */
async function startAfterRestore() {
  const app = await startRepStore();
  const restoreBackup = app.api.createBackup();
  const photo = await deliverVisit(app);
  restoreBackup();
  return { app, photo };
}

async function planVisit(app) {
  const { storeId, repId } = getServerVisit(app);
  const { id } = app.api.saveRecord('visits', buildVisit({ storeId, repId }));
  await app.run(syncNow());
  return id;
}

const getServerVisit = (app, visitId = app.visitId) =>
  app.api.getRecord('visits', visitId);

test('fault 27: the phone resends a synced visit and its photo', async () => {
  const { app, photo } = await startAfterRestore();

  await app.run(syncNow());

  expect(getServerVisit(app).status).toBe('synced');
  expect(app.api.listPhotoIds()).toEqual([photo.id]);
  expect(app.select(selectQueueItems)).toEqual([]);
});

test('fault 27: the phone pulls from the start, and drops the records that the server lost', async () => {
  const keptProduct = buildProduct();
  const app = await startRepStore({ products: [keptProduct] });
  const restoreBackup = app.api.createBackup();
  app.api.saveRecord('products', buildProduct());
  await app.run(syncNow());
  restoreBackup();

  await app.run(syncNow());

  expect(app.select(selectRecords, 'products')).toMatchObject([keptProduct]);
});

test('fault 27: a submit that is sent before the phone has noticed arrives, for a visit planned after the backup', async () => {
  const app = await startRepStore();
  const restoreBackup = app.api.createBackup();
  const visitId = await planVisit(app);
  await app.run(checkIn(visitId, null));
  await app.run(checkOut(visitId));
  restoreBackup();

  await app.run(submitVisit(visitId));

  expect(getServerVisit(app, visitId).status).toBe('synced');
});

test('fault 27: a check-in during the recovery is recovered too', async () => {
  const app = await startRepStore();
  const restoreBackup = app.api.createBackup();
  const visitId = await planVisit(app);
  await deliverVisit(app);
  restoreBackup();
  const releaseRequest = app.api.delay(/missing-photos/);
  app.dispatch(syncNow());
  await waitFor(() => expect(app.api.listRequests(/missing/)).toHaveLength(1));

  await app.dispatch(checkIn(visitId, null));
  releaseRequest();
  await app.waitUntilIdle();

  expect(getServerVisit(app, visitId)).toMatchObject({
    repId: app.user.id,
    status: 'in_progress',
  });
});

test('fault 27: the correction of a visit that was rejected after the backup arrives', async () => {
  const app = await startRepStore();
  await deliverVisit(app);
  const restoreBackup = app.api.createBackup();
  app.api.saveRecord('visits', {
    id: app.visitId,
    status: 'in_progress',
    submissionRevision: 1,
    rejectionNote: 'Add a photo',
  });
  await app.run(syncNow());
  await app.takePhoto();
  await finishVisit(app);
  restoreBackup();

  await app.run(syncNow());

  expect(getServerVisit(app)).toMatchObject({
    status: 'synced',
    submissionRevision: 1,
    document: { photos: [{}, {}] },
  });
});

test('fault 27: the phone resends a check-in', async () => {
  const app = await startRepStore();
  const restoreBackup = app.api.createBackup();
  await app.run(checkIn(app.visitId, null));
  restoreBackup();

  await app.run(syncNow());

  expect(getServerVisit(app).status).toBe('in_progress');
});

test('fault 27: the phone resends a skip with its reason', async () => {
  const app = await startRepStore();
  const restoreBackup = app.api.createBackup();
  const skip = { skipReason: 'other', skipNote: 'Flooded' };
  await app.run(skipVisit(app.visitId, skip));
  restoreBackup();

  await app.run(syncNow());

  expect(getServerVisit(app)).toMatchObject({ status: 'skipped', ...skip });
});

test.each([/recover/, /missing-photos/, /submit/, /POST \/photos/])(
  'fault 27: a restart during the request %s loses nothing',
  async pattern => {
    const { app, photo } = await startAfterRestore();
    const requestCount = app.api.listRequests(pattern).length;
    app.api.delay(pattern);
    app.dispatch(syncNow());
    await waitFor(() =>
      expect(app.api.listRequests(pattern)).toHaveLength(requestCount + 1),
    );

    await app.restart();

    expect(getServerVisit(app).status).toBe('synced');
    expect(app.api.listPhotoIds()).toEqual([photo.id]);
  },
);

test('fault 27: the visit is resent after signing in again, when the restore ended the session', async () => {
  const { app } = await startAfterRestore();
  app.api.refuse(/GET \/sync/, { status: 401, message: 'Sign in again.' });
  await app.run(syncNow());

  await app.run(signIn({ token: app.user.id }));

  expect(getServerVisit(app).status).toBe('synced');
});

test('fault 27: work that the restored server refuses stays on the phone, and Settings names it', async () => {
  const { app } = await startAfterRestore();
  app.api.refuse(/recover|submit/, { message: 'Not found.' }, 2);

  await app.run(syncNow());

  expect(app.select(selectVisit, app.visitId).status).toBe('completed');
  expect(app.select(selectFailedItems)).toMatchObject([
    { recordId: app.visitId, lastError: 'Not found.' },
  ]);
});

test('fault 27: a photo that only the media backup lacks is resent alone', async () => {
  const app = await startRepStore();
  const photo = await deliverVisit(app);
  app.api.deletePhoto(photo.id);
  app.api.createBackup()();

  await app.run(syncNow());

  expect(app.api.listPhotoIds()).toEqual([photo.id]);
  expect(app.api.listRequests(/submit/)).toHaveLength(1);
});

test('fault 27: a supervisor’s phone resends a reference image', async () => {
  const refImageKey = buildProduct().id;
  const item = buildPlanogramItem({ groupId: refImageKey, refImageKey });
  const phone = await createTestPhone({
    user: buildUser({ role: 'supervisor' }),
    records: { planogramItems: [item] },
  });
  const restoreBackup = phone.api.createBackup();
  await phone.api.savePhoto(refImageKey, 'JPEG');
  const app = await startTestStore(phone);
  restoreBackup();

  await app.run(syncNow());

  expect(app.api.listPhotoIds()).toEqual([refImageKey]);
});

test('fault 27: a phone that was offline for 40 days still resends its visit', async () => {
  const { app, photo } = await startAfterRestore();
  app.services.clock.advance(40 * DAY_MS);
  app.api.fail(/GET \/sync/);
  await app.run(syncNow());

  await app.run(syncNow());

  expect(app.api.listPhotoIds()).toEqual([photo.id]);
});

test('a new epoch without a loss resends nothing', async () => {
  const app = await startRepStore();
  await deliverVisit(app);
  const requestCount = app.api.listRequests(/^POST/).length;
  app.api.createBackup()();

  await app.run(syncNow());

  expect(app.api.listRequests(/^POST/).slice(requestCount)).toMatchObject([
    { line: 'POST /sync/missing-photos' },
  ]);
});

test('an expired visit that a pull from the start omits is kept, and not resent', async () => {
  const app = await startRepStore();
  const restoreBackup = app.api.createBackup();
  const visitId = await planVisit(app);
  await app.run(checkIn(visitId, null));
  await finishVisit(app, visitId);
  app.services.clock.advance(40 * DAY_MS);
  app.api.advanceClock(40 * DAY_MS);
  await planVisit(app);
  restoreBackup();

  await app.run(syncNow());

  expect(app.api.listRequests(/recover/)).toEqual([]);
  expect(app.select(selectVisit, visitId).status).toBe('synced');
});

test('fault 27: a phone whose clock is two months ahead resends a lost visit', async () => {
  const app = await startRepStore();
  const restoreBackup = app.api.createBackup();
  const visitId = await planVisit(app);
  await app.run(checkIn(visitId, null));
  await finishVisit(app, visitId);
  app.services.clock.advance(60 * DAY_MS);
  await app.run(syncNow());
  restoreBackup();

  await app.run(syncNow());

  expect(getServerVisit(app, visitId).status).toBe('synced');
});

test('a cursor that the server refuses is replaced by a pull from the start', async () => {
  const app = await startRepStore();
  const product = app.api.saveRecord('products', buildProduct());
  app.api.refuse(/GET \/sync/, { code: 'invalid_cursor', message: 'Invalid.' });

  await app.run(syncNow());

  expect(app.select(selectRecords, 'products')).toEqual([product]);
});
