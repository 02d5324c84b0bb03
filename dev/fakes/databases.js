import { serializeDatabase } from '../../src/platform/serializeDatabase';

/** Returns a handle on a shared `connection`; closing it leaves other handles open. */
function createHandle(connection) {
  let isClosed = false;
  const requireOpenHandle =
    method =>
    async (...args) => {
      if (isClosed) {
        throw new Error('The database is closed.');
      }
      return method(...args);
    };

  return {
    execute: requireOpenHandle(connection.execute),
    transaction: requireOpenHandle(connection.transaction),
    async close() {
      isClosed = true;
      // Waits for the calls that are already queued.
      await connection.execute('SELECT 1');
    },
  };
}

/** Calls `openConnection(name)` once per database name, and shares the result among handles. */
export function createDatabases(openConnection) {
  const connections = new Map();
  let failurePattern = null;
  let delay = null;

  async function openSerializedConnection(name) {
    const { execute, afterWrite } = await openConnection(name);
    return serializeDatabase({
      execute(sql, params) {
        if (failurePattern?.test(sql)) {
          throw new Error('database or disk is full');
        }
        return delay?.pattern.test(sql)
          ? delay.promise.then(() => execute(sql, params))
          : execute(sql, params);
      },
      afterWrite,
    });
  }

  return {
    async openDatabase(name) {
      if (!connections.has(name)) {
        connections.set(name, openSerializedConnection(name));
      }
      return createHandle(await connections.get(name));
    },

    /** Fails each statement whose SQL matches `pattern` with SQLite's disk-full error. */
    failStatements(pattern) {
      failurePattern = pattern;
    },
    stopFailing() {
      failurePattern = null;
    },

    /** Blocks each statement whose SQL matches `pattern` until `stopDelaying` is called. */
    delayStatements(pattern) {
      delay = { pattern };
      delay.promise = new Promise(resolve => {
        delay.resolve = resolve;
      });
    },
    stopDelaying() {
      delay.resolve();
      delay = null;
    },
  };
}
