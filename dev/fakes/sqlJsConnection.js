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

/**
 * Opens a sql.js database as the connection that `serializeDatabase` takes.
 *
 * @param {object} sqlJs The initialized sql.js module.
 * @param {string} name
 * @param {{ get: Function, set: Function }} [snapshots] Holds each database's bytes by name, and
 *   is updated by `afterWrite`. Without it, the data stays in memory.
 */
export async function openSqlJsConnection(sqlJs, name, snapshots) {
  const database = new sqlJs.Database(await snapshots?.get(name));
  database.run(ENABLE_FOREIGN_KEYS);

  async function saveSnapshot() {
    const snapshot = database.export();
    // export() reopens the connection, which resets its pragmas.
    database.run(ENABLE_FOREIGN_KEYS);
    await snapshots.set(name, snapshot);
  }

  return {
    execute: (sql, params) => executeStatement(database, sql, params),
    afterWrite: snapshots && saveSnapshot,
  };
}
