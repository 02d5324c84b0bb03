import uuid from 'react-native-uuid';
import { buildPlanogramItem } from '../../dev/testing/records';
import { startRepStore } from '../../dev/testing/startTestStore';
import { getPhotoPath } from '../domain/filePaths';
import { syncNow } from '../store/sessionThunks';

/** Starts a rep's app whose checklist has `imageCount` images, and then uploads those to the server. */
async function startWithImages(imageCount) {
  const imageKeys = Array.from({ length: imageCount }, () => uuid.v4());
  const app = await startRepStore({
    planogramItems: imageKeys.map(refImageKey =>
      buildPlanogramItem({ groupId: uuid.v4(), refImageKey }),
    ),
  });
  for (const key of imageKeys) {
    await app.api.savePhoto(key, 'JPEG');
  }
  return { app, imageKeys };
}

const checkImagesStored = (app, imageKeys) =>
  Promise.all(
    imageKeys.map(key =>
      app.services.files.exists(getPhotoPath(app.user.id, key)),
    ),
  );

test('a reference image is stored once the supervisor has uploaded it', async () => {
  const { app, imageKeys } = await startWithImages(1);

  await app.run(syncNow());

  expect(await checkImagesStored(app, imageKeys)).toEqual([true]);
});

test('a reference image whose file the server has lost blocks no other', async () => {
  const { app, imageKeys } = await startWithImages(2);
  app.api.replyWith(/GET \/media/, { status: 404 });

  await app.run(syncNow());

  const storedFlags = await checkImagesStored(app, imageKeys);
  expect(storedFlags.sort()).toEqual([false, true]);
});
