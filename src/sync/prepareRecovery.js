/** Finds the work that the server lost when it was restored from a backup. */
import { fetchMissingPhotoIds, sendVisitRecovery } from '../api/sync';
import {
  findRecord,
  listReferenceImageKeys,
  listWorkedVisits,
} from '../database/records';
import { findVisitDocuments } from '../database/visitDocuments';
import { listDrafts } from '../database/visitDrafts';
import { indexBy } from '../domain/collections';
import { getPhotoPath } from '../domain/filePaths';
import { isServerBehind } from '../domain/recovery';
import { isVisitDone } from '../domain/visitStatus';
import { findExpiryDate } from './visitExpiry';

/** Returns `{ visit, draft, isBehind, isAbsent }` for each visit that this user has worked on. */
async function compareVisits(
  { database, userId },
  syncState,
  drafts,
  serverRecords,
) {
  const serverVisits = indexBy(serverRecords.visits ?? [], 'id');
  const records = await listWorkedVisits(database, userId);
  const expiryDate = await findExpiryDate(database, syncState);
  // A pull from the start omits expired visits, so their absence means nothing.
  const isOmitted = ({ id, status, date, updatedAt }) =>
    !serverVisits.has(id) &&
    ['synced', 'skipped'].includes(status) &&
    date < expiryDate &&
    updatedAt < expiryDate;
  const documents = await findVisitDocuments(
    database,
    records.filter(record => !isOmitted(record)).map(record => record.id),
  );
  return records.map(record => {
    const visit = { ...record, document: documents[record.id] ?? null };
    const serverVisit = serverVisits.get(visit.id);
    return {
      visit,
      draft: drafts[visit.id],
      isBehind: !isOmitted(visit) && isServerBehind(visit, serverVisit),
      isAbsent: serverVisit === undefined,
    };
  });
}

/** Has the server recreate the visit, its rejections and the records that it lists. */
async function recoverVisit({ apiClient, database, clock }, { visit, draft }) {
  const { receipt, storeId, submissionRevision, rejectionNote } = visit;
  try {
    await sendVisitRecovery(apiClient, visit.id, {
      sentAt: clock.now().toISOString(),
      receipt,
      storeId,
      store: await findRecord(database, 'stores', storeId),
      date: visit.date,
      isUnplanned: visit.isUnplanned,
      submissionRevision,
      rejectionNote,
      document: draft?.document ?? visit.document,
    });
  } catch (error) {
    // The work is queued all the same. If the server refuses it too, Settings shows it.
    if (error.kind !== 'refused') {
      throw error;
    }
  }
}

/**
 * Returns `{ visit, draft }` for each unplanned visit that the server has never confirmed. Its store
 * and lists can be lost too, and the receipt of the last pull is sent as its own.
 */
function listUnconfirmedVisits({ receipt }, drafts, comparisons) {
  const confirmedIds = new Set(comparisons.map(({ visit }) => visit.id));
  return Object.values(drafts)
    .filter(
      ({ progress }) => progress.isUnplanned && !confirmedIds.has(progress.id),
    )
    .map(draft => ({
      visit: { ...draft.progress, receipt, rejectionNote: null },
      draft,
    }));
}

/** Returns `{ id, visitId }` of each photo that the server lacks and should get from this phone. */
async function listPhotosToResend(context, role, comparisons) {
  const { apiClient, database, files, userId } = context;
  const imageKeys =
    role === 'supervisor' ? await listReferenceImageKeys(database) : [];
  const photos = [
    ...imageKeys.map(id => ({ id, visitId: null, isRequired: false })),
    ...comparisons.flatMap(({ visit, draft, isBehind }) =>
      ((draft ?? visit).document?.photos ?? []).map(({ id }) => ({
        id,
        visitId: visit.id,
        // The visit cannot sync without it. If its file is gone, Settings offers to give it up.
        isRequired: isBehind && isVisitDone(visit),
      })),
    ),
  ];
  const photosById = indexBy(photos, 'id');
  const photosToResend = [];
  for (const id of await fetchMissingPhotoIds(apiClient, [
    ...photosById.keys(),
  ])) {
    const photo = photosById.get(id);
    if (photo.isRequired || (await files.exists(getPhotoPath(userId, id)))) {
      photosToResend.push(photo);
    }
  }
  return photosToResend;
}

/**
 * Compares the phone's visits with `serverRecords`, a pull from the start, and prepares the server
 * for those that it must receive. Writes nothing to the phone. Returns the input of `applyRecovery`.
 */
export async function prepareRecovery(context, syncState, serverRecords) {
  const drafts = await listDrafts(context.database);
  const comparisons = await compareVisits(
    context,
    syncState,
    drafts,
    serverRecords,
  );
  const unconfirmedVisits = listUnconfirmedVisits(
    syncState,
    drafts,
    comparisons,
  );
  for (const comparison of [...comparisons, ...unconfirmedVisits]) {
    // A draft can list records that the server has lost, even if the visit itself is current.
    if (comparison.visit.receipt && (comparison.isBehind || comparison.draft)) {
      await recoverVisit(context, comparison);
    }
  }
  const photos = await listPhotosToResend(context, syncState.role, comparisons);
  return { comparisons, photos, draftIds: Object.keys(drafts) };
}
