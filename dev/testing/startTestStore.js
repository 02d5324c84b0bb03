/* eslint-env jest */
import { getPhotoPath } from '../../src/domain/filePaths';
import { addVisitPhoto } from '../../src/store/captureThunks';
import { createAppStore } from '../../src/store/createAppStore';
import { startApp } from '../../src/store/startApp';
import { createTestPhone } from './createTestPhone';
import { buildPhoto, buildStore, buildUser, buildVisit } from './records';

const stopFunctions = [];

afterEach(() => Promise.all(stopFunctions.splice(0).map(stopApp => stopApp())));

function waitForState(store, predicate) {
  return new Promise(resolve => {
    const checkState = () => {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/** Starts the app without its screens on `phone`, and returns it once its first sync has ended. */
export async function startTestStore(phone) {
  const store = createAppStore(phone.services);
  const stopApp = store.dispatch(startApp());
  stopFunctions.push(stopApp);
  const waitUntilIdle = () =>
    waitForState(
      store,
      ({ session, sync }) => session.status !== 'starting' && !sync.isSyncing,
    );
  await waitForState(store, ({ session }) => session.status !== 'starting');
  await waitUntilIdle();

  return {
    ...phone,
    store,
    dispatch: store.dispatch,
    select: (selector, ...args) => selector(store.getState(), ...args),
    waitUntilIdle,

    /** Dispatches `thunk`, and waits until the sync that it starts has ended. */
    async run(thunk) {
      await store.dispatch(thunk);
      await waitUntilIdle();
    },
    async setOnline(isOnline) {
      phone.services.network.setOnline(isOnline);
      await waitUntilIdle();
    },
    async restart() {
      await stopApp();
      return startTestStore(phone);
    },
  };
}

/** Starts a rep's app with one planned visit, and returns it with `visitId` and `takePhoto()`. */
export async function startRepStore(records) {
  const user = buildUser();
  const store = buildStore();
  const visit = buildVisit({ storeId: store.id, repId: user.id });
  const app = await startTestStore(
    await createTestPhone({
      user,
      records: { stores: [store], visits: [visit], ...records },
    }),
  );

  async function takePhoto() {
    const photo = buildPhoto();
    const path = getPhotoPath(user.id, photo.id);
    await app.services.files.writeText(path, 'JPEG');
    await app.run(addVisitPhoto(visit.id, photo));
    return { id: photo.id, path };
  }

  return { ...app, visitId: visit.id, takePhoto };
}
