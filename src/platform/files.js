import * as fs from '@dr.pogodin/react-native-fs';
import uuid from 'react-native-uuid';

const DOWNLOAD_TIMEOUT_MS = 60000;

export const toAbsolutePath = path => `${fs.DocumentDirectoryPath}/${path}`;

export const toFileUri = absolutePath =>
  `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;

export async function removeIfExists(absolutePath) {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

/** Has `writeFile(temporaryPath)` write a sibling file, then renames that file to `path`. */
export async function writeAtomically(path, writeFile) {
  const targetPath = toAbsolutePath(path);
  const temporaryPath = `${targetPath}.${uuid.v4()}.tmp`;
  await fs.mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
  try {
    await writeFile(temporaryPath);
    // On iOS, moveFile rejects when the target exists.
    await removeIfExists(targetPath);
    await fs.moveFile(temporaryPath, targetPath);
  } catch (error) {
    await removeIfExists(temporaryPath);
    throw error;
  }
}

async function downloadToFile(url, absolutePath, headers) {
  const { statusCode } = await new Promise((resolve, reject) => {
    fs.downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // On iOS, an interrupted download that could be resumed never settles its promise.
      resumable: () => reject(new Error('The download was interrupted.')),
    }).promise.then(resolve, reject);
  });
  if (statusCode !== 200) {
    const error = new Error(`The download failed with status ${statusCode}.`);
    error.status = statusCode;
    throw error;
  }
}

const resolveUri = path => toFileUri(toAbsolutePath(path));
const exists = path => fs.exists(toAbsolutePath(path));

async function createUploadPart(path, { name, type }) {
  // XMLHttpRequest would report a missing file as a network error, which callers retry.
  if (!(await exists(path))) {
    throw new Error(`No file exists at path ${path}.`);
  }
  return { uri: resolveUri(path), name, type };
}

/** Every `path` is relative to the documents directory, whose location changes with iOS updates. */
export const files = {
  resolveUri,
  exists,
  remove: path => removeIfExists(toAbsolutePath(path)),
  download: (url, path, { headers } = {}) =>
    writeAtomically(path, temporaryPath =>
      downloadToFile(url, temporaryPath, headers),
    ),
  createUploadPart,
};
