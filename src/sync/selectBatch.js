import { MAXIMUM_BATCH_SIZE } from '../api/limits';
import { isCreation, isPhotoItem, isVisitItem } from '../domain/queue';
import { estimateJsonBytes, REQUEST_BUDGET_BYTES } from '../domain/requestSize';

function listParentIds({ data }) {
  return [
    data?.groupId,
    data?.storeId,
    data?.productId,
    ...(data?.groupIds ?? []),
    ...(data?.storeIds ?? []),
  ];
}

/** Returns the items that wait for no earlier edit of their record and no parent's creation. */
function listUnblockedItems(items) {
  const uncreatedIds = new Set(
    items.filter(isCreation).map(item => item.recordId),
  );
  const seenRecordIds = new Set();
  return items.filter(item => {
    const isFirstOfRecord = !seenRecordIds.has(item.recordId);
    seenRecordIds.add(item.recordId);
    return (
      isFirstOfRecord && !listParentIds(item).some(id => uncreatedIds.has(id))
    );
  });
}

/** Postpones the deletion of a record that another item refers to, which would then be refused. */
function postponeParentDeletions(items) {
  const parentIds = new Set(items.flatMap(listParentIds));
  return items.filter(
    ({ op, recordId }) => op !== 'delete' || !parentIds.has(recordId),
  );
}

/**
 * Postpones group deletions while other items are ready. A deletion changes the group's stores
 * and forms on the server, so any of their edits that followed it would conflict.
 */
function postponeGroupDeletions(items) {
  const otherItems = items.filter(
    ({ table, op }) => table !== 'storeGroups' || op !== 'delete',
  );
  return otherItems.length > 0 ? otherItems : items;
}

/** Returns the leading `items` that fit in one request, and at least the first. */
function limitBatchBytes(items) {
  if (items.length === 1) {
    return items;
  }
  let byteCount = 0;
  return items.filter(({ data }, index) => {
    byteCount += estimateJsonBytes(data);
    return index === 0 || byteCount <= REQUEST_BUDGET_BYTES;
  });
}

/**
 * Returns the next queue items to send in one request. A visit document is sent alone, and so
 * is an item in `isolatedIds`, so that it cannot make the server fail on other items.
 */
export function selectBatch(queueItems, { deferredIds, isolatedIds }) {
  const pendingItems = listUnblockedItems(
    queueItems.filter(item => !isPhotoItem(item)),
  ).filter(item => item.state !== 'failed');
  const readyItems = postponeGroupDeletions(
    postponeParentDeletions(pendingItems).filter(
      item => !deferredIds.has(item.id),
    ),
  );

  const isolatedIndex = readyItems.findIndex(
    item => isVisitItem(item) || isolatedIds.has(item.id),
  );
  const itemCount =
    isolatedIndex === -1 ? Infinity : Math.max(isolatedIndex, 1);
  return limitBatchBytes(
    readyItems.slice(0, Math.min(itemCount, MAXIMUM_BATCH_SIZE)),
  );
}
