import { createSelector, createSlice } from '@reduxjs/toolkit';
import { countPendingUploads, needsAttention } from '../domain/queue';
import { localDataChanged } from './actions';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    queueItems: [],
    pulledAt: null,
    isSyncing: false,
    errorMessage: null,
  },
  reducers: {
    syncStatusChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: builder =>
    builder.addCase(localDataChanged, (state, { payload }) => {
      const { queueItems, pulledAt } = payload;
      if (queueItems && queueItems.length + state.queueItems.length > 0) {
        // Immer does not walk a frozen array, which may hold thousands of items.
        state.queueItems = Object.freeze(queueItems);
      }
      state.pulledAt = pulledAt ?? state.pulledAt;
    }),
  selectors: {
    selectQueueItems: state => state.queueItems,
    /** The time of the last pull. Null means that this phone has no data yet. */
    selectPulledAt: state => state.pulledAt,
    selectIsSyncing: state => state.isSyncing,
    /** Why the last sync did not finish, or null. */
    selectSyncErrorMessage: state => state.errorMessage,
  },
});

export const { syncStatusChanged } = syncSlice.actions;
export const {
  selectQueueItems,
  selectPulledAt,
  selectIsSyncing,
  selectSyncErrorMessage,
} = syncSlice.selectors;

export const selectPendingUploadCount = createSelector(
  [selectQueueItems],
  countPendingUploads,
);

export const selectFailedItems = createSelector([selectQueueItems], items =>
  items.filter(needsAttention),
);
