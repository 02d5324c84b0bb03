import { createSelector } from '@reduxjs/toolkit';
import { saveDraft } from '../database/visitDrafts';
import { buildConfigSnapshot } from '../domain/configSnapshot';
import { toCalendarDate } from '../domain/dates';
import { removeHiddenAnswers } from '../domain/formAnswers';
import { createCheckIn } from '../domain/geofence';
import {
  buildDraftEdit,
  PROGRESS_TABLE,
  SUBMISSION_TABLE,
} from '../domain/queue';
import { findBlockingTask } from '../domain/tasks';
import { createVisitDocument } from '../domain/visitDocument';
import { createProgress } from '../domain/visitStatus';
import { enqueueEdit } from '../sync/enqueue';
import {
  deletePhotos,
  listRemovedPhotoIds,
  loadVisitDocument,
} from './captureThunks';
import { selectRecord, selectRecords } from './recordSelectors';
import { selectOrganization } from './sessionSlice';
import {
  selectDraft,
  selectVisit,
  selectVisitDocument,
} from './visitSelectors';
import { draftEdited, draftSaved } from './visitsSlice';

// Each exported thunk rejects, and leaves the visit as it was, when the phone cannot store the change.

/** Writes a draft and the queue item that carries it, in one transaction, and publishes `changes`. */
const commitDraft =
  (table, draft, changes = { drafts: { [draft.progress.id]: draft } }) =>
  (_dispatch, _getState, { getWorkspace }) =>
    getWorkspace().commitEdit(async tx => {
      await saveDraft(tx, draft.progress.id, draft);
      await enqueueEdit(tx, buildDraftEdit(table, draft));
      return changes;
    });

const selectCatalog = createSelector(
  [
    'products',
    'assortmentItems',
    'planogramItems',
    'popMaterials',
    'forms',
  ].map(table => state => selectRecords(state, table)),
  (products, assortmentItems, planogramItems, popMaterials, forms) => ({
    products,
    assortmentItems,
    planogramItems,
    popMaterials,
    forms,
  }),
);

/** Returns the lists that checking in to `visit` now would store. */
export const selectCurrentSnapshot = createSelector(
  [
    (state, visit) => selectRecord(state, 'stores', visit.storeId),
    (_state, visit) => visit.missions,
    state => selectOrganization(state).scoreTargets,
    selectCatalog,
  ],
  (store, missions, scoreTargets, catalog) =>
    buildConfigSnapshot({ store, missions, scoreTargets, catalog }),
);

/**
 * Starts a planned or skipped visit at `position`, which is null when there was no fix. A visit
 * that was skipped after its check-in keeps its lists and answers, under the new check-in.
 * `unsavedVisit` is the unplanned visit to create if `visitId` does not exist.
 */
export const checkIn =
  (visitId, position, unsavedVisit) =>
  async (dispatch, getState, { services }) => {
    await dispatch(loadVisitDocument(visitId));
    const state = getState();
    const now = services.clock.now();
    const visit = selectVisit(state, visitId) ?? unsavedVisit;
    const earlierDocument = selectVisitDocument(state, visitId);
    const store = selectRecord(state, 'stores', visit.storeId);
    const newCheckIn = createCheckIn(store, position, now);
    const draft = {
      progress: {
        ...createProgress(visit),
        status: 'in_progress',
        date: toCalendarDate(now),
      },
      document: earlierDocument
        ? { ...earlierDocument, checkIn: newCheckIn }
        : createVisitDocument(selectCurrentSnapshot(state, visit), newCheckIn),
    };
    await dispatch(commitDraft(PROGRESS_TABLE, draft));
  };

function assertTasksDone({ progress, document: visitDocument }) {
  const task = findBlockingTask(visitDocument);
  if (task) {
    throw new Error(`Task ${task.id} of visit ${progress.id} is not done.`);
  }
}

const setCheckOutTime = (visitId, checkOutAt) => (dispatch, getState) => {
  const { progress, document: visitDocument } = selectDraft(
    getState(),
    visitId,
  );
  const draft = { progress, document: { ...visitDocument, checkOutAt } };
  dispatch(draftEdited({ visitId, draft }));
  return draft;
};

/** Completes a visit whose tasks are done. A rejected visit keeps its first check-out time. */
export const checkOut =
  visitId =>
  async (dispatch, getState, { services }) => {
    const earlierDraft = selectDraft(getState(), visitId);
    assertTasksDone(earlierDraft);
    const { checkOutAt } = earlierDraft.document;
    // The visit stays editable during the write. An answer given meanwhile must build on the
    // check-out time, and the write must not replace that answer.
    const draft = dispatch(
      setCheckOutTime(
        visitId,
        checkOutAt ?? services.clock.now().toISOString(),
      ),
    );
    const progress = { ...draft.progress, status: 'completed' };
    try {
      await dispatch(
        commitDraft(
          PROGRESS_TABLE,
          { ...draft, progress },
          { draftProgress: { [visitId]: progress } },
        ),
      );
    } catch (error) {
      dispatch(setCheckOutTime(visitId, checkOutAt));
      throw error;
    }
    dispatch(draftSaved(visitId));
  };

/** Locks a completed visit whose tasks are done, and queues its submission. */
export const submitVisit = visitId => async (dispatch, getState) => {
  const draft = selectDraft(getState(), visitId);
  assertTasksDone(draft);
  const finalDocument = removeHiddenAnswers(draft.document);
  await dispatch(
    commitDraft(SUBMISSION_TABLE, {
      progress: { ...draft.progress, status: 'submitted' },
      document: finalDocument,
    }),
  );
  await dispatch(
    deletePhotos(listRemovedPhotoIds(draft.document, finalDocument)),
  );
};

/** Marks a visit that is planned or in progress as one that the rep could not do. */
export const skipVisit =
  (visitId, { skipReason, skipNote }) =>
  (dispatch, getState) => {
    const draft = selectDraft(getState(), visitId);
    return dispatch(
      commitDraft(PROGRESS_TABLE, {
        ...draft,
        progress: {
          ...draft.progress,
          status: 'skipped',
          skipReason,
          skipNote,
        },
      }),
    );
  };
