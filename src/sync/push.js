import { RequestError } from '../api/RequestError';
import {
  isStaleSyncStateError,
  pushChanges,
  sendSubmission,
} from '../api/sync';
import {
  deleteQueueItems,
  listEditItems,
  listRecordItems,
  markItemsSent,
  recordFailedAttempt,
  setBaseVersions,
} from '../database/queueItems';
import { findSyncState } from '../database/syncState';
import { listDraftProgress, saveDraftProgress } from '../database/visitDrafts';
import { SUBMISSION_TABLE } from '../domain/queue';
import { applyRecords } from './applyRecords';
import { pullChanges } from './pull';
import { selectBatch } from './selectBatch';

/** Sends `items`, and returns one result per item with the server's current records. */
async function sendBatch({ apiClient, database, clock }, items) {
  const syncEpoch = (await findSyncState(database))?.syncEpoch;
  const origin = { sentAt: clock.now().toISOString(), syncEpoch };
  const [firstItem] = items;
  if (firstItem.table === SUBMISSION_TABLE) {
    const { recordId, data } = firstItem;
    const visit = await sendSubmission(apiClient, recordId, data, origin);
    return { results: [{ outcome: 'applied' }], records: { visits: [visit] } };
  }
  const pushItems = items.map(
    ({ id, table, recordId, op, baseVersion, data }) => ({
      mutationId: id,
      table,
      recordId,
      op,
      baseVersion,
      data,
    }),
  );
  return pushChanges(apiClient, pushItems, origin);
}

/** Returns the progress change that lets the rep correct a refused submission. */
async function unlockDraft(tx, visitId) {
  const progress = (await listDraftProgress(tx)).get(visitId);
  const unlockedProgress = { ...progress, status: 'completed' };
  await saveDraftProgress(tx, visitId, unlockedProgress);
  return { [visitId]: unlockedProgress };
}

/** Records a refusal or a conflict, and returns the changes to drafts' progress. */
async function recordRefusal(tx, item, message) {
  const recordItems = await listRecordItems(tx, item.recordId);
  if (recordItems.at(-1)?.id !== item.id) {
    // A later edit of the record holds all of its data, and gets its own result.
    await deleteQueueItems(tx, [item.id]);
    return {};
  }
  await recordFailedAttempt(tx, [item.id], 'failed', message);
  return item.table === SUBMISSION_TABLE ? unlockDraft(tx, item.recordId) : {};
}

async function applyReply(tx, items, { results, records }) {
  const draftProgress = {};
  const appliedIds = [];
  const versionsByRecordId = {};
  for (const [index, item] of items.entries()) {
    const { outcome, version = null, message } = results[index];
    if (outcome === 'applied') {
      appliedIds.push(item.id);
      versionsByRecordId[item.recordId] = version;
    } else {
      Object.assign(draftProgress, await recordRefusal(tx, item, message));
    }
  }
  await deleteQueueItems(tx, appliedIds);
  await setBaseVersions(tx, versionsByRecordId);
  const changes = await applyRecords(tx, records);
  return {
    ...changes,
    draftProgress: { ...draftProgress, ...changes.draftProgress },
  };
}

/** Handles a failed request. Rethrows an error that would fail other requests too. */
async function handleFailure({ commit }, retryState, items, error) {
  if (!(error instanceof RequestError) || error.kind === 'unauthorized') {
    throw error;
  }
  const { kind, message } = error;
  const itemIds = items.map(item => item.id);
  if (kind === 'refused' && items.length === 1) {
    const reply = { results: [{ outcome: 'refused', message }], records: {} };
    await commit(tx => applyReply(tx, items, reply));
    return;
  }

  await commit(tx => recordFailedAttempt(tx, itemIds, 'sent', message));
  if (kind === 'unreachable') {
    throw error;
  }
  const { deferredIds, isolatedIds } = retryState;
  itemIds.forEach(id => (items.length > 1 ? isolatedIds : deferredIds).add(id));
}

/** Sends the next batch of queued edits. Returns false when none is ready. */
export async function pushNextBatch(context, retryState) {
  const items = await context.database.transaction(async tx => {
    const batch = selectBatch(await listEditItems(tx), retryState);
    const itemIds = batch.map(item => item.id);
    return itemIds.length === 0 ? [] : markItemsSent(tx, itemIds);
  });
  if (items.length === 0) {
    return false;
  }

  try {
    const reply = await sendBatch(context, items);
    await context.commit(tx => applyReply(tx, items, reply));
  } catch (error) {
    if (isStaleSyncStateError(error)) {
      // The items stay queued, and are sent once the pull has prepared the server for them.
      await pullChanges(context);
    } else {
      await handleFailure(context, retryState, items, error);
    }
  }
  return true;
}
