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

function subtractRetention(time) {
  return addCalendarDays(toCalendarDate(new Date(time)), -RETENTION_DAY_COUNT);
}

/**
 * A finished or missed visit expires once its date and its last change are both before the returned date.
 * The days count up to the last pull, which showed that the server still holds the visit.
 */
export function getExpiryDate({ pulledAt }) {
  return subtractRetention(pulledAt);
}

/**
 * Limits `expiryDate` by the server's clock. A phone whose clock is ahead would otherwise remove
 * current and upcoming visits, which no later pull returns.
 */
async function limitExpiryDate(database, expiryDate) {
  const changeTime = await findLatestVisitChangeTime(database);
  const limit =
    changeTime === null ? expiryDate : subtractRetention(changeTime);
  return limit < expiryDate ? limit : expiryDate;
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

  const limitedDate = await limitExpiryDate(database, expiryDate);
  const expired = await findExpiredPhotos(database, limitedDate, userId);
  if (expired) {
    for (const { id } of expired.photos) {
      await files.remove(getPhotoPath(userId, id));
    }
    await markPhotoFilesRemoved(database, expired.visitId);
  } else {
    await commit(async tx => ({
      removedVisitIds: await deleteExpiredVisits(tx, limitedDate, userId),
    }));
    retryState.appliedExpiryDate = expiryDate;
  }
  return true;
}
