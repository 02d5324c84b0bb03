import { createHash } from 'node:crypto';

export const hashContent = bytes =>
  createHash('sha256').update(bytes).digest('hex');

/** What the users saved, recorded without the app's or the server's code. */
export function createLedger() {
  const visits = new Map();

  return {
    /** The visits that a rep worked on, by id. */
    visits,
    /** The supervisor's records by id: `{ table, values, isDeleted }`. */
    records: new Map(),

    addVisit(id, repId, isUnplanned = false) {
      const visit = {
        id,
        repId,
        isUnplanned,
        submissionCount: 0,
        // Set while the visit is skipped.
        skipNote: null,
        // `{ [listName]: { [key]: values } }`
        entries: {},
        // The hash of each photo that was taken, by id. Retaken ones stay here.
        photoHashes: {},
      };
      visits.set(id, visit);
      return visit;
    },
  };
}

export function recordEntry(visit, listName, key, values) {
  visit.entries[listName] = { ...visit.entries[listName], [key]: values };
}
