import { deleteQueueItems, listRecordItems } from '../database/queueItems';
import { enqueueEdit, enqueueEdits } from '../sync/enqueue';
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
    getWorkspace().commitEdit(tx => {
      const state = getState();
      return enqueueEdits(
        tx,
        edits.map(({ table, id, op, changes }) => ({
          table,
          recordId: id,
          op,
          data:
            op === 'delete'
              ? null
              : buildEditData(selectRecord(state, table, id), changes),
        })),
      );
    });

/** Sends a refused item again. After a conflict, that overwrites the server's record. */
export const retryFailedItem =
  ({ id, recordId }) =>
  (_dispatch, _getState, { getWorkspace }) =>
    getWorkspace().commitEdit(async tx => {
      const recordItems = await listRecordItems(tx, recordId);
      const item = recordItems.find(candidate => candidate.id === id);
      if (item) {
        await deleteQueueItems(tx, [id]);
        await enqueueEdit(tx, item);
      }
    });

export const discardFailedItems =
  items =>
  (_dispatch, _getState, { getWorkspace }) =>
    getWorkspace().commitEdit(tx =>
      deleteQueueItems(
        tx,
        items.map(item => item.id),
      ),
    );
