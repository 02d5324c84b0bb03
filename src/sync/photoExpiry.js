import {
  findExpiredPhotos,
  markPhotoFilesRemoved,
} from '../database/visitDocuments';
import { addCalendarDays, toCalendarDate } from '../domain/dates';
import { getPhotoPath } from '../domain/filePaths';

const RETENTION_DAY_COUNT = 30;

/**
 * Removes the photo files of one synced visit that is older than RETENTION_DAY_COUNT. Screens then
 * load them from the server. Returns false when there is no such visit.
 */
export async function removeNextExpiredPhotos({
  database,
  files,
  clock,
  userId,
}) {
  const today = toCalendarDate(clock.now());
  const expired = await findExpiredPhotos(
    database,
    addCalendarDays(today, -RETENTION_DAY_COUNT),
  );
  if (!expired) {
    return false;
  }
  for (const { id } of expired.photos) {
    await files.remove(getPhotoPath(userId, id));
  }
  await markPhotoFilesRemoved(database, expired.visitId);
  return true;
}
