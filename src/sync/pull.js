import { fetchChanges, isStaleSyncStateError } from '../api/sync';
import { findSyncState, saveSyncState } from '../database/syncState';
import { applyRecords } from './applyRecords';
import { applyRecovery, hasNewDraft } from './applyRecovery';
import { prepareRecovery } from './prepareRecovery';

const EMPTY_REPLY = { records: {} };

/** Fetches every page after `previous`, and returns the last one with the records of all. */
async function fetchAllPages(apiClient, previous) {
  const records = { ...previous.records };
  let page = { ...previous, hasMore: true };
  while (page.hasMore) {
    page = await fetchChanges(apiClient, page.since, page.syncEpoch);
    for (const [table, pageRecords] of Object.entries(page.records)) {
      records[table] = [...(records[table] ?? []), ...pageRecords];
    }
  }
  return { ...page, records };
}

/** Returns the changes since the last pull, or null when its cursor is no longer valid. */
async function fetchNewChanges(apiClient, { cursor, syncEpoch, role }) {
  try {
    const previous = { since: cursor, syncEpoch, records: {} };
    const reply = await fetchAllPages(apiClient, previous);
    // Each role pulls different records, so a cursor is valid for one role only.
    return reply.user.role === role ? reply : null;
  } catch (error) {
    if (isStaleSyncStateError(error)) {
      return null;
    }
    throw error;
  }
}

/** Stores the records and the cursor of `reply`, and returns the local changes. */
async function applyPull(tx, clock, reply) {
  const { since: cursor, syncEpoch, receipt, user, organization } = reply;
  const pulledAt = clock.now().toISOString();
  await saveSyncState(tx, {
    cursor,
    syncEpoch,
    receipt,
    role: user.role,
    pulledAt,
  });
  return {
    ...(await applyRecords(tx, reply.records)),
    pulledAt,
    profile: { user, organization },
  };
}

/**
 * Replaces the phone's records with the server's, and queues the work that the server lacks.
 * Only its last step writes to the phone, so an interrupted run starts over.
 */
async function pullFromStart(context, syncState) {
  const { apiClient, commit, clock } = context;
  const firstReply = await fetchAllPages(apiClient, EMPTY_REPLY);
  const recovery = await prepareRecovery(
    context,
    syncState,
    firstReply.records,
  );
  // Adds the records that the preparation recreated.
  const reply = await fetchAllPages(apiClient, firstReply);
  let isOutdated;
  await commit(async tx => {
    isOutdated = await hasNewDraft(tx, recovery);
    if (isOutdated) {
      return {};
    }
    const { drafts, records } = await applyRecovery(
      tx,
      recovery,
      reply.records,
    );
    const changes = await applyPull(tx, clock, { ...reply, records });
    return { ...changes, drafts, isReset: true };
  });
  if (isOutdated) {
    await pullFromStart(context, syncState);
  }
}

/** Pulls the server's changes, and applies them and the new cursor in one transaction. */
export async function pullChanges(context) {
  const { apiClient, database, commit, clock } = context;
  const syncState = await findSyncState(database);
  const reply = syncState
    ? await fetchNewChanges(apiClient, syncState)
    : await fetchAllPages(apiClient, EMPTY_REPLY);
  if (reply) {
    await commit(tx => applyPull(tx, clock, reply));
  } else {
    await pullFromStart(context, syncState);
  }
}
