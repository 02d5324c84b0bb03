import { startRepStore } from '../../dev/testing/startTestStore';
import { cancelPhotoUpload, removeVisitPhoto } from '../store/captureThunks';
import { syncNow } from '../store/sessionThunks';
import {
  selectFailedItems,
  selectPendingUploadCount,
  selectQueueItems,
} from '../store/syncSlice';
import { selectVisit, selectVisitDocument } from '../store/visitSelectors';
import { checkIn, checkOut, submitVisit } from '../store/visitThunks';

const getStatus = app => app.select(selectVisit, app.visitId).status;

async function takeOfflinePhotos() {
  const app = await startRepStore();
  await app.setOnline(false);
  await app.run(checkIn(app.visitId, { lat: 1, lng: 2 }));
  return { app, photos: [await app.takePhoto(), await app.takePhoto()] };
}

async function submitOfflinePhotos() {
  const { app, photos } = await takeOfflinePhotos();
  await app.run(checkOut(app.visitId));
  await app.run(submitVisit(app.visitId));
  return { app, photos };
}

test('a photo is stamped with the position of the check-in', async () => {
  const { app } = await takeOfflinePhotos();

  const [photo] = app.select(selectVisitDocument, app.visitId).photos;

  expect(photo).toMatchObject({ lat: 1, lng: 2 });
});

test('answers are sent before photos', async () => {
  const { app } = await submitOfflinePhotos();

  await app.setOnline(true);

  expect(app.api.listRequests(/^POST/)[0].line).toMatch(/submit$/);
});

test('a photo that is removed as its upload starts delays no other', async () => {
  const { app, photos } = await takeOfflinePhotos();
  const { files } = app.services;
  const { createUploadPart } = files;
  files.createUploadPart = async (...uploadArguments) => {
    files.createUploadPart = createUploadPart;
    await app.store.dispatch(removeVisitPhoto(app.visitId, photos[0].id));
    return createUploadPart(...uploadArguments);
  };

  await app.setOnline(true);

  expect(app.api.listPhotoIds()).toEqual([photos[1].id]);
});

test('a removed photo leaves the queue and the disk', async () => {
  const { app, photos } = await takeOfflinePhotos();

  await app.run(removeVisitPhoto(app.visitId, photos[0].id));

  expect(app.select(selectPendingUploadCount)).toBe(1);
  expect(await app.services.files.exists(photos[0].path)).toBe(false);
});

test('fault 1: a photo whose reply was lost is sent again under its id', async () => {
  const { app, photos } = await submitOfflinePhotos();
  app.api.dropReply(/POST \/photos/);
  await app.setOnline(true);

  await app.run(syncNow());

  expect(app.api.listPhotoIds()).toEqual(photos.map(photo => photo.id));
  expect(app.select(selectPendingUploadCount)).toBe(0);
});

test('fault 19: the phone stores a queued photo’s id, and no path', async () => {
  const { app, photos } = await submitOfflinePhotos();

  const storedText = JSON.stringify([
    app.select(selectQueueItems),
    app.select(selectVisitDocument, app.visitId),
  ]);

  expect(storedText).toContain(photos[0].id);
  expect(storedText).not.toContain('.jpg');
});

test('fault 5: a photo that always fails blocks no other, and is offered for giving up', async () => {
  const { app, photos } = await submitOfflinePhotos();
  app.api.fail(/POST \/photos/);
  await app.setOnline(true);
  app.api.fail(/POST \/photos/, Infinity);

  await app.run(syncNow());
  await app.run(syncNow());

  expect(app.api.listPhotoIds()).toEqual([photos[1].id]);
  expect(app.select(selectFailedItems)).toMatchObject([
    { recordId: photos[0].id },
  ]);
});

test('fault 4: a visit with a refused photo is not synced', async () => {
  const { app } = await submitOfflinePhotos();
  app.api.refuse(/POST \/photos/, { message: 'The photo is incomplete.' });

  await app.setOnline(true);

  expect(getStatus(app)).toBe('submitted');
});

test('fault 4: a refused photo is retried', async () => {
  const { app } = await submitOfflinePhotos();
  app.api.refuse(/POST \/photos/, { message: 'The photo is incomplete.' });
  await app.setOnline(true);

  await app.run(syncNow());

  expect(getStatus(app)).toBe('synced');
});

test('fault 5: a photo whose file is gone blocks no other', async () => {
  const { app, photos } = await submitOfflinePhotos();
  await app.services.files.remove(photos[0].path);

  await app.setOnline(true);

  expect(app.api.listPhotoIds()).toEqual([photos[1].id]);
});

test('fault 5: giving up a lost photo lets the visit sync', async () => {
  const { app, photos } = await submitOfflinePhotos();
  await app.services.files.remove(photos[0].path);
  await app.setOnline(true);

  await app.run(cancelPhotoUpload(app.select(selectFailedItems)[0]));

  expect(getStatus(app)).toBe('synced');
});

test('giving up a photo of an editable visit removes it from the visit', async () => {
  const { app, photos } = await takeOfflinePhotos();
  await app.services.files.remove(photos[0].path);
  await app.setOnline(true);

  await app.run(cancelPhotoUpload(app.select(selectFailedItems)[0]));

  expect(app.select(selectVisitDocument, app.visitId).photos).toMatchObject([
    { id: photos[1].id },
  ]);
});
