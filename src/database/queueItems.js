/**
 * The sync queue. An item's `id` is its mutationId, and its `state` is 'unsent', 'sent' (frozen,
 * because the server may have applied it) or 'failed' (refused).
 */
import { PHOTO_TABLE } from '../domain/queue';

const COLUMNS = `position, id, table_name AS "table", record_id AS recordId, op,
  base_version AS baseVersion, state, attempts, last_error AS lastError`;
const MATCH_IDS = 'id IN (SELECT value FROM json_each(?))';

function parseRows(rows) {
  return rows.map(row => ({ ...row, data: JSON.parse(row.data) }));
}

/** Returns items without their visit documents, which are large. The index queue_item_summary covers it. */
async function listSummaries(tx, clauses, params) {
  return parseRows(
    await tx.execute(
      `SELECT ${COLUMNS}, json_remove(data_json, '$.document') AS data
       FROM queue_item ${clauses}`,
      params,
    ),
  );
}

/** Returns all items in order. Their `data` omits visit documents. */
export function listQueueItems(tx) {
  return listSummaries(tx, 'ORDER BY position');
}

/** Like `listQueueItems`, without the photos. */
export function listEditItems(tx) {
  return listSummaries(tx, 'WHERE table_name <> ? ORDER BY position', [
    PHOTO_TABLE,
  ]);
}

// The server would refuse the photo of an unplanned visit that it has not confirmed yet.
const IS_VISIT_CONFIRMED = `coalesce(data_json ->> 'visitId', '') NOT IN (
  SELECT visit_id FROM visit_draft WHERE NOT EXISTS (
    SELECT 1 FROM record WHERE record.table_name = 'visits' AND record.id = visit_id))`;

/** Returns the uploadable photo item with the fewest attempts, except `skippedIds`, or undefined. */
export async function findNextPhotoItem(tx, skippedIds) {
  const [item] = await listSummaries(
    tx,
    `WHERE table_name = ? AND NOT ${MATCH_IDS} AND ${IS_VISIT_CONFIRMED}
     ORDER BY attempts, position LIMIT 1`,
    [PHOTO_TABLE, JSON.stringify([...skippedIds])],
  );
  return item;
}

export async function listRecordItems(tx, recordId) {
  return parseRows(
    await tx.execute(
      `SELECT ${COLUMNS}, data_json AS data FROM queue_item
       WHERE record_id = ? ORDER BY position`,
      [recordId],
    ),
  );
}

/** Freezes the items with `itemIds`, and returns them with their whole data. */
export async function markItemsSent(tx, itemIds) {
  const params = [JSON.stringify(itemIds)];
  await tx.execute(
    `UPDATE queue_item SET state = 'sent' WHERE state = 'unsent' AND ${MATCH_IDS}`,
    params,
  );
  return parseRows(
    await tx.execute(
      `SELECT ${COLUMNS}, data_json AS data FROM queue_item
       WHERE ${MATCH_IDS} ORDER BY position`,
      params,
    ),
  );
}

/** Returns the items, without their data and in order, of the records with `recordIds`. */
export function listItemHeaders(tx, recordIds) {
  return tx.execute(
    `SELECT ${COLUMNS} FROM queue_item
     WHERE record_id IN (SELECT value FROM json_each(?)) ORDER BY position`,
    [JSON.stringify(recordIds)],
  );
}

/** Appends each item in order, or replaces the one at its `position`. */
export async function saveQueueItems(tx, items) {
  const rows = items.map(
    ({ position, id, table, recordId, op, baseVersion, data }) => [
      position,
      id,
      table,
      recordId,
      op,
      baseVersion,
      JSON.stringify(data),
    ],
  );
  await tx.execute(
    `INSERT OR REPLACE INTO queue_item
       (position, id, table_name, record_id, op, base_version, data_json)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(rows)],
  );
}

/** `state` is 'sent' for a failure that is retried, and 'failed' for a refusal. */
export async function recordFailedAttempt(tx, itemIds, state, message) {
  await tx.execute(
    `UPDATE queue_item SET state = ?, attempts = attempts + 1, last_error = ?
     WHERE ${MATCH_IDS}`,
    [state, message, JSON.stringify(itemIds)],
  );
}

/** Gives the items of each record in `versionsByRecordId`, an object, that base version. */
export async function setBaseVersions(tx, versionsByRecordId) {
  await tx.execute(
    `UPDATE queue_item SET base_version = versions.value
     FROM json_each(?) AS versions WHERE record_id = versions.key`,
    [JSON.stringify(versionsByRecordId)],
  );
}

export async function deleteQueueItems(tx, itemIds) {
  await tx.execute(`DELETE FROM queue_item WHERE ${MATCH_IDS}`, [
    JSON.stringify(itemIds),
  ]);
}

export async function deleteRecordItems(tx, recordId) {
  await tx.execute('DELETE FROM queue_item WHERE record_id = ?', [recordId]);
}
