import uuid from 'react-native-uuid';
import { listItemHeaders, saveQueueItems } from '../database/queueItems';
import { findRecordVersions } from '../database/records';
import { indexBy } from '../domain/collections';
import { isCreation } from '../domain/queue';

function canReplace(lastItem, op) {
  if (lastItem.state === 'unsent') {
    // Other queued items may refer to the new record, so its creation must still be sent.
    return !(op === 'delete' && isCreation(lastItem));
  }
  return lastItem.state === 'failed';
}

/**
 * Queues `edits` with three statements, however many they are. Each replaces its record's unsent
 * or refused item, in that item's position, and waits behind one that was sent.
 */
export async function enqueueEdits(tx, edits) {
  const recordIds = edits.map(edit => edit.recordId);
  const lastItems = indexBy(await listItemHeaders(tx, recordIds), 'recordId');
  const versions = await findRecordVersions(
    tx,
    edits.map(edit => [edit.table, edit.recordId]),
  );
  const changedItems = new Set();

  for (const { table, recordId, op = 'upsert', data = null } of edits) {
    const lastItem = lastItems.get(recordId);
    const continuesLastItem = lastItem && lastItem.state !== 'failed';
    const baseVersion = continuesLastItem
      ? lastItem.baseVersion
      : (versions.get(recordId) ?? null);
    const item =
      lastItem && canReplace(lastItem, op)
        ? lastItem
        : { position: null, recordId };
    Object.assign(item, {
      id: uuid.v4(),
      table,
      op,
      baseVersion,
      data,
      state: 'unsent',
    });
    lastItems.set(recordId, item);
    changedItems.add(item);
  }
  await saveQueueItems(tx, [...changedItems]);
}

export function enqueueEdit(tx, edit) {
  return enqueueEdits(tx, [edit]);
}
