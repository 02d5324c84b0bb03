const SELECT_PATTERN = /^\s*select\b/i;

/**
 * Wraps one SQLite connection so that its calls run one at a time, in call order.
 *
 * A transaction's callback must use `tx.execute`: the database's own `execute` waits for that
 * transaction to end, so awaiting it inside the callback is a deadlock.
 *
 * @param {object} connection
 * @param {(sql: string, params: unknown[]) => object[] | Promise<object[]>} connection.execute
 * @param {() => void | Promise<void>} connection.close
 * @param {() => void | Promise<void>} [connection.afterWrite] Runs outside any transaction, after
 *   each commit and each plain statement other than SELECT, before that call resolves.
 */
export function serializeDatabase(connection) {
  let lastCall = Promise.resolve();
  let isClosed = false;

  function enqueueCall(runCall) {
    const call = lastCall.then(runCall);
    // The caller receives the rejection through `call`; the queue only needs it to settle.
    lastCall = Promise.allSettled([call]);
    return call;
  }

  async function executeStatement(sql, params = []) {
    if (isClosed) {
      throw new Error('The database is closed.');
    }
    return connection.execute(sql, params);
  }

  async function executeWithAutocommit(sql, params) {
    const rows = await executeStatement(sql, params);
    if (!SELECT_PATTERN.test(sql)) {
      await connection.afterWrite?.();
    }
    return rows;
  }

  async function runCallback(callback) {
    let isActive = true;
    const execute = async (sql, params) => {
      if (!isActive) {
        throw new Error('tx.execute was called after its transaction ended.');
      }
      return executeStatement(sql, params);
    };
    try {
      return await callback({ execute });
    } finally {
      isActive = false;
    }
  }

  async function runTransaction(callback) {
    await executeStatement('BEGIN IMMEDIATE');
    let result;
    try {
      result = await runCallback(callback);
      await executeStatement('COMMIT');
    } catch (error) {
      // ROLLBACK fails when SQLite has already rolled back (a full disk, for example). The
      // caller needs the original error in both cases.
      await Promise.allSettled([executeStatement('ROLLBACK')]);
      throw error;
    }
    await connection.afterWrite?.();
    return result;
  }

  async function closeConnection() {
    if (!isClosed) {
      isClosed = true;
      await connection.close();
    }
  }

  return {
    execute: (sql, params) =>
      enqueueCall(() => executeWithAutocommit(sql, params)),
    transaction: callback => enqueueCall(() => runTransaction(callback)),
    close: () => enqueueCall(closeConnection),
  };
}
