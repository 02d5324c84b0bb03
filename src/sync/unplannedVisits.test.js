import uuid from 'react-native-uuid';
import { buildPhoto, TODAY } from '../../dev/testing/records';
import { startRepStore } from '../../dev/testing/startTestStore';
import { getPhotoPath } from '../domain/filePaths';
import { createUnsavedVisit } from '../domain/unplannedVisits';
import { addVisitPhoto } from '../store/captureThunks';
import { syncNow } from '../store/sessionThunks';
import { selectFailedItems } from '../store/syncSlice';
import { selectVisit } from '../store/visitSelectors';
import {
  checkIn,
  checkOut,
  skipVisit,
  submitVisit,
} from '../store/visitThunks';

const RECOVERY_ROUTE = /^POST \/visits\/.+\/recover/;

/** Checks in to a new unplanned visit, takes a photo, and returns the visit's id. */
async function startVisit(app) {
  const { storeId, repId } = app.select(selectVisit, app.visitId);
  const id = uuid.v4();
  const visit = createUnsavedVisit({ id, storeId, repId, date: TODAY });
  await app.run(checkIn(id, null, visit));
  const photo = buildPhoto();
  await app.services.files.writeText(getPhotoPath(repId, photo.id), 'JPEG');
  await app.run(addVisitPhoto(id, photo));
  return id;
}

async function finishVisit(app, visitId) {
  await app.run(checkOut(visitId));
  await app.run(submitVisit(visitId));
}

const SYNCED_VISIT = { status: 'synced', isUnplanned: true };

test('an offline visit survives a restart, and its submit alone creates it', async () => {
  const app = await startRepStore();
  await app.setOnline(false);
  const visitId = await startVisit(app);
  const restartedApp = await app.restart();
  await finishVisit(restartedApp, visitId);

  await restartedApp.setOnline(true);

  expect(app.api.listRequests(/^POST \/sync\/push/)).toEqual([]);
  expect(restartedApp.select(selectVisit, visitId)).toMatchObject(SYNCED_VISIT);
});

test('its photos wait until the server has the visit', async () => {
  const app = await startRepStore();
  app.api.fail(/^POST \/sync\/push/, 1);
  await startVisit(app);
  expect(app.api.listPhotoIds()).toEqual([]);

  await app.run(syncNow());

  expect(app.api.listPhotoIds()).toHaveLength(1);
  expect(app.select(selectFailedItems)).toEqual([]);
});

test('a skip that replaces the queued check-in creates the visit', async () => {
  const app = await startRepStore();
  await app.setOnline(false);
  const visitId = await startVisit(app);
  await app.run(skipVisit(visitId, { skipReason: 'closed', skipNote: null }));

  await app.setOnline(true);

  expect(app.api.getRecord('visits', visitId)).toMatchObject({
    status: 'skipped',
    isUnplanned: true,
  });
});

test('fault 27: a lost visit is resent as unplanned', async () => {
  const app = await startRepStore();
  const restoreBackup = app.api.createBackup();
  const visitId = await startVisit(app);
  await finishVisit(app, visitId);
  restoreBackup();

  await app.run(syncNow());

  expect(app.api.getRecord('visits', visitId)).toMatchObject(SYNCED_VISIT);
});

test('fault 27: an unsent visit is recovered with the receipt of the last pull', async () => {
  const app = await startRepStore();
  const restoreBackup = app.api.createBackup();
  await app.setOnline(false);
  const visitId = await startVisit(app);
  await finishVisit(app, visitId);
  restoreBackup();

  await app.setOnline(true);

  expect(app.api.listRequests(RECOVERY_ROUTE)).toMatchObject([
    { body: { isUnplanned: true, receipt: 'receipt' } },
  ]);
  expect(app.select(selectVisit, visitId)).toMatchObject(SYNCED_VISIT);
});
