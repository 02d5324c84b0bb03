import { fetchPhotoUrls } from '../api/photos';
import { createUnreachableError } from '../api/RequestError';
import { listReferenceImageKeys } from '../database/records';
import { getPhotoPath } from '../domain/filePaths';

async function downloadImage({ apiClient, files }, key, path) {
  const { url } = await fetchPhotoUrls(apiClient, key);
  try {
    await files.download(apiClient.getUrl(url), path);
  } catch (error) {
    throw createUnreachableError(error);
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
    // The supervisor's phone has not uploaded the image yet.
    missingImageKeys.add(key);
    deferredIds.add(key);
  }
  return true;
}
