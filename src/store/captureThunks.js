import { deleteRecordItems } from '../database/queueItems';
import { findVisitDocuments } from '../database/visitDocuments';
import { saveDraftAnswers } from '../database/visitDrafts';
import { indexBy } from '../domain/collections';
import { removePhotoAndRecount } from '../domain/facingMarkers';
import { getPhotoPath } from '../domain/filePaths';
import { LOST_PHOTO_TABLE, PHOTO_TABLE } from '../domain/queue';
import { addPhoto, removePhoto } from '../domain/visitDocument';
import { isVisitEditable } from '../domain/visitStatus';
import { enqueueEdit } from '../sync/enqueue';
import { selectUser } from './sessionSlice';
import {
  selectDraft,
  selectVisit,
  selectVisitDocument,
} from './visitSelectors';
import {
  documentsLoaded,
  draftEdited,
  draftSaved,
  draftSaveFailed,
  positionReceived,
} from './visitsSlice';

const PHOTO_POSITION_TIMEOUT_MS = 15_000;

/** Makes `selectVisitDocument` return the stored document of a finished visit. */
export const loadVisitDocument =
  visitId =>
  async (dispatch, getState, { getWorkspace }) => {
    if (selectVisitDocument(getState(), visitId) === null) {
      const { database } = getWorkspace();
      dispatch(documentsLoaded(await findVisitDocuments(database, [visitId])));
    }
  };

/** Writes the draft's answers. Resolves to false, and sets the visit's save failure, when it cannot. */
export const saveAnswers =
  visitId =>
  async (dispatch, getState, { getWorkspace }) => {
    const draft = selectDraft(getState(), visitId);
    try {
      await getWorkspace().database.transaction(tx =>
        saveDraftAnswers(tx, visitId, draft),
      );
    } catch (error) {
      console.warn(`Saving the answers of visit ${visitId} failed.`, error);
      dispatch(draftSaveFailed(visitId));
      return false;
    }
    dispatch(draftSaved(visitId));
    return true;
  };

/** Deletes the files and queue items of photos. */
export const deletePhotos =
  photoIds =>
  async (_dispatch, getState, { services, getWorkspace }) => {
    const userId = selectUser(getState()).id;
    for (const photoId of photoIds) {
      await getWorkspace().commitEdit(tx => deleteRecordItems(tx, photoId));
      await services.files.remove(getPhotoPath(userId, photoId));
    }
  };

/** Returns the ids of the photos that `visitDocument` has and `editedDocument` lacks. */
export function listRemovedPhotoIds(visitDocument, editedDocument) {
  const keptPhotos = indexBy(editedDocument.photos, 'id');
  return visitDocument.photos
    .map(photo => photo.id)
    .filter(photoId => !keptPhotos.has(photoId));
}

/**
 * Applies `edit`, a function from document to document, to an editable visit. The screen shows
 * the result at once, and the write follows; `selectHasSaveFailure` reports a failed write.
 */
export const editVisit = (visitId, edit) => async (dispatch, getState) => {
  const { progress, document: visitDocument } = selectDraft(
    getState(),
    visitId,
  );
  if (!isVisitEditable(progress)) {
    throw new Error(`Visit ${visitId} is ${progress.status} and not editable.`);
  }
  const editedDocument = edit(visitDocument);
  dispatch(
    draftEdited({ visitId, draft: { progress, document: editedDocument } }),
  );
  if (await dispatch(saveAnswers(visitId))) {
    await dispatch(
      deletePhotos(listRemovedPhotoIds(visitDocument, editedDocument)),
    );
  }
};

/** Asks for a position fix in the background, so that the next photo need not wait for one. */
export const refreshVisitPosition =
  visitId =>
  async (dispatch, _getState, { services }) => {
    const position = await services.location.getCurrentPosition({
      timeoutMs: PHOTO_POSITION_TIMEOUT_MS,
    });
    if (position) {
      dispatch(positionReceived({ visitId, position }));
    }
  };

/** Queues the upload of the JPEG at `getPhotoPath`. `visitId` is null for a reference image. */
export const queuePhotoUpload =
  (photoId, visitId) =>
  (_dispatch, _getState, { getWorkspace }) =>
    getWorkspace().commitEdit(tx =>
      enqueueEdit(tx, {
        table: PHOTO_TABLE,
        recordId: photoId,
        data: { visitId },
      }),
    );

/** Adds the JPEG at `getPhotoPath` to a visit, stamped with the visit's latest position. */
export const addVisitPhoto =
  (visitId, { id, ownerType, ownerId = null, ownerKey = null, takenAt }) =>
  async (dispatch, getState) => {
    const { checkIn, photos } = selectVisitDocument(getState(), visitId);
    const { lat, lng } =
      getState().visits.positions[visitId] ?? photos.at(-1) ?? checkIn;
    const photo = { ownerType, ownerId, ownerKey, takenAt, lat, lng };
    // The upload is queued first: a document that lists an unqueued photo would never sync.
    await dispatch(queuePhotoUpload(id, visitId));
    await dispatch(
      editVisit(visitId, visitDocument => addPhoto(visitDocument, id, photo)),
    );
  };

export const removeVisitPhoto = (visitId, photoId) =>
  editVisit(visitId, visitDocument =>
    removePhotoAndRecount(visitDocument, photoId),
  );

/**
 * Stops uploading a queued photo. An editable visit loses it, so that the rep takes another;
 * a submitted visit syncs without it and is flagged.
 */
export const cancelPhotoUpload =
  ({ recordId: photoId, data: { visitId } }) =>
  async (dispatch, getState, { getWorkspace }) => {
    const visit = visitId && selectVisit(getState(), visitId);
    if (visit && isVisitEditable(visit)) {
      // The facings on the photo are still on the shelf, so the counts stay.
      await dispatch(
        editVisit(visitId, visitDocument =>
          removePhoto(visitDocument, photoId),
        ),
      );
    }
    await getWorkspace().commitEdit(async tx => {
      await deleteRecordItems(tx, photoId);
      if (visit && !isVisitEditable(visit)) {
        await enqueueEdit(tx, {
          table: LOST_PHOTO_TABLE,
          recordId: photoId,
          data: { visitId },
        });
      }
    });
  };
