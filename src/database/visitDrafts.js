/**
 * The rep's work on visits that the server does not yet hold in full. A draft is
 * `{ progress, document }`, and `document` is null for a visit skipped before check-in.
 * The snapshot has its own column, so that saving an answer does not rewrite it.
 */

function serializeAnswers(visitDocument) {
  return JSON.stringify(
    visitDocument && { ...visitDocument, configSnapshot: undefined },
  );
}

/** Returns `{ [visitId]: draft }`. */
export async function listDrafts(tx) {
  const rows = await tx.execute('SELECT * FROM visit_draft');
  return Object.fromEntries(
    rows.map(row => {
      const answers = JSON.parse(row.answers_json);
      const configSnapshot = JSON.parse(row.snapshot_json);
      const draft = {
        progress: JSON.parse(row.progress_json),
        document: answers && { ...answers, configSnapshot },
      };
      return [row.visit_id, draft];
    }),
  );
}

/** Returns a Map from visit id to the draft's progress. */
export async function listDraftProgress(tx) {
  const rows = await tx.execute(
    'SELECT visit_id, progress_json FROM visit_draft',
  );
  return new Map(
    rows.map(row => [row.visit_id, JSON.parse(row.progress_json)]),
  );
}

export async function saveDraft(tx, visitId, draft) {
  await tx.execute('INSERT OR REPLACE INTO visit_draft VALUES (?, ?, ?, ?)', [
    visitId,
    JSON.stringify(draft.progress),
    JSON.stringify(draft.document?.configSnapshot ?? null),
    serializeAnswers(draft.document),
  ]);
}

/** Writes the answers alone, or the whole draft when it is not stored yet. */
export async function saveDraftAnswers(tx, visitId, draft) {
  const updatedRows = await tx.execute(
    'UPDATE visit_draft SET answers_json = ? WHERE visit_id = ? RETURNING visit_id',
    [serializeAnswers(draft.document), visitId],
  );
  if (updatedRows.length === 0) {
    await saveDraft(tx, visitId, draft);
  }
}

export async function saveDraftProgress(tx, visitId, progress) {
  await tx.execute(
    'UPDATE visit_draft SET progress_json = ? WHERE visit_id = ?',
    [JSON.stringify(progress), visitId],
  );
}

export async function deleteDraft(tx, visitId) {
  await tx.execute('DELETE FROM visit_draft WHERE visit_id = ?', [visitId]);
}
