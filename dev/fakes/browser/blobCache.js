// An empty resource, so that an image of a missing file reports a load error.
const MISSING_FILE_URI = 'data:,';

/** Mirrors the Blobs of an IndexedDB `store` in memory, because `resolveUri` is synchronous. */
export function createBlobCache(store) {
  const entries = new Map();

  function addEntry(path, blob) {
    entries.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  return {
    async load() {
      const paths = await store.getKeys();
      await Promise.all(
        paths.map(async path => addEntry(path, await store.get(path))),
      );
    },
    keys: () => entries.keys(),
    get: path => entries.get(path)?.blob,
    resolveUri: path => entries.get(path)?.uri ?? MISSING_FILE_URI,
    async set(path, blob) {
      await store.set(path, blob);
      addEntry(path, blob);
    },
    async delete(path) {
      await store.delete(path);
      entries.delete(path);
    },
  };
}
