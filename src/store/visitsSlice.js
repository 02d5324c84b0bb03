import { createSlice } from '@reduxjs/toolkit';
import { getIndex } from '../domain/collections';
import { isVisitEditable } from '../domain/visitStatus';
import { localDataChanged } from './actions';

function cacheDocuments(state, { documents = {}, records }) {
  const visits = records?.visits ?? [];
  for (const [visitId, visitDocument] of Object.entries(documents)) {
    const isInUse = visitId in state.documents || visitId in state.drafts;
    if (isInUse || isVisitEditable(getIndex(visits, 'id').get(visitId))) {
      state.documents[visitId] = visitDocument;
    }
  }
}

function updateDrafts(state, { drafts, draftProgress = {} }) {
  Object.assign(state.drafts, drafts);
  for (const [visitId, progress] of Object.entries(draftProgress)) {
    if (progress === null) {
      delete state.drafts[visitId];
    } else {
      state.drafts[visitId].progress = progress;
    }
  }
  for (const visitId of Object.keys(drafts ?? {})) {
    delete state.saveFailures[visitId];
  }
}

/** Each field maps a visit's id to a value. */
export const visitsSlice = createSlice({
  name: 'visits',
  initialState: {
    // The rep's work that the server does not yet hold in full.
    drafts: {},
    // The server's documents, of editable visits and of those that were opened.
    documents: {},
    // True while a draft has answers that could not be written to the database.
    saveFailures: {},
    // The latest position fix, for stamping photos.
    positions: {},
  },
  reducers: {
    draftEdited(state, { payload: { visitId, draft } }) {
      state.drafts[visitId] = draft;
    },
    draftSaved(state, { payload: visitId }) {
      delete state.saveFailures[visitId];
    },
    draftSaveFailed(state, { payload: visitId }) {
      state.saveFailures[visitId] = true;
    },
    documentsLoaded(state, { payload: documents }) {
      Object.assign(state.documents, documents);
    },
    positionReceived(state, { payload: { visitId, position } }) {
      state.positions[visitId] = position;
    },
  },
  extraReducers: builder =>
    builder.addCase(localDataChanged, (state, { payload }) => {
      cacheDocuments(state, payload);
      updateDrafts(state, payload);
    }),
});

export const {
  draftEdited,
  draftSaved,
  draftSaveFailed,
  documentsLoaded,
  positionReceived,
} = visitsSlice.actions;
