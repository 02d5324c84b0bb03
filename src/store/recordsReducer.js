import { localDataChanged } from './actions';

function mergeRecords(recordsById, records) {
  const mergedRecords = new Map(recordsById);
  for (const record of records) {
    mergedRecords.set(record.id, record);
  }
  return mergedRecords;
}

function removeVisits(tables, visitIds) {
  const visits = new Map(tables.visits);
  visitIds.forEach(visitId => visits.delete(visitId));
  return { ...tables, visits };
}

/**
 * The server's records as a Map by id for each table, deleted ones included. A table may hold tens
 * of thousands: Immer would proxy and freeze them, and an object of that size is slow to copy.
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
