/** The server's copies of synced records. Local edits are stored in the queue and the drafts. */

// Serializing a large organization's first pull at once would block the JavaScript thread.
const SAVE_BATCH_SIZE = 2000;

/** Returns `{ [table]: record[] }`. */
export async function listRecords(tx) {
  // One row per table: parsing one large array is much faster than parsing each record.
  const rows = await tx.execute(
    `SELECT table_name, '[' || group_concat(json) || ']' AS json
     FROM record GROUP BY table_name`,
  );
  return Object.fromEntries(
    rows.map(row => [row.table_name, JSON.parse(row.json)]),
  );
}

/** Returns the record, or null. */
export async function findRecord(tx, table, id) {
  const [row] = await tx.execute(
    'SELECT json FROM record WHERE table_name = ? AND id = ?',
    [table, id],
  );
  return row ? JSON.parse(row.json) : null;
}

/** Returns the visits of `repId` that were started or skipped, on any phone. */
export async function listWorkedVisits(tx, repId) {
  const rows = await tx.execute(
    `SELECT json FROM record WHERE table_name = 'visits' AND json ->> 'repId' = ?
       AND (json ->> 'status' <> 'planned' OR id IN (SELECT visit_id FROM visit_draft))`,
    [repId],
  );
  return rows.map(row => JSON.parse(row.json));
}

/** Returns a Map from the id of each stored record among `keys`, `[table, id]` pairs, to its version. */
export async function findRecordVersions(tx, keys) {
  const rows = await tx.execute(
    `SELECT id, json ->> 'version' AS version FROM record
     WHERE (table_name, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(keys)],
  );
  return new Map(rows.map(row => [row.id, row.version]));
}

export async function saveRecords(tx, table, records) {
  for (let index = 0; index < records.length; index += SAVE_BATCH_SIZE) {
    await tx.execute(
      `INSERT OR REPLACE INTO record (table_name, id, json)
       SELECT ?, value ->> 'id', value FROM json_each(?)`,
      [table, JSON.stringify(records.slice(index, index + SAVE_BATCH_SIZE))],
    );
  }
}

export async function deleteAllRecords(tx) {
  await tx.execute('DELETE FROM record');
}

/** Returns the keys of the reference images that checklists use. */
export async function listReferenceImageKeys(tx) {
  const rows = await tx.execute(
    `SELECT DISTINCT json ->> 'refImageKey' AS key FROM record
     WHERE table_name IN ('planogramItems', 'popMaterials')
       AND json ->> 'deletedAt' IS NULL AND key IS NOT NULL`,
  );
  return rows.map(row => row.key);
}
