import { min } from 'date-fns/min';
import {
  deleteExpiredVisits,
  findExpiredPhotos,
  findLatestVisitChangeTime,
  markPhotoFilesRemoved,
} from '../database/expiredVisits';
import { findSyncState } from '../database/syncState';
import { addCalendarDays, toCalendarDate } from '../domain/dates';
import { getPhotoPath } from '../domain/filePaths';

const RETENTION_DAY_COUNT = 30;

/**
 * A finished or missed visit expires once its date and its last change are both before the returned date.
 * The days count up to the last pull, which showed that the server still holds the visit. The
 * server's timestamps limit them, or a phone whose clock is ahead would treat current visits as expired.
 */
export async function findExpiryDate(database, { pulledAt }) {
  const changeTime = (await findLatestVisitChangeTime(database)) ?? pulledAt;
  const latestDate = toCalendarDate(min([pulledAt, changeTime]));
  return addCalendarDays(latestDate, -RETENTION_DAY_COUNT);
}

/**
 * Removes the photo files of one expired visit or, once none is left, the expired visits.
 * Returns false when it is done for the day.
 */
export async function removeNextExpiredData(context, retryState) {
  const { database, commit, files, userId } = context;
  const syncState = await findSyncState(database);
  const pullDate = syncState && toCalendarDate(new Date(syncState.pulledAt));
  if (pullDate === retryState.lastExpiryRunDate) {
    return false;
  }

  const expiryDate = await findExpiryDate(database, syncState);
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
    retryState.lastExpiryRunDate = pullDate;
  }
  return true;
}
