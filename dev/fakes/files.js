import axios from 'axios';

/**
 * The documents directory, as a map from path to Blob.
 *
 * @param {object} dependencies
 * @param {object} dependencies.blobs A Map, or an object with its `keys`, `get`, `set` and `delete`,
 *   of which the last two may be asynchronous.
 * @param {(path: string) => string} dependencies.resolveUri
 * @param {Function} dependencies.httpAdapter The axios adapter that downloads go through.
 */
export function createFiles({ blobs, resolveUri, httpAdapter }) {
  function readBlob(path) {
    const blob = blobs.get(path);
    if (!blob) {
      throw new Error(`No file exists at ${path}.`);
    }
    return blob;
  }

  async function writeBlob(path, blob) {
    await blobs.set(path, blob);
  }

  return {
    resolveUri,
    exists: async path => blobs.get(path) !== undefined,
    async remove(path) {
      const paths = [...blobs.keys()].filter(
        each => each === path || each.startsWith(`${path}/`),
      );
      await Promise.all(paths.map(each => blobs.delete(each)));
    },
    async download(url, path, { headers } = {}) {
      const { status, data } = await axios.get(url, {
        adapter: httpAdapter,
        headers,
        responseType: 'arraybuffer',
        validateStatus: null,
      });
      if (status !== 200) {
        const error = new Error(`The download failed with status ${status}.`);
        throw Object.assign(error, { status });
      }
      await writeBlob(path, new Blob([data]));
    },
    createUploadPart: async (path, { name, type }) =>
      new File([readBlob(path)], name, { type }),

    readBlob,
    writeBlob,
    writeText: (path, text) => writeBlob(path, new Blob([text])),
  };
}
