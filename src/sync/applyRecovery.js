/** Queues the lost work that `prepareRecovery` found, within the pull's transaction. */
import { listItemHeaders } from '../database/queueItems';
import { deleteAllRecords } from '../database/records';
import {
  listDraftProgress,
  listDrafts,
  saveDraft,
} from '../database/visitDrafts';
import { indexBy } from '../domain/collections';
import {
  buildDraftEdit,
  PHOTO_TABLE,
  PROGRESS_TABLE,
  SUBMISSION_TABLE,
} from '../domain/queue';
import {
  createProgress,
  isVisitDone,
  isVisitEditable,
} from '../domain/visitStatus';
import { enqueueEdits } from './enqueue';

/** Returns whether the rep has started on a visit since the preparation, which then missed it. */
export async function hasNewDraft(tx, { draftIds }) {
  const currentIds = [...(await listDraftProgress(tx)).keys()];
  return currentIds.some(visitId => !draftIds.includes(visitId));
}

function createDraft(visit) {
  const progress = {
    ...createProgress(visit),
    status: isVisitDone(visit) ? 'submitted' : visit.status,
    skipReason: visit.skipReason,
    skipNote: visit.skipNote,
  };
  return { progress, document: visit.document };
}

/**
 * Queues the lost work and deletes the phone's records. Returns the new `drafts`, and the `records`
 * to store: `serverRecords`, and the user's visits that those lack.
 */
export async function applyRecovery(
  tx,
  { comparisons, photos },
  serverRecords,
) {
  // The rep can have worked since the preparation.
  const storedDrafts = await listDrafts(tx);
  const newDrafts = {};
  const edits = [];
  for (const { visit } of comparisons.filter(({ isBehind }) => isBehind)) {
    // An editable visit without a draft was started on another phone, or has just been rejected.
    if (!storedDrafts[visit.id] && !isVisitEditable(visit)) {
      newDrafts[visit.id] = createDraft(visit);
      await saveDraft(tx, visit.id, newDrafts[visit.id]);
    }
    const draft = storedDrafts[visit.id] ?? newDrafts[visit.id];
    if (draft) {
      const table = isVisitDone(draft.progress)
        ? SUBMISSION_TABLE
        : PROGRESS_TABLE;
      edits.push(buildDraftEdit(table, draft));
    }
  }
  for (const { id, visitId } of photos) {
    edits.push({ table: PHOTO_TABLE, recordId: id, data: { visitId } });
  }
  const queuedItems = indexBy(
    await listItemHeaders(
      tx,
      edits.map(edit => edit.recordId),
    ),
    'recordId',
  );
  await enqueueEdits(
    tx,
    edits.filter(edit => !queuedItems.has(edit.recordId)),
  );

  await deleteAllRecords(tx);
  // The server's copies come last, so that a recreated visit replaces the phone's.
  const visits = [
    ...comparisons
      .filter(({ isAbsent }) => isAbsent)
      .map(({ visit }) => ({ ...visit, document: null })),
    ...(serverRecords.visits ?? []),
  ];
  return {
    drafts: newDrafts,
    records: { ...serverRecords, visits: [...indexBy(visits, 'id').values()] },
  };
}
