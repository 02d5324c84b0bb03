import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { compareDates } from '../domain/dates';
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

function haveSameProgress(a, b) {
  const visitIds = Object.keys(a);
  return (
    visitIds.length === Object.keys(b).length &&
    visitIds.every(visitId => a[visitId].progress === b[visitId]?.progress)
  );
}

/** Returns the drafts as they were at the last change of any progress, so an answer changes nothing. */
const selectDraftsAtLastProgress = createSelector(
  [state => state.visits.drafts],
  drafts => drafts,
  {
    memoize: lruMemoize,
    memoizeOptions: { equalityCheck: haveSameProgress },
    devModeChecks: { identityFunctionCheck: 'never' },
  },
);

/** Returns the signed-in user's visits that are not deleted, newest date first. */
export const selectOwnVisits = createSelector(
  [
    state => selectRecordsById(state, 'visits'),
    selectDraftsAtLastProgress,
    state => selectUser(state).id,
  ],
  (records, drafts, userId) => {
    const visits = new Map(records);
    for (const [id, draft] of Object.entries(drafts)) {
      visits.set(id, mergeDraft(records.get(id), draft));
    }
    return [...visits.values()]
      .filter(visit => visit.repId === userId && visit.deletedAt === null)
      .sort((a, b) => compareDates(b.date, a.date));
  },
);

/** Returns the rep's latest other submitted visit to the same store, or undefined. */
export const selectPreviousVisit = createSelector(
  [selectOwnVisits, selectVisit],
  (visits, visit) =>
    visits.find(
      other =>
        other.storeId === visit?.storeId &&
        other.id !== visit.id &&
        other.date <= visit.date &&
        isVisitDone(other),
    ),
);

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
