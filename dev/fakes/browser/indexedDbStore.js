const OBJECT_STORE_NAME = 'entries';

function openIndexedDb(name) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(OBJECT_STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Returns an asynchronous key-value store whose writes resolve once they are committed. */
export function createIndexedDbStore(name) {
  const databasePromise = openIndexedDb(name);

  async function runRequest(mode, createRequest) {
    const database = await databasePromise;
    const transaction = database.transaction(OBJECT_STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(OBJECT_STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    get: key => runRequest('readonly', store => store.get(key)),
    getKeys: () => runRequest('readonly', store => store.getAllKeys()),
    set: (key, value) =>
      runRequest('readwrite', store => store.put(value, key)),
    delete: key => runRequest('readwrite', store => store.delete(key)),
    clear: () => runRequest('readwrite', store => store.clear()),
  };
}
