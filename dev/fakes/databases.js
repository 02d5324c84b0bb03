import { serializeDatabase } from '../../src/platform/serializeDatabase';

const ENABLE_FOREIGN_KEYS = 'PRAGMA foreign_keys = ON';

function executeStatement(database, sql, params) {
  const statement = database.prepare(sql, params);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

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

/**
 * SQLite on sql.js, with one connection per database name.
 *
 * @param {() => Promise<object>} loadSqlJs Returns the initialized sql.js module.
 * @param {{ get: Function, set: Function }} [snapshots] Receives a database's bytes after each
 *   write. Without it, the data lasts as long as the returned object.
 */
export function createDatabases(loadSqlJs, snapshots) {
  const connections = new Map();
  let failurePattern = null;

  async function openConnection(name) {
    const [{ Database }, bytes] = await Promise.all([
      loadSqlJs(),
      snapshots?.get(name),
    ]);
    const database = new Database(bytes);
    database.run(ENABLE_FOREIGN_KEYS);

    async function saveSnapshot() {
      const snapshot = database.export();
      // export() reopens the connection, which resets its pragmas.
      database.run(ENABLE_FOREIGN_KEYS);
      await snapshots.set(name, snapshot);
    }

    return serializeDatabase({
      execute(sql, params) {
        if (failurePattern?.test(sql)) {
          throw new Error('database or disk is full');
        }
        return executeStatement(database, sql, params);
      },
      close: () => database.close(),
      afterWrite: snapshots && saveSnapshot,
    });
  }

  return {
    async openDatabase(name) {
      if (!connections.has(name)) {
        connections.set(name, openConnection(name));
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
  };
}
