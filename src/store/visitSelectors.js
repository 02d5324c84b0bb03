import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getDocumentFlags } from '../domain/flags';
import { isPhotoItem, SUBMISSION_TABLE } from '../domain/queue';
import { calculateVisitScores } from '../domain/scoring';
import {
  createProgress,
  isVisitDone,
  isVisitEditable,
} from '../domain/visitStatus';
import { selectRecord, selectRecordsById } from './recordSelectors';
import { selectUser } from './sessionSlice';
import { selectQueueItems } from './syncSlice';

/** Returns the draft's document, else the server's. Null before check-in or until it is loaded. */
export function selectVisitDocument(state, visitId) {
  const { drafts, documents } = state.visits;
  return drafts[visitId]?.document ?? documents[visitId] ?? null;
}

// The key changes only with a draft's progress, and the answers cannot change flags, nor the
// scores of a submitted visit. A new answer therefore leaves the merged visit identical.
const mergedVisitsByProgress = new WeakMap();

function mergeDraft(record, { progress, document: visitDocument }) {
  const cached = mergedVisitsByProgress.get(progress);
  if (cached && cached.record === record) {
    return cached.visit;
  }
  const localFlags = visitDocument ? getDocumentFlags(visitDocument) : [];
  const visit = {
    rejectionNote: null,
    missions: visitDocument?.configSnapshot.missions ?? [],
    ...record,
    ...progress,
    deletedAt: null,
    flags: [...new Set([...(record?.flags ?? []), ...localFlags])],
    scores: isVisitDone(progress) ? calculateVisitScores(visitDocument) : null,
  };
  mergedVisitsByProgress.set(progress, { record, visit });
  return visit;
}

/** Returns a visit, without its document, with this phone's draft applied, or undefined. */
export function selectVisit(state, visitId) {
  const record = selectRecord(state, 'visits', visitId);
  const draft = state.visits.drafts[visitId];
  return draft ? mergeDraft(record, draft) : record;
}

export function selectIsVisitEditable(state, visitId) {
  const visit = selectVisit(state, visitId);
  return visit !== undefined && isVisitEditable(visit);
}

/** Returns the signed-in user's visits that are not deleted, newest date first. */
export const selectOwnVisits = createSelector(
  [
    state => selectRecordsById(state, 'visits'),
    state => state.visits.drafts,
    state => selectUser(state).id,
  ],
  (records, drafts, userId) =>
    Object.keys({ ...records, ...drafts })
      .map(id =>
        drafts[id] ? mergeDraft(records[id], drafts[id]) : records[id],
      )
      .filter(visit => visit.repId === userId && visit.deletedAt === null)
      .sort((a, b) => b.date.localeCompare(a.date)),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

/** Returns the rep's latest other submitted visit to the same store, or undefined. */
export function selectPreviousVisit(state, visitId) {
  const visit = selectVisit(state, visitId);
  return selectOwnVisits(state).find(
    other =>
      other.id !== visitId &&
      other.storeId === visit?.storeId &&
      other.date <= visit.date &&
      isVisitDone(other),
  );
}

export function selectHasSaveFailure(state, visitId) {
  return visitId in state.visits.saveFailures;
}

/** Returns why the server refused the visit's submission, or null. */
export function selectSubmissionError(state, visitId) {
  const item = selectQueueItems(state).find(
    ({ table, recordId, state: itemState }) =>
      table === SUBMISSION_TABLE &&
      recordId === visitId &&
      itemState === 'failed',
  );
  return item?.lastError ?? null;
}

/** Returns the queue items that carry the visit or its photos. */
export const selectVisitQueueItems = createSelector(
  [selectQueueItems, (_state, visitId) => visitId],
  (items, visitId) =>
    items.filter(item =>
      isPhotoItem(item)
        ? item.data.visitId === visitId
        : item.recordId === visitId,
    ),
);

/** Returns the visit's draft, or a new one that continues from the server's copy. */
export function selectDraft(state, visitId) {
  if (visitId in state.visits.drafts) {
    return state.visits.drafts[visitId];
  }
  return {
    progress: createProgress(selectVisit(state, visitId)),
    document: selectVisitDocument(state, visitId),
  };
}
