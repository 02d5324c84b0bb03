// Runs SQLite off the main thread, as op-sqlite does, so that saving a snapshot delays no frame.
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { openSqlJsConnection } from '../sqlJsConnection';
import { createIndexedDbStore } from './indexedDbStore';

const sqlJsPromise = initSqlJs({ locateFile: () => sqlWasmUrl });
const snapshots = createIndexedDbStore('databases');
const connections = new Map();

const METHODS = {
  async open(name) {
    const sqlJs = await sqlJsPromise;
    connections.set(name, await openSqlJsConnection(sqlJs, name, snapshots));
  },
  execute: (name, sql, params) => connections.get(name).execute(sql, params),
  afterWrite: name => connections.get(name).afterWrite(),
  eraseDatabases() {
    // A later write must not save its snapshot again.
    connections.clear();
    return snapshots.clear();
  },
};

self.onmessage = async ({ data: { callId, method, args } }) => {
  try {
    self.postMessage({ callId, result: await METHODS[method](...args) });
  } catch (error) {
    // sql.js throws some errors as strings.
    self.postMessage({ callId, errorMessage: error.message ?? error });
  }
};
