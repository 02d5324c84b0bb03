import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { createTextSorter } from '../domain/collections';
import { selectQueueItems } from './syncSlice';

const NO_RECORDS = new Map();
// The value of `deletedAt` while a deletion is queued.
export const QUEUED_DELETION = 'queued';

/** The fields that the server gives a new record. */
const NEW_RECORD_FIELDS = {
  forms: { formVersion: 1 },
  visits: {
    status: 'planned',
    submissionRevision: 0,
    rejectionNote: null,
    skipReason: null,
    skipNote: null,
    flags: [],
    scores: null,
    missions: [],
  },
};

function applyQueuedEdits(table, serverRecords, queueItems) {
  const edits = queueItems.filter(
    item => item.table === table && item.state !== 'failed',
  );
  if (edits.length === 0) {
    return serverRecords;
  }
  const records = new Map(serverRecords);
  for (const { recordId: id, op, data } of edits) {
    const record = records.get(id) ?? { id, ...NEW_RECORD_FIELDS[table] };
    const deletedAt = op === 'delete' ? QUEUED_DELETION : null;
    records.set(id, { ...record, ...data, deletedAt });
  }
  return records;
}

function createTableSelector(table) {
  return createSelector(
    [state => state.records[table] ?? NO_RECORDS, selectQueueItems],
    (records, queueItems) => applyQueuedEdits(table, records, queueItems),
    { devModeChecks: { identityFunctionCheck: 'never' } },
  );
}

const TABLE_SELECTORS = Object.fromEntries(
  [
    'storeGroups',
    'stores',
    'products',
    'assortmentItems',
    'planogramItems',
    'popMaterials',
    'forms',
    'users',
    'visits',
  ].map(table => [table, createTableSelector(table)]),
);

/** Returns a Map of a table's records by id, with queued edits applied and deleted records included. */
export function selectRecordsById(state, table) {
  return TABLE_SELECTORS[table](state);
}

/** Returns one record, even a deleted one, or undefined. */
export function selectRecord(state, table, id) {
  return selectRecordsById(state, table).get(id);
}

/** Returns a table's records that are not deleted, in no particular order. */
export const selectRecords = createSelector([selectRecordsById], recordsById =>
  [...recordsById.values()].filter(record => record.deletedAt === null),
);

const getTableSorter = weakMapMemoize(_table => createTextSorter());

/** Returns a table's records that are not deleted, sorted by the text in `keyName`. */
export const selectSortedRecords = createSelector(
  [
    selectRecords,
    (_state, table) => table,
    (_state, _table, keyName) => keyName,
  ],
  (records, table, keyName) => getTableSorter(table)(records, keyName),
);
