import { uploadPhoto } from '../api/photos';
import { RequestError } from '../api/RequestError';
import {
  deleteQueueItems,
  findNextPhotoItem,
  listRecordItems,
  recordFailedAttempt,
} from '../database/queueItems';
import { getPhotoPath } from '../domain/filePaths';

async function sendPhoto({ apiClient, files, userId }, { recordId, data }) {
  const path = getPhotoPath(userId, recordId);
  if (!(await files.exists(path))) {
    throw new RequestError('refused', 'The photo is no longer on this phone.');
  }
  const file = await files.createUploadPart(path, {
    name: `${recordId}.jpg`,
    type: 'image/jpeg',
  });
  await uploadPhoto(apiClient, { id: recordId, visitId: data.visitId, file });
}

async function isQueued(database, item) {
  const recordItems = await listRecordItems(database, item.recordId);
  return recordItems.some(({ id }) => id === item.id);
}

/**
 * Uploads the next queued photo, and returns false when none is ready. A refused photo is
 * retried too, because the server refuses one that was truncated on the way.
 */
export async function uploadNextPhoto(context, { deferredIds }) {
  // Fewest attempts first, so that a photo that always fails blocks no other.
  const item = await findNextPhotoItem(context.database, deferredIds);
  if (!item) {
    return false;
  }

  try {
    await sendPhoto(context, item);
  } catch (error) {
    if (error.kind === 'unauthorized') {
      throw error;
    }
    if (!(await isQueued(context.database, item))) {
      // The user removed the photo, and with it its file, during the upload.
      return true;
    }
    const state = error.kind === 'refused' ? 'failed' : 'sent';
    const message =
      error instanceof RequestError
        ? error.message
        : 'Couldn’t read the photo.';
    await context.commit(tx =>
      recordFailedAttempt(tx, [item.id], state, message),
    );
    deferredIds.add(item.id);
    if (error.kind !== 'refused' && error.kind !== 'server') {
      throw error;
    }
    return true;
  }
  await context.commit(tx => deleteQueueItems(tx, [item.id]));
  return true;
}
