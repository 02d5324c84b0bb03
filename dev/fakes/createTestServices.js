import initSqlJs from 'sql.js';
import { createCamera } from './camera';
import { createClock } from './clock';
import { createCommonServices } from './createCommonServices';
import { createDatabases } from './databases';
import { createDeviceState } from './deviceState';
import { createDocumentPicker } from './documentPicker';
import { createFiles } from './files';
import { offlineTransport } from './offlineTransport';
import { openSqlJsConnection } from './sqlJsConnection';

// Local time, so that the calendar date is 2027-01-12 in every time zone.
const START_TIME_MS = new Date(2027, 0, 12, 9).getTime();
const JPEG_START = Uint8Array.of(0xff, 0xd8, 0xff);
const JPEG_END = Uint8Array.of(0xff, 0xd9);

async function createJpeg(sceneIndex) {
  return new Blob([JPEG_START, `scene ${sceneIndex}`, JPEG_END]);
}

function createRecordingShare(files) {
  const sharedFiles = [];
  return {
    async shareFile(path, { type, title }) {
      sharedFiles.push({ path, type, title, blob: files.readBlob(path) });
    },

    sharedFiles,
  };
}

function createScriptedDocumentPicker() {
  const queuedFiles = [];
  return {
    ...createDocumentPicker(() => queuedFiles.shift() ?? null),

    /** Makes the next pick return `file`, a File. With none queued, the user cancels. */
    queueFile: file => queuedFiles.push(file),
  };
}

/**
 * Returns the `services` object for a Jest test; docs/development.md lists each stand-in's
 * controls. The data lives in that object, so handing it to a second store is an app restart.
 * The clock stands still until the test moves it, and requests fail as network errors unless
 * `overrides` has a `transport`.
 */
export function createTestServices(overrides = {}) {
  const state = createDeviceState();
  const transport = overrides.transport ?? offlineTransport;
  const databases = createDatabases(async name =>
    openSqlJsConnection(await initSqlJs(), name),
  );
  const files = createFiles({
    blobs: new Map(),
    resolveUri: path => `file:///documents/${path}`,
    httpAdapter: transport.httpAdapter,
  });

  return {
    ...createCommonServices(state),
    apiUrl: 'https://aislemark.test',
    transport,
    databases,
    openDatabase: databases.openDatabase,
    files,
    camera: createCamera({ state, files, createJpeg }),
    documentPicker: createScriptedDocumentPicker(),
    share: createRecordingShare(files),
    clock: createClock(state, () => START_TIME_MS),
    ...overrides,
  };
}
