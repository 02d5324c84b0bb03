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
