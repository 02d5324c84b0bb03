import { zSyncRecords } from '../../../src/api/generated/schemas';
import { TODAY } from '../../testing/records';

const TABLE_NAMES = Object.keys(zSyncRecords.shape);
const START_TIME_MS = Date.parse(`${TODAY}T12:00:00Z`);

/** The stand-in's synced tables. The pull cursor is a change counter. */
export function createTables() {
  const tables = Object.fromEntries(TABLE_NAMES.map(name => [name, new Map()]));
  let changeNumber = 0;
  let clockTimeMs = START_TIME_MS;

  const getRecord = (table, id) => tables[table].get(id)?.record;

  return {
    getRecord,
    listRecords: table => [...tables[table].values()].map(row => row.record),

    /** Creates the record with `changes.id`, or updates it, and returns it. */
    saveRecord(table, changes) {
      const previous = getRecord(table, changes.id);
      const record = {
        deletedAt: null,
        ...previous,
        ...changes,
        version: (previous?.version ?? 0) + 1,
        updatedAt: new Date(clockTimeMs + changeNumber).toISOString(),
      };
      changeNumber += 1;
      tables[table].set(record.id, { record, changeNumber });
      return record;
    },

    advanceClock(durationMs) {
      clockTimeMs += durationMs;
    },

    /** Returns a function that puts every table back to its present state. */
    backUpTables() {
      const copies = TABLE_NAMES.map(name => [name, new Map(tables[name])]);
      return () =>
        copies.forEach(([name, rows]) => (tables[name] = new Map(rows)));
    },

    listChanges(since = '0') {
      const records = TABLE_NAMES.map(name => [
        name,
        [...tables[name].values()]
          .filter(row => row.changeNumber > Number(since))
          .map(row => row.record),
      ]);
      return {
        records: Object.fromEntries(records),
        since: String(changeNumber),
      };
    },
  };
}
