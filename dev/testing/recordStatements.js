/** Returns a list that gains `{ sql, params, rowCount }` of each statement on a database that `services` opens from now on. */
export function recordStatements(services) {
  const statements = [];
  const { openDatabase } = services;
  const wrapExecute = execute => async (sql, params) => {
    const rows = await execute(sql, params);
    statements.push({ sql, params, rowCount: rows.length });
    return rows;
  };

  services.openDatabase = async name => {
    const database = await openDatabase(name);
    return {
      ...database,
      execute: wrapExecute(database.execute),
      transaction: callback =>
        database.transaction(tx =>
          callback({ execute: wrapExecute(tx.execute) }),
        ),
    };
  };
  return statements;
}
