import { localDataChanged } from './actions';

function mergeRecords(recordsById, records) {
  const mergedRecords = { ...recordsById };
  for (const record of records) {
    mergedRecords[record.id] = record;
  }
  return mergedRecords;
}

function removeVisits(tables, visitIds) {
  const visits = { ...tables.visits };
  visitIds.forEach(visitId => delete visits[visitId]);
  return { ...tables, visits };
}

/**
 * The server's records as `{ [table]: { [id]: record } }`, deleted ones included. It does not use
 * Immer, which would proxy and freeze tens of thousands of records.
 */
export function reduceRecords(state = {}, action) {
  if (!localDataChanged.match(action)) {
    return state;
  }
  const { records = {}, isReset, removedVisitIds = [] } = action.payload;
  if (removedVisitIds.length > 0) {
    return removeVisits(state, removedVisitIds);
  }
  const tables = isReset ? {} : state;
  const changedTables = Object.entries(records).map(
    ([table, changedRecords]) => [
      table,
      mergeRecords(tables[table], changedRecords),
    ],
  );
  return changedTables.length === 0
    ? tables
    : { ...tables, ...Object.fromEntries(changedTables) };
}
