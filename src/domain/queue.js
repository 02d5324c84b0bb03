/** The queue tables that carry a rep's work. Every other table holds a supervisor's edit. */
export const PROGRESS_TABLE = 'visitProgress';
export const SUBMISSION_TABLE = 'visitSubmissions';
export const PHOTO_TABLE = 'photos';
export const LOST_PHOTO_TABLE = 'lostPhotos';

const FAILING_PHOTO_ATTEMPT_COUNT = 3;

/** Returns the edit that carries a visit's draft in PROGRESS_TABLE or SUBMISSION_TABLE. */
export function buildDraftEdit(table, { progress, document: visitDocument }) {
  const { id, status, submissionRevision, date, skipReason, skipNote } =
    progress;
  const data = {
    status,
    submissionRevision,
    date,
    skipReason,
    skipNote,
    document: visitDocument,
    // Edits merge, so each one must be able to create the visit.
    ...(progress.isUnplanned && { unplannedStoreId: progress.storeId }),
  };
  return { table, recordId: id, data };
}

/** Returns whether the item carries a visit document. */
export function isVisitItem({ table }) {
  return table === PROGRESS_TABLE || table === SUBMISSION_TABLE;
}

export function isPhotoItem({ table }) {
  return table === PHOTO_TABLE;
}

/** Returns whether the item creates a record that the server does not have yet. */
export function isCreation(item) {
  return (
    item.op === 'upsert' && item.baseVersion === null && !isVisitItem(item)
  );
}

/** Returns whether the user should be offered a way to resolve the item. */
export function needsAttention(item) {
  return (
    item.state === 'failed' ||
    (isPhotoItem(item) && item.attempts >= FAILING_PHOTO_ATTEMPT_COUNT)
  );
}

/** Counts unsent photos, each unsent visit without an unsent photo, and each other edit. */
export function countPendingUploads(queueItems) {
  const photoVisitIds = new Set(
    queueItems.filter(isPhotoItem).map(item => item.data.visitId),
  );
  const visitIds = new Set(
    queueItems
      .filter(item => isVisitItem(item) && !photoVisitIds.has(item.recordId))
      .map(item => item.recordId),
  );
  return visitIds.size + queueItems.filter(item => !isVisitItem(item)).length;
}
