/** Finds and deletes the visits that the server holds in full and that ended before a date. */

// ?1 is the expiry date and ?2 the user's id. A missed visit expires only on its rep's phone, since a
// supervisor can still move it. A draft or a queue item means that the server lacks a part of the visit.
const EXPIRED_VISIT_IDS = `SELECT id FROM record
  WHERE table_name = 'visits'
    AND (json ->> 'status' IN ('synced', 'skipped') OR json ->> 'deletedAt' IS NOT NULL
      OR (json ->> 'status' = 'planned' AND json ->> 'repId' = ?2))
    AND json ->> 'date' < ?1 AND json ->> 'updatedAt' < ?1
    AND id NOT IN (SELECT visit_id FROM visit_draft)
    AND id NOT IN (SELECT coalesce(data_json ->> 'visitId', record_id) FROM queue_item)`;

// With max(), SQLite takes the other columns from the row that holds it.
const LAST_OWN_VISIT_IDS = `SELECT id FROM (
  SELECT id, max(json ->> 'date') FROM record
  WHERE table_name = 'visits' AND json ->> 'repId' = ?2 AND json ->> 'status' = 'synced'
  GROUP BY json ->> 'storeId')`;

/** Returns the server's timestamp of the latest change of a visit, or null without visits. */
export async function findLatestVisitChangeTime(tx) {
  const [row] = await tx.execute(
    `SELECT max(json ->> 'updatedAt') AS updated_at FROM record WHERE table_name = 'visits'`,
  );
  return row.updated_at;
}

/** Returns `{ visitId, photos }` of an expired visit that has photo files, or null. */
export async function findExpiredPhotos(tx, expiryDate, userId) {
  const [row] = await tx.execute(
    `SELECT visit_id, json -> 'photos' AS photos_json FROM visit_document
     WHERE has_photo_files AND visit_id IN (${EXPIRED_VISIT_IDS}) LIMIT 1`,
    [expiryDate, userId],
  );
  return row
    ? { visitId: row.visit_id, photos: JSON.parse(row.photos_json) }
    : null;
}

export async function markPhotoFilesRemoved(tx, visitId) {
  await tx.execute(
    'UPDATE visit_document SET has_photo_files = 0 WHERE visit_id = ?',
    [visitId],
  );
}

/**
 * Deletes the expired visits with their documents, and returns their ids. The user's last visit
 * to each store stays, because its values are the hints of the next one.
 */
export async function deleteExpiredVisits(tx, expiryDate, userId) {
  const rows = await tx.execute(
    `DELETE FROM record WHERE table_name = 'visits'
       AND id IN (${EXPIRED_VISIT_IDS}) AND id NOT IN (${LAST_OWN_VISIT_IDS})
     RETURNING id`,
    [expiryDate, userId],
  );
  const visitIds = rows.map(row => row.id);
  await tx.execute(
    'DELETE FROM visit_document WHERE visit_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(visitIds)],
  );
  return visitIds;
}
