import { createSelector } from '@reduxjs/toolkit';
import { groupBy, sortByText } from '../domain/collections';
import { isVisitDone } from '../domain/visitStatus';
import { selectRecord, selectRecordsById } from './recordSelectors';
import { selectOwnVisits } from './visitSelectors';

const MISSING_STORE = {
  name: 'Removed store',
  code: null,
  address: null,
  contactName: null,
  contactPhone: null,
  lat: null,
  lng: null,
};

/** Returns the store of `visit`, or a placeholder when this phone lacks either record. */
export function selectVisitStore(state, visit) {
  return selectRecord(state, 'stores', visit?.storeId) ?? MISSING_STORE;
}

/** Returns the rep's visits, each with its `store`, newest date first and then by store name. */
export const selectVisitsWithStores = createSelector(
  [selectOwnVisits, state => selectRecordsById(state, 'stores')],
  (visits, stores) => {
    const namedVisits = visits.map(visit => {
      const store = stores.get(visit.storeId) ?? MISSING_STORE;
      return { ...visit, store, storeName: store.name };
    });
    return [...groupBy(namedVisits, 'date').values()].flatMap(dayVisits =>
      sortByText(dayVisits, 'storeName'),
    );
  },
);

/** Returns those of `selectVisitsWithStores` that were submitted or skipped. */
export const selectEndedVisits = createSelector(
  [selectVisitsWithStores],
  visits =>
    visits.filter(visit => isVisitDone(visit) || visit.status === 'skipped'),
);
