import { createCamera } from '../camera';
import { createClock } from '../clock';
import { createCommonServices } from '../createCommonServices';
import { createDatabases } from '../databases';
import { createDeviceState } from '../deviceState';
import { createDocumentPicker } from '../documentPicker';
import { createFiles } from '../files';
import { createBlobCache } from './blobCache';
import { chooseTableFile, createDownloadShare } from './fileDialogs';
import { createIndexedDbStore } from './indexedDbStore';
import { createJpeg, Viewfinder } from './shelfScene';
import { createSqliteClient } from './sqliteClient';
import { createTransport } from './transport';

const STATE_STORAGE_KEY = 'deviceState';

function loadDeviceState() {
  const state = createDeviceState(
    JSON.parse(localStorage.getItem(STATE_STORAGE_KEY)),
  );
  state.subscribe(() =>
    localStorage.setItem(STATE_STORAGE_KEY, JSON.stringify(state.getValues())),
  );
  return state;
}

/**
 * Returns the preview's simulated phone. Its state, databases and files are in the browser's
 * storage, so a page reload is an app restart. Await `loadFiles()` before rendering the app.
 */
export function createBrowserDevice(apiUrl) {
  const state = loadDeviceState();
  const sqlite = createSqliteClient();
  const fileStore = createIndexedDbStore('files');
  const blobs = createBlobCache(fileStore);
  const transport = createTransport(state);
  const databases = createDatabases(sqlite.openConnection);
  const files = createFiles({
    blobs,
    resolveUri: blobs.resolveUri,
    httpAdapter: transport.httpAdapter,
  });

  return {
    state,
    services: {
      ...createCommonServices(state),
      apiUrl,
      transport,
      databases,
      openDatabase: databases.openDatabase,
      files,
      camera: createCamera({ state, files, createJpeg, Viewfinder }),
      documentPicker: createDocumentPicker(chooseTableFile),
      share: createDownloadShare(files),
      clock: createClock(state, Date.now),
    },
    loadFiles: blobs.load,
    listFiles: fileStore.getKeys,

    /** Makes AppState report 'active', as on a return from the system's settings. */
    foregroundApp() {
      document.dispatchEvent(new Event('visibilitychange'));
    },
    /** Deletes all that the phone stores. Reload the page afterwards. */
    async eraseData() {
      await Promise.all([sqlite.eraseDatabases(), fileStore.clear()]);
      localStorage.removeItem(STATE_STORAGE_KEY);
    },
  };
}
