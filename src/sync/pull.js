import { fetchChanges } from '../api/sync';
import { deleteAllRecords } from '../database/records';
import { findSyncState, saveSyncState } from '../database/syncState';
import { applyRecords } from './applyRecords';

/** Fetches every page after `since`, and returns the last one with the records of all. */
async function fetchAllPages(apiClient, since) {
  const records = {};
  let page = { since, hasMore: true };
  while (page.hasMore) {
    page = await fetchChanges(apiClient, page.since);
    for (const [table, pageRecords] of Object.entries(page.records)) {
      records[table] = [...(records[table] ?? []), ...pageRecords];
    }
  }
  return { ...page, records };
}

/** Pulls the server's changes, and applies them and the new cursor in one transaction. */
export async function pullChanges({ apiClient, database, commit, clock }) {
  const previousState = await findSyncState(database);
  let reply = await fetchAllPages(apiClient, previousState?.cursor);
  // Each role pulls different records, so a cursor holds for one role only.
  const isReset =
    previousState !== null && previousState.role !== reply.user.role;
  if (isReset) {
    reply = await fetchAllPages(apiClient, undefined);
  }

  const { user, organization } = reply;
  const pulledAt = clock.now().toISOString();
  await commit(async tx => {
    if (isReset) {
      await deleteAllRecords(tx);
    }
    await saveSyncState(tx, { cursor: reply.since, role: user.role, pulledAt });
    return {
      ...(await applyRecords(tx, reply.records)),
      isReset,
      pulledAt,
      profile: { user, organization },
    };
  });
}
