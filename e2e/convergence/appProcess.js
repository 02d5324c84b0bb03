import { setImmediate } from 'node:timers/promises';
import initSqlJs from 'sql.js';
import { openSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import { serializeDatabase } from '../../src/platform/serializeDatabase';
import { createAppStore } from '../../src/store/createAppStore';
import { startApp } from '../../src/store/startApp';

const YIELD_PROBABILITY = 0.3;

/** Opens a phone's SQLite file, which outlives the app's processes. */
export async function openDatabaseFile() {
  return openSqlJsConnection(await initSqlJs(), 'phone');
}

/**
 * Starts the app without its screens. A crash stops it as the system does: no later call reaches
 * the storage or the network, and SQLite rolls back the open transaction.
 */
export function startAppProcess(context, { services, databaseFile, isOnline }) {
  const { random, activity, network, countEvent } = context;
  let remainingCallCount = Infinity;
  let isRunning = true;
  let notifyExit;
  const exited = new Promise(resolve => {
    notifyExit = resolve;
  });

  function stopProcess() {
    isRunning = false;
    // The savepoint opens a transaction if there is none.
    databaseFile.execute('SAVEPOINT crash');
    databaseFile.execute('ROLLBACK');
    // Ends its timers and its WebSocket, once each running thunk has met a blocked call.
    activity.trackWork(setImmediate()).then(stopApp);
    notifyExit();
  }

  function crashApp(eventKind) {
    if (isRunning) {
      countEvent(eventKind);
      stopProcess();
    }
  }

  const wrapStorageCall =
    call =>
    async (...args) => {
      // A native call lets other events run before it returns.
      if (random.drawBoolean(YIELD_PROBABILITY)) {
        await activity.trackWork(setImmediate());
      }
      remainingCallCount -= 1;
      if (remainingCallCount === 0) {
        crashApp('crashDuringStorageCall');
      }
      return isRunning ? call(...args) : new Promise(() => {});
    };
  const wrapStorageService = (service, methodNames) => ({
    ...service,
    ...Object.fromEntries(
      methodNames.map(name => [name, wrapStorageCall(service[name])]),
    ),
  });

  const store = createAppStore({
    ...services,
    transport: network.createTransport({
      isOnline: () => isRunning && isOnline(),
      crashApp,
    }),
    files: wrapStorageService(services.files, [
      'exists',
      'remove',
      'createUploadPart',
    ]),
    keyValueStorage: wrapStorageService(services.keyValueStorage, [
      'getItem',
      'setItem',
      'removeItem',
    ]),
    openDatabase: async () =>
      serializeDatabase({
        execute: wrapStorageCall(databaseFile.execute),
        close() {},
      }),
  });
  const stopApp = store.dispatch(startApp());

  return {
    getState: store.getState,
    isRunning: () => isRunning,
    stopProcess,

    /** Crashes the app at its `callCount`th storage call from now. Infinity cancels that. */
    scheduleCrash(callCount) {
      remainingCallCount = callCount;
    },

    /** Resolves to true once `thunk` has finished, and to false if the app crashes first. */
    runThunk: thunk =>
      Promise.race([
        Promise.resolve(store.dispatch(thunk)).then(() => true),
        exited.then(() => false),
      ]),
  };
}
