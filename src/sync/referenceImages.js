import { fetchPhotoUrls } from '../api/photos';
import { createUnreachableError, RequestError } from '../api/RequestError';
import { listReferenceImageKeys } from '../database/records';
import { getPhotoPath } from '../domain/filePaths';

const NOT_FOUND = 404;

async function downloadImage({ apiClient, files }, key, path) {
  const { url } = await fetchPhotoUrls(apiClient, key);
  try {
    await files.download(apiClient.getUrl(url), path);
  } catch (error) {
    throw error.status === NOT_FOUND
      ? new RequestError('refused', error.message, { cause: error })
      : createUnreachableError(error);
  }
}

/** Stores the next reference image for offline use. Returns false when all are stored. */
export async function storeNextReferenceImage(context, retryState) {
  const { storedImageKeys, missingImageKeys, deferredIds } = retryState;
  const key = (await listReferenceImageKeys(context.database)).find(
    candidate => !storedImageKeys.has(candidate) && !deferredIds.has(candidate),
  );
  if (!key) {
    return false;
  }

  const path = getPhotoPath(context.userId, key);
  try {
    if (!(await context.files.exists(path))) {
      await downloadImage(context, key, path);
    }
    storedImageKeys.add(key);
  } catch (error) {
    if (error.kind !== 'refused') {
      throw error;
    }
    // The supervisor's phone has not uploaded the image yet, or not again since a restore.
    missingImageKeys.add(key);
    deferredIds.add(key);
  }
  return true;
}
