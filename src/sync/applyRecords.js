import { listRecordItems } from '../database/queueItems';
import { saveRecords } from '../database/records';
import { saveVisitDocument } from '../database/visitDocuments';
import {
  deleteDraft,
  listDraftProgress,
  saveDraftProgress,
} from '../database/visitDrafts';
import { isVisitEditable } from '../domain/visitStatus';

/**
 * Reopens the draft of a rejected visit, and deletes a draft that the server now holds in full.
 * Returns the new progress by visit id, null for a deleted draft.
 */
async function reconcileDrafts(tx, visits) {
  const progressByVisitId = await listDraftProgress(tx);
  const draftProgress = {};
  for (const visit of visits.filter(({ id }) => progressByVisitId.has(id))) {
    const progress = progressByVisitId.get(visit.id);
    const { submissionRevision } = visit;
    if (
      submissionRevision > progress.submissionRevision &&
      progress.status !== 'skipped'
    ) {
      const reopened = {
        ...progress,
        status: 'in_progress',
        submissionRevision,
      };
      await saveDraftProgress(tx, visit.id, reopened);
      draftProgress[visit.id] = reopened;
    } else if (
      !isVisitEditable(progress) &&
      (await listRecordItems(tx, visit.id)).length === 0
    ) {
      await deleteDraft(tx, visit.id);
      draftProgress[visit.id] = null;
    }
  }
  return draftProgress;
}

/** Stores the server's records, `{ [table]: record[] }`, and returns the local changes. */
export async function applyRecords(tx, recordsByTable) {
  const documents = {};
  const visits = [];
  for (const { document: visitDocument, ...visit } of recordsByTable.visits ??
    []) {
    visits.push(visit);
    if (visitDocument) {
      await saveVisitDocument(tx, visit.id, visitDocument);
      documents[visit.id] = visitDocument;
    }
  }

  const changedTables = Object.entries({ ...recordsByTable, visits }).filter(
    ([, records]) => records.length > 0,
  );
  for (const [table, records] of changedTables) {
    await saveRecords(tx, table, records);
  }

  return {
    records: Object.fromEntries(changedTables),
    documents,
    draftProgress: await reconcileDrafts(tx, visits),
  };
}
