import { listQueueItems } from '../database/queueItems';
import { listRecords } from '../database/records';
import { findSyncState } from '../database/syncState';
import { findVisitDocuments } from '../database/visitDocuments';
import { listDrafts } from '../database/visitDrafts';
import { isVisitEditable } from '../domain/visitStatus';

/** Reads what screens need at start-up. Finished visits' documents load on demand. */
export async function loadLocalData(database) {
  const records = await listRecords(database);
  const editableVisitIds = (records.visits ?? [])
    .filter(isVisitEditable)
    .map(visit => visit.id);
  return {
    records,
    documents: await findVisitDocuments(database, editableVisitIds),
    drafts: await listDrafts(database),
    queueItems: await listQueueItems(database),
    pulledAt: (await findSyncState(database))?.pulledAt,
  };
}
