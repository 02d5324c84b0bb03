/** Starts sqliteWorker.js and returns its methods as asynchronous functions. */
export function createSqliteClient() {
  const worker = new Worker(new URL('./sqliteWorker.js', import.meta.url), {
    type: 'module',
  });
  const pendingCalls = new Map();
  let lastCallId = 0;

  worker.onmessage = ({ data: { callId, result, errorMessage } }) => {
    const { resolve, reject } = pendingCalls.get(callId);
    pendingCalls.delete(callId);
    if (errorMessage === undefined) {
      resolve(result);
    } else {
      reject(new Error(errorMessage));
    }
  };

  function callWorker(method, ...args) {
    return new Promise((resolve, reject) => {
      lastCallId += 1;
      pendingCalls.set(lastCallId, { resolve, reject });
      worker.postMessage({ callId: lastCallId, method, args });
    });
  }

  return {
    async openConnection(name) {
      await callWorker('open', name);
      return {
        execute: (sql, params) => callWorker('execute', name, sql, params),
        afterWrite: () => callWorker('afterWrite', name),
      };
    },
    eraseDatabases: () => callWorker('eraseDatabases'),
  };
}
