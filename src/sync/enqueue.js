import uuid from 'react-native-uuid';
import { listRecordItems, saveQueueItem } from '../database/queueItems';
import { findRecord } from '../database/records';
import { isCreation } from '../domain/queue';

function canReplace(lastItem, op) {
  if (lastItem.state === 'unsent') {
    // Other queued items may refer to the new record, so its creation must still be sent.
    return !(op === 'delete' && isCreation(lastItem));
  }
  return lastItem.state === 'failed';
}

/**
 * Queues an edit. It replaces the record's unsent or refused item, in that item's position, and
 * waits behind one that was sent.
 */
export async function enqueueEdit(
  tx,
  { table, recordId, op = 'upsert', data = null },
) {
  const lastItem = (await listRecordItems(tx, recordId)).at(-1);
  const continuesLastItem = lastItem && lastItem.state !== 'failed';
  const baseVersion = continuesLastItem
    ? lastItem.baseVersion
    : ((await findRecord(tx, table, recordId))?.version ?? null);

  await saveQueueItem(tx, {
    position: lastItem && canReplace(lastItem, op) ? lastItem.position : null,
    id: uuid.v4(),
    table,
    recordId,
    op,
    baseVersion,
    data,
  });
}
