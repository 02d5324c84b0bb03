/** The server's copies of visit documents, apart from the records so that start-up skips them. */

export async function saveVisitDocument(tx, visitId, visitDocument) {
  await tx.execute(
    'INSERT OR REPLACE INTO visit_document (visit_id, json) VALUES (?, ?)',
    [visitId, JSON.stringify(visitDocument)],
  );
}

/** Returns `{ [visitId]: document }` for those of `visitIds` that have one. */
export async function findVisitDocuments(tx, visitIds) {
  const rows = await tx.execute(
    `SELECT visit_id, json FROM visit_document
     WHERE visit_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(visitIds)],
  );
  return Object.fromEntries(
    rows.map(row => [row.visit_id, JSON.parse(row.json)]),
  );
}

/** Returns `{ visitId, photos }` of a synced visit before `date` that has photo files, or null. */
export async function findExpiredPhotos(tx, date) {
  const [row] = await tx.execute(
    `SELECT visit_id, visit_document.json -> 'photos' AS photos_json
    FROM visit_document CROSS JOIN record ON table_name = 'visits' AND id = visit_id
    WHERE has_photo_files AND record.json ->> 'status' = 'synced' AND record.json ->> 'date' < ?
    LIMIT 1`,
    [date],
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
