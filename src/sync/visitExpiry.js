import {
  deleteExpiredVisits,
  findExpiredPhotos,
  markPhotoFilesRemoved,
} from '../database/expiredVisits';
import { findSyncState } from '../database/syncState';
import { addCalendarDays, toCalendarDate } from '../domain/dates';
import { getPhotoPath } from '../domain/filePaths';

const RETENTION_DAY_COUNT = 30;

/**
 * A finished or missed visit expires once its date and its last change are both before the returned date.
 * The days count up to the last pull, which showed that the server still holds the visit.
 */
export function getExpiryDate({ pulledAt }) {
  return addCalendarDays(
    toCalendarDate(new Date(pulledAt)),
    -RETENTION_DAY_COUNT,
  );
}

/**
 * Removes the photo files of one expired visit or, once none is left, the expired visits.
 * Returns false when it is done for the day.
 */
export async function removeNextExpiredData(context, retryState) {
  const { database, commit, files, userId } = context;
  const syncState = await findSyncState(database);
  const expiryDate = syncState && getExpiryDate(syncState);
  if (expiryDate === retryState.appliedExpiryDate) {
    return false;
  }

  const expired = await findExpiredPhotos(database, expiryDate, userId);
  if (expired) {
    for (const { id } of expired.photos) {
      await files.remove(getPhotoPath(userId, id));
    }
    await markPhotoFilesRemoved(database, expired.visitId);
  } else {
    await commit(async tx => ({
      removedVisitIds: await deleteExpiredVisits(tx, expiryDate, userId),
    }));
    retryState.appliedExpiryDate = expiryDate;
  }
  return true;
}
