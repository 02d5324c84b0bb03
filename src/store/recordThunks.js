import { deleteQueueItem, listRecordItems } from '../database/queueItems';
import { enqueueEdit } from '../sync/enqueue';
import { selectRecord } from './recordSelectors';

const SERVER_FIELD_NAMES = ['id', 'version', 'updatedAt', 'deletedAt'];

function buildEditData(record, changes) {
  return Object.fromEntries(
    Object.entries({ ...record, ...changes }).filter(
      ([name]) => !SERVER_FIELD_NAMES.includes(name),
    ),
  );
}

/**
 * Queues a supervisor's edits in one transaction, and rejects when the phone cannot store them.
 *
 * An edit is `{ table, id, changes }` or `{ table, id, op: 'delete' }`. `changes` holds every
 * field of a new record, and only the changed fields of an existing one, so that it does not
 * undo what another supervisor changed while the form was open.
 */
export const saveRecordEdits =
  edits =>
  (_dispatch, getState, { getWorkspace }) =>
    getWorkspace().commitEdit(async tx => {
      for (const { table, id, op = 'upsert', changes } of edits) {
        const record = selectRecord(getState(), table, id);
        const data = op === 'delete' ? null : buildEditData(record, changes);
        await enqueueEdit(tx, { table, recordId: id, op, data });
      }
    });

/** Sends a refused item again. After a conflict, that overwrites the server's record. */
export const retryFailedItem =
  ({ id, recordId }) =>
  (_dispatch, _getState, { getWorkspace }) =>
    getWorkspace().commitEdit(async tx => {
      const recordItems = await listRecordItems(tx, recordId);
      const item = recordItems.find(candidate => candidate.id === id);
      if (item) {
        await deleteQueueItem(tx, id);
        await enqueueEdit(tx, item);
      }
    });

export const discardFailedItem =
  ({ id }) =>
  (_dispatch, _getState, { getWorkspace }) =>
    getWorkspace().commitEdit(tx => deleteQueueItem(tx, id));
